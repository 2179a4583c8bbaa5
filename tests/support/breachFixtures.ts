import type { Breach } from '@phasecrest/domain';

import type { TestHelpers } from './testHelpers';
import { formatServerTime, toRawTrade } from '../../dev/fakes/mt5/fakeTrade';
import type { ProvisionedAccount } from '../../dev/fixtures/accounts';
import { waitUntil } from '../../dev/waitUntil';
import { getAccountCollection } from '../../functions/src/database/collections';
import { requireDocument } from '../../functions/src/database/documents';

/** Fails a 10,000 account with one open trade. MT5 closes it once the outbox has run. */
export async function breachAccount(
  helpers: TestHelpers,
  { login }: ProvisionedAccount,
  equityCents = 949_000,
): Promise<void> {
  await helpers.mt5.setEquity(login, equityCents);
  await helpers.runSync();
}

export async function getBreach(
  { firestore }: TestHelpers,
  accountId: string,
  breachId = '1',
): Promise<Breach> {
  return (
    await requireDocument(getAccountCollection(firestore, accountId, 'breaches').doc(breachId))
  ).data;
}

/**
 * Breaches at 9,490 with a trade that MT5 closes at 9,530. The trade is closed before the sync
 * receives the earlier record, so the result does not depend on when the outbox trigger runs.
 */
export async function breachAndClosePositions(
  helpers: TestHelpers,
  { id, login }: ProvisionedAccount,
): Promise<void> {
  const { mt5, services } = helpers;
  const ticket = await mt5.openTrade(login, { profitCents: -47_000 });
  const { openTrades } = await mt5.getAccount(login);
  await mt5.setFeedMode(login, 'omitted');
  await mt5.closeTrade(login, ticket);

  const trades = openTrades.map((trade) => toRawTrade({ ...trade, profitCents: -51_000 }));
  const serverTime = formatServerTime(services.clock.now());
  await mt5.serveRawRecords(login, [{ login, balance: 10_000, equity: 9490, trades, serverTime }]);
  await helpers.runSync();
  await waitUntil(
    'the account has failed',
    async () => (await helpers.getAccount(id)).status === 'failed',
  );
  await mt5.setFeedMode(login, 'incremental');
}
