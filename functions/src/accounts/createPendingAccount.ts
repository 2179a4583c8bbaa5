import {
  createAccountState,
  createSyncProgress,
  getFirstPhase,
  type Order,
  type TradingAccount,
} from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import type { Services } from '../services';
import { startPhase } from './startPhase';
import { calculateSyncBucket } from '../sync/sharding';

type PaidOrder = Pick<Order, 'id' | 'productId' | 'rules' | 'termsVersion'> & { userId: string };

/** The account takes the order's id, so one order cannot create two accounts. */
export function createPendingAccount(
  services: Services,
  batch: WriteBatch,
  order: PaidOrder,
): TradingAccount {
  const now = services.clock.now();
  const phase = getFirstPhase(order.rules.type);
  const account: TradingAccount = {
    ...createAccountState(order.rules, phase),
    ...createSyncProgress(),
    id: order.id,
    userId: order.userId,
    orderId: order.id,
    productId: order.productId,
    termsVersion: order.termsVersion,
    platform: 'MT5',
    server: null,
    suspension: null,
    fundedAt: null,
    lastPayoutPaidAt: null,
    openPayoutId: null,
    syncBucket: calculateSyncBucket(order.id),
    createdAt: now,
    revisedAt: now,
  };
  batch.create(getCollection(services.firestore, 'accounts').doc(account.id), account);
  startPhase(services, batch, { userId: account.userId, accountId: account.id, phase });
  return account;
}
