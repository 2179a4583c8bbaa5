import type { CommandHandlers } from './handler';
import { accountCommands } from '../accounts/commands';
import { deletionCommands } from '../deletion/commands';
import { notificationCommands } from '../notifications/commands';
import { orderCommands } from '../orders/commands';
import { payoutCommands } from '../payouts/commands';

export const commandHandlers: CommandHandlers = {
  ...accountCommands,
  ...deletionCommands,
  ...notificationCommands,
  ...orderCommands,
  ...payoutCommands,
};
