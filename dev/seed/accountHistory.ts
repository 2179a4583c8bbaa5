import {
  DAY_MS,
  getServerDay,
  getServerDayStart,
  HOUR_MS,
  MINUTE_MS,
  type ChallengeProduct,
  type EpochMs,
} from '@phasecrest/domain';
import { range, sumBy, zip } from 'es-toolkit';

import type { AccountPlan } from './accountPlans';
import type { Random } from './random';
import { convertBpsToCents, generatePosition, generateResults } from './trades';
import type { FakeMt5Account } from '../fakes/mt5/FakeMt5Account';
import { SERVER_UTC_OFFSET_MINUTES } from '../fakes/mt5/fakeTrade';

/** Hours on the MT5 server's clock. All accounts share them, since each distinct time costs a sync tick. */
const PURCHASE_HOUR = 7;
const SYNC_HOURS = [11, 15, 19];
const BREACH_HOUR = 15;

export interface HistoryStep {
  time: EpochMs;
  updateLedger(account: FakeMt5Account): void;
  /** The sync at `time` passes or fails the phase, so it enqueues commands. */
  endsPhase?: boolean;
}

/** Returns the starts of the `count` weekdays before the server day of `now`, oldest first. */
function listWeekdayStarts(now: EpochMs, count: number): EpochMs[] {
  const dayStarts: EpochMs[] = [];
  for (let time = now - DAY_MS; dayStarts.length < count; time -= DAY_MS) {
    const serverDay = getServerDay(time, SERVER_UTC_OFFSET_MINUTES);
    const isWeekend = [0, 6].includes(new Date(serverDay).getUTCDay());
    if (!isWeekend) dayStarts.unshift(getServerDayStart(serverDay, SERVER_UTC_OFFSET_MINUTES));
  }
  return dayStarts;
}

function createClosedTradeStep(
  random: Random,
  { sizeCents }: ChallengeProduct,
  time: EpochMs,
  resultBps: number,
): HistoryStep {
  const position = generatePosition(random, sizeCents);
  const closeTime = time - random.pickInteger(MINUTE_MS, HOUR_MS);
  const openTime = closeTime - random.pickInteger(10 * MINUTE_MS, 2.5 * HOUR_MS);
  const profitCents = convertBpsToCents(sizeCents, resultBps) - position.commissionCents;
  return {
    time,
    updateLedger(account) {
      const { ticket } = account.openTrade({ ...position, openTime });
      account.closeTrade(ticket, { closeTime, profitCents });
    },
  };
}

/** One position whose floating profit drifts to `resultBps`. It is still open after the last step. */
function createOpenTradeSteps(
  random: Random,
  { sizeCents }: ChallengeProduct,
  times: EpochMs[],
  resultBps: number,
): HistoryStep[] {
  const position = generatePosition(random, sizeCents);
  return times.map((time, index) => {
    const noiseBps = random.pickInteger(-1400, 1400) / 100;
    const profitBps = index === 0 ? 0 : (resultBps * index) / (times.length - 1) + noiseBps;
    return {
      time,
      updateLedger(account) {
        const trade = account.openTrades[0] ?? account.openTrade(position);
        trade.profitCents = convertBpsToCents(sizeCents, profitBps);
      },
    };
  });
}

/** Equity nears the daily loss limit in five-minute samples and then falls through it. */
function createBreachSteps(
  random: Random,
  product: ChallengeProduct,
  dayStart: EpochMs,
): HistoryStep[] {
  const breachTime = dayStart + BREACH_HOUR * HOUR_MS;
  const times = range(breachTime - 90 * MINUTE_MS, breachTime, 5 * MINUTE_MS);
  const finalLossCents = convertBpsToCents(product.sizeCents, product.dailyLossBps * 1.047);
  return [
    ...createOpenTradeSteps(random, product, times, -0.88 * product.dailyLossBps),
    {
      time: breachTime,
      updateLedger: (account) => account.setEquity(account.balanceCents - finalLossCents),
      endsPhase: true,
    },
  ];
}

/** The trade closes at `now`, so the account has a result in the current month on any date. */
function createRecentSteps(random: Random, product: ChallengeProduct, now: EpochMs): HistoryStep[] {
  const times = range(now - 3 * HOUR_MS, now, 30 * MINUTE_MS);
  return [
    ...createOpenTradeSteps(random, product, times, random.pickInteger(25, 70)),
    { time: now, updateLedger: (account) => account.closeAllTrades() },
  ];
}

/** Turns a plan into the time of its purchase and the changes to its MT5 ledger. */
export function createAccountHistory(
  random: Random,
  { product, phases, breachWeekdaysAgo = 0 }: AccountPlan,
  now: EpochMs,
): { purchaseTime: EpochMs; steps: HistoryStep[] } {
  const weekdayCount = sumBy(phases, (phase) => phase.weekdayCount) + breachWeekdaysAgo;
  const remainingDayStarts = listWeekdayStarts(now, weekdayCount);
  const purchaseTime = Math.min(...remainingDayStarts) + PURCHASE_HOUR * HOUR_MS;

  const phaseSteps = phases.flatMap((phase, phaseIndex) => {
    const times = remainingDayStarts
      .splice(0, phase.weekdayCount)
      .flatMap((dayStart) => SYNC_HOURS.map((hour) => dayStart + hour * HOUR_MS));
    const targetBps = product.profitTargetBps[phaseIndex] ?? Infinity;
    const results = generateResults(random, times.length, phase.gainBps, targetBps);
    return zip(times, results).map(([time, resultBps]) => ({
      ...createClosedTradeStep(random, product, time, resultBps),
      endsPhase: phase.gainBps >= targetBps && time === times.at(-1),
    }));
  });

  const [breachDayStart] = remainingDayStarts;
  const finalSteps =
    breachDayStart === undefined
      ? createRecentSteps(random, product, now)
      : createBreachSteps(random, product, breachDayStart);
  return { purchaseTime, steps: [...phaseSteps, ...finalSteps] };
}
