import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedList } from './PagedList';

function renderList(props) {
  render(
    <PagedList
      items={[]}
      renderItem={(item) => <Text>{item}</Text>}
      getItemKey={(item) => item}
      emptyState={<Text>No trades</Text>}
      {...props}
    />,
  );
  // FlashList finishes its first layout in an animation frame.
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PagedList', () => {
  it('shows the empty state when there are no items', () => {
    renderList({});
    expect(screen.getByText('No trades')).toBeOnTheScreen();
  });

  it('requests the next page when the last item is in view', () => {
    const onLoadMore = jest.fn();
    renderList({ items: ['EURUSD'], hasMore: true, onLoadMore });
    expect(onLoadMore).toHaveBeenCalledTimes(1);
  });

  it('does not request a page again by itself after a failure', () => {
    const onLoadMore = jest.fn();
    renderList({ items: ['EURUSD'], hasMore: true, errorMessage: 'No connection', onLoadMore });
    expect(onLoadMore).not.toHaveBeenCalled();
  });

  it('offers a retry below the loaded items when a later page fails', () => {
    const onRetry = jest.fn();
    renderList({ items: ['EURUSD'], errorMessage: 'No connection', onRetry });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('EURUSD')).toBeOnTheScreen();
    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
