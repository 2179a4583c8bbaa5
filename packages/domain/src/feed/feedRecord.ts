import { z } from 'zod';

import { TRADE_SIDES } from '../accounts/trade';
import { describeSchemaError } from '../contracts/schemaError';
import { convertUsdToCents } from '../money/cents';
import { getServerDay, parseUtcOffsetMinutes } from '../time/serverTime';

/** Keeps cents multiplied by basis points below `Number.MAX_SAFE_INTEGER`. */
const MAX_AMOUNT_USD = 1_000_000_000;
const MAX_IDENTIFIER_LENGTH = 256;
const MAX_SYMBOL_LENGTH = 64;
const MAX_CURSOR_LENGTH = 1024;
const DECIMAL_ERROR = 'expected a number, or a numeric string such as "10120.50"';

export const decimalSchema = z.union(
  [
    z.number(),
    z
      .string()
      .trim()
      .regex(/^[+-]?\d+(\.\d+)?$/, DECIMAL_ERROR)
      .transform(Number),
  ],
  DECIMAL_ERROR,
);

const centsSchema = decimalSchema
  .pipe(z.number().min(-MAX_AMOUNT_USD).max(MAX_AMOUNT_USD))
  .transform(convertUsdToCents);

export const feedIdentifierSchema = z.union(
  [z.string().trim().min(1).max(MAX_IDENTIFIER_LENGTH), z.int().transform(String)],
  'expected a non-empty string or an integer',
);

/** ISO 8601 also allows an offset without its colon, which `strftime`'s `%z` prints. */
const isoTimeSchema = z
  .string()
  .trim()
  .overwrite((time) => time.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'expected an ISO 8601 time with a UTC offset' }));

const epochMsSchema = isoTimeSchema.transform(Date.parse);

const feedTradeSchema = z
  .object({
    ticket: feedIdentifierSchema,
    symbol: z.string().trim().min(1).max(MAX_SYMBOL_LENGTH),
    side: z.string().trim().toLowerCase().pipe(z.enum(TRADE_SIDES)),
    lots: decimalSchema.pipe(z.number().nonnegative()),
    openTime: epochMsSchema,
    closeTime: epochMsSchema.nullish(),
    openPrice: decimalSchema,
    closePrice: decimalSchema.nullish(),
    profit: centsSchema,
    commission: centsSchema.nullish(),
    swap: centsSchema.nullish(),
  })
  .transform((trade) => ({
    ticket: trade.ticket,
    symbol: trade.symbol,
    side: trade.side,
    lots: trade.lots,
    openTime: trade.openTime,
    openPrice: trade.openPrice,
    closeTime: trade.closeTime ?? null,
    closePrice: trade.closePrice ?? null,
    profitCents: trade.profit,
    commissionCents: trade.commission ?? 0,
    swapCents: trade.swap ?? 0,
  }));

const balanceOperationSchema = z
  .object({ id: feedIdentifierSchema, operationTime: epochMsSchema, amount: centsSchema })
  .transform(({ amount, ...operation }) => ({ ...operation, amountCents: amount }));

export const serverTimeSchema = isoTimeSchema.transform((serverTime) => {
  const recordedAt = Date.parse(serverTime);
  const utcOffsetMinutes = parseUtcOffsetMinutes(serverTime);
  return {
    serverTime,
    recordedAt,
    utcOffsetMinutes,
    serverDay: getServerDay(recordedAt, utcOffsetMinutes),
  };
});

const feedRecordSchema = z
  .object({
    login: feedIdentifierSchema,
    balance: centsSchema,
    equity: centsSchema,
    trades: z.array(feedTradeSchema),
    balanceOperations: z.array(balanceOperationSchema).nullish(),
    serverTime: serverTimeSchema,
    cursor: z.union([z.string().max(MAX_CURSOR_LENGTH), z.number().transform(String)]).nullish(),
  })
  .transform((record) => ({
    login: record.login,
    balanceCents: record.balance,
    equityCents: record.equity,
    trades: record.trades,
    balanceOperations: record.balanceOperations ?? [],
    cursor: record.cursor ?? null,
    ...record.serverTime,
  }));

/** A record as the gateway sends it: dollars and ISO 8601 times. */
export type RawFeedRecord = z.input<typeof feedRecordSchema>;
/** A validated record: cents and epoch milliseconds. */
export type FeedRecord = z.output<typeof feedRecordSchema>;
export type FeedTrade = z.output<typeof feedTradeSchema>;

export type FeedRecordParseResult =
  { record: FeedRecord; rejectionReason: null } | { record: null; rejectionReason: string };

/** Compiled on first use, so that a client that imports this module does not pay for it. */
let compiledSchema: typeof feedRecordSchema | undefined;

export function parseFeedRecord(rawRecord: unknown): FeedRecordParseResult {
  compiledSchema ??= z.compile(feedRecordSchema);
  const result = compiledSchema.safeParse(rawRecord, { reportInput: true });
  return result.success
    ? { record: result.data, rejectionReason: null }
    : { record: null, rejectionReason: describeSchemaError(result.error) };
}
