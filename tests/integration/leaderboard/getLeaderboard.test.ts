import { LEADERBOARD_PAGE_SIZE } from '@phasecrest/domain';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import {
  addRankedAccount,
  addRankedTrader,
  addTiedTraders,
  createRankedAccount,
  editProfile,
  editProfileAndRunTrigger,
  fetchRankingPage,
  fetchRanks,
} from './leaderboardFixtures';
import { createEntry } from '../../../functions/src/leaderboard/entries';
import { writeEntries } from '../../../functions/src/leaderboard/entryWrites';
import { fetchLiveGenerations } from '../../../functions/src/leaderboard/generations';
import { recalculateLeaderboard } from '../../../functions/src/leaderboard/recalculateLeaderboard';
import { countOperations } from '../../support/countOperations';
import { test } from '../../support/integrationTest';

const NEXT_MONTH_START = Date.parse('2026-05-01T00:00:00+02:00');

describe('ranking', () => {
  test('is empty before the first recalculation', async ({ testContext }) => {
    expect(await fetchRankingPage(testContext)).toEqual({
      items: [],
      nextCursor: null,
      summary: null,
    });
  });

  test("is empty in a new month until that month's first recalculation", async ({
    testContext,
  }) => {
    await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);

    testContext.clock.setTime(NEXT_MONTH_START);

    expect(await fetchRanks(testContext)).toEqual([]);
  });

  test('orders by gain, then by profit', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Loss', { profitCents: -5_000 });
    await addRankedTrader(testContext, 'SmallTie', { profitCents: 20_000 });
    await addRankedTrader(testContext, 'LargeTie', { profitCents: 200_000, sizeCents: 10_000_000 });
    await addRankedTrader(testContext, 'BestGain', { profitCents: 30_000 });
    await recalculateLeaderboard(testContext.services);

    expect(await fetchRanks(testContext)).toEqual([
      '1 BestGain',
      '2 LargeTie',
      '3 SmallTie',
      '4 Loss',
    ]);
  });

  test.for([
    [{ type: 'one_step' }, ['1 OneStep10', '2 OneStep25']],
    [{ sizeCents: 2_500_000 }, ['1 TwoStep25', '2 OneStep25']],
    [{ type: 'one_step', sizeCents: 2_500_000 }, ['1 OneStep25']],
  ] as const)('ranks within the filter %j', async ([filter, expectedRanks], { testContext }) => {
    await addRankedTrader(testContext, 'OneStep10', { type: 'one_step', profitCents: 900 });
    await addRankedTrader(testContext, 'TwoStep25', { sizeCents: 2_500_000, profitCents: 800 });
    await addRankedTrader(testContext, 'OneStep25', {
      type: 'one_step',
      sizeCents: 2_500_000,
      profitCents: 700,
    });
    await recalculateLeaderboard(testContext.services);

    expect(await fetchRanks(testContext, filter)).toEqual(expectedRanks);
  });

  test('holds no e-mail address, user id, account id or MT5 login', async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);

    const response = JSON.stringify(await fetchRankingPage(testContext, {}, trader));

    expect(response).toContain('Ada');
    for (const identifier of [
      trader.email,
      trader.id,
      trader.account.id,
      `"${trader.account.login}"`,
    ]) {
      expect(response).not.toContain(identifier);
    }
  });
});

