import { bech32, bech32m } from '@scure/base';
import { expect, test } from 'vitest';

import { findWalletNetwork, isValidWalletAddress, normalizeWalletAddress } from './walletAddress';
import { generateBase58Address, generateBytes } from '../testing/destinationFixtures';

function generateSegwitAddress(encoding, version, programLength, prefix = 'bc') {
  return encoding.encode(prefix, [version, ...encoding.toWords(generateBytes(programLength))]);
}

const TRON_ADDRESS = generateBase58Address(0x41);
const ETHEREUM_ADDRESS = '0xe062e02aBB709fFc66A43cA68777b0EC597f5A96';
const SEGWIT_ADDRESS = generateSegwitAddress(bech32, 0, 20);

test.each([
  ['Tron', 'USDT-TRC20', TRON_ADDRESS],
  ['checksummed Ethereum', 'USDT-ERC20', ETHEREUM_ADDRESS],
  ['lowercase Ethereum', 'USDT-ERC20', ETHEREUM_ADDRESS.toLowerCase()],
  ['P2PKH', 'BTC', generateBase58Address(0x00)],
  ['P2SH', 'BTC', generateBase58Address(0x05)],
  ['P2WPKH', 'BTC', SEGWIT_ADDRESS],
  ['P2WSH', 'BTC', generateSegwitAddress(bech32, 0, 32)],
  ['Taproot', 'BTC', generateSegwitAddress(bech32m, 1, 32)],
])('a %s address belongs to %s', (_format, expectedNetwork, address) => {
  expect(findWalletNetwork(address)).toBe(expectedNetwork);
});

test.each([
  ['a short hash', generateBase58Address(0x41, 19)],
  ['a wrong letter case', ETHEREUM_ADDRESS.replace(/[A-F]/, (letter) => letter.toLowerCase())],
  ['a missing hex digit', ETHEREUM_ADDRESS.toLowerCase().slice(0, -1)],
  ['the testnet version byte', generateBase58Address(0x6f)],
  ['the testnet prefix', generateSegwitAddress(bech32, 0, 20, 'tb')],
  ['mixed-case bech32', SEGWIT_ADDRESS.replace('bc1q', 'bc1Q')],
  ['version 0 in bech32m', generateSegwitAddress(bech32m, 0, 20)],
  ['version 1 in bech32', generateSegwitAddress(bech32, 1, 32)],
  ['a version 1 program that is not Taproot', generateSegwitAddress(bech32m, 1, 20)],
  ['SegWit version 2', generateSegwitAddress(bech32m, 2, 32)],
])('an address with %s belongs to no network', (_defect, address) => {
  expect(findWalletNetwork(address)).toBeNull();
});

test.each([
  ['USDT-TRC20', TRON_ADDRESS],
  ['BTC', SEGWIT_ADDRESS],
])('a typo at any index invalidates a %s address', (network, address) => {
  const mistypedAddresses = [...address].map(
    (character, index) =>
      address.slice(0, index) + (character === 'x' ? 'y' : 'x') + address.slice(index + 1),
  );

  expect(mistypedAddresses.filter((candidate) => isValidWalletAddress(network, candidate))).toEqual(
    [],
  );
});

test('pasted whitespace and invisible marks are removed', () => {
  expect(normalizeWalletAddress(`\u200E \u2066${TRON_ADDRESS}\u2069\u200B\n`)).toBe(TRON_ADDRESS);
});

test('a Bitcoin payment URI is stored as its address', () => {
  expect(normalizeWalletAddress(`bitcoin:${SEGWIT_ADDRESS}?label=Savings`)).toBe(SEGWIT_ADDRESS);
});

test('an uppercase bech32 address is stored in lowercase', () => {
  expect(normalizeWalletAddress(SEGWIT_ADDRESS.toUpperCase())).toBe(SEGWIT_ADDRESS);
});
