import { randomUUID } from 'node:crypto';

import {
  createUserProfile,
  type CallableRequest,
  type ChallengeRules,
  type UserProfile,
} from '@phasecrest/domain';
import { range } from 'es-toolkit';

import type { TestUser } from '../../../dev/fixtures/users';
import { reconcileUserEntries } from '../../../functions/src/leaderboard/reconcileUserEntries';
import {
  createActiveAccount,
  TWO_STEP_RULES,
} from '../../../packages/domain/src/testing/feedFixtures';
import type { TestContext } from '../../support/testContext';

/** The server month at the test context's start time. */
const PERIOD = '2026-04';

type ResultOptions = Partial<Pick<ChallengeRules, 'type' | 'sizeCents'>> & { profitCents: number };

export function createRankedAccount(userId: string, { profitCents, ...rules }: ResultOptions) {
  const state = createActiveAccount({
    rules: { ...TWO_STEP_RULES, ...rules },
    monthlyResult: { period: PERIOD, netProfitCents: profitCents },
    lastRecordAt: 1,
    utcOffsetMinutes: 120,
  });
  return { ...state, id: randomUUID(), userId };
}

export async function addRankedAccount(
  { firestore }: TestContext,
  userId: string,
  options: ResultOptions,
) {
  const account = createRankedAccount(userId, options);
  await firestore.doc(`accounts/${account.id}`).set(account);
  return account;
}

export async function addRankedTrader(
  testContext: TestContext,
  alias: string,
  options: ResultOptions = { profitCents: 100 },
) {
  const trader = await testContext.createTrader({ alias, showOnLeaderboard: true });
  return { ...trader, account: await addRankedAccount(testContext, trader.id, options) };
}

/** Adds opted-in profiles whose accounts all have the same gain and profit. */
export async function addTiedTraders({ firestore }: TestContext, traderCount: number) {
  const batch = firestore.batch();
  for (const index of range(traderCount)) {
    const user = { id: `user-${index}`, email: `user-${index}@phasecrest.test` };
    const profile = createUserProfile(user, { alias: `Trader ${index}`, country: 'GB' }, 0);
    const account = createRankedAccount(user.id, { profitCents: 500 });
    batch.set(firestore.doc(`users/${user.id}`), { ...profile, showOnLeaderboard: true });
    batch.set(firestore.doc(`accounts/${account.id}`), account);
  }
  await batch.commit();
}

export async function editProfile(
  { firestore }: TestContext,
  userId: string,
  changes: Partial<UserProfile>,
) {
  await firestore.doc(`users/${userId}`).update(changes);
}

export async function editProfileAndRunTrigger(
  testContext: TestContext,
  userId: string,
  changes: Partial<UserProfile>,
) {
  await editProfile(testContext, userId, changes);
  await reconcileUserEntries(testContext.services, userId);
}

/** Without `caller`, a new and hidden trader makes the request. */
export async function fetchRankingPage(
  testContext: TestContext,
  request: CallableRequest<'getLeaderboard'> = {},
  caller?: TestUser,
) {
  return testContext.callAs(
    caller ?? (await testContext.createTrader()),
    'getLeaderboard',
    request,
  );
}

export async function fetchRanks(...parameters: Parameters<typeof fetchRankingPage>) {
  const { items } = await fetchRankingPage(...parameters);
  return items.map(({ rank, alias }) => `${rank} ${alias}`);
}
