import { ConsolePage } from './ConsolePage';

export class DocumentsPage extends ConsolePage {
  get editor() {
    return this.page.getByLabel('Markdown');
  }

  get preview() {
    return this.getCard('Preview');
  }

  async editTradingRules(body: string) {
    await this.page.goto('/documents/rules');
    await this.editor.fill(body);
  }

  async publishDraft() {
    await this.getButton('Publish').click();
    await this.submitDialog('Publish');
  }
}
