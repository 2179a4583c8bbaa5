import { addClosedTrades, createPerformance, DAY_MS, MINUTE_MS } from '@phasecrest/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { chunk, range } from 'es-toolkit';
import { parse } from 'papaparse';

import { launchApp } from './support/launchApp';
import { getCurrentRoute } from './support/navigation';
import { readCounter } from './support/readCounter';
import { pressButton, pressControl } from './support/userActions';
import type { TradeOptions } from '../../dev/fakes/mt5/FakeMt5Account';
import { getAccountCollection } from '../../functions/src/database/collections';
import { createOpenTrade } from '../../src/components/account/testing/accountFixtures';
import { createStackContext } from '../support/stackContext';

jest.mock('firebase/firestore', () =>
  jest
    .requireActual('./support/readCounter')
    .addReadCounting(jest.requireActual('firebase/firestore')),
);

const stack = createStackContext();
afterAll(() => stack.close());

type Account = Awaited<ReturnType<typeof stack.createAccount>>;

async function createAccountWithTrades(trades: TradeOptions[]) {
  const account = await stack.createAccount();
  await stack.mt5.addClosedTrades(account.login, trades);
  await stack.runSync();
  return account;
}

/** Stores a history directly, which is much faster than syncing it. */
async function createAccountWithHistory(tradeCount: number) {
  const account = await stack.createAccount();
  const scope = { userId: account.userId, accountId: account.id, phase: account.phase };
  const trades = range(tradeCount).map((index) => {
    const trade = createOpenTrade({ ticket: String(index), profitCents: 1 });
    return {
      ...scope,
      ...trade,
      closeTime: trade.openTime,
      closeDay: trade.openDay,
      closePrice: 1,
    };
  });
  for (const batchTrades of chunk(trades, 500)) {
    const batch = stack.firestore.batch();
    const collection = getAccountCollection(stack.firestore, account.id, 'trades');
    for (const trade of batchTrades) batch.set(collection.doc(trade.ticket), trade);
    await batch.commit();
  }
  await getAccountCollection(stack.firestore, account.id, 'phaseRecords')
    .doc(account.phase)
    .update({ performance: addClosedTrades(createPerformance(), trades) });
  return account;
}

async function openAccountDetail({ trader }: Account) {
  const app = await launchApp({ signedInAs: trader });
  await pressButton('Account details');
  await screen.findByLabelText(/^Equity chart/);
  return app;
}

async function openAnalysis(account: Account) {
  const app = await openAccountDetail(account);
  await pressButton('Analysis');
  return app;
}

describe('Account detail', () => {
  test('the chart follows the live equity', async () => {
    const account = await stack.createAccount();
    await openAccountDetail(account);

    await stack.mt5.setEquity(account.login, 1_012_345);
    await stack.runSync();

    expect(
      await screen.findByLabelText(/^Equity chart, from \$10,000.00 .* to \$10,123.45/),
    ).toBeOnTheScreen();
  });

  test("the thresholds and rules are in the account's own dollars", async () => {
    await openAccountDetail(await stack.createAccount({ type: 'one_step', sizeCents: 2_500_000 }));

    expect(screen.getByText('Target $27,500')).toBeOnTheScreen();
    expect(screen.getByText("Today's limit $24,250")).toBeOnTheScreen();
    expect(screen.getByText(/equity touches \$23,500/)).toBeOnTheScreen();
  });

  test('a failed account links to its breach report', async () => {
    const account = await createAccountWithTrades([{ profitCents: -51_000 }]);
    await openAccountDetail(account);

    await pressButton(/Daily loss limit reached on/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'BreachReport',
      params: { accountId: account.id, breachId: '1' },
    });
  });

  test('an active account with an earlier breach still links to its report', async () => {
    const account = await stack.createAccount();
    await stack.firestore.doc(`accounts/${account.id}`).update({ breachCount: 1 });
    await openAccountDetail(account);

    await pressButton(/Past breach, reinstated/);

    expect(getCurrentRoute()).toMatchObject({ name: 'BreachReport', params: { breachId: '1' } });
  });
});

