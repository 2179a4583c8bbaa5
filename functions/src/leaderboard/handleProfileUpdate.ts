import { getPublicIdentity, type UserProfile } from '@phasecrest/domain';
import { isEqual } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import type { Services } from '../services';
import { reconcileUserEntries } from './reconcileUserEntries';

/** Events can repeat or arrive out of order, so `change` only decides whether to reread the profile. */
export async function handleProfileUpdate(
  services: Services,
  change: Change<DocumentSnapshot>,
): Promise<void> {
  const previousIdentity = getPublicIdentity(change.before.data() as UserProfile);
  const identity = getPublicIdentity(change.after.data() as UserProfile);
  if (!isEqual(previousIdentity, identity)) await reconcileUserEntries(services, change.after.id);
}
