import { expect, test } from 'vitest';

import { readFirebaseOptions } from './consoleConfig';

test('reads the Firebase options from the environment', () => {
  const environment = { VITE_FIREBASE_API_KEY: 'key', VITE_FIREBASE_PROJECT_ID: 'project' };
  expect(readFirebaseOptions(environment)).toEqual({ apiKey: 'key', projectId: 'project' });
});

test('names every missing variable', () => {
  expect(() => readFirebaseOptions({})).toThrow(
    'VITE_FIREBASE_API_KEY and VITE_FIREBASE_PROJECT_ID',
  );
});

test('treats a blank variable as missing', () => {
  const environment = { VITE_FIREBASE_API_KEY: 'key', VITE_FIREBASE_PROJECT_ID: ' ' };
  expect(() => readFirebaseOptions(environment)).toThrow('without VITE_FIREBASE_PROJECT_ID.');
});
