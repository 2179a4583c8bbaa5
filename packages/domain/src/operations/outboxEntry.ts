import type { Phase } from '../accounts/phases';
import type { EpochMs } from '../time/durations';

/** A side effect. It holds identifiers only: its handler reads the current state before it acts. */
export type OutboxCommand =
  | { type: 'provision_account'; accountId: string; phase: Phase }
  | { type: 'update_trading_access'; accountId: string; login: string }
  | { type: 'close_mt5_account'; accountId: string; login: string }
  | { type: 'disable_user'; userId: string }
  | { type: 'refund_order'; orderId: string }
  | { type: 'debit_payout'; payoutId: string }
  | { type: 'refund_payout'; payoutId: string }
  | { type: 'send_payout_mail'; payoutId: string }
  | { type: 'send_push'; notificationId: string };

/** `outbox/{id}` */
export interface OutboxEntry {
  id: string;
  userId: string | null;
  command: OutboxCommand;
  status: 'pending' | 'completed' | 'skipped' | 'failed';
  attemptCount: number;
  nextAttemptAt: EpochMs;
  lastError: string | null;
  createdAt: EpochMs;
}
