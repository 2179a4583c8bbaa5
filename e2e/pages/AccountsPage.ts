import { ConsolePage } from './ConsolePage';

export class AccountsPage extends ConsolePage {
  get searchField() {
    return this.page.getByRole('searchbox');
  }

  async searchAccounts(text: string) {
    await this.page.goto('/accounts');
    await this.searchField.fill(text);
    await this.searchField.press('Enter');
    await this.page.waitForURL(/search=/);
  }

  async openAccount(accountId: string) {
    await this.page.goto(`/accounts/${accountId}`);
  }

  async suspendAccount(reason: string) {
    await this.getButton('Suspend').click();
    await this.confirmDialog('Suspend account', { Reason: reason });
  }

  async resumeAccount(reason: string) {
    await this.getButton('Resume').click();
    await this.confirmDialog('Resume account', { Reason: reason });
  }

  async refundOrder(reason: string) {
    await this.getButton('Refund').click();
    await this.confirmDialog('Refund', { Reason: reason });
  }
}
