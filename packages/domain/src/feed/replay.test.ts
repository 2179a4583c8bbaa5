import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getNearerLossObjective } from '../accounts/objectives';
import { convertToFullHistory, feedArbitrary } from '../testing/feedArbitrary';
import { replayFeed } from '../testing/feedFixtures';

const PROPERTY_OPTIONS = { seed: 20_270_301, numRuns: 300 };

function getOutcome(records: unknown[]) {
  const { account, performance, events } = replayFeed(records);
  return { account, performance, events };
}

test('repeating records leaves the result unchanged', () => {
  fc.assert(
    fc.property(feedArbitrary, (feed) => {
      const repeatedFeed = feed.flatMap((record, index) => [
        record,
        record,
        feed[Math.floor(index / 2)],
      ]);
      expect(getOutcome(repeatedFeed)).toEqual(getOutcome(feed));
    }),
    PROPERTY_OPTIONS,
  );
});

test('full history gives the same result as incremental history', () => {
  fc.assert(
    fc.property(feedArbitrary, (feed) => {
      expect(getOutcome(convertToFullHistory(feed))).toEqual(getOutcome(feed));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an account has failed exactly when its equity is at or below a threshold', () => {
  fc.assert(
    fc.property(feedArbitrary, (feed) => {
      const { account } = replayFeed(feed);
      const isAtThreshold = account.equityCents <= getNearerLossObjective(account).thresholdCents;
      expect(account.status === 'failed').toBe(isAtThreshold);
    }),
    PROPERTY_OPTIONS,
  );
});
