import { createTransport } from 'nodemailer';
import type { Settings } from '../env';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Covers the whole delivery. Nodemailer's socket timeout restarts with every byte received.
const SEND_TIMEOUT_MS = 8000;

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(settings.SMTP_URL);
  return {
    async send(mail) {
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail, signal });
    },
  };
}
