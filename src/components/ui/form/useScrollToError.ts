import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Returns a ref for the form's scroll view. After an invalid submission it scrolls to the top
 * if one of `topFieldNames` has an error, and otherwise to the end.
 */
export function useScrollToError<Values>(
  { errors, isValid, isSubmitting, submitCount }: FormikProps<Values>,
  topFieldNames: (keyof Values)[],
): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  const scrollToError = useEffectEvent(() => {
    const hasErrorAtTop = topFieldNames.some((name) => errors[name] !== undefined);
    if (hasErrorAtTop) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (!isValid) scrollViewRef.current?.scrollToEnd();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) scrollToError();
  }, [isSubmitting, submitCount]);

  return scrollViewRef;
}
