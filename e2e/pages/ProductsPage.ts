import type { ChallengeProduct } from '@phasecrest/domain';

import { ConsolePage } from './ConsolePage';
import { formatShortMoney } from '../../src/formatting/money';

export class ProductsPage extends ConsolePage {
  async openNewProduct() {
    await this.page.goto('/products');
    await this.page.getByRole('link', { name: 'New product' }).click();
  }

  /** Returns the product's id. */
  async openProduct({ sizeCents }: Pick<ChallengeProduct, 'sizeCents'>) {
    await this.page.goto('/products');
    await this.page.getByRole('link', { name: formatShortMoney(sizeCents) }).click();
    await this.page.waitForURL('/products/*');
    return new URL(this.page.url()).pathname.replace('/products/', '');
  }

  async reviewProduct(valuesByLabel: Record<string, string>) {
    await this.fillFields(valuesByLabel);
    await this.getButton('Review and save').click();
  }

  async saveProduct(valuesByLabel: Record<string, string>) {
    await this.reviewProduct(valuesByLabel);
    await this.confirmDialog('Save product');
  }
}
