import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { ServerConfig } from '../services';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_LENGTH = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

export type CredentialKeys = ServerConfig['credentialKeys'];

/** `iv`, `ciphertext` and `authTag` are Base64. */
export interface EncryptedSecret {
  keyVersion: number;
  iv: string;
  ciphertext: string;
  authTag: string;
}

export function getNewestKeyVersion(keys: CredentialKeys): number {
  return Math.max(...keys.keys());
}

function getKey(keys: CredentialKeys, keyVersion: number): Buffer {
  const key = keys.get(keyVersion);
  if (key === undefined) throw new Error(`credentialKeys has no key with version ${keyVersion}`);
  return key;
}

/** Encrypts under the newest key. Decryption requires the same `associatedData`. */
export function encryptSecret(
  keys: CredentialKeys,
  plaintext: string,
  associatedData: string,
): EncryptedSecret {
  const keyVersion = getNewestKeyVersion(keys);
  const iv = randomBytes(IV_BYTE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, getKey(keys, keyVersion), iv, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(associatedData));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return {
    keyVersion,
    iv: iv.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    authTag: cipher.getAuthTag().toString('base64'),
  };
}

export function decryptSecret(
  keys: CredentialKeys,
  secret: EncryptedSecret,
  associatedData: string,
): string {
  const iv = Buffer.from(secret.iv, 'base64');
  const decipher = createDecipheriv(ALGORITHM, getKey(keys, secret.keyVersion), iv, CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(Buffer.from(secret.authTag, 'base64'));
  return decipher.update(secret.ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}
