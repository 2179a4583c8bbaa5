import type { AccountStatus } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../styles/tokens';
import { Badge } from '../../ui/badge/Badge';

const TONES_BY_STATUS: Record<AccountStatus, Tone> = {
  pending: 'info',
  active: 'profit',
  passed: 'profit',
  failed: 'loss',
  suspended: 'warning',
};

export function AccountStatusBadge({ status }: { status: AccountStatus }): ReactElement {
  const { t } = useTranslation('account');
  return <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
