import { act, renderHook } from '@testing-library/react-native';

import { useSendReply } from './ticketActions';
import { createTimeoutError } from '../../services/requests/sendRequest';
import { TestProviders } from '../testing/TestProviders';

const mockCallFunction = jest.fn();

jest.mock('../../services/firebase/callFunction', () => ({
  callFunction: (_services: unknown, _name: string, request: unknown) => mockCallFunction(request),
}));

async function countRequestIds(texts: string[]) {
  const { result } = renderHook(() => useSendReply('ticket-1', jest.fn()), {
    wrapper: TestProviders,
  });
  for (const text of texts) await act(() => result.current.execute(text));
  return new Set(mockCallFunction.mock.calls.map(([{ requestId }]) => requestId)).size;
}

beforeEach(() => {
  mockCallFunction.mockReset();
});

test('a retry after a timeout reuses the requestId', async () => {
  mockCallFunction.mockRejectedValueOnce(createTimeoutError());

  expect(await countRequestIds(['Any news?', 'Any news?'])).toBe(1);
});

test('an edit after a timeout gets a new requestId', async () => {
  mockCallFunction.mockRejectedValueOnce(createTimeoutError());

  expect(await countRequestIds(['Any news?', 'Any news today?'])).toBe(2);
});

test('the same text after a success is a new reply', async () => {
  expect(await countRequestIds(['Any news?', 'Any news?'])).toBe(2);
});
