import type { NotificationType, UserProfile } from '@phasecrest/domain';

import {
  saveIdentity,
  savePushPreference,
  updateProfile,
} from '../../services/profile/updateProfile';
import { showToast } from '../../stores/toastStore';
import { useAction, type Action } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

export function useSaveIdentity(
  onSuccess: () => void,
): Action<Pick<UserProfile, 'alias' | 'country'>> {
  const { firestore } = useServices();
  const userId = useUserId();
  return useAction((identity) => saveIdentity(firestore, userId, identity), { onSuccess });
}

/** A switch has no room for an error, so a failure appears as a toast. */
function useSwitchAction(saveValue: (isOn: boolean) => Promise<void>): Action<boolean> {
  const getErrorMessage = useErrorMessage();
  return useAction(saveValue, {
    onError: (error) => showToast({ tone: 'loss', message: getErrorMessage(error) }),
  });
}

export function useSaveLeaderboardVisibility(): Action<boolean> {
  const { firestore } = useServices();
  const userId = useUserId();
  return useSwitchAction((showOnLeaderboard) =>
    updateProfile(firestore, userId, { showOnLeaderboard }),
  );
}

export function useSavePushPreference(type: NotificationType): Action<boolean> {
  const { firestore } = useServices();
  const userId = useUserId();
  return useSwitchAction((isEnabled) => savePushPreference(firestore, userId, { type, isEnabled }));
}
