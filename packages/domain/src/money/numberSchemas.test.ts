import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDecimalSchema, percentageSchema, usdAmountSchema } from './numberSchemas';

function getErrorCode(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('a dollar amount', () => {
  test.each([
    ['800', 80_000],
    ['800.5', 80_050],
    ['800,50', 80_050],
    ['800.', 80_000],
    [',5', 50],
    ['$1,000.00', 100_000],
    ['$1,000', 100_000],
    ['1,000', 100_000],
    [' 1 000 ', 100_000],
    ['1\u202F000,50', 100_050],
    ['1.000,50', 100_050],
    ["1'000.50", 100_050],
    ['1,250,000', 125_000_000],
    ['1.250.000', 125_000_000],
    ['1,00,000', 10_000_000],
    ['800 usd', 80_000],
    ['US$ 800', 80_000],
    ['٨٠٠٫٥', 80_050],
    ['۸۰۰', 80_000],
  ])('"%s" is %d cents', (text, expectedCents) => {
    expect(usdAmountSchema.parse(text)).toBe(expectedCents);
  });

  test.each([
    [' ', 'number_required'],
    ['1.000', 'number_ambiguous'],
    ['$800.505', 'number_ambiguous'],
    ['1 000,500', 'number_too_precise'],
    ['0.125', 'number_too_precise'],
    ['1000.125', 'number_too_precise'],
    ['-50', 'number_negative'],
    ['1000000000', 'number_too_large'],
    ['.', 'number_invalid'],
    ['1e3', 'number_invalid'],
    ['€800', 'number_invalid'],
    ['800 50', 'number_invalid'],
    ['1,2,3', 'number_invalid'],
    ['1,000,50', 'number_invalid'],
  ])('"%s" is refused as %s', (text, expectedCode) => {
    expect(getErrorCode(usdAmountSchema, text)).toBe(expectedCode);
  });

  test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])(
    'formatted for %s keeps its cents',
    (locale) => {
      const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
      fc.assert(
        fc.property(fc.integer({ min: 0, max: 99_999_999_900 }), (amountCents) => {
          expect(usdAmountSchema.parse(format.format(amountCents / 100))).toBe(amountCents);
        }),
        { seed: 41, numRuns: 500 },
      );
    },
  );
});

test.each([
  ['7', 700],
  ['7,5', 750],
  ['80 %', 8000],
])('the percentage "%s" is %d basis points', (text, expectedBps) => {
  expect(percentageSchema.parse(text)).toBe(expectedBps);
});

describe('a number with six decimals', () => {
  const rateSchema = createDecimalSchema(6);

  test.each([
    ['1.085', 1.085],
    ['0,921', 0.921],
    ['1,0850', 1.085],
    ['1,545.25', 1545.25],
  ])('"%s" is %d', (text, expectedValue) => {
    expect(rateSchema.parse(text)).toBe(expectedValue);
  });

  test('"1,545" is ambiguous', () => {
    expect(getErrorCode(rateSchema, '1,545')).toBe('number_ambiguous');
  });
});
