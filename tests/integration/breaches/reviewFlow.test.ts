import { calculateStatistics, getBreachCalculation, HOUR_MS } from '@phasecrest/domain';
import { expect } from 'vitest';

import { closePositions, test } from './breachTest';
import { getBreach } from '../../support/breachFixtures';
import { createTickRunner, getPhaseRecord } from '../sync/syncFixtures';

test('a breach at 9,490 that closes at 9,530 is reviewed, reinstated and stays active', async ({
  testContext,
  account,
  client,
}) => {
  const runTick = createTickRunner(testContext);
  await closePositions(testContext, account, 953_000);
  await runTick();

  const { sums } = getBreachCalculation(await getBreach(testContext, account.id));
  expect(await testContext.mt5.getAccount(account.login)).toMatchObject({
    balanceCents: 953_000,
    openTrades: [],
  });
  expect(sums.map(({ total }) => total)).toEqual([
    { name: 'threshold', amountCents: 950_000 },
    { name: 'equity', amountCents: 949_000 },
  ]);

  await client.requestReview();
  await client.reinstateAccount();
  await runTick();
  await runTick();
  await runTick();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    status: 'active',
    breachCount: 1,
    balanceCents: 953_000,
    equityCents: 953_000,
    tradingDays: 1,
    monthlyResult: { netProfitCents: -47_000 },
  });
  const { performance } = await getPhaseRecord(testContext, account);
  expect(calculateStatistics(performance)).toMatchObject({
    closedTradeCount: 2,
    winRatePct: 50,
    netProfitCents: -47_000,
    worstTradeCents: -57_000,
  });
});

test("the breach's command, retried after a reinstatement, leaves MT5 trading enabled", async ({
  testContext,
  account,
  client,
}) => {
  const { mt5, clock } = testContext;
  await mt5.injectFault({ operation: 'closePositions', kind: 'http_500', count: 1 });
  await closePositions(testContext, account);
  await mt5.closeAllTrades(account.login);
  await client.reinstateAccount();
  await testContext.drainOutbox();
  const ticket = await mt5.openTrade(account.login);

  clock.advanceTime(HOUR_MS);
  await testContext.drainOutbox();

  expect(await mt5.getAccount(account.login)).toMatchObject({
    isTradingEnabled: true,
    openTrades: [{ ticket }],
  });
});
