import { getLeaderboard } from './getLeaderboard';

export const leaderboardCallables = { getLeaderboard };
