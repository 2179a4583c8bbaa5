import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

test.each([true, false])('the switch exposes isOn %s as its checked state', (isOn) => {
  render(<SwitchRow title="Loss warnings" isOn={isOn} onChange={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Loss warnings', checked: isOn })).toBeOnTheScreen();
});

test.each([true, false])('a press on the title inverts isOn %s', (isOn) => {
  const onChange = jest.fn();
  render(<SwitchRow title="Loss warnings" isOn={isOn} onChange={onChange} />);

  fireEvent.press(screen.getByText('Loss warnings'));

  expect(onChange).toHaveBeenCalledWith(!isOn);
});
