import {
  containsBucket,
  findAccountHeartbeat,
  MINUTE_MS,
  SECOND_MS,
  type EpochMs,
  type ShardHeartbeat,
  type TradingAccount,
} from '@phasecrest/domain';
import { identity, minBy } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import { toVersionedDocument, type VersionedDocument } from '../database/documents';
import { isWriteConflict } from '../database/writeErrors';
import type { Services } from '../services';
import type { Shard } from './sharding';

export interface AccountDocument extends VersionedDocument<TradingAccount> {
  /** Of the record that produced `data`. Absent after a read from Firestore or a feed issue. */
  recordFingerprint?: string;
}

/** Covers the delay between taking `revisedAt` from the clock and committing it. */
const REVISION_OVERLAP_MS = 30 * SECOND_MS;
/** Bounds how long a write that did not set `revisedAt` stays unnoticed. */
const RELOAD_INTERVAL_MS = 10 * MINUTE_MS;

function hasLiveLogin({ status, suspension }: TradingAccount): boolean {
  if (status !== 'suspended') return status === 'active';
  return suspension?.previousStatus === 'active' && suspension.cause !== 'deletion';
}

/** Holds a shard's accounts between ticks, so that a tick reads only what others have changed. */
export class ShardCache {
  private readonly accountsById = new Map<string, AccountDocument>();
  private heartbeats: ShardHeartbeat[] = [];
  private heartbeatUpdateTime: Timestamp | undefined;
  private refreshedAt: EpochMs | null = null;
  private loadedAt: EpochMs = 0;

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

  /** An unchanged account is not written, so the heartbeat supplies the time of its last record. */
  setAccount(document: AccountDocument): void {
    const account = document.data;
    if (!hasLiveLogin(account) || !containsBucket(this.shard, account.syncBucket)) {
      this.deleteAccount(account.id);
      return;
    }
    const heartbeat = findAccountHeartbeat(account, this.heartbeats);
    const data =
      heartbeat !== null && heartbeat.earliestRecordAt > (account.lastRecordAt ?? 0)
        ? { ...account, lastRecordAt: heartbeat.earliestRecordAt, lastSyncAt: heartbeat.syncedAt }
        : account;
    this.accountsById.set(account.id, { ...document, data });
  }

  /** Notes a repeated record. It updates the entry in place, because copying would dominate the tick. */
  advanceRecordTime({ data }: AccountDocument, recordedAt: EpochMs, receivedAt: EpochMs): void {
    data.lastRecordAt = recordedAt;
    data.lastSyncAt = Math.min(recordedAt, receivedAt);
  }

  deleteAccount(accountId: string): void {
    this.accountsById.delete(accountId);
  }

  /** Makes the next `refresh` load the whole shard. */
  invalidate(): void {
    this.accountsById.clear();
    this.refreshedAt = null;
  }

  async refresh(): Promise<void> {
    const startedAt = this.services.clock.now();
    // Heartbeats are read first, so that none is newer than the accounts that it dates.
    const heartbeats = await getCollection(this.services.firestore, 'syncShards').get();
    const updateTime = heartbeats.docs.find(
      ({ id }) => id === String(this.shard.index),
    )?.updateTime;
    const hasOverlappingRun = updateTime?.valueOf() !== this.heartbeatUpdateTime?.valueOf();
    if (hasOverlappingRun || startedAt - this.loadedAt >= RELOAD_INTERVAL_MS) this.invalidate();
    if (this.refreshedAt === null) this.loadedAt = startedAt;
    this.heartbeats = heartbeats.docs.map((snapshot) => snapshot.data());
    this.heartbeatUpdateTime = updateTime;

    // Streaming releases each snapshot at once; it takes several times the memory of its data.
    for await (const snapshot of this.createRefreshQuery().stream()) {
      this.setAccount(
        toVersionedDocument(snapshot as unknown as QueryDocumentSnapshot<TradingAccount>),
      );
    }
    this.refreshedAt = startedAt;
  }

  /** Call only after every batch of the tick has committed. */
  async writeHeartbeat(polledAt: EpochMs): Promise<void> {
    const heartbeat = this.createHeartbeat(polledAt);
    const reference = getCollection(this.services.firestore, 'syncShards').doc(
      String(this.shard.index),
    );
    const lastUpdateTime = this.heartbeatUpdateTime;
    try {
      const result = await (lastUpdateTime === undefined
        ? reference.create(heartbeat)
        : reference.update({ ...heartbeat }, { lastUpdateTime }));
      this.heartbeats = [heartbeat];
      this.heartbeatUpdateTime = result.writeTime;
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      // An overlapping run finished a tick meanwhile. Its heartbeat is not overwritten.
      this.invalidate();
    }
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
      syncedAt: Math.min(polledAt, earliestRecordAt ?? polledAt),
      earliestRecordAt: earliestRecordAt ?? 0,
    };
  }

  private createRefreshQuery(): Query<TradingAccount> {
    const accounts = getCollection(this.services.firestore, 'accounts');
    if (this.refreshedAt !== null)
      return accounts.where('revisedAt', '>=', this.refreshedAt - REVISION_OVERLAP_MS);
    return accounts
      .where('status', 'in', ['active', 'suspended'])
      .where('syncBucket', '>=', this.shard.firstBucket)
      .where('syncBucket', '<=', this.shard.lastBucket);
  }
}
