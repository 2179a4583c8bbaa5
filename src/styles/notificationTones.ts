import type { NotificationType } from '@phasecrest/domain';

import type { StatusTone } from './tokens';

export const NOTIFICATION_TONES: Record<NotificationType, StatusTone> = {
  phase_passed: 'profit',
  account_failed: 'loss',
  account_ready: 'profit',
  payout_status: 'info',
  ticket_reply: 'info',
  rule_warning: 'warning',
};
