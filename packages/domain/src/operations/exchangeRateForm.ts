import { countries } from 'countries-list';
import { z } from 'zod';

import { createDecimalSchema } from '../money/numberSchemas';
import { findLocalCurrency } from '../payouts/localCurrency';

export const RATE_FRACTION_DIGITS = 10;
const MIN_UNITS_PER_USD = 0.000001;
const MAX_UNITS_PER_USD = 999_999_999;
const MAX_UNCONFIRMED_CHANGE_RATIO = 0.2;

/** The app reads only the rate of a country's main currency, so any other code would have no effect. */
function isLocalCurrency(currency: string): boolean {
  return Object.keys(countries).some((countryCode) => findLocalCurrency(countryCode) === currency);
}

const currencySchema = z.string().trim().toUpperCase().refine(isLocalCurrency, 'currency_unknown');
const unitsPerUsdSchema = z
  .number()
  .min(MIN_UNITS_PER_USD, 'rate_too_small')
  .max(MAX_UNITS_PER_USD, 'number_too_large');

export const exchangeRateSchema = z.object({
  currency: currencySchema,
  unitsPerUsd: unitsPerUsdSchema,
});

export const exchangeRateFormSchema = exchangeRateSchema.extend({
  unitsPerUsd: createDecimalSchema(RATE_FRACTION_DIGITS).pipe(unitsPerUsdSchema),
});

/** A large change usually means a misplaced separator or an inverted rate. */
export function isLargeRateChange(previousUnitsPerUsd: number, unitsPerUsd: number): boolean {
  return Math.abs(unitsPerUsd / previousUnitsPerUsd - 1) > MAX_UNCONFIRMED_CHANGE_RATIO;
}
