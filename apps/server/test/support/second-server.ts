import { onTestFinished } from 'vitest';
import { createServer } from '../../src/create-server';
import { createSmtpMailer } from '../../src/mail/mailer';

/** Starts another server for the current test. It communicates with the stack's server only through PostgreSQL. */
export async function startSecondServer({ db, clock, settings }) {
  const server = await createServer({
    db,
    clock,
    settings: { ...settings, PORT: 0 },
    mailer: createSmtpMailer(settings),
  });
  onTestFinished(server.close);
  return server;
}
