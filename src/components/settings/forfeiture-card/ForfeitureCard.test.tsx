import type { Suspension } from '@phasecrest/domain';
import { render, screen } from '@testing-library/react-native';

import { ForfeitureCard } from './ForfeitureCard';
import { createTradingAccount } from '../../account/testing/accountFixtures';

const ACTIVE_ACCOUNT = createTradingAccount({
  phase: 'funded',
  startBalanceCents: 1_000_000,
  balanceCents: 1_100_000,
});

function createSuspendedAccount(cause: Suspension['cause']) {
  const suspension: Suspension = { cause, reason: null, previousStatus: 'active', suspendedAt: 0 };
  return { ...ACTIVE_ACCOUNT, id: 'suspended', status: 'suspended' as const, suspension };
}

test("adds up the profit share of active accounts and those on an operator's hold", () => {
  render(<ForfeitureCard accounts={[ACTIVE_ACCOUNT, createSuspendedAccount('operator')]} />);

  expect(screen.getByText('$1,600.00')).toBeOnTheScreen();
});

test('leaves out the profit of a refunded account', () => {
  render(<ForfeitureCard accounts={[ACTIVE_ACCOUNT, createSuspendedAccount('refund')]} />);

  expect(screen.getByText('$800.00')).toBeOnTheScreen();
});
