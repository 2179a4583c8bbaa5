import type { DocumentKey, Offer } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';

import { listOfferPerType } from './offerSelection';
import { useCheckoutSteps } from './useCheckoutSteps';
import { usePurchase } from '../../../hooks/usePurchase';
import { PlatformOptions } from '../platform-options/PlatformOptions';
import { hasReceipt, PurchaseReceipt } from '../purchase-receipt/PurchaseReceipt';
import { ReviewStep } from '../review-step/ReviewStep';
import { SelectionStep } from '../selection-step/SelectionStep';
import { SizeOptions } from '../size-options/SizeOptions';
import { TypeStep } from '../type-step/TypeStep';

interface CheckoutFlowProps {
  offers: Offer[];
  /** Starts at the summary of this product. */
  initialProductId?: string;
  onOpenDocument: (documentKey: DocumentKey) => void;
  onOpenHome: () => void;
}

export function CheckoutFlow({
  offers,
  initialProductId,
  onOpenDocument,
  onOpenHome,
}: CheckoutFlowProps): ReactElement {
  const purchase = usePurchase();
  const [productId, setProductId] = useState(initialProductId);
  const offer =
    productId === undefined
      ? listOfferPerType(offers)[0]
      : offers.find((candidate) => candidate.productId === productId);

  const receiptResult = hasReceipt(purchase.result) ? purchase.result : null;
  const idleBackBehavior =
    receiptResult === null && offer !== undefined ? 'previous_step' : 'leave';
  const { step, openNextStep, restartSteps } = useCheckoutSteps({
    initialStep: initialProductId === undefined ? 'type' : 'review',
    backBehavior: purchase.isPending ? 'ignore' : idleBackBehavior,
  });

  function handleTypeSelect(selectedOffer: Offer): void {
    setProductId(selectedOffer.productId);
    restartSteps();
  }

  function handleContinue(): void {
    // Stores a default selection, so that a catalog change cannot replace it in a later step.
    setProductId(offer?.productId);
    purchase.clearResult();
    openNextStep();
  }

  if (receiptResult !== null) {
    return (
      <PurchaseReceipt
        result={receiptResult}
        onOpenHome={onOpenHome}
        onBuyAnother={purchase.clearResult}
      />
    );
  }
  if (step === 'type' || offer === undefined) {
    return (
      <TypeStep
        offers={offers}
        selectedOffer={offer}
        onSelect={handleTypeSelect}
        onContinue={handleContinue}
      />
    );
  }
  if (step === 'review') {
    return (
      <ReviewStep
        catalogOffer={offer}
        purchase={purchase}
        onChangeSelection={restartSteps}
        onOpenDocument={onOpenDocument}
      />
    );
  }
  return (
    <SelectionStep key={step} step={step} onContinue={handleContinue}>
      {step === 'size' ? (
        <SizeOptions
          offers={offers}
          selectedOffer={offer}
          onSelect={(selectedOffer) => setProductId(selectedOffer.productId)}
        />
      ) : (
        <PlatformOptions />
      )}
    </SelectionStep>
  );
}
