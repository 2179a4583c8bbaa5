import { expect } from '@playwright/test';

import { SIGNED_OUT_STORAGE_STATE, test } from '../support/fixtures';

test.use({ storageState: SIGNED_OUT_STORAGE_STATE });

test('the icon is linked before the browser falls back to /favicon.ico', async ({ page }) => {
  await page.addInitScript(() => {
    document.addEventListener('DOMContentLoaded', () => {
      const link = document.querySelector<HTMLLinkElement>('link[rel="icon"]');
      sessionStorage.setItem('iconUrl', link?.href ?? '');
    });
  });

  await page.goto('/');

  expect(await page.evaluate(() => sessionStorage.getItem('iconUrl'))).toContain('logo-mark');
});

test('form validation does not violate a policy that forbids eval', async ({ page }) => {
  // The dev entry has no policy, so this adds the production one's restriction on scripts.
  await page.route('/', async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'content-security-policy': "script-src 'self'" };
    await route.fulfill({ response, headers });
  });
  await page.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', ({ blockedURI }) =>
      sessionStorage.setItem('blockedUri', blockedURI),
    );
  });
  await page.goto('/');

  // zod compiles a schema only after repeated use, and each keystroke validates the form.
  await page.getByLabel('E-mail', { exact: true }).pressSequentially('operator');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveCount(2);

  expect(await page.evaluate(() => sessionStorage.getItem('blockedUri'))).toBeNull();
});
