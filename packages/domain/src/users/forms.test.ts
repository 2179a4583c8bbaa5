import { expect, test } from 'vitest';

import { signUpFormSchema } from './forms';

const VALID_VALUES = {
  email: 'ada@example.com',
  password: ' pass word ',
  alias: 'Ada',
  country: 'GB',
  isAdultConfirmed: true,
};

test('normalizes every typed field except the password', () => {
  const typedValues = {
    ...VALID_VALUES,
    email: ' Ada@Example.com ',
    alias: ' Ada ',
    country: 'gb',
  };

  expect(signUpFormSchema.parse(typedValues)).toEqual(VALID_VALUES);
});

test.each([
  [{ email: 'ada@' }, 'email_invalid'],
  [{ password: '1234567' }, 'password_too_short'],
  [{ alias: ' A ' }, 'alias_too_short'],
  [{ alias: 'A'.repeat(21) }, 'alias_too_long'],
  [{ alias: 'ada@example.com' }, 'alias_is_email'],
  [{ alias: 'Ada\tL' }, 'alias_has_control_character'],
  [{ country: 'ZZ' }, 'country_required'],
  [{ isAdultConfirmed: false }, 'adult_confirmation_required'],
])('refuses %j with %s', (change, expectedCode) => {
  const { error } = signUpFormSchema.safeParse({ ...VALID_VALUES, ...change });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});
