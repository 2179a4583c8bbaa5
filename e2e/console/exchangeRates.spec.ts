import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { TraderDevice } from '../support/TraderDevice';

const RATE_PATH = 'exchangeRates/IRR';

test.afterEach(({ stack }) => stack.firestore.doc(RATE_PATH).delete());

test('a new rate reaches the trader as typed', async ({ stack, page, consolePage }) => {
  const device = await TraderDevice.connect(stack, await stack.createTrader());
  await page.goto('/exchange-rates');

  await consolePage.getButton('Add currency').click();
  await consolePage.confirmDialog('Save rate', {
    'Currency code': 'IRR',
    'Units per US dollar': '1,042,000.307125',
  });

  expect(await device.readDocument(RATE_PATH)).toMatchObject({ unitsPerUsd: 1_042_000.307125 });
});

test('a large change of a rate needs a confirmation', async ({ stack, page, consolePage }) => {
  const reference = stack.firestore.doc(RATE_PATH);
  await reference.set({ currency: 'IRR', unitsPerUsd: 42_000, updatedAt: 0 });
  await page.goto('/exchange-rates');

  await consolePage.getButton('Update IRR').click();
  await consolePage.submitDialog('Save rate', { 'Units per US dollar': '42.100' });
  await expect(consolePage.dialog.getByRole('alert')).toContainText('more than 20%');

  await page.getByLabel('The large change from 42000 to 42.1 is correct').check();
  await consolePage.confirmDialog('Save rate');
  expect((await reference.get()).data()).toMatchObject({ unitsPerUsd: 42.1 });
});

test('adding a stored currency with a large change needs a confirmation', async ({
  stack,
  page,
  consolePage,
}) => {
  const reference = stack.firestore.doc(RATE_PATH);
  await reference.set({ currency: 'IRR', unitsPerUsd: 42_000, updatedAt: 0 });
  await page.goto('/exchange-rates');

  await consolePage.getButton('Add currency').click();
  await consolePage.submitDialog('Save rate', {
    'Currency code': 'irr',
    'Units per US dollar': '42.100',
  });
  await expect(consolePage.dialog.getByRole('alert')).toContainText('more than 20%');

  await page.getByLabel('The large change from 42000 to 42.1 is correct').check();
  await consolePage.confirmDialog('Save rate');
  expect((await reference.get()).data()).toMatchObject({ unitsPerUsd: 42.1 });
});
