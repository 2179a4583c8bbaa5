import { useQueryClient } from '@tanstack/react-query';

import { LEADERBOARD_QUERY_NAME } from './useLeaderboardEntries';
import { updateProfile } from '../../services/profile/updateProfile';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

/** Returns an action that opts the user in and stays pending until the ranking has reloaded. */
export function useJoinLeaderboard(onSuccess: () => void): Action {
  const { firestore } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();

  async function joinLeaderboard(): Promise<void> {
    await updateProfile(firestore, userId, { showOnLeaderboard: true });
    const filters = { queryKey: [LEADERBOARD_QUERY_NAME] };
    // Invalidation alone would reuse a first request that started before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  return useAction(joinLeaderboard, { onSuccess });
}
