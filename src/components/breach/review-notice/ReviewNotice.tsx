import type { Breach } from '@phasecrest/domain';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../formatting/dates';
import { useTicket } from '../../../hooks/support/ticketResources';
import { Notice } from '../../ui/notice/Notice';

const DECISION_APPEARANCES = {
  upheld: { tone: 'warning', icon: Scale },
  reinstated: { tone: 'profit', icon: ShieldCheck },
} as const;

function UndecidedReviewNotice({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'review' });
  const status = useTicket(ticketId).data?.status === 'answered' ? 'answered' : 'open';
  return <Notice icon={Scale} title={t(`${status}.title`)} message={t(`${status}.message`)} />;
}

export function ReviewNotice({ breach }: { breach: Breach }): ReactElement | null {
  const { t } = useTranslation('breach', { keyPrefix: 'review' });
  const { decision, reviewTicketId } = breach;
  if (decision !== null) {
    return (
      <Notice
        {...DECISION_APPEARANCES[decision.outcome]}
        title={t(decision.outcome, { date: formatDate(decision.decidedAt) })}
        message={decision.reason}
      />
    );
  }
  return reviewTicketId === null ? null : <UndecidedReviewNotice ticketId={reviewTicketId} />;
}
