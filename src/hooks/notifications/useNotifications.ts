import type { UserNotification } from '@phasecrest/domain';
import { useState } from 'react';

import type { Timestamped } from '../../services/cache/timestamped';
import {
  markAllNotificationsRead,
  subscribeToNotifications,
} from '../../services/notifications/notifications';
import type { Resource } from '../resource';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';
import { useUserId } from '../useUserId';

const PAGE_SIZE = 20;

type NotificationList = Resource<Timestamped<UserNotification[]>> & {
  /** Among the loaded notifications. */
  unreadCount: number;
  hasMore: boolean;
  loadMore: () => void;
};

/** The first page is persisted, so the bell on Home keeps the offline list current. */
export function useNotifications(): NotificationList {
  const { firestore } = useServices();
  const userId = useUserId();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const resource = useSubscription<Timestamped<UserNotification[]>>({
    key: ['notifications', maxCount],
    subscribe: (observer) => subscribeToNotifications(firestore, { userId, maxCount }, observer),
    isPersisted: maxCount === PAGE_SIZE,
    keepsPreviousData: true,
  });
  const notifications = resource.data?.value ?? [];

  return {
    ...resource,
    unreadCount: notifications.filter(({ readAt }) => readAt === null).length,
    hasMore: notifications.length === maxCount,
    loadMore: () => setMaxCount(maxCount + PAGE_SIZE),
  };
}

export function useMarkAllAsRead(): Action {
  const { firestore } = useServices();
  const userId = useUserId();
  return useAction(() => markAllNotificationsRead(firestore, userId));
}
