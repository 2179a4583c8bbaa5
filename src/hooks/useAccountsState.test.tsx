import type { TradingAccount } from '@phasecrest/domain';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { useSelectedAccount } from './useSelectedAccount';
import { storeAccounts } from '../stores/accountsStore';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const recordRender = jest.fn();

function EquityScreen({ route }: { route: { name: string } }) {
  recordRender(route.name, useSelectedAccount().account?.equityCents);
  return null;
}

function storeEquity(equityCents: number) {
  act(() =>
    storeAccounts([{ id: 'account', equityCents, lastSyncAt: null } as TradingAccount], []),
  );
}

beforeEach(() => {
  storeEquity(100);
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Covered' }, { name: 'Focused' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Covered" component={EquityScreen} />
        <Stack.Screen name="Focused" component={EquityScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  recordRender.mockClear();
});

test('an equity update renders only the focused screen', () => {
  storeEquity(200);

  expect(recordRender.mock.calls).toEqual([['Focused', 200]]);
});

test('an unchanged snapshot renders nothing', () => {
  storeEquity(100);

  expect(recordRender).not.toHaveBeenCalled();
});

test('a screen shows the latest equity when it regains focus', () => {
  storeEquity(200);

  act(() => navigation.goBack());

  expect(recordRender).toHaveBeenLastCalledWith('Covered', 200);
});
