import { DAY_MS, HOUR_MS, MINUTE_MS } from '@phasecrest/domain';

import { formatElapsedTime, formatTimeSpan } from './durations';

describe('duration formats', () => {
  it.each([
    [-2000, '0s'],
    [59_999, '59s'],
    [MINUTE_MS, '1m'],
    [DAY_MS - 1, '23h'],
    [3 * DAY_MS, '3d'],
  ])('rounds %d elapsed ms down to %s', (durationMs, expected) => {
    expect(formatElapsedTime(durationMs)).toBe(expected);
  });

  it.each([
    [1, '1m'],
    [HOUR_MS - 1, '1h 0m'],
    [6 * HOUR_MS + 12 * MINUTE_MS, '6h 12m'],
    [3 * DAY_MS + 4 * HOUR_MS, '3d 4h'],
  ])('rounds %d remaining ms up to %s', (durationMs, expected) => {
    expect(formatTimeSpan(durationMs)).toBe(expected);
  });
});
