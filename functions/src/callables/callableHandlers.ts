import type { CallableHandlers } from './handler';
import { accountCallables } from '../accounts/callables';
import { authCallables } from '../auth/callables';
import { breachCallables } from '../breaches/callables';
import { deletionCallables } from '../deletion/callables';
import { leaderboardCallables } from '../leaderboard/callables';
import { notificationCallables } from '../notifications/callables';
import { operationCallables } from '../operations/callables';
import { orderCallables } from '../orders/callables';
import { payoutCallables } from '../payouts/callables';
import { riskCallables } from '../risk/callables';
import { supportCallables } from '../support/callables';

export const callableHandlers: CallableHandlers = {
  ...accountCallables,
  ...authCallables,
  ...breachCallables,
  ...deletionCallables,
  ...leaderboardCallables,
  ...notificationCallables,
  ...operationCallables,
  ...orderCallables,
  ...payoutCallables,
  ...riskCallables,
  ...supportCallables,
};
