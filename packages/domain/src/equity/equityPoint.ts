import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '../time/durations';

/** Ordered from the finest to the coarsest. */
export const EQUITY_RESOLUTIONS = ['m5', 'h1', 'h4', 'd1', 'w1'] as const;
export type EquityResolution = (typeof EQUITY_RESOLUTIONS)[number];

export const BUCKET_DURATION_MS: Record<EquityResolution, number> = {
  m5: 5 * MINUTE_MS,
  h1: HOUR_MS,
  h4: 4 * HOUR_MS,
  d1: DAY_MS,
  w1: 7 * DAY_MS,
};

export interface EquitySample {
  at: EpochMs;
  equityCents: number;
}

/** One chart bucket: its last sample and its lowest. A bucket without a change has no point. */
export interface EquityPoint extends EquitySample {
  resolution: EquityResolution;
  lowAt: EpochMs;
  lowEquityCents: number;
}

/** The buckets that contain the last sample. They have no `equityPoints` document yet. */
export interface OpenEquityBuckets {
  last: EquitySample;
  /** The earlier samples that are the lowest of at least one open bucket, oldest first. */
  lows: EquitySample[];
}
