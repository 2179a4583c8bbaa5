import { screen } from '@testing-library/react-native';

import { PayoutReceipt } from './PayoutReceipt';
import { BANK_DESTINATION } from '../../../../packages/domain/src/testing/destinationFixtures';
import { renderPayoutComponent } from '../testing/renderPayoutComponent';

jest.mock('../../../hooks/useAccount', () => ({ useAccount: () => ({ status: 'loading' }) }));

const REJECTED_PAYOUT = {
  destination: BANK_DESTINATION,
  amountCents: 40_000,
  debitCents: 50_000,
  debitStatus: 'refunded',
  status: 'rejected',
  reason: 'The account holder is not you.',
  transferReference: null,
  createdAt: 1000,
  approvedAt: 2000,
  paidAt: null,
  rejectedAt: 3000,
};

test('shows the operator’s rejection reason', () => {
  renderPayoutComponent(<PayoutReceipt payout={REJECTED_PAYOUT} />);

  expect(screen.getByText(REJECTED_PAYOUT.reason)).toBeOnTheScreen();
});

test('masks the destination', () => {
  renderPayoutComponent(<PayoutReceipt payout={REJECTED_PAYOUT} />);

  expect(screen.getByText(/4821/)).toHaveTextContent(/^DE\d\d •••• 4821$/);
});

test('the timeline ends at a rejection', () => {
  renderPayoutComponent(<PayoutReceipt payout={REJECTED_PAYOUT} />);

  const steps = screen.getAllByText(/^(Requested|Review|Approved|Transfer|Paid|Rejected)$/);

  expect(steps.map((step) => step.props.children)).toEqual(['Requested', 'Approved', 'Rejected']);
});

test.each([
  ['confirmed', 'Returning to balance'],
  ['refunded', 'Returned to balance'],
  ['not_executed', 'Not deducted'],
])('describes the %s debit of a rejected payout as "%s"', (debitStatus, expectedLabel) => {
  renderPayoutComponent(<PayoutReceipt payout={{ ...REJECTED_PAYOUT, debitStatus }} />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
