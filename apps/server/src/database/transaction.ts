import type { PoolClient } from 'pg';
import type { Database, Queries } from './connect';
import { drizzle } from 'drizzle-orm/node-postgres';
import { CASING } from './connect';

const sessions = new WeakMap<PoolClient, Queries>();

/** Drizzle's own makes a new session each time, which would rebuild every prepared statement. */
export async function transaction<Result>(db: Database, work: (tx: Queries) => Promise<Result>, isolation: 'read committed' | 'repeatable read' = 'read committed'): Promise<Result> {
  const client = await db.$client.connect();
  const tx = sessions.get(client) ?? drizzle(client, { casing: CASING });
  sessions.set(client, tx);
  try {
    // The connection pipelines, so the first statements need not wait for `begin`.
    const [, result] = await Promise.all([
      client.query(`begin isolation level ${isolation}`),
      work(tx),
    ]);
    await client.query('commit');
    client.release();
    return result;
  }
  catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}
