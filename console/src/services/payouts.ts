import type { Payout, PayoutStatus } from '@phasecrest/domain';
import { onSnapshot, query, where, type Unsubscribe } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchLatestItems, fetchPage, type Page, type PageCursor } from './firebase/pages';
import { filterByFields } from './firebase/queries';

/** Open payouts are a queue, so the oldest comes first. Decided ones start with the latest. */
export function fetchPayouts(
  services: ConsoleServices,
  status: PayoutStatus,
  cursor: PageCursor,
): Promise<Page<Payout>> {
  return fetchPage(filterByFields(getCollection(services, 'payouts'), { status }), {
    sortField: 'createdAt',
    direction: status === 'requested' || status === 'approved' ? 'asc' : 'desc',
    cursor,
  });
}

export function fetchAccountPayouts(
  services: ConsoleServices,
  accountId: string,
  cursor: PageCursor,
): Promise<Page<Payout>> {
  return fetchLatestItems(
    filterByFields(getCollection(services, 'payouts'), { accountId }),
    cursor,
  );
}

/** Covers all of the trader's accounts. After a purge only the account links the payouts. */
export function fetchEarlierPayouts(
  services: ConsoleServices,
  { userId, accountId, createdAt }: Payout,
  cursor: PageCursor,
): Promise<Page<Payout>> {
  const payouts = filterByFields(
    getCollection(services, 'payouts'),
    userId === null ? { accountId } : { userId },
  );
  return fetchLatestItems(query(payouts, where('createdAt', '<', createdAt)), cursor);
}

/**
 * Also calls `onChange` when the listener fails. It listens to a query, because the SDK answers
 * `getDocFromServer` from a listener on the same document, even if its connection has stalled.
 */
export function subscribeToPayoutChanges(
  services: ConsoleServices,
  payoutId: string,
  onChange: () => void,
): Unsubscribe {
  const payouts = filterByFields(getCollection(services, 'payouts'), { id: payoutId });
  return onSnapshot(payouts, onChange, onChange);
}
