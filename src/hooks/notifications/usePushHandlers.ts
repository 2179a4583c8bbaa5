import { parsePushPayload } from '@phasecrest/domain';
import { useEffect, useEffectEvent } from 'react';

import { useOpenNotification } from './useOpenNotification';
import type { IncomingPush } from '../../services/push/pushService';
import { showToast } from '../../stores/toastStore';
import { NOTIFICATION_TONES } from '../../styles/notificationTones';
import { useServices } from '../useServices';

/** Shows a foreground push as a toast and opens a tapped one. Call it once per signed-in session. */
export function usePushHandlers(): void {
  const { pushService } = useServices();
  const openNotification = useOpenNotification();

  const handleOpen = useEffectEvent(({ data }: IncomingPush) => openNotification.execute(data));
  const handleReceive = useEffectEvent(({ title, body, data }: IncomingPush) => {
    const payload = parsePushPayload(data);
    showToast({
      title,
      message: body,
      tone: payload === null ? 'info' : NOTIFICATION_TONES[payload.type],
      onPress: () => void openNotification.execute(data),
    });
  });

  useEffect(() => pushService.onOpen((push) => void handleOpen(push)), [pushService]);
  useEffect(() => pushService.onReceive((push) => handleReceive(push)), [pushService]);
}
