import type { TestHelpers } from './testHelpers';

export interface CounterState {
  commitCount: number;
  windowAgeMs?: number;
}

export function createWriteCounter({ commitCount, windowAgeMs = 0 }: CounterState) {
  const windowStartedAt = new Date(Date.now() - windowAgeMs);
  return { windowStartedAt, commitCount, committedAt: windowStartedAt, documentIds: [] };
}

export async function storeWriteCounter(
  { firestore }: TestHelpers,
  userId: string,
  collectionName: string,
  state: CounterState,
) {
  await firestore
    .doc(`users/${userId}/writeCounters/${collectionName}`)
    .set(createWriteCounter(state));
}