describe('Journey', () => {
  test('check 4: meeting the target shows Phase 1 passed and Phase 2 in progress', async () => {
    const account = await stack.createAccount();
    await openAccountDetail(account);
    await pressButton('Journey');
    const phase1 = within(await screen.findByTestId('journey-phase1'));
    const phase2 = within(screen.getByTestId('journey-phase2'));
    expect(phase1.getByText('In progress')).toBeOnTheScreen();

    const trades = range(4).map((dayIndex) => ({
      openTime: Date.now() - dayIndex * DAY_MS,
      profitCents: 20_000,
    }));
    await stack.mt5.addClosedTrades(account.login, trades);
    await stack.runSync();

    expect(await phase1.findByText('Passed')).toBeOnTheScreen();
    expect(phase1.getByText('+$800.00')).toBeOnTheScreen();
    expect(await phase2.findByText('In progress')).toBeOnTheScreen();
  });

  test('an ended phase opens its own analysis', async () => {
    await openAccountDetail(await stack.createAccount({ phase: 'phase2' }));
    await pressButton('Journey');

    await pressButton('Phase 1 analysis');

    expect(await screen.findByLabelText('Win rate 100%')).toBeOnTheScreen();
  });
});

describe('Analysis', () => {
  function createTwoDayAccount() {
    const earlierTime = Date.now() - 2 * DAY_MS;
    return createAccountWithTrades([
      {
        symbol: 'GBPUSD',
        profitCents: 1_000,
        openTime: earlierTime,
        closeTime: earlierTime + MINUTE_MS,
      },
      { symbol: 'XAUUSD', profitCents: 2_000, commissionCents: -350 },
    ]);
  }

  test('check 5: three wins and one loss give a win rate of 75%', async () => {
    const trades = [5_000, 3_000, -2_000, 1_000].map((profitCents) => ({ profitCents }));

    await openAnalysis(await createAccountWithTrades(trades));

    expect(await screen.findByLabelText('Win rate 75%')).toBeOnTheScreen();
  });

  test('an account without a closed trade says so', async () => {
    await openAnalysis(await stack.createAccount());

    expect(await screen.findByText('No closed trades yet')).toBeOnTheScreen();
  });

  test('the trade list sorts by close time in both directions', async () => {
    const getSymbols = () => screen.getAllByText(/^[A-Z]{6}$/).map(({ props }) => props.children);
    await openAnalysis(await createTwoDayAccount());

    await pressControl('radio', 'Trades');
    await waitFor(() => expect(getSymbols()).toEqual(['XAUUSD', 'GBPUSD']));

    await pressControl('radio', 'Oldest first');
    await waitFor(() => expect(getSymbols()).toEqual(['GBPUSD', 'XAUUSD']));
  });

  test('the open trade list shows a trade that has just closed', async () => {
    const account = await createTwoDayAccount();
    await openAnalysis(account);
    await pressControl('radio', 'Trades');
    await screen.findByText('XAUUSD');

    await stack.mt5.addClosedTrades(account.login, [{ symbol: 'US100' }]);
    await stack.runSync();

    expect(await screen.findByText('US100')).toBeOnTheScreen();
  });

  test("a calendar day opens only that day's trades, with their details", async () => {
    await openAnalysis(await createTwoDayAccount());

    await pressButton(/\+\$16.50, 1 trade$/);
    await pressButton(/XAUUSD/);

    expect(await screen.findByText('-$3.50')).toBeOnTheScreen();
    expect(screen.queryByText('GBPUSD')).not.toBeOnTheScreen();
  });

  test('the export holds every trade of a phase that needs several pages', async () => {
    const app = await openAnalysis(await createAccountWithHistory(501));
    const { shareCsv } = app.services.fileSharingService;

    await pressButton('Export trades as CSV');

    await waitFor(() => expect(shareCsv).toHaveBeenCalled());
    const rows = parse<{ Ticket: string }>(shareCsv.mock.calls[0][1], { header: true }).data;
    expect(rows.map(({ Ticket }) => Ticket).sort()).toEqual(range(501).map(String).sort());
  });

  test('all three views of 10,000 trades open in at most 100 reads', async () => {
    await openAccountDetail(await createAccountWithHistory(10_000));
    readCounter.readCount = 0;

    await pressButton('Analysis');
    await screen.findByLabelText('Win rate 100%');
    await pressControl('radio', 'Symbols');
    await screen.findByText('By symbol');
    await pressControl('radio', 'Trades');
    const rows = await screen.findAllByText(/^Buy 0.40 lots/);

    expect(readCounter.readCount).toBeGreaterThan(rows.length);
    expect(readCounter.readCount).toBeLessThanOrEqual(100);
  });
});
