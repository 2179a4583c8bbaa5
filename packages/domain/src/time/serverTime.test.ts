import { expect, test } from 'vitest';

import { parseUtcOffsetMinutes } from './serverTime';

test.each([
  ['2026-04-15T12:00:00Z', 0],
  ['2026-04-15T12:00:00-00:00', 0],
  ['2026-04-15T12:00:00.250+05:45', 345],
  ['2026-04-15T12:00:00-03:30', -210],
  ['2026-04-15T12:00:00-00:30', -30],
])('%s has a UTC offset of %i minutes', (isoTime, expectedMinutes) => {
  expect(parseUtcOffsetMinutes(isoTime)).toBe(expectedMinutes);
});
