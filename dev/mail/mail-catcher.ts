import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** Starts a loopback SMTP server that keeps messages in memory, newest first. */
export async function startMailCatcher() {
  const messages: CaughtMessage[] = [];

  async function storeMessage(stream: Readable): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    messages.unshift({
      to: to?.[0]?.address ?? '',
      subject,
      text,
      receivedAt: new Date().toISOString(),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      storeMessage(stream).then(() => callback(), callback);
    },
  });
  // A client that disconnects mid-message emits 'error', which must not end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findLatestCode: (email: string) =>
      messages.find((message) => message.to === email)?.text.match(/\b\d{6}\b/)?.[0],
    stop: () => new Promise<void>((resolve) => smtpServer.close(() => resolve())),
  };
}

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;
