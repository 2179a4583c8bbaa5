import { DAY_MS, type TradingAccount } from '@phasecrest/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { TestProviders } from '../../../hooks/testing/TestProviders';
import { clearAccounts, storeAccount } from '../../../stores/accountsStore';
import { createTradingAccount } from '../../account/testing/accountFixtures';

const Stack = createNativeStackNavigator();

function ScreenProviders({ children }: PropsWithChildren) {
  return (
    <TestProviders>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </TestProviders>
  );
}

/** Stores an account with 800 eligible that can request a payout now. */
export function storeFundedAccount(overrides: Partial<TradingAccount> = {}) {
  const account = createTradingAccount({
    phase: 'funded',
    balanceCents: 1_100_000,
    fundedAt: Date.now() - 15 * DAY_MS,
    ...overrides,
  });
  clearAccounts();
  storeAccount(account, []);
  return account;
}

export function renderPayoutComponent(element: ReactElement) {
  onlineManager.setOnline(true);
  render(element, { wrapper: ScreenProviders });
}
