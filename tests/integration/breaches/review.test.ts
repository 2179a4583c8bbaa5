import { describe, expect } from 'vitest';

import { closePositions, MESSAGE, REASON, test } from './breachTest';
import { getBreach } from '../../support/breachFixtures';
import { listDocuments } from '../../support/storedDocuments';
import { getTicket } from '../../support/ticketFixtures';

describe('requestBreachReview', () => {
  test('links a new ticket and the evidence to each other', async ({
    testContext,
    account,
    client,
  }) => {
    const { ticketId } = await client.requestReview();

    expect((await getBreach(testContext, account.id)).reviewTicketId).toBe(ticketId);
    expect(await getTicket(testContext, ticketId)).toMatchObject({
      userId: account.userId,
      subject: `Daily loss review, MT5 ${account.login}`,
      message: MESSAGE,
      status: 'open',
      breachReference: { accountId: account.id, breachId: '1' },
    });
  });

  test('concurrent requests all return the one ticket', async ({ testContext, client }) => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => client.requestReview()));

    const tickets = await listDocuments(testContext, 'tickets');
    expect(tickets).toHaveLength(1);
    expect(responses).toEqual(Array(4).fill({ ticketId: tickets[0].id }));
  });

  test('refuses a second request with another message', async ({ client }) => {
    await client.requestReview();

    await expect(client.requestReview({ message: 'One more thing.' })).rejects.toMatchObject({
      code: 'breach_review_exists',
    });
  });

  test("refuses another trader's breach like a missing one", async ({ testContext, account }) => {
    const otherTrader = await testContext.createTrader();
    const request = { accountId: account.id, breachId: '1', message: MESSAGE };

    await expect(
      testContext.callAs(otherTrader, 'requestBreachReview', request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a breach that was reinstated without a review', async ({
    testContext,
    account,
    client,
  }) => {
    await closePositions(testContext, account);
    await client.reinstateAccount();

    await expect(client.requestReview()).rejects.toMatchObject({ code: 'breach_already_decided' });
  });
});

describe('upholdBreach', () => {
  test('stores the decision and leaves the account failed', async ({
    testContext,
    account,
    client,
  }) => {
    await client.requestReview();

    await client.upholdBreach();

    expect((await getBreach(testContext, account.id)).decision).toMatchObject({
      outcome: 'upheld',
      reason: REASON,
    });
    expect((await testContext.getAccount(account.id)).status).toBe('failed');
  });

  test('a retry leaves one reply and one audit entry', async ({ testContext, client }) => {
    const { ticketId } = await client.requestReview();

    await client.upholdBreach();
    await client.upholdBreach();

    expect((await getTicket(testContext, ticketId)).replies).toMatchObject([
      { from: 'operator', text: expect.stringContaining(REASON) },
    ]);
    expect(await listDocuments(testContext, 'auditLog')).toMatchObject([
      { action: 'upholdBreach', note: REASON },
    ]);
  });

  test('notifies the trader', async ({ testContext, client }) => {
    const { ticketId } = await client.requestReview();

    await client.upholdBreach();

    expect(await listDocuments(testContext, 'notifications')).toContainEqual(
      expect.objectContaining({ type: 'ticket_reply', targetId: ticketId }),
    );
  });

  test('is refused before the trader has asked for a review', async ({ client }) => {
    await expect(client.upholdBreach()).rejects.toMatchObject({ code: 'breach_review_missing' });
  });

  test('is refused after a reinstatement', async ({ testContext, account, client }) => {
    await closePositions(testContext, account);
    await client.requestReview();
    await client.reinstateAccount();

    await expect(client.upholdBreach()).rejects.toMatchObject({ code: 'breach_already_decided' });
  });
});

describe('isDecisionPending', () => {
  test('stays true after an answer', async ({ testContext, client }) => {
    const { ticketId } = await client.requestReview();

    await testContext.callAs(client.operator, 'answerTicket', {
      ticketId,
      requestId: 'request-1',
      text: 'We are checking the price.',
    });

    expect(await getTicket(testContext, ticketId)).toMatchObject({
      status: 'answered',
      isDecisionPending: true,
    });
  });

  test.for(['upholdBreach', 'reinstateAccount'])(
    'is false after %s',
    async (name, { testContext, account, client }) => {
      await closePositions(testContext, account);
      const { ticketId } = await client.requestReview();

      await client[name]();

      expect((await getTicket(testContext, ticketId)).isDecisionPending).toBe(false);
    },
  );
});

describe('closeTicket', () => {
  test('is refused until the breach is decided', async ({ testContext, client }) => {
    const { ticketId } = await client.requestReview();

    await expect(
      testContext.callAs(client.operator, 'closeTicket', { ticketId }),
    ).rejects.toMatchObject({ code: 'breach_decision_required' });
  });

  test('a reinstatement does not reopen the ticket of an upheld breach', async ({
    testContext,
    account,
    client,
  }) => {
    await closePositions(testContext, account);
    const { ticketId } = await client.requestReview();
    await client.upholdBreach();
    await testContext.callAs(client.operator, 'closeTicket', { ticketId });

    await client.reinstateAccount();

    expect((await getTicket(testContext, ticketId)).status).toBe('closed');
  });
});
