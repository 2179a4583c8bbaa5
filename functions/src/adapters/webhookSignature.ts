import { createHmac, timingSafeEqual } from 'node:crypto';

import { MINUTE_MS, SECOND_MS, type EpochMs } from '@phasecrest/domain';

const SIGNATURE_PATTERN = /^t=(\d{1,12}),\s*v1=([\da-f]{64})$/i;
/** Limits how long a captured request can be replayed. */
const MAX_CLOCK_DIFFERENCE_MS = 5 * MINUTE_MS;

export function calculateWebhookDigest(secret: string, timestamp: string, rawBody: Buffer): Buffer {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest();
}

export function verifyWebhookSignature(
  secret: string,
  rawBody: Buffer,
  signature: string | undefined,
  now: EpochMs,
): void {
  const [, timestamp, digest] = SIGNATURE_PATTERN.exec(signature ?? '') ?? [];
  if (timestamp === undefined || digest === undefined)
    throw new Error('X-Signature must have the form t=<Unix seconds>,v1=<hex digest>');

  const expectedDigest = calculateWebhookDigest(secret, timestamp, rawBody);
  if (!timingSafeEqual(Buffer.from(digest, 'hex'), expectedDigest))
    throw new Error('X-Signature does not match the request body');
  if (Math.abs(now - Number(timestamp) * SECOND_MS) > MAX_CLOCK_DIFFERENCE_MS)
    throw new Error(`X-Signature timestamp ${timestamp} is more than 5 minutes from the clock`);
}
