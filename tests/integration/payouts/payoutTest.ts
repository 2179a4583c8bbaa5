import type { TestUser } from '../../../dev/fixtures/users';
import { test as integrationTest } from '../../support/integrationTest';
import {
  createPayableAccount,
  requestPayout,
  takeOverPayout,
  type PayableAccount,
} from '../../support/payoutFixtures';
import type { TestContext } from '../../support/testContext';

export const REASON = 'The account holder does not match your profile.';
export const TRANSFER_REFERENCE = 'SEPA-1001';
export const STATUS_CHANGED = { code: 'payout_status_changed' };

export function createOperatorClient(testContext: TestContext, user: TestUser) {
  const { callAs } = testContext;
  return {
    user,
    approvePayout: (payoutId: string) => callAs(user, 'approvePayout', { payoutId }),
    takeOverPayout: (payoutId: string, overrides = {}) =>
      takeOverPayout(testContext, user, payoutId, overrides),
    rejectPayout: (payoutId: string, reason = REASON) =>
      callAs(user, 'rejectPayout', { payoutId, reason, isTransferUnsent: true }),
    markPayoutPaid: (payoutId: string, transferReference = TRANSFER_REFERENCE) =>
      callAs(user, 'markPayoutPaid', { payoutId, transferReference }),
  };
}

/** Adds an operator and a payable account with a balance of 11,000. */
export const test = integrationTest.extend<{
  account: PayableAccount;
  operator: ReturnType<typeof createOperatorClient>;
  /** A requested payout of 400 whose debit of 500 is confirmed. */
  payoutId: string;
}>({
  account: async ({ testContext }, provideFixture) =>
    provideFixture(await createPayableAccount(testContext)),
  operator: async ({ testContext }, provideFixture) =>
    provideFixture(createOperatorClient(testContext, await testContext.createOperator())),
  payoutId: async ({ testContext, account }, provideFixture) => {
    const payoutId = await requestPayout(testContext, account);
    await testContext.drainOutbox();
    await provideFixture(payoutId);
  },
});

/** The amounts of the balance operations that MT5 has executed, oldest first. */
export async function listOperationAmounts({ mt5 }: TestContext, { login }: PayableAccount) {
  return (await mt5.getAccount(login)).balanceOperations.map(({ amountCents }) => amountCents);
}
