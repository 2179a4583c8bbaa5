import type { EpochMs } from '@phasecrest/domain';

import type { Observer } from '../firebase/subscriptions';

/** Cached data with the time that the offline banner shows. */
export interface Timestamped<Value> {
  value: Value;
  receivedAt: EpochMs;
}

export function addTimestamps<Value>({
  onData,
  onError,
}: Observer<Timestamped<Value>>): Observer<Value> {
  return { onData: (value) => onData({ value, receivedAt: Date.now() }), onError };
}
