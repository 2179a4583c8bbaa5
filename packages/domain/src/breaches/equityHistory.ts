import type { Breach, BreachEvidence, EquityPointDocument } from '../accounts/history';
import type { EquityPoint, EquitySample } from '../equity/equityPoint';
import { getEquityWindow, MAX_WINDOW_POINT_COUNT, type EquityWindow } from '../equity/equityRanges';
import { createEquitySeries } from '../equity/equitySeries';
import { MINUTE_MS, type EpochMs } from '../time/durations';
import { getServerDay, parseUtcOffsetMinutes } from '../time/serverTime';

/** A full window and the last point before it. */
export const MAX_BREACH_POINT_COUNT = MAX_WINDOW_POINT_COUNT + 1;

/** How much of the level line before the first change in equity a chart keeps. */
const MAX_IDLE_DURATION_MS = 15 * MINUTE_MS;

/** The arguments of Firestore's `where`, `orderBy` and `limit`. */
interface EquityPointsQuery {
  filters: [field: keyof EquityPointDocument, operator: '==' | '<=', value: string | number][];
  order: [field: keyof EquityPointDocument, direction: 'desc'];
  maxCount: number;
}

interface BreachSeriesInputs {
  evidence: BreachEvidence;
  /** The latest points of the window's resolution up to `breachedAt`, newest first. */
  latestPoints: EquityPoint[];
  phaseStartedAt: EpochMs;
  startBalanceCents: number;
}

/** Covers the period that the rule measures: the server day, or the whole phase. */
function getBreachEquityWindow(
  { rule, serverTime, breachedAt }: BreachEvidence,
  phaseStartedAt: EpochMs,
): EquityWindow {
  const utcOffsetMinutes = parseUtcOffsetMinutes(serverTime);
  const serverDay = getServerDay(breachedAt, utcOffsetMinutes);
  const range = rule === 'daily_loss' ? 'today' : 'phase';
  return getEquityWindow(range, { serverDay, utcOffsetMinutes }, phaseStartedAt);
}

/** Selects the `latestPoints` of `createBreachEquitySeries` from the account's `equityPoints`. */
export function getBreachPointsQuery(breach: Breach, phaseStartedAt: EpochMs): EquityPointsQuery {
  return {
    filters: [
      ['phase', '==', breach.phase],
      ['resolution', '==', getBreachEquityWindow(breach, phaseStartedAt).resolution],
      ['at', '<=', breach.breachedAt],
    ],
    order: ['at', 'desc'],
    maxCount: MAX_BREACH_POINT_COUNT,
  };
}

/** Idle hours before the first trade would otherwise take most of the chart's width. */
function trimIdleStart(samples: EquitySample[]): EquitySample[] {
  const [firstSample] = samples;
  const changeIndex = samples.findIndex(
    ({ equityCents }) => equityCents !== firstSample?.equityCents,
  );
  const lastIdleSample = samples[changeIndex - 1];
  if (firstSample === undefined || lastIdleSample === undefined) return samples;

  const startAt = lastIdleSample.at - MAX_IDLE_DURATION_MS;
  if (startAt <= firstSample.at) return samples;
  return [{ ...firstSample, at: startAt }, ...samples.slice(changeIndex - 1)];
}

/** Returns chart samples whose last one is the breach. */
export function createBreachEquitySeries({
  evidence,
  latestPoints,
  phaseStartedAt,
  startBalanceCents,
}: BreachSeriesInputs): EquitySample[] {
  const { resolution, startAt } = getBreachEquityWindow(evidence, phaseStartedAt);
  const samples = createEquitySeries({
    account: { startBalanceCents, equityCents: evidence.equityCents, openEquityBuckets: null },
    history: {
      resolution,
      startAt,
      points: latestPoints.filter(({ at }) => at >= startAt).reverse(),
      previousPoint: latestPoints.find(({ at }) => at < startAt) ?? null,
    },
    phaseStartedAt,
    updatedAt: evidence.breachedAt,
  });
  return trimIdleStart(samples);
}
