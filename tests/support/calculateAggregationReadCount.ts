const INDEX_ENTRIES_PER_READ = 1000;

/** Returns the reads that Firestore bills for a count or sum over `documentCount` documents. */
export function calculateAggregationReadCount(documentCount: number): number {
  return Math.max(1, Math.ceil(documentCount / INDEX_ENTRIES_PER_READ));
}
