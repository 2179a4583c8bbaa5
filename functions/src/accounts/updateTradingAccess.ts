import { randomUUID } from 'node:crypto';

import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { CommandHandler, CommandOf } from '../outbox/handler';
import type { Services } from '../services';

type AccessCommand = CommandOf<'update_trading_access'>;

async function isTradingAllowed(
  services: Services,
  { accountId, login }: AccessCommand,
): Promise<boolean> {
  const account = await findDocument(getCollection(services.firestore, 'accounts').doc(accountId));
  return account?.data.status === 'active' && account.data.login === login;
}

/**
 * Opposite commands can reach MT5 in either order, so each one rereads the account after its request
 * and repeats until the two agree. Every request has a new idempotency key: repeating one is
 * harmless, whereas the gateway would ignore a reused key after the opposite request.
 */
export const updateTradingAccess: CommandHandler<AccessCommand> = async (services, command) => {
  const { login } = command;
  let isAllowed = await isTradingAllowed(services, command);
  let isEnabled: boolean;
  do {
    isEnabled = isAllowed;
    await services.mt5Gateway.setTradingEnabled({ idempotencyKey: randomUUID(), login, isEnabled });
    isAllowed = await isTradingAllowed(services, command);
  } while (isEnabled !== isAllowed);

  if (!isAllowed) await services.mt5Gateway.closePositions({ idempotencyKey: randomUUID(), login });
  return 'completed';
};
