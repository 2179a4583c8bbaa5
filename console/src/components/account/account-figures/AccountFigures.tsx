import { calculateOpenProfit, calculateTodayProfit, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureTile } from '../../ui/figure-tile/FigureTile';
import { Columns } from '../../ui/layout/Layout';
import { MoneyText } from '../../ui/money-text/MoneyText';

export function AccountFigures({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('accounts');
  // Only an active account's figures follow the feed.
  const dayProfitLabel = t(
    account.status === 'active' ? 'figures.todayProfit' : 'figures.lastDayProfit',
  );
  return (
    <Columns>
      <FigureTile
        label={t('figures.equity')}
        value={<MoneyText cents={account.equityCents} />}
        isHighlighted
      />
      <FigureTile label={t('figures.balance')} value={<MoneyText cents={account.balanceCents} />} />
      <FigureTile
        label={t('figures.openProfit')}
        value={<MoneyText cents={calculateOpenProfit(account)} isSigned />}
      />
      <FigureTile
        label={dayProfitLabel}
        value={<MoneyText cents={calculateTodayProfit(account)} isSigned />}
      />
    </Columns>
  );
}
