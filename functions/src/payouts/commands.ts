import { debitPayout } from './debitPayout';
import { refundPayout } from './refundPayout';
import { sendPayoutMail } from './sendPayoutMail';

export const payoutCommands = {
  debit_payout: debitPayout,
  refund_payout: refundPayout,
  send_payout_mail: sendPayoutMail,
};
