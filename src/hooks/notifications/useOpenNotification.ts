import {
  NOTIFICATION_TARGET_COLLECTIONS,
  parsePushPayload,
  type PushPayload,
} from '@phasecrest/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { isOwnTarget, markNotificationsRead } from '../../services/notifications/notifications';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

const TARGET_ROUTES = {
  accounts: { name: 'AccountDetail', idParameter: 'accountId' },
  payouts: { name: 'PayoutDetail', idParameter: 'payoutId' },
  tickets: { name: 'Ticket', idParameter: 'ticketId' },
} as const;

/** Opens the target of a push's data. An unknown, deleted or foreign target opens Home. */
export function useOpenNotification(): Action<unknown> {
  const { firestore } = useServices();
  const userId = useUserId();
  const navigation = useNavigation();

  function openTarget({ type, targetId }: PushPayload): void {
    const { name, idParameter } = TARGET_ROUTES[NOTIFICATION_TARGET_COLLECTIONS[type]];
    const route = navigation.getState()?.routes.at(-1);
    const isOpen = route?.name === name && Object.values(route.params ?? {}).includes(targetId);
    // `navigate` would reuse another ticket's screen, along with its draft reply.
    if (!isOpen) navigation.dispatch(StackActions.push(name, { [idParameter]: targetId }));
  }

  async function openNotification(data: unknown): Promise<void> {
    const payload = parsePushPayload(data);
    if (payload?.notificationId !== undefined) {
      // After a failure the notification merely stays unread.
      markNotificationsRead(firestore, userId, [payload.notificationId]).catch(() => undefined);
    }
    // If the check fails, as it does offline, the target's screen shows its cached data or its error.
    if (payload !== null && (await isOwnTarget(firestore, userId, payload).catch(() => true))) {
      openTarget(payload);
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }

  return useAction(openNotification, { isAllowedOffline: true });
}
