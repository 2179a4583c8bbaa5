import type { Payout, TradingAccount } from '@phasecrest/domain';

import type { AdjustBalanceResult } from '../adapters/mt5Gateway';
import type { Services } from '../services';

function getLogin({ id, login }: TradingAccount): string {
  if (login === null) throw new Error(`Account ${id} has a payout but no login`);
  return login;
}

/** Every call for one payout uses the same idempotency key, so all return the first call's result. */
export function sendDebit(
  { mt5Gateway }: Services,
  payout: Payout,
  account: TradingAccount,
): Promise<AdjustBalanceResult> {
  return mt5Gateway.adjustBalance({
    idempotencyKey: `debit_payout_${payout.id}`,
    login: getLogin(account),
    amountCents: -payout.debitCents,
    minBalanceCents: account.startBalanceCents,
  });
}

export async function sendRefund(
  { mt5Gateway }: Services,
  payout: Payout,
  account: TradingAccount,
): Promise<void> {
  const result = await mt5Gateway.adjustBalance({
    idempotencyKey: `refund_payout_${payout.id}`,
    login: getLogin(account),
    amountCents: payout.debitCents,
    minBalanceCents: null,
  });
  if (result.status === 'refused')
    throw new Error(`The gateway refused the refund of payout ${payout.id}: ${result.reason}`);
}
