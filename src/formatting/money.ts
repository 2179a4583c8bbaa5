import { formatCount, formatTwoDecimals } from './numbers';

const CENTS_PER_DOLLAR = 100;

function formatDollars(cents: number, formatMagnitude: (dollars: number) => string): string {
  // An average can be a fraction of a cent. Rounding first keeps the sign off a zero amount.
  const roundedCents = Math.round(cents);
  const magnitude = formatMagnitude(Math.abs(roundedCents) / CENTS_PER_DOLLAR);
  return roundedCents < 0 ? `-$${magnitude}` : `$${magnitude}`;
}

/** `$1,241.60`, `-$411.60` */
export function formatMoney(cents: number): string {
  return formatDollars(cents, formatTwoDecimals);
}

/** A profit or loss: `+$353.20`, `-$280.00`, `$0.00`. */
export function formatSignedMoney(cents: number): string {
  return Math.round(cents) > 0 ? `+${formatMoney(cents)}` : formatMoney(cents);
}

/** A size, price or limit: `$10,000`. Cents appear only when they are not zero. */
export function formatShortMoney(cents: number): string {
  return cents % CENTS_PER_DOLLAR === 0 ? formatDollars(cents, formatCount) : formatMoney(cents);
}
