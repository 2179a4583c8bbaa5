import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ToastHost } from './ToastHost';
import { dismissToast, showToast } from '../../../stores/toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
  render(<ToastHost />);
});
afterEach(() => jest.useRealTimers());

describe('ToastHost', () => {
  it('removes a toast after five seconds', () => {
    act(() => showToast({ message: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(5000));
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('gives a replacing toast its full duration', () => {
    act(() => showToast({ message: 'Saved' }));
    act(() => jest.advanceTimersByTime(4000));
    act(() => showToast({ message: 'Copied' }));
    act(() => jest.advanceTimersByTime(4000));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it("runs the toast's action on a press", () => {
    const onPress = jest.fn();
    act(() => showToast({ message: 'Payout approved', onPress }));
    fireEvent.press(screen.getByText('Payout approved'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
