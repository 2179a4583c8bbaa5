import {
  getAliasSearchKey,
  MT5_LOGIN_PATTERN,
  type AccountStatus,
  type TradingAccount,
  type UserProfile,
} from '@phasecrest/domain';
import { query, where } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { callFunction } from './firebase/callFunction';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { fetchDocuments, filterByFields, findDocument } from './firebase/queries';

/** Firestore's limit for an `in` filter. */
const MAX_TRADER_COUNT = 30;
const HIGHEST_CODE_POINT = '\u{10FFFF}';

export interface AccountFilters {
  searchText: string | undefined;
  status: AccountStatus | undefined;
}

function fetchTradersByPrefix(
  services: ConsoleServices,
  field: 'email' | 'aliasSearchKey',
  prefix: string,
): Promise<UserProfile[]> {
  const traders = query(
    getCollection(services, 'users'),
    where(field, '>=', prefix),
    where(field, '<=', prefix + HIGHEST_CODE_POINT),
  );
  return fetchDocuments(traders, MAX_TRADER_COUNT + 1);
}

async function findTraderIds(services: ConsoleServices, searchText: string): Promise<string[]> {
  const matches = await Promise.all([
    fetchTradersByPrefix(services, 'aliasSearchKey', getAliasSearchKey(searchText)),
    fetchTradersByPrefix(services, 'email', searchText.toLowerCase()),
  ]);
  return [...new Set(matches.flat().map(({ id }) => id))];
}

async function findAccountByLogin(
  services: ConsoleServices,
  searchText: string,
): Promise<TradingAccount | null> {
  // The app shows a login as "MT5 5100001", and traders quote it that way.
  const login = searchText.replace(/^MT5|[\s#]/gi, '');
  if (!MT5_LOGIN_PATTERN.test(login)) return null;
  const { accountId } = await callFunction(services, 'findAccountByLogin', { login });
  return accountId === null ? null : findDocument(getCollection(services, 'accounts'), accountId);
}

/** `searchText` is an MT5 login of any phase, or the start of an e-mail address or alias. */
export async function searchAccounts(
  services: ConsoleServices,
  { searchText, status }: AccountFilters,
  cursor: PageCursor,
): Promise<Page<TradingAccount>> {
  const accounts = filterByFields(getCollection(services, 'accounts'), { status });
  const pageRequest = { sortField: 'createdAt', direction: 'desc', cursor } as const;
  if (searchText === undefined) return fetchPage(accounts, pageRequest);

  const account = await findAccountByLogin(services, searchText);
  if (account !== null && (status === undefined || account.status === status)) {
    return { items: [account], nextCursor: null };
  }

  const traderIds = await findTraderIds(services, searchText);
  if (traderIds.length === 0) return { items: [], nextCursor: null };
  const ownerFilter = where('userId', 'in', traderIds.slice(0, MAX_TRADER_COUNT));
  const page = await fetchPage(query(accounts, ownerFilter), pageRequest);
  return { ...page, isTruncated: traderIds.length > MAX_TRADER_COUNT };
}
