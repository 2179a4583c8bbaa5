import {
  findPayoutBlocker,
  getNextPayoutAt,
  SECOND_MS,
  type TradingAccount,
} from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../formatting/dates';
import { useCurrentTime } from '../useCurrentTime';
import { useDataUpdatedAt } from '../useDataUpdatedAt';
import { useIsOnline } from '../useIsOnline';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the trader's text for why `account` cannot request a payout now, or null if it can. */
export function useRequestDisabledReason(account: TradingAccount): string | null {
  const { t } = useTranslation(['payout', 'errors']);
  const isOnline = useIsOnline();
  const dataUpdatedAt = useDataUpdatedAt(account);
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  if (!isOnline) return t('blocked.offline');

  const blocker = findPayoutBlocker(account, dataUpdatedAt, now);
  if (blocker === null) return null;
  if (account.status === 'suspended') return t('blocked.onHold');
  if (blocker === 'payout_too_early')
    return t('blocked.until', { time: formatDateTime(getNextPayoutAt(account)) });
  return t(`errors:${blocker}`);
}
