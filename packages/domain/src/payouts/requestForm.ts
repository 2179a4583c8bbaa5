import { z } from 'zod';

import { findPayoutAmountError, type PayoutFigures } from './amounts';
import { usdAmountSchema } from '../money/numberSchemas';

/** Converts the typed amount to cents and applies the limits that `requestPayout` enforces. */
export function createPayoutFormSchema(
  account: PayoutFigures,
): z.ZodType<{ amountCents: number }, { amount: string }> {
  const amountSchema = usdAmountSchema.superRefine((amountCents, context) => {
    const error = findPayoutAmountError(account, amountCents);
    if (error !== null) context.addIssue(error);
  });
  return z.object({ amount: amountSchema }).transform(({ amount }) => ({ amountCents: amount }));
}
