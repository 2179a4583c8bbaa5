import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { increment, serverTimestamp } from 'firebase/firestore';
import { describe, test } from 'vitest';

import { createCountedBatch, CURRENT_WINDOW, NEW_WINDOW } from './countedWrites';
import { createRulesContext } from './rulesContext';
import { createWriteCounter, type CounterState } from '../support/writeCounterFixtures';

const { seedDocuments, getFirestore, getCountedDocument, requestOwnerDeletion } =
  createRulesContext();

const PATH = 'users/owner/writeCounters/users';

function seedCounter(collectionName: string, state: CounterState) {
  return seedDocuments({
    [`users/owner/writeCounters/${collectionName}`]: createWriteCounter(state),
  });
}

function writeCounter(collectionName: string, fields: object, firestore = getFirestore('owner')) {
  return createCountedBatch(firestore, 'owner', collectionName, {
    documentIds: ['id'],
    ...fields,
  }).commit();
}

describe.each([
  ['users', 60],
  ['payoutMethods', 30],
  ['notifications', 120],
  ['tickets', 1],
])('a window of %s with a limit of %i', (collectionName, maxCount) => {
  test('takes the last commit within the limit', async () => {
    await seedCounter(collectionName, { commitCount: maxCount - 1 });
    await assertSucceeds(writeCounter(collectionName, CURRENT_WINDOW));
  });

  test('takes no commit past the limit', async () => {
    await seedCounter(collectionName, { commitCount: maxCount });
    await assertFails(writeCounter(collectionName, CURRENT_WINDOW));
  });
});

describe('starting a window', () => {
  test('is allowed without a counter', async () => {
    await assertSucceeds(writeCounter('users', NEW_WINDOW));
  });

  test('is allowed a minute after the last start', async () => {
    await seedCounter('users', { commitCount: 60, windowAgeMs: 61_000 });
    await assertSucceeds(writeCounter('users', NEW_WINDOW));
  });

  test('is denied within a minute of the last start', async () => {
    await seedCounter('users', { commitCount: 60, windowAgeMs: 45_000 });
    await assertFails(writeCounter('users', NEW_WINDOW));
  });

  test.each([
    ['a start in the past', { windowStartedAt: new Date(0) }],
    ['a count below 1', { commitCount: -100 }],
    ['a commit time in the future', { committedAt: new Date('2100-01-01') }],
    ['too many ids', { documentIds: ['first', 'second'] }],
    ['an id of 201 characters', { documentIds: ['a'.repeat(201)] }],
    ['long text nested in the ids', { documentIds: [{ text: 'a'.repeat(201) }] }],
    ['ids that are not a list', { documentIds: { id: true } }],
    ['an unknown field', { note: 'text' }],
  ])('with %s is denied', async (_description, overrides) => {
    await assertFails(writeCounter('users', { ...NEW_WINDOW, ...overrides }));
  });

  test('is denied for a collection without a limit', async () => {
    await assertFails(writeCounter('orders', NEW_WINDOW));
  });

  test('is denied for an unverified owner', async () => {
    await assertFails(writeCounter('users', NEW_WINDOW, getFirestore('owner', false)));
  });

  test('is denied after a deletion request', async () => {
    await requestOwnerDeletion();
    await assertFails(writeCounter('users', NEW_WINDOW));
  });

  test.each(['otherTrader', 'operator'] as const)('is denied for %s', async (role) => {
    await assertFails(writeCounter('users', NEW_WINDOW, getFirestore(role)));
  });
});

describe('continuing a window', () => {
  test.each([
    ['an unchanged count', { commitCount: increment(0) }],
    ['a lower count', { commitCount: increment(-1) }],
    ['a fractional increment', { commitCount: increment(0.01) }],
    ['an earlier start', { windowStartedAt: new Date(0) }],
    ['a later start', { windowStartedAt: serverTimestamp() }],
    ['too many ids', { documentIds: ['first', 'second'] }],
  ])('with %s is denied', async (_description, overrides) => {
    await seedCounter('users', { commitCount: 10 });
    await assertFails(writeCounter('users', { ...CURRENT_WINDOW, ...overrides }));
  });

  test.each(['otherTrader', 'operator'] as const)('is denied for %s', async (role) => {
    await seedCounter('users', { commitCount: 10 });
    await assertFails(writeCounter('users', CURRENT_WINDOW, getFirestore(role)));
  });
});

describe('a limited write', () => {
  test('cannot reuse the count of an earlier commit', async () => {
    await getCountedDocument('owner', 'users/owner').update({ country: 'KE' });
    await assertFails(getFirestore('owner').doc('users/owner').update({ country: 'BR' }));
  });

  test('cannot use the counter of another collection', async () => {
    const firestore = getFirestore('owner');
    const batch = createCountedBatch(firestore, 'owner', 'notifications', {
      ...NEW_WINDOW,
      documentIds: ['owner'],
    });
    await assertFails(batch.update(firestore.doc('users/owner'), { country: 'KE' }).commit());
  });
});

test('the owner cannot delete a counter', async () => {
  await seedCounter('users', { commitCount: 60 });
  await assertFails(getFirestore('owner').doc(PATH).delete());
});

describe('reading a counter', () => {
  test('is allowed for the owner at the limit', async () => {
    await seedCounter('users', { commitCount: 60 });
    await assertSucceeds(getFirestore('owner').doc(PATH).get());
  });

  test.each([
    ['below the limit', { commitCount: 59 }],
    ['once a new window can start', { commitCount: 60, windowAgeMs: 61_000 }],
  ])('is denied %s', async (_description, state) => {
    await seedCounter('users', state);
    await assertFails(getFirestore('owner').doc(PATH).get());
  });

  test.each(['signedOut', 'otherTrader', 'operator'] as const)('is denied for %s', async (role) => {
    await seedCounter('users', { commitCount: 60 });
    await assertFails(getFirestore(role).doc(PATH).get());
  });
});
