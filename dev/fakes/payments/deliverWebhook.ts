import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@phasecrest/domain';

import type { PaymentEvent } from '../../../functions/src/adapters/paymentGateway';
import { calculateWebhookDigest } from '../../../functions/src/adapters/webhookSignature';
import type { Clock } from '../../../functions/src/services';
import { FAKE_WEBHOOK_SECRET } from '../credentials';

const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 500;

/** Posts the signed event, repeats it after a server error, and returns the last HTTP status. */
export async function deliverWebhook(
  webhookUrl: string,
  event: PaymentEvent,
  clock: Clock,
): Promise<number> {
  const body = JSON.stringify(event);
  for (let attempt = 1; ; attempt += 1) {
    const timestamp = String(Math.floor(clock.now() / SECOND_MS));
    const digest = calculateWebhookDigest(FAKE_WEBHOOK_SECRET, timestamp, Buffer.from(body));
    const { status } = await fetch(webhookUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Signature': `t=${timestamp},v1=${digest.toString('hex')}`,
      },
      body,
    });
    if (status < 500 || attempt === MAX_ATTEMPTS) return status;
    await setTimeout(RETRY_DELAY_MS);
  }
}
