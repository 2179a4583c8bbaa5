import {
  calculateFloatingProfit,
  calculateUnlistedProfit,
  parseUtcOffsetMinutes,
  sortByLargestLoss,
  type BreachEvidence,
  type OpenTrade,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatServerTime } from '../../../../../src/formatting/dates';
import { formatSignedMoney } from '../../../../../src/formatting/money';
import { formatLots, formatQuote } from '../../../../../src/formatting/numbers';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { Notice } from '../../ui/notice/Notice';
import { Table } from '../../ui/table/Table';
import { Text } from '../../ui/text/Text';

function OpenTradesTable({ evidence }: { evidence: BreachEvidence }): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'trades' });

  function renderTrade({
    symbol,
    side,
    lots,
    openPrice,
    ticket,
    openTime,
  }: OpenTrade): ReactElement {
    const time = formatServerTime(openTime, parseUtcOffsetMinutes(evidence.serverTime));
    return (
      <>
        <div>
          <strong>{symbol}</strong>{' '}
          {t(side, { lots: formatLots(lots), price: formatQuote(openPrice) })}
        </div>
        <Text variant="caption">{t('details', { ticket, time })}</Text>
      </>
    );
  }

  return (
    <Table
      label={t('title')}
      items={sortByLargestLoss(evidence.openTrades)}
      getItemKey={({ ticket }) => ticket}
      columns={[
        { header: t('title'), renderCell: renderTrade },
        {
          header: t('profit'),
          align: 'end',
          renderCell: (trade) => <MoneyText cents={calculateFloatingProfit(trade)} isSigned />,
        },
      ]}
    />
  );
}

export function BreachTrades({ evidence }: { evidence: BreachEvidence }): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'trades' });
  const hasOpenTrades = evidence.openTrades.length > 0;
  const unlistedProfitCents = calculateUnlistedProfit(evidence);
  if (!hasOpenTrades && unlistedProfitCents === 0) {
    return <Text variant="secondary">{t('empty')}</Text>;
  }
  return (
    <>
      {hasOpenTrades && <OpenTradesTable evidence={evidence} />}
      {unlistedProfitCents !== 0 && (
        <Notice
          tone="warning"
          message={t('unlisted', { amount: formatSignedMoney(unlistedProfitCents) })}
        />
      )}
    </>
  );
}
