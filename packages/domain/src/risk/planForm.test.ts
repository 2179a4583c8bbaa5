import { expect, test } from 'vitest';

import { createPlanFormSchema, type PlanFormValues } from './planForm';

function parseForm(values: Partial<PlanFormValues>) {
  return createPlanFormSchema(1_000_000).safeParse({
    unit: 'percent',
    percent: '1',
    dollars: '100',
    rewardRatio: '2',
    ...values,
  });
}

test.each(['0.5', '0,5', ' 0.5 % ', '.5'])('a risk of "%s" percent of 10,000 is 50', (percent) => {
  expect(parseForm({ percent }).data?.riskCents).toBe(5000);
});

test.each(['1250.5', '1250,50', '$1,250.50'])('a risk of "%s" dollars is 1,250.50', (dollars) => {
  expect(parseForm({ unit: 'dollars', dollars }).data?.riskCents).toBe(125_050);
});

test.each(['1.5', '1,5', '1:1.5', '1 : 1,5', '1.5r'])(
  'a ratio of "%s" wins 150 on a risk of 100',
  (rewardRatio) => {
    expect(parseForm({ rewardRatio }).data?.rewardCents).toBe(15_000);
  },
);

test('the text of the other unit is ignored', () => {
  expect(parseForm({ dollars: 'abc' }).success).toBe(true);
});

test.each<[Partial<PlanFormValues>, string, string]>([
  [{ percent: '0' }, 'percent', 'risk_too_small'],
  [{ percent: '101' }, 'percent', 'risk_above_balance'],
  [{ unit: 'dollars', dollars: '1.000' }, 'dollars', 'number_ambiguous'],
  [{ rewardRatio: '0' }, 'rewardRatio', 'reward_ratio_too_small'],
  [{ rewardRatio: '101' }, 'rewardRatio', 'reward_ratio_too_large'],
  [{ rewardRatio: '2:1' }, 'rewardRatio', 'number_invalid'],
])('%o is refused at %s as %s', (values, fieldName, expectedMessage) => {
  expect(parseForm(values).error?.issues).toMatchObject([
    { path: [fieldName], message: expectedMessage },
  ]);
});
