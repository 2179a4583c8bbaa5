import type { AccountState } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ObjectiveBar } from './ObjectiveBar';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

/** Shows only the count when the account's phase has no minimum of trading days. */
export function TradingDaysBar({ account }: { account: AccountState }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'objective' });
  const { phase, tradingDays } = account;
  const { minTradingDays } = account.rules;
  if (phase === 'funded' || minTradingDays === 0) {
    return <LabeledValue label={t('tradingDays')} value={tradingDays} />;
  }

  return (
    <ObjectiveBar
      label={t('tradingDays')}
      valueText={t('progress', {
        current: Math.min(tradingDays, minTradingDays),
        total: minTradingDays,
      })}
      caption={
        tradingDays < minTradingDays
          ? t('tradingDayDefinition')
          : t('tradingDaysMet', { count: tradingDays })
      }
      fraction={tradingDays / minTradingDays}
      tone="profit"
    />
  );
}
