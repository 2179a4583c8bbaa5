import type { EpochMs } from '@phasecrest/domain';
import { uniq } from 'es-toolkit';

import type { HistoryStep } from './accountHistory';
import { runSyncTick } from '../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../functions/src/sync/ShardCache';
import { createShard } from '../../functions/src/sync/sharding';
import type { RunningFakes } from '../fakes/startFakes';
import { purchaseAccount, type FixtureContext } from '../fixtures/accounts';
import { drainOutbox } from '../fixtures/drainOutbox';
import type { TestUser } from '../fixtures/users';
import type { SettableClock } from '../SettableClock';

/** `services` and `fakes` must both use `clock`. */
export interface SeedContext extends FixtureContext {
  clock: SettableClock;
  fakes: RunningFakes;
}

export interface AccountHistory {
  trader: TestUser;
  productId: string;
  purchaseTime: EpochMs;
  steps: HistoryStep[];
}

/** A callable that a user invokes right after the sync at `time`. */
export interface UserAction {
  time: EpochMs;
  execute(): Promise<unknown>;
}

/**
 * Moves the clock through every history at once. Orders, provisioning and the sync are the
 * production code, so each stored figure follows from the fake MT5 server's ledger.
 */
export async function replayHistories(
  context: SeedContext,
  histories: AccountHistory[],
  actions: UserAction[],
): Promise<void> {
  const { services, clock, fakes } = context;
  const cache = new ShardCache(services, createShard(0, 1));
  const stepsByAccountId = new Map<string, HistoryStep[]>();
  const historyTimes = histories.flatMap(({ purchaseTime, steps }) => [
    purchaseTime,
    ...steps.map((step) => step.time),
  ]);
  const times = uniq([...historyTimes, ...actions.map((action) => action.time)]);

  for (const time of times.sort((left, right) => left - right)) {
    clock.setTime(time);
    const purchases = histories.filter(({ purchaseTime }) => purchaseTime === time);
    await Promise.all(
      purchases.map(async ({ trader, productId, steps }) => {
        stepsByAccountId.set(await purchaseAccount(context, trader, productId), steps);
      }),
    );

    let hasCommands = purchases.length > 0;
    for (const { data: account } of cache.getAccounts()) {
      const step = stepsByAccountId.get(account.id)?.find((candidate) => candidate.time === time);
      if (step === undefined || account.login === null) continue;
      step.updateLedger(fakes.mt5Gateway.getAccount(account.login));
      if (step.endsPhase) hasCommands = true;
    }
    await runSyncTick(services, cache);

    for (const action of actions.filter((candidate) => candidate.time === time)) {
      await action.execute();
      hasCommands = true;
    }
    if (hasCommands) {
      await drainOutbox(services);
      await runSyncTick(services, cache);
    }
  }
}
