import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UpdatedAgoLabel } from './UpdatedAgoLabel';
import { formatShortDateTime } from '../../../formatting/dates';
import { AppText } from '../../ui/app-text/AppText';

/** Dates the figures. Only an active account is synced, so the others show a fixed time. */
export function FreshnessLabel({ account }: { account: TradingAccount }): ReactElement | null {
  const { t } = useTranslation('home');
  if (account.status === 'active') return <UpdatedAgoLabel account={account} />;
  if (account.lastRecordAt === null) return null;
  return (
    <AppText variant="caption" color="muted">
      {t('freshness.asOf', { time: formatShortDateTime(account.lastRecordAt) })}
    </AppText>
  );
}
