import { z } from 'zod';

import type { PlannedTrade } from './riskPlan';
import { applyRateRoundingUp } from '../money/cents';
import { createDecimalSchema, percentageSchema, usdAmountSchema } from '../money/numberSchemas';

const MIN_RISK_CENTS = 100;
const MIN_REWARD_RATIO = 0.1;
const MAX_REWARD_RATIO = 100;
/** Traders also write a ratio of 2 as "1:2" or "2R". */
const RATIO_UNIT_PATTERN = /^1\s*:|R$/i;

export const RISK_UNITS = ['percent', 'dollars'] as const;
export type RiskUnit = (typeof RISK_UNITS)[number];

/** Each unit has its own text, so switching `unit` never turns 1% into $1. */
export interface PlanFormValues extends Record<RiskUnit, string> {
  unit: RiskUnit;
  rewardRatio: string;
}

const rewardRatioSchema = createDecimalSchema(2, RATIO_UNIT_PATTERN).pipe(
  z
    .number()
    .min(MIN_REWARD_RATIO, 'reward_ratio_too_small')
    .max(MAX_REWARD_RATIO, 'reward_ratio_too_large'),
);

/** A percentage applies to `balanceCents`. */
export function createPlanFormSchema(balanceCents: number): z.ZodType<PlannedTrade> {
  const riskCentsSchema = z
    .number()
    .min(MIN_RISK_CENTS, 'risk_too_small')
    .max(balanceCents, 'risk_above_balance');
  return z
    .discriminatedUnion('unit', [
      z.object({
        unit: z.literal('percent'),
        percent: percentageSchema
          .transform((riskBps) => applyRateRoundingUp(balanceCents, riskBps))
          .pipe(riskCentsSchema),
        rewardRatio: rewardRatioSchema,
      }),
      z.object({
        unit: z.literal('dollars'),
        dollars: usdAmountSchema.pipe(riskCentsSchema),
        rewardRatio: rewardRatioSchema,
      }),
    ])
    .transform((values) => {
      const riskCents = values.unit === 'percent' ? values.percent : values.dollars;
      return { riskCents, rewardCents: Math.round(riskCents * values.rewardRatio) };
    });
}
