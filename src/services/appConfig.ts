import type { FirebaseOptions } from 'firebase/app';

export interface AppConfig {
  firebase: FirebaseOptions;
  sentryDsn: string;
}

/** Throws an error that names every variable that the build lacks. */
export function readAppConfig(): AppConfig {
  // Expo inlines a variable only where the source spells out `process.env.<name>`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
  };
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }

  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    sentryDsn: variables.EXPO_PUBLIC_SENTRY_DSN,
  };
}
