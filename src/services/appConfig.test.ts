import { readAppConfig } from './appConfig';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_SENTRY_DSN: 'dsn',
  });
});

test('reads a complete configuration', () => {
  expect(readAppConfig()).toEqual({
    firebase: { apiKey: 'key', appId: 'app', projectId: 'project' },
    sentryDsn: 'dsn',
  });
});

test('names every missing variable', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_APP_ID: '', EXPO_PUBLIC_SENTRY_DSN: '' });

  expect(readAppConfig).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_SENTRY_DSN');
});
