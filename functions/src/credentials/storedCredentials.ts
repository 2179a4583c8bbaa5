import type { Mt5Passwords, PhaseScope } from '@phasecrest/domain';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import {
  decryptSecret,
  encryptSecret,
  type CredentialKeys,
  type EncryptedSecret,
} from './encryption';

export interface Mt5Account {
  login: string;
  server: string;
}

interface EncryptedPasswords {
  passwordEnc: EncryptedSecret;
  investorPasswordEnc: EncryptedSecret;
}

/** `credentials/{accountId}_{phase}`. No client can read it. */
export interface StoredCredentials extends PhaseScope, EncryptedPasswords {
  /** Null until the gateway's response is committed. The login can exist in MT5 before that. */
  mt5Account: Mt5Account | null;
}

export function getCredentialsCollection(
  firestore: Firestore,
): CollectionReference<StoredCredentials> {
  return firestore.collection('credentials') as CollectionReference<StoredCredentials>;
}

export function getCredentialsReference(
  firestore: Firestore,
  { accountId, phase }: Pick<PhaseScope, 'accountId' | 'phase'>,
): DocumentReference<StoredCredentials> {
  return getCredentialsCollection(firestore).doc(`${accountId}_${phase}`);
}

/** A ciphertext that is copied to another owner, document or field fails authentication. */
function getAssociatedData(scope: PhaseScope, field: keyof Mt5Passwords): string {
  return `${scope.userId}/${scope.accountId}/${scope.phase}/${field}`;
}

export function encryptPasswords(
  keys: CredentialKeys,
  scope: PhaseScope,
  passwords: Mt5Passwords,
): EncryptedPasswords {
  const encryptField = (field: keyof Mt5Passwords): EncryptedSecret =>
    encryptSecret(keys, passwords[field], getAssociatedData(scope, field));
  return {
    passwordEnc: encryptField('password'),
    investorPasswordEnc: encryptField('investorPassword'),
  };
}

export function decryptPasswords(
  keys: CredentialKeys,
  credentials: StoredCredentials,
): Mt5Passwords {
  const decryptField = (field: keyof Mt5Passwords): string =>
    decryptSecret(keys, credentials[`${field}Enc`], getAssociatedData(credentials, field));
  return { password: decryptField('password'), investorPassword: decryptField('investorPassword') };
}
