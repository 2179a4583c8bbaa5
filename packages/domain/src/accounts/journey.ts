import type { AccountState } from './account';
import type { PhaseRecord } from './history';
import { PHASES_BY_TYPE, type Phase } from './phases';

export type JourneyState =
  PhaseRecord['result'] | 'provisioning' | 'suspended' | 'next' | 'locked' | 'unreached';

export interface JourneyStep {
  phase: Phase;
  state: JourneyState;
  /** Null for a phase that has not started. */
  record: PhaseRecord | null;
}

type JourneyInputs = Pick<AccountState, 'rules' | 'phase' | 'status'>;

function getStartedState(account: JourneyInputs, record: PhaseRecord): JourneyState {
  if (record.result !== 'in_progress') return record.result;
  if (account.status === 'suspended') return 'suspended';
  const hasLogin = account.phase === record.phase && account.status !== 'pending';
  return hasLogin ? 'in_progress' : 'provisioning';
}

/** Returns one step for each phase of the account's challenge type, started or not. */
export function getJourneySteps(account: JourneyInputs, records: PhaseRecord[]): JourneyStep[] {
  return PHASES_BY_TYPE[account.rules.type].map((phase, phaseIndex) => {
    const record = records.find((candidate) => candidate.phase === phase) ?? null;
    if (record !== null) return { phase, record, state: getStartedState(account, record) };
    if (account.status === 'failed') return { phase, record, state: 'unreached' };
    return { phase, record, state: phaseIndex === records.length ? 'next' : 'locked' };
  });
}

/** Counts the evaluation phases that remain before funding. */
export function countRemainingPhases(steps: JourneyStep[]): number {
  return steps.filter(({ phase, state }) => phase !== 'funded' && state !== 'passed').length;
}
