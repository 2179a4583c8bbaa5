import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import { findDocument, updateIfUnchanged } from '../database/documents';
import type { Services } from '../services';

/**
 * Returns true if the user has requested deletion or has no profile. Otherwise adds a precondition
 * that fails `batch` if a deletion request commits first.
 */
export async function checkDeletionRequested(
  services: Services,
  batch: WriteBatch,
  userId: string,
): Promise<boolean> {
  const profile = await findDocument(getCollection(services.firestore, 'users').doc(userId));
  if (profile === null || profile.data.deletionRequestedAt !== null) return true;
  updateIfUnchanged(batch, profile, { deletionRequestedAt: null });
  return false;
}
