import type { ExchangeRate } from '@phasecrest/domain';

const SAMPLE_AMOUNT_USD = 1000;
const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency' });

export function getCurrencyName(currency: string): string {
  return CURRENCY_NAMES.of(currency) ?? currency;
}

/** Converts `SAMPLE_AMOUNT_USD`, which makes a misplaced decimal separator easy to see. */
export function formatSampleConversion({
  currency,
  unitsPerUsd,
}: Omit<ExchangeRate, 'updatedAt'>): string {
  return (SAMPLE_AMOUNT_USD * unitsPerUsd).toLocaleString('en-US', { style: 'currency', currency });
}
