import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { openScreen } from './support/navigation';
import { openProfile } from './support/openProfile';
import { fillField, pressButton, pressControl } from './support/userActions';
import type { TestUser } from '../../dev/fixtures/users';
import { createTicket } from '../../src/services/support/createTicket';
import { createStackContext } from '../support/stackContext';
import { SCREENSHOT_BASE64, storeTicket } from '../support/ticketFixtures';
import { storeWriteCounter } from '../support/writeCounterFixtures';

const stack = createStackContext();

afterAll(() => stack.close());

async function listOwnedDocuments(collectionName: string, { id }: TestUser) {
  const { docs } = await stack.firestore.collection(collectionName).where('userId', '==', id).get();
  return docs.map((snapshot) => snapshot.data());
}

async function fillTicketForm() {
  const session = await openProfile(stack);
  openScreen('NewTicket');
  await fillField('Subject', 'Login problem');
  await fillField('Message', 'MT5 rejects my password.');
  return session;
}

async function sendTicket() {
  await pressButton('Send ticket');
  await screen.findByText("We'll notify you when support replies.");
}

test('a ticket is sent with its screenshot', async () => {
  const { app, trader } = await fillTicketForm();
  const pickerResult = { status: 'picked', jpegBase64: SCREENSHOT_BASE64 };
  app.services.screenshotPicker.pickScreenshot.mockResolvedValue(pickerResult);
  await pressButton(/^Add a screenshot/);
  await screen.findByText('Screenshot attached');

  await sendTicket();

  expect(await listOwnedDocuments('ticketAttachments', trader)).toMatchObject([
    { jpegBase64: SCREENSHOT_BASE64 },
  ]);
});

test('with photo access denied, the ticket is sent without an attachment', async () => {
  const { app, trader } = await fillTicketForm();
  app.services.screenshotPicker.pickScreenshot.mockResolvedValue({ status: 'denied' });
  await pressButton(/^Add a screenshot/);
  await screen.findByText(/^Photo access is off/);

  await sendTicket();

  expect(await listOwnedDocuments('tickets', trader)).toMatchObject([{ hasAttachment: false }]);
});

test('airplane mode blocks a ticket with a message', async () => {
  const { app } = await fillTicketForm();

  app.setAirplaneMode(true);

  expect(await screen.findByText('Reconnect to send your ticket.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send ticket' })).toBeDisabled();
});

test('a second ticket within a minute is refused with the reason and keeps its text', async () => {
  const { trader } = await fillTicketForm();
  await storeWriteCounter(stack, trader.id, 'tickets', { commitCount: 1 });

  await pressButton('Send ticket');

  expect(await screen.findByText(/^You can open one ticket a minute/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('MT5 rejects my password.');
});

test('a second ticket is sent after a minute', async () => {
  const { trader } = await fillTicketForm();
  await storeWriteCounter(stack, trader.id, 'tickets', { commitCount: 1, windowAgeMs: 61_000 });

  await sendTicket();

  expect(await listOwnedDocuments('tickets', trader)).toHaveLength(1);
});

test('retrying a ticket that was already stored succeeds without a duplicate', async () => {
  const { app, trader } = await openProfile(stack);
  const draft = { subject: 'Swap', message: 'Why?', jpegBase64: SCREENSHOT_BASE64 };
  const submission = { ...draft, id: randomUUID(), userId: trader.id };
  await createTicket(app.services.firestore, submission);

  await createTicket(app.services.firestore, submission);

  expect(await listOwnedDocuments('tickets', trader)).toHaveLength(1);
});

test('a follow-up appears in the thread', async () => {
  const { trader } = await openProfile(stack);
  await storeTicket(stack, trader.id, { subject: 'Swap on gold', status: 'answered' });
  await pressButton('Support');
  await pressControl('radio', 'My tickets');
  await pressButton(/Swap on gold/);

  await fillField('Your reply', 'It happened again.');
  await pressButton('Send reply');

  expect(await screen.findByText('It happened again.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(''));
});
