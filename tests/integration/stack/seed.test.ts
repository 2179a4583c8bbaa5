import { findPayoutBlocker, HOUR_MS, type TradingAccount } from '@phasecrest/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedProject } from '../../../dev/seed/seedProject';
import { getAccountCollection, getCollection } from '../../../functions/src/database/collections';
import { listAccountDocuments } from '../../support/storedDocuments';
import { createTestContext, type TestContext } from '../../support/testContext';

/** The hardest case: the first second of a month, on a Sunday. */
const SEED_TIME = Date.parse('2026-03-01T00:00:01+02:00');

let testContext: TestContext;
let accounts: TradingAccount[];

beforeAll(async () => {
  testContext = await createTestContext({ startTime: SEED_TIME });
  accounts = await seedProject(testContext);
}, 120_000);
afterAll(() => testContext.close());

test('the test trader has accounts in Phase 1, Phase 2, Funded and Failed', () => {
  expect(accounts.map(({ phase, status }) => `${phase} ${status}`).sort()).toEqual([
    'funded active',
    'phase1 active',
    'phase1 failed',
    'phase2 active',
  ]);
});

test('the funded account meets the conditions for a payout', () => {
  const [account] = accounts.filter(({ phase }) => phase === 'funded');

  expect(findPayoutBlocker(account, account.lastSyncAt, SEED_TIME)).toBeNull();
});

test('the test trader has a rejected and a paid payout', async () => {
  const { docs } = await getCollection(testContext.firestore, 'payouts').orderBy('createdAt').get();

  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { status: 'rejected', debitStatus: 'refunded' },
    { status: 'paid', debitStatus: 'confirmed' },
  ]);
});

test('the test trader has two unread notifications', async () => {
  const unreadNotifications = await getCollection(testContext.firestore, 'notifications')
    .where('userId', '==', accounts[0].userId)
    .where('readAt', '==', null)
    .get();

  expect(unreadNotifications.size).toBe(2);
});

test('the failed account breached the daily loss limit with an open trade', async () => {
  const [account] = accounts.filter(({ status }) => status === 'failed');

  const breaches = getAccountCollection(testContext.firestore, account.id, 'breaches');

  expect((await breaches.doc('1').get()).data()).toMatchObject({
    rule: 'daily_loss',
    openTrades: [expect.anything()],
  });
});

test('the failed account has an equity point for every 5 minutes of the hour before its breach', async () => {
  const [account] = accounts.filter(({ status }) => status === 'failed');

  const points = await listAccountDocuments(testContext, account.id, 'equityPoints');

  expect(
    points.filter(
      ({ resolution, at }) => resolution === 'm5' && at > account.lastRecordAt - HOUR_MS,
    ),
  ).toHaveLength(12);
});

test('every product has an active account with a trade closed in the current month', async () => {
  const { docs } = await getCollection(testContext.firestore, 'accounts').get();

  const rankedAccounts = docs
    .map((snapshot) => snapshot.data())
    .filter(
      ({ status, monthlyResult }) => status === 'active' && monthlyResult?.period === '2026-03',
    );

  expect(new Set(rankedAccounts.map(({ productId }) => productId)).size).toBe(15);
});
