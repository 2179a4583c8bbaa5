import { MINUTE_MS } from '@phasecrest/domain';
import { describe, expect } from 'vitest';

import type { TestUser, UserOptions } from '../../../dev/fixtures/users';
import { waitUntil } from '../../../dev/waitUntil';
import { sendSignInLink } from '../../../functions/src/auth/sendSignInLink';
import { authorizeCaller } from '../../../functions/src/callables/authorizeCaller';
import { test } from '../../support/integrationTest';
import { waitForSignInCode } from '../../support/signInCodes';
import type { TestContext } from '../../support/testContext';

const INVALID_LINK = { code: 'sign_in_link_invalid' };

const SIGN_IN_BLOCKERS: [string, (context: TestContext, trader: TestUser) => Promise<unknown>][] = [
  ['is disabled', ({ auth }, { id }) => auth.updateUser(id, { disabled: true })],
  [
    'has requested deletion',
    ({ firestore, clock }, { id }) =>
      firestore.doc(`users/${id}`).update({ deletionRequestedAt: clock.now() }),
  ],
  ['no longer exists', ({ auth }, { id }) => auth.deleteUser(id)],
  [
    'has changed address',
    ({ auth }, { id }) => auth.updateUser(id, { email: 'other@phasecrest.test' }),
  ],
];

async function issueCode(testContext: TestContext, options?: UserOptions) {
  const trader = await testContext.createTrader(options);
  await sendSignInLink(testContext.services, trader.email);
  return { trader, code: await waitForSignInCode(testContext, trader.email) };
}

/** Returns the user id that the custom token signs in. */
async function redeemCode(testContext: TestContext, code: string) {
  const { customToken } = await testContext.callAs(null, 'redeemSignInCode', { code });
  const [, payload = ''] = customToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
}

describe('sendSignInLink', () => {
  test('stores the owner and the expiry, but not the code', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext);

    const { docs } = await testContext.firestore.collection('signInCodes').get();
    expect(
      docs.map((document) => [document.get('userId'), document.get('expiresAt').toMillis()]),
    ).toEqual([[trader.id, testContext.clock.now() + 15 * MINUTE_MS]]);
    expect(JSON.stringify(docs.map((document) => [document.id, document.data()]))).not.toContain(
      code,
    );
  });

  test.for(SIGN_IN_BLOCKERS)(
    'sends nothing if the user %s',
    async ([, blockSignIn], { testContext }) => {
      const trader = await testContext.createTrader();
      await blockSignIn(testContext, trader);

      await sendSignInLink(testContext.services, trader.email);

      expect(await testContext.inbox.listMails()).toEqual([]);
    },
  );
});

describe('redeemSignInCode', () => {
  test('signs the recipient in until just before 15 minutes', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext);
    testContext.clock.advanceTime(15 * MINUTE_MS - 1);

    expect(await redeemCode(testContext, code)).toBe(trader.id);
  });

  test('refuses a code after 15 minutes', async ({ testContext }) => {
    const { code } = await issueCode(testContext);
    testContext.clock.advanceTime(15 * MINUTE_MS);

    await expect(redeemCode(testContext, code)).rejects.toMatchObject(INVALID_LINK);
  });

  test('accepts exactly one of ten concurrent redemptions', async ({ testContext }) => {
    const { code } = await issueCode(testContext);

    const results = await Promise.allSettled(
      Array.from({ length: 10 }, () => redeemCode(testContext, code)),
    );

    const refusals = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason : [],
    );
    expect(refusals).toMatchObject(Array(9).fill(INVALID_LINK));
  });

  test.for(SIGN_IN_BLOCKERS)(
    'refuses a code if its user %s',
    async ([, blockSignIn], { testContext }) => {
      const { trader, code } = await issueCode(testContext);
      await blockSignIn(testContext, trader);

      await expect(redeemCode(testContext, code)).rejects.toMatchObject(INVALID_LINK);
    },
  );

  test('keeps the password of a verified user', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext);

    await redeemCode(testContext, code);

    // The Auth emulator's `passwordHash` contains the password.
    expect((await testContext.auth.getUser(trader.id)).passwordHash).toContain(trader.password);
  });

  test('verifies an unverified address and replaces its password', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext, { isEmailVerified: false });

    await redeemCode(testContext, code);

    const user = await testContext.auth.getUser(trader.id);
    expect(user.emailVerified).toBe(true);
    expect(user.passwordHash).not.toContain(trader.password);
  });

  test('revokes the earlier sessions of an unverified address', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext, { isEmailVerified: false });
    // Revocation times have a resolution of one second.
    await waitUntil(
      'auth_time has passed',
      async () => Date.now() / 1000 >= trader.claims.auth_time + 1,
    );

    await redeemCode(testContext, code);

    await expect(
      authorizeCaller(testContext.services, 'signed_in', trader.claims),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('signInPage', () => {
  test('links to the app and leaves the code unused', async ({ testContext }) => {
    const { trader, code } = await issueCode(testContext);

    const response = await fetch(`${testContext.functionsUrl}/signInPage#code=${code}`);

    expect(await response.text()).toContain('href="phasecrest://sign-in"');
    expect(await redeemCode(testContext, code)).toBe(trader.id);
  });
});
