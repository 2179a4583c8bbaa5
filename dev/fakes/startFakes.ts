import { mapValues } from 'es-toolkit';

import type { FakeUrls } from './controlClients';
import { createControlRouter } from './controlRouter';
import { createGatewayRouter } from './gatewayRouter';
import { startHttpServer, type RunningServer } from './httpServer';
import { FakeInbox } from './inbox/FakeInbox';
import { createInboxControls } from './inbox/inboxControls';
import { createInboxRouter } from './inbox/inboxRouter';
import { startSmtpServer } from './inbox/smtpServer';
import { FakeMt5Gateway } from './mt5/FakeMt5Gateway';
import { createMt5Controls } from './mt5/mt5Controls';
import { createCheckoutRouter } from './payments/checkoutRouter';
import { deliverWebhook } from './payments/deliverWebhook';
import { FakePaymentGateway } from './payments/FakePaymentGateway';
import { createPaymentControls } from './payments/paymentControls';
import type { Clock } from '../../functions/src/services';
import { LOOPBACK_HOST } from '../addresses';

interface FakeOptions {
  clock: Clock;
  /** The base URL of `paymentWebhook`. */
  functionsUrl: string;
  /** Free ports are used if absent. */
  ports?: Record<keyof FakeUrls, number>;
  /** This machine's network address, if a phone must reach the checkout. */
  lanHost?: string;
}

export interface RunningFakes {
  urls: FakeUrls;
  mt5Gateway: FakeMt5Gateway;
  inbox: FakeInbox;
  close(): Promise<void>;
}

async function startPaymentServer(options: FakeOptions): Promise<RunningServer> {
  const { clock, functionsUrl, ports, lanHost } = options;
  const gateway = new FakePaymentGateway(clock, (event) =>
    deliverWebhook(`${functionsUrl}/paymentWebhook`, event, clock),
  );
  const routers = [
    createGatewayRouter(gateway.operations, gateway.faults),
    createControlRouter(createPaymentControls(gateway)),
    createCheckoutRouter(gateway),
  ];
  const host = lanHost === undefined ? LOOPBACK_HOST : '0.0.0.0';
  const server = await startHttpServer(routers, ports?.payments, host);
  gateway.publicUrl = server.url.replace(LOOPBACK_HOST, lanHost ?? LOOPBACK_HOST);
  return server;
}

/** Starts the MT5, payment, inbox and SMTP servers in this process. */
export async function startFakes(options: FakeOptions): Promise<RunningFakes> {
  const { clock, ports } = options;
  const mt5Gateway = new FakeMt5Gateway(clock);
  const mt5Routers = [
    createGatewayRouter(mt5Gateway.operations, mt5Gateway.faults),
    createControlRouter(createMt5Controls(mt5Gateway)),
  ];
  const inbox = new FakeInbox();
  const inboxControls = createInboxControls(inbox);
  const inboxRouters = [createInboxRouter(inboxControls), createControlRouter(inboxControls)];

  const servers = {
    mt5: await startHttpServer(mt5Routers, ports?.mt5),
    payments: await startPaymentServer(options),
    inbox: await startHttpServer(inboxRouters, ports?.inbox),
    smtp: await startSmtpServer(inbox, ports?.smtp),
  };
  return {
    urls: mapValues(servers, ({ url }) => url),
    mt5Gateway,
    inbox,
    async close() {
      await Promise.all(Object.values(servers).map((server) => server.close()));
    },
  };
}
