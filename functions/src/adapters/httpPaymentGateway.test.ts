import { createHmac } from 'node:crypto';

import { expect, test } from 'vitest';

import { createHttpPaymentGateway } from './httpPaymentGateway';

const NOW_SECONDS = 1_776_247_200;
const EVENT = {
  type: 'payment_succeeded',
  orderId: 'order-1',
  paymentRef: 'pay_1',
  amountCents: 8900,
  currency: 'USD',
};

const gateway = createHttpPaymentGateway({ baseUrl: '', apiKey: '' }, 'secret', {
  now: () => NOW_SECONDS * 1000,
});

function signEvent(event: object, { secret = 'secret', timestamp = NOW_SECONDS } = {}) {
  const hmac = createHmac('sha256', secret).update(`${timestamp}.${JSON.stringify(event)}`);
  return `t=${timestamp},v1=${hmac.digest('hex')}`;
}

function parseEvent(event: object, signature: string | undefined) {
  return gateway.parseWebhookEvent(Buffer.from(JSON.stringify(event)), signature);
}

test('accepts a signed event', () => {
  expect(parseEvent(EVENT, signEvent(EVENT))).toEqual({ ...EVENT, failureReason: null });
});

test('refuses a body that changed after signing', () => {
  expect(() => parseEvent({ ...EVENT, amountCents: 1 }, signEvent(EVENT))).toThrow('not match');
});

test('refuses a signature made with another secret', () => {
  expect(() => parseEvent(EVENT, signEvent(EVENT, { secret: 'other' }))).toThrow('not match');
});

test.each([-301, 301])('refuses a timestamp %i s from the clock', (offsetSeconds) => {
  const signature = signEvent(EVENT, { timestamp: NOW_SECONDS + offsetSeconds });

  expect(() => parseEvent(EVENT, signature)).toThrow('more than 5 minutes');
});

test.each([undefined, '', `t=${NOW_SECONDS},v1=00`])('refuses the signature %j', (signature) => {
  expect(() => parseEvent(EVENT, signature)).toThrow('must have the form');
});

test('refuses a signed event whose amount is not in cents', () => {
  const event = { ...EVENT, amountCents: 89.5 };

  expect(() => parseEvent(event, signEvent(event))).toThrow('amountCents');
});
