import { fireEvent, render, screen } from '@testing-library/react-native';

import { FaqList } from './FaqList';

const MARKDOWN = '## When am I paid?\n\nAfter 14 days.\n\n## Is there a time limit?\n\nNo.';

function searchFaq(searchText: string) {
  render(<FaqList markdown={MARKDOWN} />);
  fireEvent.changeText(screen.getByLabelText('Search for an answer'), searchText);
}

test('tapping a question shows its answer', () => {
  render(<FaqList markdown={MARKDOWN} />);

  fireEvent.press(screen.getByRole('button', { name: 'When am I paid?', expanded: false }));

  expect(screen.getByText('After 14 days.')).toBeOnTheScreen();
});

test('a search keeps only the question whose answer matches', () => {
  searchFaq('14 days');

  expect(screen.getByRole('button')).toHaveTextContent('When am I paid?');
});

test('a search without a match suggests a ticket', () => {
  searchFaq('leverage');

  expect(screen.getByText(/ask us in a new ticket/)).toBeOnTheScreen();
});
