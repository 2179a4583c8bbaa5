import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressButton(props) {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
  return onPress;
}

describe('Button', () => {
  it('calls onPress without the touch event', () => {
    expect(pressButton({})).toHaveBeenCalledWith();
  });

  it('ignores a press while it is loading', () => {
    expect(pressButton({ isLoading: true })).not.toHaveBeenCalled();
  });

  it('is disabled by a reason, which it shows', () => {
    expect(pressButton({ disabledReason: 'No connection' })).not.toHaveBeenCalled();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
