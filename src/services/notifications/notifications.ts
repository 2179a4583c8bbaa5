import {
  NOTIFICATION_TARGET_COLLECTIONS,
  type PushPayload,
  type UserNotification,
} from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCurrentTime } from '../../stores/clockStore';
import { addTimestamps, type Timestamped } from '../cache/timestamped';
import { getCollection } from '../firebase/collections';
import { commitLimitedWrite } from '../firebase/commitLimitedWrite';
import { fetchDocuments, findDocument } from '../firebase/queries';
import { subscribeToQuery, type Observer, type Unsubscribe } from '../firebase/subscriptions';

/** The most notifications that `firestore.rules` allows in one commit. */
const MARK_READ_BATCH_SIZE = 9;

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
  userId: string,
  notificationIds: string[],
): Promise<void> {
  const notifications = getCollection(firestore, 'notifications');
  return commitLimitedWrite(firestore, {
    userId,
    collectionName: 'notifications',
    documentIds: notificationIds,
    addWrites(batch) {
      const readAt = getCurrentTime();
      for (const id of notificationIds) batch.update(doc(notifications, id), { readAt });
    },
  });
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
    if (notificationIds.length === 0) return;
    await markNotificationsRead(firestore, userId, notificationIds);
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
