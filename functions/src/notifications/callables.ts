import { registerPushToken } from './registerPushToken';
import { unregisterPushToken } from './unregisterPushToken';

export const notificationCallables = { registerPushToken, unregisterPushToken };
