import { CALLABLE_NAMES, callableContracts } from '@phasecrest/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { TestUser } from '../../../dev/fixtures/users';
import { revokeTokens } from '../../support/revokeTokens';
import { createTestContext, type TestContext } from '../../support/testContext';

const OPERATOR_CALLABLES = CALLABLE_NAMES.filter(
  (name) => callableContracts[name].access === 'operator',
);

let testContext: TestContext;
beforeAll(async () => {
  testContext = await createTestContext();
});
afterAll(() => testContext.close());

async function createOperatorWithRevokedRole() {
  const operator = await testContext.createOperator();
  await testContext.firestore.doc(`operators/${operator.id}`).delete();
  return operator;
}

async function createOperatorWithRevokedToken() {
  const operator = await testContext.createOperator();
  await revokeTokens(testContext, operator);
  return operator;
}

async function createDisabledOperator() {
  const operator = await testContext.createOperator();
  await testContext.auth.updateUser(operator.id, { disabled: true });
  return operator;
}

describe.for([
  { caller: 'a signed-out caller', createCaller: async () => null, code: 'unauthenticated' },
  { caller: 'a trader', createCaller: () => testContext.createTrader(), code: 'permission_denied' },
  {
    caller: 'an operator with a revoked role',
    createCaller: createOperatorWithRevokedRole,
    code: 'permission_denied',
  },
  {
    caller: 'an operator with a revoked token',
    createCaller: createOperatorWithRevokedToken,
    code: 'unauthenticated',
  },
  { caller: 'a disabled operator', createCaller: createDisabledOperator, code: 'unauthenticated' },
  // The control case: an operator passes the access check and is refused for the empty request.
  {
    caller: 'an operator',
    createCaller: () => testContext.createOperator(),
    code: 'invalid_request',
  },
])('$caller', ({ createCaller, code }) => {
  let user: TestUser | null;
  beforeAll(async () => {
    user = await createCaller();
  });

  test.for(OPERATOR_CALLABLES)(`gets ${code} from %s`, async (name) => {
    await expect(testContext.callAs(user, name, {})).rejects.toMatchObject({ code });
  });
});

test('the callables that decide for the firm require the operator role', () => {
  expect(OPERATOR_CALLABLES).toEqual(
    expect.arrayContaining([
      'approvePayout',
      'takeOverPayout',
      'rejectPayout',
      'markPayoutPaid',
      'refundOrder',
      'suspendAccount',
      'resumeAccount',
      'saveProduct',
      'publishDocument',
      'answerTicket',
    ]),
  );
});
