import {
  BUCKET_DURATION_MS,
  EQUITY_RESOLUTIONS,
  type EquityPoint,
  type EquityResolution,
  type EquitySample,
  type OpenEquityBuckets,
} from './equityPoint';

export interface EquityBucketUpdate {
  openBuckets: OpenEquityBuckets;
  endedPoints: EquityPoint[];
}

function isSameBucket(
  left: EquitySample,
  right: EquitySample,
  resolution: EquityResolution,
): boolean {
  const durationMs = BUCKET_DURATION_MS[resolution];
  return Math.floor(left.at / durationMs) === Math.floor(right.at / durationMs);
}

function findLowestSample(
  { last, lows }: OpenEquityBuckets,
  resolution: EquityResolution,
): EquitySample {
  // An older entry of `lows` is never higher than a newer one.
  return (
    lows.find(
      (low) => isSameBucket(low, last, resolution) && low.equityCents <= last.equityCents,
    ) ?? last
  );
}

export function getOpenBucketPoint(
  buckets: OpenEquityBuckets,
  resolution: EquityResolution,
): EquityPoint {
  const low = findLowestSample(buckets, resolution);
  return { resolution, lowAt: low.at, lowEquityCents: low.equityCents, ...buckets.last };
}

/** Adds `sample` to the open bucket of each resolution and returns the buckets that ended before it. */
export function addEquitySample(
  buckets: OpenEquityBuckets | null,
  sample: EquitySample,
): EquityBucketUpdate {
  if (buckets === null) return { openBuckets: { last: sample, lows: [] }, endedPoints: [] };
  const candidates = [...buckets.lows, buckets.last];
  const bucketLows = EQUITY_RESOLUTIONS.map((resolution) =>
    findLowestSample({ last: sample, lows: candidates }, resolution),
  );
  const endedResolutions = EQUITY_RESOLUTIONS.filter(
    (resolution) => !isSameBucket(buckets.last, sample, resolution),
  );
  return {
    openBuckets: {
      last: sample,
      lows: candidates.filter((candidate) => bucketLows.includes(candidate)),
    },
    endedPoints: endedResolutions.map((resolution) => getOpenBucketPoint(buckets, resolution)),
  };
}
