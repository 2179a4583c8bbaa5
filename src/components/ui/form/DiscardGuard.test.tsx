import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DiscardGuard } from './DiscardGuard';

const Stack = createNativeStackNavigator();

function navigateBackFromForm(hasUnsavedChanges) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">
          {() => <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.goBack());
  return navigation;
}

describe('DiscardGuard', () => {
  it('lets the user leave an unchanged form', () => {
    const navigation = navigateBackFromForm(false);
    expect(navigation.getCurrentRoute().name).toBe('List');
  });

  it('keeps the form when the user continues editing', () => {
    const navigation = navigateBackFromForm(true);
    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
    expect(navigation.getCurrentRoute().name).toBe('Form');
  });

  it('leaves the form when the user discards the changes', () => {
    const navigation = navigateBackFromForm(true);
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    expect(navigation.getCurrentRoute().name).toBe('List');
  });
});
