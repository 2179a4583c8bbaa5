import {
  ACCOUNT_STATUSES,
  type AccountStatus,
  type EpochMs,
  type OutboxEntry,
} from '@phasecrest/domain';
import { count, getAggregateFromServer, query, sum, where, type Query } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchLatestItems, type Page, type PageCursor } from './firebase/pages';
import { countDocuments, filterByFields } from './firebase/queries';
import { createTicketQuery } from './tickets';

interface AmountTotals {
  count: number;
  amountCents: number;
}

export interface QueueTotals {
  requestedPayouts: AmountTotals;
  approvedPayouts: AmountTotals;
  openTicketCount: number;
  failedCommandCount: number;
}

export interface MonthTotals {
  monthStartAt: EpochMs;
  /** Refunded orders are left out. */
  sales: AmountTotals;
  payouts: AmountTotals;
}

export interface AccountStatusCount {
  status: AccountStatus;
  count: number;
}

async function sumAmounts<Data>(source: Query<Data>): Promise<AmountTotals> {
  const aggregates = { count: count(), amountCents: sum('amountCents') };
  return (await getAggregateFromServer(source, aggregates)).data();
}

export async function fetchQueueTotals(services: ConsoleServices): Promise<QueueTotals> {
  const payouts = getCollection(services, 'payouts');
  const [requestedPayouts, approvedPayouts, openTicketCount, failedCommandCount] =
    await Promise.all([
      sumAmounts(filterByFields(payouts, { status: 'requested' })),
      sumAmounts(filterByFields(payouts, { status: 'approved' })),
      countDocuments(createTicketQuery(services, 'open')),
      countDocuments(filterByFields(getCollection(services, 'outbox'), { status: 'failed' })),
    ]);
  return { requestedPayouts, approvedPayouts, openTicketCount, failedCommandCount };
}

/** Uses the calendar month in UTC, so that operators in every time zone see the same totals. */
export async function fetchMonthTotals(services: ConsoleServices): Promise<MonthTotals> {
  const today = new Date();
  const monthStartAt = Date.UTC(today.getUTCFullYear(), today.getUTCMonth());
  const filters = [where('status', '==', 'paid'), where('paidAt', '>=', monthStartAt)];
  const [sales, payouts] = await Promise.all([
    sumAmounts(query(getCollection(services, 'orders'), ...filters)),
    sumAmounts(query(getCollection(services, 'payouts'), ...filters)),
  ]);
  return { monthStartAt, sales, payouts };
}

export function countAccountsByStatus(services: ConsoleServices): Promise<AccountStatusCount[]> {
  const accounts = getCollection(services, 'accounts');
  return Promise.all(
    ACCOUNT_STATUSES.map(async (status) => ({
      status,
      count: await countDocuments(filterByFields(accounts, { status })),
    })),
  );
}

export function fetchFailedCommands(
  services: ConsoleServices,
  cursor: PageCursor,
): Promise<Page<OutboxEntry>> {
  return fetchLatestItems(
    filterByFields(getCollection(services, 'outbox'), { status: 'failed' }),
    cursor,
  );
}