describe('own row', () => {
  test("is the caller's best account, also beyond the first page", async ({ testContext }) => {
    await addTiedTraders(testContext, 40);
    const trader = await addRankedTrader(testContext, 'Ada', { profitCents: 100 });
    await addRankedAccount(testContext, trader.id, { profitCents: 200 });
    await recalculateLeaderboard(testContext.services);

    const { summary } = await fetchRankingPage(testContext, {}, trader);

    expect(summary?.ownRow).toMatchObject({ rank: 41, profitCents: 200, isOwn: true });
  });

  test("is null when the filter excludes the caller's accounts", async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);

    const { summary } = await fetchRankingPage(testContext, { type: 'instant' }, trader);

    expect(summary?.ownRow).toBeNull();
  });

  test('exists for a caller who joined before the trigger has run', async ({ testContext }) => {
    await recalculateLeaderboard(testContext.services);
    const trader = await addRankedTrader(testContext, 'Ada');

    expect(await fetchRanks(testContext, {}, trader)).toEqual(['1 Ada']);
  });

  test('is gone for a caller who left before the trigger has run', async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);
    await editProfile(testContext, trader.id, { showOnLeaderboard: false });

    expect(await fetchRanks(testContext, {}, trader)).toEqual([]);
  });
});

describe('paging', () => {
  const ROW_COUNT = LEADERBOARD_PAGE_SIZE + 5;

  test('returns each of many tied rows once, with consecutive ranks', async ({ testContext }) => {
    await addTiedTraders(testContext, ROW_COUNT);
    await recalculateLeaderboard(testContext.services);

    const firstPage = await fetchRankingPage(testContext);
    const secondPage = await fetchRankingPage(testContext, { cursor: firstPage.nextCursor });

    const rows = [...firstPage.items, ...secondPage.items];
    expect(new Set(rows.map(({ alias }) => alias)).size).toBe(ROW_COUNT);
    expect(rows.map(({ rank }) => rank)).toEqual(range(1, ROW_COUNT + 1));
    expect(secondPage.nextCursor).toBeNull();
  });

  test('refuses a cursor from before a recalculation', async ({ testContext }) => {
    await addTiedTraders(testContext, ROW_COUNT);
    await recalculateLeaderboard(testContext.services);
    const { nextCursor: cursor } = await fetchRankingPage(testContext);

    await recalculateLeaderboard(testContext.services);

    await expect(fetchRankingPage(testContext, { cursor })).rejects.toMatchObject({
      code: 'ranking_changed',
    });
  });

  test('refuses a cursor from the previous month', async ({ testContext }) => {
    await addTiedTraders(testContext, ROW_COUNT);
    await recalculateLeaderboard(testContext.services);
    const { nextCursor: cursor } = await fetchRankingPage(testContext);

    testContext.clock.setTime(NEXT_MONTH_START);

    await expect(fetchRankingPage(testContext, { cursor })).rejects.toMatchObject({
      code: 'ranking_changed',
    });
  });

  test('refuses a cursor whose rank an opt-out has changed', async ({ testContext }) => {
    await addTiedTraders(testContext, ROW_COUNT);
    const trader = await addRankedTrader(testContext, 'Ada', { profitCents: 900 });
    await recalculateLeaderboard(testContext.services);
    const { nextCursor: cursor } = await fetchRankingPage(testContext);

    await editProfileAndRunTrigger(testContext, trader.id, { showOnLeaderboard: false });

    await expect(fetchRankingPage(testContext, { cursor })).rejects.toMatchObject({
      code: 'ranking_changed',
    });
  });
});

test('the last of 10,000 entries opens the leaderboard in fewer than 70 reads', async ({
  testContext,
}) => {
  const trader = await addRankedTrader(testContext, 'Ada', { profitCents: -1 });
  await recalculateLeaderboard(testContext.services);
  const [generation] = await fetchLiveGenerations(testContext.firestore);
  const entries = range(9_999).flatMap((index) => {
    const account = createRankedAccount(`user-${index}`, { profitCents: index });
    return createEntry(generation, account, { alias: `Trader ${index}`, country: 'GB' }) ?? [];
  });
  await writeEntries(testContext.firestore, entries);

  const { readCount } = await countOperations(async () => {
    const { summary } = await fetchRankingPage(testContext, {}, trader);
    expect(summary?.ownRow?.rank).toBe(10_000);
  });

  expect(readCount).toBeGreaterThan(LEADERBOARD_PAGE_SIZE);
  // The screen adds one read, for the user's profile.
  expect(readCount).toBeLessThan(70);
});
