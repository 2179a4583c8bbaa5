import { MINUTE_MS } from '@phasecrest/domain';
import { describe } from 'vitest';

import { test } from '../../support/integrationTest';
import { waitForSignInCode } from '../../support/signInCodes';
import type { TestContext } from '../../support/testContext';

const WINDOW_MS = 15 * MINUTE_MS;

function requestLink(testContext: TestContext, email: string) {
  return testContext.callAs(null, 'requestSignInLink', { email });
}

function reachRateLimit(testContext: TestContext, email: string) {
  return Promise.all(Array.from({ length: 5 }, () => requestLink(testContext, email)));
}

function getWindowEnd({ clock }: TestContext) {
  return clock.now() - (clock.now() % WINDOW_MS) + WINDOW_MS;
}

// The tests overlap because the callable delays every response by the same few seconds.
describe.concurrent('requestSignInLink', () => {
  test('mails a link to the sign-in page, however the address is typed', async ({
    testContext,
    expect,
  }) => {
    const { email } = await testContext.createTrader();

    await requestLink(testContext, ` ${email.toUpperCase()} `);

    const code = await waitForSignInCode(testContext, email);
    expect(await testContext.inbox.listMails()).toMatchObject([
      { to: email, links: [`${testContext.functionsUrl}/signInPage#code=${code}`] },
    ]);
  });

  test('answers a known and an unknown address alike', async ({ testContext, expect }) => {
    const { email } = await testContext.createTrader();

    const responses = await Promise.all([
      requestLink(testContext, email),
      requestLink(testContext, 'unknown@phasecrest.test'),
    ]);

    expect(responses).toEqual([null, null]);
  });

  test('answers as usual when the mail server refuses the mail', async ({
    testContext,
    expect,
  }) => {
    const { email } = await testContext.createTrader();
    await testContext.inbox.setMailFailure(email, true);

    expect(await requestLink(testContext, email)).toBeNull();
  });

  test('answers as usual when the mail server never responds', async ({ testContext, expect }) => {
    const { email } = await testContext.createTrader();
    testContext.services.mailSender = { sendMail: () => new Promise(() => undefined) };

    expect(await requestLink(testContext, email)).toBeNull();
  });

  test('refuses the sixth request in a window, for an unknown address too', async ({
    testContext,
    expect,
  }) => {
    const email = 'unknown@phasecrest.test';
    await reachRateLimit(testContext, email);

    await expect(requestLink(testContext, email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('an address at its limit has a link that works until the window ends', async ({
    testContext,
    expect,
  }) => {
    const { email } = await testContext.createTrader();
    testContext.clock.setTime(getWindowEnd(testContext));
    await reachRateLimit(testContext, email);
    const code = await waitForSignInCode(testContext, email);

    testContext.clock.advanceTime(WINDOW_MS - 1);

    expect(await testContext.callAs(null, 'redeemSignInCode', { code })).toHaveProperty(
      'customToken',
    );
  });

  test('stores only one expiring counter for an unknown address', async ({
    testContext,
    expect,
  }) => {
    const { firestore } = testContext;

    await reachRateLimit(testContext, 'unknown@phasecrest.test');

    const { docs: counters } = await firestore.collection('rateLimits').get();
    expect(counters.map((counter) => counter.get('expiresAt').toMillis())).toEqual([
      getWindowEnd(testContext),
    ]);
    expect(await firestore.collection('signInCodes').listDocuments()).toEqual([]);
  });
});
