import type { UserProfile } from '@phasecrest/domain';

import type { Resource } from './resource';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';
import { useUserId } from './useUserId';
import { subscribeToProfile } from '../services/profile/profile';

export function useProfile(): Resource<UserProfile> {
  const { firestore } = useServices();
  const userId = useUserId();

  return useSubscription({
    key: ['profile'],
    subscribe: (observer) => subscribeToProfile(firestore, userId, observer),
    isPersisted: true,
  });
}
