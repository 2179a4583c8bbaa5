import { DAY_MS } from '@phasecrest/domain';
import { expect } from 'vitest';

import { listAuditEntries, readDocument, test } from './operatorTest';

const RATE = { currency: 'KWD', unitsPerUsd: 0.30712 };

test.beforeEach(async ({ testContext, operator }) => {
  await testContext.callAs(operator, 'saveExchangeRate', RATE);
  testContext.clock.advanceTime(DAY_MS);
});

test('saving an unchanged rate renews its date', async ({ testContext, operator }) => {
  await testContext.callAs(operator, 'saveExchangeRate', RATE);
  expect(await readDocument(testContext, 'exchangeRates/KWD')).toEqual({
    ...RATE,
    updatedAt: testContext.clock.now(),
  });
});

test('the audit entry has the previous and the new rate', async ({ testContext, operator }) => {
  await testContext.callAs(operator, 'saveExchangeRate', { ...RATE, unitsPerUsd: 0.31 });
  expect((await listAuditEntries(testContext)).at(-1).details).toEqual({
    previousUnitsPerUsd: 0.30712,
    unitsPerUsd: 0.31,
  });
});

test('an unconfirmed change above 20% is refused', async ({ testContext, operator }) => {
  await expect(
    testContext.callAs(operator, 'saveExchangeRate', { ...RATE, unitsPerUsd: 3.256 }),
  ).rejects.toMatchObject({ code: 'rate_change_unconfirmed' });
});

test('a confirmed change above 20% is saved', async ({ testContext, operator }) => {
  const rate = { ...RATE, unitsPerUsd: 3.256 };
  await testContext.callAs(operator, 'saveExchangeRate', { ...rate, isChangeConfirmed: true });
  expect(await readDocument(testContext, 'exchangeRates/KWD')).toMatchObject(rate);
});

test('a deleted rate remains only in the audit log', async ({ testContext, operator }) => {
  await testContext.callAs(operator, 'deleteExchangeRate', { currency: 'KWD' });
  expect(await readDocument(testContext, 'exchangeRates/KWD')).toBeUndefined();
  expect((await listAuditEntries(testContext)).at(-1).details).toEqual({
    previousUnitsPerUsd: 0.30712,
  });
});
