import type { BalanceOperation } from '@phasecrest/domain';
import { pick } from 'es-toolkit';

import type { CloseOptions, TradeOptions } from './FakeMt5Account';
import type { FakeMt5Gateway, FeedMode } from './FakeMt5Gateway';
import type { FakeTrade } from './fakeTrade';
import type { Feed, PlaybackOptions } from './FeedPlayer';
import type { Mt5Gateway } from '../../../functions/src/adapters/mt5Gateway';
import type { Fault } from '../FaultQueue';

interface AccountSnapshot {
  phase: string;
  password: string;
  investorPassword: string;
  balanceCents: number;
  equityCents: number;
  isTradingEnabled: boolean;
  isClosed: boolean;
  openTrades: FakeTrade[];
  closedTrades: FakeTrade[];
  balanceOperations: BalanceOperation[];
}

/** A control that changes a login also stops the feed that plays on it. */
export interface Mt5Controls {
  listLogins(): string[];
  getAccount(login: string): AccountSnapshot;
  /** Returns the ticket. */
  openTrade(login: string, options?: TradeOptions): string;
  closeTrade(login: string, ticket: string, options?: CloseOptions): void;
  closeAllTrades(login: string): void;
  /** Opens and closes each trade. */
  addClosedTrades(login: string, trades: TradeOptions[]): void;
  /** Changes the profit of the first open trade, opening one if there is none. */
  setEquity(login: string, equityCents: number): void;
  setFeedMode(login: string, mode: FeedMode): void;
  /** The login's next read returns `rawRecords` unchanged, in place of its own record. */
  serveRawRecords(login: string, rawRecords: unknown[]): void;
  playFeed(login: string, feed: Feed, options?: PlaybackOptions): void;
  stopFeed(login: string): void;
  injectFault(fault: Fault<keyof Mt5Gateway>): void;
  clearFaults(match?: string): void;
}

export function createMt5Controls(gateway: FakeMt5Gateway): Mt5Controls {
  return {
    listLogins: () => [...gateway.accountsByLogin.keys()],
    getAccount(login) {
      const account = gateway.getAccount(login);
      return {
        ...pick(account.creation, ['phase', 'password', 'investorPassword']),
        ...pick(account, ['balanceCents', 'isTradingEnabled', 'isClosed']),
        ...pick(account, ['openTrades', 'closedTrades', 'balanceOperations']),
        equityCents: account.equityCents,
      };
    },
    openTrade: (login, options) => gateway.getIdleAccount(login).openTrade(options).ticket,
    closeTrade: (login, ticket, options) =>
      gateway.getIdleAccount(login).closeTrade(ticket, options),
    closeAllTrades: (login) => gateway.getIdleAccount(login).closeAllTrades(),
    addClosedTrades(login, trades) {
      const account = gateway.getIdleAccount(login);
      for (const trade of trades) account.closeTrade(account.openTrade(trade).ticket, trade);
    },
    setEquity: (login, equityCents) => gateway.getIdleAccount(login).setEquity(equityCents),
    setFeedMode(login, mode) {
      gateway.feedPlayer.stopFeed(login);
      gateway.feedModesByLogin.set(login, mode);
    },
    serveRawRecords(login, rawRecords) {
      gateway.feedPlayer.stopFeed(login);
      gateway.rawRecordsByLogin.set(login, rawRecords);
    },
    playFeed: (login, feed, options) =>
      gateway.feedPlayer.playFeed(gateway.getAccount(login), feed, options),
    stopFeed: (login) => gateway.feedPlayer.stopFeed(login),
    injectFault: (fault) => gateway.faults.addFault(fault),
    clearFaults: (match) => gateway.faults.clearFaults(match),
  };
}
