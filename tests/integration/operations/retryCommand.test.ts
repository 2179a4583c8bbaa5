import { expect } from 'vitest';

import { listAuditEntries, test as operatorTest } from './operatorTest';
import { MAX_COMMAND_ATTEMPTS } from '../../../functions/src/outbox/executeOutboxEntry';

const test = operatorTest.extend<{ failedCommand: { entryId: string; accountId: string } }>({
  failedCommand: async ({ testContext }, provideFixture) => {
    const product = await testContext.createProduct();
    const accountId = await testContext.purchaseAccount(
      await testContext.createTrader(),
      product.id,
    );
    const entryId = `provision_${accountId}_phase1`;
    await testContext.firestore
      .doc(`outbox/${entryId}`)
      .update({ attemptCount: MAX_COMMAND_ATTEMPTS - 1 });
    await testContext.mt5.injectFault({ operation: 'createAccount', kind: 'http_500', count: 1 });
    await testContext.drainOutbox();
    await provideFixture({ entryId, accountId });
  },
});

test('a retry executes the failed command', async ({ testContext, operator, failedCommand }) => {
  expect(await testContext.callAs(operator, 'retryCommand', failedCommand)).toEqual({
    status: 'completed',
  });
  expect(await testContext.getAccount(failedCommand.accountId)).toMatchObject({ status: 'active' });
});

test('a command that fails again is failed at once', async ({
  testContext,
  operator,
  failedCommand,
}) => {
  await testContext.mt5.injectFault({ operation: 'createAccount', kind: 'http_500' });
  expect(await testContext.callAs(operator, 'retryCommand', failedCommand)).toEqual({
    status: 'failed',
  });
});

test('a retry of a completed command is not recorded', async ({
  testContext,
  operator,
  failedCommand,
}) => {
  await testContext.callAs(operator, 'retryCommand', failedCommand);
  await testContext.callAs(operator, 'retryCommand', failedCommand);
  expect(await listAuditEntries(testContext)).toMatchObject([
    { targetId: failedCommand.entryId, details: { commandType: 'provision_account' } },
  ]);
});
