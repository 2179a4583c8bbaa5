import type { ChallengeProduct } from '@phasecrest/domain';

import { usePagedList, type PagedList } from './usePagedList';
import { fetchProducts, type ProductFilters } from '../services/products';

export function useProducts(filters: ProductFilters): PagedList<ChallengeProduct> {
  return usePagedList(['products', filters], (services, cursor) =>
    fetchProducts(services, filters, cursor),
  );
}
