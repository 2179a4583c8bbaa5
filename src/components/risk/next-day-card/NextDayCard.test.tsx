import { render, screen } from '@testing-library/react-native';

import { NextDayCard } from './NextDayCard';
import { createTradingAccount } from '../../account/testing/accountFixtures';

function renderCard(balanceCents: number, equityCents: number) {
  render(<NextDayCard account={createTradingAccount({ balanceCents, equityCents })} />);
}

test("closed profit moves tomorrow's threshold without a warning", () => {
  renderCard(1_030_000, 1_030_000);

  expect(screen.getByText('$9,800.00')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test("warns that open profit raises tomorrow's threshold", () => {
  renderCard(1_000_000, 1_030_000);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /raises tomorrow's daily threshold by \$300\.00/,
  );
});

test('warns when a return to breakeven would fail the account', () => {
  renderCard(1_000_000, 1_060_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/back to breakeven, the account fails/);
});

describe('on a day that started at 9,200, with max drawdown at 9,000', () => {
  beforeEach(() => {
    const figures = { dayStartEquityCents: 920_000, balanceCents: 960_000, equityCents: 960_000 };
    render(<NextDayCard account={createTradingAccount(figures)} />);
  });

  test('today fails at the max drawdown threshold', () => {
    expect(screen.getByText('$9,000.00')).toBeOnTheScreen();
  });

  test('names the lower daily threshold', () => {
    expect(screen.getByText(/before the daily threshold of \$8,700\.00/)).toBeOnTheScreen();
  });
});
