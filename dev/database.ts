import { randomBytes } from 'node:crypto';
import process from 'node:process';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/porchlight_dev';

function urlOf(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}). Start it, or set DATABASE_URL to a server where you may create databases.`);
  });
  await work(client).finally(() => client.end());
}

/** Creates the database that DATABASE_URL names, unless it is there. */
export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  await administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

/** An empty database on the same server, for one test file or benchmark. */
export async function createThrowawayDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `porchlight_test_${randomBytes(6).toString('hex')}`;
  await administer(client => client.query(`create database ${name}`));
  return {
    url: urlOf(name),
    drop: () => administer(client => client.query(`drop database ${name} with (force)`)),
  };
}
