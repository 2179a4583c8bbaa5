import { PAYMENT_RETURN_URL } from '@phasecrest/domain';
import { openAuthSessionAsync } from 'expo-web-browser';

import { presentHostedCheckout } from './hostedCheckout';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const checkoutUrl = 'https://payments.example.com/checkout/1';

test('opens the checkout in a session that ends at the return URL', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

  await presentHostedCheckout({ checkoutUrl });

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    checkoutUrl,
    PAYMENT_RETURN_URL,
    expect.anything(),
  );
});

test.each([
  ['success', 'completed'],
  ['cancel', 'closed'],
  ['dismiss', 'closed'],
])('reports the browser result %s as %s', async (type, expectedResult) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  expect(await presentHostedCheckout({ checkoutUrl })).toBe(expectedResult);
});
