import { expect } from '@playwright/test';

import { revokeOperatorRole } from '../../functions/scripts/operator/operatorRole';
import { SignInPage } from '../pages/SignInPage';
import { listSeriousViolations } from '../support/accessibility';
import { SIGNED_OUT_STORAGE_STATE, test } from '../support/fixtures';

test.use({ storageState: SIGNED_OUT_STORAGE_STATE });

test('sign-in with field errors has no serious violation', async ({ page }) => {
  await page.goto('/');
  await new SignInPage(page).submitButton.click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a trader is refused at sign-in', async ({ page, stack }) => {
  await page.goto('/');
  await new SignInPage(page).signIn(await stack.createTrader());
  await expect(page.getByRole('alert')).toContainText("You don't have operator access");
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('signing in opens the page that was asked for', async ({ page, operator }) => {
  await page.goto('/payouts?status=rejected');
  await new SignInPage(page).signIn(operator);
  await expect(page.getByRole('button', { name: 'Rejected', pressed: true })).toBeVisible();
});

test('revoking the role signs an open console out', async ({ page, consolePage, stack }) => {
  const operator = await stack.createOperator();
  await page.goto('/');
  await new SignInPage(page).signIn(operator);
  await expect(consolePage.heading).toHaveText('Overview');

  await revokeOperatorRole(stack.services, operator.email);
  await expect(new SignInPage(page).submitButton).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("You don't have operator access");
});

test('signing out asks before it discards a draft', async ({ page, operator, documentsPage }) => {
  const signInPage = new SignInPage(page);
  await page.goto('/documents/faq');
  await signInPage.signIn(operator);
  await documentsPage.editor.fill('My draft');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await documentsPage.confirmDialog('Discard and leave');

  await expect(signInPage.submitButton).toBeVisible();
  await expect(page).toHaveURL('/');
});
