import type { Phase } from './phases';
import type { OpenTrade } from './trade';
import type { ChallengeRules } from '../catalog/product';
import type { OpenEquityBuckets } from '../equity/equityPoint';
import type { EpochMs } from '../time/durations';
import type { ServerDay } from '../time/serverTime';

export const ACCOUNT_STATUSES = ['pending', 'active', 'passed', 'failed', 'suspended'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];
export const LIVE_ACCOUNT_STATUSES = ACCOUNT_STATUSES.filter((status) => status !== 'failed');

export type LossRule = 'daily_loss' | 'max_drawdown';
export type WarningRule = LossRule | 'loss_alert';
export type FeedIssue = 'missing' | 'rejected' | 'stale';

/** The equity that the daily loss is measured from, and its origin. */
export interface DayStart {
  dayStartEquityCents: number;
  isDayStartEstimated: boolean;
  /** Whether the day start is the equity at a reinstatement instead of that at 00:00. */
  isDayStartFromReinstatement: boolean;
  /** The part of `dayStartEquityCents` that later balance operations added. */
  dayStartAdjustmentCents: number;
}

/** The figures that start again with each phase. */
export interface PhaseFigures extends DayStart {
  balanceCents: number;
  equityCents: number;
  highWatermarkCents: number;
  tradingDays: number;
  /** Sorted and space-separated. With an array, a shard's load time would grow with its history. */
  tradingDates: string;
  openTrades: OpenTrade[];
  /** `serverTime` of the last applied record. Null, like the next two fields, before the first. */
  lastRecordAt: EpochMs | null;
  serverDay: ServerDay | null;
  nextResetAt: EpochMs | null;
  utcOffsetMinutes: number;
  lastWarningDays: Partial<Record<WarningRule, ServerDay>>;
}

/** Net profit of the trades closed in the latest server month that has one, across phases. */
export interface MonthlyResult {
  /** `YYYY-MM` */
  period: string;
  netProfitCents: number;
}

/** The part of an account that the rule engine reads and writes. */
export interface AccountState extends PhaseFigures {
  rules: ChallengeRules;
  /** A `passed` account keeps the passed phase, its login and its figures until the next login exists. */
  phase: Phase;
  status: AccountStatus;
  login: string | null;
  startBalanceCents: number;
  /** The trader's personal daily loss alert. */
  lossAlertCents: number | null;
  /** The latest breach document has the id `String(breachCount)`. */
  breachCount: number;
  monthlyResult: MonthlyResult | null;
}

/** What the sync stores per phase to resume reading the feed. */
export interface SyncProgress {
  feedCursor: string | null;
  feedIssue: FeedIssue | null;
  /** When the stored figures were current. `getDataUpdatedAt` also considers the shard heartbeat. */
  lastSyncAt: EpochMs | null;
  lastTradeClosedAt: EpochMs | null;
  /** Order-independent checksum of the stored tickets; identifies a repeated full history without reads. */
  ticketChecksum: number;
  openEquityBuckets: OpenEquityBuckets | null;
}

export interface Suspension {
  cause: 'operator' | 'refund' | 'chargeback' | 'deletion';
  /** The operator's text, shown to the trader. Null for the other causes. */
  reason: string | null;
  previousStatus: 'pending' | 'active' | 'passed';
  suspendedAt: EpochMs;
}

/** `accounts/{id}` */
export interface TradingAccount extends AccountState, SyncProgress {
  id: string;
  userId: string;
  orderId: string;
  productId: string;
  termsVersion: number;
  platform: 'MT5';
  server: string | null;
  suspension: Suspension | null;
  fundedAt: EpochMs | null;
  lastPayoutPaidAt: EpochMs | null;
  /** The `requested` or `approved` payout, if any. */
  openPayoutId: string | null;
  /** Fixed hash bucket in `[0, SYNC_BUCKET_COUNT)` that assigns the account to a shard. */
  syncBucket: number;
  createdAt: EpochMs;
  /** Time of the last write outside the sync. */
  revisedAt: EpochMs;
}

export function createPhaseFigures(startBalanceCents: number): PhaseFigures {
  return {
    balanceCents: startBalanceCents,
    equityCents: startBalanceCents,
    dayStartEquityCents: startBalanceCents,
    isDayStartEstimated: false,
    isDayStartFromReinstatement: false,
    dayStartAdjustmentCents: 0,
    highWatermarkCents: startBalanceCents,
    tradingDays: 0,
    tradingDates: '',
    openTrades: [],
    lastRecordAt: null,
    serverDay: null,
    nextResetAt: null,
    utcOffsetMinutes: 0,
    lastWarningDays: {},
  };
}

export function createSyncProgress(): SyncProgress {
  return {
    feedCursor: null,
    feedIssue: null,
    lastSyncAt: null,
    lastTradeClosedAt: null,
    ticketChecksum: 0,
    openEquityBuckets: null,
  };
}

/** Creates the state of a `pending` account that has no login yet. */
export function createAccountState(rules: ChallengeRules, phase: Phase): AccountState {
  return {
    ...createPhaseFigures(rules.sizeCents),
    rules,
    phase,
    status: 'pending',
    login: null,
    startBalanceCents: rules.sizeCents,
    lossAlertCents: null,
    breachCount: 0,
    monthlyResult: null,
  };
}
