import type { ChallengeType, Offer } from '@phasecrest/domain';

const TYPE_DISPLAY_ORDER: ChallengeType[] = ['two_step', 'one_step', 'instant'];

export function filterOffersByType(offers: Offer[], type: ChallengeType): Offer[] {
  return offers.filter(({ rules }) => rules.type === type);
}

/** Returns one offer per type on sale: that of `preferredSizeCents`, otherwise the first. */
export function listOfferPerType(offers: Offer[], preferredSizeCents?: number): Offer[] {
  return TYPE_DISPLAY_ORDER.flatMap((type) => {
    const typeOffers = filterOffersByType(offers, type);
    return (
      typeOffers.find(({ rules }) => rules.sizeCents === preferredSizeCents) ?? typeOffers[0] ?? []
    );
  });
}
