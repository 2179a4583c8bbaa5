import { formatDateRange, formatServerDay, formatServerTime, formatUtcOffset } from './dates';

const getLocalNoon = (day) => Date.parse(`${day}T12:00:00`);

describe('date formats', () => {
  it.each([
    ['2026-12-02', '2026-12-17', '2 Dec – 17 Dec 2026'],
    ['2026-12-28', '2027-01-04', '28 Dec 2026 – 4 Jan 2027'],
    ['2027-01-04', '2027-01-04', '4 Jan 2027'],
  ])('formats the range from %s to %s as %s', (startDay, endDay, expected) => {
    expect(formatDateRange(getLocalNoon(startDay), getLocalNoon(endDay))).toBe(expected);
  });

  it("keeps a server day's date", () => {
    expect(formatServerDay('2027-01-01')).toBe('1 Jan 2027');
  });

  it("shows the server's date when its offset crosses midnight", () => {
    expect(formatServerTime(Date.parse('2027-01-08T23:30:10Z'), 120)).toBe('9 Jan, 01:30:10');
  });

  it.each([
    [0, 'UTC'],
    [120, 'UTC+2'],
    [-210, 'UTC-3:30'],
  ])('formats an offset of %d minutes as %s', (minutes, expected) => {
    expect(formatUtcOffset(minutes)).toBe(expected);
  });
});
