import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

function renderSheet(props = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <ConfirmationSheet
      isVisible
      title="Request payout"
      confirmLabel="Confirm"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

const pressAndroidBack = () => fireEvent(screen.getByText('Request payout'), 'requestClose');

describe('ConfirmationSheet', () => {
  it('dismisses the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    renderSheet();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("closes on Android's back action", () => {
    const { onClose } = renderSheet();
    pressAndroidBack();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('cannot be dismissed while the request runs', () => {
    const { onClose } = renderSheet({ isLoading: true });
    pressAndroidBack();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(onClose).not.toHaveBeenCalled();
  });

  it('allows a retry beside the error of a failed attempt', () => {
    const { onConfirm } = renderSheet({ error: 'No connection' });
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});
