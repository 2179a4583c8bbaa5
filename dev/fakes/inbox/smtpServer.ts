import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import type { FakeInbox } from './FakeInbox';
import { LOOPBACK_HOST } from '../../addresses';
import type { RunningServer } from '../httpServer';

async function storeMessage(
  inbox: FakeInbox,
  stream: SMTPServerDataStream,
  { envelope }: SMTPServerSession,
): Promise<void> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  for (const { address } of envelope.rcptTo) inbox.receiveMail({ to: address, subject, text });
}

export async function startSmtpServer(inbox: FakeInbox, port = 0): Promise<RunningServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      storeMessage(inbox, stream, session).then(() => callback(), callback);
    },
  });
  // The error listener stays, so that a client that resets its connection does not end the process.
  await new Promise<void>((resolve, reject) => {
    smtpServer.on('error', reject).listen(port, LOOPBACK_HOST, resolve);
  });
  return {
    url: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
