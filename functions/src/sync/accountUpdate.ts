import {
  addClosedTrades,
  addEquitySample,
  createPerformance,
  EQUITY_RESOLUTIONS,
  getOpenBucketPoint,
  hasLateTrade,
  type AccountEvent,
  type BalanceOperation,
  type ClosedTrade,
  type EquityPoint,
  type FeedIssue,
  type FeedRecord,
  type Performance,
  type TradingAccount,
} from '@phasecrest/domain';
import { deepEqual } from 'fast-equals';
import type { Firestore } from 'firebase-admin/firestore';

import { loadPerformance } from './loadPerformance';
import type { AccountDocument } from './ShardCache';
import { addToTicketChecksum } from './storedEntries';
import { getAccountCollection } from '../database/collections';

/** Everything that one record changes. It commits atomically or not at all. */
export interface AccountUpdate {
  previous: AccountDocument;
  account: TradingAccount;
  events: AccountEvent[];
  closedTrades: ClosedTrade[];
  balanceOperations: BalanceOperation[];
  equityPoints: EquityPoint[];
  /** Null if no trade closed. `byDay` may lack the days on which none of `closedTrades` closed. */
  performance: Performance | null;
  feedError: { kind: FeedIssue; cause: string } | null;
}

type RecordResult = Pick<AccountUpdate, 'account' | 'events' | 'closedTrades'>;

/** These fields advance with every record. They are stored with a change but do not cause a write. */
export const POSITION_FIELDS: (keyof TradingAccount)[] = [
  'lastRecordAt',
  'lastSyncAt',
  'feedCursor',
];

function getFieldNames(account: TradingAccount): (keyof TradingAccount)[] {
  return Object.keys(account) as (keyof TradingAccount)[];
}

function isFieldChanged(
  previous: TradingAccount,
  next: TradingAccount,
  field: keyof TradingAccount,
): boolean {
  return !deepEqual(previous[field], next[field]) && !POSITION_FIELDS.includes(field);
}

export function getChangedFields(
  previous: TradingAccount,
  next: TradingAccount,
): (keyof TradingAccount)[] {
  return getFieldNames(next).filter((field) => isFieldChanged(previous, next, field));
}

export function hasChanges({ previous, account, balanceOperations }: AccountUpdate): boolean {
  // No heartbeat dates a flagged account, so it stores the time of every record.
  const isFlaggedWithNewRecord =
    account.feedIssue !== null && account.lastRecordAt !== previous.data.lastRecordAt;
  return (
    isFlaggedWithNewRecord ||
    balanceOperations.length > 0 ||
    getFieldNames(account).some((field) => isFieldChanged(previous.data, account, field))
  );
}

async function calculatePerformance(
  firestore: Firestore,
  account: TradingAccount,
  newTrades: ClosedTrade[],
): Promise<Performance> {
  const closeDays = newTrades.map(({ closeDay }) => closeDay);
  const performance = await loadPerformance(firestore, account, closeDays);
  if (!hasLateTrade(performance, newTrades)) return addClosedTrades(performance, newTrades);

  const storedTrades = await getAccountCollection(firestore, account.id, 'trades')
    .where('phase', '==', account.phase)
    .get();
  return addClosedTrades(createPerformance(), [
    ...storedTrades.docs.map((snapshot) => snapshot.data()),
    ...newTrades,
  ]);
}

/** Samples equity when it changes and once per server day. The end of a phase ends every bucket. */
function sampleEquity(
  previous: TradingAccount,
  next: TradingAccount,
  record: FeedRecord,
): Pick<AccountUpdate, 'equityPoints'> & Pick<TradingAccount, 'openEquityBuckets'> {
  const hasPhaseEnded = next.status === 'passed' || next.status === 'failed';
  const isSameSample =
    previous.openEquityBuckets?.last.equityCents === next.equityCents &&
    previous.serverDay === next.serverDay;
  if (isSameSample && !hasPhaseEnded)
    return { openEquityBuckets: previous.openEquityBuckets, equityPoints: [] };

  const sample = { at: record.recordedAt, equityCents: record.equityCents };
  const { openBuckets, endedPoints } = addEquitySample(previous.openEquityBuckets, sample);
  if (!hasPhaseEnded) return { openEquityBuckets: openBuckets, equityPoints: endedPoints };
  const finalPoints = EQUITY_RESOLUTIONS.map((resolution) =>
    getOpenBucketPoint(openBuckets, resolution),
  );
  return { openEquityBuckets: null, equityPoints: [...endedPoints, ...finalPoints] };
}

/** Extends the rule engine's `result` for a deduplicated `record` with statistics, chart and feed progress. */
export async function createAccountUpdate(
  firestore: Firestore,
  previous: AccountDocument,
  record: FeedRecord,
  { account, events, closedTrades }: RecordResult,
): Promise<AccountUpdate> {
  const { openEquityBuckets, equityPoints } = sampleEquity(previous.data, account, record);
  return {
    previous,
    account: {
      ...account,
      openEquityBuckets,
      feedCursor: record.cursor,
      ticketChecksum: addToTicketChecksum(
        account.ticketChecksum,
        closedTrades.map(({ ticket }) => ticket),
      ),
      lastTradeClosedAt: closedTrades.reduce(
        (latest, trade) => Math.max(latest ?? 0, trade.closeTime),
        account.lastTradeClosedAt,
      ),
    },
    events,
    closedTrades,
    balanceOperations: record.balanceOperations,
    equityPoints,
    performance:
      closedTrades.length === 0
        ? null
        : await calculatePerformance(firestore, account, closedTrades),
    feedError: null,
  };
}
