import type { EpochMs } from '../time/durations';

export const PAYOUT_STATUSES = ['requested', 'approved', 'paid', 'rejected'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const CRYPTO_NETWORKS = ['USDT-TRC20', 'USDT-ERC20', 'BTC'] as const;
export type CryptoNetwork = (typeof CRYPTO_NETWORKS)[number];

export const NETWORK_SHORT_NAMES: Record<CryptoNetwork, string> = {
  'USDT-TRC20': 'TRC20',
  'USDT-ERC20': 'ERC20',
  BTC: 'BTC',
};

/** Has either `iban`, or `accountNumber` with `swift`. */
export interface BankDestination {
  kind: 'bank';
  bankName: string;
  accountHolder: string;
  iban: string | null;
  accountNumber: string | null;
  swift: string | null;
}

export interface CryptoDestination {
  kind: 'crypto';
  network: CryptoNetwork;
  walletAddress: string;
}

export type PayoutDestination = (BankDestination | CryptoDestination) & { label: string };

/** `payoutMethods/{id}`. The id is `${userId}_${index}` with an index of 0 to 9, which caps the count. */
export type PayoutMethod = PayoutDestination & { id: string; userId: string; createdAt: EpochMs };

/** `payouts/{id}`. `userId`, `methodId`, `destination` and the free text are null after a purge. */
export interface Payout {
  id: string;
  userId: string | null;
  accountId: string;
  methodId: string | null;
  destination: PayoutDestination | null;
  amountCents: number;
  debitCents: number;
  debitStatus: 'pending' | 'confirmed' | 'not_executed' | 'refunded';
  /** Set before the first gateway call. From then on, a `pending` debit may have been executed. */
  debitSentAt: EpochMs | null;
  status: PayoutStatus;
  /**
   * The audit entry of the approval or the latest takeover, whose operator is the transfer's assignee.
   * The trader can read this document, so it holds no operator id. Null before the approval.
   */
  assignmentEntryId: string | null;
  reason: string | null;
  transferReference: string | null;
  createdAt: EpochMs;
  approvedAt: EpochMs | null;
  paidAt: EpochMs | null;
  rejectedAt: EpochMs | null;
}

/** `exchangeRates/{currency}` */
export interface ExchangeRate {
  /** ISO 4217 */
  currency: string;
  unitsPerUsd: number;
  updatedAt: EpochMs;
}
