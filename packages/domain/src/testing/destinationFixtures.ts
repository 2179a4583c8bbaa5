import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { createBase58check } from '@scure/base';
import { composeIBAN } from 'ibantools';

import type { PayoutDestination } from '../payouts/payout';

/** The bytes come from a hash of plain text, so nobody holds a key for an address built on them. */
export function generateBytes(length: number): Uint8Array {
  return sha256(utf8ToBytes('Phasecrest test address')).slice(0, length);
}

export function generateBase58Address(version: number, hashLength = 20): string {
  return createBase58check(sha256).encode(Uint8Array.of(version, ...generateBytes(hashLength)));
}

export const BANK_DESTINATION = {
  kind: 'bank',
  label: 'Main bank',
  bankName: 'Nordufer Bank',
  accountHolder: 'Mara Lindqvist',
  iban: composeIBAN({ countryCode: 'DE', bban: '999999990012344821' }) ?? '',
  accountNumber: null,
  swift: null,
} satisfies PayoutDestination;

export const WALLET_DESTINATION = {
  kind: 'crypto',
  label: 'USDT wallet',
  network: 'USDT-TRC20',
  walletAddress: generateBase58Address(0x41),
} satisfies PayoutDestination;
