import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderCheckout } from './testing/renderCheckout';
import { TWO_STEP_RULES } from '../../packages/domain/src/testing/feedFixtures';
import { createTradingAccount } from '../components/account/testing/accountFixtures';
import { RequestError } from '../services/requests/RequestError';

const OFFER = { productId: 'small', amountCents: 8900, rules: TWO_STEP_RULES, termsVersion: 1 };
const LARGE_RULES = { ...TWO_STEP_RULES, sizeCents: 2_500_000 };
const LARGE_OFFER = { ...OFFER, productId: 'large', amountCents: 19_900, rules: LARGE_RULES };

function pressControl(role: string, name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function renderAcceptedSummary() {
  const checkout = renderCheckout([OFFER, LARGE_OFFER], OFFER.productId);
  await pressControl('checkbox', /^I accept/);
  return checkout;
}

describe('selection', () => {
  test('a productId opens the summary of that product', () => {
    renderCheckout([OFFER, LARGE_OFFER], LARGE_OFFER.productId);

    expect(screen.getByText('2-step $25,000')).toBeOnTheScreen();
  });

  test('going back opens the previous step with its selection', async () => {
    const { navigation } = renderCheckout([OFFER, LARGE_OFFER]);
    await pressControl('button', 'Continue');
    await pressControl('radio', '$25,000');
    await pressControl('button', 'Continue');

    act(() => navigation.goBack());

    expect(screen.getByRole('radio', { name: '$25,000' })).toBeChecked();
  });

  test('a withdrawn product asks for another choice', async () => {
    const { emitOffers } = await renderAcceptedSummary();

    emitOffers([LARGE_OFFER]);

    expect(screen.getByRole('alert')).toHaveTextContent(/no longer on sale/);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('an empty catalog says so', () => {
    renderCheckout([]);

    expect(screen.getByText('No challenges on sale')).toBeOnTheScreen();
  });

  test('a retry after a catalog error shows the challenges', async () => {
    const { emitCatalogError, emitOffers } = renderCheckout([]);
    emitCatalogError(new RequestError('network', 'The listener failed'));

    await pressControl('button', 'Try again');
    emitOffers([OFFER]);

    expect(screen.getByText('Choose a challenge')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('states the targets and limits in dollars', () => {
    renderCheckout([LARGE_OFFER], LARGE_OFFER.productId);

    const amounts = screen.getAllByText(/^\$[\d,]+$/).map((element) => element.props.children);
    expect(amounts).toEqual(['$2,000', '$1,250', '$1,250', '$2,500']);
  });

  test.each([
    ['Trading rules', 'rules'],
    ['Terms', 'terms'],
  ])('the link %s opens its document', async (label, documentKey) => {
    const { navigation } = renderCheckout([OFFER], OFFER.productId);

    await pressControl('button', label);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Document',
      params: { documentKey },
    });
  });

  test('Pay requires the terms checkbox', () => {
    renderCheckout([OFFER], OFFER.productId);

    expect(screen.getByRole('button', { name: 'Pay $89.00' })).toBeDisabled();
  });

  test('Pay is blocked offline, with the reason', async () => {
    await renderAcceptedSummary();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Pay $89.00' })).toBeDisabled();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test.each([
    ['The daily loss limit changed.', { rules: { ...TWO_STEP_RULES, dailyLossBps: 400 } }],
    ['The terms were updated.', { termsVersion: 2 }],
  ])('"%s" clears the acceptance', async (message, offerChange) => {
    const { emitOffers } = await renderAcceptedSummary();

    emitOffers([{ ...OFFER, ...offerChange }]);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('payment', () => {
  test('a price that only the server knows is shown instead of the sheet', async () => {
    const { paymentService, intent } = await renderAcceptedSummary();
    paymentService.createIntent.mockResolvedValue({
      ...intent,
      offer: { ...OFFER, amountCents: 9900 },
    });

    await pressControl('button', 'Pay $89.00');

    expect(screen.getByText('The price changed from $89.00 to $99.00.')).toBeOnTheScreen();
    expect(paymentService.presentSheet).not.toHaveBeenCalled();
  });

  test('a failed status request after a charge offers no second payment', async () => {
    const { paymentService } = await renderAcceptedSummary();
    paymentService.presentSheet.mockResolvedValue('completed');
    paymentService.confirm.mockRejectedValue(new Error('Network request failed'));

    await pressControl('button', 'Pay $89.00');

    expect(screen.getByText('Confirming your payment')).toBeOnTheScreen();
  });

  test('a sheet that was dismissed after a charge still leads to the receipt', async () => {
    const { emitPayment } = await renderAcceptedSummary();
    await pressControl('button', 'Pay $89.00');

    emitPayment({ status: 'paid', failureReason: null });

    expect(screen.getByText('Account being prepared')).toBeOnTheScreen();
  });

  test("the receipt follows the new account's status", async () => {
    const { paymentService, emitAccount } = await renderAcceptedSummary();
    paymentService.confirm.mockResolvedValue({ status: 'paid', failureReason: null });
    await pressControl('button', 'Pay $89.00');

    emitAccount(createTradingAccount({ orderId: 'order-1', status: 'pending' }));
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    emitAccount(createTradingAccount({ orderId: 'order-1', status: 'active' }));
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText(/^All done/)).toBeOnTheScreen();
  });

  test('going back is ignored while a payment is in progress', async () => {
    const { navigation, paymentService } = await renderAcceptedSummary();
    paymentService.createIntent.mockReturnValue(new Promise(() => undefined));
    await pressControl('button', 'Pay $89.00');

    act(() => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('Checkout');
  });
});
