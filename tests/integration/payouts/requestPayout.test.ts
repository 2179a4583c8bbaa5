import { maskDestination, MINUTE_MS } from '@phasecrest/domain';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { listOperationAmounts, test } from './payoutTest';
import { savePayoutMethod } from '../../../dev/fixtures/payoutMethods';
import {
  BANK_DESTINATION,
  WALLET_DESTINATION,
} from '../../../packages/domain/src/testing/destinationFixtures';
import { getPayout, requestPayout } from '../../support/payoutFixtures';
import { revokeTokens } from '../../support/revokeTokens';
import { listDocuments } from '../../support/storedDocuments';
import { markDeletionRequested, retryCommands } from '../accounts/accountHelpers';

test('a payout keeps its destination after the method is edited', async ({
  testContext,
  account,
}) => {
  const payoutId = await requestPayout(testContext, account);

  await savePayoutMethod(testContext.services, account.userId, WALLET_DESTINATION);

  expect((await getPayout(testContext, payoutId)).destination).toEqual(BANK_DESTINATION);
});

describe('20 concurrent requests', () => {
  test('create one payout and one debit', async ({ testContext, account }) => {
    const results = await Promise.allSettled(
      range(20).map(() => requestPayout(testContext, account)),
    );
    await testContext.drainOutbox();

    expect(results.filter(({ reason }) => reason?.code === 'payout_in_progress')).toHaveLength(19);
    expect(await listDocuments(testContext, 'payouts')).toHaveLength(1);
    expect(await listOperationAmounts(testContext, account)).toEqual([-50_000]);
  });

  test('with one requestId all return the same payout', async ({ testContext, account }) => {
    const payoutIds = await Promise.all(
      range(20).map(() => requestPayout(testContext, account, { requestId: 'request-1' })),
    );

    expect(new Set(payoutIds).size).toBe(1);
  });
});

describe('a request is refused', () => {
  test('if it reuses a requestId for another amount', async ({ testContext, account }) => {
    await requestPayout(testContext, account, { requestId: 'request-1' });

    const request = requestPayout(testContext, account, {
      requestId: 'request-1',
      amountCents: 5000,
    });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test.for([
    [80_001, 'amount_exceeds_eligible'],
    [4999, 'amount_below_minimum'],
    [5000.5, 'invalid_request'],
  ])('for %d cents with %s', async ([amountCents, code], { testContext, account }) => {
    await expect(requestPayout(testContext, account, { amountCents })).rejects.toMatchObject({
      code,
    });
  });

  test('if the feed data is older than a minute', async ({ testContext, account }) => {
    testContext.clock.advanceTime(MINUTE_MS + 1);

    await expect(requestPayout(testContext, account)).rejects.toMatchObject({
      code: 'payout_data_delayed',
    });
  });

  test('if the method changed after the trader confirmed it', async ({ testContext, account }) => {
    await savePayoutMethod(testContext.services, account.userId, WALLET_DESTINATION);

    await expect(requestPayout(testContext, account)).rejects.toMatchObject({
      code: 'payout_destination_changed',
    });
  });

  test('for another trader’s method', async ({ testContext, account }) => {
    const method = await savePayoutMethod(testContext.services, 'other-user', WALLET_DESTINATION);

    await expect(requestPayout(testContext, { ...account, method })).rejects.toMatchObject({
      code: 'payout_destination_changed',
    });
  });

  test('for a stored IBAN with wrong check digits', async ({ testContext, account }) => {
    const destination = { ...BANK_DESTINATION, iban: 'DE00999999990012344821' };
    const method = await savePayoutMethod(testContext.services, account.userId, destination);

    await expect(requestPayout(testContext, { ...account, method })).rejects.toMatchObject({
      code: 'payout_destination_invalid',
    });
  });

  test('for another trader’s account', async ({ testContext, account }) => {
    const trader = await testContext.createTrader();

    await expect(requestPayout(testContext, { ...account, trader })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('with a revoked token', async ({ testContext, account }) => {
    await revokeTokens(testContext, account.trader);

    await expect(requestPayout(testContext, account)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('after a deletion request', async ({ testContext, account }) => {
    await markDeletionRequested(testContext, account.userId);

    await expect(requestPayout(testContext, account)).rejects.toMatchObject({
      code: 'deletion_requested',
    });
  });
});

test('of a payout request and a concurrent deletion request, one succeeds', async ({
  testContext,
  account,
}) => {
  const results = await Promise.allSettled([
    requestPayout(testContext, account),
    testContext.callAs(account.trader, 'requestDeletion', { confirmation: 'DELETE' }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

describe('the confirmation mail', () => {
  test('names the amount and the masked destination', async ({ testContext, account }) => {
    await requestPayout(testContext, account);
    await testContext.drainOutbox();

    const [{ text }] = await testContext.inbox.listMails(account.trader.email);

    expect(text).toContain('$400.00');
    expect(text).toContain(maskDestination(BANK_DESTINATION));
    expect(text).not.toContain(BANK_DESTINATION.iban);
  });

  test('does not delay the debit during an SMTP outage', async ({ testContext, account }) => {
    await testContext.inbox.setMailFailure(account.trader.email, true);

    const payoutId = await requestPayout(testContext, account);
    await testContext.drainOutbox();

    expect(await getPayout(testContext, payoutId)).toMatchObject({ debitStatus: 'confirmed' });
  });

  test('arrives once after an SMTP outage', async ({ testContext, account }) => {
    const { email } = account.trader;
    await testContext.inbox.setMailFailure(email, true);
    await requestPayout(testContext, account);
    await testContext.drainOutbox();
    expect(await testContext.inbox.listMails(email)).toEqual([]);

    await testContext.inbox.setMailFailure(email, false);
    await retryCommands(testContext);

    expect(await testContext.inbox.listMails(email)).toHaveLength(1);
  });
});
