import type { Settings } from '../settings';
import { SECOND } from '@porchlight/contract/limits';
import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send: (mail: Mail) => Promise<void> };

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      connectionTimeout: 15 * SECOND,
      greetingTimeout: 15 * SECOND,
      socketTimeout: 30 * SECOND,
    },
    { from: settings.MAIL_FROM },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
