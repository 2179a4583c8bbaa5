import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { MAX_TOKENS_PER_USER } from '../../../functions/src/notifications/registerPushToken';
import { test } from '../../support/integrationTest';
import { listPushTokens, registerDevice } from '../../support/pushFixtures';

test('registering a device twice stores one token', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  const device = await registerDevice(testContext, trader);

  await registerDevice(testContext, trader, device);

  expect(await listPushTokens(testContext, trader)).toEqual([device.token]);
});

test('a token that a second user registers leaves the first user', async ({ testContext }) => {
  const firstTrader = await testContext.createTrader();
  const { token } = await registerDevice(testContext, firstTrader);

  await registerDevice(testContext, await testContext.createTrader(), { token });

  expect(await listPushTokens(testContext, firstTrader)).toEqual([]);
});

test("a rotated token replaces the device's previous one", async ({ testContext }) => {
  const trader = await testContext.createTrader();
  const { registrationId } = await registerDevice(testContext, trader);

  await registerDevice(testContext, trader, { registrationId, token: 'rotated' });

  expect(await listPushTokens(testContext, trader)).toEqual(['rotated']);
});

test('a token past the limit evicts the oldest one', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  const tokens = range(MAX_TOKENS_PER_USER + 1).map((index) => `token-${index}`);

  for (const token of tokens) {
    testContext.clock.advanceTime(1);
    await registerDevice(testContext, trader, { token });
  }

  expect(new Set(await listPushTokens(testContext, trader))).toEqual(new Set(tokens.slice(1)));
});

test('a signed-out device unregisters only its own token', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  const { registrationId } = await registerDevice(testContext, trader);
  const otherDevice = await registerDevice(testContext, trader);

  await testContext.callAs(null, 'unregisterPushToken', { registrationId });

  expect(await listPushTokens(testContext, trader)).toEqual([otherDevice.token]);
});
