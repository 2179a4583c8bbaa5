import {
  createAccountState,
  createSyncProgress,
  type OpenTrade,
  type TradingAccount,
} from '@phasecrest/domain';

import { TWO_STEP_RULES } from '../../../../packages/domain/src/testing/feedFixtures';

/** An active 2-step 10,000 account in Phase 1, with limits of 5% and 10%, synced just now. */
export function createTradingAccount(overrides: Partial<TradingAccount> = {}): TradingAccount {
  return {
    ...createAccountState(overrides.rules ?? TWO_STEP_RULES, 'phase1'),
    ...createSyncProgress(),
    id: 'account-1',
    userId: 'user-1',
    orderId: 'order-1',
    productId: 'two_step_10000',
    termsVersion: 1,
    status: 'active',
    platform: 'MT5',
    login: '5104417',
    server: 'Phasecrest-Server',
    suspension: null,
    fundedAt: null,
    lastPayoutPaidAt: null,
    openPayoutId: null,
    syncBucket: 0,
    lastSyncAt: Date.now(),
    createdAt: Date.now(),
    revisedAt: Date.now(),
    ...overrides,
  };
}

export function createOpenTrade(overrides: Partial<OpenTrade> = {}): OpenTrade {
  return {
    ticket: '1',
    symbol: 'XAUUSD',
    side: 'buy',
    lots: 0.4,
    openTime: Date.parse('2027-01-08T10:00:00Z'),
    openDay: '2027-01-08',
    openPrice: 2684.1,
    profitCents: 0,
    commissionCents: 0,
    swapCents: 0,
    ...overrides,
  };
}
