import { expect, test } from 'vitest';

import { exchangeRateFormSchema, isLargeRateChange } from './exchangeRateForm';

test.for([
  ['0.9214', 0.9214],
  ['0,307', 0.307],
  ['3.673', 3.673],
  ['0.0000312', 0.0000312],
  ['25400', 25_400],
  ['25 400', 25_400],
  ['16,250.75', 16_250.75],
  ['1,042,000', 1_042_000],
])('reads the rate "%s" as %d', ([text, expectedRate]) => {
  const rate = exchangeRateFormSchema.parse({ currency: 'EUR', unitsPerUsd: text });
  expect(rate.unitsPerUsd).toBe(expectedRate);
});

test.for([
  ['0', 'rate_too_small'],
  ['-1', 'number_negative'],
  ['1,545', 'number_ambiguous'],
])('reports the rate "%s" as %s', ([text, message]) => {
  const { error } = exchangeRateFormSchema.safeParse({ currency: 'EUR', unitsPerUsd: text });
  expect(error.issues).toMatchObject([{ message }]);
});

test('accepts a currency code with spaces and in lowercase', () => {
  expect(exchangeRateFormSchema.parse({ currency: ' eur ', unitsPerUsd: '1' }).currency).toBe(
    'EUR',
  );
});

test.for(['USD', 'EUT', ''])('refuses the currency "%s"', (currency) => {
  const { error } = exchangeRateFormSchema.safeParse({ currency, unitsPerUsd: '1' });
  expect(error.issues).toMatchObject([{ message: 'currency_unknown' }]);
});

test.each([
  [25_400, 25_900, false],
  [25_400, 25.4, true],
  [0.79, 1.27, true],
])('a change from %d to %d is large: %s', (previousUnitsPerUsd, unitsPerUsd, expected) => {
  expect(isLargeRateChange(previousUnitsPerUsd, unitsPerUsd)).toBe(expected);
});
