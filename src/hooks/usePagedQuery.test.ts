import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { TestProviders } from './testing/TestProviders';
import { usePagedQuery } from './usePagedQuery';
import { RequestError } from '../services/requests/RequestError';

const fetchPage = jest.fn(async (cursor: number | null) =>
  cursor === null ? { items: ['a', 'b'], nextCursor: 2 } : { items: ['c'], nextCursor: null },
);

function renderPagedQuery() {
  return renderHook(() => usePagedQuery({ key: ['letters'], fetchPage }), {
    wrapper: TestProviders,
  }).result;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('appends the next page', async () => {
  const query = renderPagedQuery();
  await waitFor(() => expect(query.current.hasMore).toBe(true));

  act(() => query.current.loadMore());

  await waitFor(() =>
    expect(query.current).toMatchObject({ data: ['a', 'b', 'c'], hasMore: false }),
  );
});

test('keeps the loaded items when the next page fails', async () => {
  const query = renderPagedQuery();
  await waitFor(() => expect(query.current.hasMore).toBe(true));
  fetchPage.mockRejectedValueOnce(new RequestError('timeout', 'No response'));

  act(() => query.current.loadMore());

  await waitFor(() => expect(query.current.refreshError?.code).toBe('timeout'));
  expect(query.current.data).toEqual(['a', 'b']);
});

test('refreshes with one request, however many pages are loaded', async () => {
  const query = renderPagedQuery();
  await waitFor(() => expect(query.current.hasMore).toBe(true));
  act(() => query.current.loadMore());
  await waitFor(() => expect(query.current.hasMore).toBe(false));
  fetchPage.mockClear();

  act(() => query.current.refresh());

  await waitFor(() => expect(query.current.isRefreshing).toBe(false));
  expect(fetchPage.mock.calls).toEqual([[null]]);
});

test('reports offline, then loads on reconnection', async () => {
  onlineManager.setOnline(false);
  const query = renderPagedQuery();
  expect(query.current.error?.code).toBe('offline');

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(query.current.data).toEqual(['a', 'b']));
});
