import { describe, expect, it } from 'vitest';

import { generateMt5Password } from './passwords';

const passwords = Array.from({ length: 500 }, generateMt5Password);

describe('generateMt5Password', () => {
  it.each([
    ['8 to 16 characters', /^.{8,16}$/],
    ['a lowercase letter', /[a-z]/],
    ['an uppercase letter', /[A-Z]/],
    ['a digit', /\d/],
    ['a special character', /[^A-Za-z\d]/],
  ])('gives every password %s', (_requirement, pattern) => {
    expect(passwords.filter((password) => !pattern.test(password))).toEqual([]);
  });

  it('does not repeat a password', () => {
    expect(new Set(passwords).size).toBe(passwords.length);
  });
});
