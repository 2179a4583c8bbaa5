import type { EpochMs } from '@phasecrest/domain';
import { chunk, partition } from 'es-toolkit';
import pMap from 'p-map';

import { isInvalidWrite, isWriteConflict } from '../database/writeErrors';
import { getErrorMessage } from '../errorMessage';
import type { Services } from '../services';
import { hasChanges, type AccountUpdate } from './accountUpdate';
import { mapToCompletion } from './mapToCompletion';
import { createFeedIssueUpdate, planAccountUpdate } from './planAccountUpdate';
import { calculateRecordFingerprint } from './repeatedRecords';
import type { AccountDocument, ShardCache } from './ShardCache';
import { writeSyncError } from './syncErrors';
import { writeAccountUpdate } from './writeAccountUpdate';

const WRITES_PER_BATCH = 250;
const CONCURRENT_BATCHES = 8;
const CONCURRENT_PLANS = 200;
const MAX_ACCOUNT_ATTEMPTS = 5;

export interface TickContext {
  services: Services;
  cache: ShardCache;
  /** When the gateway's response arrived. */
  receivedAt: EpochMs;
}

/** An account with the record that the gateway delivered for it, if any. */
export interface Delivery {
  account: AccountDocument;
  rawRecord: unknown;
}

interface PlannedDelivery {
  rawRecord: unknown;
  update: AccountUpdate;
}

function createRejection(account: AccountDocument, error: unknown): AccountUpdate {
  return createFeedIssueUpdate(account, { kind: 'rejected', cause: getErrorMessage(error) });
}

async function planDelivery(
  context: TickContext,
  { account, rawRecord }: Delivery,
): Promise<PlannedDelivery> {
  try {
    return {
      rawRecord,
      update: await planAccountUpdate(
        context.services.firestore,
        account,
        rawRecord,
        context.receivedAt,
      ),
    };
  } catch (error) {
    return { rawRecord, update: createRejection(account, error) };
  }
}

function cacheResult(
  cache: ShardCache,
  { rawRecord, update }: PlannedDelivery,
  updateTime = update.previous.updateTime,
): void {
  const { previous, account } = update;
  const isApplied =
    account.feedIssue === null && account.lastRecordAt !== previous.data.lastRecordAt;
  const recordFingerprint = isApplied ? calculateRecordFingerprint(rawRecord) : undefined;
  cache.setAccount({ reference: previous.reference, data: account, updateTime, recordFingerprint });
}

async function commitPlans(
  { services, cache }: TickContext,
  plans: PlannedDelivery[],
): Promise<void> {
  const batch = services.firestore.batch();
  for (const { update } of plans) {
    writeAccountUpdate(services, batch, update);
    if (update.feedError === null) continue;
    const { id: accountId, userId, login } = update.account;
    writeSyncError(services, batch, {
      ...update.feedError,
      shardIndex: cache.shard.index,
      accountId,
      userId,
      login,
    });
  }
  // Every write that changes a document reports the batch's commit time.
  const [result] = await batch.commit();
  for (const plan of plans) cacheResult(cache, plan, result?.writeTime);
}

/** Rereads an account that another writer changed and applies the record to its current state. */
async function retryDelivery(
  context: TickContext,
  { rawRecord, update }: PlannedDelivery,
  attempt: number,
): Promise<void> {
  await context.cache.loadAccount(update.account.id);
  const account = context.cache.getAccount(update.account.id);
  if (account === undefined) return;
  const delivery = { account: { shouldVerifyNewTickets: true, ...account }, rawRecord };
  await syncDeliveries(context, [delivery], attempt);
}

/** Bisects a failed batch, so that one conflicting or unwritable account does not block the others. */
async function commitOrBisect(
  context: TickContext,
  plans: PlannedDelivery[],
  attempt: number,
): Promise<void> {
  try {
    await commitPlans(context, plans);
  } catch (error) {
    const [plan] = plans;
    if (
      plan === undefined ||
      attempt === MAX_ACCOUNT_ATTEMPTS ||
      !(isWriteConflict(error) || isInvalidWrite(error))
    )
      throw error;
    if (plans.length > 1) {
      const halves = chunk(plans, Math.ceil(plans.length / 2));
      await mapToCompletion(halves, halves.length, (half) =>
        commitOrBisect(context, half, attempt),
      );
    } else if (isWriteConflict(error)) {
      await retryDelivery(context, plan, attempt + 1);
    } else {
      await commitPlans(context, [
        { ...plan, update: createRejection(plan.update.previous, error) },
      ]);
    }
  }
}

/** An account's writes stay in one batch, however many trades its record has. */
function splitIntoBatches(plans: PlannedDelivery[]): PlannedDelivery[][] {
  const batches: PlannedDelivery[][] = [];
  let writeCount = WRITES_PER_BATCH;
  for (const plan of plans) {
    if (writeCount >= WRITES_PER_BATCH) {
      batches.push([]);
      writeCount = 0;
    }
    batches.at(-1)?.push(plan);
    writeCount += 1 + plan.update.closedTrades.length + plan.update.equityPoints.length;
  }
  return batches;
}

/** Applies each delivery and commits the accounts that changed. */
export async function syncDeliveries(
  context: TickContext,
  deliveries: Delivery[],
  attempt = 1,
): Promise<void> {
  const plans = await pMap(deliveries, (delivery) => planDelivery(context, delivery), {
    concurrency: CONCURRENT_PLANS,
  });
  const [changedPlans, unchangedPlans] = partition(plans, ({ update }) => hasChanges(update));
  for (const plan of unchangedPlans) cacheResult(context.cache, plan);

  // Events commit first: the next record repeats figures and trades, but not a momentary breach.
  for (const group of partition(changedPlans, ({ update }) => update.events.length > 0)) {
    await mapToCompletion(splitIntoBatches(group), CONCURRENT_BATCHES, (batchPlans) =>
      commitOrBisect(context, batchPlans, attempt),
    );
  }
}
