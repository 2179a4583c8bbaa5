import { expect } from '@playwright/test';

import { getPayout } from '../../tests/support/payoutFixtures';
import type { StackContext } from '../../tests/support/stackContext';

export async function waitForDebit(stack: StackContext, payoutId: string) {
  await expect.poll(() => getPayout(stack, payoutId)).toMatchObject({ debitStatus: 'confirmed' });
}
