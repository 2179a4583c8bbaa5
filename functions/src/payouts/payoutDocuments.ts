import type { Payout, TradingAccount } from '@phasecrest/domain';

import { getCollection } from '../database/collections';
import { requireDocument, type VersionedDocument } from '../database/documents';
import type { Services } from '../services';

export interface PayoutDocuments {
  payout: VersionedDocument<Payout>;
  account: VersionedDocument<TradingAccount>;
}

export function readPayout(
  services: Services,
  payoutId: string,
): Promise<VersionedDocument<Payout>> {
  return requireDocument(getCollection(services.firestore, 'payouts').doc(payoutId));
}

export function readPayoutAccount(
  services: Services,
  { accountId }: Payout,
): Promise<VersionedDocument<TradingAccount>> {
  return requireDocument(getCollection(services.firestore, 'accounts').doc(accountId));
}
