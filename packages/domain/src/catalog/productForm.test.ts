import { expect, test } from 'vitest';

import { createProductFormValues, productFormSchema } from './productForm';

const FORM_VALUES = {
  type: 'two_step',
  size: '25000',
  price: '199.90',
  phase1Target: '8',
  phase2Target: '4.35',
  minTradingDays: '4',
  dailyLoss: '5',
  maxDrawdown: '10',
  profitSplit: '80',
  active: true,
};

function parseForm(overrides = {}) {
  return productFormSchema.safeParse({ ...FORM_VALUES, ...overrides });
}

test('converts dollars to cents and percentages to basis points', () => {
  expect(parseForm().data).toEqual({
    type: 'two_step',
    sizeCents: 2_500_000,
    priceCents: 19_990,
    profitTargetBps: [800, 435],
    minTradingDays: 4,
    dailyLossBps: 500,
    maxDrawdownBps: 1000,
    profitSplitBps: 8000,
    active: true,
  });
});

test.for([
  { size: '$25,000' },
  { size: '25.000' },
  { size: ' 25 000 ' },
  { price: '199,9' },
  { phase2Target: '4,35 %' },
])('gives %o the result of the plain number', (overrides) => {
  expect(parseForm(overrides).data).toEqual(parseForm().data);
});

test('ignores the second target of a 1-step product', () => {
  expect(parseForm({ type: 'one_step', phase2Target: 'x' }).data.profitTargetBps).toEqual([800]);
});

test('gives an instant product no targets and no minimum days', () => {
  expect(parseForm({ type: 'instant' }).data).toMatchObject({
    profitTargetBps: [],
    minTradingDays: 0,
  });
});

test.for([
  ['size', '999', 'size_out_of_range'],
  ['size', '10000.50', 'size_not_whole_dollars'],
  ['price', '0', 'price_out_of_range'],
  ['price', '1.099', 'number_ambiguous'],
  ['phase2Target', '', 'number_required'],
  ['profitSplit', '101', 'percentage_out_of_range'],
  ['dailyLoss', '0', 'percentage_out_of_range'],
  ['dailyLoss', '10.01', 'daily_loss_above_drawdown'],
  ['minTradingDays', '2.5', 'trading_days_out_of_range'],
])('reports %s "%s" as %s', ([field, text, message]) => {
  expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

test('fills the form with the values that produced the product', () => {
  expect(createProductFormValues(parseForm().data)).toEqual(FORM_VALUES);
});
