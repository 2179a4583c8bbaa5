import { defaultExclude, defineConfig } from 'vitest/config';

const EMULATOR_SUITE_OPTIONS = {
  globalSetup: 'tests/support/requireEmulators.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,functions,console,dev,scripts}/**/*.test.{ts,tsx}'],
          exclude: [...defaultExclude, '**/dist/**', 'dev/app/**'],
          testTimeout: 20_000,
        },
      },
      {
        test: { ...EMULATOR_SUITE_OPTIONS, name: 'rules', include: ['tests/rules/**/*.test.ts'] },
      },
      {
        test: {
          ...EMULATOR_SUITE_OPTIONS,
          name: 'integration',
          include: ['tests/integration/**/*.test.ts'],
        },
      },
    ],
  },
});
