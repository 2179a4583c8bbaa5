import type { Order } from '@phasecrest/domain';

import type { Page } from '../../services/firebase/queries';
import { fetchOrderPage } from '../../services/orders/orderHistory';
import { usePagedQuery, type PagedResource } from '../usePagedQuery';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

export function useOrderHistory(): PagedResource<Page<Order>> {
  const { firestore } = useServices();
  const userId = useUserId();
  return usePagedQuery<Page<Order>>({
    key: ['orderHistory'],
    fetchPage: (cursor) => fetchOrderPage(firestore, userId, cursor),
  });
}
