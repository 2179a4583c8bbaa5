export const CHALLENGE_TYPES = ['one_step', 'two_step', 'instant'] as const;
export type ChallengeType = (typeof CHALLENGE_TYPES)[number];

/** The rules that an order copies from its product and that the account keeps. */
export interface ChallengeRules {
  type: ChallengeType;
  sizeCents: number;
  /** One target per evaluation phase: two for `two_step`, one for `one_step`, none for `instant`. */
  profitTargetBps: number[];
  dailyLossBps: number;
  maxDrawdownBps: number;
  minTradingDays: number;
  profitSplitBps: number;
}

/** `products/{id}` */
export interface ChallengeProduct extends ChallengeRules {
  id: string;
  priceCents: number;
  active: boolean;
}
