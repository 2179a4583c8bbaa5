import { render, screen } from '@testing-library/react-native';

import { TradingDaysBar } from './TradingDaysBar';
import { createTradingAccount } from '../testing/accountFixtures';

const renderBar = (overrides) =>
  render(<TradingDaysBar account={createTradingAccount(overrides)} />);

test.each([
  [3, '3 of 4'],
  [7, '4 of 4'],
])('shows %i trading days as %s', (tradingDays, expectedText) => {
  renderBar({ tradingDays });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('gives the full count once the minimum is met', () => {
  renderBar({ tradingDays: 7 });

  expect(screen.getByText('Minimum met, with 7 days traded')).toBeOnTheScreen();
});

test('shows the count of a funded account without a bar', () => {
  renderBar({ phase: 'funded', tradingDays: 7 });

  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
