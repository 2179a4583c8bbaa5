import type { Page } from '@playwright/test';

export class SignInPage {
  constructor(private readonly page: Page) {}

  get submitButton() {
    return this.page.getByRole('button', { name: 'Sign in', exact: true });
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.submitButton.click();
  }
}
