import { assert, describe, expect, test } from 'vitest';

import { applyReinstatement } from './reinstatement';
import { parseFeedRecord } from '../feed/feedRecord';
import { replayRecords } from '../feed/replay';
import { createRecord, createServerTime, replayFeed } from '../testing/feedFixtures';

/** Receives every warning at 9,550, fails at 9,490 and is reinstated at 9,530, all on 1 March. */
function createReinstatedAccount() {
  const { account } = replayFeed(
    [
      createRecord(createServerTime(1, '10:00:00'), { equity: 9550 }),
      createRecord(createServerTime(1, '11:00:00'), { equity: 9490 }),
    ],
    { lossAlertCents: 20_000 },
  );
  const { record } = parseFeedRecord(createRecord(createServerTime(1), { balance: 9530 }));
  const result = applyReinstatement(account, record);
  assert(result.outcome === 'applied');
  return result.account;
}

describe('later on the server day of a reinstatement', () => {
  function listEvents(equity: number) {
    const record = createRecord(createServerTime(1, '13:00:00'), { balance: 9530, equity });
    return replayRecords(createReinstatedAccount(), [record]).events;
  }

  test('the restarted daily limit warns again', () => {
    expect(listEvents(9100)).toContainEqual({ type: 'rule_warning', rule: 'daily_loss' });
  });

  test('a loss alert that was already sent is not repeated', () => {
    expect(listEvents(9300)).toEqual([]);
  });

  test('a breach is measured from the equity at the reinstatement', () => {
    expect(listEvents(9030)).toMatchObject([
      { evidence: { dayStartEquityCents: 953_000, isDayStartFromReinstatement: true } },
    ]);
  });
});

test('the next server day starts from the equity at 00:00 again', () => {
  const record = createRecord(createServerTime(2), { balance: 9530 });

  const { account } = replayRecords(createReinstatedAccount(), [record]);

  expect(account.isDayStartFromReinstatement).toBe(false);
});
