import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addEquitySample, getOpenBucketPoint } from './equityBuckets';
import { EQUITY_RESOLUTIONS } from './equityPoint';
import { DAY_MS, MINUTE_MS } from '../time/durations';

const firstUpdate = addEquitySample(null, { at: 0, equityCents: 1000 });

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

test('every resolution keeps the lowest equity', () => {
  const stepsArbitrary = fc.array(
    fc.record({ elapsedMs: fc.integer({ min: 1, max: DAY_MS }), equityCents: fc.nat(2000) }),
  );
  fc.assert(
    fc.property(stepsArbitrary, fc.constantFrom(...EQUITY_RESOLUTIONS), (steps, resolution) => {
      let { openBuckets } = firstUpdate;
      const endedPoints = steps.flatMap(({ elapsedMs, equityCents }) => {
        const update = addEquitySample(openBuckets, {
          at: openBuckets.last.at + elapsedMs,
          equityCents,
        });
        openBuckets = update.openBuckets;
        return update.endedPoints.filter((point) => point.resolution === resolution);
      });
      const lows = [...endedPoints, getOpenBucketPoint(openBuckets, resolution)].map(
        (point) => point.lowEquityCents,
      );

      expect(Math.min(...lows)).toBe(Math.min(1000, ...steps.map((step) => step.equityCents)));
    }),
    { seed: 300 },
  );
});
