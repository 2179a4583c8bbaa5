import { hash } from 'node:crypto';

import { serverTimeSchema, type EpochMs } from '@phasecrest/domain';
import { z } from 'zod';

import { MAX_RECORD_AGE_MS } from './planAccountUpdate';
import type { AccountDocument } from './ShardCache';

const recordTimeSchema = z.compile(z.object({ serverTime: serverTimeSchema }));

/** Identifies everything in a raw record except its `serverTime`. */
export function calculateRecordFingerprint(rawRecord: unknown): string {
  return hash('sha256', JSON.stringify({ ...(rawRecord as object), serverTime: null }), 'base64');
}

/**
 * Most records differ from their predecessor only in `serverTime`. If that time is current and in
 * the same server day, the rule engine would change nothing else.
 * Returns the time of such a record, and null for a record that needs the engine.
 */
export function findRepetitionTime(
  { data: account, recordFingerprint }: AccountDocument,
  rawRecord: unknown,
  now: EpochMs,
): EpochMs | null {
  if (
    recordFingerprint === undefined ||
    recordFingerprint !== calculateRecordFingerprint(rawRecord)
  )
    return null;
  const time = recordTimeSchema.safeParse(rawRecord).data?.serverTime;
  if (time === undefined) return null;

  const { recordedAt, serverDay, utcOffsetMinutes } = time;
  const isSameDay =
    serverDay === account.serverDay && utcOffsetMinutes === account.utcOffsetMinutes;
  const isCurrent =
    recordedAt > (account.lastRecordAt ?? 0) && Math.abs(now - recordedAt) <= MAX_RECORD_AGE_MS;
  return isSameDay && isCurrent ? recordedAt : null;
}
