import { readFileSync } from 'node:fs';

import {
  CHALLENGE_TYPES,
  convertPercentToBps,
  convertUsdToCents,
  createAccountState,
  decimalSchema,
  describeSchemaError,
  feedIdentifierSchema,
  PHASES,
  PHASES_BY_TYPE,
  type AccountState,
} from '@phasecrest/domain';
import { z } from 'zod';

const keywordSchema = z.string().trim().toLowerCase();
const bpsSchema = decimalSchema.pipe(z.number().positive().max(100)).transform(convertPercentToBps);

const accountSchema = z
  .object({
    login: feedIdentifierSchema,
    type: keywordSchema.pipe(z.enum(CHALLENGE_TYPES)),
    phase: keywordSchema.pipe(z.enum(PHASES)),
    sizeUsd: decimalSchema.pipe(z.number().positive()),
    profitTargetPct: z.array(bpsSchema),
    dailyLossPct: bpsSchema,
    maxDrawdownPct: bpsSchema,
    minTradingDays: decimalSchema.pipe(z.int().nonnegative()),
    profitSplitPct: bpsSchema,
  })
  .refine(({ type, phase }) => PHASES_BY_TYPE[type].includes(phase), {
    path: ['phase'],
    error: 'the challenge type has no such phase',
  })
  .refine(
    ({ type, profitTargetPct }) => profitTargetPct.length >= PHASES_BY_TYPE[type].length - 1,
    {
      path: ['profitTargetPct'],
      error: 'expected one target per evaluation phase',
    },
  )
  .transform((input): AccountState => {
    const rules = {
      type: input.type,
      sizeCents: convertUsdToCents(input.sizeUsd),
      profitTargetBps: input.profitTargetPct,
      dailyLossBps: input.dailyLossPct,
      maxDrawdownBps: input.maxDrawdownPct,
      minTradingDays: input.minTradingDays,
      profitSplitBps: input.profitSplitPct,
    };
    return { ...createAccountState(rules, input.phase), status: 'active', login: input.login };
  });

const replayFileSchema = z.object({ account: accountSchema, records: z.array(z.unknown()) });

export function readReplayFile(path: string): z.output<typeof replayFileSchema> {
  const content: unknown = JSON.parse(
    new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
  );
  const result = replayFileSchema.safeParse(content, { reportInput: true });
  if (!result.success) throw new Error(describeSchemaError(result.error));
  return result.data;
}
