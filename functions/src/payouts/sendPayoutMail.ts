import { maskDestination } from '@phasecrest/domain';

import { readPayout } from './payoutDocuments';
import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { CommandHandler, CommandOf } from '../outbox/handler';

const usdFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Alerts the owner to a request made by someone else, so it is sent whatever the payout's status. */
export const sendPayoutMail: CommandHandler<CommandOf<'send_payout_mail'>> = async (
  services,
  { payoutId },
) => {
  const { userId, destination, amountCents } = (await readPayout(services, payoutId)).data;
  if (userId === null || destination === null) return 'skipped';
  const profile = await findDocument(getCollection(services.firestore, 'users').doc(userId));
  if (profile === null) return 'skipped';

  await services.mailSender.sendMail({
    to: profile.data.email,
    subject: 'We received your payout request',
    text: [
      'We received a payout request from your Phasecrest account.',
      `Amount: ${usdFormat.format(amountCents / 100)}\nSend to: ${maskDestination(destination)}`,
      'You can follow it under Payouts in the app.',
      'If you did not request this, reset your password and contact support in the app right away.',
    ].join('\n\n'),
  });
  return 'completed';
};
