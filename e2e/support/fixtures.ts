import { randomInt } from 'node:crypto';

import type { ChallengeProduct, PublishedDocument } from '@phasecrest/domain';
import { test as baseTest, type BrowserContextOptions } from '@playwright/test';

import { getServerUrl } from '../../dev/addresses';
import type { TestUser } from '../../dev/fixtures/users';
import { getCollection } from '../../functions/src/database/collections';
import { requireDocument } from '../../functions/src/database/documents';
import { createStackContext, type StackContext } from '../../tests/support/stackContext';
import { AccountsPage } from '../pages/AccountsPage';
import { ConsolePage } from '../pages/ConsolePage';
import { DocumentsPage } from '../pages/DocumentsPage';
import { PayoutsPage } from '../pages/PayoutsPage';
import { ProductsPage } from '../pages/ProductsPage';
import { SignInPage } from '../pages/SignInPage';
import { TicketsPage } from '../pages/TicketsPage';

export const SIGNED_OUT_STORAGE_STATE = { cookies: [], origins: [] };

interface WorkerFixtures {
  stack: StackContext;
  operator: TestUser;
  /** Holds `operator`'s session, so that a worker signs in once. */
  operatorStorageState: BrowserContextOptions['storageState'];
}

interface TestFixtures {
  consolePage: ConsolePage;
  accountsPage: AccountsPage;
  documentsPage: DocumentsPage;
  payoutsPage: PayoutsPage;
  productsPage: ProductsPage;
  ticketsPage: TicketsPage;
  /** A size that no other test uses. Products of this size are deleted afterwards. */
  uniqueSizeCents: number;
  /** A 2-step product of `uniqueSizeCents` that costs 89 USD. */
  product: ChallengeProduct;
  /** The published trading rules, which are restored afterwards. */
  tradingRules: PublishedDocument;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provideFixture) => {
      const stack = createStackContext();
      await provideFixture(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  operator: [
    async ({ stack }, provideFixture) => provideFixture(await stack.createOperator()),
    { scope: 'worker' },
  ],
  operatorStorageState: [
    async ({ browser, operator }, provideFixture) => {
      const page = await browser.newPage({ storageState: SIGNED_OUT_STORAGE_STATE });
      await page.goto(getServerUrl('console'));
      await new SignInPage(page).signIn(operator);
      await page.getByRole('heading', { name: 'Overview' }).waitFor();
      const storageState = await page.context().storageState();
      await page.close();
      await provideFixture(storageState);
    },
    { scope: 'worker' },
  ],
  storageState: ({ operatorStorageState }, provideFixture) => provideFixture(operatorStorageState),
  consolePage: ({ page }, provideFixture) => provideFixture(new ConsolePage(page)),
  accountsPage: ({ page }, provideFixture) => provideFixture(new AccountsPage(page)),
  documentsPage: ({ page }, provideFixture) => provideFixture(new DocumentsPage(page)),
  payoutsPage: ({ page }, provideFixture) => provideFixture(new PayoutsPage(page)),
  productsPage: ({ page }, provideFixture) => provideFixture(new ProductsPage(page)),
  ticketsPage: ({ page }, provideFixture) => provideFixture(new TicketsPage(page)),
  uniqueSizeCents: async ({ stack }, provideFixture) => {
    // Below the catalog's sizes, so that the product is on the first page of the list.
    const sizeCents = randomInt(1001, 5000) * 100;
    await provideFixture(sizeCents);
    const { docs } = await getCollection(stack.firestore, 'products')
      .where('sizeCents', '==', sizeCents)
      .get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  },
  product: async ({ stack, uniqueSizeCents }, provideFixture) =>
    provideFixture(await stack.createProduct({ sizeCents: uniqueSizeCents })),
  tradingRules: async ({ stack }, provideFixture) => {
    const { reference, data } = await requireDocument(
      getCollection(stack.firestore, 'documents').doc('rules'),
    );
    await provideFixture(data);
    await reference.set(data);
  },
});
