import {
  NOTIFICATION_TARGET_COLLECTIONS,
  type PushPayload,
  type UserNotification,
} from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, writeBatch, type Firestore } from 'firebase/firestore';

import { getCurrentTime } from '../../stores/clockStore';
import { addTimestamps, type Timestamped } from '../cache/timestamped';
import { getCollection } from '../firebase/collections';
import { fetchDocuments, findDocument } from '../firebase/queries';
import { subscribeToQuery, type Observer, type Unsubscribe } from '../firebase/subscriptions';
import { sendRequest } from '../requests/sendRequest';

const MARK_READ_BATCH_SIZE = 100;

export function subscribeToNotifications(
  firestore: Firestore,
  { userId, maxCount }: { userId: string; maxCount: number },
  observer: Observer<Timestamped<UserNotification[]>>,
): Unsubscribe {
  const latestNotifications = query(
    getCollection(firestore, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return subscribeToQuery(latestNotifications, addTimestamps(observer));
}

export function markNotificationsRead(
  firestore: Firestore,
  notificationIds: string[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) {
    batch.update(doc(getCollection(firestore, 'notifications'), id), { readAt: getCurrentTime() });
  }
  return sendRequest(() => batch.commit());
}

/** Includes the notifications that the list has not loaded. */
export async function markAllNotificationsRead(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const unreadNotifications = query(
    getCollection(firestore, 'notifications'),
    where('userId', '==', userId),
    where('readAt', '==', null),
    limit(MARK_READ_BATCH_SIZE),
  );
  let notificationIds: string[];
  do {
    notificationIds = (await fetchDocuments(unreadNotifications)).map(({ id }) => id);
    await markNotificationsRead(firestore, notificationIds);
  } while (notificationIds.length === MARK_READ_BATCH_SIZE);
}

/** Compares `userId` because the rules let an operator read other users' documents. */
export async function isOwnTarget(
  firestore: Firestore,
  userId: string,
  { type, targetId }: PushPayload,
): Promise<boolean> {
  const target = await findDocument(
    doc(firestore, NOTIFICATION_TARGET_COLLECTIONS[type], targetId),
  );
  return target?.userId === userId;
}
