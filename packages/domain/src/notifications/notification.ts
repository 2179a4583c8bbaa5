import type { WarningRule, LossRule } from '../accounts/account';
import type { Phase } from '../accounts/phases';
import type { PayoutStatus } from '../payouts/payout';
import type { EpochMs } from '../time/durations';

export const NOTIFICATION_TYPES = [
  'phase_passed',
  'account_failed',
  'account_ready',
  'payout_status',
  'ticket_reply',
  'rule_warning',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** A trader is not notified of their own request, which is confirmed by e-mail. */
export type NotifiedPayoutStatus = Exclude<PayoutStatus, 'requested'>;

/** What happened; the server derives a notification's title and body from it. */
export type NotificationEvent =
  | { type: 'phase_passed'; phase: Phase; nextPhase: Phase }
  | { type: 'account_failed'; rule: LossRule }
  | { type: 'account_ready'; phase: Phase; cause: 'provisioned' | 'reinstated' | 'resumed' }
  | { type: 'payout_status'; status: NotifiedPayoutStatus }
  | { type: 'ticket_reply' }
  | { type: 'rule_warning'; rule: WarningRule };

/** `notifications/{id}`. `title` and `body` also appear on the lock screen, so they hold no amounts. */
export interface UserNotification {
  id: string;
  userId: string;
  type: NotificationType;
  /** A payout id for `payout_status`, a ticket id for `ticket_reply`, otherwise an account id. */
  targetId: string;
  title: string;
  body: string;
  createdAt: EpochMs;
  readAt: EpochMs | null;
}
