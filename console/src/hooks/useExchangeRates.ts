import type { ExchangeRate } from '@phasecrest/domain';

import { usePagedList, type PagedList } from './usePagedList';
import { fetchExchangeRates } from '../services/exchangeRates';

export function useExchangeRates(): PagedList<ExchangeRate> {
  return usePagedList(['exchangeRates'], fetchExchangeRates);
}
