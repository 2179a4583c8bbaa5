import { expect, test } from 'vitest';

import { parseSignInCode } from './signInLink';

const CODE = 'aB3_-'.repeat(8) + 'xyz';

test.each([`phasecrest://sign-in?code=${CODE}`, `phasecrest://sign-in/?code=${CODE}&source=mail`])(
  'reads the code of %s',
  (url) => {
    expect(parseSignInCode(url)).toBe(CODE);
  },
);

test.each([
  'phasecrest://payment-return',
  'phasecrest://sign-in?',
  `phasecrest://other?code=${CODE}`,
])('ignores %s', (url) => {
  expect(parseSignInCode(url)).toBeNull();
});

test('reads a truncated code, so that the trader is told that the link is invalid', () => {
  expect(parseSignInCode('phasecrest://sign-in?code=aB3')).toBe('aB3');
});
