import {
  createAccountState,
  createPhaseRecord,
  createSyncProgress,
  type ChallengeRules,
} from '@phasecrest/domain';
import { chunk, omit, range } from 'es-toolkit';

import type { FakeMt5Gateway } from '../../dev/fakes/mt5/FakeMt5Gateway';
import type { ProvisionedAccount } from '../../dev/fixtures/accounts';
import { getStartingProduct } from '../../functions/scripts/bootstrap/startingCatalog';
import { getAccountCollection, getCollection } from '../../functions/src/database/collections';
import type { Services } from '../../functions/src/services';
import { calculateSyncBucket } from '../../functions/src/sync/sharding';

const ACCOUNTS_PER_BATCH = 250;
const PRODUCT = getStartingProduct('two_step', 10_000);
const RULES: ChallengeRules = omit(PRODUCT, ['id', 'priceCents', 'active']);

function createActiveAccount(gateway: FakeMt5Gateway): ProvisionedAccount {
  const id = `bulk-${gateway.accountsByLogin.size}`;
  const creation = {
    idempotencyKey: id,
    phase: 'phase1',
    balanceCents: RULES.sizeCents,
    password: '',
    investorPassword: '',
  };
  return {
    ...createAccountState(RULES, 'phase1'),
    ...createSyncProgress(),
    ...gateway.operations.createAccount(creation),
    id,
    status: 'active',
    userId: `user-${id}`,
    orderId: id,
    productId: PRODUCT.id,
    termsVersion: 1,
    platform: 'MT5',
    suspension: null,
    fundedAt: null,
    lastPayoutPaidAt: null,
    openPayoutId: null,
    syncBucket: calculateSyncBucket(id),
    createdAt: 0,
    revisedAt: 0,
  };
}

/** Stores active 2-step 10,000 accounts directly, without users or orders, which is fast enough for thousands. */
export async function createBulkAccounts(
  { firestore }: Services,
  gateway: FakeMt5Gateway,
  accountCount: number,
): Promise<ProvisionedAccount[]> {
  const accounts = range(accountCount).map(() => createActiveAccount(gateway));
  for (const batchAccounts of chunk(accounts, ACCOUNTS_PER_BATCH)) {
    const batch = firestore.batch();
    for (const account of batchAccounts) {
      const { id: accountId, userId, phase, login } = account;
      batch.set(getCollection(firestore, 'accounts').doc(accountId), account);
      batch.set(getAccountCollection(firestore, accountId, 'phaseRecords').doc(phase), {
        ...createPhaseRecord({ userId, accountId, phase }, account.createdAt),
        login,
      });
    }
    await batch.commit();
  }
  return accounts;
}
