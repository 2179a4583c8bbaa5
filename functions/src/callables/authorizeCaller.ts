import { SECOND_MS, type CallableAccess } from '@phasecrest/domain';
import type { DecodedIdToken, UserRecord } from 'firebase-admin/auth';

import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { Services } from '../services';
import type { Caller } from './handler';
import { RefusalError } from './RefusalError';

/** The claims of an ID token whose signature the Functions runtime has verified. */
export type IdTokenClaims = Pick<DecodedIdToken, 'uid' | 'auth_time' | 'email_verified'>;

/** `onCall` accepts a token for up to an hour after its user is disabled or revoked. */
function isSessionRevoked(user: UserRecord, claims: IdTokenClaims): boolean {
  const validAfter =
    user.tokensValidAfterTime === undefined ? 0 : Date.parse(user.tokensValidAfterTime);
  return user.disabled || claims.auth_time * SECOND_MS < validAfter;
}

export async function authorizeCaller(
  services: Services,
  access: Exclude<CallableAccess, 'public'>,
  claims: IdTokenClaims | undefined,
): Promise<Caller> {
  if (claims === undefined)
    throw new RefusalError('unauthenticated', 'The request has no ID token');
  const { uid } = claims;

  const [user] = (await services.auth.getUsers([{ uid }])).users;
  if (user?.email === undefined || isSessionRevoked(user, claims)) {
    throw new RefusalError('unauthenticated', `The ID token of user ${uid} is revoked`);
  }
  if (access !== 'signed_in' && claims.email_verified !== true) {
    throw new RefusalError(
      'email_not_verified',
      `The ID token of user ${uid} lacks email_verified`,
    );
  }
  if (
    access === 'operator' &&
    !(await findDocument(getCollection(services.firestore, 'operators').doc(uid)))
  ) {
    throw new RefusalError('permission_denied', `User ${uid} is not an operator`);
  }
  return { userId: uid, email: user.email };
}
