import { canRefundOrder } from '@phasecrest/domain';

import { startRefund } from './refunds';
import { appendAuditEntry } from '../audit/appendAuditEntry';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { requireDocument } from '../database/documents';

export const refundOrder: CallableHandler<'refundOrder'> = (
  services,
  { orderId, reason },
  operator,
) =>
  commitWithRetry(services.firestore, async (batch) => {
    const order = await requireDocument(getCollection(services.firestore, 'orders').doc(orderId));
    const { status, userId, amountCents } = order.data;
    if (!canRefundOrder(order.data)) {
      throw new RefusalError('order_not_refundable', `Order ${orderId} has status ${status}`);
    }
    await startRefund(services, batch, order);
    appendAuditEntry(services, batch, operator, {
      action: 'refundOrder',
      targetType: 'order',
      targetId: orderId,
      userId,
      note: reason,
      details: { amountCents },
    });
    return null;
  });
