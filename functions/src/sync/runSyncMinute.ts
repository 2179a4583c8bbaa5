import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@phasecrest/domain';
import * as logger from 'firebase-functions/logger';

import type { Services } from '../services';
import { runSyncTick } from './runSyncTick';
import type { ShardCache } from './ShardCache';

export const TICK_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Cloud Scheduler fires once a minute at most, so one run makes six ticks at absolute deadlines.
 * A slow tick drops the deadlines that it overran, and a failed tick does not end the run.
 */
export async function runSyncMinute(
  services: Services,
  cache: ShardCache,
  waitForDuration: (durationMs: number) => Promise<unknown> = setTimeout,
): Promise<void> {
  const startedAt = services.clock.now();
  let deadlineOffsetMs = 0;
  while (deadlineOffsetMs < MINUTE_MS) {
    await waitForDuration(Math.max(0, startedAt + deadlineOffsetMs - services.clock.now()));
    try {
      await runSyncTick(services, cache);
    } catch (error) {
      logger.error(`Sync tick of shard ${cache.shard.index} failed`, error);
    }
    const elapsedIntervalCount = Math.ceil((services.clock.now() - startedAt) / TICK_INTERVAL_MS);
    deadlineOffsetMs = Math.max(
      deadlineOffsetMs + TICK_INTERVAL_MS,
      elapsedIntervalCount * TICK_INTERVAL_MS,
    );
  }
}
