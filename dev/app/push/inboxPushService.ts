import { SECOND_MS } from '@phasecrest/domain';

import { FakePushService } from './FakePushService';
import type { PushService } from '../../../src/services/push/pushService';
import { getServerUrl } from '../../addresses';
import type { ReceivedPush } from '../../fakes/inbox/FakeInbox';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** `npm run push -- --open` sets `isOpened`. */
export type InboxPush = ReceivedPush & { isOpened?: boolean };

/** Delivers what the server and `npm run push` send to the dev inbox. */
export function createInboxPushService(host: string): PushService {
  const pushService = new FakePushService({ isPermissionGranted: true });
  const deliveredCountsByToken = new Map<string, number>();

  async function deliverNewPushes(): Promise<void> {
    const { token } = pushService;
    const url = `${getServerUrl('inbox', host)}/pushes?token=${token}`;
    // A request without headers needs no CORS preflight in the browser preview.
    const pushes = (await (await fetch(url)).json()) as InboxPush[];
    const newPushes = pushes.slice(deliveredCountsByToken.get(token));
    deliveredCountsByToken.set(token, pushes.length);

    for (const { title, body, isOpened, notificationId, type, targetId } of newPushes) {
      const push = { title, body, data: { notificationId, type, targetId } };
      if (isOpened) pushService.openPush(push);
      else pushService.receivePush(push);
    }
  }

  // A poll fails while the device is offline, and the next one catches up.
  setInterval(() => deliverNewPushes().catch(() => undefined), POLL_INTERVAL_MS);
  return pushService;
}
