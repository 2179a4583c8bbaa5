import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { IncomingPush, PushService } from './pushService';
import { i18n } from '../../i18n/i18n';

/** The server's FCM messages name this channel. */
const ANDROID_CHANNEL_ID = 'default';
const PERMISSION_REQUESTED_KEY = 'pushPermissionRequested';

/** In the foreground, the app shows a toast instead of the system's banner. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function toIncomingPush({ request }: Notifications.Notification): IncomingPush {
  const { title, body, data } = request.content;
  return { title: title ?? '', body: body ?? '', data };
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** Android reports the same status before the first prompt and after a first refusal, hence the flag. */
async function requestPermissionOnce(): Promise<boolean> {
  if ((await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null) return hasPermission();
  const { granted } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return granted;
}

export function createExpoPushService(): PushService {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    hasPermission,

    async register() {
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      // Android 13 shows the permission prompt only after a channel exists.
      if (platform === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: i18n.t('channelName', { ns: 'notifications' }),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if (!(await requestPermissionOnce())) return null;
      return { platform, token: (await Notifications.getDevicePushTokenAsync()).data as string };
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(listener) {
      let lastToken: unknown;
      // Reading the token also emits this event, so an unfiltered listener would register forever.
      const subscription = Notifications.addPushTokenListener(({ data: token }) => {
        if (token === lastToken) return;
        lastToken = token;
        listener();
      });
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toIncomingPush(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(toIncomingPush(notification));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
