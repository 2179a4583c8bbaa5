import type { AccountState } from '../accounts/account';
import type { ChallengeType } from '../catalog/product';
import { MINUTE_MS, type EpochMs } from '../time/durations';
import { getServerDay, getServerMonth } from '../time/serverTime';
import type { UserProfile } from '../users/profile';

/** All that other traders learn about an account's owner. */
export type PublicIdentity = Pick<UserProfile, 'alias' | 'country'>;

export interface RankedResult {
  type: ChallengeType;
  sizeCents: number;
  gainPct: number;
  profitCents: number;
}

export interface LeaderboardPeriod {
  /** The server month, as `YYYY-MM`. */
  period: string;
  periodEndsAt: EpochMs;
}

/** Returns null for a user who must not appear on the leaderboard. */
export function getPublicIdentity(profile: UserProfile | undefined): PublicIdentity | null {
  if (!profile?.showOnLeaderboard || profile.deletionRequestedAt !== null) return null;
  return { alias: profile.alias, country: profile.country };
}

export function calculateGainPct(profitCents: number, startBalanceCents: number): number {
  return (profitCents * 100) / startBalanceCents;
}

/** Returns null unless the account is active and closed a trade in `period`. */
export function getRankedResult(
  account: Pick<AccountState, 'status' | 'rules' | 'startBalanceCents' | 'monthlyResult'>,
  period: string,
): RankedResult | null {
  const { status, rules, startBalanceCents, monthlyResult } = account;
  if (status !== 'active' || monthlyResult?.period !== period) return null;
  return {
    type: rules.type,
    sizeCents: rules.sizeCents,
    gainPct: calculateGainPct(monthlyResult.netProfitCents, startBalanceCents),
    profitCents: monthlyResult.netProfitCents,
  };
}

/** Returns the server month at `now`. The latest feed record gives the UTC offset. */
export function getLeaderboardPeriod(
  accounts: Pick<AccountState, 'lastRecordAt' | 'utcOffsetMinutes'>[],
  now: EpochMs,
): LeaderboardPeriod {
  const { utcOffsetMinutes } = accounts.reduce(
    (latest, account) =>
      (account.lastRecordAt ?? 0) > (latest.lastRecordAt ?? 0) ? account : latest,
    { lastRecordAt: null, utcOffsetMinutes: 0 },
  );
  const period = getServerMonth(getServerDay(now, utcOffsetMinutes));
  const nextMonthStart = new Date(`${period}-01T00:00:00Z`);
  nextMonthStart.setUTCMonth(nextMonthStart.getUTCMonth() + 1);
  return { period, periodEndsAt: nextMonthStart.getTime() - utcOffsetMinutes * MINUTE_MS };
}
