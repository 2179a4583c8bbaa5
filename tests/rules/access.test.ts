import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, test } from 'vitest';

import { createRulesContext, ROLES, type Role } from './rulesContext';

const { seedDocuments, getFirestore } = createRulesContext();

const OWNER_AND_OPERATOR: Role[] = ['owner', 'operator'];
const SIGNED_IN: Role[] = ['owner', 'otherTrader', 'operator'];

const SERVER_WRITTEN_PATHS: [path: string, readers: Role[]][] = [
  ['accounts/a', OWNER_AND_OPERATOR],
  ['accounts/a/phaseRecords/phase1', OWNER_AND_OPERATOR],
  ['accounts/a/trades/t', OWNER_AND_OPERATOR],
  ['accounts/a/equityPoints/e', OWNER_AND_OPERATOR],
  ['accounts/a/balanceOperations/o', OWNER_AND_OPERATOR],
  ['accounts/a/breaches/1', OWNER_AND_OPERATOR],
  ['orders/o', OWNER_AND_OPERATOR],
  ['payouts/p', OWNER_AND_OPERATOR],
  ['products/p', SIGNED_IN],
  ['exchangeRates/EUR', SIGNED_IN],
  ['syncShards/0', SIGNED_IN],
  ['documents/terms', [...ROLES]],
  ['documents/terms/versions/1', ['operator']],
  ['auditLog/e', ['operator']],
  ['outbox/e', ['operator']],
  ['syncErrors/e', ['operator']],
  ['operators/secondOperator', ['operator']],
  ['accountRevisions/r', []],
  ['credentials/a', []],
  ['signInCodes/c', []],
  ['pushTokens/t', []],
  ['leaderboard/pointer', []],
  ['leaderboardEntries/e', []],
  ['rateLimits/r', []],
];

const OWNER_WRITTEN_PATHS: [path: string, readers: Role[]][] = [
  ['users/owner', OWNER_AND_OPERATOR],
  ['tickets/t', OWNER_AND_OPERATOR],
  ['ticketAttachments/t', OWNER_AND_OPERATOR],
  ['payoutMethods/owner_0', ['owner']],
  ['notifications/n', ['owner']],
];

async function findAllowedRoles(
  sendRequest: (firestore: ReturnType<typeof getFirestore>) => Promise<unknown>,
) {
  const results = await Promise.allSettled(
    ROLES.map((role) => assertFails(sendRequest(getFirestore(role)))),
  );
  return ROLES.filter((_, index) => results[index]?.status === 'rejected');
}

function seedOwnedDocument(path: string) {
  return seedDocuments({ 'accounts/a': { userId: 'owner' }, [path]: { userId: 'owner' } });
}

test.each([...SERVER_WRITTEN_PATHS, ...OWNER_WRITTEN_PATHS])(
  'the readers of %s are %j',
  async (path, expectedRoles) => {
    await seedOwnedDocument(path);
    expect(await findAllowedRoles((firestore) => firestore.doc(path).get())).toEqual(expectedRoles);
  },
);

test.each(SERVER_WRITTEN_PATHS)('no client writes %s', async (path) => {
  expect(
    await findAllowedRoles((firestore) => firestore.doc(path).set({ userId: 'owner' })),
  ).toEqual([]);
  await seedOwnedDocument(path);
  expect(
    await findAllowedRoles((firestore) => firestore.doc(path).update({ status: 'paid' })),
  ).toEqual([]);
  expect(await findAllowedRoles((firestore) => firestore.doc(path).delete())).toEqual([]);
});

describe('an owner whose ID token is unverified', () => {
  test('reads their profile', async () => {
    await assertSucceeds(getFirestore('owner', false).doc('users/owner').get());
  });

  test.each([
    'accounts/a',
    'accounts/a/trades/t',
    'orders/o',
    'payouts/p',
    'payoutMethods/owner_0',
    'tickets/t',
    'ticketAttachments/t',
    'notifications/n',
  ])('cannot read %s', async (path) => {
    await seedOwnedDocument(path);
    await assertFails(getFirestore('owner', false).doc(path).get());
  });
});

describe('queries', () => {
  test('a trader lists their own accounts', async () => {
    await assertSucceeds(
      getFirestore('owner').collection('accounts').where('userId', '==', 'owner').get(),
    );
  });

  test.each(['accounts', 'orders', 'payouts', 'tickets', 'users'])(
    'a trader cannot list all %s',
    async (name) => {
      await assertFails(getFirestore('owner').collection(name).get());
    },
  );

  test('a trader cannot query trades across accounts', async () => {
    await assertFails(getFirestore('owner').collectionGroup('trades').get());
  });
});

describe('operator role', () => {
  test('a trader cannot grant it to themselves', async () => {
    await assertFails(
      getFirestore('owner').doc('operators/owner').set({ email: 'owner@example.test' }),
    );
  });

  test('it needs a verified e-mail address', async () => {
    await assertFails(getFirestore('operator', false).doc('users/owner').get());
  });
});
