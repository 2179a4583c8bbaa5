import {
  calculateUnlistedProfit,
  parseUtcOffsetMinutes,
  sortByLargestLoss,
  type BreachEvidence,
} from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatServerTime } from '../../../formatting/dates';
import { OpenTradeRow } from '../../account/open-trade-row/OpenTradeRow';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { MoneyText } from '../../ui/money-text/MoneyText';

const PAGE_SIZE = 20;

export function BreachTradesCard({ evidence }: { evidence: BreachEvidence }): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'trades' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const trades = sortByLargestLoss(evidence.openTrades);
  const unlistedProfitCents = calculateUnlistedProfit(evidence);
  const utcOffsetMinutes = parseUtcOffsetMinutes(evidence.serverTime);

  if (trades.length === 0 && unlistedProfitCents === 0) {
    return (
      <Card title={t('title')}>
        <AppText color="muted">{t('empty')}</AppText>
      </Card>
    );
  }
  return (
    <Card
      title={t('title')}
      accessory={
        <AppText variant="caption" color="muted">
          {t('timeZone')}
        </AppText>
      }
    >
      {trades.slice(0, visibleCount).map((trade) => (
        <View key={trade.ticket}>
          <OpenTradeRow trade={trade} />
          <AppText variant="caption" color="muted">
            {t('details', {
              ticket: trade.ticket,
              time: formatServerTime(trade.openTime, utcOffsetMinutes),
            })}
          </AppText>
        </View>
      ))}
      {trades.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {unlistedProfitCents !== 0 && (
        <LabeledValue
          label={t('unlisted')}
          value={<MoneyText cents={unlistedProfitCents} isSigned />}
          description={t('unlistedDescription')}
        />
      )}
    </Card>
  );
}
