import type { EpochMs } from '../time/durations';
import type { ServerDay } from '../time/serverTime';

export const TRADE_SIDES = ['buy', 'sell'] as const;
export type TradeSide = (typeof TRADE_SIDES)[number];

export interface OpenTrade {
  ticket: string;
  symbol: string;
  side: TradeSide;
  lots: number;
  openTime: EpochMs;
  /** The trading day: `openTime` at the offset of the record that first carried the trade. */
  openDay: ServerDay;
  openPrice: number;
  profitCents: number;
  commissionCents: number;
  swapCents: number;
}

export interface ClosedTrade extends OpenTrade {
  closeTime: EpochMs;
  closeDay: ServerDay;
  closePrice: number | null;
}

export type TradeSortKey = Pick<ClosedTrade, 'closeTime' | 'ticket'>;

export function calculateNetProfit(trade: OpenTrade): number {
  return trade.profitCents + trade.commissionCents + trade.swapCents;
}

/** An open trade's share of open P&L. Its commission is already in the balance. */
export function calculateFloatingProfit(trade: OpenTrade): number {
  return trade.profitCents + trade.swapCents;
}

/** Orders by close time, then by ticket. Comparing lengths first sorts ticket 9 before ticket 10. */
export function compareClosedTrades(left: TradeSortKey, right: TradeSortKey): number {
  if (left.closeTime !== right.closeTime) return left.closeTime - right.closeTime;
  if (left.ticket.length !== right.ticket.length) return left.ticket.length - right.ticket.length;
  return left.ticket.localeCompare(right.ticket, 'en');
}
