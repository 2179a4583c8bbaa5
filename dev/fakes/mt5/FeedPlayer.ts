import { SECOND_MS, type FeedRecord, type FeedTrade } from '@phasecrest/domain';
import { round } from 'es-toolkit';

import type { FakeMt5Account } from './FakeMt5Account';
import type { FakeTrade } from './fakeTrade';
import type { Clock } from '../../../functions/src/services';

/** Gives a test time to take control of a new login before it trades. */
export const AUTOPLAY_DELAY_MS = 15 * SECOND_MS;
const MIN_LOTS = 0.01;

/** The first record shows the recorded account before any trade. */
export type Feed = [FeedRecord, ...FeedRecord[]];

export interface PlaybackOptions {
  /** Multiplies amounts and lots. Defaults to the ratio of the two accounts' sizes. */
  scale?: number;
  delayMs?: number;
  isLooping?: boolean;
}

interface Playback {
  feed: Feed;
  scale: number;
  isLooping: boolean;
  timeShiftMs: number;
  nextRecordIndex: number;
  tradesByFeedTicket: Map<string, FakeTrade>;
}

function applyFeedTrade(account: FakeMt5Account, playback: Playback, feedTrade: FeedTrade): void {
  const { scale, timeShiftMs, tradesByFeedTicket } = playback;
  const trade =
    tradesByFeedTicket.get(feedTrade.ticket) ??
    account.openTrade({
      symbol: feedTrade.symbol,
      side: feedTrade.side,
      lots: Math.max(MIN_LOTS, round(feedTrade.lots * scale, 2)),
      openTime: feedTrade.openTime + timeShiftMs,
      openPrice: feedTrade.openPrice,
      commissionCents: Math.round(feedTrade.commissionCents * scale),
    });
  tradesByFeedTicket.set(feedTrade.ticket, trade);
  if (trade.closeTime !== null) return;
  trade.profitCents = Math.round(feedTrade.profitCents * scale);
  trade.swapCents = Math.round(feedTrade.swapCents * scale);
  if (feedTrade.closeTime !== null) account.closeTrade(trade.ticket);
}

/** Repeats a feed's trades on an account's own ledger, so that a feed can start from any balance. */
export class FeedPlayer {
  /** The feed that each new login repeats. Null leaves new logins idle. */
  autoplayFeed: Feed | null = null;
  private readonly playbacksByLogin = new Map<string, Playback>();

  constructor(private readonly clock: Clock) {}

  startAutoplay(account: FakeMt5Account): void {
    if (this.autoplayFeed === null) return;
    this.playFeed(account, this.autoplayFeed, { delayMs: AUTOPLAY_DELAY_MS, isLooping: true });
  }

  playFeed(account: FakeMt5Account, feed: Feed, options: PlaybackOptions = {}): void {
    this.playbacksByLogin.set(account.login, {
      feed,
      scale: options.scale ?? account.creation.balanceCents / feed[0].balanceCents,
      isLooping: options.isLooping ?? false,
      timeShiftMs: this.clock.now() + (options.delayMs ?? 0) - feed[0].recordedAt,
      nextRecordIndex: 0,
      tradesByFeedTicket: new Map(),
    });
  }

  stopFeed(login: string): void {
    this.playbacksByLogin.delete(login);
  }

  applyDueRecords(account: FakeMt5Account): void {
    const playback = this.playbacksByLogin.get(account.login);
    if (playback === undefined) return;

    for (const record of playback.feed.slice(playback.nextRecordIndex)) {
      if (record.recordedAt + playback.timeShiftMs > this.clock.now()) return;
      for (const feedTrade of record.trades) applyFeedTrade(account, playback, feedTrade);
      playback.nextRecordIndex += 1;
    }
    if (playback.isLooping) this.playFeed(account, playback.feed, playback);
    else this.stopFeed(account.login);
  }
}
