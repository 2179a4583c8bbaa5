import { z } from 'zod';

import { CRYPTO_NETWORKS, NETWORK_SHORT_NAMES, type PayoutDestination } from './payout';

export const METHOD_LABEL_MAX_LENGTH = 40;
export const BANK_TEXT_MAX_LENGTH = 80;
const IDENTIFIER_MAX_LENGTH = 90;
const VISIBLE_CHARACTER_COUNT = 4;

const labelSchema = z.string().max(METHOD_LABEL_MAX_LENGTH);
const identifierSchema = z.string().max(IDENTIFIER_MAX_LENGTH);

/** Checks the shape only, and drops the other fields of a payout method. */
export const payoutDestinationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bank'),
    label: labelSchema,
    bankName: z.string().max(BANK_TEXT_MAX_LENGTH),
    accountHolder: z.string().max(BANK_TEXT_MAX_LENGTH),
    iban: identifierSchema.nullable(),
    accountNumber: identifierSchema.nullable(),
    swift: identifierSchema.nullable(),
  }),
  z.object({
    kind: z.literal('crypto'),
    label: labelSchema,
    network: z.enum(CRYPTO_NETWORKS),
    walletAddress: identifierSchema,
  }),
]) satisfies z.ZodType<PayoutDestination>;

function listTransferFields(destination: PayoutDestination): (string | null)[] {
  if (destination.kind === 'crypto')
    return [destination.kind, destination.network, destination.walletAddress];
  const { kind, bankName, accountHolder, iban, accountNumber, swift } = destination;
  return [kind, bankName, accountHolder, iban, accountNumber, swift];
}

/** Ignores the label, which has no effect on a transfer. */
export function isSameDestination(left: PayoutDestination, right: PayoutDestination): boolean {
  const rightFields = listTransferFields(right);
  return listTransferFields(left).every((field, index) => field === rightFields[index]);
}

function maskMiddle(text: string, mask: string): string {
  return text.slice(0, VISIBLE_CHARACTER_COUNT) + mask + text.slice(-VISIBLE_CHARACTER_COUNT);
}

/** For example "DE89 •••• 3000", "CHASUS33 •••• 6789" or "TRC20 · TQn9…bLSE". */
export function maskDestination(destination: PayoutDestination): string {
  if (destination.kind === 'crypto')
    return `${NETWORK_SHORT_NAMES[destination.network]} · ${maskMiddle(destination.walletAddress, '…')}`;
  if (destination.iban !== null) return maskMiddle(destination.iban, ' •••• ');

  const accountNumber = destination.accountNumber ?? '';
  const visibleCount = Math.min(VISIBLE_CHARACTER_COUNT, Math.floor(accountNumber.length / 2));
  return `${destination.swift} •••• ${accountNumber.slice(-visibleCount)}`;
}
