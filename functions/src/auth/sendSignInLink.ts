import { randomBytes } from 'node:crypto';

import { MINUTE_MS, SIGN_IN_CODE_VALIDITY_MINUTES } from '@phasecrest/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { findEnabledUser } from './findEnabledUser';
import { getSignInCodeReference } from './signInCodes';

const CODE_BYTE_COUNT = 32;
const UNVERIFIED_ADDRESS_NOTE =
  'This link also verifies your address and removes the password chosen at sign-up. You can set a new one with "Forgot password?".';

/** Mails a new single-use link if `email` belongs to a user who may sign in. */
export async function sendSignInLink(services: Services, email: string): Promise<void> {
  const { clock, config, firestore, mailSender } = services;
  const user = await findEnabledUser(services, email);
  if (user === null) return;

  const code = randomBytes(CODE_BYTE_COUNT).toString('base64url');
  await getSignInCodeReference(firestore, code).create({
    userId: user.uid,
    email,
    expiresAt: Timestamp.fromMillis(clock.now() + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS),
  });

  await mailSender.sendMail({
    to: email,
    subject: 'Your Phasecrest sign-in link',
    text: [
      'Open this link on your phone to sign in to Phasecrest:',
      // A browser does not send the fragment, so the code stays out of request logs.
      `${config.signInPageUrl}#code=${code}`,
      `It works once and expires in ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Don't forward it to anyone.`,
      ...(user.emailVerified ? [] : [UNVERIFIED_ADDRESS_NOTE]),
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  });
}
