import { z } from 'zod';

import { CHALLENGE_TYPES, type ChallengeRules, type ChallengeType } from './product';
import { PHASES_BY_TYPE } from '../accounts/phases';
import { idSchema } from '../contracts/contract';
import { BPS_PER_UNIT, convertUsdToCents } from '../money/cents';

function createRangeSchema(min: number, max: number, errorCode: string): z.ZodInt {
  return z.int(errorCode).min(min, errorCode).max(max, errorCode);
}

export const productFieldSchemas = {
  sizeCents: createRangeSchema(
    convertUsdToCents(1000),
    convertUsdToCents(10_000_000),
    'size_out_of_range',
  ).multipleOf(convertUsdToCents(1), 'size_not_whole_dollars'),
  priceCents: createRangeSchema(
    convertUsdToCents(1),
    convertUsdToCents(100_000),
    'price_out_of_range',
  ),
  rateBps: createRangeSchema(1, BPS_PER_UNIT, 'percentage_out_of_range'),
  minTradingDays: createRangeSchema(0, 60, 'trading_days_out_of_range'),
};

/** Every phase before the funded one has a profit target. */
export function countProfitTargets(type: ChallengeType): number {
  return PHASES_BY_TYPE[type].length - 1;
}

export function isDailyLossWithinDrawdown(
  rules: Pick<ChallengeRules, 'dailyLossBps' | 'maxDrawdownBps'>,
): boolean {
  return rules.dailyLossBps <= rules.maxDrawdownBps;
}

export const productSchema = z
  .object({
    id: idSchema,
    type: z.enum(CHALLENGE_TYPES),
    sizeCents: productFieldSchemas.sizeCents,
    priceCents: productFieldSchemas.priceCents,
    profitTargetBps: z.array(productFieldSchemas.rateBps),
    dailyLossBps: productFieldSchemas.rateBps,
    maxDrawdownBps: productFieldSchemas.rateBps,
    minTradingDays: productFieldSchemas.minTradingDays,
    profitSplitBps: productFieldSchemas.rateBps,
    active: z.boolean(),
  })
  .refine(({ type, profitTargetBps }) => profitTargetBps.length === countProfitTargets(type), {
    path: ['profitTargetBps'],
    error: 'target_count_mismatch',
  })
  .refine(({ type, minTradingDays }) => type !== 'instant' || minTradingDays === 0, {
    path: ['minTradingDays'],
    error: 'trading_days_without_evaluation',
  })
  .refine(isDailyLossWithinDrawdown, {
    path: ['dailyLossBps'],
    error: 'daily_loss_above_drawdown',
  });
