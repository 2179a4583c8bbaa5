import { countries, type ICountry } from 'countries-list';

import type { ExchangeRate } from './payout';
import { DAY_MS, type EpochMs } from '../time/durations';

const MAX_RATE_AGE_MS = 7 * DAY_MS;

const countriesByCode: Partial<Record<string, ICountry>> = countries;

/** Returns the ISO 4217 code of the country's main currency, or null if that is USD or unknown. */
export function findLocalCurrency(countryCode: string): string | null {
  const currency = countriesByCode[countryCode]?.currency[0] ?? null;
  return currency === 'USD' ? null : currency;
}

export function isExchangeRateExpired(rate: ExchangeRate, now: EpochMs): boolean {
  return now - rate.updatedAt > MAX_RATE_AGE_MS;
}

/** Returns major units of `rate.currency` for display, or null if the rate has expired. */
export function estimateLocalAmount(
  amountCents: number,
  rate: ExchangeRate,
  now: EpochMs,
): number | null {
  return isExchangeRateExpired(rate, now) ? null : (amountCents * rate.unitsPerUsd) / 100;
}
