import { render, screen } from '@testing-library/react-native';

import { ObjectivesCard } from './ObjectivesCard';
import { colors } from '../../../styles/tokens';
import { createOpenTrade, createTradingAccount } from '../testing/accountFixtures';

const renderCard = (overrides) =>
  render(<ObjectivesCard account={createTradingAccount(overrides)} />);
const getBar = (name) => screen.getByRole('progressbar', { name });

describe('ObjectivesCard', () => {
  it('shows the equity at which each limit fails the account', () => {
    renderCard({ dayStartEquityCents: 1_030_000 });
    expect(screen.getByText('Fails at $9,800.00 equity')).toBeOnTheScreen();
    expect(screen.getByText('Fails at $9,000.00 equity')).toBeOnTheScreen();
  });

  it('fills each loss bar by its own limit', () => {
    renderCard({ equityCents: 975_000 });
    expect(getBar('Daily loss')).toHaveAccessibilityValue({ now: 50, text: '$250.00 of $500' });
    expect(getBar('Max drawdown')).toHaveAccessibilityValue({ now: 25, text: '$250.00 of $1,000' });
  });

  it.each([
    ['$399.99 of $500', 'textMuted', 960_001],
    ['$400.00 of $500', 'warning', 960_000],
    ['$500.00 of $500', 'loss', 950_000],
  ])('shows %s in the %s colour', (text, colorName, equityCents) => {
    renderCard({ equityCents });
    expect(screen.getByText(text)).toHaveStyle({ color: colors[colorName] });
  });

  it('leaves the target bar empty for a loss', () => {
    renderCard({ balanceCents: 990_000 });
    expect(getBar('Profit target')).toHaveAccessibilityValue({ now: 0 });
  });

  it.each([
    ['$300.00 and 1 more trading day to pass', { balanceCents: 1_050_000, tradingDays: 3 }],
    ['$300.00 to pass', { balanceCents: 1_050_000, tradingDays: 4 }],
    ['Target reached. Trade on 2 more days to pass', { balanceCents: 1_080_000, tradingDays: 2 }],
    [
      'Target reached. Close your open trades to pass',
      { balanceCents: 1_080_000, tradingDays: 4, openTrades: [createOpenTrade()] },
    ],
  ])('names the remaining step: %s', (expected, overrides) => {
    renderCard(overrides);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not tell a failed account how to pass', () => {
    renderCard({ status: 'failed', equityCents: 949_000 });
    expect(screen.queryByText(/to pass/)).toBeNull();
  });
});
