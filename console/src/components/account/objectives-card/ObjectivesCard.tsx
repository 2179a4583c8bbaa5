import {
  calculateDailyLoss,
  calculateEligiblePayout,
  calculateMaxDrawdown,
  calculateProfitObjective,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ObjectiveProgress } from './ObjectiveProgress';
import styles from './ObjectivesCard.module.css';
import { formatMoney, formatShortMoney } from '../../../../../src/formatting/money';
import { Card } from '../../ui/card/Card';
import { Row } from '../../ui/layout/Layout';
import { MoneyText } from '../../ui/money-text/MoneyText';

const TONES_BY_LEVEL = { safe: 'accent', warning: 'warning', breached: 'loss' } as const;

export function ObjectivesCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const profit = calculateProfitObjective(account);
  const { minTradingDays } = account.rules;

  function formatProgress(currentCents: number, totalCents: number): string {
    return t('objectives.progress', {
      current: formatMoney(currentCents),
      total: formatShortMoney(totalCents),
    });
  }

  return (
    <Card title={t('objectives.title')}>
      <div className={styles.objectives}>
        {[calculateDailyLoss(account), calculateMaxDrawdown(account)].map((loss) => (
          <ObjectiveProgress
            key={loss.rule}
            label={t(`common:lossRule.${loss.rule}`)}
            progressText={formatProgress(loss.usedCents, loss.limitCents)}
            caption={t('objectives.threshold', { amount: formatMoney(loss.thresholdCents) })}
            fraction={loss.usedCents / loss.limitCents}
            tone={TONES_BY_LEVEL[loss.level]}
          />
        ))}
        {profit === null ? (
          <Row justify="space-between">
            <strong>{t('objectives.eligiblePayout')}</strong>
            <MoneyText cents={calculateEligiblePayout(account)} />
          </Row>
        ) : (
          <ObjectiveProgress
            label={t('common:rules.profitTarget')}
            progressText={formatProgress(profit.profitCents, profit.targetCents)}
            caption={t('objectives.targetBalance', {
              amount: formatMoney(profit.targetBalanceCents),
            })}
            fraction={profit.profitCents / profit.targetCents}
            tone="profit"
          />
        )}
        {profit !== null && minTradingDays > 0 && (
          <ObjectiveProgress
            label={t('objectives.tradingDays')}
            progressText={t('objectives.progress', {
              current: account.tradingDays,
              total: minTradingDays,
            })}
            caption={t('objectives.remainingDays', { count: profit.remainingTradingDays })}
            fraction={account.tradingDays / minTradingDays}
            tone="profit"
          />
        )}
      </div>
    </Card>
  );
}
