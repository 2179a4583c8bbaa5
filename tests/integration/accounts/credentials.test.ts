import { describe, expect } from 'vitest';

import { buyAccount } from './accountHelpers';
import { reencryptCredentials } from '../../../functions/src/credentials/reencryptCredentials';
import {
  decryptPasswords,
  getCredentialsCollection,
  getCredentialsReference,
} from '../../../functions/src/credentials/storedCredentials';
import { test } from '../../support/integrationTest';
import { revokeTokens } from '../../support/revokeTokens';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

const NEW_KEYS = new Map([[99, Buffer.alloc(32, 99)]]);

async function listCredentials({ firestore }: TestContext) {
  return (await getCredentialsCollection(firestore).get()).docs.map((snapshot) => snapshot.data());
}

function rotateKey({ firestore, services }: TestContext) {
  return reencryptCredentials(firestore, new Map([...services.config.credentialKeys, ...NEW_KEYS]));
}

describe('getCredentials', () => {
  test("returns the current phase's MT5 passwords to the owner", async ({ testContext }) => {
    const { id, trader, login, server } = await testContext.createAccount({ phase: 'phase2' });
    const { password, investorPassword } = await testContext.mt5.getAccount(login);

    expect(await testContext.callAs(trader, 'getCredentials', { accountId: id })).toEqual({
      login,
      server,
      platform: 'MT5',
      password,
      investorPassword,
    });
  });

  test.for([
    ['another trader', 'createTrader'],
    ['an operator', 'createOperator'],
  ] as const)('refuses %s', async ([, createUser], { testContext }) => {
    const { id } = await testContext.createAccount();
    const user = await testContext[createUser]();

    await expect(
      testContext.callAs(user, 'getCredentials', { accountId: id }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test("refuses the owner's revoked token", async ({ testContext }) => {
    const { id, trader } = await testContext.createAccount();
    await revokeTokens(testContext, trader);

    await expect(
      testContext.callAs(trader, 'getCredentials', { accountId: id }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('refuses an account that has no login yet', async ({ testContext }) => {
    const { trader, accountId } = await buyAccount(testContext);

    await expect(testContext.callAs(trader, 'getCredentials', { accountId })).rejects.toMatchObject(
      { code: 'credentials_not_ready' },
    );
  });
});

test('provisioning stores no password in plaintext', async ({ testContext }) => {
  const account = await testContext.createAccount();
  const { password, investorPassword } = await testContext.mt5.getAccount(account.login);

  const storedJson = JSON.stringify([
    account,
    await listCredentials(testContext),
    await listDocuments(testContext, 'outbox'),
  ]);
  expect(storedJson).not.toContain(password);
  expect(storedJson).not.toContain(investorPassword);
});

describe('reencryptCredentials', () => {
  test('makes the passwords readable with the newest key alone', async ({ testContext }) => {
    const { login } = await testContext.createAccount();
    const { password, investorPassword } = await testContext.mt5.getAccount(login);
    await rotateKey(testContext);

    const passwords = (await listCredentials(testContext)).map((credentials) =>
      decryptPasswords(NEW_KEYS, credentials),
    );
    expect(passwords).toEqual([{ password, investorPassword }]);
  });

  test('changes nothing in a second run', async ({ testContext }) => {
    await testContext.createAccount();
    await rotateKey(testContext);

    expect((await rotateKey(testContext)).reencryptedCount).toBe(0);
  });

  test('reports a document that it cannot decrypt and continues', async ({ testContext }) => {
    const { id } = await testContext.createAccount();
    await testContext.createAccount();
    await getCredentialsReference(testContext.firestore, { accountId: id, phase: 'phase1' }).update(
      { userId: 'otherUser' },
    );

    expect(await rotateKey(testContext)).toMatchObject({
      reencryptedCount: 1,
      errorMessages: [expect.stringContaining(id)],
    });
  });
});
