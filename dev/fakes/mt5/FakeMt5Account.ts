import type { BalanceOperation, EpochMs, RawFeedRecord } from '@phasecrest/domain';
import { sumBy } from 'es-toolkit';

import { formatServerTime, getInstrument, toRawTrade, type FakeTrade } from './fakeTrade';
import type { CreateAccountCommand } from '../../../functions/src/adapters/mt5Gateway';
import type { Clock } from '../../../functions/src/services';

const FIRST_TICKET = 48_200_001;

export type TradeOptions = Partial<FakeTrade>;
export type CloseOptions = Pick<TradeOptions, 'profitCents' | 'closeTime'>;

/** The ledger of one MT5 login. */
export class FakeMt5Account {
  balanceCents: number;
  isTradingEnabled = true;
  isClosed = false;
  openTrades: FakeTrade[] = [];
  readonly closedTrades: FakeTrade[] = [];
  readonly balanceOperations: BalanceOperation[] = [];
  private lastEventAt: EpochMs = 0;

  constructor(
    readonly login: string,
    readonly creation: CreateAccountCommand,
    private readonly clock: Clock,
  ) {
    this.balanceCents = creation.balanceCents;
  }

  get equityCents(): number {
    return (
      this.balanceCents + sumBy(this.openTrades, (trade) => trade.profitCents + trade.swapCents)
    );
  }

  openTrade(options: TradeOptions = {}): FakeTrade {
    if (!this.isTradingEnabled) throw new Error(`Trading is disabled for login ${this.login}`);
    const symbol = options.symbol ?? 'EURUSD';
    const trade: FakeTrade = {
      ticket: String(FIRST_TICKET + this.openTrades.length + this.closedTrades.length),
      symbol,
      side: 'buy',
      lots: 1,
      openTime: this.createTimestamp(),
      openPrice: getInstrument(symbol).price,
      profitCents: 0,
      commissionCents: 0,
      swapCents: 0,
      ...options,
      closeTime: null,
    };
    this.openTrades.push(trade);
    this.balanceCents += trade.commissionCents;
    return trade;
  }

  getOpenTrade(ticket: string): FakeTrade {
    const trade = this.openTrades.find((candidate) => candidate.ticket === ticket);
    if (trade === undefined) throw new Error(`Login ${this.login} has no open trade ${ticket}`);
    return trade;
  }

  closeTrade(ticket: string, options: CloseOptions = {}): void {
    const trade = this.getOpenTrade(ticket);
    trade.profitCents = options.profitCents ?? trade.profitCents;
    trade.closeTime = options.closeTime ?? this.createTimestamp();
    this.openTrades = this.openTrades.filter((candidate) => candidate !== trade);
    this.closedTrades.push(trade);
    this.balanceCents += trade.profitCents + trade.swapCents;
  }

  closeAllTrades(): void {
    for (const { ticket } of this.openTrades) this.closeTrade(ticket);
  }

  /** Changes the profit of the first open trade, opening one if there is none. */
  setEquity(equityCents: number): void {
    const trade = this.openTrades[0] ?? this.openTrade();
    trade.profitCents += equityCents - this.equityCents;
  }

  addBalanceOperation(id: string, amountCents: number): void {
    this.balanceOperations.push({ id, amountCents, operationTime: this.createTimestamp() });
    this.balanceCents += amountCents;
  }

  /** A cursor holds the numbers of closed trades and balance operations that its record covered. */
  createRecord(cursor: string | null): RawFeedRecord {
    const [tradeCount = 0, operationCount = 0] = cursor?.split(':').map(Number) ?? [];
    return {
      login: this.login,
      balance: this.balanceCents / 100,
      equity: this.equityCents / 100,
      trades: [...this.closedTrades.slice(tradeCount), ...this.openTrades].map(toRawTrade),
      balanceOperations: this.balanceOperations.slice(operationCount).map((operation) => ({
        id: operation.id,
        operationTime: formatServerTime(operation.operationTime),
        amount: operation.amountCents / 100,
      })),
      serverTime: formatServerTime(this.createTimestamp()),
      cursor: `${this.closedTrades.length}:${this.balanceOperations.length}`,
    };
  }

  /** Strictly increasing even under a fixed clock, since the sync ignores a record that is not later. */
  private createTimestamp(): EpochMs {
    this.lastEventAt = Math.max(this.clock.now(), this.lastEventAt + 1);
    return this.lastEventAt;
  }
}
