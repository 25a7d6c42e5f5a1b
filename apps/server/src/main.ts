import process from 'node:process';
import { systemClock } from '@porchlight/domain/clock';
import { createServer } from './create-server';
import { connectDatabase } from './database/connect';
import { createSmtpMailer } from './mail/mailer';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const db = await connectDatabase(settings.DATABASE_URL);
  const server = await createServer({
    db,
    mailer: createSmtpMailer(settings),
    clock: systemClock,
    settings,
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => server.close().finally(() => process.exit()));
}
catch (error) {
  console.error(`Porchlight cannot start. ${(error as Error).message}`);
  process.exit(1);
}
