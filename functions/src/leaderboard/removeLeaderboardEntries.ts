import type { Services } from '../services';
import { getUserEntriesQuery } from './entries';
import { deleteEntries } from './entryWrites';

/** Idempotent. Commit `deletionRequestedAt` first, or the next recalculation ranks the user again. */
export function removeLeaderboardEntries({ firestore }: Services, userId: string): Promise<void> {
  return deleteEntries(getUserEntriesQuery(firestore, userId));
}
