import type { LeaderboardCalculation, LeaderboardPeriod } from '@phasecrest/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, requireDocument, updateIfUnchanged } from '../database/documents';

/** The entries of one recalculation. Ids count up from 1. */
export interface Generation extends LeaderboardCalculation, LeaderboardPeriod {
  id: number;
}

/** `leaderboard/pointer` */
interface GenerationPointer {
  /** The only generation that `getLeaderboard` reads. */
  published: Generation | null;
  /** The generation that the latest run is writing, or was writing when it crashed. */
  draft: Generation | null;
}

export function getPointerReference(firestore: Firestore): DocumentReference<GenerationPointer> {
  return firestore.doc('leaderboard/pointer') as DocumentReference<GenerationPointer>;
}

/** Returns the generations that are published or can still be. */
export async function fetchLiveGenerations(firestore: Firestore): Promise<Generation[]> {
  const pointer = await findDocument(getPointerReference(firestore));
  if (pointer === null) return [];
  return [pointer.data.published, pointer.data.draft].filter((generation) => generation !== null);
}

/** Replaces the draft of an earlier run, which then cannot publish. */
export function startGeneration(
  firestore: Firestore,
  calculation: Omit<Generation, 'id'>,
): Promise<Generation> {
  return commitWithRetry(firestore, async (batch) => {
    const reference = getPointerReference(firestore);
    const pointer = await findDocument(reference);
    const latestId = pointer?.data.draft?.id ?? pointer?.data.published?.id ?? 0;
    const draft = { ...calculation, id: latestId + 1 };
    if (pointer === null) batch.create(reference, { published: null, draft });
    else updateIfUnchanged(batch, pointer, { draft });
    return draft;
  });
}

/** Returns false, and changes nothing, if a later run has replaced the draft. */
export function publishGeneration(firestore: Firestore, generation: Generation): Promise<boolean> {
  return commitWithRetry(firestore, async (batch) => {
    const pointer = await requireDocument(getPointerReference(firestore));
    if (pointer.data.draft?.id !== generation.id) return false;
    updateIfUnchanged(batch, pointer, { published: generation, draft: null });
    return true;
  });
}
