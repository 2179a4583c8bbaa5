import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import {
  NOTIFICATION_TARGET_COLLECTIONS,
  NOTIFICATION_TYPES,
  type NotificationEvent,
} from '@phasecrest/domain';

import { getErrorMessage } from '../../functions/src/errorMessage';
import { getNotificationText } from '../../functions/src/notifications/notificationText';
import { getPushTokenCollection } from '../../functions/src/notifications/pushTokens';
import { PORTS } from '../addresses';
import type { InboxPush } from '../app/push/inboxPushService';
import { createControlClients, STACK_FAKE_URLS } from '../fakes/controlClients';
import { createDevServices } from '../functions/createDevServices';
import { isPortInUse } from '../stack/prerequisites';

const USAGE = `Usage: npm run push -- <type> <email> [--target ID] [--open]
Types: ${NOTIFICATION_TYPES.join(', ')}`;

const SCRIPTED_EVENTS: NotificationEvent[] = [
  { type: 'phase_passed', phase: 'phase1', nextPhase: 'phase2' },
  { type: 'account_failed', rule: 'daily_loss' },
  { type: 'account_ready', phase: 'phase1', cause: 'provisioned' },
  { type: 'payout_status', status: 'approved' },
  { type: 'ticket_reply' },
  { type: 'rule_warning', rule: 'daily_loss' },
];

async function runPushCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { target: { type: 'string' }, open: { type: 'boolean' } },
  });
  const [type, email] = positionals.map((argument) => argument.trim().toLowerCase());
  const event = SCRIPTED_EVENTS.find((candidate) => candidate.type === type);
  if (event === undefined || email === undefined) throw new Error(USAGE);
  if (!(await isPortInUse(PORTS.inbox)))
    throw new Error(`No inbox listens on port ${PORTS.inbox}. Start "npm run dev" first.`);

  const { auth, firestore } = createDevServices();
  const { uid } = await auth.getUserByEmail(email);
  const tokens = await getPushTokenCollection(firestore).where('userId', '==', uid).get();
  if (tokens.empty) throw new Error(`${email} has no push token. Sign in to the app first.`);
  const targets = await firestore
    .collection(NOTIFICATION_TARGET_COLLECTIONS[event.type])
    .where('userId', '==', uid)
    .limit(1)
    .get();
  const targetId = values.target ?? targets.docs[0]?.id ?? 'unknown';

  const message = {
    ...getNotificationText(event),
    notificationId: randomUUID(),
    type: event.type,
    targetId,
  };
  const { inbox } = createControlClients(STACK_FAKE_URLS);
  for (const snapshot of tokens.docs) {
    const { platform, token } = snapshot.data();
    const push: InboxPush = { ...message, platform, token, isOpened: values.open };
    await inbox.receivePush(push);
  }
  console.log(`Sent ${event.type} with target ${targetId} to ${email}.`);
}

runPushCommand().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
