import type { Offer } from '@phasecrest/domain';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { ServicesContext } from '../../context/ServicesContext';
import { subscribeToAccounts } from '../../services/accounts/accountSubscriptions';
import { subscribeToOffers } from '../../services/catalog/offers';
import { subscribeToPayment } from '../../services/payment/purchase';
import { useSessionStore } from '../../stores/sessionStore';
import { CheckoutScreen } from '../CheckoutScreen';

jest.mock('../../services/accounts/accountSubscriptions', () => ({
  subscribeToAccounts: jest.fn(() => jest.fn()),
}));
jest.mock('../../services/catalog/offers', () => ({ subscribeToOffers: jest.fn(() => jest.fn()) }));
jest.mock('../../services/payment/purchase', () => ({
  ...jest.requireActual('../../services/payment/purchase'),
  subscribeToPayment: jest.fn(() => jest.fn()),
}));

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** Opens Checkout in a real stack. By default the server confirms `offers[0]` and the payer closes the sheet. */
export function renderCheckout(offers: Offer[], productId?: string) {
  onlineManager.setOnline(true);
  useSessionStore.setState({ user: { id: 'user-1' } });
  const navigation = createNavigationContainerRef();
  const intent = { orderId: 'order-1', status: 'pending', offer: offers[0] };
  const paymentService = {
    createIntent: jest.fn().mockResolvedValue(intent),
    presentSheet: jest.fn().mockResolvedValue('closed'),
    confirm: jest.fn().mockResolvedValue({ status: 'pending', failureReason: null }),
  };
  const emitOffers = (nextOffers: Offer[]) =>
    act(() => jest.mocked(subscribeToOffers).mock.lastCall[1].onData(nextOffers));
  const emitCatalogError = (error) =>
    act(() => jest.mocked(subscribeToOffers).mock.lastCall[1].onError(error));
  const emitAccount = (account) =>
    act(() => jest.mocked(subscribeToAccounts).mock.lastCall[2].onData([[account], []]));
  const emitPayment = (payment) =>
    act(() => jest.mocked(subscribeToPayment).mock.lastCall[2].onData(payment));

  render(
    <ServicesContext value={{ paymentService }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={BlankScreen} />
          <Stack.Screen name="Checkout" component={CheckoutScreen} />
          <Stack.Screen name="Document" component={BlankScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  act(() => navigation.navigate('Checkout', { productId }));
  emitOffers(offers);

  return {
    navigation,
    paymentService,
    intent,
    emitOffers,
    emitCatalogError,
    emitAccount,
    emitPayment,
  };
}
