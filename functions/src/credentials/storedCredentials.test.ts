import { describe, expect, it } from 'vitest';

import type { CredentialKeys } from './encryption';
import { decryptPasswords, encryptPasswords, type StoredCredentials } from './storedCredentials';

const KEYS = new Map([[1, Buffer.alloc(32, 1)]]);
const ROTATED_KEYS = new Map([[2, Buffer.alloc(32, 2)], ...KEYS]);
const SCOPE = { userId: 'user1', accountId: 'account1', phase: 'phase1' } as const;
const PASSWORDS = { password: 'Trader#2345abcde', investorPassword: 'Viewer#6789fghij' };
const AUTHENTICATION_ERROR = 'unable to authenticate data';

function createCredentials(keys: CredentialKeys = KEYS): StoredCredentials {
  return { ...SCOPE, ...encryptPasswords(keys, SCOPE, PASSWORDS), mt5Account: null };
}

describe('encryptPasswords', () => {
  it('uses the highest key version', () => {
    expect(createCredentials(ROTATED_KEYS).passwordEnc.keyVersion).toBe(2);
  });

  it('gives the same password a different ciphertext each time', () => {
    expect(createCredentials().passwordEnc.ciphertext).not.toBe(
      createCredentials().passwordEnc.ciphertext,
    );
  });
});

describe('decryptPasswords', () => {
  it('returns the encrypted passwords', () => {
    expect(decryptPasswords(KEYS, createCredentials())).toEqual(PASSWORDS);
  });

  it('decrypts under an older key after a newer one is added', () => {
    expect(decryptPasswords(ROTATED_KEYS, createCredentials(KEYS))).toEqual(PASSWORDS);
  });

  it('names a missing key version', () => {
    expect(() => decryptPasswords(KEYS, createCredentials(ROTATED_KEYS))).toThrow('version 2');
  });

  it.each([{ userId: 'user2' }, { accountId: 'account2' }, { phase: 'funded' as const }])(
    'rejects a ciphertext that was copied to %o',
    (scopeChange) => {
      expect(() => decryptPasswords(KEYS, { ...createCredentials(), ...scopeChange })).toThrow(
        AUTHENTICATION_ERROR,
      );
    },
  );

  it('rejects the trading password in the investor password field', () => {
    const credentials = createCredentials();
    credentials.investorPasswordEnc = credentials.passwordEnc;

    expect(() => decryptPasswords(KEYS, credentials)).toThrow(AUTHENTICATION_ERROR);
  });

  it('rejects a modified ciphertext', () => {
    const credentials = createCredentials();
    credentials.passwordEnc.ciphertext = Buffer.alloc(16).toString('base64');

    expect(() => decryptPasswords(KEYS, credentials)).toThrow(AUTHENTICATION_ERROR);
  });
});
