import { randomUUID } from 'node:crypto';

import {
  calculateProfitObjective,
  createOffer,
  DAY_MS,
  type ChallengeProduct,
  type ChallengeRules,
  type Phase,
} from '@phasecrest/domain';
import { range } from 'es-toolkit';

import type { TestHelpers } from './testHelpers';
import {
  getProvisionedAccount,
  purchaseAccount,
  type ProvisionedAccount,
} from '../../dev/fixtures/accounts';
import type { TestUser } from '../../dev/fixtures/users';
import { getStartingProduct } from '../../functions/scripts/bootstrap/startingCatalog';
import { getCollection } from '../../functions/src/database/collections';

const DEFAULT_SIZE_USD = 10_000;

/** The defaults are a new trader and the first phase of a 2-step 10,000 challenge. */
export interface AccountOptions extends Partial<ChallengeRules> {
  trader?: TestUser;
  phase?: Phase;
}

export async function createProduct(
  { firestore }: TestHelpers,
  overrides: Partial<ChallengeProduct> = {},
): Promise<ChallengeProduct> {
  const product = {
    ...getStartingProduct(overrides.type ?? 'two_step', DEFAULT_SIZE_USD),
    id: randomUUID(),
    ...overrides,
  };
  await getCollection(firestore, 'products').doc(product.id).set(product);
  return product;
}

async function provisionLogin(
  helpers: TestHelpers,
  accountId: string,
): Promise<ProvisionedAccount> {
  await helpers.drainOutbox();
  await helpers.mt5.stopFeed((await getProvisionedAccount(helpers.services, accountId)).login);
  await helpers.runSync();
  return getProvisionedAccount(helpers.services, accountId);
}

/** Closes one winning trade per required trading day, each opened on a different day. */
export async function passPhase(
  helpers: TestHelpers,
  accountId: string,
): Promise<ProvisionedAccount> {
  const account = await getProvisionedAccount(helpers.services, accountId);
  const objective = calculateProfitObjective(account);
  if (objective === null) throw new Error(`Account ${accountId} is funded and has no next phase`);

  const tradeCount = Math.max(1, account.rules.minTradingDays);
  await helpers.mt5.addClosedTrades(
    account.login,
    range(tradeCount).map((dayIndex) => ({
      openTime: helpers.services.clock.now() - dayIndex * DAY_MS,
      profitCents: Math.ceil(objective.remainingProfitCents / tradeCount),
    })),
  );
  await helpers.runSync();
  return provisionLogin(helpers, accountId);
}

/** Leaves the catalog as it was, because concurrent tests on the stack select from it. */
async function purchaseWithRules(
  helpers: TestHelpers,
  trader: TestUser,
  overrides: Partial<ChallengeRules>,
): Promise<string> {
  const product = getStartingProduct(overrides.type ?? 'two_step', DEFAULT_SIZE_USD);
  const products = getCollection(helpers.firestore, 'products');
  if ((await products.doc(product.id).get()).exists) {
    const { rules } = createOffer({ ...product, ...overrides }, null);
    return purchaseAccount(helpers, trader, product.id, rules);
  }
  // An isolated project has no catalog.
  const { id } = await createProduct(helpers, overrides);
  return purchaseAccount(helpers, trader, id).finally(() => products.doc(id).delete());
}

export async function createAccount(
  helpers: TestHelpers,
  { trader: existingTrader, phase, ...rules }: AccountOptions = {},
): Promise<ProvisionedAccount & { trader: TestUser }> {
  const trader = existingTrader ?? (await helpers.createTrader());
  const accountId = await purchaseWithRules(helpers, trader, rules);

  let account = await provisionLogin(helpers, accountId);
  while (phase !== undefined && account.phase !== phase)
    account = await passPhase(helpers, accountId);
  return { ...account, trader };
}
