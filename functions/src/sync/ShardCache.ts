import {
  containsBucket,
  findAccountHeartbeat,
  MINUTE_MS,
  type EpochMs,
  type ShardHeartbeat,
  type TradingAccount,
} from '@phasecrest/domain';
import { identity, isEqual, minBy, uniq } from 'es-toolkit';
import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import { findDocument, toVersionedDocument, type VersionedDocument } from '../database/documents';
import { isWriteConflict } from '../database/writeErrors';
import type { Services } from '../services';
import {
  enqueueAccountRevision,
  listAccountRevisions,
  type AccountRevision,
} from './accountRevisions';
import { mapToCompletion } from './mapToCompletion';
import { areRangesOverlapping, type Shard } from './sharding';

export interface AccountDocument extends VersionedDocument<TradingAccount> {
  /** Of the record that produced `data`. Absent after a read from Firestore or a feed issue. */
  recordFingerprint?: string;
  /** Set after a write conflict, whose cause can be a stored trade that repeats with a later `closeTime`. */
  shouldVerifyNewTickets?: boolean;
}

/** Bounds how long a write that enqueued no revision stays unnoticed. */
const RELOAD_INTERVAL_MS = 10 * MINUTE_MS;
const CONCURRENT_READS = 50;

function hasLiveLogin({ status, suspension }: TradingAccount): boolean {
  if (status !== 'suspended') return status === 'active';
  return suspension?.previousStatus === 'active' && suspension.cause !== 'deletion';
}

/** Holds a shard's accounts between ticks, so that a tick reads only what others have changed. */
export class ShardCache {
  private readonly accountsById = new Map<string, AccountDocument>();
  private heartbeats: ShardHeartbeat[] = [];
  /** By document id, for the shard's own heartbeat and those whose buckets overlap the shard's. */
  private heartbeatUpdateTimes = new Map<string, Timestamp | undefined>();
  /** Read by the last `refresh`, and deleted with the next heartbeat. */
  private revisions: QueryDocumentSnapshot<AccountRevision>[] = [];
  private loadedAt: EpochMs | null = null;

  constructor(
    private readonly services: Services,
    readonly shard: Shard,
  ) {}

  getAccounts(): AccountDocument[] {
    return [...this.accountsById.values()];
  }

  getAccount(accountId: string): AccountDocument | undefined {
    return this.accountsById.get(accountId);
  }

  setAccount(document: AccountDocument): void {
    const account = document.data;
    if (hasLiveLogin(account) && containsBucket(this.shard, account.syncBucket))
      this.accountsById.set(account.id, document);
    else this.accountsById.delete(account.id);
  }

  /** Notes a repeated record. It updates the entry in place, because copying would dominate the tick. */
  advanceRecordTime({ data }: AccountDocument, recordedAt: EpochMs, receivedAt: EpochMs): void {
    data.lastRecordAt = recordedAt;
    data.lastSyncAt = Math.min(recordedAt, receivedAt);
  }

  /** Replaces the account's entry with its stored state. */
  async loadAccount(accountId: string): Promise<void> {
    const accounts = getCollection(this.services.firestore, 'accounts');
    const document = await findDocument(accounts.doc(accountId));
    if (document === null) this.accountsById.delete(accountId);
    else this.setLoadedAccount(document);
  }

  /** Makes the next `refresh` load the whole shard. */
  invalidate(): void {
    this.accountsById.clear();
    this.loadedAt = null;
  }

  async refresh(): Promise<void> {
    const { firestore, clock } = this.services;
    // Accounts are read last, so that none is older than its heartbeat or its revision.
    const [heartbeats, revisions] = await Promise.all([
      getCollection(firestore, 'syncShards').get(),
      listAccountRevisions(firestore, this.shard),
    ]);
    this.setHeartbeats(heartbeats.docs);
    this.revisions = revisions;
    if (this.loadedAt === null || clock.now() - this.loadedAt >= RELOAD_INTERVAL_MS)
      await this.loadAllAccounts();
    else await this.loadRevisedAccounts();
  }

