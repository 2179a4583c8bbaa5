import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useJoinLeaderboard } from './useJoinLeaderboard';
import { useLeaderboardEntries } from './useLeaderboardEntries';
import { callFunction } from '../../services/firebase/callFunction';
import { TestProviders } from '../testing/TestProviders';

jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('../../services/profile/updateProfile', () => ({ updateProfile: jest.fn() }));
jest.mock('../useUserId', () => ({ useUserId: () => 'user-1' }));
jest.useFakeTimers();

test('joining replaces a request that is still loading the first page', async () => {
  const pendingRequest = new Promise(() => undefined);
  (callFunction as jest.Mock)
    .mockReturnValueOnce(pendingRequest)
    .mockResolvedValueOnce({ items: ['own row'], nextCursor: null });
  const { result } = renderHook(
    () => ({
      entries: useLeaderboardEntries({ type: null, sizeCents: null }),
      join: useJoinLeaderboard(jest.fn()),
    }),
    { wrapper: TestProviders },
  );

  await act(() => result.current.join.execute());

  await waitFor(() => expect(result.current.entries.data).toEqual(['own row']));
});
