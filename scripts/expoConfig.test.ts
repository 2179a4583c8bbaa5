import { getConfig } from 'expo/config';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['IOS_BUNDLE_ID', 'com.example.firm', 'ios.bundleIdentifier'],
  ['APPLE_TEAM_ID', 'ABCDE12345', 'ios.appleTeamId'],
  ['ANDROID_PACKAGE', 'com.example.firm', 'android.package'],
  ['GOOGLE_SERVICES_FILE', '../firm.json', 'android.googleServicesFile'],
])('%s=%s sets %s', (name, value, propertyPath) => {
  vi.stubEnv(name, value);

  expect(getConfig(process.cwd()).exp).toHaveProperty(propertyPath, value);
});

test('a blank variable keeps the value in app.json', () => {
  vi.stubEnv('ANDROID_PACKAGE', '');

  expect(getConfig(process.cwd()).exp).toHaveProperty('android.package', 'com.phasecrest.app');
});
