import { renderHook } from '@testing-library/react-native';

import { useScrollToError } from './useScrollToError';

function submitWithErrors(errors) {
  const scrollView = { scrollTo: jest.fn(), scrollToEnd: jest.fn() };
  const form = { errors, isValid: false, isSubmitting: false };
  const { result, rerender } = renderHook(
    (submitCount) => useScrollToError({ ...form, submitCount }, ['email']),
    { initialProps: 0 },
  );
  result.current.current = scrollView;
  rerender(1);
  return scrollView;
}

test('an error in a top field scrolls to the top', () => {
  const scrollView = submitWithErrors({ email: 'email_invalid', country: 'country_required' });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

test('an error only in another field scrolls to the end', () => {
  const scrollView = submitWithErrors({ country: 'country_required' });

  expect(scrollView.scrollToEnd).toHaveBeenCalled();
});
