import {
  getBreachReviewStatus,
  parseUtcOffsetMinutes,
  type Breach,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './BreachReportCard.module.css';
import {
  formatDateTime,
  formatServerTime,
  formatUtcOffset,
} from '../../../../../src/formatting/dates';
import { useBreachEquitySeries } from '../../../hooks/useBreachEquitySeries';
import { Badge } from '../../ui/badge/Badge';
import { Card } from '../../ui/card/Card';
import { Stack } from '../../ui/layout/Layout';
import { Notice } from '../../ui/notice/Notice';
import { QueryView } from '../../ui/query-view/QueryView';
import { Text } from '../../ui/text/Text';
import { BreachActions } from '../breach-actions/BreachActions';
import { BreachCalculation } from '../breach-calculation/BreachCalculation';
import { BreachCurve } from '../breach-curve/BreachCurve';
import { BreachTrades } from '../breach-trades/BreachTrades';

const TONES_BY_STATUS = {
  not_requested: 'neutral',
  in_review: 'info',
  upheld: 'warning',
  reinstated: 'profit',
} as const;

interface BreachReportCardProps {
  account: TradingAccount;
  breach: Breach;
}

export function BreachReportCard({ account, breach }: BreachReportCardProps): ReactElement {
  const { t } = useTranslation(['breach', 'common']);
  const seriesQuery = useBreachEquitySeries(breach, account.startBalanceCents);
  const { rule, phase, breachedAt, decision } = breach;
  const utcOffsetMinutes = parseUtcOffsetMinutes(breach.serverTime);
  const status = getBreachReviewStatus(breach);

  return (
    <Card
      title={t('title')}
      accessory={<Badge tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} />}
    >
      {decision !== null && (
        <Notice
          tone={TONES_BY_STATUS[decision.outcome]}
          title={t(`decision.${decision.outcome}`, { time: formatDateTime(decision.decidedAt) })}
          message={decision.reason}
        />
      )}
      <BreachActions account={account} breach={breach} />
      <div className={styles.columns}>
        <Stack>
          <div className={styles.heading}>
            <strong>
              {t('heading', {
                rule: t(`common:lossRule.${rule}`),
                phase: t(`common:phase.${phase}`),
              })}
            </strong>
            <Text variant="secondary">
              {t('serverTime', {
                time: formatServerTime(breachedAt, utcOffsetMinutes),
                offset: formatUtcOffset(utcOffsetMinutes),
              })}
            </Text>
            <Text variant="secondary">{t('localTime', { time: formatDateTime(breachedAt) })}</Text>
          </div>
          <QueryView query={seriesQuery} skeletonHeight={158}>
            {(samples) => <BreachCurve samples={samples} thresholdCents={breach.thresholdCents} />}
          </QueryView>
        </Stack>
        <Stack>
          <BreachCalculation evidence={breach} rules={account.rules} />
        </Stack>
      </div>
      <BreachTrades evidence={breach} />
    </Card>
  );
}
