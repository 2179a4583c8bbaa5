import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';

import { createCountedBatch, NEW_WINDOW } from './countedWrites';
import { createRulesContext } from './rulesContext';
import { createWriteCounter } from '../support/writeCounterFixtures';

const { seedDocuments, getFirestore, requestOwnerDeletion } = createRulesContext();

const TICKET_ID = 'first-ticket-000000000';
const SECOND_TICKET_ID = 'second-ticket-00000000';
const operatorReply = { id: 'r', from: 'operator', text: 'Your payout is approved', at: 1 };
const attachment = { userId: 'owner', jpegBase64: '/9j/AAAA' };

function createTicket(overrides: object = {}) {
  const createdAt = Date.now();
  return {
    id: TICKET_ID,
    userId: 'owner',
    subject: 'MT5 login',
    message: 'The server is not listed.',
    hasAttachment: false,
    breachReference: null,
    status: 'open',
    replies: [],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

function submitTicket(
  ticket = createTicket(),
  otherDocuments: Record<string, object> = {},
  firestore = getFirestore('owner'),
) {
  const batch = createCountedBatch(firestore, 'owner', 'tickets', {
    ...NEW_WINDOW,
    documentIds: [ticket.id],
  });
  batch.set(firestore.doc(`tickets/${ticket.id}`), ticket);
  Object.entries(otherDocuments).forEach(([path, data]) => batch.set(firestore.doc(path), data));
  return batch.commit();
}

function submitWithAttachment(jpegBase64: string) {
  return submitTicket(createTicket({ hasAttachment: true }), {
    [`ticketAttachments/${TICKET_ID}`]: { ...attachment, jpegBase64 },
  });
}

describe('creating a ticket', () => {
  test('the owner creates one at the length limits', async () => {
    await assertSucceeds(
      submitTicket(createTicket({ subject: 's'.repeat(120), message: 'm'.repeat(2000) })),
    );
  });

  test.each([
    ['a subject of 121 characters', { subject: 's'.repeat(121) }],
    ['a message of 2,001 characters', { message: 'm'.repeat(2001) }],
    ['a blank subject', { subject: '   ' }],
    ['an id that the callables refuse', { id: `-${TICKET_ID}` }],
    ['an operator reply', { replies: [operatorReply] }],
    ['the status answered', { status: 'answered' }],
    ['a breach reference', { breachReference: { accountId: 'a', breachId: '1' } }],
    ['another userId', { userId: 'otherTrader' }],
    ['an id reserved for the server', { id: 'review_account0000000_1' }],
  ])('%s is denied', async (_description, overrides) => {
    await assertFails(submitTicket(createTicket(overrides)));
  });

  test('an unverified owner is denied', async () => {
    await assertFails(submitTicket(createTicket(), {}, getFirestore('owner', false)));
  });

  test('the owner is denied after a deletion request', async () => {
    await requestOwnerDeletion();
    await assertFails(submitTicket());
  });
});

describe('rate limit', () => {
  test('a second ticket within a minute is denied', async () => {
    await submitTicket();
    await assertFails(submitTicket(createTicket({ id: SECOND_TICKET_ID })));
  });

  test('a second ticket after a minute is allowed', async () => {
    await seedDocuments({
      'users/owner/writeCounters/tickets': createWriteCounter({
        commitCount: 1,
        windowAgeMs: 61_000,
      }),
    });
    await assertSucceeds(submitTicket());
  });

  test('two tickets in one batch are denied', async () => {
    await assertFails(
      submitTicket(createTicket(), {
        [`tickets/${SECOND_TICKET_ID}`]: createTicket({ id: SECOND_TICKET_ID }),
      }),
    );
  });

  test('a ticket without the counter is denied', async () => {
    await assertFails(getFirestore('owner').doc(`tickets/${TICKET_ID}`).set(createTicket()));
  });
});

describe('an existing ticket', () => {
  test.each([
    ['owner', { replies: [operatorReply] }],
    ['owner', { status: 'closed' }],
    ['operator', { replies: [operatorReply] }],
  ] as const)('%s cannot write %j directly', async (role, changes) => {
    await submitTicket();
    await assertFails(getFirestore(role).doc(`tickets/${TICKET_ID}`).update(changes));
  });
});

describe('attachments', () => {
  test('a JPEG of 700 KB is allowed', async () => {
    await assertSucceeds(submitWithAttachment('/9j/'.padEnd(933_336, 'A')));
  });

  test('a larger JPEG is denied', async () => {
    await assertFails(submitWithAttachment('/9j/'.padEnd(933_340, 'A')));
  });

  test('another file type is denied', async () => {
    await assertFails(submitWithAttachment('PHN2Zz4='));
  });

  test('a trader cannot attach a file to another trader’s ticket', async () => {
    await submitTicket(createTicket({ hasAttachment: true }));
    await assertFails(
      getFirestore('otherTrader')
        .doc(`ticketAttachments/${TICKET_ID}`)
        .set({ ...attachment, userId: 'otherTrader' }),
    );
  });
});
