import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, test } from 'vitest';

import { createProfile, createRulesContext } from './rulesContext';

const { getFirestore, getCountedDocument, requestOwnerDeletion } = createRulesContext();

describe('creating a profile', () => {
  test('an unverified user creates their own', async () => {
    await assertSucceeds(
      getFirestore('newUser', false).doc('users/newUser').set(createProfile('newUser')),
    );
  });

  test('a trader cannot create another user’s', async () => {
    await assertFails(getFirestore('owner').doc('users/newUser').set(createProfile('newUser')));
  });

  test.each([
    { isAdultConfirmed: false },
    { email: 'operator@example.test' },
    { role: 'operator' },
    { alias: 'ab' },
    { alias: '   ' },
    { alias: 'a'.repeat(21) },
    { alias: 'me@example.test' },
    { country: 'Portugal' },
    { createdAt: 0 },
  ])('%j is denied', async (overrides) => {
    await assertFails(
      getFirestore('newUser').doc('users/newUser').set(createProfile('newUser', overrides)),
    );
  });
});

describe('updating a profile', () => {
  test.each([
    { alias: 'Zoë 李', aliasSearchKey: 'zoë 李' },
    { country: 'KE' },
    { showOnLeaderboard: true },
    { mutedNotificationTypes: ['rule_warning'] },
  ])('the owner sets %j', async (changes) => {
    await assertSucceeds(getCountedDocument('owner', 'users/owner').update(changes));
  });

  test.each([
    { role: 'operator' },
    { email: 'new@example.test' },
    { deletionRequestedAt: 1 },
    { mutedNotificationTypes: ['other'] },
  ])('the owner cannot set %j', async (changes) => {
    await assertFails(getCountedDocument('owner', 'users/owner').update(changes));
  });

  test.each(['otherTrader', 'operator'] as const)('%s cannot update it', async (role) => {
    await assertFails(getCountedDocument(role, 'users/owner').update({ country: 'KE' }));
  });

  test('an update without the counter is denied', async () => {
    await assertFails(getFirestore('owner').doc('users/owner').update({ country: 'KE' }));
  });

  test('an unverified owner cannot update it', async () => {
    await assertFails(getCountedDocument('owner', 'users/owner', false).update({ country: 'KE' }));
  });

  test('the owner cannot clear deletionRequestedAt', async () => {
    await requestOwnerDeletion();
    await assertFails(
      getCountedDocument('owner', 'users/owner').update({ deletionRequestedAt: null }),
    );
  });

  test('the owner cannot update it after a deletion request', async () => {
    await requestOwnerDeletion();
    await assertFails(
      getCountedDocument('owner', 'users/owner').update({ showOnLeaderboard: true }),
    );
  });
});

test('the owner cannot delete the profile', async () => {
  await assertFails(getCountedDocument('owner', 'users/owner').delete());
});
