import {
  dropRepeatedEntries,
  type FeedRecord,
  type Phase,
  type TradingAccount,
} from '@phasecrest/domain';
import { sumBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { AccountDocument } from './ShardCache';
import { hashToUint32 } from './sharding';
import { getAccountCollection } from '../database/collections';

const CHECKSUM_MODULUS = 2 ** 48;

/** The document id of a trade or balance operation. Encoding keeps a "/" in `entryId` out of the path. */
export function getEntryDocumentId(phase: Phase, entryId: string): string {
  return `${phase}_${encodeURIComponent(entryId)}`;
}

export function addToTicketChecksum(checksum: number, tickets: string[]): number {
  return (checksum + sumBy(tickets, hashToUint32)) % CHECKSUM_MODULUS;
}

async function filterStoredIds(
  firestore: Firestore,
  account: TradingAccount,
  collectionName: 'trades' | 'balanceOperations',
  entryIds: string[],
): Promise<string[]> {
  if (entryIds.length === 0) return [];
  const collection = getAccountCollection(firestore, account.id, collectionName);
  const references = entryIds.map((entryId) =>
    collection.doc(getEntryDocumentId(account.phase, entryId)),
  );
  const snapshots = await firestore.getAll(...references, { fieldMask: [] });
  return entryIds.filter((_, index) => snapshots[index]?.exists);
}

/**
 * Reads as few tickets as it can: a repeated full history matches the checksum, and a trade that
 * closed after the last stored one is taken as new. If it is not, creating its document conflicts.
 */
async function findStoredTickets(
  firestore: Firestore,
  { data: account, shouldVerifyNewTickets }: AccountDocument,
  record: FeedRecord,
): Promise<string[]> {
  const { lastTradeClosedAt } = account;
  if (lastTradeClosedAt === null) return [];

  const earlierTickets = uniq(
    record.trades
      .filter(({ closeTime }) => closeTime !== null && closeTime <= lastTradeClosedAt)
      .map(({ ticket }) => ticket),
  );
  // A gateway can list an already closed trade as open again.
  const knownOpenTickets = new Set(account.openTrades.map(({ ticket }) => ticket));
  const reopenedTickets = record.trades
    .filter(
      (trade) =>
        trade.closeTime === null &&
        trade.openTime <= lastTradeClosedAt &&
        !knownOpenTickets.has(trade.ticket),
    )
    .map(({ ticket }) => ticket);
  const laterTickets = shouldVerifyNewTickets
    ? record.trades
        .filter(({ closeTime }) => closeTime !== null && closeTime > lastTradeClosedAt)
        .map(({ ticket }) => ticket)
    : [];
  const uncertainTickets = [...reopenedTickets, ...laterTickets];

  if (addToTicketChecksum(0, earlierTickets) === account.ticketChecksum) {
    return [
      ...earlierTickets,
      ...(await filterStoredIds(firestore, account, 'trades', uncertainTickets)),
    ];
  }
  return filterStoredIds(firestore, account, 'trades', [...earlierTickets, ...uncertainTickets]);
}

/** Returns `record` without the closed trades and balance operations that the phase has stored. */
export async function dropStoredEntries(
  firestore: Firestore,
  account: AccountDocument,
  record: FeedRecord,
): Promise<FeedRecord> {
  const operationIds = record.balanceOperations.map(({ id }) => id);
  return dropRepeatedEntries(record, {
    closedTickets: new Set(await findStoredTickets(firestore, account, record)),
    balanceOperationIds: new Set(
      await filterStoredIds(firestore, account.data, 'balanceOperations', operationIds),
    ),
  });
}
