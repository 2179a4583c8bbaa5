import { friendlyFormatIBAN } from 'ibantools';
import { expect, test } from 'vitest';

import { createMethodFormValues, isValidDestination, payoutMethodFormSchema } from './methodForm';
import {
  BANK_DESTINATION,
  generateBase58Address,
  WALLET_DESTINATION,
} from '../testing/destinationFixtures';

const TRON_USDT_CONTRACT = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';
const ETHEREUM_USDT_CONTRACT = '0xdac17f958d2ee523a2206206994597c13d831ec7';

const IBAN_VALUES = createMethodFormValues(BANK_DESTINATION);
const WALLET_VALUES = createMethodFormValues(WALLET_DESTINATION);
const ACCOUNT_NUMBER_VALUES = {
  ...IBAN_VALUES,
  identifierType: 'account_number',
  accountNumber: '1234-567 89',
  swift: ' test us33 ',
};
const SWIFT_DESTINATION = payoutMethodFormSchema.parse(ACCOUNT_NUMBER_VALUES);

test('a lowercase, spaced IBAN is stored in electronic format', () => {
  const iban = ` ${friendlyFormatIBAN(BANK_DESTINATION.iban).toLowerCase()}\n`;

  expect(payoutMethodFormSchema.parse({ ...IBAN_VALUES, iban })).toEqual(BANK_DESTINATION);
});

test('an IBAN pasted with its label is stored without it', () => {
  const iban = `IBAN: ${BANK_DESTINATION.iban}`;

  expect(payoutMethodFormSchema.parse({ ...IBAN_VALUES, iban })).toEqual(BANK_DESTINATION);
});

test('an account number with SWIFT replaces a typed IBAN', () => {
  expect(payoutMethodFormSchema.parse(ACCOUNT_NUMBER_VALUES)).toEqual({
    ...BANK_DESTINATION,
    iban: null,
    accountNumber: '123456789',
    swift: 'TESTUS33',
  });
});

test('a wallet is stored without the hidden bank fields', () => {
  expect(payoutMethodFormSchema.parse({ ...WALLET_VALUES, iban: 'DE' })).toEqual(
    WALLET_DESTINATION,
  );
});

test('an empty form reports every required field at once', () => {
  const { error } = payoutMethodFormSchema.safeParse({
    ...createMethodFormValues(),
    kind: 'crypto',
  });

  expect(error.issues.map(({ message }) => message)).toEqual([
    'method_label_required',
    'wallet_address_required',
  ]);
});

test.each([
  ['label', 'x'.repeat(41), 'method_label_too_long', IBAN_VALUES],
  ['accountHolder', '  ', 'account_holder_required', IBAN_VALUES],
  ['iban', BANK_DESTINATION.iban.slice(0, -1), 'iban_invalid', IBAN_VALUES],
  ['swift', 'TEST', 'swift_invalid', IBAN_VALUES],
  ['swift', '', 'swift_required', ACCOUNT_NUMBER_VALUES],
  ['swift', 'TESTDEFF', 'swift_requires_iban', ACCOUNT_NUMBER_VALUES],
  ['accountNumber', '123', 'account_number_invalid', ACCOUNT_NUMBER_VALUES],
  ['accountNumber', 'AE009999999999900123448', 'account_number_is_iban', ACCOUNT_NUMBER_VALUES],
  ['walletAddress', TRON_USDT_CONTRACT, 'wallet_address_is_contract', WALLET_VALUES],
  ['walletAddress', ETHEREUM_USDT_CONTRACT, 'wallet_address_is_contract', WALLET_VALUES],
  ['walletAddress', 'abc', 'wallet_address_invalid_trc20', WALLET_VALUES],
  ['walletAddress', generateBase58Address(0x00), 'wallet_address_is_btc', WALLET_VALUES],
])('%s "%s" is refused as %s', (field, text, message, values) => {
  const { error } = payoutMethodFormSchema.safeParse({ ...values, [field]: text });

  expect(error.issues[0]).toMatchObject({ path: [field], message });
});

test.each([
  ['an IBAN', BANK_DESTINATION],
  ['an account number with SWIFT', SWIFT_DESTINATION],
  ['a wallet', WALLET_DESTINATION],
])('%s is a valid destination', (_description, destination) => {
  expect(isValidDestination(destination)).toBe(true);
});

test.each([
  ['a mistyped IBAN', { ...BANK_DESTINATION, iban: BANK_DESTINATION.iban.replace('4821', '4812') }],
  ['an account number without SWIFT', { ...SWIFT_DESTINATION, swift: null }],
  ['a blank account holder', { ...BANK_DESTINATION, accountHolder: ' ' }],
  ['an account number at a SEPA bank', { ...SWIFT_DESTINATION, swift: 'TESTDEFF' }],
  ['an address of another network', { ...WALLET_DESTINATION, network: 'BTC' }],
])('%s is an invalid destination', (_description, destination) => {
  expect(isValidDestination(destination)).toBe(false);
});
