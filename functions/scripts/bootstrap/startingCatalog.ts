import {
  CHALLENGE_TYPES,
  convertUsdToCents,
  type ChallengeProduct,
  type ChallengeType,
} from '@phasecrest/domain';

const PROFIT_SPLIT_BPS = 8000;

const RULES_BY_TYPE = {
  two_step: {
    profitTargetBps: [800, 500],
    dailyLossBps: 500,
    maxDrawdownBps: 1000,
    minTradingDays: 4,
  },
  one_step: { profitTargetBps: [1000], dailyLossBps: 300, maxDrawdownBps: 600, minTradingDays: 3 },
  instant: { profitTargetBps: [], dailyLossBps: 300, maxDrawdownBps: 600, minTradingDays: 0 },
};

const PRICES_USD = [
  { sizeUsd: 10_000, two_step: 89, one_step: 99, instant: 299 },
  { sizeUsd: 25_000, two_step: 199, one_step: 219, instant: 599 },
  { sizeUsd: 50_000, two_step: 299, one_step: 329, instant: 1099 },
  { sizeUsd: 100_000, two_step: 549, one_step: 599, instant: 1999 },
  { sizeUsd: 200_000, two_step: 1099, one_step: 1149, instant: 3799 },
];

/** The products that a new project starts with. Operators edit them in the console. */
export const STARTING_CATALOG: ChallengeProduct[] = CHALLENGE_TYPES.flatMap((type) =>
  PRICES_USD.map((prices) => ({
    ...RULES_BY_TYPE[type],
    id: `${type}_${prices.sizeUsd}`,
    type,
    sizeCents: convertUsdToCents(prices.sizeUsd),
    priceCents: convertUsdToCents(prices[type]),
    profitSplitBps: PROFIT_SPLIT_BPS,
    active: true,
  })),
);

export function getStartingProduct(type: ChallengeType, sizeUsd: number): ChallengeProduct {
  const product = STARTING_CATALOG.find(({ id }) => id === `${type}_${sizeUsd}`);
  if (product === undefined)
    throw new Error(`The starting catalog has no ${type} product with sizeUsd ${sizeUsd}`);
  return product;
}
