import {
  applyRateRoundingUp,
  calculateDailyLoss,
  calculateProfitObjective,
  getNearerLossObjective,
  type TradingAccount,
} from '@phasecrest/domain';

import { loadFeed } from './loadFeed';
import { getCollection } from '../../functions/src/database/collections';
import type { FixtureContext } from '../fixtures/accounts';

export const OUTCOME_FEED_NAMES = ['pass', 'daily-loss-breach', 'warning'] as const;
type OutcomeFeedName = (typeof OUTCOME_FEED_NAMES)[number];

/** Of the account's size: the profit beyond the target, and the profit where there is no target. */
const TARGET_MARGIN_BPS = 25;
const FUNDED_GAIN_BPS = 400;
/** Of the loss limit: the distance from its threshold at which a losing feed ends. */
const THRESHOLD_MARGIN_BPS = 1200;

function calculateEquityChange(feedName: OutcomeFeedName, account: TradingAccount): number {
  if (feedName === 'pass') {
    const objective = calculateProfitObjective(account);
    const marginBps = objective === null ? FUNDED_GAIN_BPS : TARGET_MARGIN_BPS;
    const marginCents = applyRateRoundingUp(account.startBalanceCents, marginBps);
    return (objective?.remainingProfitCents ?? 0) + marginCents;
  }
  const isBreach = feedName === 'daily-loss-breach';
  const objective = isBreach ? calculateDailyLoss(account) : getNearerLossObjective(account);
  const marginCents = applyRateRoundingUp(objective.limitCents, THRESHOLD_MARGIN_BPS);
  return -Math.max(0, objective.remainingLossCents + (isBreach ? marginCents : -marginCents));
}

/** Scales the feed so that it reaches its outcome under the account's own rules and figures. */
export async function playOutcomeFeed(
  { services, mt5 }: FixtureContext,
  feedName: OutcomeFeedName,
  login: string,
): Promise<void> {
  const accounts = getCollection(services.firestore, 'accounts');
  const account = (await accounts.where('login', '==', login).limit(1).get()).docs[0]?.data();
  if (account === undefined) throw new Error(`No account currently has login ${login}`);
  if (account.status !== 'active')
    throw new Error(`The account with login ${login} is ${account.status}, not active`);

  await mt5.closeAllTrades(login);
  const { balanceCents, equityCents } = await mt5.getAccount(login);
  const changeCents = calculateEquityChange(feedName, { ...account, balanceCents, equityCents });
  const feed = loadFeed(feedName);
  const recordedChangeCents = (feed.at(-1) ?? feed[0]).equityCents - feed[0].equityCents;
  await mt5.playFeed(login, feed, { scale: changeCents / recordedChangeCents });
}
