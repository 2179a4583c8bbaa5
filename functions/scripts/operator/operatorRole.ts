import { emailSchema } from '@phasecrest/domain';
import type { Auth, UserRecord } from 'firebase-admin/auth';

import { getCollection } from '../../src/database/collections';
import { findDocument } from '../../src/database/documents';
import type { Services } from '../../src/services';

export type RoleServices = Pick<Services, 'auth' | 'firestore' | 'clock'>;

async function requireUser(
  auth: Auth,
  typedEmail: string,
): Promise<{ user: UserRecord; email: string }> {
  const email = emailSchema.safeParse(typedEmail).data;
  if (email === undefined) throw new Error(`"${typedEmail}" is not an e-mail address`);
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user === undefined) throw new Error(`No user has the e-mail address ${email}`);
  return { user, email };
}

/** Returns false if the user already has the role. */
export async function grantOperatorRole(
  { auth, firestore, clock }: RoleServices,
  typedEmail: string,
): Promise<boolean> {
  const { user, email } = await requireUser(auth, typedEmail);
  // Anyone can register an address; only verification shows that its owner did.
  if (!user.emailVerified) throw new Error(`User ${email} has not verified the e-mail address`);
  if (user.disabled) throw new Error(`User ${email} is disabled`);

  const reference = getCollection(firestore, 'operators').doc(user.uid);
  if ((await findDocument(reference)) !== null) return false;
  await reference.create({ email, grantedAt: clock.now() });
  return true;
}

/** Also ends the user's sessions. Returns false if the user does not have the role. */
export async function revokeOperatorRole(
  { auth, firestore }: RoleServices,
  typedEmail: string,
): Promise<boolean> {
  const { user } = await requireUser(auth, typedEmail);
  const reference = getCollection(firestore, 'operators').doc(user.uid);
  if ((await findDocument(reference)) === null) return false;
  await reference.delete();
  await auth.revokeRefreshTokens(user.uid);
  return true;
}

export async function listOperatorEmails({ firestore }: RoleServices): Promise<string[]> {
  const { docs } = await getCollection(firestore, 'operators').orderBy('email').get();
  return docs.map((snapshot) => snapshot.data().email);
}
