import type { FeedRecord } from './feedRecord';
import type { ClosedTrade, OpenTrade } from '../accounts/trade';
import { getServerDay } from '../time/serverTime';

export interface RecordTrades {
  openTrades: OpenTrade[];
  closedTrades: ClosedTrade[];
}

/** Splits a record's trades by state and assigns their server days. */
export function partitionTrades(record: FeedRecord, previousOpenTrades: OpenTrade[]): RecordTrades {
  const openDaysByTicket = new Map(
    previousOpenTrades.map((trade) => [trade.ticket, trade.openDay]),
  );
  const openTrades: OpenTrade[] = [];
  const closedTrades: ClosedTrade[] = [];
  for (const { closeTime, closePrice, ...trade } of record.trades) {
    const openDay =
      openDaysByTicket.get(trade.ticket) ?? getServerDay(trade.openTime, record.utcOffsetMinutes);
    if (closeTime === null) {
      openTrades.push({ openDay, ...trade });
    } else {
      const closeDay = getServerDay(closeTime, record.utcOffsetMinutes);
      closedTrades.push({ openDay, closeTime, closeDay, closePrice, ...trade });
    }
  }
  return { openTrades, closedTrades };
}
