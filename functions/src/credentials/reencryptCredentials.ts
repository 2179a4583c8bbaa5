import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';
import { getErrorMessage } from '../errorMessage';
import { getNewestKeyVersion, type CredentialKeys } from './encryption';
import {
  decryptPasswords,
  encryptPasswords,
  getCredentialsCollection,
  type StoredCredentials,
} from './storedCredentials';

const CONCURRENCY = 50;

interface ReencryptionReport {
  keyVersion: number;
  reencryptedCount: number;
  /** One message per document that keeps its previous key. */
  errorMessages: string[];
}

function reencryptDocument(
  firestore: Firestore,
  keys: CredentialKeys,
  reference: DocumentReference<StoredCredentials>,
): Promise<void> {
  return commitWithRetry(firestore, async (batch) => {
    const credentials = await findDocument(reference);
    if (credentials === null) return;
    const passwords = decryptPasswords(keys, credentials.data);
    updateIfUnchanged(batch, credentials, encryptPasswords(keys, credentials.data, passwords));
  });
}

/** Re-encrypts every document that uses an older key. Safe to interrupt and to repeat. */
export async function reencryptCredentials(
  firestore: Firestore,
  keys: CredentialKeys,
): Promise<ReencryptionReport> {
  const keyVersion = getNewestKeyVersion(keys);
  const outdatedDocuments = await getCredentialsCollection(firestore)
    .where('passwordEnc.keyVersion', '<', keyVersion)
    .get();

  const errorMessages: string[] = [];
  await pMap(
    outdatedDocuments.docs,
    ({ ref }) =>
      reencryptDocument(firestore, keys, ref).catch((error: unknown) => {
        errorMessages.push(`${ref.path}: ${getErrorMessage(error)}`);
      }),
    { concurrency: CONCURRENCY },
  );
  return {
    keyVersion,
    reencryptedCount: outdatedDocuments.size - errorMessages.length,
    errorMessages,
  };
}
