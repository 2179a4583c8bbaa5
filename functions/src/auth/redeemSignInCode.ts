import { randomBytes } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import { findEnabledUser } from './findEnabledUser';
import { getSignInCodeReference, type SignInCode } from './signInCodes';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument } from '../database/documents';
import type { Services } from '../services';

/** Deletes the code under a precondition, so that one of several concurrent calls succeeds. */
function consumeCode({ clock, firestore }: Services, code: string): Promise<SignInCode> {
  return commitWithRetry(firestore, async (batch) => {
    const document = await findDocument(getSignInCodeReference(firestore, code));
    if (document === null || document.data.expiresAt.toMillis() <= clock.now()) {
      throw new RefusalError('sign_in_link_invalid', 'code is unknown, used or expired');
    }
    batch.delete(document.reference, { lastUpdateTime: document.updateTime });
    return document.data;
  });
}

/** Someone else may have registered an unverified address, so that password and its sessions end first. */
async function verifyEmailOwner(auth: Auth, userId: string): Promise<void> {
  await auth.updateUser(userId, { password: randomBytes(32).toString('base64') });
  await auth.revokeRefreshTokens(userId);
  await auth.updateUser(userId, { emailVerified: true });
}

export const redeemSignInCode: CallableHandler<'redeemSignInCode'> = async (services, { code }) => {
  const { userId, email } = await consumeCode(services, code);
  const user = await findEnabledUser(services, email);
  if (user?.uid !== userId) {
    throw new RefusalError('sign_in_link_invalid', 'The recipient of code can no longer sign in');
  }

  if (!user.emailVerified) await verifyEmailOwner(services.auth, userId);
  return { customToken: await services.auth.createCustomToken(userId) };
};
