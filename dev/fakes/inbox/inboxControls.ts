import type { FakeInbox, PushOutcome, ReceivedMail, ReceivedPush } from './FakeInbox';

export interface InboxControls {
  /** Oldest first. Lists every recipient's mail if `recipient` is absent. */
  listMails(recipient?: string): ReceivedMail[];
  /** Oldest first. Lists every device's pushes if `token` is absent. */
  listPushes(token?: string): ReceivedPush[];
  receivePush(push: ReceivedPush): 'sent' | 'unregistered';
  /** Decides the result of each later push to `token`. */
  setPushOutcome(token: string, outcome: PushOutcome): void;
  setMailFailure(recipient: string, isFailing: boolean): void;
}

export function createInboxControls(inbox: FakeInbox): InboxControls {
  return {
    listMails: (recipient) =>
      inbox.mails.filter((mail) => recipient === undefined || mail.to === recipient),
    listPushes: (token) =>
      inbox.pushes.filter((push) => token === undefined || push.token === token),
    receivePush: (push) => inbox.receivePush(push),
    setPushOutcome(token, outcome) {
      inbox.pushOutcomesByToken.set(token, outcome);
    },
    setMailFailure(recipient, isFailing) {
      if (isFailing) inbox.failingRecipients.add(recipient);
      else inbox.failingRecipients.delete(recipient);
    },
  };
}
