import { DAY_MS } from '@phasecrest/domain';
import { describe, expect } from 'vitest';

import {
  listOperationAmounts,
  REASON,
  STATUS_CHANGED,
  test,
  TRANSFER_REFERENCE,
} from './payoutTest';
import { getPayout, requestPayout } from '../../support/payoutFixtures';
import { listDocuments } from '../../support/storedDocuments';
import { resumeAccount, suspendAccount } from '../accounts/accountHelpers';

async function listByTarget(testContext, collectionName, payoutId) {
  return (await listDocuments(testContext, collectionName)).filter(
    ({ targetId }) => targetId === payoutId,
  );
}

describe('payment', () => {
  test('stores the transfer reference and the time', async ({
    testContext,
    operator,
    payoutId,
  }) => {
    await operator.approvePayout(payoutId);
    await operator.markPayoutPaid(payoutId);

    expect(await getPayout(testContext, payoutId)).toMatchObject({
      status: 'paid',
      transferReference: TRANSFER_REFERENCE,
      paidAt: testContext.clock.now(),
    });
  });

  test('restarts the 14 days', async ({ testContext, account, operator, payoutId }) => {
    await operator.approvePayout(payoutId);
    await operator.markPayoutPaid(payoutId);
    testContext.clock.advanceTime(14 * DAY_MS - 1);
    await testContext.runSync();

    await expect(requestPayout(testContext, account)).rejects.toMatchObject({
      code: 'payout_too_early',
    });
  });

  test('needs an approval', async ({ operator, payoutId }) => {
    await expect(operator.markPayoutPaid(payoutId)).rejects.toMatchObject(STATUS_CHANGED);
  });

  test('is final', async ({ operator, payoutId }) => {
    await operator.approvePayout(payoutId);
    await operator.markPayoutPaid(payoutId);

    await expect(operator.rejectPayout(payoutId)).rejects.toMatchObject(STATUS_CHANGED);
    await expect(operator.markPayoutPaid(payoutId, 'SEPA-2')).rejects.toMatchObject(STATUS_CHANGED);
  });

  test('stays possible after the account fails', async ({
    testContext,
    account,
    operator,
    payoutId,
  }) => {
    await testContext.mt5.setEquity(account.login, 900_000);
    await testContext.runSync();

    await operator.approvePayout(payoutId);
    await operator.markPayoutPaid(payoutId);

    expect(await testContext.getAccount(account.id)).toMatchObject({
      status: 'failed',
      openPayoutId: null,
    });
  });
});

describe('rejection', () => {
  test('of an approved payout refunds the debit', async ({
    testContext,
    account,
    operator,
    payoutId,
  }) => {
    await operator.approvePayout(payoutId);

    await operator.rejectPayout(payoutId);
    await testContext.drainOutbox();

    expect(await listOperationAmounts(testContext, account)).toEqual([-50_000, 50_000]);
    expect(await getPayout(testContext, payoutId)).toMatchObject({
      reason: REASON,
      debitStatus: 'refunded',
    });
  });

  test('of an approved payout needs a confirmation that no transfer was sent', async ({
    testContext,
    operator,
    payoutId,
  }) => {
    await operator.approvePayout(payoutId);

    await expect(
      testContext.callAs(operator.user, 'rejectPayout', { payoutId, reason: REASON }),
    ).rejects.toMatchObject({ code: 'payout_transfer_unchecked' });
  });

  test('that races an approval refunds once', async ({
    testContext,
    account,
    operator,
    payoutId,
  }) => {
    await Promise.allSettled([operator.approvePayout(payoutId), operator.rejectPayout(payoutId)]);
    await testContext.drainOutbox();

    expect(await getPayout(testContext, payoutId)).toMatchObject({ status: 'rejected' });
    expect(await listOperationAmounts(testContext, account)).toEqual([-50_000, 50_000]);
  });

  test('that races a payment refunds only if it wins', async ({
    testContext,
    account,
    operator,
    payoutId,
  }) => {
    await operator.approvePayout(payoutId);

    const [payment, rejection] = await Promise.allSettled([
      operator.markPayoutPaid(payoutId),
      operator.rejectPayout(payoutId),
    ]);
    await testContext.drainOutbox();

    expect(payment.status).not.toBe(rejection.status);
    expect(await listOperationAmounts(testContext, account)).toEqual(
      payment.status === 'fulfilled' ? [-50_000] : [-50_000, 50_000],
    );
  });
});

test('approval pauses while the account is suspended', async ({
  testContext,
  account,
  operator,
  payoutId,
}) => {
  await suspendAccount(testContext, account.id);
  await expect(operator.approvePayout(payoutId)).rejects.toMatchObject({
    code: 'payout_account_suspended',
  });

  await resumeAccount(testContext, account.id);

  await expect(operator.approvePayout(payoutId)).resolves.toBeNull();
});

test.for([
  ['approvePayout', null, 'Payout approved'],
  ['markPayoutPaid', TRANSFER_REFERENCE, 'Payout paid'],
  ['rejectPayout', REASON, 'Payout rejected'],
])(
  'a retried %s is audited and notified once',
  async ([name, note, title], { testContext, account, operator, payoutId }) => {
    await operator.approvePayout(payoutId);

    await Promise.all([operator[name](payoutId), operator[name](payoutId)]);

    const auditEntries = await listByTarget(testContext, 'auditLog', payoutId);
    const notifications = await listByTarget(testContext, 'notifications', payoutId);
    expect(auditEntries.filter(({ action }) => action === name)).toMatchObject([
      { operatorId: operator.user.id, note },
    ]);
    expect(notifications.filter((notification) => notification.title === title)).toMatchObject([
      { type: 'payout_status', userId: account.userId },
    ]);
  },
);

test.for(['rejectPayout', 'markPayoutPaid'])(
  '%s refuses blank text',
  async (name, { operator }) => {
    await expect(operator[name]('payout-1', '  ')).rejects.toMatchObject({
      code: 'invalid_request',
    });
  },
);
