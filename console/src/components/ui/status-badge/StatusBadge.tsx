import type {
  AccountStatus,
  OrderStatus,
  PayoutStatus,
  PhaseRecord,
  TicketStatus,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../../../src/styles/tokens';
import { Badge } from '../badge/Badge';

type Status = AccountStatus | OrderStatus | PayoutStatus | TicketStatus | PhaseRecord['result'];

export const TONES_BY_STATUS: Record<Status, Tone> = {
  active: 'profit',
  answered: 'profit',
  approved: 'info',
  closed: 'neutral',
  failed: 'loss',
  in_progress: 'accent',
  open: 'warning',
  paid: 'profit',
  passed: 'profit',
  pending: 'info',
  refunded: 'neutral',
  rejected: 'loss',
  requested: 'warning',
  suspended: 'warning',
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
