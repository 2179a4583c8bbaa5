import { describe, expect, test } from 'vitest';

import {
  createClosedTrade,
  createOpenTrade,
  createRecord,
  createServerTime,
  replayFeed,
  TWO_STEP_RULES,
} from '../testing/feedFixtures';

function createEquityRecords(dayOfMonth: number, equities: number[]) {
  return equities.map((equity, index) =>
    createRecord(createServerTime(dayOfMonth, `12:0${index}:00`), { equity }),
  );
}

/** One record that reports one closed trade on each of the first days of the month. */
function createProfitRecord(dailyProfits: number[], openTrades: object[] = []) {
  const trades = dailyProfits.map((profit, index) =>
    createClosedTrade(index + 1, index + 1, profit),
  );
  const balance = dailyProfits.reduce((total, profit) => total + profit, 10_000);
  return createRecord(createServerTime(dailyProfits.length), {
    balance,
    trades: [...trades, ...openTrades],
  });
}

describe('breach', () => {
  test('equity exactly at the daily threshold fails the account', () => {
    expect(replayFeed(createEquityRecords(1, [9500])).account.status).toBe('failed');
  });

  test('equity one cent above the daily threshold keeps the account active', () => {
    expect(replayFeed(createEquityRecords(1, [9500.01])).account.status).toBe('active');
  });

  test('losses within each daily limit add up to a max drawdown breach', () => {
    const { events } = replayFeed([createProfitRecord([-340, -330, -330])]);
    expect(events).toMatchObject([{ rule: 'max_drawdown', evidence: { thresholdCents: 900_000 } }]);
  });

  test('a double breach reports the daily limit when its threshold is higher', () => {
    expect(replayFeed(createEquityRecords(1, [8000])).events).toMatchObject([
      { rule: 'daily_loss' },
    ]);
  });

  test('a double breach reports max drawdown when its threshold is higher', () => {
    const records = [
      createProfitRecord([-390, -390]),
      createRecord(createServerTime(3), { balance: 9220, equity: 8000 }),
    ];
    expect(replayFeed(records).events).toMatchObject([{ rule: 'max_drawdown' }]);
  });

  test('the evidence holds the figures and open trades of the breaching record', () => {
    const record = createRecord(createServerTime(1), {
      equity: 9470,
      trades: [createOpenTrade(5, 1, -530)],
    });
    expect(replayFeed([record]).events).toMatchObject([
      {
        evidence: {
          equityCents: 947_000,
          thresholdCents: 950_000,
          dayStartEquityCents: 1_000_000,
          isDayStartEstimated: false,
          serverTime: record.serverTime,
          openTrades: [{ ticket: '5', profitCents: -53_000 }],
        },
      },
    ]);
  });

  test('a breach takes precedence over a met target', () => {
    expect(replayFeed([createProfitRecord([500, 500, 500, -600])]).account.status).toBe('failed');
  });

  test('a suspended account follows the feed without failing', () => {
    const { account } = replayFeed(createEquityRecords(1, [9400]), { status: 'suspended' });
    expect(account).toMatchObject({ status: 'suspended', equityCents: 940_000 });
  });
});

describe('profit target', () => {
  test.each([
    ['two_step', 'phase1', 200, 'phase2'],
    ['two_step', 'phase2', 125, 'funded'],
    ['one_step', 'phase1', 200, 'funded'],
  ] as const)(
    '%s %s passes with four days of %d and leads to %s',
    (type, phase, profit, nextPhase) => {
      const { events } = replayFeed([createProfitRecord(Array(4).fill(profit))], {
        phase,
        rules: { ...TWO_STEP_RULES, type },
      });
      expect(events).toEqual([{ type: 'phase_passed', phase, nextPhase }]);
    },
  );

  test('an exactly met 7% target passes', () => {
    const rules = { ...TWO_STEP_RULES, profitTargetBps: [700, 500] };
    expect(replayFeed([createProfitRecord([175, 175, 175, 175])], { rules }).account.status).toBe(
      'passed',
    );
  });

  test('one cent below the target does not pass', () => {
    expect(replayFeed([createProfitRecord([200, 200, 200, 199.99])]).account.status).toBe('active');
  });

  test('an open trade delays the pass', () => {
    const record = createProfitRecord([200, 200, 200, 200], [createOpenTrade(9, 4, 0)]);
    expect(replayFeed([record]).account.status).toBe('active');
  });

  test('too few trading days delay the pass', () => {
    expect(replayFeed([createProfitRecord([400, 400, 400])]).account.status).toBe('active');
  });

  test('a funded account has no target', () => {
    expect(
      replayFeed([createProfitRecord([900, 900, 900, 900])], { phase: 'funded' }).events,
    ).toEqual([]);
  });
});

describe('warnings', () => {
  test('one cent less than 80% of the limit does not warn', () => {
    expect(replayFeed(createEquityRecords(1, [9600.01])).events).toEqual([]);
  });

  test('80% of the limit warns once in a server day', () => {
    const { events } = replayFeed(createEquityRecords(1, [9600, 9900, 9550]));
    expect(events).toEqual([{ type: 'rule_warning', rule: 'daily_loss' }]);
  });

  test('the next server day warns again', () => {
    const { events } = replayFeed([
      ...createEquityRecords(1, [9600]),
      ...createEquityRecords(2, [9600]),
    ]);
    expect(events).toHaveLength(2);
  });

  test('each rule has its own warning', () => {
    const { events } = replayFeed([createProfitRecord([-390, -420])]);
    expect(events).toMatchObject([{ rule: 'daily_loss' }, { rule: 'max_drawdown' }]);
  });

  test('a breach suppresses the warning of the other rule', () => {
    expect(replayFeed(createEquityRecords(1, [9100])).events).toMatchObject([
      { type: 'account_failed' },
    ]);
  });

  test('the personal loss alert warns once in a server day', () => {
    const { events } = replayFeed(createEquityRecords(1, [9850.01, 9850, 9800]), {
      lossAlertCents: 15_000,
    });
    expect(events).toEqual([{ type: 'rule_warning', rule: 'loss_alert' }]);
  });
});
