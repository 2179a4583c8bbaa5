import { hash } from 'node:crypto';

import {
  getRankedResult,
  type LeaderboardFilter,
  type PublicIdentity,
  type RankedResult,
  type TradingAccount,
} from '@phasecrest/domain';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import type { Generation } from './generations';

/** `leaderboardEntries/{id}`. It stores no rank, so removing an entry leaves no gap. */
export interface LeaderboardEntry extends PublicIdentity, RankedResult {
  /** Sent to clients, so it does not reveal `accountId`. */
  id: string;
  generationId: number;
  period: string;
  accountId: string;
  userId: string;
  /** The four filters that include this entry, which lets one index serve them all. */
  filterKeys: string[];
}

export const RANKED_ACCOUNT_FIELDS = [
  'id',
  'userId',
  'status',
  'rules',
  'startBalanceCents',
  'monthlyResult',
  'lastRecordAt',
  'utcOffsetMinutes',
] as const;
export type RankedAccount = Pick<TradingAccount, (typeof RANKED_ACCOUNT_FIELDS)[number]>;

export function getEntryCollection(firestore: Firestore): CollectionReference<LeaderboardEntry> {
  return firestore.collection('leaderboardEntries') as CollectionReference<LeaderboardEntry>;
}

/** Matches the user's entries in every generation. */
export function getUserEntriesQuery(firestore: Firestore, userId: string): Query<LeaderboardEntry> {
  return getEntryCollection(firestore).where('userId', '==', userId);
}

export function getFilterKey({ type, sizeCents }: LeaderboardFilter): string {
  return `${type ?? 'all'}/${sizeCents ?? 'all'}`;
}

/** Returns null if the account is unranked in the generation's period. */
export function createEntry(
  generation: Generation,
  account: RankedAccount,
  identity: PublicIdentity,
): LeaderboardEntry | null {
  const result = getRankedResult(account, generation.period);
  if (result === null) return null;
  const { type, sizeCents } = result;
  return {
    ...identity,
    ...result,
    id: `${hash('sha256', account.id).slice(0, 24)}_${generation.id}`,
    generationId: generation.id,
    period: generation.period,
    accountId: account.id,
    userId: account.userId,
    filterKeys: [
      getFilterKey({ type: null, sizeCents: null }),
      getFilterKey({ type, sizeCents: null }),
      getFilterKey({ type: null, sizeCents }),
      getFilterKey({ type, sizeCents }),
    ],
  };
}
