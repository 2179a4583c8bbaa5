import {
  LEADERBOARD_PAGE_SIZE,
  type LeaderboardCursor,
  type LeaderboardFilter,
  type LeaderboardPage,
  type LeaderboardRow,
} from '@phasecrest/domain';
import { pick } from 'es-toolkit';
import { FieldPath, type Query, type Transaction } from 'firebase-admin/firestore';

import { getEntryCollection, getFilterKey, type LeaderboardEntry } from './entries';
import { getPointerReference } from './generations';
import { RefusalError } from '../callables/RefusalError';
import type { Services } from '../services';

interface RankingContext {
  transaction: Transaction;
  /** The published entries that match the filter, best first. */
  query: Query<LeaderboardEntry>;
  callerId: string;
}

/** Lists the fields that leave the server. */
function toRow(entry: LeaderboardEntry, rank: number, callerId: string): LeaderboardRow {
  return {
    ...pick(entry, ['id', 'alias', 'country', 'type', 'sizeCents', 'gainPct', 'profitCents']),
    rank,
    isOwn: entry.userId === callerId,
  };
}

/** Costs one read per 1,000 entries. */
async function countEntries(transaction: Transaction, query: Query): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

function readRank(
  { transaction, query }: RankingContext,
  { gainPct, profitCents, id }: LeaderboardEntry | LeaderboardCursor,
): Promise<number> {
  return countEntries(transaction, query.endAt(gainPct, profitCents, id));
}

async function readOwnRow(context: RankingContext): Promise<LeaderboardRow | null> {
  const { transaction, query, callerId } = context;
  const { docs } = await transaction.get(query.where('userId', '==', callerId).limit(1));
  const entry = docs[0]?.data();
  return entry === undefined ? null : toRow(entry, await readRank(context, entry), callerId);
}

async function readRows(
  { transaction, query, callerId }: RankingContext,
  cursor: LeaderboardCursor | null,
): Promise<Pick<LeaderboardPage, 'items' | 'nextCursor'>> {
  const remainingQuery =
    cursor === null ? query : query.startAfter(cursor.gainPct, cursor.profitCents, cursor.id);
  const { docs } = await transaction.get(remainingQuery.limit(LEADERBOARD_PAGE_SIZE));
  const entries = docs.map((snapshot) => snapshot.data());
  const previousRank = cursor?.rank ?? 0;
  const items = entries.map((entry, index) => toRow(entry, previousRank + index + 1, callerId));

  const lastEntry = entries[LEADERBOARD_PAGE_SIZE - 1];
  if (lastEntry === undefined) return { items, nextCursor: null };
  const position = pick(lastEntry, ['generationId', 'gainPct', 'profitCents', 'id']);
  return { items, nextCursor: { ...position, rank: previousRank + items.length } };
}

/** Reads from one snapshot, so a recalculation or an opt-out cannot change the entries midway. */
export function readRanking(
  { firestore, clock }: Services,
  { cursor, ...filter }: LeaderboardFilter & { cursor: LeaderboardCursor | null },
  callerId: string,
): Promise<LeaderboardPage> {
  async function readPage(transaction: Transaction): Promise<LeaderboardPage> {
    const generation = (await transaction.get(getPointerReference(firestore))).data()?.published;
    // A month's ranking ends with the month, even if the next recalculation is late or fails.
    if (!generation || clock.now() >= generation.periodEndsAt) {
      if (cursor === null) return { items: [], nextCursor: null, summary: null };
      throw new RefusalError('ranking_changed', `Generation ${cursor.generationId} has expired`);
    }

    const query = getEntryCollection(firestore)
      .where('filterKeys', 'array-contains', getFilterKey(filter))
      .where('generationId', '==', generation.id)
      .orderBy('gainPct', 'desc')
      .orderBy('profitCents', 'desc')
      .orderBy(FieldPath.documentId(), 'desc');
    const context = { transaction, query, callerId };

    if (cursor === null) {
      const [rows, ownRow, entryCount] = await Promise.all([
        readRows(context, null),
        readOwnRow(context),
        countEntries(transaction, query),
      ]);
      const calculation = pick(generation, ['period', 'calculatedAt', 'sizesCents']);
      return { ...rows, summary: { ...calculation, ownRow, entryCount } };
    }

    if (
      cursor.generationId !== generation.id ||
      cursor.rank !== (await readRank(context, cursor))
    ) {
      throw new RefusalError(
        'ranking_changed',
        `Entry ${cursor.id} is not at rank ${cursor.rank} of generation ${generation.id}`,
      );
    }
    return { ...(await readRows(context, cursor)), summary: null };
  }

  return firestore.runTransaction(readPage, { readOnly: true });
}
