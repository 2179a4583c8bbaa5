export const BPS_PER_UNIT = 10_000;

/** Multiplies by 100 and rounds half away from zero. `toFixed` removes the binary error of 1.005 * 100. */
function scaleToHundredths(value: number): number {
  const magnitude = Math.round(Number((Math.abs(value) * 100).toFixed(4)));
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function convertUsdToCents(amountUsd: number): number {
  return scaleToHundredths(amountUsd);
}

export function convertPercentToBps(percent: number): number {
  return scaleToHundredths(percent);
}

/** `1241.60`: dollars without a symbol or grouping, for a form field. */
export function formatPlainAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

export function applyRateRoundingDown(amountCents: number, rateBps: number): number {
  return Math.floor((amountCents * rateBps) / BPS_PER_UNIT);
}

export function applyRateRoundingUp(amountCents: number, rateBps: number): number {
  return Math.ceil((amountCents * rateBps) / BPS_PER_UNIT);
}

export function sumCents(amountsCents: number[]): number {
  return amountsCents.reduce((totalCents, amountCents) => totalCents + amountCents, 0);
}
