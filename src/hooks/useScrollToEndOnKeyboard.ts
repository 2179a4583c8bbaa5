import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Keeps a field and a button that end the content above the keyboard. Returns the scroll view's ref. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return scrollView;
}
