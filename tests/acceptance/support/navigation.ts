import { StackActions, type NavigationProp } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import type { RootStackParamList } from '../../../src/navigation/routes';
import { TabNavigator } from '../../../src/navigation/TabNavigator';

function getStackNavigation(): NavigationProp<Record<string, object | undefined>> {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

/** Opens a screen of the signed-in app, for a test that is not about the way there. */
export function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  act(() => getStackNavigation().navigate<string>(name, params));
}

export function getCurrentRoute() {
  return getStackNavigation().getState().routes.at(-1);
}

export function closeScreen() {
  act(() =>
    getStackNavigation().dispatch({ ...StackActions.pop(), source: getCurrentRoute()?.key }),
  );
}
