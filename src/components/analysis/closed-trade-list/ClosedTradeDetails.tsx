import { calculateNetProfit, MINUTE_MS, type ClosedTrade } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../formatting/dates';
import { formatElapsedTime, formatTimeSpan } from '../../../formatting/durations';
import { formatSignedMoney } from '../../../formatting/money';
import { formatQuote } from '../../../formatting/numbers';
import { LabeledValueCard } from '../../ui/labeled-value/LabeledValueCard';
import { MoneyText } from '../../ui/money-text/MoneyText';

export function ClosedTradeDetails({ trade }: { trade: ClosedTrade }): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'trade' });
  const durationMs = trade.closeTime - trade.openTime;
  const formatDuration = durationMs < MINUTE_MS ? formatElapsedTime : formatTimeSpan;
  return (
    <LabeledValueCard
      rows={[
        { label: t('ticket'), value: trade.ticket },
        { label: t('openTime'), value: formatDateTime(trade.openTime), isFigure: false },
        { label: t('closeTime'), value: formatDateTime(trade.closeTime), isFigure: false },
        { label: t('duration'), value: formatDuration(durationMs), isFigure: false },
        { label: t('openPrice'), value: formatQuote(trade.openPrice) },
        { label: t('closePrice'), value: formatQuote(trade.closePrice) },
        { label: t('profit'), value: formatSignedMoney(trade.profitCents) },
        { label: t('commission'), value: formatSignedMoney(trade.commissionCents) },
        { label: t('swap'), value: formatSignedMoney(trade.swapCents) },
        { label: t('netProfit'), value: <MoneyText cents={calculateNetProfit(trade)} isSigned /> },
      ]}
    />
  );
}
