import { z } from 'zod';

import type { PublicIdentity, RankedResult } from './ranking';
import { CHALLENGE_TYPES } from '../catalog/product';
import { idSchema, type ContractMap } from '../contracts/contract';
import type { EpochMs } from '../time/durations';

export const LEADERBOARD_PAGE_SIZE = 30;

/** A null field matches every account. */
const filterSchema = z.object({
  type: z.enum(CHALLENGE_TYPES).nullable().default(null),
  sizeCents: z.int().positive().nullable().default(null),
});
export type LeaderboardFilter = z.output<typeof filterSchema>;

/** The last row of the previous page. */
const cursorSchema = z.object({
  generationId: z.int().positive(),
  id: idSchema,
  rank: z.int().positive(),
  gainPct: z.number(),
  profitCents: z.int(),
});
export type LeaderboardCursor = z.output<typeof cursorSchema>;

export interface LeaderboardRow extends PublicIdentity, RankedResult {
  id: string;
  /** Within the filter, from 1. */
  rank: number;
  isOwn: boolean;
}

export interface LeaderboardCalculation {
  /** The server month, as `YYYY-MM`. */
  period: string;
  calculatedAt: EpochMs;
  /** The sizes of all active accounts, ascending. */
  sizesCents: number[];
}

export interface LeaderboardSummary extends LeaderboardCalculation {
  /** The number of rows that match the filter. */
  entryCount: number;
  /** The caller's best row that matches the filter, on any page. */
  ownRow: LeaderboardRow | null;
}

export interface LeaderboardPage {
  items: LeaderboardRow[];
  nextCursor: LeaderboardCursor | null;
  /** Null after the first page, and before the month's first recalculation. */
  summary: LeaderboardSummary | null;
}

export const leaderboardContracts = {
  getLeaderboard: {
    access: 'verified',
    request: filterSchema.extend({ cursor: cursorSchema.nullable().default(null) }),
    response: z.custom<LeaderboardPage>(),
    errorCodes: ['ranking_changed'],
    maxCallsPerMinute: 120,
  },
} as const satisfies ContractMap;
