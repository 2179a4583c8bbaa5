import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS } from '@phasecrest/domain';

import { createDevServices } from './createDevServices';
import { scheduledJobs } from '../../functions/src/scheduledJobs';
import { TICK_INTERVAL_MS } from '../../functions/src/sync/runSyncMinute';
import { runSyncTick } from '../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../functions/src/sync/ShardCache';
import { createShard } from '../../functions/src/sync/sharding';

/** Also applies to hourly and daily jobs, so that their effects show during a dev run. */
const JOB_INTERVAL_MS = MINUTE_MS;

async function repeatJob(
  name: string,
  intervalMs: number,
  runJob: () => Promise<unknown>,
): Promise<never> {
  for (;;) {
    await Promise.all([
      runJob().catch((error: unknown) => console.error(`Job ${name} failed:`, error)),
      setTimeout(intervalMs),
    ]);
  }
}

// The Functions emulator never fires a schedule, so this process calls the jobs on timers.
const services = createDevServices();
const cache = new ShardCache(services, createShard(0, 1));

void repeatJob('sync', TICK_INTERVAL_MS, () => runSyncTick(services, cache));
for (const [name, { runJob }] of Object.entries(scheduledJobs)) {
  void repeatJob(name, JOB_INTERVAL_MS, () => runJob(services));
}
