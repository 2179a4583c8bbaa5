import type { CommandHandler, CommandOf } from '../outbox/handler';

/** A deletion request cannot be withdrawn, so this command never becomes obsolete. */
export const closeMt5Account: CommandHandler<CommandOf<'close_mt5_account'>> = async (
  services,
  { login },
) => {
  // Keyed by login, because provisioning and the deletion request can both enqueue the closure.
  await services.mt5Gateway.closeAccount({ idempotencyKey: `close_${login}`, login });
  return 'completed';
};
