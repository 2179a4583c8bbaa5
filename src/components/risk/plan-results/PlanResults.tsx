import type { LossPlan, RiskPlan, WinPlan } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { formatCount } from '../../../formatting/numbers';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { TradeCount } from '../trade-count/TradeCount';

const MAX_WARNING_LOSS_COUNT = 2;

function getLossTone(lossCount: number): 'accent' | 'warning' | 'loss' {
  if (lossCount === 0) return 'loss';
  return lossCount <= MAX_WARNING_LOSS_COUNT ? 'warning' : 'accent';
}

function LossCount({ plan, maxLossCount }: { plan: LossPlan; maxLossCount: number }): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'losses' });
  const { rule, lossCount, remainingLossCents } = plan;
  const amount = formatMoney(remainingLossCents);

  if (lossCount > maxLossCount) {
    return (
      <TradeCount
        label={t(rule)}
        tradeCount={lossCount}
        tone="neutral"
        description={t(`fartherLimit.${rule}`, { amount })}
      />
    );
  }
  return (
    <TradeCount
      label={t(rule)}
      tradeCount={lossCount}
      tone={getLossTone(lossCount)}
      description={t(lossCount === 0 ? 'noneFit' : 'description', {
        amount,
        lossCount: formatCount(lossCount + 1),
      })}
    />
  );
}

function WinCount({ plan }: { plan: WinPlan }): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'wins' });
  const { goal, winCount, remainingProfitCents, remainingTradingDays, payoutPerWinCents } = plan;
  const sentences = [
    winCount === 0 ? t('reached') : t('remaining', { amount: formatMoney(remainingProfitCents) }),
  ];
  if (remainingTradingDays > 0) sentences.push(t('tradingDays', { count: remainingTradingDays }));
  if (winCount === 0 && payoutPerWinCents !== null) {
    sentences.push(t('payoutPerWin', { amount: formatMoney(payoutPerWinCents) }));
  }
  return (
    <TradeCount
      label={t(goal)}
      tradeCount={winCount}
      tone="profit"
      description={sentences.join(' ')}
    />
  );
}

export function PlanResults({ plan }: { plan: RiskPlan }): ReactElement {
  const { t } = useTranslation('risk');
  return (
    <>
      <Card title={t('losses.title')}>
        {plan.lossPlans.map((lossPlan) => (
          <LossCount key={lossPlan.rule} plan={lossPlan} maxLossCount={plan.maxLossCount} />
        ))}
      </Card>
      <Card title={t('wins.title')}>
        <WinCount plan={plan.winPlan} />
      </Card>
      <AppText variant="caption" color="muted">
        {t('assumptions')}
      </AppText>
    </>
  );
}
