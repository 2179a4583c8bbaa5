import { MINUTE_MS, type EpochMs, type RawFeedRecord, type TradeSide } from '@phasecrest/domain';
import { round } from 'es-toolkit';

export const SERVER_UTC_OFFSET_MINUTES = 120;
const SERVER_UTC_OFFSET = '+02:00';

/** `contractSize` is the profit in dollars of one lot when the price rises by 1. */
export const INSTRUMENTS = {
  EURUSD: { price: 1.0852, contractSize: 100_000, digitCount: 5 },
  GBPUSD: { price: 1.2714, contractSize: 100_000, digitCount: 5 },
  AUDUSD: { price: 0.6591, contractSize: 100_000, digitCount: 5 },
  XAUUSD: { price: 2648.3, contractSize: 100, digitCount: 2 },
  US100: { price: 21_140, contractSize: 10, digitCount: 1 },
};
export type InstrumentSymbol = keyof typeof INSTRUMENTS;

export interface FakeTrade {
  ticket: string;
  symbol: string;
  side: TradeSide;
  lots: number;
  openTime: EpochMs;
  closeTime: EpochMs | null;
  openPrice: number;
  profitCents: number;
  commissionCents: number;
  swapCents: number;
}

/** An unknown symbol is priced like EURUSD. */
export function getInstrument(symbol: string): (typeof INSTRUMENTS)[InstrumentSymbol] {
  return INSTRUMENTS[symbol as InstrumentSymbol] ?? INSTRUMENTS.EURUSD;
}

export function formatServerTime(time: EpochMs): string {
  const wallClockTime = new Date(time + SERVER_UTC_OFFSET_MINUTES * MINUTE_MS);
  return wallClockTime.toISOString().replace('Z', SERVER_UTC_OFFSET);
}

/** Derives the price from the profit, so that the two agree. */
function calculateClosePrice({ symbol, side, lots, openPrice, profitCents }: FakeTrade): number {
  const { contractSize, digitCount } = getInstrument(symbol);
  const priceChange = profitCents / 100 / (lots * contractSize);
  return round(side === 'buy' ? openPrice + priceChange : openPrice - priceChange, digitCount);
}

export function toRawTrade(trade: FakeTrade): RawFeedRecord['trades'][number] {
  return {
    ticket: trade.ticket,
    symbol: trade.symbol,
    side: trade.side,
    lots: trade.lots,
    openTime: formatServerTime(trade.openTime),
    closeTime: trade.closeTime === null ? null : formatServerTime(trade.closeTime),
    openPrice: trade.openPrice,
    closePrice: trade.closeTime === null ? null : calculateClosePrice(trade),
    profit: trade.profitCents / 100,
    commission: trade.commissionCents / 100,
    swap: trade.swapCents / 100,
  };
}
