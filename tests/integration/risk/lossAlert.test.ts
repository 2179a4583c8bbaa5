import { DAY_MS } from '@phasecrest/domain';
import { expect } from 'vitest';

import { breachAccount } from '../../support/breachFixtures';
import { countOperations } from '../../support/countOperations';
import { test } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';
import { createTickRunner, listEventTypes } from '../sync/syncFixtures';

/** Creates an account that a running sync already holds in its cache. */
async function createSyncedAccount(testContext: TestContext) {
  const account = await testContext.createAccount();
  const runTick = createTickRunner(testContext);
  await runTick();
  return {
    account,
    runTick,
    setLossAlert: (amountCents: number | null, user = account.trader) =>
      testContext.callAs(user, 'setLossAlert', { accountId: account.id, amountCents }),
    async syncEquity(equityCents: number) {
      await testContext.mt5.setEquity(account.login, equityCents);
      await runTick();
    },
  };
}

test('a loss one cent below the alert sends nothing', async ({ testContext }) => {
  const { setLossAlert, syncEquity } = await createSyncedAccount(testContext);
  await setLossAlert(15_000);

  await syncEquity(985_001);

  expect(await listEventTypes(testContext)).toEqual([]);
});

test('reaching the alert twice in a server day sends one warning', async ({ testContext }) => {
  const { setLossAlert, syncEquity } = await createSyncedAccount(testContext);
  await setLossAlert(15_000);

  await syncEquity(985_000);
  await syncEquity(1_000_000);
  await syncEquity(985_000);

  expect(await listEventTypes(testContext)).toEqual(['rule_warning']);
});

test('the alert warns again on the next server day', async ({ testContext }) => {
  const { setLossAlert, syncEquity, runTick } = await createSyncedAccount(testContext);
  await setLossAlert(15_000);
  await syncEquity(985_000);
  testContext.clock.advanceTime(DAY_MS);
  await runTick();

  await syncEquity(970_000);

  expect(await listEventTypes(testContext)).toEqual(['rule_warning', 'rule_warning']);
});

test('an alert that was turned off sends nothing', async ({ testContext }) => {
  const { setLossAlert, syncEquity } = await createSyncedAccount(testContext);
  await setLossAlert(15_000);
  await setLossAlert(null);

  await syncEquity(980_000);

  expect(await listEventTypes(testContext)).toEqual([]);
});

test('an alert adds no read to a sync tick', async ({ testContext }) => {
  const { setLossAlert, syncEquity, runTick } = await createSyncedAccount(testContext);
  const withoutAlert = await countOperations(() => syncEquity(999_000));
  await setLossAlert(15_000);
  await runTick();

  const withAlert = await countOperations(() => syncEquity(980_000));

  expect(withAlert.readCount).toBe(withoutAlert.readCount);
});

test.for([
  [0, 'loss_alert_too_small'],
  [50_000, 'loss_alert_too_large'],
  [150.5, 'invalid_request'],
] as const)(
  'an alert of %d cents is refused as %s',
  async ([amountCents, code], { testContext }) => {
    const { setLossAlert } = await createSyncedAccount(testContext);

    await expect(setLossAlert(amountCents)).rejects.toMatchObject({ code });
  },
);

test("another trader cannot set the account's alert", async ({ testContext }) => {
  const { setLossAlert } = await createSyncedAccount(testContext);

  await expect(setLossAlert(15_000, await testContext.createTrader())).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a failed account takes no alert', async ({ testContext }) => {
  const { account, setLossAlert } = await createSyncedAccount(testContext);
  await breachAccount(testContext, account);

  await expect(setLossAlert(15_000)).rejects.toMatchObject({ code: 'account_read_only' });
});
