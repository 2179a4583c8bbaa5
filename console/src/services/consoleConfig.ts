import type { FirebaseOptions } from 'firebase/app';

const REQUIRED_VARIABLES = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID'];

/** Throws an error that names each required variable that `environment` lacks. */
export function readFirebaseOptions(
  environment: Record<string, string | undefined>,
): FirebaseOptions {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `The console was built without ${missingNames.join(' and ')}. See .env.example.`,
    );
  }
  return {
    apiKey: environment.VITE_FIREBASE_API_KEY,
    projectId: environment.VITE_FIREBASE_PROJECT_ID,
  };
}
