import { HOUR_MS, MINUTE_MS } from '@phasecrest/domain';
import { describe, expect } from 'vitest';

import { closePositions, REASON, test } from './breachTest';
import { formatServerTime } from '../../../dev/fakes/mt5/fakeTrade';
import { reinstateAccount } from '../../../functions/src/breaches/reinstateAccount';
import { breachAccount, getBreach } from '../../support/breachFixtures';
import type { TestContext } from '../../support/testContext';

/** Makes the login's next record one without open trades, at 9,530 and the current time. */
function serveRecord({ mt5, clock }: TestContext, login: string, overrides: object) {
  const serverTime = formatServerTime(clock.now());
  return mt5.serveRawRecords(login, [
    { login, balance: 9530, equity: 9530, trades: [], serverTime, ...overrides },
  ]);
}

test('is refused while a position is open', async ({ client }) => {
  await expect(client.reinstateAccount()).rejects.toMatchObject({
    code: 'reinstatement_trades_open',
  });
});

test('a refusal leaves the account unchanged', async ({ testContext, account, client }) => {
  await closePositions(testContext, account, 890_000);
  const expectedAccount = await testContext.getAccount(account.id);

  await expect(client.reinstateAccount()).rejects.toThrow();

  expect(await testContext.getAccount(account.id)).toEqual(expectedAccount);
});

test('is refused with equity exactly at the max drawdown threshold', async ({
  testContext,
  account,
  client,
}) => {
  await closePositions(testContext, account, 900_000);

  await expect(client.reinstateAccount()).rejects.toMatchObject({
    code: 'reinstatement_equity_too_low',
  });
});

test('one cent above the max drawdown threshold survives the next sync', async ({
  testContext,
  account,
  client,
}) => {
  await closePositions(testContext, account, 900_001);

  await client.reinstateAccount();
  await testContext.runSync();

  expect((await testContext.getAccount(account.id)).status).toBe('active');
});

describe('after the positions have closed', () => {
  test.beforeEach(({ testContext, account }) => closePositions(testContext, account));

  test('is refused while the gateway fails', async ({ testContext, client }) => {
    await testContext.mt5.injectFault({ operation: 'readRecords', kind: 'http_500' });

    await expect(client.reinstateAccount()).rejects.toMatchObject({
      code: 'reinstatement_record_missing',
    });
  });

  test.for([
    { equity: null },
    { balance: 0, equity: 0 },
    { serverTime: '2026-04-15T13:00:00+02:00' },
  ])(
    'is refused for an invalid record with %o',
    async (overrides, { testContext, account, client }) => {
      await serveRecord(testContext, account.login, overrides);

      await expect(client.reinstateAccount()).rejects.toMatchObject({
        code: 'reinstatement_record_rejected',
      });
    },
  );

  test('is refused for a record that is a minute old', async ({ testContext, account, client }) => {
    testContext.clock.advanceTime(HOUR_MS);
    await serveRecord(testContext, account.login, {
      serverTime: formatServerTime(testContext.clock.now() - MINUTE_MS),
    });

    await expect(client.reinstateAccount()).rejects.toMatchObject({
      code: 'reinstatement_record_stale',
    });
  });

  test('is refused for a record that is not later than the breach', async ({
    testContext,
    account,
    client,
  }) => {
    const { serverTime } = await getBreach(testContext, account.id);
    await serveRecord(testContext, account.login, { serverTime });

    await expect(client.reinstateAccount()).rejects.toMatchObject({
      code: 'reinstatement_record_stale',
    });
  });

  test('a late retry does not reinstate a newer breach', async ({
    testContext,
    account,
    client,
  }) => {
    await client.reinstateAccount();
    await testContext.drainOutbox();
    await breachAccount(testContext, account, 902_000);

    await expect(client.reinstateAccount()).rejects.toMatchObject({ code: 'breach_not_latest' });
  });

  test('is refused for a refunded order', async ({ testContext, account, client }) => {
    await testContext.callAs(client.operator, 'refundOrder', {
      orderId: account.orderId,
      reason: REASON,
    });

    await expect(client.reinstateAccount()).rejects.toMatchObject({
      code: 'reinstatement_order_refunded',
    });
  });

  test('is refused for a refund that commits while the record is read', async ({
    testContext,
    account,
    client,
  }) => {
    const { services, callAs } = testContext;
    const { operator } = client;
    const mt5Gateway: typeof services.mt5Gateway = {
      ...services.mt5Gateway,
      async readRecords(requests) {
        await callAs(operator, 'refundOrder', { orderId: account.orderId, reason: REASON });
        return services.mt5Gateway.readRecords(requests);
      },
    };

    const reinstatement = reinstateAccount(
      { ...services, mt5Gateway },
      { accountId: account.id, breachId: '1', reason: REASON },
      { userId: operator.id, email: operator.email },
    );

    await expect(reinstatement).rejects.toMatchObject({ code: 'reinstatement_order_refunded' });
  });

  test('is refused after a deletion request', async ({ testContext, account, client }) => {
    await testContext.callAs(account.trader, 'requestDeletion', { confirmation: 'DELETE' });

    await expect(client.reinstateAccount()).rejects.toMatchObject({ code: 'deletion_requested' });
  });

  test("is refused to the account's owner", async ({ testContext, account }) => {
    const request = { accountId: account.id, breachId: '1', reason: REASON };

    await expect(
      testContext.callAs(account.trader, 'reinstateAccount', request),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
