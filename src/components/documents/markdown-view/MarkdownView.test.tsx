import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MarkdownView } from './MarkdownView';

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(undefined);
});

test('shows raw HTML as text', () => {
  render(<MarkdownView markdown="A <b>bold</b> claim" />);

  expect(screen.getByText('A <b>bold</b> claim')).toBeOnTheScreen();
});

test('opens an https link', () => {
  render(<MarkdownView markdown="[Help](https://example.com/help?a=1&b=2)" />);

  fireEvent.press(screen.getByText('Help'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/help?a=1&b=2');
});

test('does not open a link with another scheme', () => {
  render(<MarkdownView markdown="[Help](tel:5550100)" />);

  fireEvent.press(screen.getByText('Help'));

  expect(openUrl).not.toHaveBeenCalled();
});
