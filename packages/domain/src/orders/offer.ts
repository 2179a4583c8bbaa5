import type { Order } from './order';
import type { ChallengeProduct, ChallengeRules } from '../catalog/product';

/** What a trader agrees to buy. An order copies it, so a later product edit changes no order. */
export type Offer = Pick<Order, 'productId' | 'amountCents' | 'rules' | 'termsVersion'>;

export type OfferChange = 'price' | 'terms' | keyof ChallengeRules;

/** The `termsVersion` of an order placed before the first terms document was published. */
export const UNPUBLISHED_TERMS_VERSION = 0;

export function createOffer(product: ChallengeProduct, terms: { version: number } | null): Offer {
  return {
    productId: product.id,
    amountCents: product.priceCents,
    termsVersion: terms?.version ?? UNPUBLISHED_TERMS_VERSION,
    rules: {
      type: product.type,
      sizeCents: product.sizeCents,
      profitTargetBps: product.profitTargetBps,
      dailyLossBps: product.dailyLossBps,
      maxDrawdownBps: product.maxDrawdownBps,
      minTradingDays: product.minTradingDays,
      profitSplitBps: product.profitSplitBps,
    },
  };
}

/** Lists the differences between two offers of the same product. */
export function listOfferChanges(previous: Offer, current: Offer): OfferChange[] {
  const ruleNames = Object.keys(current.rules) as (keyof ChallengeRules)[];
  const changes: OfferChange[] = ruleNames.filter(
    (name) => JSON.stringify(previous.rules[name]) !== JSON.stringify(current.rules[name]),
  );
  if (previous.amountCents !== current.amountCents) changes.push('price');
  if (previous.termsVersion !== current.termsVersion) changes.push('terms');
  return changes;
}
