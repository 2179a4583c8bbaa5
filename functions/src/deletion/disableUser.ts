import { enqueueLoginClosures } from './enqueueLoginClosures';
import { revokeUserAccess } from './revokeUserAccess';
import { suspendUserAccounts } from './suspendUserAccounts';
import { commitWithRetry } from '../database/commitWithRetry';
import type { CommandHandler, CommandOf } from '../outbox/handler';

export const disableUser: CommandHandler<CommandOf<'disable_user'>> = async (
  services,
  { userId },
) => {
  await commitWithRetry(services.firestore, async (batch) => {
    // A payment or reinstatement can add a live account between the request's read and commit.
    await suspendUserAccounts(services, batch, userId);
    await enqueueLoginClosures(services, batch, userId);
  });
  await revokeUserAccess(services, userId);
  return 'completed';
};
