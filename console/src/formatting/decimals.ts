import { RATE_FRACTION_DIGITS } from '@phasecrest/domain';

const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: RATE_FRACTION_DIGITS,
  useGrouping: false,
});

/** Shows a number as an operator types it: `25400`, `0.000031`. */
export function formatDecimal(value: number): string {
  return DECIMAL_FORMAT.format(value);
}
