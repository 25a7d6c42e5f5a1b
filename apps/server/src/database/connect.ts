import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { createRequire } from 'node:module';
import path from 'node:path';
import { SECOND } from '@porchlight/contract/limits';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

/** The pool, or one transaction. */
export type Queries = NodePgDatabase;
export type Database = Queries & { $client: pg.Pool };

export const CASING = 'snake_case';

// Found through the package, as this file lies deeper in the source than in the bundle.
const migrationsFolder = path.join(createRequire(import.meta.url).resolve('@porchlight/server/package.json'), '../migrations');

/** A lost connection fails the query that was using it. Unheard, its error event would end the process. */
export function openPool(options: pg.PoolConfig): pg.Pool {
  const ignore = (): void => {};
  return new pg.Pool({ connectionTimeoutMillis: 10 * SECOND, keepAlive: true, ...options })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}

/** Brings the tables up to date first. Processes that start together take turns. */
export async function connectDatabase(url: string): Promise<Database> {
  const pool = openPool({ connectionString: url, max: 12, pipeline: true });
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database cannot be reached (${error.message || error.code}). Start PostgreSQL, or correct DATABASE_URL.`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('porchlight migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({
      pgPool: pool,
      logger: new Logger(() => () => {}),
    });
  }
  finally {
    client.release(true);
  }
  return drizzle(pool, { casing: CASING });
}
