import { describe, expect } from 'vitest';

import { createOperatorClient, test as payoutTest } from './payoutTest';
import { revokeOperatorRole } from '../../../functions/scripts/operator/operatorRole';
import { getPayout, requestPayout } from '../../support/payoutFixtures';
import { listDocuments } from '../../support/storedDocuments';
import { suspendAccount } from '../accounts/accountHelpers';

const ASSIGNED_TO_OTHER = { code: 'payout_assigned_to_other' };
const STATUS_CHANGED = { code: 'payout_status_changed' };

/** Adds a second operator, and a requested payout whose debit is confirmed. */
const test = payoutTest.extend<{
  payoutId: string;
  otherOperator: ReturnType<typeof createOperatorClient>;
}>({
  payoutId: async ({ testContext, account }, provideFixture) => {
    const payoutId = await requestPayout(testContext, account);
    await testContext.drainOutbox();
    await provideFixture(payoutId);
  },
  otherOperator: async ({ testContext }, provideFixture) =>
    provideFixture(createOperatorClient(testContext, await testContext.createOperator())),
});

async function listRefusals(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

test('one of two concurrent approvers is refused', async ({
  operator,
  otherOperator,
  payoutId,
}) => {
  const calls = [operator.approvePayout(payoutId), otherOperator.approvePayout(payoutId)];

  expect(await listRefusals(calls)).toMatchObject([ASSIGNED_TO_OTHER]);
});

test('a requested payout cannot be taken over', async ({ operator, payoutId }) => {
  await expect(operator.takeOverPayout(payoutId)).rejects.toMatchObject(STATUS_CHANGED);
});

describe('after an approval', () => {
  test.beforeEach(async ({ operator, payoutId }) => {
    await operator.approvePayout(payoutId);
  });

  test.for(['approvePayout', 'markPayoutPaid', 'rejectPayout'])(
    '%s refuses another operator',
    async (name, { otherOperator, payoutId }) => {
      await expect(otherOperator[name](payoutId)).rejects.toMatchObject(ASSIGNED_TO_OTHER);
    },
  );

  test.for(['markPayoutPaid', 'rejectPayout'])(
    'a takeover moves %s to the new assignee',
    async (name, { operator, otherOperator, payoutId }) => {
      await otherOperator.takeOverPayout(payoutId);

      await expect(operator[name](payoutId)).rejects.toMatchObject(ASSIGNED_TO_OTHER);
      await expect(otherOperator[name](payoutId)).resolves.toBeNull();
    },
  );

  test('the previous assignee can take the transfer back and record it', async ({
    testContext,
    operator,
    otherOperator,
    payoutId,
  }) => {
    await otherOperator.takeOverPayout(payoutId);

    await operator.takeOverPayout(payoutId);
    await operator.markPayoutPaid(payoutId);

    expect((await getPayout(testContext, payoutId)).status).toBe('paid');
  });

  test("a revoked assignee's transfer can be recorded", async ({
    testContext,
    operator,
    otherOperator,
    payoutId,
  }) => {
    await revokeOperatorRole(testContext.services, operator.user.email);

    await otherOperator.takeOverPayout(payoutId);
    await otherOperator.markPayoutPaid(payoutId);

    expect((await getPayout(testContext, payoutId)).status).toBe('paid');
  });

  test("a suspended account's transfer can be recorded", async ({
    testContext,
    account,
    otherOperator,
    payoutId,
  }) => {
    await suspendAccount(testContext, account.id);

    await otherOperator.takeOverPayout(payoutId);
    await otherOperator.markPayoutPaid(payoutId);

    expect((await getPayout(testContext, payoutId)).status).toBe('paid');
  });

  test('one of two concurrent takeovers is refused', async ({
    testContext,
    otherOperator,
    payoutId,
  }) => {
    const thirdOperator = createOperatorClient(testContext, await testContext.createOperator());
    const { assignmentEntryId } = await getPayout(testContext, payoutId);

    const calls = [otherOperator, thirdOperator].map(({ takeOverPayout }) =>
      takeOverPayout(payoutId, { expectedAssignmentEntryId: assignmentEntryId }),
    );

    expect(await listRefusals(calls)).toMatchObject([{ code: 'payout_assignment_changed' }]);
  });

  test('one of a concurrent takeover and payment is refused', async ({
    operator,
    otherOperator,
    payoutId,
  }) => {
    const calls = [otherOperator.takeOverPayout(payoutId), operator.markPayoutPaid(payoutId)];

    expect(await listRefusals(calls)).toHaveLength(1);
  });

  test('a paid payout cannot be taken over', async ({ operator, otherOperator, payoutId }) => {
    await operator.markPayoutPaid(payoutId);

    await expect(otherOperator.takeOverPayout(payoutId)).rejects.toMatchObject(STATUS_CHANGED);
  });

  test('a takeover requires isTransferChecked', async ({ otherOperator, payoutId }) => {
    await expect(
      otherOperator.takeOverPayout(payoutId, { isTransferChecked: false }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a retried takeover is audited once', async ({ testContext, otherOperator, payoutId }) => {
    const { assignmentEntryId } = await getPayout(testContext, payoutId);
    const request = { expectedAssignmentEntryId: assignmentEntryId, reason: 'Shift change' };

    await otherOperator.takeOverPayout(payoutId, request);
    await otherOperator.takeOverPayout(payoutId, request);

    const auditEntries = await listDocuments(testContext, 'auditLog');
    expect(auditEntries.filter(({ action }) => action === 'takeOverPayout')).toMatchObject([
      { operatorId: otherOperator.user.id, targetId: payoutId, note: 'Shift change' },
    ]);
  });

  test('the payout document names no operator', async ({
    testContext,
    operator,
    otherOperator,
    payoutId,
  }) => {
    await otherOperator.takeOverPayout(payoutId);

    const payoutJson = JSON.stringify(await getPayout(testContext, payoutId));
    for (const { user } of [operator, otherOperator]) {
      expect(payoutJson).not.toContain(user.id);
      expect(payoutJson).not.toContain(user.email);
    }
  });
});
