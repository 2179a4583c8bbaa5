import { HOUR_MS, type ChallengeRules, type ChallengeType, type Order } from '@phasecrest/domain';
import { pick } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';

import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { getErrorMessage } from '../errorMessage';
import type { Services } from '../services';
import { findOrCreateOrder } from './findOrCreateOrder';

/** Limits how long a changed or withdrawn offer can still be bought. */
const CHECKOUT_LIFETIME_MS = HOUR_MS;

const TYPE_NAMES: Record<ChallengeType, string> = {
  one_step: '1-step challenge',
  two_step: '2-step challenge',
  instant: 'instant funding',
};

function describePurchase({ type, sizeCents }: ChallengeRules): string {
  return `Phasecrest $${(sizeCents / 100).toLocaleString('en-US')} ${TYPE_NAMES[type]}`;
}

/** Creates an unpaid order's checkout or extends its deadline, and returns its URL. */
async function openCheckout(services: Services, order: Order): Promise<string> {
  if (order.status === 'paid' && order.checkoutUrl !== null) return order.checkoutUrl;

  const { paymentRef, checkoutUrl } = await services.paymentGateway
    .createCheckout({
      orderId: order.id,
      amountCents: order.amountCents,
      description: describePurchase(order.rules),
      payableUntil: new Date(services.clock.now() + CHECKOUT_LIFETIME_MS).toISOString(),
    })
    .catch((error: unknown) => {
      const message = `createCheckout failed for order ${order.id}`;
      logger.error(`${message}: ${getErrorMessage(error)}`);
      throw new RefusalError('payments_unavailable', message);
    });
  await getCollection(services.firestore, 'orders')
    .doc(order.id)
    .update({ paymentRef, checkoutUrl });
  return checkoutUrl;
}

export const createIntent: CallableHandler<'createIntent'> = async (services, request, caller) => {
  const order = await findOrCreateOrder(services, caller.userId, request);
  return {
    orderId: order.id,
    status: order.status,
    checkoutUrl: await openCheckout(services, order),
    offer: pick(order, ['productId', 'amountCents', 'rules', 'termsVersion']),
  };
};
