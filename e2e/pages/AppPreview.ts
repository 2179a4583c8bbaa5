import { expect, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

const OPTION_TIMEOUT_MS = 5000;

/** The phone app in its browser preview. */
export class AppPreview {
  constructor(readonly page: Page) {}

  /** The navigator keeps earlier screens mounted, so only visible text counts. */
  getText(text: string) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async signUp(email: string) {
    await this.pressButton('Create account');
    await this.fillField('Alias', 'PreviewTrader');
    await this.fillField('E-mail', email);
    await this.fillField('Password', 'correct horse battery');
    await this.pressButton(/^Country/);
    await this.fillField('Search countries', 'Portugal');
    await this.selectOption('Portugal');
    await this.page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
    await this.pressButton('Sign up');
  }

  /** Goes from Home to the review step of the 2-step challenge of size `sizeName`. */
  async openCheckoutReview(sizeName: string) {
    await this.page.getByRole('button', { name: 'Buy challenge' }).last().click();
    // Checkout returns to its first step if a concurrent test deletes the preselected product.
    await expect(async () => {
      if (await this.getText('Step 1 of 4').isVisible()) {
        await this.selectOption('2-step');
        await this.pressButton('Continue');
      }
      await this.selectOption(sizeName, { timeout: OPTION_TIMEOUT_MS });
    }).toPass();
    await this.pressButton('Continue');
    await this.selectOption('MetaTrader 5');
    await this.pressButton('Continue');
  }

  async openPaymentSheet() {
    await this.page.getByRole('checkbox', { name: /^I accept/ }).click();
    await this.pressButton(/^Pay \$/);
    await this.getText('Test payment').waitFor();
  }

  private async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  private async selectOption(title: string, clickOptions?: { timeout: number }) {
    await this.page
      .getByRole('radio')
      .filter({ hasText: new RegExp(`^${escapeRegExp(title)}`) })
      .click(clickOptions);
  }
}
