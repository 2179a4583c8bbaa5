import fc from 'fast-check';

import { LOGIN } from './feedFixtures';
import { HOUR_MS, SECOND_MS } from '../time/durations';

const FEED_START = Date.parse('2027-03-01T23:59:15+02:00');

const stepArbitrary = fc.record({
  action: fc.constantFrom('open', 'close', 'move', 'adjust', 'idle'),
  elapsedMs: fc.constantFrom(10 * SECOND_MS, 10 * SECOND_MS, 8 * HOUR_MS, 24 * HOUR_MS),
  amountCents: fc.integer({ min: -42_000, max: 42_000 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatServerTime(time: number) {
  return new Date(time + 2 * HOUR_MS).toISOString().replace('Z', '+02:00');
}

function simulateFeed(steps: Step[]) {
  let time = FEED_START;
  let balanceCents = 1_000_000;
  let positions: { ticket: number; openTime: string; profitCents: number }[] = [];

  return steps.map(({ action, elapsedMs, amountCents }, index) => {
    const eventTime = formatServerTime(time + elapsedMs / 2);
    time += elapsedMs;
    const closedPositions = action === 'close' ? positions.splice(0, 1) : [];
    if (action === 'open')
      positions.push({ ticket: index + 1, openTime: eventTime, profitCents: amountCents });
    if (action === 'move')
      positions = positions.map((position) => ({ ...position, profitCents: amountCents }));
    if (action === 'adjust') balanceCents += amountCents;
    balanceCents += closedPositions[0]?.profitCents ?? 0;

    const trades = [
      ...positions,
      ...closedPositions.map((position) => ({ ...position, closeTime: eventTime })),
    ];
    return {
      login: LOGIN,
      balance: balanceCents / 100,
      equity: positions.reduce((total, { profitCents }) => total + profitCents, balanceCents) / 100,
      trades: trades.map(({ profitCents, ...trade }) => ({
        ...trade,
        symbol: 'GBPUSD',
        side: 'buy',
        lots: 0.1,
        openPrice: 1.27,
        profit: profitCents / 100,
      })),
      balanceOperations:
        action === 'adjust'
          ? [{ id: index, operationTime: eventTime, amount: amountCents / 100 }]
          : [],
      serverTime: formatServerTime(time),
    };
  });
}

export type SimulatedFeed = ReturnType<typeof simulateFeed>;

/** Consistent incremental feeds that cross midnights and can warn, pass or fail. */
export const feedArbitrary = fc
  .array(stepArbitrary, { minLength: 5, maxLength: 25 })
  .map(simulateFeed);

/** Makes each record repeat all earlier closed trades and balance operations. */
export function convertToFullHistory(feed: SimulatedFeed): SimulatedFeed {
  return feed.map((record, index) => {
    const earlierRecords = feed.slice(0, index);
    const earlierTrades = earlierRecords.flatMap(({ trades }) =>
      trades.filter((trade) => 'closeTime' in trade),
    );
    const earlierOperations = earlierRecords.flatMap(({ balanceOperations }) => balanceOperations);
    return {
      ...record,
      trades: [...earlierTrades, ...record.trades],
      balanceOperations: [...earlierOperations, ...record.balanceOperations],
    };
  });
}
