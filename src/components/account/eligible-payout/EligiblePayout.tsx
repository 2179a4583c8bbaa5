import { calculateEligiblePayout, type AccountState } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney, formatShortMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { getProfitColor } from '../../ui/money-text/MoneyText';

export function EligiblePayout({ account }: { account: AccountState }): ReactElement {
  const { t } = useTranslation('account');
  const eligibleCents = calculateEligiblePayout(account);
  return (
    <LabeledValue
      label={t('objective.eligiblePayout')}
      value={formatMoney(eligibleCents)}
      color={getProfitColor(eligibleCents)}
      description={t('objective.payoutShare', {
        split: formatBps(account.rules.profitSplitBps),
        amount: formatShortMoney(account.startBalanceCents),
      })}
    />
  );
}
