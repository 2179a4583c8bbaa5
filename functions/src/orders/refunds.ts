import type { Order } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { applySuspension } from '../accounts/applySuspension';
import { getCollection } from '../database/collections';
import {
  findDocument,
  requireDocument,
  updateIfUnchanged,
  type VersionedDocument,
} from '../database/documents';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { CommandHandler, CommandOf } from '../outbox/handler';
import type { Services } from '../services';

/** Marks the order refunded and suspends its account, if it has one. It moves no money. */
export async function markOrderRefunded(
  services: Services,
  batch: WriteBatch,
  order: VersionedDocument<Order>,
  cause: 'refund' | 'chargeback',
): Promise<void> {
  updateIfUnchanged(batch, order, {
    status: 'refunded',
    failureReason: null,
    refundedAt: services.clock.now(),
  });
  const { accountId } = order.data;
  if (accountId === null) return;
  const account = await findDocument(getCollection(services.firestore, 'accounts').doc(accountId));
  if (account !== null) applySuspension(services, batch, account, { cause, reason: null });
}

/** Marks the order refunded and enqueues the command that returns its payment. */
export async function startRefund(
  services: Services,
  batch: WriteBatch,
  order: VersionedDocument<Order>,
): Promise<void> {
  await markOrderRefunded(services, batch, order, 'refund');
  enqueueCommand(services, batch, {
    id: `refund_${order.data.id}`,
    // Without an owner, the command outlives a purge of the user's data.
    userId: null,
    command: { type: 'refund_order', orderId: order.data.id },
  });
}

export const executeRefund: CommandHandler<CommandOf<'refund_order'>> = async (
  services,
  { orderId },
  entryId,
) => {
  const order = await requireDocument(getCollection(services.firestore, 'orders').doc(orderId));
  const { paymentRef } = order.data;
  if (paymentRef === null) throw new Error(`Order ${orderId} has no paymentRef`);
  await services.paymentGateway.refundPayment({ idempotencyKey: entryId, paymentRef });
  return 'completed';
};
