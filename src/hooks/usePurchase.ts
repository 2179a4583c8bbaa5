import type { Offer, PaymentIntent } from '@phasecrest/domain';
import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';
import { useUserId } from './useUserId';
import {
  attemptPurchase,
  clearUnconfirmedOrder,
  getPurchaseOutcome,
  subscribeToPayment,
  type PurchaseAttempt,
  type PurchaseOutcome,
} from '../services/payment/purchase';
import { selectAccount } from '../stores/accountsStore';

export interface PurchaseResult {
  outcome: PurchaseOutcome;
  intent: PaymentIntent;
  failureReason: string | null;
}

export interface Purchase {
  buyOffer: (acceptedOffer: Offer) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
  /** The latest attempt's result. Null while an attempt is pending. */
  result: PurchaseResult | null;
  clearResult: () => void;
}

export function usePurchase(): Purchase {
  const { crashReporter, firestore, paymentService } = useServices();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const [attempt, setAttempt] = useState<PurchaseAttempt | null>(null);
  const action = useAction(async (acceptedOffer: Offer) => {
    setAttempt(null);
    setAttempt(await attemptPurchase(paymentService, userId, acceptedOffer));
  });
  const orderId = attempt?.intent.orderId;
  const isPaid = attempt?.payment.status === 'paid';

  // The gateway's webhook can arrive after the sheet has closed.
  useEffect(() => {
    if (orderId === undefined || isPaid || !isScreenActive) return;
    return subscribeToPayment(firestore, orderId, {
      onData: (payment) => setAttempt((current) => current && { ...current, payment }),
      onError: (error) => crashReporter.reportError(error),
    });
  }, [crashReporter, firestore, isPaid, isScreenActive, orderId]);

  useEffect(() => {
    if (orderId === undefined || !isPaid) return;
    // An account has the id of its order.
    selectAccount(orderId);
    void clearUnconfirmedOrder(userId);
  }, [isPaid, orderId, userId]);

  return {
    buyOffer: action.execute,
    isPending: action.isPending,
    errorMessage: action.errorMessage,
    result: attempt && {
      outcome: getPurchaseOutcome(attempt),
      intent: attempt.intent,
      failureReason: attempt.payment.failureReason,
    },
    clearResult() {
      setAttempt(null);
      action.clearError();
    },
  };
}
