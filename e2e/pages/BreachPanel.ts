import { ConsolePage } from './ConsolePage';

/** The breach report on a ticket's or an account's page. */
export class BreachPanel extends ConsolePage {
  get report() {
    return this.getCard('Breach report');
  }

  async submitDecision(action: 'Uphold breach' | 'Reinstate account', reason: string) {
    await this.getButton(action).click();
    await this.submitDialog(action, { Reason: reason });
  }
}
