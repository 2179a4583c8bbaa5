import type {
  LossRule,
  NotificationEvent,
  NotifiedPayoutStatus,
  Phase,
  WarningRule,
} from '@phasecrest/domain';

/** Appears on the lock screen, so it holds no amount, account size or login. */
interface NotificationText {
  title: string;
  body: string;
}

const PHASE_NAMES: Record<Phase, string> = {
  phase1: 'Phase 1',
  phase2: 'Phase 2',
  funded: 'funded',
};

const LIMIT_NAMES: Record<LossRule, string> = {
  daily_loss: 'daily loss limit',
  max_drawdown: 'max drawdown limit',
};

const WARNING_TEXTS: Record<WarningRule, NotificationText> = {
  daily_loss: {
    title: 'Close to your daily loss limit',
    body: 'Most of today’s limit is used. Check your open trades.',
  },
  max_drawdown: {
    title: 'Close to your max drawdown',
    body: 'Most of your drawdown limit is used. Check your open trades.',
  },
  loss_alert: {
    title: 'Your loss alert was reached',
    body: 'Today’s loss has reached the alert that you set.',
  },
};

const PAYOUT_TEXTS: Record<NotifiedPayoutStatus, NotificationText> = {
  approved: { title: 'Payout approved', body: 'Your transfer is being prepared.' },
  paid: { title: 'Payout paid', body: 'Your transfer has been sent.' },
  rejected: { title: 'Payout rejected', body: 'Open the payout to see the reason.' },
};

function getAccountReadyText({
  phase,
  cause,
}: Extract<NotificationEvent, { type: 'account_ready' }>): NotificationText {
  switch (cause) {
    case 'provisioned':
      return {
        title: `Your ${PHASE_NAMES[phase]} account is ready`,
        body: 'Open it to get your MT5 login.',
      };
    case 'reinstated':
      return {
        title: 'Your account is reinstated',
        body: 'We reviewed the breach. You can trade again.',
      };
    case 'resumed':
      return { title: 'Your account is no longer on hold', body: 'Open it to continue.' };
  }
}

export function getNotificationText(event: NotificationEvent): NotificationText {
  switch (event.type) {
    case 'phase_passed':
      return {
        title: `You passed ${PHASE_NAMES[event.phase]}`,
        body: `Your ${PHASE_NAMES[event.nextPhase]} account is being prepared.`,
      };
    case 'account_failed':
      return {
        title: 'Your account has failed',
        body: `Equity reached the ${LIMIT_NAMES[event.rule]}. See the breach report.`,
      };
    case 'account_ready':
      return getAccountReadyText(event);
    case 'payout_status':
      return PAYOUT_TEXTS[event.status];
    case 'ticket_reply':
      return { title: 'Support replied', body: 'Open your ticket to read the reply.' };
    case 'rule_warning':
      return WARNING_TEXTS[event.rule];
  }
}
