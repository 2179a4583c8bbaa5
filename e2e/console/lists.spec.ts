import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { storeTicket } from '../../tests/support/ticketFixtures';
import { test } from '../support/fixtures';

test('a list keeps its filter and page in the URL', async ({ stack, page, consolePage }) => {
  const { id: userId, alias } = await stack.createTrader();
  // A future time sorts these before the tickets that other tests close meanwhile.
  const updatedAt = Date.now() + test.info().timeout;
  await Promise.all(
    range(23).map(() => storeTicket(stack, userId, { status: 'closed', updatedAt })),
  );

  await page.goto('/tickets');
  await consolePage.getButton('Closed').click();
  await expect(consolePage.getRows(alias)).toHaveCount(20);

  await consolePage.getButton('Next').click();
  await expect(consolePage.getRows(alias)).toHaveCount(3);
  await page.reload();
  await expect(consolePage.getRows(alias)).toHaveCount(3);

  await consolePage.getButton('Previous').click();
  await expect(consolePage.getRows(alias)).toHaveCount(20);
});
