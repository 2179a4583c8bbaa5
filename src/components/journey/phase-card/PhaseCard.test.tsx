import { createPhaseRecord } from '@phasecrest/domain';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { PhaseCard } from './PhaseCard';
import { createTradingAccount } from '../../account/testing/accountFixtures';

function renderCard(step) {
  render(<PhaseCard account={createTradingAccount()} step={step} />, {
    wrapper: NavigationContainer,
  });
}

function createFailedStep(phase) {
  const record = {
    ...createPhaseRecord({ userId: 'user-1', accountId: 'account-1', phase }, 0),
    result: 'failed',
    endedAt: 1,
    finalFigures: { balanceCents: 1_000_000, equityCents: 949_000, tradingDays: 2 },
  };
  return { phase, state: 'failed', record };
}

test("a failed evaluation's result includes its open loss", () => {
  renderCard(createFailedStep('phase1'));

  expect(screen.getByText('-$510.00')).toBeOnTheScreen();
});

test('a failed funded phase shows its final equity, since payouts distort its result', () => {
  renderCard(createFailedStep('funded'));

  expect(screen.getByText('$9,490.00')).toBeOnTheScreen();
});

test('an upcoming funded phase describes the payouts', () => {
  renderCard({ phase: 'funded', state: 'next', record: null });

  expect(screen.getByText(/First payout/)).toBeOnTheScreen();
});

test('a funded phase that was not reached promises no payout', () => {
  renderCard({ phase: 'funded', state: 'unreached', record: null });

  expect(screen.queryByText(/First payout/)).toBeNull();
});
