import { expect } from 'vitest';

import { test } from './operatorTest';
import {
  grantOperatorRole,
  listOperatorEmails,
  revokeOperatorRole,
} from '../../../functions/scripts/operator/operatorRole';

test('a granted user can call an operator callable', async ({ testContext }) => {
  const user = await testContext.createTrader();
  await grantOperatorRole(testContext.services, ` ${user.email.toUpperCase()} `);
  expect(await testContext.callAs(user, 'findAccountByLogin', { login: '1' })).toEqual({
    accountId: null,
  });
});

test('granting the role again changes nothing', async ({ testContext, operator }) => {
  expect(await grantOperatorRole(testContext.services, operator.email)).toBe(false);
});

test('an unverified address is not granted the role', async ({ testContext }) => {
  const { email } = await testContext.createTrader({ isEmailVerified: false });
  await expect(grantOperatorRole(testContext.services, email)).rejects.toThrow('has not verified');
});

test('an unknown address is named in the error', async ({ testContext }) => {
  await expect(grantOperatorRole(testContext.services, 'nobody@phasecrest.test')).rejects.toThrow(
    'No user has the e-mail address nobody@phasecrest.test',
  );
});

test('revoking removes only that operator', async ({ testContext, operator }) => {
  const otherOperator = await testContext.createOperator();
  await revokeOperatorRole(testContext.services, operator.email);
  expect(await listOperatorEmails(testContext.services)).toEqual([otherOperator.email]);
});
