import { listOfferChanges, type Offer } from '@phasecrest/domain';
import { useState } from 'react';

interface OfferReview {
  /** The offer to show and to buy. */
  offer: Offer;
  /** The offer that the trader first saw or last accepted. */
  reviewedOffer: Offer;
  isAccepted: boolean;
  setIsAccepted: (isAccepted: boolean) => void;
}

/** Returns whichever offer changed last: `createIntent` can be ahead of the catalog's listener. */
function useLatestOffer(catalogOffer: Offer, intentOffer: Offer | undefined): Offer {
  const [state, setState] = useState({ catalogOffer, intentOffer, latestOffer: catalogOffer });
  if (catalogOffer !== state.catalogOffer) {
    setState({ catalogOffer, intentOffer, latestOffer: catalogOffer });
  } else if (intentOffer !== undefined && intentOffer !== state.intentOffer) {
    setState({ catalogOffer, intentOffer, latestOffer: intentOffer });
  }
  return state.latestOffer;
}

/** An acceptance applies to one offer, so a new price, rule or terms version clears it. */
export function useOfferReview(catalogOffer: Offer, intentOffer: Offer | undefined): OfferReview {
  const offer = useLatestOffer(catalogOffer, intentOffer);
  const [review, setReview] = useState({ offer, isAccepted: false });

  return {
    offer,
    reviewedOffer: review.offer,
    isAccepted: review.isAccepted && listOfferChanges(review.offer, offer).length === 0,
    setIsAccepted: (isAccepted) => setReview({ offer, isAccepted }),
  };
}
