export type DecimalError =
  | 'number_required'
  | 'number_invalid'
  | 'number_negative'
  | 'number_ambiguous'
  | 'number_too_precise'
  | 'number_too_large';

export type DecimalResult = { value: number; error: null } | { value: null; error: DecimalError };

interface Digits {
  integer: string;
  fraction: string;
}

const MAX_TEXT_LENGTH = 40;
/** Keeps cents multiplied by basis points below `Number.MAX_SAFE_INTEGER`. */
const MAX_VALUE = 999_999_999;
const GROUP_DIGIT_COUNT = 3;

// The captures are the integer, its one group separator and the fraction. Inner groups of two
// digits admit the Indian "1,00,000".
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}([, ])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}([. ])(?:\d{2,3}\2)*\d{3})(?:,(\d*))?$/;

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** A phone's decimal keypad can type the digits of the device's region instead of 0 to 9. */
function normalizeNumberText(input: string): string {
  return input
    .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/[\u06F0-\u06F9]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/[\s'’]+/g, ' ')
    .trim();
}

function matchDigits(text: string, pattern: RegExp): Digits | null {
  const [, groupedInteger = '', , fraction = ''] = pattern.exec(text) ?? [];
  if (groupedInteger === '' && fraction === '') return null;
  return { integer: groupedInteger.replace(/\D/g, ''), fraction };
}

function createFailure(error: DecimalError): DecimalResult {
  return { value: null, error };
}

/**
 * Parses a non-negative number typed with a decimal point or comma and optional grouping.
 * "1,000" and "1.000" are valid in both notations. Each is read as the app displays numbers, or
 * refused as ambiguous: "1,000" if `maxFractionDigits` admits three decimals, and "1.000" if not.
 */
export function parseDecimal(input: string, maxFractionDigits: number): DecimalResult {
  const text = normalizeNumberText(input);
  if (text === '') return createFailure('number_required');
  if (text.length > MAX_TEXT_LENGTH) return createFailure('number_invalid');
  if (/^[-−]/.test(text)) return createFailure('number_negative');

  const pointDigits = matchDigits(text, DECIMAL_POINT_PATTERN);
  const commaDigits = matchDigits(text, DECIMAL_COMMA_PATTERN);
  const digits = pointDigits ?? commaDigits;
  if (digits === null) return createFailure('number_invalid');

  const hasTwoValues = commaDigits !== null && commaDigits.integer !== digits.integer;
  const ambiguousSeparator = maxFractionDigits >= GROUP_DIGIT_COUNT ? ',' : '.';
  if (hasTwoValues && text.includes(ambiguousSeparator)) return createFailure('number_ambiguous');
  if (digits.fraction.length > maxFractionDigits) return createFailure('number_too_precise');

  const value = Number(`${digits.integer}.${digits.fraction}`);
  return value > MAX_VALUE ? createFailure('number_too_large') : { value, error: null };
}
