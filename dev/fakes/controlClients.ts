import { getServerUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { requestJson } from '../requestJson';
import type { InboxControls } from './inbox/inboxControls';
import type { Mt5Controls } from './mt5/mt5Controls';
import type { PaymentControls } from './payments/paymentControls';

export interface FakeUrls {
  mt5: string;
  payments: string;
  inbox: string;
  smtp: string;
}

/** The fakes that `npm run dev` and `npm test` start. */
export const STACK_FAKE_URLS: FakeUrls = {
  mt5: getServerUrl('mt5'),
  payments: getServerUrl('payments'),
  inbox: getServerUrl('inbox'),
  smtp: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
};

type ControlClient<Controls> = {
  [Name in keyof Controls]: Controls[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

export interface ControlClients {
  mt5: ControlClient<Mt5Controls>;
  payments: ControlClient<PaymentControls>;
  inbox: ControlClient<InboxControls>;
}

/** Turns `client.name(...args)` into a request to the route that `createControlRouter` serves. */
function createControlClient<Controls>(baseUrl: string): ControlClient<Controls> {
  async function callControl(name: string, args: unknown[]): Promise<unknown> {
    const url = `${baseUrl}/control/${name}`;
    return (await requestJson<{ result: unknown }>('POST', url, args)).result;
  }

  return new Proxy({} as ControlClient<Controls>, {
    // `await` and test reporters probe `then` and symbols, which are not controls.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? (...args: unknown[]) => callControl(name, args)
        : undefined,
  });
}

export function createControlClients(urls: FakeUrls): ControlClients {
  return {
    mt5: createControlClient<Mt5Controls>(urls.mt5),
    payments: createControlClient<PaymentControls>(urls.payments),
    inbox: createControlClient<InboxControls>(urls.inbox),
  };
}
