import { describe, expect, vi } from 'vitest';

import {
  markDeletionRequested,
  REASON,
  resumeAccount,
  retryCommands,
  suspendAccount,
} from './accountHelpers';
import { executeDueCommands } from '../../../functions/src/outbox/executeDueCommands';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

async function createSuspendedAccount(testContext: TestContext) {
  const account = await testContext.createAccount();
  await suspendAccount(testContext, account.id);
  await testContext.drainOutbox();
  return account;
}

/** Holds the next `setTradingEnabled` request until `changeStatus` and its commands have finished. */
function delayNextAccessRequest({ services }: TestContext, changeStatus: () => Promise<void>) {
  vi.spyOn(services.mt5Gateway, 'setTradingEnabled').mockImplementationOnce(async (command) => {
    await changeStatus();
    await executeDueCommands(services);
    await services.mt5Gateway.setTradingEnabled(command);
  });
}

describe('suspendAccount', () => {
  test('stores the reason and the previous status', async ({ testContext }) => {
    const { id } = await createSuspendedAccount(testContext);

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'suspended',
      suspension: { cause: 'operator', reason: REASON, previousStatus: 'active' },
    });
  });

  test('disables trading and closes the positions', async ({ testContext }) => {
    const { id, login } = await testContext.createAccount();
    await testContext.mt5.openTrade(login);
    await suspendAccount(testContext, id);
    await testContext.drainOutbox();

    expect(await testContext.mt5.getAccount(login)).toMatchObject({
      isTradingEnabled: false,
      openTrades: [],
    });
  });

  test('is audited', async ({ testContext }) => {
    const { id, userId } = await createSuspendedAccount(testContext);

    expect(await listDocuments(testContext, 'auditLog')).toMatchObject([
      { action: 'suspendAccount', targetId: id, userId, note: REASON },
    ]);
  });

  test('refuses a failed account', async ({ testContext }) => {
    const { id, login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);
    await testContext.runSync();

    await expect(suspendAccount(testContext, id)).rejects.toMatchObject({
      code: 'account_not_suspendable',
    });
  });

  test('refuses a blank reason', async ({ testContext }) => {
    const operator = await testContext.createOperator();

    await expect(
      testContext.callAs(operator, 'suspendAccount', { accountId: 'account1', reason: '  ' }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('resumeAccount', () => {
  test('restores the previous status and trading', async ({ testContext }) => {
    const { id, login } = await createSuspendedAccount(testContext);
    await resumeAccount(testContext, id);
    await testContext.drainOutbox();

    expect(await testContext.getAccount(id)).toMatchObject({ status: 'active', suspension: null });
    expect((await testContext.mt5.getAccount(login)).isTradingEnabled).toBe(true);
  });

  test('is audited', async ({ testContext }) => {
    const { id } = await createSuspendedAccount(testContext);
    await resumeAccount(testContext, id);

    expect(await listDocuments(testContext, 'auditLog')).toContainEqual(
      expect.objectContaining({ action: 'resumeAccount', targetId: id, note: REASON }),
    );
  });

  test('refuses an account that is not suspended', async ({ testContext }) => {
    const { id } = await testContext.createAccount();

    await expect(resumeAccount(testContext, id)).rejects.toMatchObject({
      code: 'account_not_resumable',
    });
  });

  test.for(['refundOrder', 'chargeBackOrder'] as const)(
    'refuses a hold that was followed by %s',
    async (control, { testContext }) => {
      const { id, orderId } = await createSuspendedAccount(testContext);
      await testContext.payments[control](orderId);

      await expect(resumeAccount(testContext, id)).rejects.toMatchObject({
        code: 'account_not_resumable',
      });
    },
  );

  test('refuses an account whose owner requested deletion', async ({ testContext }) => {
    const { id, userId } = await createSuspendedAccount(testContext);
    await markDeletionRequested(testContext, userId);

    await expect(resumeAccount(testContext, id)).rejects.toMatchObject({
      code: 'account_not_resumable',
    });
  });
});

describe('update_trading_access', () => {
  test('keeps trading and positions when a disable arrives after the resumption', async ({
    testContext,
  }) => {
    const { id, login } = await testContext.createAccount();
    const ticket = await testContext.mt5.openTrade(login);
    await suspendAccount(testContext, id);
    delayNextAccessRequest(testContext, () => resumeAccount(testContext, id));
    await testContext.drainOutbox();

    expect(await testContext.mt5.getAccount(login)).toMatchObject({
      isTradingEnabled: true,
      openTrades: [{ ticket }],
    });
  });

  test('ends disabled when an enable arrives after the next suspension', async ({
    testContext,
  }) => {
    const { id, login } = await createSuspendedAccount(testContext);
    await resumeAccount(testContext, id);
    delayNextAccessRequest(testContext, () => suspendAccount(testContext, id));
    await testContext.drainOutbox();

    expect((await testContext.mt5.getAccount(login)).isTradingEnabled).toBe(false);
  });

  test('closes the positions of a breached account after a lost response', async ({
    testContext,
  }) => {
    const { login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);
    await testContext.runSync();
    await testContext.mt5.injectFault({
      operation: 'setTradingEnabled',
      kind: 'drop_response',
      count: 1,
    });
    await testContext.drainOutbox();
    await retryCommands(testContext);

    expect(await testContext.mt5.getAccount(login)).toMatchObject({
      isTradingEnabled: false,
      openTrades: [],
    });
  });
});
