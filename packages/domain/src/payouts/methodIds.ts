import type { PayoutMethod } from './payout';
import type { EpochMs } from '../time/durations';

/** firestore.rules enforces it by admitting only ten ids per user. */
export const MAX_PAYOUT_METHODS = 10;

export type MethodIdentity = Pick<PayoutMethod, 'id' | 'createdAt'>;

/**
 * Returns null if the user has `MAX_PAYOUT_METHODS` methods. The request form selects the newest
 * method, so `createdAt` follows every existing one even if the device's clock is behind.
 */
export function createMethodIdentity(
  userId: string,
  methods: MethodIdentity[],
  now: EpochMs,
): MethodIdentity | null {
  const candidateIds = Array.from(
    { length: MAX_PAYOUT_METHODS },
    (_, index) => `${userId}_${index}`,
  );
  const id = candidateIds.find((candidateId) =>
    methods.every((method) => method.id !== candidateId),
  );
  if (id === undefined) return null;
  return { id, createdAt: Math.max(now, ...methods.map(({ createdAt }) => createdAt + 1)) };
}
