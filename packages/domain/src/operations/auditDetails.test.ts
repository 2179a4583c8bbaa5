import { expect, test } from 'vitest';

import { describeChanges, listAuditedFields } from './auditDetails';

test('an edit records both values of the changed fields only', () => {
  const details = describeChanges(
    { priceCents: 89, active: true },
    { priceCents: 99, active: true },
  );
  expect(details).toEqual({ previousPriceCents: 89, priceCents: 99 });
});

test('a creation records the fields that have a value', () => {
  expect(describeChanges(null, { active: false, phase2TargetBps: null })).toEqual({
    active: false,
  });
});

test('a value is listed with its previous value', () => {
  expect(listAuditedFields({ priceCents: 99, previousPriceCents: 89 })).toEqual([
    { name: 'priceCents', previousValue: 89, value: 99 },
  ]);
});

test('a previous value without a new one is listed under its field', () => {
  expect(listAuditedFields({ previousStatus: 'open' })).toEqual([
    { name: 'status', previousValue: 'open', value: undefined },
  ]);
});
