import { pick } from 'es-toolkit';

import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import { requireOwnedDocument } from '../database/documents';

export const getOrderStatus: CallableHandler<'getOrderStatus'> = async (
  { firestore },
  { orderId },
  { userId },
) => {
  const order = await requireOwnedDocument(getCollection(firestore, 'orders').doc(orderId), userId);
  return pick(order.data, ['status', 'failureReason']);
};
