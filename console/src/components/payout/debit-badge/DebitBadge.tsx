import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../../../src/styles/tokens';
import { Badge } from '../../ui/badge/Badge';

const TONES_BY_DEBIT_STATUS: Record<Payout['debitStatus'], Tone> = {
  pending: 'warning',
  confirmed: 'profit',
  not_executed: 'neutral',
  refunded: 'neutral',
};

export function DebitBadge({ status }: { status: Payout['debitStatus'] }): ReactElement {
  const { t } = useTranslation('payouts');
  return <Badge label={t(`debitStatus.${status}`)} tone={TONES_BY_DEBIT_STATUS[status]} />;
}
