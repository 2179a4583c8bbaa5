import { MIN_PAYOUT_CENTS, PAYOUT_INTERVAL_DAYS, type ChallengeProduct } from '@phasecrest/domain';
import { expect, test } from 'vitest';

import { getStartingProduct } from './startingCatalog';
import { readStartingDocuments } from './startingDocuments';

const rulesText = readStartingDocuments(0)
  .find(({ key }) => key === 'rules')
  ?.body.replace(/ +/g, ' ');
const products = (['two_step', 'one_step', 'instant'] as const).map((type) =>
  getStartingProduct(type, 10_000),
);

function formatRate(rateBps: number | undefined) {
  return rateBps === undefined ? 'None' : `${rateBps / 100}%`;
}

test.each<[string, (product: ChallengeProduct) => string | number]>([
  ['Phase 1 target', (product) => formatRate(product.profitTargetBps[0])],
  ['Phase 2 target', (product) => formatRate(product.profitTargetBps[1])],
  ['Daily loss', (product) => formatRate(product.dailyLossBps)],
  ['Max drawdown', (product) => formatRate(product.maxDrawdownBps)],
  ['Trading days', (product) => product.minTradingDays || 'None'],
  ['Your split', (product) => formatRate(product.profitSplitBps)],
])('the row "%s" of the rules matches the starting catalog', (label, formatCell) => {
  expect(rulesText).toContain(`| ${label} | ${products.map(formatCell).join(' | ')} |`);
});

test('the rules state the payout minimum and interval that the server enforces', () => {
  expect(rulesText).toContain(`**$${MIN_PAYOUT_CENTS / 100}**`);
  expect(rulesText).toContain(`**${PAYOUT_INTERVAL_DAYS} days**`);
});
