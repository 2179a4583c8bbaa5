import { expect, test } from 'vitest';

import type { AccountState } from './account';
import { createPhaseRecord, type PhaseRecord } from './history';
import { countRemainingPhases, getJourneySteps } from './journey';
import { PHASES_BY_TYPE } from './phases';
import type { ChallengeType } from '../catalog/product';
import { createActiveAccount, TWO_STEP_RULES } from '../testing/feedFixtures';

function createSteps(
  type: ChallengeType,
  results: PhaseRecord['result'][],
  overrides: Partial<AccountState> = {},
) {
  const phases = PHASES_BY_TYPE[type];
  const account = createActiveAccount({
    rules: { ...TWO_STEP_RULES, type },
    phase: phases[results.length - 1],
    ...overrides,
  });
  const records = results.map((result, index) => ({
    ...createPhaseRecord({ userId: 'user', accountId: 'account', phase: phases[index] }, 0),
    result,
  }));
  return getJourneySteps(account, records);
}

function getStates(...parameters: Parameters<typeof createSteps>) {
  return Object.fromEntries(createSteps(...parameters).map(({ phase, state }) => [phase, state]));
}

test('a 2-step challenge has three steps', () => {
  expect(getStates('two_step', ['in_progress'])).toEqual({
    phase1: 'in_progress',
    phase2: 'next',
    funded: 'locked',
  });
});

test('a 1-step challenge skips Phase 2', () => {
  expect(getStates('one_step', ['passed', 'in_progress'])).toEqual({
    phase1: 'passed',
    funded: 'in_progress',
  });
});

test('an instant account starts at Funded', () => {
  expect(getStates('instant', ['in_progress'])).toEqual({ funded: 'in_progress' });
});

test('the first phase of a pending account is provisioning', () => {
  expect(getStates('two_step', ['in_progress'], { status: 'pending' }).phase1).toBe('provisioning');
});

test('the phase after a pass is provisioning until the account has its login', () => {
  const states = getStates('two_step', ['passed', 'in_progress'], {
    phase: 'phase1',
    status: 'passed',
  });

  expect(states.phase2).toBe('provisioning');
});

test('the phases after a failed one are unreached', () => {
  expect(getStates('two_step', ['failed'], { status: 'failed' })).toEqual({
    phase1: 'failed',
    phase2: 'unreached',
    funded: 'unreached',
  });
});

test('a suspension applies only to the phase in progress', () => {
  expect(getStates('two_step', ['passed', 'in_progress'], { status: 'suspended' })).toEqual({
    phase1: 'passed',
    phase2: 'suspended',
    funded: 'next',
  });
});

test('one phase remains during Phase 2', () => {
  expect(countRemainingPhases(createSteps('two_step', ['passed', 'in_progress']))).toBe(1);
});
