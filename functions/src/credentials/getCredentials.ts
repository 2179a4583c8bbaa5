import { decryptPasswords, getCredentialsReference } from './storedCredentials';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { requireOwnedDocument } from '../database/documents';

export const getCredentials: CallableHandler<'getCredentials'> = async (
  { firestore, config },
  { accountId },
  { userId },
) => {
  const account = await requireOwnedDocument(
    getCollection(firestore, 'accounts').doc(accountId),
    userId,
  );
  const { login, server, platform, phase } = account.data;
  if (login === null || server === null) {
    throw new RefusalError('credentials_not_ready', `Account ${accountId} has no MT5 login`);
  }
  const credentials = await requireOwnedDocument(
    getCredentialsReference(firestore, { accountId, phase }),
    userId,
  );
  return { login, server, platform, ...decryptPasswords(config.credentialKeys, credentials.data) };
};
