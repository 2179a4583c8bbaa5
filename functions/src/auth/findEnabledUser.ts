import type { UserRecord } from 'firebase-admin/auth';

import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { Services } from '../services';

/** Returns null if no user has `email`, or if that user is disabled or has requested deletion. */
export async function findEnabledUser(
  { auth, firestore }: Services,
  email: string,
): Promise<UserRecord | null> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined || user.disabled) return null;

  // An interrupted sign-up has no profile yet, and resumes after the sign-in.
  const profile = await findDocument(getCollection(firestore, 'users').doc(user.uid));
  return profile === null || profile.data.deletionRequestedAt === null ? user : null;
}
