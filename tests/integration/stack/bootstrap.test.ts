import { expect } from 'vitest';

import { bootstrapProject } from '../../../functions/scripts/bootstrap/bootstrapProject';
import { test } from '../../support/integrationTest';

test('creates five sizes of each challenge type', async ({ testContext }) => {
  await bootstrapProject(testContext.services);

  expect((await testContext.firestore.collection('products').get()).size).toBe(15);
});

test("a second run keeps an operator's edit", async ({ testContext }) => {
  const product = testContext.firestore.doc('products/two_step_10000');
  await bootstrapProject(testContext.services);
  await product.update({ priceCents: 7900 });

  await bootstrapProject(testContext.services);

  expect((await product.get()).get('priceCents')).toBe(7900);
});
