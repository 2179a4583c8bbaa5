import { z } from 'zod';

import { convertPercentToBps, convertUsdToCents } from './cents';
import { parseDecimal } from './parseDecimal';

const USD_UNIT_PATTERN = /^(?:US\$|USD|\$)|(?:USD|\$)$/i;
const PERCENT_UNIT_PATTERN = /%$/;

/** Converts typed text to a non-negative number. Its messages are `DecimalError` codes. */
export function createDecimalSchema(
  maxFractionDigits: number,
  unitPattern?: RegExp,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const numberText = unitPattern === undefined ? text : text.trim().replace(unitPattern, '');
    const { value, error } = parseDecimal(numberText, maxFractionDigits);
    if (error === null) return value;
    context.addIssue(error);
    return z.NEVER;
  });
}

/** Converts a typed dollar amount, such as "$1,000.50" or "800,5", to cents. */
export const usdAmountSchema = createDecimalSchema(2, USD_UNIT_PATTERN).transform(
  convertUsdToCents,
);

/** Converts a typed percentage, such as "7,5" or "80%", to basis points. */
export const percentageSchema = createDecimalSchema(2, PERCENT_UNIT_PATTERN).transform(
  convertPercentToBps,
);
