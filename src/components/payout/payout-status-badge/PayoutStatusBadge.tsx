import type { PayoutStatus } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../styles/tokens';
import { Badge } from '../../ui/badge/Badge';

const TONES_BY_STATUS: Record<PayoutStatus, Tone> = {
  requested: 'warning',
  approved: 'info',
  paid: 'profit',
  rejected: 'loss',
};

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactElement {
  const { t } = useTranslation('payout');
  return <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
