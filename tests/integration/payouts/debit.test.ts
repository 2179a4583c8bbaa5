import { DAY_MS } from '@phasecrest/domain';
import { describe, expect, vi } from 'vitest';

import { listOperationAmounts, test } from './payoutTest';
import { executeOutboxEntry } from '../../../functions/src/outbox/executeOutboxEntry';
import { getPayout, requestPayout } from '../../support/payoutFixtures';
import { retryCommands } from '../accounts/accountHelpers';

/** Requests a payout whose first debit attempt ends with the fault `kind`. */
async function requestWithFault(testContext, account, kind) {
  await testContext.mt5.injectFault({ operation: 'adjustBalance', kind, count: 1 });
  const payoutId = await requestPayout(testContext, account);
  await testContext.drainOutbox();
  return payoutId;
}

/** Runs `interleavedAction` just before the gateway receives the next call of `operation`. */
function interleaveWithCall({ services: { mt5Gateway } }, operation, interleavedAction) {
  const callGateway = mt5Gateway[operation];
  vi.spyOn(mt5Gateway, operation).mockImplementationOnce(async (request) => {
    await interleavedAction();
    return callGateway(request);
  });
}

describe('after a lost debit response', () => {
  test('the retry confirms the same debit', async ({ testContext, account }) => {
    const payoutId = await requestWithFault(testContext, account, 'drop_response');

    await retryCommands(testContext);

    expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'confirmed' });
    expect(await listOperationAmounts(testContext, account)).toEqual([-50_000]);
  });

  test('approval is refused', async ({ testContext, account, operator }) => {
    const payoutId = await requestWithFault(testContext, account, 'drop_response');

    await expect(operator.approvePayout(payoutId)).rejects.toMatchObject({
      code: 'payout_debit_unconfirmed',
    });
  });

  test('a rejection refunds the debit', async ({ testContext, account, operator }) => {
    const payoutId = await requestWithFault(testContext, account, 'drop_response');

    await operator.rejectPayout(payoutId);
    await retryCommands(testContext);

    expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'refunded' });
    expect(await listOperationAmounts(testContext, account)).toEqual([-50_000, 50_000]);
  });

  test('a rejection refunds nothing if the debit had been refused', async ({
    testContext,
    account,
    operator,
  }) => {
    await testContext.mt5.openTrade(account.login);
    const payoutId = await requestWithFault(testContext, account, 'drop_response');
    await testContext.mt5.closeAllTrades(account.login);

    await operator.rejectPayout(payoutId);
    await retryCommands(testContext);

    expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'not_executed' });
    expect(await listOperationAmounts(testContext, account)).toEqual([]);
  });
});

describe('the gateway’s refusal rejects the payout', () => {
  test('if a trade was opened after the request', async ({ testContext, account }) => {
    const payoutId = await requestPayout(testContext, account);
    await testContext.mt5.openTrade(account.login);

    await testContext.drainOutbox();

    expect(await getPayout(testContext, payoutId)).toMatchObject({
      status: 'rejected',
      debitStatus: 'not_executed',
      reason: expect.stringContaining('A trade was open'),
    });
    expect(await listOperationAmounts(testContext, account)).toEqual([]);
    expect(await testContext.getAccount(account.id)).toMatchObject({ openPayoutId: null });
  });

  test('if an unsynced loss has consumed the profit', async ({ testContext, account }) => {
    await testContext.mt5.addClosedTrades(account.login, [{ profitCents: -1 }]);
    const payoutId = await requestPayout(testContext, account, { amountCents: 80_000 });

    await testContext.drainOutbox();

    expect((await getPayout(testContext, payoutId)).reason).toContain('no longer covered');
    expect(await listOperationAmounts(testContext, account)).toEqual([]);
  });
});

test('a rejection before the debit is sent leaves MT5 untouched', async ({
  testContext,
  account,
  operator,
}) => {
  const payoutId = await requestPayout(testContext, account);

  await operator.rejectPayout(payoutId);
  await testContext.drainOutbox();

  expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'not_executed' });
  expect(await listOperationAmounts(testContext, account)).toEqual([]);
});

test('a debit that arrives after its rejection and refund changes nothing', async ({
  testContext,
  account,
  operator,
}) => {
  const payoutId = await requestPayout(testContext, account);
  interleaveWithCall(testContext, 'adjustBalance', async () => {
    await operator.rejectPayout(payoutId);
    await executeOutboxEntry(testContext.services, `refund_payout_${payoutId}`);
  });

  await testContext.drainOutbox();

  expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'refunded' });
  expect(await listOperationAmounts(testContext, account)).toEqual([-50_000, 50_000]);
});

test('a lost refund response refunds once', async ({ testContext, account, operator }) => {
  const payoutId = await requestPayout(testContext, account);
  await testContext.drainOutbox();
  await testContext.mt5.injectFault({
    operation: 'adjustBalance',
    kind: 'drop_response',
    count: 1,
  });

  await operator.rejectPayout(payoutId);
  await testContext.drainOutbox();
  await retryCommands(testContext);

  expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'refunded' });
  expect(await listOperationAmounts(testContext, account)).toEqual([-50_000, 50_000]);
});

test('a new payout is debited after the delayed refund of a rejected one', async ({
  testContext,
  account,
  operator,
}) => {
  const rejectedId = await requestPayout(testContext, account, { amountCents: 80_000 });
  await testContext.drainOutbox();
  await testContext.mt5.injectFault({ operation: 'adjustBalance', kind: 'http_500', count: 1 });
  await operator.rejectPayout(rejectedId);
  await testContext.drainOutbox();

  await requestPayout(testContext, account, { amountCents: 80_000 });
  await testContext.drainOutbox();
  await retryCommands(testContext);

  expect(await listOperationAmounts(testContext, account)).toEqual([-100_000, 100_000, -100_000]);
});

test('a sync tick that overlaps a request and its debit keeps both changes', async ({
  testContext,
  account,
}) => {
  let payoutId;
  interleaveWithCall(testContext, 'readRecords', async () => {
    payoutId = await requestPayout(testContext, account);
    await testContext.drainOutbox();
  });

  await testContext.runSync();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    status: 'active',
    openPayoutId: payoutId,
    balanceCents: 1_050_000,
    dayStartEquityCents: account.dayStartEquityCents - 50_000,
  });
});

test('a refund on the day after its debit counts as neither profit nor loss', async ({
  testContext,
  account,
  operator,
}) => {
  const payoutId = await requestPayout(testContext, account, { amountCents: 80_000 });
  await testContext.drainOutbox();
  await testContext.runSync();
  testContext.clock.advanceTime(DAY_MS);

  await operator.rejectPayout(payoutId);
  await testContext.drainOutbox();
  await testContext.runSync();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    status: 'active',
    equityCents: 1_100_000,
    dayStartEquityCents: 1_100_000,
  });
});
