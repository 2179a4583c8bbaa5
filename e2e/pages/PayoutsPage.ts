import { ConsolePage } from './ConsolePage';

export class PayoutsPage extends ConsolePage {
  /** The copy buttons and the actions that only a transfer's assignee gets. */
  get transferButtons() {
    return this.page
      .getByRole('main')
      .getByRole('button', { name: /^(Copy .+|Mark as paid|Reject)$/ });
  }

  async openPayout(payoutId: string) {
    await this.page.goto(`/payouts/${payoutId}`);
  }

  async approvePayout() {
    await this.getButton('Approve').click();
    await this.confirmDialog('Approve payout');
  }

  async submitTakeoverDialog() {
    await this.dialog.getByLabel('checked whether this transfer has been sent').check();
    await this.submitDialog('Take over transfer', { Reason: 'The assignee is on leave.' });
  }

  async rejectPayout(reason: string) {
    await this.getButton('Reject').click();
    await this.confirmDialog('Reject payout', { Reason: reason });
  }

  async markPayoutPaid(transferReference: string) {
    await this.getButton('Mark as paid').click();
    await this.confirmDialog('Mark as paid', { 'Transfer reference': transferReference });
  }
}
