import type { DocumentKey, Offer } from '@phasecrest/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfferReview } from './useOfferReview';
import { formatMoney } from '../../../formatting/money';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Purchase } from '../../../hooks/usePurchase';
import { Button } from '../../ui/button/Button';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { OfferChangeNotice } from '../offer-change-notice/OfferChangeNotice';
import { OfferDetails } from '../offer-details/OfferDetails';
import { PurchaseNotice } from '../purchase-notice/PurchaseNotice';
import { StepHeading } from '../step-heading/StepHeading';
import { TermsAgreement } from '../terms-agreement/TermsAgreement';

interface ReviewStepProps {
  catalogOffer: Offer;
  purchase: Purchase;
  onChangeSelection: () => void;
  onOpenDocument: (documentKey: DocumentKey) => void;
}

export function ReviewStep({
  catalogOffer,
  purchase,
  onChangeSelection,
  onOpenDocument,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('checkout');
  const isOnline = useIsOnline();
  const { offer, reviewedOffer, isAccepted, setIsAccepted } = useOfferReview(
    catalogOffer,
    purchase.result?.intent.offer,
  );

  function getDisabledReason(): string | null {
    if (!isOnline) return t('review.offline');
    return isAccepted ? null : t('terms.required');
  }

  // The notices are pinned beside the button, because the summary can be scrolled to any position.
  const footer = (
    <>
      <OfferChangeNotice previousOffer={reviewedOffer} offer={offer} />
      <PurchaseNotice result={purchase.result} errorMessage={purchase.errorMessage} />
      <Button
        label={t('review.pay', { price: formatMoney(offer.amountCents) })}
        icon={Lock}
        isLoading={purchase.isPending}
        disabledReason={getDisabledReason()}
        onPress={() => void purchase.buyOffer(offer)}
      />
    </>
  );

  return (
    <ScreenContainer footer={footer}>
      <StepHeading step="review" />
      <OfferDetails
        offer={offer}
        isChangeDisabled={purchase.isPending}
        onChangeSelection={onChangeSelection}
      />
      <TermsAgreement
        isAccepted={isAccepted}
        onChange={setIsAccepted}
        onOpenDocument={onOpenDocument}
      />
    </ScreenContainer>
  );
}
