import type { Phase, TradingAccount } from '@phasecrest/domain';

import { generateMt5Password } from '../credentials/passwords';
import {
  decryptPasswords,
  encryptPasswords,
  getCredentialsReference,
  type StoredCredentials,
} from '../credentials/storedCredentials';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument } from '../database/documents';
import type { CommandHandler, CommandOf } from '../outbox/handler';
import type { Services } from '../services';
import { getAwaitedPhase } from './awaitedPhase';
import { checkDeletionRequested } from './checkDeletionRequested';
import { commitLogin } from './commitLogin';

/** Returns null if no earlier attempt stored credentials and the account needs no login for `phase`. */
function findOrCreateCredentials(
  services: Services,
  account: TradingAccount,
  phase: Phase,
): Promise<StoredCredentials | null> {
  const scope = { userId: account.userId, accountId: account.id, phase };
  const reference = getCredentialsReference(services.firestore, scope);

  return commitWithRetry(services.firestore, async (batch) => {
    const storedCredentials = await findDocument(reference);
    if (storedCredentials !== null) return storedCredentials.data;
    if (getAwaitedPhase(account) !== phase) return null;
    if (await checkDeletionRequested(services, batch, account.userId)) return null;

    const passwords = { password: generateMt5Password(), investorPassword: generateMt5Password() };
    const credentials = {
      ...scope,
      ...encryptPasswords(services.config.credentialKeys, scope, passwords),
      mt5Account: null,
    };
    batch.create(reference, credentials);
    return credentials;
  });
}

/**
 * The passwords are stored before the gateway call, so every attempt sends the same request.
 * Once they exist, the login may exist too. The call is then repeated even for an account that was
 * suspended since, because only its response identifies the login to disable.
 */
export const provisionAccount: CommandHandler<CommandOf<'provision_account'>> = async (
  services,
  { accountId, phase },
) => {
  const account = await findDocument(getCollection(services.firestore, 'accounts').doc(accountId));
  if (account === null) return 'skipped';
  const credentials = await findOrCreateCredentials(services, account.data, phase);
  if (credentials === null) return 'skipped';

  const mt5Account =
    credentials.mt5Account ??
    (await services.mt5Gateway.createAccount({
      // Not the entry id: resuming an account enqueues a second entry for the same login.
      idempotencyKey: `provision_${accountId}_${phase}`,
      phase,
      balanceCents: account.data.startBalanceCents,
      ...decryptPasswords(services.config.credentialKeys, credentials),
    }));
  await commitLogin(services, credentials, mt5Account);
  return 'completed';
};
