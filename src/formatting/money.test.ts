import { formatMoney, formatShortMoney, formatSignedMoney } from './money';

describe('money formats', () => {
  it.each([
    [5, '$0.05'],
    [123_456_789, '$1,234,567.89'],
    [-41_160, '-$411.60'],
  ])('formats %d cents as %s', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected);
  });

  it.each([
    [35_320, '+$353.20'],
    [-1, '-$0.01'],
  ])('signs %d cents as %s', (cents, expected) => {
    expect(formatSignedMoney(cents)).toBe(expected);
  });

  it.each([0, -0, 0.4, -0.4])('shows no sign for %d cents', (cents) => {
    expect(formatSignedMoney(cents)).toBe('$0.00');
  });

  it('shortens a whole-dollar amount', () => {
    expect(formatShortMoney(10_000_000)).toBe('$100,000');
  });

  it('never drops cents when shortening', () => {
    expect(formatShortMoney(8950)).toBe('$89.50');
  });
});
