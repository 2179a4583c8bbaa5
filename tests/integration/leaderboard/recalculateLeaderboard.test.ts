import { describe, expect, vi } from 'vitest';

import {
  addRankedAccount,
  addRankedTrader,
  editProfile,
  editProfileAndRunTrigger,
  fetchRankingPage,
  fetchRanks,
} from './leaderboardFixtures';
import { getEntryCollection } from '../../../functions/src/leaderboard/entries';
import { writeEntries } from '../../../functions/src/leaderboard/entryWrites';
import { recalculateLeaderboard } from '../../../functions/src/leaderboard/recalculateLeaderboard';
import { removeLeaderboardEntries } from '../../../functions/src/leaderboard/removeLeaderboardEntries';
import { test } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';

vi.mock('../../../functions/src/leaderboard/entryWrites', { spy: true });

/** Runs `action` after the job has read the profiles and before it writes their entries. */
function recalculateWithInterleavedAction(
  { services }: TestContext,
  action: () => Promise<unknown>,
) {
  vi.mocked(writeEntries).mockImplementationOnce(async (firestore, entries) => {
    await action();
    await writeEntries(firestore, entries);
  });
  return recalculateLeaderboard(services);
}

async function crashAfterFirstEntry({ services }: TestContext) {
  vi.mocked(writeEntries).mockImplementationOnce(async (firestore, entries) => {
    await writeEntries(firestore, entries.slice(0, 1));
    throw new Error('Simulated crash');
  });
  await expect(recalculateLeaderboard(services)).rejects.toThrow('Simulated crash');
}

async function countStoredEntries({ firestore }: TestContext) {
  return (await getEntryCollection(firestore).get()).size;
}

describe('recalculation', () => {
  test('ranks an account by the trades that the sync has stored', async ({ testContext }) => {
    const trader = await testContext.createTrader({ showOnLeaderboard: true, country: 'PT' });
    const { login } = await testContext.createAccount({ trader });
    await testContext.mt5.addClosedTrades(login, [
      { profitCents: 30_000, commissionCents: -5_000 },
    ]);
    await testContext.runSync();

    await recalculateLeaderboard(testContext.services);

    expect((await fetchRankingPage(testContext)).items).toMatchObject([
      {
        rank: 1,
        alias: trader.alias,
        country: 'PT',
        gainPct: 2.5,
        profitCents: 25_000,
        isOwn: false,
      },
    ]);
  });

  test.for([{ showOnLeaderboard: false }, { deletionRequestedAt: 1 }])(
    'omits an owner with %j',
    async (changes, { testContext }) => {
      const trader = await addRankedTrader(testContext, 'Ada');
      await editProfile(testContext, trader.id, changes);

      await recalculateLeaderboard(testContext.services);

      expect(await fetchRanks(testContext)).toEqual([]);
    },
  );

  test('starts an empty ranking when the server month ends', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);
    testContext.clock.setTime(Date.parse('2026-05-01T00:00:00+02:00'));

    await recalculateLeaderboard(testContext.services);

    expect(await fetchRankingPage(testContext)).toMatchObject({
      items: [],
      summary: { period: '2026-05' },
    });
  });

  test('a crash leaves the published ranking unchanged', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);
    const expectedPage = await fetchRankingPage(testContext);
    await addRankedTrader(testContext, 'Ben');

    await crashAfterFirstEntry(testContext);

    expect(await fetchRankingPage(testContext)).toEqual(expectedPage);
  });

  test('deletes the entries of earlier and crashed runs', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);
    await crashAfterFirstEntry(testContext);

    await recalculateLeaderboard(testContext.services);

    expect(await countStoredEntries(testContext)).toBe(1);
  });

  test('a slow run does not replace the ranking of a later run', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Ada');

    await recalculateWithInterleavedAction(testContext, async () => {
      await addRankedTrader(testContext, 'Ben', { profitCents: 900 });
      await recalculateLeaderboard(testContext.services);
    });

    expect(await fetchRanks(testContext)).toEqual(['1 Ben', '2 Ada']);
  });

  test('concurrent runs publish each account once', async ({ testContext }) => {
    await addRankedTrader(testContext, 'Ada');

    await Promise.all([1, 2, 3].map(() => recalculateLeaderboard(testContext.services)));

    expect(await fetchRanks(testContext)).toEqual(['1 Ada']);
  });
});

describe('a profile change between runs', () => {
  test('opting out removes the rows and leaves no gap in the ranks', async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada', { profitCents: 900 });
    await addRankedAccount(testContext, trader.id, { profitCents: 800 });
    await addRankedTrader(testContext, 'Ben');
    await recalculateLeaderboard(testContext.services);

    await editProfileAndRunTrigger(testContext, trader.id, { showOnLeaderboard: false });

    expect(await fetchRanks(testContext)).toEqual(['1 Ben']);
  });

  test('joining adds the rows', async ({ testContext }) => {
    const trader = await testContext.createTrader({ alias: 'Ada' });
    await addRankedAccount(testContext, trader.id, { profitCents: 100 });
    await recalculateLeaderboard(testContext.services);

    await editProfileAndRunTrigger(testContext, trader.id, { showOnLeaderboard: true });

    expect(await fetchRanks(testContext)).toEqual(['1 Ada']);
  });

  test('a new alias and country appear with the published figures', async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada', { profitCents: 100 });
    await recalculateLeaderboard(testContext.services);
    await testContext.firestore
      .doc(`accounts/${trader.account.id}`)
      .update({ 'monthlyResult.netProfitCents': 900 });

    await editProfileAndRunTrigger(testContext, trader.id, { alias: 'Lovelace', country: 'FR' });

    expect((await fetchRankingPage(testContext)).items).toMatchObject([
      { alias: 'Lovelace', country: 'FR', profitCents: 100 },
    ]);
  });
});

describe('a profile change during a run', () => {
  test.for([
    [{ showOnLeaderboard: false }, []],
    [{ alias: 'Lovelace' }, ['1 Lovelace']],
  ] as const)(
    '%j applies to the ranking that the run publishes',
    async ([changes, expectedRanks], { testContext }) => {
      const trader = await addRankedTrader(testContext, 'Ada');

      await recalculateWithInterleavedAction(testContext, () =>
        editProfileAndRunTrigger(testContext, trader.id, changes),
      );

      expect(await fetchRanks(testContext)).toEqual(expectedRanks);
    },
  );

  test('a user who joins is in the ranking that the run publishes', async ({ testContext }) => {
    const trader = await testContext.createTrader({ alias: 'Ada' });
    await addRankedAccount(testContext, trader.id, { profitCents: 100 });

    await recalculateWithInterleavedAction(testContext, () =>
      editProfileAndRunTrigger(testContext, trader.id, { showOnLeaderboard: true }),
    );

    expect(await fetchRanks(testContext)).toEqual(['1 Ada']);
  });

  test('a deletion request leaves no entry in any generation', async ({ testContext }) => {
    const trader = await addRankedTrader(testContext, 'Ada');
    await recalculateLeaderboard(testContext.services);

    await recalculateWithInterleavedAction(testContext, async () => {
      await editProfile(testContext, trader.id, { deletionRequestedAt: 1 });
      await removeLeaderboardEntries(testContext.services, trader.id);
    });

    expect(await countStoredEntries(testContext)).toBe(0);
  });
});
