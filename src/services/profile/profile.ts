import { createUserProfile, type ProfileFormValues, type UserProfile } from '@phasecrest/domain';
import { doc, setDoc, type DocumentReference, type Firestore } from 'firebase/firestore';

import { getCurrentTime } from '../../stores/clockStore';
import type { SessionUser } from '../../stores/sessionStore';
import { getCollection } from '../firebase/collections';
import { findDocument } from '../firebase/queries';
import { subscribeToDocument, type Observer, type Unsubscribe } from '../firebase/subscriptions';
import { sendRequest } from '../requests/sendRequest';

export function getProfileReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<UserProfile, UserProfile> {
  return doc(getCollection(firestore, 'users'), userId);
}

export function subscribeToProfile(
  firestore: Firestore,
  userId: string,
  observer: Observer<UserProfile>,
): Unsubscribe {
  return subscribeToDocument(getProfileReference(firestore, userId), observer);
}

export async function hasProfile(firestore: Firestore, userId: string): Promise<boolean> {
  return (await findDocument(getProfileReference(firestore, userId))) !== null;
}

/** Keeps an existing profile, which an attempt that timed out may have written. */
export async function createProfileIfMissing(
  firestore: Firestore,
  user: SessionUser,
  values: ProfileFormValues,
): Promise<void> {
  if (await hasProfile(firestore, user.id)) return;
  const profile = createUserProfile(user, values, getCurrentTime());
  await sendRequest(() => setDoc(getProfileReference(firestore, user.id), profile));
}
