import { sendPush } from './sendPush';

export const notificationCommands = { send_push: sendPush };
