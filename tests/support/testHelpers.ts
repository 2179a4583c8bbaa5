import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  ChallengeProduct,
  TradingAccount,
} from '@phasecrest/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { createAccount, createProduct, passPhase, type AccountOptions } from './accountFixtures';
import { createControlClients, type FakeUrls } from '../../dev/fakes/controlClients';
import {
  getAccount,
  purchaseAccount,
  type FixtureContext,
  type ProvisionedAccount,
} from '../../dev/fixtures/accounts';
import { drainOutbox } from '../../dev/fixtures/drainOutbox';
import {
  createOperator,
  createTrader,
  type TestUser,
  type UserOptions,
} from '../../dev/fixtures/users';
import type { Services } from '../../functions/src/services';
import { runSyncTick } from '../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../functions/src/sync/ShardCache';
import { createShard } from '../../functions/src/sync/sharding';

/** A null `user` is signed out. A refusal rejects with a `RefusalError`. */
export type CallAs = <Name extends CallableName>(
  user: TestUser | null,
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** What the isolated context and the stack context have in common. */
export interface TestHelpers extends FixtureContext {
  firestore: Firestore;
  auth: Auth;
  createTrader(options?: UserOptions): Promise<TestUser>;
  createOperator(options?: UserOptions): Promise<TestUser>;
  /** Defaults to the starting catalog's 10,000 product of the given type, under a unique id. */
  createProduct(overrides?: Partial<ChallengeProduct>): Promise<ChallengeProduct>;
  /** Pays for a product and returns the id of the pending account, which is also the order's id. */
  purchaseAccount(trader: TestUser, productId: string): Promise<string>;
  /** Returns an active, idle account that has been synced once, with its owner. */
  createAccount(options?: AccountOptions): Promise<ProvisionedAccount & { trader: TestUser }>;
  /** Meets the profit target, and returns the account once it is active in the next phase. */
  passPhase(accountId: string): Promise<ProvisionedAccount>;
  getAccount(accountId: string): Promise<TradingAccount>;
  /** Runs one tick of the production sync with an empty cache. */
  runSync(): Promise<void>;
  drainOutbox(): Promise<void>;
}

export function createTestHelpers(services: Services, fakeUrls: FakeUrls): TestHelpers {
  const createdAt = services.clock.now();
  const helpers: TestHelpers = {
    ...createControlClients(fakeUrls),
    services,
    firestore: services.firestore,
    auth: services.auth,
    createTrader: (options) => createTrader(services, options),
    createOperator: (options) => createOperator(services, options),
    createProduct: (overrides) => createProduct(helpers, overrides),
    purchaseAccount: (trader, productId) => purchaseAccount(helpers, trader, productId),
    createAccount: (options) => createAccount(helpers, options),
    passPhase: (accountId) => passPhase(helpers, accountId),
    getAccount: (accountId) => getAccount(services, accountId),
    runSync: () => runSyncTick(services, new ShardCache(services, createShard(0, 1))),
    drainOutbox: () => drainOutbox(services, createdAt),
  };
  return helpers;
}
