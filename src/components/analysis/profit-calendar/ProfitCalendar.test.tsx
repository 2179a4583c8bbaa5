import { fireEvent, render, screen } from '@testing-library/react-native';

import { formatDayProfit, getCalendarWeeks } from './calendarLayout';
import { ProfitCalendar } from './ProfitCalendar';

const DAY_RESULTS = [
  { key: '2027-01-10', tradeCount: 2, winCount: 1, netProfitCents: -5_000 },
  { key: '2026-11-30', tradeCount: 1, winCount: 1, netProfitCents: 7_000 },
  { key: '2027-01-04', tradeCount: 1, winCount: 1, netProfitCents: 41_200 },
];

test('opens at the latest month, with its total', () => {
  render(<ProfitCalendar dayResults={DAY_RESULTS} onSelectDay={jest.fn()} />);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('+$362.00')).toBeOnTheScreen();
});

test('skips a month without trades', () => {
  render(<ProfitCalendar dayResults={DAY_RESULTS} onSelectDay={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
});

test('a Sunday with trades can be selected', () => {
  const onSelectDay = jest.fn();
  render(<ProfitCalendar dayResults={DAY_RESULTS} onSelectDay={onSelectDay} />);

  fireEvent.press(screen.getByRole('button', { name: '10 Jan 2027: -$50.00, 2 trades' }));

  expect(onSelectDay).toHaveBeenCalledWith('2027-01-10');
});

test('a month that starts on a Sunday has its first day in the last column', () => {
  expect(getCalendarWeeks('2026-03')[0].at(-1)).toEqual({ day: '2026-03-01', isInMonth: true });
});

test.each([
  [-3, '0'],
  [40, '+0.4'],
  [41_249, '+412'],
  [99_950, '+1k'],
  [-123_400, '-1.2k'],
  [3_549_000, '+35k'],
  [99_950_000, '+1M'],
])('formats a day of %i cents as %s', (cents, expectedText) => {
  expect(formatDayProfit(cents)).toBe(expectedText);
});
