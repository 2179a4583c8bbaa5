import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TestCardSheet } from './TestCardSheet';
import { useTestCardSheetStore } from './testCardSheetStore';

/** Wraps the app and shows the test card sheet above it, where production shows a browser. */
export function TestCardSheetHost({ children }: PropsWithChildren): ReactElement {
  const request = useTestCardSheetStore((state) => state.request);

  useEffect(() => () => useTestCardSheetStore.setState({ request: null }), []);

  return (
    <SafeAreaProvider>
      {children}
      {request !== null && <TestCardSheet {...request} />}
    </SafeAreaProvider>
  );
}
