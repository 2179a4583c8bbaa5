import type { Auth } from 'firebase-admin/auth';

/** An interrupted purge or an administrator may already have deleted the Auth user. */
export async function hasAuthUser(auth: Auth, userId: string): Promise<boolean> {
  return (await auth.getUsers([{ uid: userId }])).users.length > 0;
}
