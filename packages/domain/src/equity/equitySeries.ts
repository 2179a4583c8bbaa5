import { getOpenBucketPoint } from './equityBuckets';
import type { EquityPoint, EquitySample } from './equityPoint';
import { getBucketStart, type EquityWindow } from './equityRanges';
import type { TradingAccount } from '../accounts/account';
import type { EpochMs } from '../time/durations';

/** The stored points that a chart needs. */
export interface EquityHistory extends EquityWindow {
  /** In time order. */
  points: EquityPoint[];
  /** The last point before `startAt`, which gives the equity at that time. */
  previousPoint: EquityPoint | null;
}

interface EquitySeriesInputs {
  account: Pick<TradingAccount, 'startBalanceCents' | 'equityCents' | 'openEquityBuckets'>;
  history: EquityHistory;
  phaseStartedAt: EpochMs;
  /** When the feed last confirmed `account.equityCents`. */
  updatedAt: EpochMs | null;
}

/** Returns a chart's samples in time order. Each bucket adds its lowest sample and its last. */
export function createEquitySeries({
  account,
  history,
  phaseStartedAt,
  updatedAt,
}: EquitySeriesInputs): EquitySample[] {
  const { resolution, startAt, previousPoint } = history;
  const points = account.openEquityBuckets
    ? [...history.points, getOpenBucketPoint(account.openEquityBuckets, resolution)]
    : history.points;

  let lastSample: EquitySample = {
    // The MT5 server's clock dates the points, and can be behind the clock that dated the phase.
    at: Math.min(Math.max(startAt, phaseStartedAt), points[0]?.lowAt ?? Infinity),
    equityCents: previousPoint?.equityCents ?? account.startBalanceCents,
  };
  const samples = [lastSample];

  function appendSample(at: EpochMs, equityCents: number): void {
    const isRepeated = at === lastSample.at && equityCents === lastSample.equityCents;
    if (at < lastSample.at || isRepeated) return;
    lastSample = { at, equityCents };
    samples.push(lastSample);
  }

  for (const point of points) {
    // A bucket without a point had no change, so the line stays level until this bucket starts.
    appendSample(getBucketStart(point.at, resolution), lastSample.equityCents);
    appendSample(point.lowAt, point.lowEquityCents);
    appendSample(point.at, point.equityCents);
  }
  if (updatedAt !== null) appendSample(updatedAt, account.equityCents);
  return samples;
}
