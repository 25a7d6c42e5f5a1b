import type { Clock } from '@porchlight/domain/clock';
import type { Logger } from 'pino';
import type { Database, Queries } from './database/connect';
import type { Auth } from './features/accounts/auth';
import type { HomeChange } from './features/homes/home-change';
import type { Jobs } from './jobs/queue';
import type { MailQueue } from './mail/mail-queue';
import type { Mailer } from './mail/mailer';
import type { Bus } from './realtime/bus';
import type { Settings } from './settings';

/** What every feature of one server process works with. */
export type Context = {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  settings: Settings;
  log: Logger;
  auth: Auth;
  bus: Bus;
  jobs: Jobs;
  mailQueue: MailQueue;
  /** Each sees every change to a home just before it commits, and may add to its transaction. */
  observers: ((change: HomeChange) => Promise<void>)[];
  /** Each revokes, in the reset's transaction, access that the user's previous password could have granted. */
  passwordResetObservers: ((tx: Queries, userId: string) => Promise<void>)[];
  /** Runs `work` once a period until the server closes, never twice at once. */
  repeat: (period: number, work: () => Promise<unknown>) => void;
};

export function isoNow({ clock }: Pick<Context, 'clock'>, shift = 0): string {
  return new Date(clock.now() + shift).toISOString();
}
