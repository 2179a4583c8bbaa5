import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { beforeEach, describe, test } from 'vitest';

import { createCountedBatch, NEW_WINDOW } from './countedWrites';
import { createRulesContext } from './rulesContext';

const { seedDocuments, getFirestore, getCountedDocument } = createRulesContext();

const PATH = 'notifications/n';
const notification = { userId: 'owner', title: 'Payout rejected', readAt: null };

beforeEach(() => seedDocuments({ [PATH]: notification }));

test('the owner sets readAt', async () => {
  await assertSucceeds(getCountedDocument('owner', PATH).update({ readAt: Date.now() }));
});

test('setting readAt without the counter is denied', async () => {
  await assertFails(getFirestore('owner').doc(PATH).update({ readAt: Date.now() }));
});

test('another trader cannot set readAt', async () => {
  await assertFails(getCountedDocument('otherTrader', PATH).update({ readAt: Date.now() }));
});

test('the owner cannot change another field', async () => {
  await assertFails(
    getCountedDocument('owner', PATH).update({ readAt: Date.now(), title: 'Payout paid' }),
  );
});

test('the owner cannot create a notification', async () => {
  await assertFails(getCountedDocument('owner', 'notifications/second').set(notification));
});

test('the owner cannot delete a notification', async () => {
  await assertFails(getCountedDocument('owner', PATH).delete());
});

describe('one commit', () => {
  async function markNotificationsRead(writtenCount: number, listedCount = writtenCount) {
    const ids = Array.from({ length: writtenCount }, (_, index) => `n${index}`);
    const paths = ids.map((id) => `notifications/${id}`);
    await seedDocuments(Object.fromEntries(paths.map((path) => [path, notification])));
    const firestore = getFirestore('owner');
    const batch = createCountedBatch(firestore, 'owner', 'notifications', {
      ...NEW_WINDOW,
      documentIds: ids.slice(0, listedCount),
    });
    paths.forEach((path) => batch.update(firestore.doc(path), { readAt: Date.now() }));
    await batch.commit();
  }

  test('marks 9 notifications', async () => {
    await assertSucceeds(markNotificationsRead(9));
  });

  test('cannot mark 10 notifications', async () => {
    await assertFails(markNotificationsRead(10));
  });

  test('cannot mark a notification that its counter does not list', async () => {
    await assertFails(markNotificationsRead(2, 1));
  });
});
