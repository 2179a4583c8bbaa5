import { renderHook } from '@testing-library/react-native';

import { useRuleRows } from './useRuleRows';
import { createTradingAccount } from '../testing/accountFixtures';

function renderRows(overrides = {}) {
  const rules = { ...createTradingAccount().rules, ...overrides };
  return renderHook(() => useRuleRows(rules)).result.current;
}

test('states the rules of a 2-step $10,000 challenge in dollars', () => {
  expect(renderRows().map(({ label, value }) => [label, value])).toEqual([
    ['Phase 1 profit target', '$800'],
    ['Phase 2 profit target', '$500'],
    ['Daily loss limit', '$500'],
    ['Max drawdown', '$1,000'],
    ['Your profit split', '80%'],
  ]);
});

test('says that an instant account has no profit target', () => {
  const [firstRow] = renderRows({ type: 'instant', profitTargetBps: [] });

  expect(firstRow).toEqual({ label: 'Profit target', value: 'None' });
});
