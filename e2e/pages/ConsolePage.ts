import { expect, type Page } from '@playwright/test';

/** The parts that every signed-in page of the console has. */
export class ConsolePage {
  constructor(readonly page: Page) {}

  get heading() {
    return this.page.getByRole('heading', { level: 1 });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  getCard(title: string) {
    return this.page.getByRole('region', { name: title, exact: true });
  }

  getRows(text: string) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  getButton(name: string) {
    return this.page.getByRole('main').getByRole('button', { name, exact: true });
  }

  async openSection(name: string) {
    const link = this.page
      .getByRole('navigation', { name: 'Sections' })
      .getByRole('link', { name });
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
  }

  /** Opens an oldest-first list at `startTime`, past the items that other tests have left. */
  async openQueue(path: string, startTime: number) {
    await this.page.goto(`${path}?after=${startTime - 1}_0`);
  }

  async openRow(text: string) {
    await this.getRows(text).getByRole('link').click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name: label }).fill(value);
    }
  }

  async submitDialog(buttonName: string, valuesByLabel = {}) {
    await this.fillFields(valuesByLabel);
    await this.dialog.getByRole('button', { name: buttonName }).click();
  }

  /** Submits the open dialog and waits until the server has accepted it. */
  async confirmDialog(buttonName: string, valuesByLabel = {}) {
    await this.submitDialog(buttonName, valuesByLabel);
    await expect(this.dialog).toBeHidden();
  }
}
