import { createPhaseFigures, createSyncProgress } from '@phasecrest/domain';
import { describe, expect, vi } from 'vitest';

import {
  buyAccount,
  listMt5Accounts,
  markDeletionRequested,
  resumeAccount,
  retryCommands,
  suspendAccount,
} from './accountHelpers';
import { waitUntil } from '../../../dev/waitUntil';
import { provisionAccount } from '../../../functions/src/accounts/provisionAccount';
import { executeDueCommands } from '../../../functions/src/outbox/executeDueCommands';
import { test } from '../../support/integrationTest';
import { listAccountDocuments, listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

function runProvisioning({ services }: TestContext, accountId: string) {
  return provisionAccount(
    services,
    { type: 'provision_account', accountId, phase: 'phase1' },
    'entry',
  );
}

/** MT5 creates the login, but the server never receives it. */
async function loseCreationResponse(testContext: TestContext) {
  await testContext.mt5.injectFault({ operation: 'createAccount', kind: 'drop_response' });
  await testContext.drainOutbox();
  await testContext.mt5.clearFaults();
}

async function passPhaseOne(testContext: TestContext) {
  const account = await testContext.createAccount({ minTradingDays: 1 });
  await testContext.mt5.addClosedTrades(account.login, [{ profitCents: 80_000 }]);
  await testContext.runSync();
  return account;
}

describe('provision_account', () => {
  test('activates a pending account with its new login', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await testContext.drainOutbox();

    const [login] = await testContext.mt5.listLogins();
    expect(await testContext.getAccount(accountId)).toMatchObject({
      status: 'active',
      login,
      fundedAt: null,
    });
    expect(await listAccountDocuments(testContext, accountId, 'phaseRecords')).toMatchObject([
      { login },
    ]);
  });

  test('waits while MT5 is down and activates once it is back', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await testContext.mt5.injectFault({ operation: 'createAccount', kind: 'http_500' });
    await testContext.drainOutbox();
    expect((await testContext.getAccount(accountId)).status).toBe('pending');

    await testContext.mt5.clearFaults();
    await retryCommands(testContext);

    expect((await testContext.getAccount(accountId)).status).toBe('active');
  });

  test('repeats the same request after a lost response', async ({ testContext }) => {
    await buyAccount(testContext);
    const createAccount = vi.spyOn(testContext.services.mt5Gateway, 'createAccount');
    await loseCreationResponse(testContext);
    await retryCommands(testContext);

    const [firstCall] = createAccount.mock.calls;
    expect(createAccount.mock.calls).toEqual([firstCall, firstCall]);
    expect(await testContext.mt5.listLogins()).toHaveLength(1);
  });

  test('recovers the login after a crash that followed the MT5 command', async ({
    testContext,
  }) => {
    const { accountId } = await buyAccount(testContext);
    const { services } = testContext;
    vi.spyOn(services.mt5Gateway, 'createAccount').mockImplementationOnce(async (command) => {
      await services.mt5Gateway.createAccount(command);
      // The worker never continues, so it keeps its lease and records no error.
      return new Promise(() => undefined);
    });
    void executeDueCommands(services);
    const login = await waitUntil(
      'MT5 has the login',
      async () => (await testContext.mt5.listLogins())[0],
    );

    await retryCommands(testContext);

    expect(await testContext.getAccount(accountId)).toMatchObject({ status: 'active', login });
  });

  test('keeps the figures when repeated after a crash that followed its commit', async ({
    testContext,
  }) => {
    const account = await testContext.createAccount();
    await testContext.mt5.setEquity(account.login, 990_000);
    await testContext.runSync();

    await runProvisioning(testContext, account.id);

    expect((await testContext.getAccount(account.id)).equityCents).toBe(990_000);
  });

  test('gives one login and one notification when attempts overlap', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await Promise.all([
      runProvisioning(testContext, accountId),
      runProvisioning(testContext, accountId),
    ]);

    expect(await testContext.mt5.listLogins()).toHaveLength(1);
    expect(await listDocuments(testContext, 'notifications')).toMatchObject([
      { type: 'account_ready', targetId: accountId },
    ]);
  });

  test('leaves a passed account in its phase while MT5 is down', async ({ testContext }) => {
    const { id, login } = await passPhaseOne(testContext);
    await testContext.mt5.injectFault({ operation: 'createAccount', kind: 'http_500' });
    await testContext.drainOutbox();

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'passed',
      phase: 'phase1',
      login,
      balanceCents: 1_080_000,
    });
  });

  test('starts the next phase with new figures and sync progress', async ({ testContext }) => {
    const { id } = await passPhaseOne(testContext);
    await testContext.drainOutbox();

    expect(await testContext.getAccount(id)).toMatchObject({
      ...createPhaseFigures(1_000_000),
      ...createSyncProgress(),
      phase: 'phase2',
    });
  });
});

describe('provision_account after a suspension', () => {
  test('creates no login', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await suspendAccount(testContext, accountId);
    await testContext.drainOutbox();

    expect(await testContext.mt5.listLogins()).toEqual([]);
  });

  test('disables a login whose request was in flight', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    const { mt5Gateway } = testContext.services;
    vi.spyOn(mt5Gateway, 'createAccount').mockImplementationOnce(async (command) => {
      await suspendAccount(testContext, accountId);
      return mt5Gateway.createAccount(command);
    });
    await testContext.drainOutbox();

    expect((await testContext.getAccount(accountId)).status).toBe('suspended');
    expect(await listMt5Accounts(testContext)).toMatchObject([{ isTradingEnabled: false }]);
  });

  test('disables a login whose response was lost', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await loseCreationResponse(testContext);
    await suspendAccount(testContext, accountId);
    await retryCommands(testContext);

    expect(await listMt5Accounts(testContext)).toMatchObject([{ isTradingEnabled: false }]);
  });

  test('activates and enables that login when the account resumes', async ({ testContext }) => {
    const { accountId } = await buyAccount(testContext);
    await loseCreationResponse(testContext);
    await suspendAccount(testContext, accountId);
    await retryCommands(testContext);

    await resumeAccount(testContext, accountId);
    await testContext.drainOutbox();

    expect((await testContext.getAccount(accountId)).status).toBe('active');
    expect(await listMt5Accounts(testContext)).toMatchObject([{ isTradingEnabled: true }]);
  });

  test('starts the next phase when a passed account resumes', async ({ testContext }) => {
    const { id } = await passPhaseOne(testContext);
    await suspendAccount(testContext, id);
    await testContext.drainOutbox();

    await resumeAccount(testContext, id);
    await testContext.drainOutbox();

    expect(await testContext.getAccount(id)).toMatchObject({ status: 'active', phase: 'phase2' });
  });
});

describe('provision_account after a deletion request', () => {
  test('creates no login', async ({ testContext }) => {
    const { trader } = await buyAccount(testContext);
    await markDeletionRequested(testContext, trader.id);
    await testContext.drainOutbox();

    expect(await testContext.mt5.listLogins()).toEqual([]);
  });

  test('closes a login whose response was lost', async ({ testContext }) => {
    const { trader, accountId } = await buyAccount(testContext);
    await loseCreationResponse(testContext);
    await markDeletionRequested(testContext, trader.id);
    await retryCommands(testContext);

    expect((await testContext.getAccount(accountId)).login).toBeNull();
    expect(await listMt5Accounts(testContext)).toMatchObject([{ isClosed: true }]);
  });
});
