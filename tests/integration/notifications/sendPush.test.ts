import { MINUTE_MS } from '@phasecrest/domain';
import { expect } from 'vitest';

import type { UserOptions } from '../../../dev/fixtures/users';
import { TOKEN_TTL_MS } from '../../../functions/src/notifications/registerPushToken';
import { test } from '../../support/integrationTest';
import { listPushTokens, notifyUser, registerDevice } from '../../support/pushFixtures';
import type { TestContext } from '../../support/testContext';

async function createTraderWithDevices(testContext: TestContext, options?: UserOptions) {
  const trader = await testContext.createTrader(options);
  await registerDevice(testContext, trader, { token: 'phone' });
  await registerDevice(testContext, trader, { token: 'tablet', platform: 'android' });
  return trader;
}

/** Returns one token per delivered push. */
async function deliverPushes(testContext: TestContext) {
  await testContext.drainOutbox();
  return (await testContext.inbox.listPushes()).map(({ token }) => token).sort();
}

test("a push reaches each of the user's devices and no other user's", async ({ testContext }) => {
  await registerDevice(testContext, await testContext.createTrader());

  await notifyUser(testContext, await createTraderWithDevices(testContext));

  expect(await deliverPushes(testContext)).toEqual(['phone', 'tablet']);
});

test('a push carries its type and target', async ({ testContext }) => {
  const trader = await createTraderWithDevices(testContext);

  const notificationId = await notifyUser(testContext, trader, { targetId: 'ticket-7' });
  await testContext.drainOutbox();

  expect(await testContext.inbox.listPushes('tablet')).toMatchObject([
    { platform: 'android', notificationId, type: 'ticket_reply', targetId: 'ticket-7' },
  ]);
});

test('muting one type leaves the other types on', async ({ testContext }) => {
  const trader = await createTraderWithDevices(testContext, {
    mutedNotificationTypes: ['ticket_reply'],
  });

  await notifyUser(testContext, trader, { event: { type: 'ticket_reply' } });
  await notifyUser(testContext, trader, { event: { type: 'payout_status', status: 'paid' } });
  await testContext.drainOutbox();

  expect(await testContext.inbox.listPushes('phone')).toMatchObject([{ type: 'payout_status' }]);
});

test('a token that the provider reports as unregistered is deleted', async ({ testContext }) => {
  const trader = await createTraderWithDevices(testContext);
  await testContext.inbox.setPushOutcome('tablet', 'unregistered');

  await notifyUser(testContext, trader);
  await testContext.drainOutbox();

  expect(await listPushTokens(testContext, trader)).toEqual(['phone']);
});

test('an expired token gets no push', async ({ testContext }) => {
  const trader = await createTraderWithDevices(testContext);
  testContext.clock.advanceTime(TOKEN_TTL_MS);
  await registerDevice(testContext, trader, { token: 'phone' });

  await notifyUser(testContext, trader);

  expect(await deliverPushes(testContext)).toEqual(['phone']);
});

async function notifyDuringTabletOutage(testContext: TestContext) {
  await testContext.inbox.setPushOutcome('tablet', 'failure');
  const notificationId = await notifyUser(testContext, await createTraderWithDevices(testContext));
  await testContext.drainOutbox();
  await testContext.inbox.setPushOutcome('tablet', 'sent');
  return notificationId;
}

test("one provider's outage does not delay the other device", async ({ testContext }) => {
  await notifyDuringTabletOutage(testContext);

  expect(await deliverPushes(testContext)).toEqual(['phone']);
});

test('the retry after an outage reaches only the device that missed the push', async ({
  testContext,
}) => {
  await notifyDuringTabletOutage(testContext);

  testContext.clock.advanceTime(MINUTE_MS);

  expect(await deliverPushes(testContext)).toEqual(['phone', 'tablet']);
});

test('a notification that was read during an outage is not retried', async ({ testContext }) => {
  const notificationId = await notifyDuringTabletOutage(testContext);

  await testContext.firestore.doc(`notifications/${notificationId}`).update({ readAt: 1 });
  testContext.clock.advanceTime(MINUTE_MS);

  expect(await deliverPushes(testContext)).toEqual(['phone']);
});

test('a breach disables trading during a push outage', async ({ testContext }) => {
  const { login, trader } = await testContext.createAccount();
  const { token } = await registerDevice(testContext, trader);
  await testContext.inbox.setPushOutcome(token, 'failure');

  await testContext.mt5.setEquity(login, 949_000);
  await testContext.runSync();
  await testContext.drainOutbox();

  expect((await testContext.mt5.getAccount(login)).isTradingEnabled).toBe(false);
});
