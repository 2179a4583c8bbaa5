import type { HttpHandler } from './handler';
import { handleSignInPageRequest } from '../auth/signInPage';
import { handlePaymentWebhook } from '../orders/paymentWebhook';

/** Each key is the name of a public HTTP function. A handler authenticates its own requests. */
export const httpHandlers: Record<string, HttpHandler> = {
  signInPage: handleSignInPageRequest,

  paymentWebhook: handlePaymentWebhook,
};
