const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The Italian check letter replaces the value of the 1st, 3rd, 5th... character by this table. */
const ITALIAN_SUBSTITUTIONS = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];

/** `bban` is a check letter followed by the bank, branch and account numbers. */
function hasValidItalianChecksum(bban: string): boolean {
  const sum = [...bban.slice(1)]
    .map((character) => (/\d/.test(character) ? Number(character) : LETTERS.indexOf(character)))
    .map((value, index) => (index % 2 === 0 ? (ITALIAN_SUBSTITUTIONS[value] ?? 0) : value))
    .reduce((total, value) => total + value, 0);
  return bban.startsWith(LETTERS.charAt(sum % LETTERS.length));
}

/** Weights the digits by 1, 2, 4, 8... from the right. */
function hasValidModulo11Checksum(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * 2 ** index, 0);
  return sum % 11 === 0;
}

/** `bban` is a bank code of 4 digits, a prefix of 6 and an account number of 10. */
function hasValidCzechChecksum(bban: string): boolean {
  return hasValidModulo11Checksum(bban.slice(4, 10)) && hasValidModulo11Checksum(bban.slice(10));
}

/**
 * Covers what ibantools 4.5.4 misses: it has no check for Italy and San Marino, and its Czech and
 * Slovak check accepts a weighted sum that is not a multiple of 11.
 */
export function hasValidNationalChecksum(iban: string): boolean {
  const bban = iban.slice(4);
  switch (iban.slice(0, 2)) {
    case 'IT':
    case 'SM':
      return hasValidItalianChecksum(bban);
    case 'CZ':
    case 'SK':
      return hasValidCzechChecksum(bban);
    default:
      return true;
  }
}
