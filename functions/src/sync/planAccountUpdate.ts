import {
  applyFeedRecord,
  MINUTE_MS,
  parseFeedRecord,
  SECOND_MS,
  type EpochMs,
  type FeedRecordParseResult,
} from '@phasecrest/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createAccountUpdate, type AccountUpdate } from './accountUpdate';
import type { AccountDocument } from './ShardCache';
import { dropStoredEntries } from './storedEntries';

const MAX_RECORD_LEAD_MS = 5 * MINUTE_MS;
/** With the 10 s tick, this keeps a heartbeat within the 60 s that the day boundary rule allows. */
export const MAX_RECORD_AGE_MS = 30 * SECOND_MS;

/** Validates a record from the gateway against the schema and the clock. */
function parseLiveRecord(rawRecord: unknown, now: EpochMs): FeedRecordParseResult {
  const result = parseFeedRecord(rawRecord);
  if (result.record === null || result.record.recordedAt - now <= MAX_RECORD_LEAD_MS) return result;
  return {
    record: null,
    rejectionReason: `serverTime ${result.record.serverTime} is more than 5 minutes ahead of the clock`,
  };
}

/** An update that changes no figure and sets or clears the account's `feedIssue`. */
export function createFeedIssueUpdate(
  previous: AccountDocument,
  feedError: AccountUpdate['feedError'],
): AccountUpdate {
  return {
    previous,
    account: { ...previous.data, feedIssue: feedError?.kind ?? null },
    events: [],
    closedTrades: [],
    balanceOperations: [],
    equityPoints: [],
    performance: null,
    feedError,
  };
}

function findStaleError(syncedAt: EpochMs, now: EpochMs): AccountUpdate['feedError'] {
  if (now - syncedAt <= MAX_RECORD_AGE_MS) return null;
  return {
    kind: 'stale',
    cause: `The last applied record dates from ${new Date(syncedAt).toISOString()}`,
  };
}

/**
 * `rawRecord` is undefined if the gateway returned none for the account's login.
 * `applyRecord` receives it validated and deduplicated, and decides the account's next state.
 */
export async function planAccountUpdate(
  firestore: Firestore,
  previous: AccountDocument,
  rawRecord: unknown,
  now: EpochMs,
  applyRecord = applyFeedRecord,
): Promise<AccountUpdate> {
  if (rawRecord === undefined) {
    return createFeedIssueUpdate(previous, {
      kind: 'missing',
      cause: 'The gateway returned no record for the login',
    });
  }
  const parsed = parseLiveRecord(rawRecord, now);
  if (parsed.record === null)
    return createFeedIssueUpdate(previous, { kind: 'rejected', cause: parsed.rejectionReason });

  const record = await dropStoredEntries(firestore, previous, parsed.record);
  const result = applyRecord(previous.data, record);
  switch (result.outcome) {
    case 'rejected':
      return createFeedIssueUpdate(previous, { kind: 'rejected', cause: result.reason });
    case 'ignored':
      return createFeedIssueUpdate(previous, findStaleError(previous.data.lastSyncAt ?? 0, now));
    case 'applied': {
      const feedError = findStaleError(record.recordedAt, now);
      const account = {
        ...result.account,
        feedIssue: feedError?.kind ?? null,
        lastSyncAt: Math.min(now, record.recordedAt),
      };
      return {
        ...(await createAccountUpdate(firestore, previous, record, { ...result, account })),
        feedError,
      };
    }
  }
}
