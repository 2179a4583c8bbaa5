import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type AppOptions } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createHttpMt5Gateway } from '../../functions/src/adapters/httpMt5Gateway';
import { createHttpPaymentGateway } from '../../functions/src/adapters/httpPaymentGateway';
import { createSmtpMailSender } from '../../functions/src/adapters/smtpMailSender';
import type { Clock, Services } from '../../functions/src/services';
import { systemClock } from '../../functions/src/systemClock';
import { DEV_PROJECT_ID, getFunctionsUrl } from '../addresses';
import { applyEmulatorEnvironment } from '../emulatorEnvironment';
import { createControlClients, STACK_FAKE_URLS, type FakeUrls } from '../fakes/controlClients';
import { FAKE_API_KEY, FAKE_WEBHOOK_SECRET } from '../fakes/credentials';

const CREDENTIAL_KEYS = new Map([[1, Buffer.alloc(32, 'dev-credential-key')]]);
const MAIL_FROM = 'Phasecrest <no-reply@phasecrest.test>';

/** The defaults address the stack that `npm run dev` starts. */
interface DevServiceOptions {
  projectId?: string;
  fakeUrls?: FakeUrls;
  functionsUrl?: string;
  clock?: Clock;
  gatewayTimeoutMs?: number;
}

export interface DevServices extends Services {
  close(): Promise<void>;
}

/** Without both ids, firebase-admin asks the cloud metadata server for them. */
export function createAppOptions(projectId: string): AppOptions {
  return { projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com` };
}

/** The production HTTP and SMTP adapters, pointed at the fakes, and a push sender that records. */
export function createDevServices({
  projectId = DEV_PROJECT_ID,
  fakeUrls = STACK_FAKE_URLS,
  functionsUrl = getFunctionsUrl(process.env.DEV_LAN_HOST),
  clock = systemClock,
  gatewayTimeoutMs,
}: DevServiceOptions = {}): DevServices {
  applyEmulatorEnvironment();
  const app = initializeApp(createAppOptions(projectId), randomUUID());
  const firestore = getFirestore(app);
  const connection = { apiKey: FAKE_API_KEY, timeoutMs: gatewayTimeoutMs };
  const { inbox } = createControlClients(fakeUrls);
  return {
    firestore,
    auth: getAuth(app),
    clock,
    mt5Gateway: createHttpMt5Gateway({ ...connection, baseUrl: fakeUrls.mt5 }),
    paymentGateway: createHttpPaymentGateway(
      { ...connection, baseUrl: fakeUrls.payments },
      FAKE_WEBHOOK_SECRET,
      clock,
    ),
    pushSender: { sendPush: (target, message) => inbox.receivePush({ ...target, ...message }) },
    mailSender: createSmtpMailSender(`${fakeUrls.smtp}?requireTLS=false`, MAIL_FROM),
    config: { credentialKeys: CREDENTIAL_KEYS, signInPageUrl: `${functionsUrl}/signInPage` },
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
