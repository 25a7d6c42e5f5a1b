import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type Mail = { to: string; from: string; subject: string; text: string; html: string | null; at: string };

export type Mailbox = {
  /** For SMTP_URL. */
  url: string;
  /** Oldest first, and one for each recipient. A message is here before its sender hears that it was accepted. */
  messages: Mail[];
  close: () => Promise<void>;
};

/** An SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({ port = 0 } = {}): Promise<Mailbox> {
  const messages: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        const at = new Date().toISOString();
        for (const { address } of envelope.rcptTo) {
          messages.push({
            to: address,
            from: from?.text ?? '',
            subject,
            text,
            html: html || null,
            at,
          });
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
