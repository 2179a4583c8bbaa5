import { fireEvent, render, screen } from '@testing-library/react-native';

import { BreachTradesCard } from './BreachTradesCard';
import { createBreachEvidence } from '../../../../packages/domain/src/testing/breachFixtures';
import { createOpenTrade } from '../../account/testing/accountFixtures';

/** Equity is 9,490, so the default balance gives an open P&L of -310. */
function renderCard(profitsCents: number[], balanceCents = 980_000) {
  const openTrades = profitsCents.map((profitCents, index) =>
    createOpenTrade({ ticket: String(index), profitCents }),
  );
  render(<BreachTradesCard evidence={createBreachEvidence({ openTrades, balanceCents })} />);
}

test('lists the largest loss first', () => {
  renderCard([5000, -30_000, -6000]);

  expect(screen.getAllByText(/^[+-]\$/).map(({ props }) => props.children)).toEqual([
    '-$300.00',
    '-$60.00',
    '+$50.00',
  ]);
});

test('shows trades beyond the first 20 on request', () => {
  renderCard(Array(21).fill(-100));
  expect(screen.getAllByText('XAUUSD')).toHaveLength(20);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getAllByText('XAUUSD')).toHaveLength(21);
});

test('says when no trade was open', () => {
  renderCard([], 949_000);

  expect(screen.getByText(/^No trades were open/)).toBeOnTheScreen();
});

test('shows the open P&L that the listed trades do not add up to', () => {
  renderCard([-30_000]);

  expect(screen.getByText('-$10.00')).toBeOnTheScreen();
});

test('does not claim that no trade was open when equity differs from the balance', () => {
  renderCard([]);

  expect(screen.queryByText(/^No trades were open/)).toBeNull();
});
