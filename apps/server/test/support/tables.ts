import { sql } from 'drizzle-orm';

/** The names of the tables, in every schema, with a row that contains `text` in any column and any case. */
export async function findTablesContaining({ db }, text) {
  const { rows: tables } = await db.execute(sql`select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const matches = [];
  for (const { schemaname, tablename } of tables) {
    // A bytea column appears as hex in the row's text.
    const { rowCount } = await db.execute(sql`select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as record
      where strpos(lower(record::text), lower(${text})) > 0 or strpos(record::text, encode(convert_to(${text}, 'utf8'), 'hex')) > 0`);
    if (rowCount > 0)
      matches.push(tablename);
  }
  return matches;
}

export async function listMailJobs({ db }) {
  const { rows } = await db.execute(sql`select id, attempts, locked_at, last_error from graphile_worker.jobs where task_identifier = 'send-mail'`);
  return rows;
}
