import { purgeDeletedUsers } from './deletion/purgeDeletedUsers';
import { recalculateLeaderboard } from './leaderboard/recalculateLeaderboard';
import { executeDueCommands } from './outbox/executeDueCommands';
import type { Services } from './services';

interface ScheduledJob {
  /** A cron expression. */
  schedule: string;
  /** Cloud Scheduler delivers at least once, so a job must tolerate repeated and overlapping runs. */
  runJob(services: Services): Promise<unknown>;
}

/** Each key is the name of a scheduled function. The sync has its own function per shard. */
export const scheduledJobs: Record<string, ScheduledJob> = {
  purgeDeletedUsers: { schedule: '0 4 * * *', runJob: purgeDeletedUsers },
  recalculateLeaderboard: { schedule: '0 * * * *', runJob: recalculateLeaderboard },
  retryOutboxCommands: { schedule: '* * * * *', runJob: executeDueCommands },
};
