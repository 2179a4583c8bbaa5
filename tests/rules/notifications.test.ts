import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { beforeEach, test } from 'vitest';

import { createRulesContext } from './rulesContext';

const { seedDocuments, getFirestore } = createRulesContext();

const PATH = 'notifications/n';
const notification = { userId: 'owner', title: 'Payout rejected', readAt: null };

beforeEach(() => seedDocuments({ [PATH]: notification }));

test('the owner sets readAt', async () => {
  await assertSucceeds(getFirestore('owner').doc(PATH).update({ readAt: Date.now() }));
});

test('another trader cannot set readAt', async () => {
  await assertFails(getFirestore('otherTrader').doc(PATH).update({ readAt: Date.now() }));
});

test('the owner cannot change another field', async () => {
  await assertFails(
    getFirestore('owner').doc(PATH).update({ readAt: Date.now(), title: 'Payout paid' }),
  );
});

test('the owner cannot create a notification', async () => {
  await assertFails(getFirestore('owner').doc('notifications/second').set(notification));
});

test('the owner cannot delete a notification', async () => {
  await assertFails(getFirestore('owner').doc(PATH).delete());
});
