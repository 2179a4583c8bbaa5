import { expect, test } from 'vitest';

import { isSameDestination, maskDestination } from './destination';
import { BANK_DESTINATION, WALLET_DESTINATION } from '../testing/destinationFixtures';

const SWIFT_DESTINATION = {
  ...BANK_DESTINATION,
  iban: null,
  accountNumber: '123456789',
  swift: 'TESTUS33',
};

test.each([
  ['DE00 •••• 4821', { ...BANK_DESTINATION, iban: 'DE00999999990012344821' }],
  ['TESTUS33 •••• 6789', SWIFT_DESTINATION],
  ['TESTUS33 •••• 34', { ...SWIFT_DESTINATION, accountNumber: '1234' }],
  ['TRC20 · Tabc…wxyz', { ...WALLET_DESTINATION, walletAddress: 'Tabc123456789wxyz' }],
])('masks a destination as %s', (expectedText, destination) => {
  expect(maskDestination(destination)).toBe(expectedText);
});

test('a renamed destination is the same destination', () => {
  expect(isSameDestination(BANK_DESTINATION, { ...BANK_DESTINATION, label: 'Savings' })).toBe(true);
});

test.each([
  ['bankName', BANK_DESTINATION],
  ['accountHolder', BANK_DESTINATION],
  ['iban', BANK_DESTINATION],
  ['accountNumber', SWIFT_DESTINATION],
  ['swift', SWIFT_DESTINATION],
  ['network', WALLET_DESTINATION],
  ['walletAddress', WALLET_DESTINATION],
])('another %s makes another destination', (field, destination) => {
  expect(isSameDestination(destination, { ...destination, [field]: 'other' })).toBe(false);
});
