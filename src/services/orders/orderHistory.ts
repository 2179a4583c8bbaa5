import type { Order } from '@phasecrest/domain';
import { orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import { fetchPage, type DocumentCursor, type Page } from '../firebase/queries';

const PAGE_SIZE = 20;

export function fetchOrderPage(
  firestore: Firestore,
  userId: string,
  cursor: DocumentCursor | null,
): Promise<Page<Order>> {
  const orders = query(
    getCollection(firestore, 'orders'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
  return fetchPage(orders, PAGE_SIZE, cursor);
}