  /** Call only after every batch of the tick has committed. */
  async writeHeartbeat(polledAt: EpochMs): Promise<void> {
    const { firestore } = this.services;
    const heartbeat = this.createHeartbeat(polledAt);
    const reference = getCollection(firestore, 'syncShards').doc(String(this.shard.index));
    const lastUpdateTime = this.heartbeatUpdateTimes.get(reference.id);
    const batch = firestore.batch();
    if (lastUpdateTime === undefined) batch.create(reference, heartbeat);
    else batch.update(reference, { ...heartbeat }, { lastUpdateTime });
    // Another run that has missed these revisions finds this heartbeat and reloads.
    for (const { ref } of this.revisions) batch.delete(ref);
    try {
      const [result] = await batch.commit();
      this.heartbeatUpdateTimes.set(reference.id, result?.writeTime);
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      // An overlapping run finished a tick meanwhile. Its heartbeat is not overwritten, so only
      // revisions can tell that run about this tick's writes.
      await this.enqueueRevisionsSince(lastUpdateTime?.toMillis() ?? 0);
      this.invalidate();
    }
  }

  private async enqueueRevisionsSince(startAt: EpochMs): Promise<void> {
    const { firestore } = this.services;
    const batch = firestore.batch();
    for (const { data, updateTime } of this.getAccounts()) {
      if (updateTime.toMillis() >= startAt) enqueueAccountRevision(firestore, batch, data);
    }
    await batch.commit();
  }

  private createHeartbeat(polledAt: EpochMs): ShardHeartbeat {
    const { firstBucket, lastBucket } = this.shard;
    const recordTimes = this.getAccounts().flatMap(({ data }) =>
      data.feedIssue === null ? (data.lastRecordAt ?? []) : [],
    );
    const earliestRecordAt = minBy(recordTimes, identity);
    return {
      firstBucket,
      lastBucket,
      polledAt,
      syncedAt: Math.min(polledAt, earliestRecordAt ?? polledAt),
      earliestRecordAt: earliestRecordAt ?? 0,
    };
  }

  /** Invalidates the cache if another run has finished a tick for any of the shard's buckets. */
  private setHeartbeats(snapshots: QueryDocumentSnapshot<ShardHeartbeat>[]): void {
    const updateTimes = new Map(
      snapshots
        // After the shard count changes, the shard's own document can still hold other buckets.
        .filter(
          (snapshot) =>
            snapshot.id === String(this.shard.index) ||
            areRangesOverlapping(snapshot.data(), this.shard),
        )
        .map(({ id, updateTime }) => [id, updateTime]),
    );
    if (!isEqual(updateTimes, this.heartbeatUpdateTimes)) this.invalidate();
    this.heartbeats = snapshots.map((snapshot) => snapshot.data());
    this.heartbeatUpdateTimes = updateTimes;
  }

  /** An unchanged account is not written, so the heartbeat supplies the time of its last record. */
  private setLoadedAccount(document: AccountDocument): void {
    const heartbeat = findAccountHeartbeat(document.data, this.heartbeats);
    if (heartbeat !== null && heartbeat.earliestRecordAt > (document.data.lastRecordAt ?? 0))
      this.advanceRecordTime(document, heartbeat.earliestRecordAt, heartbeat.syncedAt);
    this.setAccount(document);
  }

  private async loadAllAccounts(): Promise<void> {
    this.invalidate();
    const accounts = getCollection(this.services.firestore, 'accounts')
      .where('status', 'in', ['active', 'suspended'])
      .where('syncBucket', '>=', this.shard.firstBucket)
      .where('syncBucket', '<=', this.shard.lastBucket);
    // Streaming releases each snapshot at once; it takes several times the memory of its data.
    for await (const snapshot of accounts.stream()) {
      this.setLoadedAccount(
        toVersionedDocument(snapshot as unknown as QueryDocumentSnapshot<TradingAccount>),
      );
    }
    this.loadedAt = this.services.clock.now();
  }

  private async loadRevisedAccounts(): Promise<void> {
    const accountIds = uniq(this.revisions.map((revision) => revision.data().accountId));
    await mapToCompletion(accountIds, CONCURRENT_READS, (id) => this.loadAccount(id));
  }
}
