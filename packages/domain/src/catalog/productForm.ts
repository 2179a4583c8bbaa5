import { z } from 'zod';

import type { ChallengeProduct, ChallengeType } from './product';
import { isDailyLossWithinDrawdown, productFieldSchemas } from './productSchema';
import { createDecimalSchema, percentageSchema, usdAmountSchema } from '../money/numberSchemas';

/** A product as an operator types it, in dollars and percentages. */
export interface ProductFormValues {
  type: ChallengeType;
  size: string;
  price: string;
  phase1Target: string;
  phase2Target: string;
  minTradingDays: string;
  dailyLoss: string;
  maxDrawdown: string;
  profitSplit: string;
  active: boolean;
}

export type ProductDefinition = Omit<ChallengeProduct, 'id'>;

const rateSchema = percentageSchema.pipe(productFieldSchemas.rateBps);

// No size is below 1,000, so the separator in "25,000" or "25.000" can only group thousands.
const sizeSchema = z
  .string()
  .transform((text) => text.replace(/^(\D*\d{1,3})[.,](\d{3}\D*)$/, '$1$2'))
  .pipe(usdAmountSchema)
  .pipe(productFieldSchemas.sizeCents);

const instantFieldsSchema = z.object({
  type: z.literal('instant'),
  size: sizeSchema,
  price: usdAmountSchema.pipe(productFieldSchemas.priceCents),
  dailyLoss: rateSchema,
  maxDrawdown: rateSchema,
  profitSplit: rateSchema,
  active: z.boolean(),
});

const oneStepFieldsSchema = instantFieldsSchema.extend({
  type: z.literal('one_step'),
  phase1Target: rateSchema,
  minTradingDays: createDecimalSchema(2).pipe(productFieldSchemas.minTradingDays),
});

const twoStepFieldsSchema = oneStepFieldsSchema.extend({
  type: z.literal('two_step'),
  phase2Target: rateSchema,
});

const fieldsSchema = z.discriminatedUnion('type', [
  instantFieldsSchema,
  oneStepFieldsSchema,
  twoStepFieldsSchema,
]);

function listProfitTargets(fields: z.output<typeof fieldsSchema>): number[] {
  switch (fields.type) {
    case 'instant':
      return [];
    case 'one_step':
      return [fields.phase1Target];
    case 'two_step':
      return [fields.phase1Target, fields.phase2Target];
  }
}

/** Converts `ProductFormValues` to cents and basis points. It ignores the fields that the type lacks. */
export const productFormSchema = fieldsSchema
  .transform((fields): ProductDefinition => ({
    type: fields.type,
    sizeCents: fields.size,
    priceCents: fields.price,
    profitTargetBps: listProfitTargets(fields),
    dailyLossBps: fields.dailyLoss,
    maxDrawdownBps: fields.maxDrawdown,
    minTradingDays: fields.type === 'instant' ? 0 : fields.minTradingDays,
    profitSplitBps: fields.profitSplit,
    active: fields.active,
  }))
  .refine(isDailyLossWithinDrawdown, { path: ['dailyLoss'], error: 'daily_loss_above_drawdown' });

/** Gives dollars for cents, and a percentage for basis points. */
function formatHundredths(value: number | undefined): string {
  return value === undefined ? '' : (value / 100).toFixed(2).replace('.00', '');
}

/** Returns an empty form for null. */
export function createProductFormValues(product: ProductDefinition | null): ProductFormValues {
  return {
    type: product?.type ?? 'two_step',
    size: formatHundredths(product?.sizeCents),
    price: formatHundredths(product?.priceCents),
    phase1Target: formatHundredths(product?.profitTargetBps[0]),
    phase2Target: formatHundredths(product?.profitTargetBps[1]),
    minTradingDays: String(product?.minTradingDays ?? ''),
    dailyLoss: formatHundredths(product?.dailyLossBps),
    maxDrawdown: formatHundredths(product?.maxDrawdownBps),
    profitSplit: formatHundredths(product?.profitSplitBps),
    active: product?.active ?? true,
  };
}
