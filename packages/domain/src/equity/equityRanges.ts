import { BUCKET_DURATION_MS, EQUITY_RESOLUTIONS, type EquityResolution } from './equityPoint';
import type { AccountState } from '../accounts/account';
import { DAY_MS, type EpochMs } from '../time/durations';
import { getServerDayStart } from '../time/serverTime';

export const EQUITY_RANGES = ['today', 'week', 'month', 'phase'] as const;
export type EquityRange = (typeof EQUITY_RANGES)[number];

/** With the last point before the window, a chart loads at most 300. */
export const MAX_WINDOW_POINT_COUNT = 299;

const DAY_COUNTS: Record<EquityRange, number> = { today: 1, week: 7, month: 30, phase: Infinity };

/** Selects the equity points of one resolution from `startAt` on. */
export interface EquityWindow {
  resolution: EquityResolution;
  /** The start of a bucket, or 0 if the window holds the whole phase. */
  startAt: EpochMs;
}

export function getBucketStart(time: EpochMs, resolution: EquityResolution): EpochMs {
  return time - (time % BUCKET_DURATION_MS[resolution]);
}

function selectFinestResolution(startAt: EpochMs, endAt: EpochMs): EquityResolution {
  const finestResolution = EQUITY_RESOLUTIONS.find((resolution) => {
    const durationMs = endAt - getBucketStart(startAt, resolution);
    return durationMs / BUCKET_DURATION_MS[resolution] <= MAX_WINDOW_POINT_COUNT;
  });
  return finestResolution ?? 'w1';
}

/** A range counts back from the account's latest server day: for a failed account, its last one. */
export function getEquityWindow(
  range: EquityRange,
  { serverDay, utcOffsetMinutes }: Pick<AccountState, 'serverDay' | 'utcOffsetMinutes'>,
  phaseStartedAt: EpochMs,
): EquityWindow {
  if (serverDay === null) return { resolution: 'm5', startAt: 0 };

  const endAt = getServerDayStart(serverDay, utcOffsetMinutes) + DAY_MS;
  const startAt = endAt - DAY_COUNTS[range] * DAY_MS;
  if (startAt <= phaseStartedAt) {
    return { resolution: selectFinestResolution(phaseStartedAt, endAt), startAt: 0 };
  }
  const resolution = selectFinestResolution(startAt, endAt);
  return { resolution, startAt: getBucketStart(startAt, resolution) };
}
