import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addEquitySample } from './equityBuckets';
import {
  EQUITY_RESOLUTIONS,
  type EquityPoint,
  type EquitySample,
  type OpenEquityBuckets,
} from './equityPoint';
import type { EquityWindow } from './equityRanges';
import { createEquitySeries } from './equitySeries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

const START_CENTS = 1_000_000;
const WHOLE_PHASE: EquityWindow = { resolution: 'h1', startAt: 0 };

/** Buckets `feedSamples` as the sync does, for a phase that started at time 0. */
function createSeries(
  feedSamples: EquitySample[],
  equityWindow = WHOLE_PHASE,
  updatedAt: number | null = null,
) {
  let openEquityBuckets: OpenEquityBuckets | null = null;
  const storedPoints: EquityPoint[] = [];
  for (const sample of feedSamples) {
    const { openBuckets, endedPoints } = addEquitySample(openEquityBuckets, sample);
    openEquityBuckets = openBuckets;
    storedPoints.push(
      ...endedPoints.filter(({ resolution }) => resolution === equityWindow.resolution),
    );
  }
  const equityCents = feedSamples.at(-1)?.equityCents ?? START_CENTS;
  return createEquitySeries({
    account: { startBalanceCents: START_CENTS, equityCents, openEquityBuckets },
    history: {
      ...equityWindow,
      points: storedPoints.filter(({ at }) => at >= equityWindow.startAt),
      previousPoint: storedPoints.filter(({ at }) => at < equityWindow.startAt).at(-1) ?? null,
    },
    phaseStartedAt: 0,
    updatedAt,
  });
}

test('a phase without a record is one sample at the start balance', () => {
  expect(createSeries([])).toEqual([{ at: 0, equityCents: START_CENTS }]);
});

test('a window starts at the equity of the last point before it', () => {
  const feedSamples = [
    { at: HOUR_MS, equityCents: 990_000 },
    { at: 5 * DAY_MS, equityCents: 995_000 },
  ];

  const series = createSeries(feedSamples, { resolution: 'h1', startAt: 3 * DAY_MS });

  expect(series[0]).toEqual({ at: 3 * DAY_MS, equityCents: 990_000 });
});

test('equity stays level through buckets without a change', () => {
  const sample = { at: 9 * HOUR_MS + MINUTE_MS, equityCents: 990_000 };

  expect(createSeries([sample])).toEqual([
    { at: 0, equityCents: START_CENTS },
    { at: 9 * HOUR_MS, equityCents: START_CENTS },
    sample,
  ]);
});

test('the series of an idle account extends to the last sync', () => {
  const series = createSeries([{ at: HOUR_MS, equityCents: 990_000 }], WHOLE_PHASE, DAY_MS);

  expect(series.at(-1)).toEqual({ at: DAY_MS, equityCents: 990_000 });
});

test('every resolution keeps the lowest equity', () => {
  const sampleArbitrary = fc.record({
    at: fc.integer({ min: 1, max: 10 * DAY_MS }),
    equityCents: fc.integer({ min: 900_000, max: 1_100_000 }),
  });
  const feedArbitrary = fc.uniqueArray(sampleArbitrary, {
    selector: ({ at }) => at,
    size: 'medium',
  });
  const findLowest = (samples: EquitySample[]) =>
    Math.min(START_CENTS, ...samples.map(({ equityCents }) => equityCents));

  fc.assert(
    fc.property(feedArbitrary, fc.constantFrom(...EQUITY_RESOLUTIONS), (samples, resolution) => {
      const feedSamples = [...samples].sort((left, right) => left.at - right.at);

      expect(findLowest(createSeries(feedSamples, { resolution, startAt: 0 }))).toBe(
        findLowest(feedSamples),
      );
    }),
    { seed: 1 },
  );
});
