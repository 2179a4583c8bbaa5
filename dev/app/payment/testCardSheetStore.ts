import { create } from 'zustand';

import type {
  PaymentService,
  PaymentSheetResult,
} from '../../../src/services/payment/paymentService';
import { LOOPBACK_HOST } from '../../addresses';

export interface SheetRequest {
  amountCents: number;
  /** The fake gateway's route that charges a card. */
  chargeUrl: string;
  closeSheet: (result: PaymentSheetResult) => void;
}

export const useTestCardSheetStore = create<{ request: SheetRequest | null }>(() => ({
  request: null,
}));

/** `host` is the address at which this device reaches the fake payment gateway. */
export function createTestCardPresenter(host: string): PaymentService['presentSheet'] {
  return ({ offer, checkoutUrl }) =>
    new Promise((resolve) => {
      useTestCardSheetStore.setState({
        request: {
          amountCents: offer.amountCents,
          chargeUrl: `${checkoutUrl.replace(LOOPBACK_HOST, host)}/pay`,
          closeSheet(result) {
            useTestCardSheetStore.setState({ request: null });
            resolve(result);
          },
        },
      });
    });
}
