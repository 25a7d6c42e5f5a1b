import type { Runner, TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { Database, Queries } from '../database/connect';
import { MINUTE } from '@porchlight/contract/limits';
import { sql } from 'drizzle-orm';
import { run, Logger as WorkerLogger } from 'graphile-worker';

type JobOptions = {
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Retries back off from 3 s to 6 h; the default of 25 spans four days. */
  maxAttempts?: number;
  /** Jobs in the same queue run one at a time, across all processes. */
  queue?: string;
  /** Lower numbers run first; the default is 0. */
  priority?: number;
};

export type Enqueue<Payload> = (tx: Queries, payload: Payload, options?: JobOptions) => Promise<void>;

/** Work that must survive a crash or another service's outage. A job exists only if its transaction commits. */
export type Jobs = {
  define: <Payload>(name: string, work: (payload: Payload) => Promise<void>) => Enqueue<Payload>;
  start: (repeat: Context['repeat']) => Promise<void>;
  stop: () => Promise<void>;
};

export function createJobs(db: Database, log: Logger): Jobs {
  const taskList: TaskList = {};
  let runner: Runner | undefined;
  return {
    define<Payload>(name: string, work: (payload: Payload) => Promise<void>): Enqueue<Payload> {
      taskList[name] = payload => work(payload as Payload).catch((err) => {
        log.warn({ err, job: name }, 'A job failed');
        // The queue stores the message, and a mail server's or a query's can name a person.
        throw new Error('See the server\'s log');
      });
      return async (tx, payload, { key = null, maxAttempts = 25, queue = null, priority = 0 } = {}) => {
        await tx.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
          job_key => ${key}, max_attempts => ${maxAttempts}, queue_name => ${queue}, priority => ${priority})`);
      };
    },
    async start(repeat) {
      runner = await run({
        pgPool: db.$client,
        taskList,
        concurrency: 8,
        noHandleSignals: true,
        crontab: '',
        logger: new WorkerLogger(() => () => {}),
      });
      // Left alone, the queue would hold a killed process's jobs for four hours. None of ours takes two minutes.
      repeat(MINUTE, () => db.execute(sql`select graphile_worker.force_unlock_workers(
        array(select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`));
    },
    stop: async () => runner?.stop(),
  };
}
