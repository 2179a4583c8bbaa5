import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useLeaderboardEntries } from './useLeaderboardEntries';
import { callFunction } from '../../services/firebase/callFunction';
import { RequestError } from '../../services/requests/RequestError';
import { TestProviders } from '../testing/TestProviders';

jest.mock('../../services/firebase/callFunction', () => ({ callFunction: jest.fn() }));
jest.useFakeTimers();

test('replaces the loaded rows, without an error, when the ranking changes between pages', async () => {
  (callFunction as jest.Mock)
    .mockResolvedValueOnce({ items: ['old row'], nextCursor: { generationId: 1 } })
    .mockRejectedValueOnce(new RequestError('ranking_changed', 'Generation 1 is not published'))
    .mockResolvedValueOnce({ items: ['new row'], nextCursor: { generationId: 2 } });
  const { result } = renderHook(() => useLeaderboardEntries({ type: null, sizeCents: null }), {
    wrapper: TestProviders,
  });
  await waitFor(() => expect(result.current.hasMore).toBe(true));

  act(() => result.current.loadMore());

  await waitFor(() =>
    expect(result.current).toMatchObject({ data: ['new row'], refreshError: null, hasMore: true }),
  );
});
