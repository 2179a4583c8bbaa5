import { expect } from '@playwright/test';

import { getTicket, storeTicket } from '../../tests/support/ticketFixtures';
import { test } from '../support/fixtures';
import { TraderDevice } from '../support/TraderDevice';

test('a reply reaches the trader with a push', async ({ stack, ticketsPage }) => {
  const trader = await stack.createTrader();
  const device = await TraderDevice.connect(stack, trader);
  const startTime = Date.now();
  const ticketId = await storeTicket(stack, trader.id);

  await ticketsPage.openQueue('/tickets', startTime);
  await ticketsPage.openRow(trader.alias);
  await ticketsPage.sendReply('Swaps are charged overnight.');

  await expect(ticketsPage.thread).toContainText('Swaps are charged overnight.');
  expect(await device.readDocument(`tickets/${ticketId}`)).toMatchObject({
    status: 'answered',
    replies: [{ from: 'operator', text: 'Swaps are charged overnight.' }],
  });
  await expect.poll(() => device.listPushTitles()).toContain('Support replied');
});

test('a reply that is sent again after a lost response arrives once', async ({
  stack,
  page,
  ticketsPage,
}) => {
  const ticketId = await storeTicket(stack, (await stack.createTrader()).id);
  await ticketsPage.openTicket(ticketId);
  await page.route('**/answerTicket', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await ticketsPage.sendReply('Swaps are charged overnight.');
  await expect(page.getByRole('alert')).toContainText("The server can't be reached");
  await ticketsPage.getButton('Send reply').click();

  await expect(ticketsPage.replyField).toHaveValue('');
  expect((await getTicket(stack, ticketId)).replies).toHaveLength(1);
});

test('a closed ticket takes no reply from the trader', async ({ stack, ticketsPage }) => {
  const trader = await stack.createTrader();
  const ticketId = await storeTicket(stack, trader.id);

  await ticketsPage.openTicket(ticketId);
  await ticketsPage.closeTicket();

  await expect(
    stack.callAs(trader, 'replyToTicket', { ticketId, requestId: 'reply-1', text: 'Hello?' }),
  ).rejects.toMatchObject({ code: 'ticket_closed' });
});

test("the thread shows the trader's screenshot", async ({ stack, page, ticketsPage }) => {
  const { id: userId } = await stack.createTrader();
  const ticketId = await storeTicket(stack, userId, { hasAttachment: true });
  const jpeg = await page.screenshot({
    type: 'jpeg',
    clip: { x: 0, y: 0, width: 390, height: 600 },
  });
  await stack.firestore
    .doc(`ticketAttachments/${ticketId}`)
    .create({ userId, jpegBase64: jpeg.toString('base64') });

  await ticketsPage.openTicket(ticketId);
  await expect(ticketsPage.thread.getByAltText('Screenshot')).toHaveJSProperty('naturalWidth', 390);
});

test('markup in a ticket and an alias shows as text', async ({ stack, ticketsPage }) => {
  const markup = '<img src=x onerror="alert(1)"><script>alert(2)</script>';
  const trader = await stack.createTrader({ alias: '<b>Bold</b> {{x}}' });
  await ticketsPage.openTicket(
    await storeTicket(stack, trader.id, { subject: markup, message: markup }),
  );

  await expect(ticketsPage.heading).toHaveText(markup);
  await expect(ticketsPage.thread).toContainText(markup);
  await expect(ticketsPage.getCard('Trader')).toContainText(trader.alias);
});
