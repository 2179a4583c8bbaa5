import { expect } from 'vitest';

import { markDeletionRequested } from './accountHelpers';
import { checkDeletionRequested } from '../../../functions/src/accounts/checkDeletionRequested';
import { isWriteConflict } from '../../../functions/src/database/writeErrors';
import { test } from '../../support/integrationTest';

test('a deletion request between the check and the commit fails the batch', async ({
  testContext,
}) => {
  const trader = await testContext.createTrader();
  const batch = testContext.firestore.batch();
  await checkDeletionRequested(testContext.services, batch, trader.id);

  await markDeletionRequested(testContext, trader.id);

  await expect(batch.commit()).rejects.toSatisfy(isWriteConflict);
});
