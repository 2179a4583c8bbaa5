import { MAX_THREAD_LENGTHS, type Ticket } from '@phasecrest/domain';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';
import { getTicket, storeTicket } from '../../support/ticketFixtures';

const FULL_THREAD = range(MAX_THREAD_LENGTHS.trader).map((index) => ({
  id: `reply-${index}`,
  from: 'trader' as const,
  text: 'Any news?',
  at: index,
}));

async function createFixture(testContext: TestContext, overrides?: Partial<Ticket>) {
  const [trader, operator] = await Promise.all([
    testContext.createTrader(),
    testContext.createOperator(),
  ]);
  const ticketId = await storeTicket(testContext, trader.id, overrides);
  return {
    trader,
    operator,
    ticketId,
    request: { ticketId, requestId: 'request-1', text: 'Hello' },
  };
}

test("an operator's reply marks the ticket answered", async ({ testContext }) => {
  const { operator, ticketId, request } = await createFixture(testContext);

  await testContext.callAs(operator, 'answerTicket', request);

  expect(await getTicket(testContext, ticketId)).toMatchObject({
    status: 'answered',
    replies: [{ from: 'operator', text: 'Hello' }],
  });
});

test("an operator's reply notifies the trader once, however often it is retried", async ({
  testContext,
}) => {
  const { trader, operator, ticketId, request } = await createFixture(testContext);

  await Promise.all(range(3).map(() => testContext.callAs(operator, 'answerTicket', request)));

  expect(await listDocuments(testContext, 'notifications')).toMatchObject([
    { userId: trader.id, type: 'ticket_reply', targetId: ticketId },
  ]);
});

test.for(['answerTicket', 'closeTicket'] as const)(
  'a repeated %s is audited once',
  async (action, { testContext }) => {
    const { operator, ticketId, request } = await createFixture(testContext);

    await testContext.callAs(operator, action, request);
    await testContext.callAs(operator, action, request);

    expect(await listDocuments(testContext, 'auditLog')).toMatchObject([
      { action, operatorId: operator.id, targetId: ticketId },
    ]);
  },
);

test.for(['answerTicket', 'closeTicket'] as const)(
  'a trader cannot call %s',
  async (name, { testContext }) => {
    const { trader, request } = await createFixture(testContext);

    await expect(testContext.callAs(trader, name, request)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  },
);

test("a trader's follow-up reopens an answered ticket", async ({ testContext }) => {
  const { trader, ticketId, request } = await createFixture(testContext, { status: 'answered' });

  await testContext.callAs(trader, 'replyToTicket', request);

  expect(await getTicket(testContext, ticketId)).toMatchObject({
    status: 'open',
    replies: [{ from: 'trader', text: 'Hello' }],
  });
});

test('concurrent follow-ups are each stored once per requestId', async ({ testContext }) => {
  const { trader, ticketId, request } = await createFixture(testContext);

  await Promise.all(
    ['first', 'first', 'second'].map((requestId) =>
      testContext.callAs(trader, 'replyToTicket', { ...request, requestId }),
    ),
  );

  const { replies } = await getTicket(testContext, ticketId);
  expect(replies.map(({ id }) => id).sort()).toEqual(['first', 'second']);
});

test("a trader cannot reply to another trader's ticket", async ({ testContext }) => {
  const { request } = await createFixture(testContext);

  const reply = testContext.callAs(await testContext.createTrader(), 'replyToTicket', request);

  await expect(reply).rejects.toMatchObject({ code: 'not_found' });
});

test('a closed ticket takes no reply', async ({ testContext }) => {
  const { trader, operator, ticketId, request } = await createFixture(testContext);

  await testContext.callAs(operator, 'closeTicket', { ticketId });

  await expect(testContext.callAs(trader, 'replyToTicket', request)).rejects.toMatchObject({
    code: 'ticket_closed',
  });
});

test("a full thread refuses the trader's follow-up", async ({ testContext }) => {
  const { trader, request } = await createFixture(testContext, { replies: FULL_THREAD });

  await expect(testContext.callAs(trader, 'replyToTicket', request)).rejects.toMatchObject({
    code: 'ticket_reply_limit',
  });
});

test('an operator can answer a thread that the trader has filled', async ({ testContext }) => {
  const { operator, ticketId, request } = await createFixture(testContext, {
    replies: FULL_THREAD,
  });

  await testContext.callAs(operator, 'answerTicket', request);

  expect((await getTicket(testContext, ticketId)).status).toBe('answered');
});
