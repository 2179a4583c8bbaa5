import { SECOND_MS } from '@phasecrest/domain';
import { createTransport } from 'nodemailer';

import type { MailSender } from './mailSender';

/** Nodemailer's defaults of up to 10 minutes outlast a function's timeout of 60 s. */
const TIMEOUT_MS = 10 * SECOND_MS;

/** Mail carries sign-in links, so TLS is required unless `smtpUrl` has `?requireTLS=false`. */
export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return {
    async sendMail({ to, subject, text }) {
      // An address object is one recipient, whereas a string is parsed as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
