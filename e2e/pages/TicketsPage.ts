import { ConsolePage } from './ConsolePage';

export class TicketsPage extends ConsolePage {
  get thread() {
    return this.page.getByRole('list', { name: 'Conversation' });
  }

  get replyField() {
    return this.page.getByLabel('Your reply');
  }

  async openTicket(ticketId: string) {
    await this.page.goto(`/tickets/${ticketId}`);
  }

  async sendReply(text: string) {
    await this.replyField.fill(text);
    await this.getButton('Send reply').click();
  }

  async closeTicket() {
    await this.getButton('Close ticket').click();
    await this.confirmDialog('Close ticket');
  }
}
