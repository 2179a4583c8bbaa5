import { calculateEligiblePayout, DAY_MS } from '@phasecrest/domain';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { test } from './payoutTest';
import { RefusalError } from '../../../functions/src/callables/RefusalError';
import { createPayableAccount, getPayout, requestPayout } from '../../support/payoutFixtures';
import { listDocuments } from '../../support/storedDocuments';
import { retryCommands } from '../accounts/accountHelpers';

const PROPERTY_TIMEOUT_MS = 180_000;

async function skipPayoutInterval(testContext) {
  testContext.clock.advanceTime(14 * DAY_MS);
  await testContext.runSync();
}

test('three payouts in a row are exact and cause no warning or breach', async ({
  testContext,
  account,
  operator,
}) => {
  const rows = [];
  for (const [profitCents, amountCents] of [
    [0, 40_000],
    [25_000, 60_000],
    [6250, 5000],
  ]) {
    await testContext.mt5.addClosedTrades(account.login, [{ profitCents }]);
    await skipPayoutInterval(testContext);
    const previousAccount = await testContext.getAccount(account.id);

    const payoutId = await requestPayout(testContext, account, { amountCents });
    await testContext.drainOutbox();
    await testContext.runSync();
    await operator.approvePayout(payoutId);
    await operator.markPayoutPaid(payoutId);

    rows.push({
      balanceCents: previousAccount.balanceCents,
      eligibleCents: calculateEligiblePayout(previousAccount),
      debitCents: (await getPayout(testContext, payoutId)).debitCents,
      newBalanceCents: (await testContext.getAccount(account.id)).balanceCents,
    });
  }

  expect(rows).toEqual([
    {
      balanceCents: 1_100_000,
      eligibleCents: 80_000,
      debitCents: 50_000,
      newBalanceCents: 1_050_000,
    },
    {
      balanceCents: 1_075_000,
      eligibleCents: 60_000,
      debitCents: 75_000,
      newBalanceCents: 1_000_000,
    },
    { balanceCents: 1_006_250, eligibleCents: 5000, debitCents: 6250, newBalanceCents: 1_000_000 },
  ]);
  const notifications = await listDocuments(testContext, 'notifications');
  expect(new Set(notifications.map(({ type }) => type))).toEqual(
    new Set(['account_ready', 'payout_status']),
  );
});

/** A trade, a request and a decision. The sync and the outbox may each lag behind them. */
const roundArbitrary = fc.record({
  profitCents: fc.integer({ min: -20_000, max: 60_000 }),
  syncTiming: fc.constantFrom('before_trade', 'after_trade', 'skipped'),
  requestedFraction: fc.constantFrom(0.37, 0.8, 1),
  faultKind: fc.constantFrom(null, null, 'drop_response', 'http_500'),
  commandAttemptCount: fc.constantFrom(0, 1, 1, 2),
  decision: fc.constantFrom('pay', 'pay', 'reject'),
});

function ignoreRefusal(error) {
  if (!(error instanceof RefusalError)) throw error;
}

/** A later loss does not reclaim a payout, so the highest running profit is the upper bound. */
function calculatePeakProfit(trades) {
  return Math.max(
    ...trades.map((_, index) => sumBy(trades.slice(0, index + 1), (trade) => trade.profitCents)),
  );
}

async function executeRound({ testContext, account, operator }, round) {
  if (round.syncTiming === 'before_trade') await skipPayoutInterval(testContext);
  await testContext.mt5.addClosedTrades(account.login, [{ profitCents: round.profitCents }]);
  if (round.syncTiming === 'after_trade') await skipPayoutInterval(testContext);
  if (round.faultKind !== null)
    await testContext.mt5.injectFault({
      operation: 'adjustBalance',
      kind: round.faultKind,
      count: 1,
    });

  const eligibleCents = calculateEligiblePayout(await testContext.getAccount(account.id));
  const amountCents = Math.floor(eligibleCents * round.requestedFraction);
  await requestPayout(testContext, account, { amountCents }).catch(ignoreRefusal);
  if (round.commandAttemptCount >= 1) await testContext.drainOutbox();
  if (round.commandAttemptCount === 2) await retryCommands(testContext);

  const { openPayoutId } = await testContext.getAccount(account.id);
  if (openPayoutId === null) return;
  if (round.decision === 'reject') {
    await operator.rejectPayout(openPayoutId);
  } else {
    await operator.approvePayout(openPayoutId).catch(ignoreRefusal);
    await operator.markPayoutPaid(openPayoutId).catch(ignoreRefusal);
  }
}

test(
  'in any sequence, each payout is covered by a debit and no profit is paid twice',
  { timeout: PROPERTY_TIMEOUT_MS },
  async ({ testContext, operator }) => {
    const property = fc.asyncProperty(
      fc.array(roundArbitrary, { minLength: 3, maxLength: 6 }),
      async (rounds) => {
        const account = await createPayableAccount(testContext);
        for (const round of rounds) await executeRound({ testContext, account, operator }, round);
        await testContext.mt5.clearFaults();
        await skipPayoutInterval(testContext);
        await testContext.drainOutbox();

        const payouts = (await listDocuments(testContext, 'payouts')).filter(
          ({ accountId, status }) => accountId === account.id && status !== 'rejected',
        );
        const { balanceCents, closedTrades } = await testContext.mt5.getAccount(account.login);
        const profitCents = sumBy(closedTrades, (trade) => trade.profitCents);
        const debitedCents = sumBy(payouts, (payout) => payout.debitCents);
        expect(balanceCents).toBe(account.startBalanceCents + profitCents - debitedCents);
        for (const { amountCents, debitCents } of payouts)
          expect(amountCents * 100).toBeLessThanOrEqual(debitCents * 80);
        expect(debitedCents).toBeLessThanOrEqual(calculatePeakProfit(closedTrades));
      },
    );

    await fc.assert(property, { seed: 43, numRuns: 10, endOnFailure: true });

    const outcomes = (await listDocuments(testContext, 'payouts')).map(
      ({ status, debitStatus }) => `${status} ${debitStatus}`,
    );
    expect(outcomes).toEqual(
      expect.arrayContaining(['paid confirmed', 'rejected refunded', 'rejected not_executed']),
    );
  },
);
