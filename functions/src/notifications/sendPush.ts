import type { UserNotification } from '@phasecrest/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getPushTokenCollection } from './pushTokens';
import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { CommandHandler, CommandOf } from '../outbox/handler';

async function isPushEnabled(
  firestore: Firestore,
  { userId, type }: UserNotification,
): Promise<boolean> {
  const profile = await findDocument(getCollection(firestore, 'users').doc(userId));
  return (
    profile?.data.deletionRequestedAt === null &&
    !profile.data.mutedNotificationTypes.includes(type)
  );
}

/** The outbox entry records each delivery, so a retry reaches only the devices that failed. */
export const sendPush: CommandHandler<CommandOf<'send_push'>> = async (
  { firestore, clock, pushSender },
  { notificationId },
  entryId,
) => {
  const notification = await findDocument(
    getCollection(firestore, 'notifications').doc(notificationId),
  );
  if (notification === null || notification.data.readAt !== null) return 'skipped';
  if (!(await isPushEnabled(firestore, notification.data))) return 'skipped';

  const { userId, type, targetId, title, body } = notification.data;
  const [entry, tokens] = await Promise.all([
    firestore.collection('outbox').doc(entryId).get(),
    getPushTokenCollection(firestore).where('userId', '==', userId).get(),
  ]);
  const deliveredTokenIds = (entry.get('deliveredTokenIds') ?? []) as string[];
  const remainingTokens = tokens.docs.filter(
    (stored) =>
      !deliveredTokenIds.includes(stored.id) && stored.data().expiresAt.toMillis() > clock.now(),
  );

  const message = { notificationId, type, targetId, title, body };
  const results = await Promise.allSettled(
    remainingTokens.map(async (stored) => {
      const { platform, token } = stored.data();
      const outcome = await pushSender.sendPush({ platform, token }, message);
      if (outcome === 'unregistered') await stored.ref.delete();
      else await entry.ref.update({ deliveredTokenIds: FieldValue.arrayUnion(stored.id) });
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure !== undefined) throw failure.reason;
  return 'completed';
};
