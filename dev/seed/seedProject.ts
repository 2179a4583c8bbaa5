import { DAY_MS, type EpochMs } from '@phasecrest/domain';

import { createAccountHistory } from './accountHistory';
import { TEST_TRADER_PLANS } from './accountPlans';
import { createLeaderboardTraders } from './leaderboardTraders';
import { preparePayoutHistory } from './payoutHistory';
import { createRandom } from './random';
import { replayHistories, type SeedContext } from './replayHistories';
import { bootstrapProject } from '../../functions/scripts/bootstrap/bootstrapProject';
import { getCollection } from '../../functions/src/database/collections';
import { recalculateLeaderboard } from '../../functions/src/leaderboard/recalculateLeaderboard';
import type { Services } from '../../functions/src/services';
import { getProvisionedAccount, type ProvisionedAccount } from '../fixtures/accounts';
import { createOperator, createTrader } from '../fixtures/users';
import { TEST_LOGINS } from '../testLogins';

const RANDOM_SEED = 7;
/** Earlier than the first purchase of any plan. */
const USER_AGE_MS = 60 * DAY_MS;
const UNREAD_NOTIFICATION_COUNT = 2;
const UNITS_PER_USD = {
  AUD: 1.52,
  BRL: 5.41,
  CAD: 1.37,
  CHF: 0.88,
  EUR: 0.92,
  GBP: 0.79,
  INR: 84.6,
  JPY: 151.3,
  NGN: 1545,
  ZAR: 18.1,
};

async function seedExchangeRates({ firestore }: Services, updatedAt: EpochMs): Promise<void> {
  const batch = firestore.batch();
  for (const [currency, unitsPerUsd] of Object.entries(UNITS_PER_USD)) {
    const reference = getCollection(firestore, 'exchangeRates').doc(currency);
    batch.set(reference, { currency, unitsPerUsd, updatedAt });
  }
  await batch.commit();
}

async function markOlderNotificationsRead({ firestore }: Services, userId: string): Promise<void> {
  const { docs } = await getCollection(firestore, 'notifications')
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .offset(UNREAD_NOTIFICATION_COUNT)
    .get();
  const batch = firestore.batch();
  for (const snapshot of docs) batch.update(snapshot.ref, { readAt: snapshot.data().createdAt });
  await batch.commit();
}

/** Fills an empty project with history up to the clock's time, and returns the test trader's accounts. */
export async function seedProject(context: SeedContext): Promise<ProvisionedAccount[]> {
  const { services, clock } = context;
  const now = clock.now();
  const random = createRandom(RANDOM_SEED);

  clock.setTime(now - USER_AGE_MS);
  const [testTrader, operator] = await Promise.all([
    createTrader(services, {
      email: TEST_LOGINS.trader.email,
      alias: 'NorthStarFX',
      country: 'DE',
      showOnLeaderboard: true,
    }),
    createOperator(services, { email: TEST_LOGINS.operator.email, alias: 'Operations' }),
    createTrader(services, { email: TEST_LOGINS.newTrader.email, alias: 'FirstCandle' }),
    bootstrapProject(services),
    seedExchangeRates(services, now),
  ]);
  const leaderboardAccounts = await Promise.all(
    createLeaderboardTraders(random).map(async ({ plan, ...profile }) => ({
      plan,
      trader: await createTrader(services, { ...profile, showOnLeaderboard: true }),
    })),
  );

  const testTraderAccounts = TEST_TRADER_PLANS.map((plan) => ({ plan, trader: testTrader }));
  await replayHistories(
    context,
    [...testTraderAccounts, ...leaderboardAccounts].map(({ plan, trader }) => ({
      ...createAccountHistory(random, plan, now),
      trader,
      productId: plan.product.id,
    })),
    await preparePayoutHistory(services, { trader: testTrader, operator }, now),
  );
  await recalculateLeaderboard(services);
  await markOlderNotificationsRead(services, testTrader.id);

  const accounts = getCollection(services.firestore, 'accounts');
  const { docs } = await accounts.where('userId', '==', testTrader.id).select().get();
  return Promise.all(docs.map(({ id }) => getProvisionedAccount(services, id)));
}
