import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PagedResourceList } from './PagedResourceList';
import { createOfflineError, RequestError } from '../../../services/requests/RequestError';

function renderList(resource) {
  render(
    <PagedResourceList<string>
      resource={resource}
      renderItem={(item) => <Text>{item}</Text>}
      getItemKey={(item) => item}
      emptyState={<Text>No trades</Text>}
    />,
  );
  // FlashList finishes its first layout in an animation frame.
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PagedResourceList', () => {
  it('shows a skeleton instead of the empty state while loading', () => {
    renderList({ status: 'loading' });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No trades')).toBeNull();
  });

  it('shows the empty state once an empty page has loaded', () => {
    renderList({ status: 'ready', data: [] });
    expect(screen.getByText('No trades')).toBeOnTheScreen();
  });

  it('shows the offline state without a retry button', () => {
    renderList({ status: 'error', error: createOfflineError(), retry: jest.fn() });
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('offers a retry when the first page fails', () => {
    const retry = jest.fn();
    renderList({ status: 'error', error: new RequestError('timeout', 'Injected failure'), retry });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(retry).toHaveBeenCalledTimes(1);
  });
});
