import type { DayStart, LossRule } from './account';
import type { Phase } from './phases';
import type { ClosedTrade, OpenTrade } from './trade';
import type { EquityPoint } from '../equity/equityPoint';
import { createPerformance, type Performance } from '../statistics/performance';
import type { EpochMs } from '../time/durations';

/** The fields that every document below `accounts/{accountId}` has. */
export interface PhaseScope {
  userId: string;
  accountId: string;
  phase: Phase;
}

/** `accounts/{accountId}/phaseRecords/{phase}` */
export interface PhaseRecord extends PhaseScope {
  /** Null until the phase's MT5 login exists. */
  login: string | null;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
  result: 'in_progress' | 'passed' | 'failed';
  /** The account's figures when the phase ended. Null while it is in progress. */
  finalFigures: { balanceCents: number; equityCents: number; tradingDays: number } | null;
  performance: Performance;
}

/** `accounts/{accountId}/trades/{id}` */
export interface TradeDocument extends PhaseScope, ClosedTrade {}

/** `accounts/{accountId}/equityPoints/{id}` */
export interface EquityPointDocument extends PhaseScope, EquityPoint {}

export interface BalanceOperation {
  id: string;
  operationTime: EpochMs;
  amountCents: number;
}

/** `accounts/{accountId}/balanceOperations/{id}` */
export interface BalanceOperationDocument extends PhaseScope, BalanceOperation {}

export interface BreachEvidence extends DayStart {
  rule: LossRule;
  limitCents: number;
  thresholdCents: number;
  equityCents: number;
  balanceCents: number;
  /** ISO 8601 with the MT5 server's offset, as the record gave it. */
  serverTime: string;
  breachedAt: EpochMs;
  openTrades: OpenTrade[];
}

export interface BreachDecision {
  outcome: 'upheld' | 'reinstated';
  reason: string;
  decidedAt: EpochMs;
}

/** `accounts/{accountId}/breaches/{id}`; ids count up from "1". */
export interface Breach extends PhaseScope, BreachEvidence {
  id: string;
  reviewTicketId: string | null;
  decision: BreachDecision | null;
}

export function createPhaseRecord(scope: PhaseScope, startedAt: EpochMs): PhaseRecord {
  return {
    ...scope,
    login: null,
    startedAt,
    endedAt: null,
    result: 'in_progress',
    finalFigures: null,
    performance: createPerformance(),
  };
}
