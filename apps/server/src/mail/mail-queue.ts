import type { Context } from '../context';
import type { Queries } from '../database/connect';
import type { MailContent } from './render-mail';
import { createHmac } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@porchlight/contract/limits';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import { sql } from 'drizzle-orm';
import { newId } from '../database/columns';
import { renderMail } from './render-mail';

type EnqueueOptions = {
  /** Milliseconds after which an undelivered message is discarded. */
  ttl?: number;
  /** The home that the message is about. Removing the recipient from that home cancels the message. */
  homeId?: string;
  /** An undelivered message with the same recipient, `homeId` and key is replaced. */
  key?: string;
};

export type MailQueue = {
  /** Sends `content` once `tx` commits, and retries while the SMTP server is unavailable. */
  enqueue: (tx: Queries, content: MailContent, options?: EnqueueOptions) => Promise<void>;
  /** Deletes every undelivered message to `address`, or only those about `homeId`. */
  cancelAll: (tx: Queries, address: string, homeId?: string) => Promise<void>;
};

/** `expiresAt` is system time, like the job queue's retry schedule. */
type MailJob = { ciphertext: string; expiresAt: number };
type SmtpError = { code?: string; command?: string; responseCode?: number };

const JOB_NAME = 'send-mail';
const DEFAULT_TTL = DAY;
const MAX_RETRY_DELAY = '3 minutes';
// The backoff after attempt n is e^n seconds.
const ATTEMPT_COUNT_AT_MAX_DELAY = 5;

/** Messages contain addresses and single-use codes, so job rows store them encrypted and errors are logged without their text. */
export function createMailQueue({ db, jobs, mailer, settings, log, repeat }: Pick<Context, 'db' | 'jobs' | 'mailer' | 'settings' | 'log' | 'repeat'>): MailQueue {
  const deriveKey = (label: string): string => createHmac('sha256', settings.AUTH_SECRET).update(`mail queue:${label}`).digest('hex');
  const encryptionKey = deriveKey('encryption');

  function getJobKeyPrefix(address: string, homeId?: string): string {
    const recipientPrefix = `mail:${deriveKey(`recipient:${address}`)}:`;
    return homeId
      ? `${recipientPrefix}${deriveKey(`home:${homeId}`)}:`
      : recipientPrefix;
  }

  const enqueueJob = jobs.define<MailJob>(JOB_NAME, async ({ ciphertext, expiresAt }) => {
    if (Date.now() >= expiresAt)
      return log.warn('Discarded a mail message that was not delivered within its TTL');
    const content: MailContent = JSON.parse(await symmetricDecrypt({ key: encryptionKey, data: ciphertext }));
    try {
      await mailer.send(renderMail(content));
    }
    catch (error) {
      const { code, command, responseCode } = error as SmtpError;
      if (command === 'RCPT TO' && responseCode !== undefined && responseCode >= 500)
        return log.warn({ responseCode }, 'Discarded a mail message whose recipient the SMTP server rejected permanently');
      throw new Error(`SMTP delivery failed: code=${code}, command=${command}, responseCode=${responseCode}`);
    }
  });

  // A job that is replaced or cancelled during a failing attempt is never retried, and graphile-worker keeps its row.
  repeat(HOUR, () => db.execute(sql`select graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where task_identifier = ${JOB_NAME} and attempts >= max_attempts))`));

  // The job queue's backoff grows to 6 h, which would delay an alert long after the SMTP server is back. The TTL ends the retries.
  repeat(MINUTE, () => db.execute(sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs
      where task_identifier = ${JOB_NAME} and attempts < max_attempts and run_at > now() + ${MAX_RETRY_DELAY}::interval),
    run_at => now() + ${MAX_RETRY_DELAY}::interval, attempts => ${ATTEMPT_COUNT_AT_MAX_DELAY})`));

  return {
    async enqueue(tx, content, { ttl = DEFAULT_TTL, homeId, key = newId() } = {}) {
      const ciphertext = await symmetricEncrypt({
        key: encryptionKey,
        data: JSON.stringify(content),
      });
      await enqueueJob(tx, { ciphertext, expiresAt: Date.now() + ttl }, { key: getJobKeyPrefix(content.to, homeId) + key });
    },
    async cancelAll(tx, address, homeId) {
      await tx.execute(sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ${getJobKeyPrefix(address, homeId)})`);
    },
  };
}
