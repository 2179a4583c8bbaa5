import type { ChallengeProduct } from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { filterByFields } from './firebase/queries';

export type ProductFilters = Partial<Pick<ChallengeProduct, 'type' | 'active'>>;

export function fetchProducts(
  services: ConsoleServices,
  filters: ProductFilters,
  cursor: PageCursor,
): Promise<Page<ChallengeProduct>> {
  return fetchPage(filterByFields(getCollection(services, 'products'), filters), {
    sortField: 'sizeCents',
    direction: 'asc',
    cursor,
  });
}
