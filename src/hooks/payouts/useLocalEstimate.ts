import { estimateLocalAmount, findLocalCurrency, HOUR_MS } from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../formatting/dates';
import { formatLocalCurrency } from '../../formatting/localCurrency';
import { findExchangeRate } from '../../services/payouts/payouts';
import { useCurrentTime } from '../useCurrentTime';
import { useOneShotQuery } from '../useOneShotQuery';
import { useProfile } from '../useProfile';
import { useServices } from '../useServices';

/** Describes the amount in the currency of the trader's country. Null without a current rate. */
export function useLocalEstimate(amountCents: number | null): string | null {
  const { t } = useTranslation('payout');
  const { firestore } = useServices();
  const now = useCurrentTime(HOUR_MS);
  const { data: profile } = useProfile();
  const currency = profile === undefined ? null : findLocalCurrency(profile.country);
  const { data: rate } = useOneShotQuery({
    key: ['exchangeRate', currency],
    fetchData: () =>
      currency === null ? Promise.resolve(null) : findExchangeRate(firestore, currency),
  });
  if (amountCents === null || !rate) return null;

  const localAmount = estimateLocalAmount(amountCents, rate, now);
  if (localAmount === null) return null;
  return t('request.estimate', {
    amount: formatLocalCurrency(localAmount, rate.currency),
    date: formatShortDate(rate.updatedAt),
  });
}
