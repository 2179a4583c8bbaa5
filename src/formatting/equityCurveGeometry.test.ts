import { DAY_MS, HOUR_MS } from '@phasecrest/domain';
import fc from 'fast-check';

import { calculateEquityCurveGeometry, findNearestPoint } from './equityCurveGeometry';
import { THRESHOLD_LABEL_HEIGHT } from './thresholdLabels';

const SIZE = { width: 300, height: 180 };
const START_TIME = Date.parse('2027-01-08T09:00:00');

function createGeometry(equities, thresholdEquities = [], intervalMs = HOUR_MS) {
  const samples = equities.map((equityCents, index) => ({
    at: START_TIME + index * intervalMs,
    equityCents,
  }));
  const thresholds = thresholdEquities.map((equityCents, index) => ({
    label: `Threshold ${index}`,
    equityCents,
    tone: 'neutral',
  }));
  return calculateEquityCurveGeometry(samples, thresholds, SIZE);
}

function assertForAnyChart(assertGeometry) {
  const equity = fc.integer({ min: 900_000, max: 1_100_000 });
  const property = fc.property(
    fc.array(equity, { minLength: 1 }),
    fc.array(equity, { maxLength: 4 }),
    (equities, thresholds) => assertGeometry(createGeometry(equities, thresholds)),
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

describe('calculateEquityCurveGeometry', () => {
  it('returns null without samples', () => {
    expect(createGeometry([], [950_000])).toBeNull();
  });

  it('draws one sample as a level line across the chart', () => {
    expect(createGeometry([1_000_000]).linePath).toBe('M0,90L294,90');
  });

  it('centres a flat line', () => {
    const { points } = createGeometry([1_000_000, 1_000_000]);
    expect(points.map(({ y }) => y)).toEqual([90, 90]);
  });

  it('keeps every point and threshold inside the chart', () => {
    assertForAnyChart(({ points, thresholdLines }) => {
      for (const { y } of [...points, ...thresholdLines]) {
        expect(y).toBeGreaterThan(0);
        expect(y).toBeLessThan(SIZE.height);
      }
    });
  });

  it('fits the threshold labels into the chart without overlap', () => {
    assertForAnyChart(({ thresholdLines }) => {
      let previousBottom = 0;
      for (const { labelTop } of thresholdLines) {
        expect(labelTop).toBeGreaterThanOrEqual(previousBottom);
        previousBottom = labelTop + THRESHOLD_LABEL_HEIGHT;
      }
      expect(previousBottom).toBeLessThanOrEqual(SIZE.height);
    });
  });

  it('moves a label to the right when the curve starts at its line', () => {
    const { thresholdLines } = createGeometry([1_000_000, 1_020_000, 1_050_000], [1_000_000]);
    expect(thresholdLines[0].labelSide).toBe('right');
  });

  it('moves a label below its line when the curve runs just above it', () => {
    const [, middleLine] = createGeometry([55, 55, 55], [100, 50, 0]).thresholdLines;
    expect(middleLine.labelTop).toBeGreaterThan(middleLine.y);
  });

  it('labels a range within a day with times', () => {
    expect(createGeometry([1, 2, 3, 4]).timeLabels).toEqual(['09:00', '10:00', '11:00', '12:00']);
  });

  it('labels a range of weeks with dates', () => {
    expect(createGeometry([1, 2, 3, 4], [], 7 * DAY_MS).timeLabels).toEqual([
      '8 Jan',
      '15 Jan',
      '22 Jan',
      '29 Jan',
    ]);
  });
});

describe('findNearestPoint', () => {
  it.each([
    [-20, 100],
    [160, 200],
    [400, 300],
  ])('finds at x = %d the sample with equity %d', (x, expected) => {
    expect(findNearestPoint(createGeometry([100, 200, 300]), x).equityCents).toBe(expected);
  });
});
