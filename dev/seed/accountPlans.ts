import type { ChallengeProduct } from '@phasecrest/domain';

import { getStartingProduct } from '../../functions/scripts/bootstrap/startingCatalog';

export interface PhasePlan {
  weekdayCount: number;
  /** The phase's net result. A gain at or above the profit target passes it with the last trade. */
  gainBps: number;
}

export interface AccountPlan {
  product: ChallengeProduct;
  phases: PhasePlan[];
  /** The account breaches its daily loss limit this many weekdays ago. Otherwise it is still active. */
  breachWeekdaysAgo?: number;
}

/** The accounts of the test trader: Phase 1, Phase 2, Funded and Failed. */
export const TEST_TRADER_PLANS: AccountPlan[] = [
  { product: getStartingProduct('two_step', 10_000), phases: [{ weekdayCount: 11, gainBps: 455 }] },
  {
    product: getStartingProduct('two_step', 50_000),
    phases: [
      { weekdayCount: 8, gainBps: 827 },
      { weekdayCount: 6, gainBps: 214 },
    ],
  },
  {
    product: getStartingProduct('two_step', 100_000),
    phases: [
      { weekdayCount: 7, gainBps: 836 },
      { weekdayCount: 5, gainBps: 521 },
      // Two parts of the funded phase: the first earns the profit for the seeded payouts.
      { weekdayCount: 10, gainBps: 397 },
      { weekdayCount: 13, gainBps: 176 },
    ],
  },
  {
    product: getStartingProduct('one_step', 25_000),
    phases: [{ weekdayCount: 8, gainBps: 186 }],
    breachWeekdaysAgo: 12,
  },
];
