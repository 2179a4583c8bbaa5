import { getNextPhase, type Phase, type TradingAccount } from '@phasecrest/domain';

/** Returns the phase whose login a `pending` or `passed` account waits for, otherwise null. */
export function getAwaitedPhase({ status, phase, rules }: TradingAccount): Phase | null {
  if (status === 'pending') return phase;
  return status === 'passed' ? getNextPhase(rules.type, phase) : null;
}
