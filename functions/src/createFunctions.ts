import { CALLABLE_NAMES, type CallableName } from '@phasecrest/domain';
import { mapValues, range } from 'es-toolkit';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import {
  onCall,
  onRequest,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { executeCallable } from './callables/executeCallable';
import { RefusalError } from './callables/RefusalError';
import { toHttpsError } from './callables/toHttpsError';
import { httpHandlers } from './http/httpHandlers';
import { handleProfileUpdate } from './leaderboard/handleProfileUpdate';
import { executeOutboxEntry } from './outbox/executeOutboxEntry';
import { scheduledJobs } from './scheduledJobs';
import type { Services } from './services';
import { runSyncMinute } from './sync/runSyncMinute';
import { ShardCache } from './sync/ShardCache';
import { createShard, type Shard } from './sync/sharding';

const JOB_TIMEOUT_SECONDS = 540;
/** The last tick starts after 50 s, so the default of 60 s would abort a slow one. */
const SYNC_TIMEOUT_SECONDS = 120;
const CALLABLE_OPTIONS: Partial<Record<CallableName, CallableOptions>> = {
  // Anyone can make it store a counter per e-mail address. A call holds one of these 800 request
  // slots for 4 s, which limits that to about 200 counters a second.
  requestSignInLink: { maxInstances: 10, concurrency: 80 },
};

function createCallable(getServices: () => Services, name: CallableName): HttpsFunction {
  return onCall(CALLABLE_OPTIONS[name] ?? {}, async ({ data, auth }) => {
    try {
      return await executeCallable(getServices(), name, data, auth?.token);
    } catch (error) {
      throw error instanceof RefusalError ? toHttpsError(error) : error;
    }
  });
}

function createSyncFunction(getServices: () => Services, shard: Shard): ScheduleFunction {
  // A warm instance keeps its cache for the next run. An overlapping run starts with its own.
  let idleCache: ShardCache | undefined;
  return onSchedule(
    { schedule: '* * * * *', timeoutSeconds: SYNC_TIMEOUT_SECONDS, memory: '1GiB' },
    async () => {
      const cache = idleCache ?? new ShardCache(getServices(), shard);
      idleCache = undefined;
      await runSyncMinute(getServices(), cache);
      idleCache = cache;
    },
  );
}

/**
 * Returns every Cloud Function by name. `createServices` runs at the first invocation, because the
 * CLI loads this code for deployment without parameters and secrets.
 */
export function createFunctions(
  createServices: () => Services,
  syncShardCount = 1,
): Record<string, unknown> {
  let services: Services | undefined;
  const getServices = (): Services => (services ??= createServices());
  return {
    ...Object.fromEntries(CALLABLE_NAMES.map((name) => [name, createCallable(getServices, name)])),
    ...mapValues(httpHandlers, (handleRequest) =>
      onRequest((request, response) => handleRequest(getServices(), request, response)),
    ),
    ...mapValues(scheduledJobs, ({ schedule, runJob }) =>
      onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, async () => {
        await runJob(getServices());
      }),
    ),
    ...Object.fromEntries(
      range(syncShardCount).map((index) => [
        `syncShard${index}`,
        createSyncFunction(getServices, createShard(index, syncShardCount)),
      ]),
    ),
    updateLeaderboardEntries: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      ({ data: change }) => change && handleProfileUpdate(getServices(), change),
    ),
    executeOutboxCommand: onDocumentCreated('outbox/{entryId}', ({ params }) =>
      executeOutboxEntry(getServices(), params.entryId),
    ),
  };
}
