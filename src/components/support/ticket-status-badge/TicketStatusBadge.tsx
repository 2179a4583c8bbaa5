import type { TicketStatus } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../styles/tokens';
import { Badge } from '../../ui/badge/Badge';

const TONES_BY_STATUS: Record<TicketStatus, Tone> = {
  open: 'info',
  answered: 'profit',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation('support');
  return <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
