import {
  formatBps,
  formatLots,
  formatPercentage,
  formatQuote,
  formatProfitFactor,
  formatSignedPercentage,
} from './numbers';

describe('number formats', () => {
  it.each([
    [500, '5%'],
    [750, '7.5%'],
    [1, '0.01%'],
  ])('formats %d bps as %s', (rateBps, expected) => {
    expect(formatBps(rateBps)).toBe(expected);
  });

  it.each([
    [4.218, '+4.22%'],
    [-0.5, '-0.50%'],
    [-0.004, '0.00%'],
  ])('signs %d percent as %s', (percent, expected) => {
    expect(formatSignedPercentage(percent)).toBe(expected);
  });

  it.each([
    [0.1 + 0.2, '0.30'],
    [0.001, '0.001'],
  ])('formats %d lots as %s', (lots, expected) => {
    expect(formatLots(lots)).toBe(expected);
  });

  it.each([
    [2684.1, '2,684.10'],
    [1.08432, '1.08432'],
  ])('formats the price %d as %s', (price, expected) => {
    expect(formatQuote(price)).toBe(expected);
  });

  it.each([formatPercentage, formatProfitFactor, formatQuote])(
    '%p shows a dash for null',
    (format) => {
      expect(format(null)).toBe('—');
    },
  );
});
