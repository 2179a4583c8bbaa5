import { describe, expect } from 'vitest';

import { listAuditEntries, readDocument, test } from './operatorTest';
import { getStartingProduct } from '../../../functions/scripts/bootstrap/startingCatalog';
import { listOutcomes } from '../../support/callOutcomes';

const PRODUCT = getStartingProduct('two_step', 10_000);

function createNewProductRequest(changes = {}) {
  return { product: { ...PRODUCT, ...changes }, expectedProduct: null };
}

function createEditRequest(product, changes) {
  return { product: { ...product, ...changes }, expectedProduct: product };
}

describe('saveProduct', () => {
  test('creates a product', async ({ testContext, operator }) => {
    await testContext.callAs(operator, 'saveProduct', createNewProductRequest());
    expect(await readDocument(testContext, `products/${PRODUCT.id}`)).toEqual(PRODUCT);
  });

  test('records a repeated request once', async ({ testContext, operator }) => {
    await testContext.callAs(operator, 'saveProduct', createNewProductRequest());
    await testContext.callAs(operator, 'saveProduct', createNewProductRequest());
    expect(await listAuditEntries(testContext)).toHaveLength(1);
  });

  test('audits the previous and new values of an edit', async ({ testContext, operator }) => {
    const product = await testContext.createProduct();
    await testContext.callAs(
      operator,
      'saveProduct',
      createEditRequest(product, { priceCents: 9900, profitTargetBps: [800, 400] }),
    );

    const [entry] = await listAuditEntries(testContext);
    expect(entry).toMatchObject({ operatorEmail: operator.email, targetId: product.id });
    expect(entry.details).toEqual({
      previousPriceCents: 8900,
      priceCents: 9900,
      previousPhase2TargetBps: 500,
      phase2TargetBps: 400,
    });
  });

  test('leaves a running account on the rules it was bought with', async ({
    testContext,
    operator,
  }) => {
    const product = await testContext.createProduct({ dailyLossBps: 500 });
    const accountId = await testContext.purchaseAccount(
      await testContext.createTrader(),
      product.id,
    );
    await testContext.drainOutbox();

    await testContext.callAs(
      operator,
      'saveProduct',
      createEditRequest(product, { dailyLossBps: 100 }),
    );
    await testContext.mt5.setEquity((await testContext.getAccount(accountId)).login, 980_000);
    await testContext.runSync();

    expect(await testContext.getAccount(accountId)).toMatchObject({
      status: 'active',
      equityCents: 980_000,
      rules: { dailyLossBps: 500 },
    });
  });

  test('refuses targets that do not match the type', async ({ testContext, operator }) => {
    await expect(
      testContext.callAs(operator, 'saveProduct', createNewProductRequest({ type: 'one_step' })),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('accepts one of two concurrent edits', async ({ testContext, operator }) => {
    const product = await testContext.createProduct();
    const calls = [9900, 10_900].map((priceCents) =>
      testContext.callAs(operator, 'saveProduct', createEditRequest(product, { priceCents })),
    );
    expect(await listOutcomes(calls)).toEqual(['accepted', 'product_changed']);
  });

  test('accepts one of three concurrent products of the same type and size', async ({
    testContext,
    operator,
  }) => {
    const calls = ['a', 'b', 'c'].map((id) =>
      testContext.callAs(operator, 'saveProduct', createNewProductRequest({ id })),
    );
    expect(await listOutcomes(calls)).toEqual([
      'accepted',
      'product_duplicate',
      'product_duplicate',
    ]);
  });

  test('refuses to reactivate a product that has an active replacement', async ({
    testContext,
    operator,
  }) => {
    const product = await testContext.createProduct({ active: false });
    await testContext.createProduct();
    await expect(
      testContext.callAs(operator, 'saveProduct', createEditRequest(product, { active: true })),
    ).rejects.toMatchObject({ code: 'product_duplicate' });
  });

  test('accepts an inactive product beside an active one', async ({ testContext, operator }) => {
    await testContext.createProduct();
    await testContext.callAs(operator, 'saveProduct', createNewProductRequest({ active: false }));
    expect(await readDocument(testContext, `products/${PRODUCT.id}`)).toMatchObject({
      active: false,
    });
  });
});

describe('deactivateProduct', () => {
  test('stops new purchases', async ({ testContext, operator }) => {
    const { id: productId } = await testContext.createProduct();
    await testContext.callAs(operator, 'deactivateProduct', { productId });
    await expect(
      testContext.callAs(await testContext.createTrader(), 'createIntent', { productId }),
    ).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test('records a repeated request once', async ({ testContext, operator }) => {
    const { id: productId } = await testContext.createProduct();
    await testContext.callAs(operator, 'deactivateProduct', { productId });
    await testContext.callAs(operator, 'deactivateProduct', { productId });
    expect(await listAuditEntries(testContext)).toMatchObject([
      { details: { previousActive: true, active: false } },
    ]);
  });
});
