import { MINUTE_MS, SECOND_MS } from '@phasecrest/domain';
import { defineConfig } from '@playwright/test';

import { getServerUrl, LOOPBACK_HOST, PORTS } from './dev/addresses';
import { CONSOLE_ENTRY_ARGUMENTS, CONSOLE_SERVER_ARGUMENTS } from './dev/stack/consoleServer';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './tests/support/requireEmulators.ts',
  // Files run in parallel, so tests that change the same shared document belong in one file.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 30 * SECOND_MS },
  use: {
    baseURL: getServerUrl('console'),
    viewport: { width: 1280, height: 800 },
    actionTimeout: 30 * SECOND_MS,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  // Beside `npm run dev`, the tests use its servers.
  webServer: [
    {
      name: 'console',
      command: `vite build ${CONSOLE_ENTRY_ARGUMENTS.join(' ')} && vite preview ${CONSOLE_SERVER_ARGUMENTS.join(' ')}`,
      url: getServerUrl('console'),
      reuseExistingServer: true,
      timeout: 3 * MINUTE_MS,
    },
    {
      name: 'expo',
      command: `expo start --localhost --port ${PORTS.expo}`,
      cwd: 'dev',
      // Headless mode keeps Expo from downloading the React Native debugger.
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: `${getServerUrl('expo')}/status`,
      reuseExistingServer: true,
      timeout: 3 * MINUTE_MS,
    },
  ],
});
