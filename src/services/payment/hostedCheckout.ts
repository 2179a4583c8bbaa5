import { PAYMENT_RETURN_URL, type PaymentIntent } from '@phasecrest/domain';
import * as WebBrowser from 'expo-web-browser';

import type { PaymentSheetResult } from './paymentService';
import { colors } from '../../styles/tokens';

/**
 * Opens the gateway's checkout page. On Android `openBrowserAsync` resolves as soon as the page
 * opens, whereas an auth session lasts until the payer returns to the app.
 */
export async function presentHostedCheckout({
  checkoutUrl,
}: Pick<PaymentIntent, 'checkoutUrl'>): Promise<PaymentSheetResult> {
  const result = await WebBrowser.openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, {
    // Without this, iOS first asks for permission to "sign in" with the gateway's domain.
    preferEphemeralSession: true,
    // Keeps the page open on Android while the payer approves the charge in a banking app.
    showInRecents: true,
    toolbarColor: colors.surface,
  });
  return result.type === 'success' ? 'completed' : 'closed';
}
