import { MINUTE_MS } from '@phasecrest/domain';

import { test as consoleTest } from './fixtures';
import { getServerUrl } from '../../dev/addresses';
import { AppPreview } from '../pages/AppPreview';

const APP_URL = getServerUrl('expo');
const COLD_BUNDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export const test = consoleTest.extend<{ app: AppPreview }, { bundledAppUrl: string }>({
  // Metro compiles on the first request. With an empty cache that can outlast a test's timeout.
  bundledAppUrl: [
    async ({ playwright }, provideFixture) => {
      const client = await playwright.request.newContext({
        baseURL: APP_URL,
        timeout: 0,
        failOnStatusCode: true,
      });
      const html = await (await client.get('/')).text();
      const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
      if (bundlePath === undefined) throw new Error(`The page at ${APP_URL} has no script`);
      await client.get(bundlePath);
      await client.dispose();
      await provideFixture(APP_URL);
    },
    { scope: 'worker', timeout: COLD_BUNDLE_TIMEOUT_MS },
  ],
  app: async ({ browser, bundledAppUrl }, provideFixture) => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    // Without Metro's sockets, a source edit during a test cannot reload the app.
    await page.routeWebSocket(/.*/, () => {});
    // Chromium reports a machine with only loopback as offline, although the emulators answer.
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true }));
    await page.goto(bundledAppUrl);
    await provideFixture(new AppPreview(page));
    await page.close();
  },
});
