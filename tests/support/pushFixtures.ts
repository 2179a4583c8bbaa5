import { randomUUID } from 'node:crypto';

import type { CallableRequest, NotificationEvent } from '@phasecrest/domain';

import type { CallAs, TestHelpers } from './testHelpers';
import type { TestUser } from '../../dev/fixtures/users';
import { createNotification } from '../../functions/src/notifications/createNotification';
import { getPushTokenCollection } from '../../functions/src/notifications/pushTokens';

export async function registerDevice(
  context: { callAs: CallAs },
  user: TestUser,
  overrides: Partial<CallableRequest<'registerPushToken'>> = {},
) {
  const device = {
    platform: 'ios' as const,
    token: randomUUID(),
    registrationId: randomUUID(),
    ...overrides,
  };
  await context.callAs(user, 'registerPushToken', device);
  return device;
}

export async function listPushTokens({ firestore }: TestHelpers, user: TestUser) {
  const { docs } = await getPushTokenCollection(firestore).where('userId', '==', user.id).get();
  return docs.map((snapshot) => snapshot.data().token);
}

/** Commits a notification and its push command, and returns the notification's id. */
export async function notifyUser(
  { firestore, services }: TestHelpers,
  user: TestUser,
  {
    event = { type: 'ticket_reply' },
    targetId = 'target-1',
  }: { event?: NotificationEvent; targetId?: string } = {},
) {
  const id = randomUUID();
  const batch = firestore.batch();
  createNotification(services, batch, { id, userId: user.id, targetId, event });
  await batch.commit();
  return id;
}
