import type { PaymentIntent, PaymentState } from '@phasecrest/domain';

import { callFunction } from '../firebase/callFunction';
import type { FirebaseHandles } from '../firebase/firebaseHandles';

/**
 * `completed`: the sheet reported a charge. `closed`: it ended in any other way, possibly also after
 * a charge. Only the server knows whether the order is paid.
 */
export type PaymentSheetResult = 'completed' | 'closed';

export interface PaymentService {
  createIntent(productId: string, unconfirmedOrderId?: string | null): Promise<PaymentIntent>;
  /** Resolves once the payer has left the sheet. */
  presentSheet(intent: PaymentIntent): Promise<PaymentSheetResult>;
  confirm(orderId: string): Promise<PaymentState>;
}

export function createPaymentService(
  firebase: FirebaseHandles,
  presentSheet: PaymentService['presentSheet'],
): PaymentService {
  return {
    createIntent: (productId, unconfirmedOrderId) =>
      callFunction(firebase, 'createIntent', { productId, unconfirmedOrderId }),
    presentSheet,
    confirm: (orderId) => callFunction(firebase, 'getOrderStatus', { orderId }),
  };
}
