import { SECOND_MS } from '@phasecrest/domain';

import type { ProvisionedAccount } from '../../../dev/fixtures/accounts';
import type { TestUser } from '../../../dev/fixtures/users';
import { breachAccount } from '../../support/breachFixtures';
import { test as integrationTest } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';

export const MESSAGE = 'My terminal never showed that price.';
export const REASON = 'We compared the price with two other feeds.';

type TraderAccount = ProvisionedAccount & { trader: TestUser };

function createReviewClient({ callAs }: TestContext, account: TraderAccount, operator: TestUser) {
  const reference = { accountId: account.id, breachId: '1' };
  return {
    operator,
    requestReview: (overrides = {}) =>
      callAs(account.trader, 'requestBreachReview', {
        ...reference,
        message: MESSAGE,
        ...overrides,
      }),
    upholdBreach: (overrides = {}) =>
      callAs(operator, 'upholdBreach', { ...reference, reason: REASON, ...overrides }),
    reinstateAccount: (overrides = {}) =>
      callAs(operator, 'reinstateAccount', { ...reference, reason: REASON, ...overrides }),
  };
}

/** Lets MT5 execute the breach's command, which closes the open trade at `equityCents`. */
export async function closePositions(
  testContext: TestContext,
  { login }: TraderAccount,
  equityCents = 953_000,
) {
  testContext.clock.advanceTime(SECOND_MS);
  await testContext.mt5.setEquity(login, equityCents);
  await testContext.drainOutbox();
}

/** Adds an account that won 100 and then breached at 9,490. Its losing trade is still open. */
export const test = integrationTest.extend<{
  account: TraderAccount;
  client: ReturnType<typeof createReviewClient>;
}>({
  account: async ({ testContext }, provideFixture) => {
    const account = await testContext.createAccount();
    await testContext.mt5.addClosedTrades(account.login, [{ profitCents: 10_000 }]);
    await breachAccount(testContext, account);
    await provideFixture(account);
  },
  client: async ({ testContext, account }, provideFixture) =>
    provideFixture(createReviewClient(testContext, account, await testContext.createOperator())),
});
