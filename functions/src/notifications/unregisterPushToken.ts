import { getPushTokenCollection } from './pushTokens';
import type { CallableHandler } from '../callables/handler';
import { deleteMatchingDocuments } from '../database/matchingDocuments';

/** Has no rate limit: `registrationId` cannot be guessed, and a miss costs less than a counter. */
export const unregisterPushToken: CallableHandler<'unregisterPushToken'> = async (
  { firestore },
  { registrationId },
) => {
  await deleteMatchingDocuments(
    getPushTokenCollection(firestore).where('registrationId', '==', registrationId),
  );
  return null;
};
