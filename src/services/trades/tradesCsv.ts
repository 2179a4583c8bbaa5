import { calculateNetProfit, type ClosedTrade, type EpochMs } from '@phasecrest/domain';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

/** Papa Parse's default pattern misses a formula that has a line break or leading spaces. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** `2027-01-08 14:30:00`, which spreadsheets read as a date. */
function formatUtcTime(time: EpochMs): string {
  return new Date(time).toISOString().slice(0, 19).replace('T', ' ');
}

/** Amounts are passed as numbers, so the minus sign of a loss is not escaped. */
export function formatTradesCsv(
  trades: ClosedTrade[],
  t: TFunction<['analysis', 'account']>,
): string {
  const columns: [header: string, getValue: (trade: ClosedTrade) => string | number | null][] = [
    [t('trade.ticket'), (trade) => trade.ticket],
    [t('trade.symbol'), (trade) => trade.symbol],
    [t('trade.side'), (trade) => t(`account:trade.side.${trade.side}`)],
    [t('trade.lots'), (trade) => trade.lots],
    [t('export.openTime'), (trade) => formatUtcTime(trade.openTime)],
    [t('export.closeTime'), (trade) => formatUtcTime(trade.closeTime)],
    [t('export.closeDay'), (trade) => trade.closeDay],
    [t('trade.openPrice'), (trade) => trade.openPrice],
    [t('trade.closePrice'), (trade) => trade.closePrice],
    [t('trade.profit'), (trade) => trade.profitCents / 100],
    [t('trade.commission'), (trade) => trade.commissionCents / 100],
    [t('trade.swap'), (trade) => trade.swapCents / 100],
    [t('trade.netProfit'), (trade) => calculateNetProfit(trade) / 100],
  ];
  return unparse(
    {
      fields: columns.map(([header]) => header),
      data: trades.map((trade) => columns.map(([, getValue]) => getValue(trade))),
    },
    { escapeFormulae: FORMULA_PATTERN },
  );
}
