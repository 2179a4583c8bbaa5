import {
  calculateFloatingProfit,
  calculateNetProfit,
  type ClosedTrade,
  type OpenTrade,
} from '@phasecrest/domain';
import { useTranslation } from 'react-i18next';

import { formatServerTime } from '../../../../../src/formatting/dates';
import { formatLots, formatQuote } from '../../../../../src/formatting/numbers';
import { MoneyText } from '../../ui/money-text/MoneyText';
import type { Column } from '../../ui/table/Table';
import { Text } from '../../ui/text/Text';

interface TradeColumns {
  openTradeColumns: Column<OpenTrade>[];
  closedTradeColumns: Column<ClosedTrade>[];
}

/** Times are on the MT5 server's clock, as in the trader's terminal. */
export function useTradeColumns(utcOffsetMinutes: number): TradeColumns {
  const { t } = useTranslation('accounts', { keyPrefix: 'trades' });
  const sharedColumns: Column<OpenTrade>[] = [
    { header: t('symbol'), renderCell: ({ symbol }) => <strong>{symbol}</strong> },
    {
      header: t('ticket'),
      renderCell: ({ ticket }) => (
        <Text variant="figure" tone="neutral">
          {ticket}
        </Text>
      ),
    },
    { header: t('side'), renderCell: ({ side }) => t(side) },
    {
      header: t('lots'),
      align: 'end',
      renderCell: ({ lots }) => <Text variant="figure">{formatLots(lots)}</Text>,
    },
    {
      header: t('openTime'),
      align: 'end',
      renderCell: ({ openTime }) => formatServerTime(openTime, utcOffsetMinutes),
    },
    {
      header: t('openPrice'),
      align: 'end',
      renderCell: ({ openPrice }) => <Text variant="figure">{formatQuote(openPrice)}</Text>,
    },
  ];
  return {
    openTradeColumns: [
      ...sharedColumns,
      {
        header: t('floatingProfit'),
        align: 'end',
        renderCell: (trade) => <MoneyText cents={calculateFloatingProfit(trade)} isSigned />,
      },
    ],
    closedTradeColumns: [
      ...sharedColumns,
      {
        header: t('closeTime'),
        align: 'end',
        renderCell: ({ closeTime }) => formatServerTime(closeTime, utcOffsetMinutes),
      },
      {
        header: t('closePrice'),
        align: 'end',
        renderCell: ({ closePrice }) => <Text variant="figure">{formatQuote(closePrice)}</Text>,
      },
      {
        header: t('netProfit'),
        align: 'end',
        renderCell: (trade) => <MoneyText cents={calculateNetProfit(trade)} isSigned />,
      },
    ],
  };
}
