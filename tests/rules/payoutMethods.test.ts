import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { beforeEach, describe, test } from 'vitest';

import { createRulesContext } from './rulesContext';

const { seedDocuments, getFirestore, getCountedDocument, requestOwnerDeletion } =
  createRulesContext();

const PATH = 'payoutMethods/owner_0';
const COMMON_FIELDS = { id: 'owner_0', userId: 'owner', createdAt: 1, label: 'Main' };
const ibanMethod = {
  ...COMMON_FIELDS,
  kind: 'bank',
  bankName: 'Example Bank',
  accountHolder: 'Ana Silva',
  iban: `PT50${'1'.repeat(21)}`,
  accountNumber: null,
  swift: null,
};
const swiftMethod = { ...ibanMethod, iban: null, accountNumber: '12345678', swift: 'EXAMUS33' };
const cryptoMethod = {
  ...COMMON_FIELDS,
  kind: 'crypto',
  network: 'USDT-TRC20',
  walletAddress: `T${'a'.repeat(33)}`,
};

describe('creating a method', () => {
  test.each([
    ['an IBAN', ibanMethod],
    ['an account number with SWIFT', swiftMethod],
    ['a wallet', cryptoMethod],
  ])('the owner saves %s', async (_description, method) => {
    await assertSucceeds(getCountedDocument('owner', PATH).set(method));
  });

  test.each([
    ['a malformed address', { ...cryptoMethod, walletAddress: 'abc' }],
    ['an address of another network', { ...cryptoMethod, network: 'BTC' }],
    ['an unknown network', { ...cryptoMethod, network: 'SOL' }],
    ['an account number without SWIFT', { ...swiftMethod, swift: null }],
    ['an unknown field', { ...ibanMethod, isVerified: true }],
    ['another userId', { ...ibanMethod, userId: 'otherTrader' }],
  ])('%s is denied', async (_description, method) => {
    await assertFails(getCountedDocument('owner', PATH).set(method));
  });

  test('a write without the counter is denied', async () => {
    await assertFails(getFirestore('owner').doc(PATH).set(ibanMethod));
  });

  test('an eleventh id is denied', async () => {
    await assertFails(
      getCountedDocument('owner', 'payoutMethods/owner_10').set({ ...ibanMethod, id: 'owner_10' }),
    );
  });

  test('another trader cannot occupy the owner’s id', async () => {
    await assertFails(
      getCountedDocument('otherTrader', PATH).set({ ...ibanMethod, userId: 'otherTrader' }),
    );
  });

  test('an unverified owner is denied', async () => {
    await assertFails(getCountedDocument('owner', PATH, false).set(ibanMethod));
  });

  test('the owner is denied after a deletion request', async () => {
    await requestOwnerDeletion();
    await assertFails(getCountedDocument('owner', PATH).set(ibanMethod));
  });
});

describe('a saved method', () => {
  beforeEach(() => seedDocuments({ [PATH]: ibanMethod }));

  test('the owner edits it', async () => {
    await assertSucceeds(getCountedDocument('owner', PATH).set(cryptoMethod));
  });

  test('a method with another createdAt cannot replace it', async () => {
    await assertFails(getCountedDocument('owner', PATH).set({ ...cryptoMethod, createdAt: 2 }));
  });

  test('the owner deletes it', async () => {
    await assertSucceeds(getCountedDocument('owner', PATH).delete());
  });

  test('an edit without the counter is denied', async () => {
    await assertFails(getFirestore('owner').doc(PATH).set(cryptoMethod));
  });

  test('a deletion without the counter is denied', async () => {
    await assertFails(getFirestore('owner').doc(PATH).delete());
  });

  test.each(['otherTrader', 'operator'] as const)('%s cannot edit it', async (role) => {
    await assertFails(getCountedDocument(role, PATH).set(cryptoMethod));
  });

  test.each(['otherTrader', 'operator'] as const)('%s cannot delete it', async (role) => {
    await assertFails(getCountedDocument(role, PATH).delete());
  });
});
