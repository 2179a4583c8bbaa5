import { expect } from 'vitest';

import { test } from './operatorTest';

test("an ended phase's login finds its account", async ({ testContext, operator }) => {
  const { id, login } = await testContext.createAccount();
  await testContext.passPhase(id);
  expect(await testContext.callAs(operator, 'findAccountByLogin', { login })).toEqual({
    accountId: id,
  });
});
