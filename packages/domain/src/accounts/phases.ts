import type { ChallengeType } from '../catalog/product';

export const PHASES = ['phase1', 'phase2', 'funded'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASES_BY_TYPE: Record<ChallengeType, readonly [Phase, ...Phase[]]> = {
  two_step: ['phase1', 'phase2', 'funded'],
  one_step: ['phase1', 'funded'],
  instant: ['funded'],
};

export function getFirstPhase(type: ChallengeType): Phase {
  return PHASES_BY_TYPE[type][0];
}

export function getNextPhase(type: ChallengeType, phase: Phase): Phase | null {
  const phases = PHASES_BY_TYPE[type];
  return phases[phases.indexOf(phase) + 1] ?? null;
}

export function getPreviousPhase(type: ChallengeType, phase: Phase): Phase | null {
  const phases = PHASES_BY_TYPE[type];
  return phases[phases.indexOf(phase) - 1] ?? null;
}
