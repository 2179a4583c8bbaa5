import { test as baseTest } from 'vitest';

import { createTestContext, type TestContext } from './testContext';

/** Gives each test its own `testContext` and closes it afterwards. */
export const test = baseTest.extend<{ testContext: TestContext }>({
  testContext: async ({ onTestFinished }, provideFixture) => {
    const testContext = await createTestContext();
    onTestFinished(testContext.close);
    await provideFixture(testContext);
  },
});
