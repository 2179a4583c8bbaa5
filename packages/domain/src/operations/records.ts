import type { FeedIssue } from '../accounts/account';
import type { EpochMs } from '../time/durations';

/** `operators/{uid}` */
export interface Operator {
  email: string;
  grantedAt: EpochMs;
}

export const AUDIT_TARGET_TYPES = [
  'payout',
  'ticket',
  'account',
  'order',
  'product',
  'document',
  'exchangeRate',
  'command',
] as const;
export type AuditTargetType = (typeof AUDIT_TARGET_TYPES)[number];

/** `auditLog/{id}` */
export interface AuditEntry {
  id: string;
  operatorId: string;
  operatorEmail: string;
  /** The callable's name. */
  action: string;
  targetType: AuditTargetType;
  targetId: string;
  /** The affected trader. A purge sets it and `note` to null. */
  userId: string | null;
  /** Free text, such as a reason or a transfer reference. */
  note: string | null;
  /** Values without personal data. A key such as `previousStatus` holds the earlier `status`. */
  details: Record<string, string | number | boolean | null>;
  createdAt: EpochMs;
}

/** `syncErrors/{id}`: the latest feed problem of one account, or of one shard's gateway requests. */
export interface SyncError {
  id: string;
  shardIndex: number;
  kind: FeedIssue | 'gateway_error';
  cause: string;
  userId: string | null;
  accountId: string | null;
  login: string | null;
  occurredAt: EpochMs;
}
