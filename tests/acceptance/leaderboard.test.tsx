import type { ChallengeType } from '@phasecrest/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from './support/launchApp';
import { openTab, pressButton, pressControl } from './support/userActions';
import type { TestUser } from '../../dev/fixtures/users';
import { getUserEntriesQuery } from '../../functions/src/leaderboard/entries';
import { recalculateLeaderboard } from '../../functions/src/leaderboard/recalculateLeaderboard';
import { createStackContext } from '../support/stackContext';

const stack = createStackContext();
const traders: TestUser[] = [];

beforeAll(() => recalculateLeaderboard(stack.services));
afterAll(async () => {
  await Promise.all(traders.map((trader) => setVisibility(trader, false)));
  await stack.close();
});

async function createTraderWithProfit(type: ChallengeType, sizeCents: number, profitCents: number) {
  const { trader, login } = await stack.createAccount({ type, sizeCents });
  traders.push(trader);
  await stack.mt5.addClosedTrades(login, [{ profitCents }]);
  await stack.runSync();
  return trader;
}

async function hasEntries({ id }: TestUser) {
  return !(await getUserEntriesQuery(stack.firestore, id).get()).empty;
}

/** Resolves once the profile trigger has added or removed the trader's entries. */
async function setVisibility(trader: TestUser, showOnLeaderboard: boolean) {
  await stack.firestore.doc(`users/${trader.id}`).update({ showOnLeaderboard });
  await waitFor(async () => expect(await hasEntries(trader)).toBe(showOnLeaderboard));
}

/** The list recycles its views, so the tree's order is not the order on the screen. */
function getRows() {
  return screen
    .getAllByLabelText(/^Rank \d/)
    .map(({ props }) => {
      const [rank, alias, , account, gain] = props['aria-label'].split(', ');
      return {
        rank: Number(rank.replace('Rank ', '')),
        alias,
        account,
        gainPct: parseFloat(gain.replace('gain ', '')),
      };
    })
    .sort((left, right) => left.rank - right.rank);
}

test('check 9: filtering by 1-step and 25,000 shows only matching rows, ordered by gain', async () => {
  const second = await createTraderWithProfit('one_step', 2_500_000, 200_000);
  const first = await createTraderWithProfit('one_step', 2_500_000, 225_000);
  const otherSize = await createTraderWithProfit('one_step', 1_000_000, 95_000);
  const otherType = await createTraderWithProfit('instant', 2_500_000, 240_000);
  await Promise.all(
    [first, second, otherSize, otherType].map((trader) => setVisibility(trader, true)),
  );
  await recalculateLeaderboard(stack.services);
  await launchApp({ signedInAs: await stack.createTrader() });
  await openTab('Leaderboard');
  await screen.findByText(otherType.alias);

  await pressControl('radio', '1-step');
  await pressControl('radio', '$25,000');

  await screen.findByText(first.alias);
  const rows = getRows();
  const aliases = rows.map(({ alias }) => alias);
  expect(new Set(rows.map(({ account }) => account))).toEqual(new Set(['1-step $25,000']));
  expect(rows).toEqual([...rows].sort((left, right) => right.gainPct - left.gainPct));
  expect(aliases.indexOf(first.alias)).toBeLessThan(aliases.indexOf(second.alias));
});

test('a hidden trader joins from the leaderboard and gets a pinned row', async () => {
  const trader = await createTraderWithProfit('two_step', 1_000_000, -12_300);
  await launchApp({ signedInAs: trader });
  await openTab('Leaderboard');

  await pressButton('Join');
  await pressButton('Join leaderboard');

  expect(
    await screen.findByLabelText(/^Your best account: Rank \d+, .* gain -1.23%/),
  ).toBeOnTheScreen();
});

test('a trader who opts out disappears for other traders', async () => {
  const trader = await createTraderWithProfit('instant', 1_000_000, 500_000);
  await setVisibility(trader, true);
  await launchApp({ signedInAs: await stack.createTrader() });
  await openTab('Leaderboard');
  await screen.findByText(trader.alias);
  await openTab('Home');

  await setVisibility(trader, false);
  await openTab('Leaderboard');

  await screen.findByRole('radio', { name: 'All types' });
  await waitFor(() => expect(screen.queryByText(trader.alias)).not.toBeOnTheScreen());
});

test('a trader who opts out no longer sees their row in a loaded ranking', async () => {
  const trader = await createTraderWithProfit('instant', 1_000_000, 500_000);
  await setVisibility(trader, true);
  await launchApp({ signedInAs: trader });
  await openTab('Leaderboard');
  await screen.findByLabelText(/^Rank \d+, .* your Instant/);

  await setVisibility(trader, false);

  await screen.findByText("You're hidden");
  expect(screen.queryByText(trader.alias)).not.toBeOnTheScreen();
});
