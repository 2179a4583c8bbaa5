import { getNearerLossObjective, SECOND_MS } from '@phasecrest/domain';
import { describe, expect } from 'vitest';

import { playOutcomeFeed } from '../../../dev/feeds/playOutcomeFeed';
import { test } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';

async function syncForOneMinute({ clock, runSync }: TestContext) {
  for (let tickIndex = 0; tickIndex < 6; tickIndex += 1) {
    clock.advanceTime(10 * SECOND_MS);
    await runSync();
  }
}

describe.each([
  { type: 'two_step', sizeCents: 1_000_000 },
  { type: 'one_step', sizeCents: 20_000_000 },
] as const)('on a $type account that is down 1% today', (rules) => {
  async function playFeed(testContext: TestContext, name: Parameters<typeof playOutcomeFeed>[1]) {
    const { id, login } = await testContext.createAccount(rules);
    await testContext.mt5.setEquity(login, rules.sizeCents * 0.99);
    await playOutcomeFeed(testContext, name, login);
    await syncForOneMinute(testContext);
    return testContext.getAccount(id);
  }

  test('the pass feed passes the phase', async ({ testContext }) => {
    expect(await playFeed(testContext, 'pass')).toMatchObject({ status: 'passed' });
  });

  test('the daily-loss-breach feed fails the account', async ({ testContext }) => {
    expect(await playFeed(testContext, 'daily-loss-breach')).toMatchObject({ status: 'failed' });
  });

  test('the warning feed ends between the warning level and the limit', async ({ testContext }) => {
    const account = await playFeed(testContext, 'warning');

    expect(getNearerLossObjective(account).level).toBe('warning');
  });
});

test('a feed for an unknown login is refused with the login', async ({ testContext }) => {
  await expect(playOutcomeFeed(testContext, 'pass', '42')).rejects.toThrow('login 42');
});
