import type { NotificationEvent } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';
import { getNotificationText } from './notificationText';

interface NotificationRequest {
  /** Derived from the cause, so that a repeated cause cannot notify twice. */
  id: string;
  userId: string;
  targetId: string;
  event: NotificationEvent;
}

/** Adds the notification document and its push command to the batch that commits their cause. */
export function createNotification(
  services: Services,
  batch: WriteBatch,
  request: NotificationRequest,
): void {
  const { id, userId, targetId, event } = request;
  batch.create(getCollection(services.firestore, 'notifications').doc(id), {
    id,
    userId,
    targetId,
    type: event.type,
    ...getNotificationText(event),
    createdAt: services.clock.now(),
    readAt: null,
  });
  enqueueCommand(services, batch, {
    id: `push_${id}`,
    userId,
    command: { type: 'send_push', notificationId: id },
  });
}
