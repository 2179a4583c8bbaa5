import { EventEmitter } from 'node:events';

import type { MailMessage } from '../../../functions/src/adapters/mailSender';
import type { PushMessage, PushTarget } from '../../../functions/src/adapters/pushSender';

export interface ReceivedMail extends MailMessage {
  links: string[];
}

export type ReceivedPush = PushTarget & PushMessage;
export type PushOutcome = 'sent' | 'unregistered' | 'failure';

/** Holds the mail and pushes that the server has sent. */
export class FakeInbox extends EventEmitter<{ mail: [ReceivedMail]; push: [ReceivedPush] }> {
  readonly mails: ReceivedMail[] = [];
  readonly pushes: ReceivedPush[] = [];
  readonly failingRecipients = new Set<string>();
  readonly pushOutcomesByToken = new Map<string, PushOutcome>();

  receiveMail(message: MailMessage): void {
    if (this.failingRecipients.has(message.to))
      throw new Error(`Injected failure for recipient ${message.to}`);
    const mail = { ...message, links: [...(message.text.match(/https?:\/\/\S+/g) ?? [])] };
    this.mails.push(mail);
    this.emit('mail', mail);
  }

  receivePush(push: ReceivedPush): 'sent' | 'unregistered' {
    const outcome = this.pushOutcomesByToken.get(push.token) ?? 'sent';
    if (outcome === 'failure') throw new Error(`Injected failure for push token ${push.token}`);
    if (outcome === 'sent') {
      this.pushes.push(push);
      this.emit('push', push);
    }
    return outcome;
  }
}
