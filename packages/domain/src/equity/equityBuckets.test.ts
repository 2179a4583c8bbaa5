import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addEquitySample, getOpenBucketPoint } from './equityBuckets';
import { EQUITY_RESOLUTIONS, type EquityResolution, type EquitySample } from './equityPoint';
import { getBucketStart } from './equityRanges';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

const firstUpdate = addEquitySample(null, { at: 0, equityCents: 1000 });

function calculateExpectedPoints(samples: EquitySample[], resolution: EquityResolution) {
  const bucketStarts = new Set(samples.map(({ at }) => getBucketStart(at, resolution)));
  return [...bucketStarts].map((startAt) => {
    const bucket = samples.filter(({ at }) => getBucketStart(at, resolution) === startAt);
    const low = bucket.reduce((left, right) =>
      right.equityCents < left.equityCents ? right : left,
    );
    return { resolution, lowAt: low.at, lowEquityCents: low.equityCents, ...bucket.at(-1) };
  });
}

test('a sample in the same bucket ends no point', () => {
  expect(
    addEquitySample(firstUpdate.openBuckets, { at: MINUTE_MS, equityCents: 900 }).endedPoints,
  ).toEqual([]);
});

test('a sample five minutes later ends only the five-minute bucket', () => {
  const { endedPoints } = addEquitySample(firstUpdate.openBuckets, {
    at: 5 * MINUTE_MS,
    equityCents: 900,
  });
  expect(endedPoints).toEqual([
    { resolution: 'm5', at: 0, equityCents: 1000, lowAt: 0, lowEquityCents: 1000 },
  ]);
});

test('every bucket has its last sample and the first of its lowest samples', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      elapsedMs: fc.constantFrom(MINUTE_MS, 20 * MINUTE_MS, 3 * HOUR_MS, DAY_MS),
      equityCents: fc.integer({ min: 995, max: 1005 }),
    }),
    { size: 'medium' },
  );
  fc.assert(
    fc.property(stepsArbitrary, fc.constantFrom(...EQUITY_RESOLUTIONS), (steps, resolution) => {
      let { openBuckets } = firstUpdate;
      const samples = [openBuckets.last];
      const endedPoints = steps.flatMap(({ elapsedMs, equityCents }) => {
        const sample = { at: openBuckets.last.at + elapsedMs, equityCents };
        const update = addEquitySample(openBuckets, sample);
        samples.push(sample);
        openBuckets = update.openBuckets;
        return update.endedPoints.filter((point) => point.resolution === resolution);
      });

      expect([...endedPoints, getOpenBucketPoint(openBuckets, resolution)]).toEqual(
        calculateExpectedPoints(samples, resolution),
      );
    }),
    { seed: 300 },
  );
});
