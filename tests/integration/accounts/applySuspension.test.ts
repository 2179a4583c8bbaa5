import { expect } from 'vitest';

import { applySuspension } from '../../../functions/src/accounts/applySuspension';
import { getCollection } from '../../../functions/src/database/collections';
import { requireDocument } from '../../../functions/src/database/documents';
import { isWriteConflict } from '../../../functions/src/database/writeErrors';
import { test } from '../../support/integrationTest';

test('the refund of a failed account conflicts with a concurrent reinstatement', async ({
  testContext,
}) => {
  const { id } = await testContext.createAccount();
  const reference = getCollection(testContext.firestore, 'accounts').doc(id);
  await reference.update({ status: 'failed' });
  const batch = testContext.firestore.batch();
  const failedAccount = await requireDocument(reference);
  applySuspension(testContext.services, batch, failedAccount, { cause: 'refund', reason: null });

  await reference.update({ status: 'active' });

  await expect(batch.commit()).rejects.toSatisfy(isWriteConflict);
});
