import { ConsolePage } from './ConsolePage';

export class PayoutsPage extends ConsolePage {
  async openPayout(payoutId: string) {
    await this.page.goto(`/payouts/${payoutId}`);
  }

  async approvePayout() {
    await this.getButton('Approve').click();
    await this.confirmDialog('Approve payout');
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
