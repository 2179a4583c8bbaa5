/** Shown for a figure whose denominator is zero. */
export const MISSING_VALUE = '—';

function createDecimalFormat(minimumDigits: number, maximumDigits: number): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', {
    minimumFractionDigits: minimumDigits,
    maximumFractionDigits: maximumDigits,
  });
}

// Constructing a NumberFormat is slow on Hermes, so each one is created once.
const INTEGER_FORMAT = createDecimalFormat(0, 0);
const TWO_DECIMALS_FORMAT = createDecimalFormat(2, 2);
const PERCENTAGE_FORMAT = createDecimalFormat(0, 2);
const QUOTE_FORMAT = createDecimalFormat(2, 5);

export function formatCount(count: number): string {
  return INTEGER_FORMAT.format(count);
}

export function formatTwoDecimals(value: number): string {
  return TWO_DECIMALS_FORMAT.format(value);
}

/** `+`, `-` or nothing for zero. Hermes on iOS has no `signDisplay` option. */
export function formatSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '-';
}

/** `75%`, `62.5%` */
export function formatPercentage(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${PERCENTAGE_FORMAT.format(percent)}%`;
}

/** `+4.22%`. A value that rounds to zero has no sign. */
export function formatSignedPercentage(percent: number): string {
  const roundedPercent = Number(percent.toFixed(2));
  return `${formatSign(roundedPercent)}${formatTwoDecimals(Math.abs(roundedPercent))}%`;
}

/** `5%` for 500. */
export function formatBps(rateBps: number): string {
  return formatPercentage(rateBps / 100);
}

export function formatProfitFactor(profitFactor: number | null): string {
  return profitFactor === null ? MISSING_VALUE : formatTwoDecimals(profitFactor);
}

/** `0.40`. Keeps further decimals, since some symbols trade in steps of 0.001 lots. */
export function formatLots(lots: number): string {
  return QUOTE_FORMAT.format(lots);
}

/** An instrument's price: `2,684.10`, `1.08432`. */
export function formatQuote(price: number | null): string {
  return price === null ? MISSING_VALUE : QUOTE_FORMAT.format(price);
}
