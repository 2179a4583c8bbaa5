import { z } from 'zod';

import {
  hasIbanFormat,
  isIbanRequired,
  isValidAccountNumber,
  isValidIban,
  isValidSwift,
  normalizeBankIdentifier,
  normalizeIban,
} from './bankAccount';
import { BANK_TEXT_MAX_LENGTH, METHOD_LABEL_MAX_LENGTH } from './destination';
import {
  CRYPTO_NETWORKS,
  NETWORK_SHORT_NAMES,
  type CryptoNetwork,
  type PayoutDestination,
} from './payout';
import { findWalletNetwork, isUsdtContractAddress, normalizeWalletAddress } from './walletAddress';

/** Holds the fields of every kind, so that switching between kinds loses no typed text. */
export interface PayoutMethodFormValues {
  kind: PayoutDestination['kind'];
  label: string;
  bankName: string;
  accountHolder: string;
  identifierType: 'iban' | 'account_number';
  iban: string;
  accountNumber: string;
  swift: string;
  network: CryptoNetwork;
  walletAddress: string;
}

const lineSchema = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());
const bankTextSchema = lineSchema.max(BANK_TEXT_MAX_LENGTH, 'bank_text_too_long');
const identifierSchema = z.string().overwrite(normalizeBankIdentifier);
const labelSchema = lineSchema
  .min(1, 'method_label_required')
  .max(METHOD_LABEL_MAX_LENGTH, 'method_label_too_long');

const bankSchema = z.object({
  kind: z.literal('bank'),
  label: labelSchema,
  bankName: bankTextSchema.min(1, 'bank_name_required'),
  accountHolder: bankTextSchema.min(1, 'account_holder_required'),
});

const ibanBankSchema = bankSchema.extend({
  identifierType: z.literal('iban'),
  iban: z
    .string()
    .overwrite(normalizeIban)
    .min(1, 'iban_required')
    .refine(isValidIban, 'iban_invalid'),
  swift: identifierSchema.refine((swift) => swift === '' || isValidSwift(swift), 'swift_invalid'),
});

const accountNumberBankSchema = bankSchema.extend({
  identifierType: z.literal('account_number'),
  accountNumber: identifierSchema
    .refine(isValidAccountNumber, 'account_number_invalid')
    // An IBAN saved as an account number would skip its checksum.
    .refine((accountNumber) => !hasIbanFormat(accountNumber), 'account_number_is_iban'),
  swift: identifierSchema
    .min(1, 'swift_required')
    .refine(isValidSwift, 'swift_invalid')
    .refine((swift) => !isIbanRequired(swift), 'swift_requires_iban'),
});

function getErrorSuffix(network: CryptoNetwork): string {
  return NETWORK_SHORT_NAMES[network].toLowerCase();
}

function findWalletAddressError(network: CryptoNetwork, walletAddress: string): string | null {
  if (walletAddress === '') return 'wallet_address_required';
  if (isUsdtContractAddress(walletAddress)) return 'wallet_address_is_contract';
  const actualNetwork = findWalletNetwork(walletAddress);
  if (actualNetwork === null) return `wallet_address_invalid_${getErrorSuffix(network)}`;
  return actualNetwork === network ? null : `wallet_address_is_${getErrorSuffix(actualNetwork)}`;
}

const walletSchema = z
  .object({
    kind: z.literal('crypto'),
    label: labelSchema,
    network: z.enum(CRYPTO_NETWORKS),
    walletAddress: z.string().overwrite(normalizeWalletAddress),
  })
  .superRefine(({ network, walletAddress }, context) => {
    const message = findWalletAddressError(network, walletAddress);
    if (message !== null) context.addIssue({ code: 'custom', path: ['walletAddress'], message });
  });

/** Converts `PayoutMethodFormValues` to a destination in its stored form. */
export const payoutMethodFormSchema = z
  .discriminatedUnion('kind', [
    z.discriminatedUnion('identifierType', [ibanBankSchema, accountNumberBankSchema]),
    walletSchema,
  ])
  .transform((values): PayoutDestination => {
    if (values.kind === 'crypto') return values;
    const { kind, label, bankName, accountHolder, swift } = values;
    return {
      kind,
      label,
      bankName,
      accountHolder,
      iban: values.identifierType === 'iban' ? values.iban : null,
      accountNumber: values.identifierType === 'account_number' ? values.accountNumber : null,
      swift: swift === '' ? null : swift,
    };
  });

/** `destination` is undefined for a new method. */
export function createMethodFormValues(destination?: PayoutDestination): PayoutMethodFormValues {
  const bank = destination?.kind === 'bank' ? destination : undefined;
  const wallet = destination?.kind === 'crypto' ? destination : undefined;
  return {
    kind: destination?.kind ?? 'bank',
    label: destination?.label ?? '',
    bankName: bank?.bankName ?? '',
    accountHolder: bank?.accountHolder ?? '',
    identifierType: bank?.iban === null ? 'account_number' : 'iban',
    iban: bank?.iban ?? '',
    accountNumber: bank?.accountNumber ?? '',
    swift: bank?.swift ?? '',
    network: wallet?.network ?? 'USDT-TRC20',
    walletAddress: wallet?.walletAddress ?? '',
  };
}

/** Applies the form's rules to a stored destination, since a client can write one without the form. */
export function isValidDestination(destination: PayoutDestination): boolean {
  return payoutMethodFormSchema.safeParse(createMethodFormValues(destination)).success;
}
