import { describe, expect } from 'vitest';

import { createOperatorClient, STATUS_CHANGED, test as payoutTest } from './payoutTest';
import { revokeOperatorRole } from '../../../functions/scripts/operator/operatorRole';
import { purgeUser } from '../../../functions/src/deletion/purgeUser';
import { listOutcomes } from '../../support/callOutcomes';
import { getPayout } from '../../support/payoutFixtures';
import { listDocuments } from '../../support/storedDocuments';
import { suspendAccount } from '../accounts/accountHelpers';

const ASSIGNED_TO_OTHER = { code: 'payout_assigned_to_other' };

const test = payoutTest.extend<{ otherOperator: ReturnType<typeof createOperatorClient> }>({
  otherOperator: async ({ testContext }, provideFixture) =>
    provideFixture(createOperatorClient(testContext, await testContext.createOperator())),
});

test('one of two concurrent approvers is refused', async ({
  operator,
  otherOperator,
  payoutId,
}) => {
  const calls = [operator.approvePayout(payoutId), otherOperator.approvePayout(payoutId)];

  expect(await listOutcomes(calls)).toEqual(['accepted', 'payout_assigned_to_other']);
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

  test('the previous assignee can take the transfer back', async ({
    operator,
    otherOperator,
    payoutId,
  }) => {
    await otherOperator.takeOverPayout(payoutId);

    await operator.takeOverPayout(payoutId);

    await expect(operator.markPayoutPaid(payoutId)).resolves.toBeNull();
  });

  test.for([
    {
      condition: 'the assignee is revoked',
      applyCondition: ({ services }, { user }) => revokeOperatorRole(services, user.email),
    },
    {
      condition: 'the assignee is deleted',
      applyCondition: ({ services }, { user }) => purgeUser(services, user.id),
    },
    {
      condition: 'the audit entry is deleted',
      applyCondition: ({ firestore }) =>
        firestore.recursiveDelete(firestore.collection('auditLog')),
    },
    {
      condition: 'the account is suspended',
      applyCondition: (testContext, { account }) => suspendAccount(testContext, account.id),
    },
  ])(
    'the transfer can be taken over and recorded if $condition',
    async ({ applyCondition }, { testContext, account, operator, otherOperator, payoutId }) => {
      await applyCondition(testContext, { user: operator.user, account });

      await otherOperator.takeOverPayout(payoutId);
      await otherOperator.markPayoutPaid(payoutId);

      expect((await getPayout(testContext, payoutId)).status).toBe('paid');
    },
  );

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

    expect(await listOutcomes(calls)).toEqual(['accepted', 'payout_assignment_changed']);
  });

  test('one of a concurrent takeover and payment is refused', async ({
    operator,
    otherOperator,
    payoutId,
  }) => {
    const calls = [otherOperator.takeOverPayout(payoutId), operator.markPayoutPaid(payoutId)];

    expect(await listOutcomes(calls)).toEqual([
      'accepted',
      expect.toBeOneOf(['payout_assigned_to_other', 'payout_status_changed']),
    ]);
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
