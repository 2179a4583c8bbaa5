import type { ExchangeRate } from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';

/** The rate that expires next comes first. */
export function fetchExchangeRates(
  services: ConsoleServices,
  cursor: PageCursor,
): Promise<Page<ExchangeRate>> {
  return fetchPage(getCollection(services, 'exchangeRates'), {
    sortField: 'updatedAt',
    direction: 'asc',
    cursor,
  });
}
