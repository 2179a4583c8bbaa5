import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { TraderDevice } from '../support/TraderDevice';

test('published rules reach the trader as the next version', async ({
  stack,
  page,
  documentsPage,
  tradingRules,
}) => {
  const device = await TraderDevice.connect(stack, await stack.createTrader());
  const body = `${tradingRules.body}\n## News trading\n\nIt is allowed.`;
  const version = tradingRules.version + 1;

  await documentsPage.editTradingRules(body);
  await expect(documentsPage.preview.getByRole('heading').last()).toHaveText('News trading');
  await documentsPage.publishDraft();

  await expect(page.getByText(`Version ${version}, published`)).toBeVisible();
  expect(await device.readDocument('documents/rules')).toMatchObject({ body, version });
});

test("a colleague's newer version is shown instead of overwritten, and the draft is kept", async ({
  stack,
  documentsPage,
  tradingRules,
}) => {
  await documentsPage.editTradingRules('My draft');
  await documentsPage.getButton('Publish').click();
  const { version } = await stack.callAs(await stack.createOperator(), 'publishDocument', {
    key: 'rules',
    body: `${tradingRules.body}\nAdded by a colleague.`,
    expectedVersion: tradingRules.version,
  });

  await documentsPage.submitDialog('Publish');
  await expect(documentsPage.dialog.getByRole('alert')).toContainText('published a newer version');
  await documentsPage.submitDialog('Cancel');

  await expect(documentsPage.getCard(`Version ${version}`)).toContainText('Added by a colleague.');
  await expect(documentsPage.editor).toHaveValue('My draft');
});

test('a replaced version can be read', async ({ stack, page, operator, tradingRules }) => {
  const publishRules = (body: string, expectedVersion: number) =>
    stack.callAs(operator, 'publishDocument', { key: 'rules', body, expectedVersion });
  const { version } = await publishRules('The replaced text.', tradingRules.version);
  await publishRules('The current text.', version);

  await page.goto('/documents/rules');
  await page.getByRole('link', { name: 'Version history' }).click();
  await page.getByRole('link', { name: 'Previous version' }).click();

  await expect(page.getByRole('region', { name: `Version ${version},` })).toHaveText(
    'The replaced text.',
  );
});

test('leaving an unpublished draft asks first', async ({ documentsPage }) => {
  await documentsPage.editTradingRules('My draft');

  await documentsPage.getButton('FAQ').click();
  await documentsPage.confirmDialog('Keep editing');
  await expect(documentsPage.editor).toHaveValue('My draft');

  await documentsPage.getButton('FAQ').click();
  await documentsPage.confirmDialog('Discard and leave');
  await expect(documentsPage.heading.first()).toHaveText('FAQ');
});

test('markup in a document shows as text in the preview', async ({ documentsPage }) => {
  const markup = '<img src=x onerror="alert(1)"><script>alert(2)</script>';
  await documentsPage.editTradingRules(`${markup}\n\n[Click](javascript:alert(3))`);

  await expect(documentsPage.preview).toContainText(markup);
  await expect(documentsPage.preview.locator('img, script, a')).toHaveCount(0);
});
