import type { TradingAccount } from './account';

export function canSuspendAccount({ status }: Pick<TradingAccount, 'status'>): boolean {
  return status !== 'failed' && status !== 'suspended';
}

/** A refund, a chargeback and a deletion request are final, so only an operator's hold can end. */
export function canResumeAccount({ suspension }: Pick<TradingAccount, 'suspension'>): boolean {
  return suspension?.cause === 'operator';
}
