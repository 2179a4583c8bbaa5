import { createAccountState, type AccountState } from '../accounts/account';
import type { ChallengeRules } from '../catalog/product';
import { replayRecords } from '../feed/replay';

export const LOGIN = '700100';

export const TWO_STEP_RULES: ChallengeRules = {
  type: 'two_step',
  sizeCents: 1_000_000,
  profitTargetBps: [800, 500],
  dailyLossBps: 500,
  maxDrawdownBps: 1000,
  minTradingDays: 4,
  profitSplitBps: 8000,
};

/** An active 2-step 10,000 account in Phase 1, with limits of 5% and 10%. */
export function createActiveAccount(overrides: Partial<AccountState> = {}): AccountState {
  return {
    ...createAccountState(overrides.rules ?? TWO_STEP_RULES, 'phase1'),
    status: 'active',
    login: LOGIN,
    ...overrides,
  };
}

/** A time in March 2027 on a server at UTC+2. */
export function createServerTime(dayOfMonth: number, time = '12:00:00'): string {
  return `2027-03-${String(dayOfMonth).padStart(2, '0')}T${time}+02:00`;
}

export function createOpenTrade(
  ticket: number | string,
  dayOfMonth: number,
  profit: number,
  overrides: object = {},
) {
  const openTime = createServerTime(dayOfMonth, '08:00:00');
  return {
    ticket,
    symbol: 'GBPUSD',
    side: 'buy',
    lots: 0.5,
    openTime,
    openPrice: 1.27,
    profit,
    ...overrides,
  };
}

export function createClosedTrade(
  ticket: number | string,
  dayOfMonth: number,
  profit: number,
  overrides: object = {},
) {
  const closeTime = createServerTime(dayOfMonth, '11:00:00');
  return {
    ...createOpenTrade(ticket, dayOfMonth, profit),
    closeTime,
    closePrice: 1.28,
    ...overrides,
  };
}

/** `equity` defaults to `balance`, which defaults to 10,000. */
export function createRecord(serverTime: string, fields: Record<string, unknown> = {}) {
  const balance = fields.balance ?? 10_000;
  return { login: LOGIN, balance, equity: balance, trades: [], serverTime, ...fields };
}

export function replayFeed(records: unknown[], overrides: Partial<AccountState> = {}) {
  return replayRecords(createActiveAccount(overrides), records);
}
