import { composeIBAN } from 'ibantools';
import { expect, test } from 'vitest';

import { isValidIban } from './bankAccount';

// `composeIBAN` calculates the international check digits, so only the national ones can be wrong.
test.each([
  ['IT', 'Z9999999999CC0010012344'],
  ['SM', 'T9999999999000010012344'],
  ['CZ', '99990000190000000123'],
  ['SK', '99990000000000000123'],
])('the %s account %s has a valid national checksum', (countryCode, bban) => {
  expect(isValidIban(composeIBAN({ countryCode, bban }))).toBe(true);
});

test.each([
  ['IT', 'Z9999999999CC0010012345'],
  ['SM', 'T9999999999000010021344'],
  ['CZ', '99990000610000000123'],
  ['SK', '99990000000000000061'],
])('the %s account %s has a wrong national checksum', (countryCode, bban) => {
  expect(isValidIban(composeIBAN({ countryCode, bban }))).toBe(false);
});
