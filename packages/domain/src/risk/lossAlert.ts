import { z } from 'zod';

import { calculateDailyLoss, type LossInputs } from '../accounts/objectives';
import { usdAmountSchema } from '../money/numberSchemas';

const MIN_LOSS_ALERT_CENTS = 100;

export const LOSS_ALERT_ERRORS = ['loss_alert_too_small', 'loss_alert_too_large'] as const;
export type LossAlertError = (typeof LOSS_ALERT_ERRORS)[number];

/** An alert at or above the daily limit would never be sent, because a breach suppresses warnings. */
export function findLossAlertError(
  account: LossInputs,
  amountCents: number,
): LossAlertError | null {
  if (amountCents < MIN_LOSS_ALERT_CENTS) return 'loss_alert_too_small';
  return amountCents >= calculateDailyLoss(account).limitCents ? 'loss_alert_too_large' : null;
}

/** Converts the typed amount to cents and applies the limits that `setLossAlert` enforces. */
export function createLossAlertFormSchema(
  account: LossInputs,
): z.ZodType<number, { amount: string }> {
  const amountSchema = usdAmountSchema.superRefine((amountCents, context) => {
    const error = findLossAlertError(account, amountCents);
    if (error !== null) context.addIssue(error);
  });
  return z.object({ amount: amountSchema }).transform(({ amount }) => amount);
}
