import { act, renderHook } from '@testing-library/react-native';

import { useSelectedMethod } from './useSelectedMethod';

const FIRST_METHOD = { id: 'user_0', createdAt: 1000 };
const SECOND_METHOD = { id: 'user_1', createdAt: 2000 };
const THIRD_METHOD = { id: 'user_2', createdAt: 3000 };

function renderWithFirstSelected(methods) {
  const hook = renderHook(useSelectedMethod, { initialProps: methods });
  act(() => hook.result.current.selectMethod(FIRST_METHOD.id));
  return hook;
}

test('an added method becomes the selected one', () => {
  const { result, rerender } = renderWithFirstSelected([SECOND_METHOD, FIRST_METHOD]);

  rerender([THIRD_METHOD, SECOND_METHOD, FIRST_METHOD]);

  expect(result.current.selectedMethod).toBe(THIRD_METHOD);
});

test('deleting another method keeps the selection', () => {
  const { result, rerender } = renderWithFirstSelected([THIRD_METHOD, SECOND_METHOD, FIRST_METHOD]);

  rerender([SECOND_METHOD, FIRST_METHOD]);

  expect(result.current.selectedMethod).toBe(FIRST_METHOD);
});

test('deleting the selected method selects none', () => {
  const { result, rerender } = renderWithFirstSelected([SECOND_METHOD, FIRST_METHOD]);

  rerender([SECOND_METHOD]);

  expect(result.current.selectedMethod).toBeUndefined();
});
