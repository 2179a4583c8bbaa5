import { expect, test } from 'vitest';

import { assertBundleSize, assertProductionSources } from './productionCheck';

const PRODUCTION_PATHS = ['/index.ts', '/packages/domain/src/index.ts'];

test.each(['dev/testLogins.ts', 'tests/support/testContext.ts', 'src/testing/fixtures.ts'])(
  'refuses a bundle that contains %s',
  (path) => {
    expect(() => assertProductionSources('ios', [...PRODUCTION_PATHS, `/${path}`])).toThrow(path);
  },
);

test("accepts a dependency's own testing directory", () => {
  const paths = [...PRODUCTION_PATHS, '/node_modules/library/testing/index.js'];

  expect(() => assertProductionSources('ios', paths)).not.toThrow();
});

test('refuses paths that are not relative to the repository root', () => {
  expect(() => assertProductionSources('ios', ['/home/app/packages/domain/index.ts'])).toThrow(
    'no path in packages/domain/',
  );
});

test('accepts a phone bundle of exactly 9 MB', () => {
  expect(() => assertBundleSize('ios', 9_000_000)).not.toThrow();
});

test('refuses a phone bundle above 9 MB', () => {
  expect(() => assertBundleSize('ios', 9_000_001)).toThrow('the limit is 9 MB');
});
