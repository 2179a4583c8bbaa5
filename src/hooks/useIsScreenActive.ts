import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useCallback, useSyncExternalStore } from 'react';

/** True while the app is in the foreground and the enclosing screen, if there is one, has focus. */
export function useIsScreenActive(): boolean {
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        focusManager.subscribe(onChange),
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => focusManager.isFocused() && (navigation?.isFocused() ?? true),
  );
}
