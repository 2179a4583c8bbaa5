import { getAliasSearchKey, type NotificationType, type UserProfile } from '@phasecrest/domain';
import { arrayRemove, arrayUnion, type Firestore, type UpdateData } from 'firebase/firestore';

import { getProfileReference } from './profile';
import { commitLimitedWrite } from '../firebase/commitLimitedWrite';

export function updateProfile(
  firestore: Firestore,
  userId: string,
  changes: UpdateData<UserProfile>,
): Promise<void> {
  return commitLimitedWrite(firestore, {
    userId,
    collectionName: 'users',
    documentIds: [userId],
    addWrites: (batch) => batch.update(getProfileReference(firestore, userId), changes),
  });
}

export function saveIdentity(
  firestore: Firestore,
  userId: string,
  { alias, country }: Pick<UserProfile, 'alias' | 'country'>,
): Promise<void> {
  return updateProfile(firestore, userId, {
    alias,
    aliasSearchKey: getAliasSearchKey(alias),
    country,
  });
}

/** Changes one element, so that it cannot undo another device's change to a different type. */
export function savePushPreference(
  firestore: Firestore,
  userId: string,
  { type, isEnabled }: { type: NotificationType; isEnabled: boolean },
): Promise<void> {
  return updateProfile(firestore, userId, {
    mutedNotificationTypes: isEnabled ? arrayRemove(type) : arrayUnion(type),
  });
}
