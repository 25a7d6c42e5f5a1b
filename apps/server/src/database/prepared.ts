import type { SQL } from 'drizzle-orm';
import type { Queries } from './connect';
import { sql } from 'drizzle-orm';

let count = 0;

/** For statements on the path of every command and report: built once, and planned once, for each connection. */
export function prepared<Statement>(build: (db: Queries) => { prepare: (name: string) => Statement }): (db: Queries) => Statement {
  const name = `statement_${count++}`;
  const built = new WeakMap<Queries, Statement>();
  return (db) => {
    const statement = built.get(db) ?? build(db).prepare(name);
    built.set(db, statement);
    return statement;
  };
}

/**
 * The placeholder `name` for an array. The subquery hides the array's length from the planner, which would
 * otherwise plan the statement again on every execution.
 */
export function createArrayPlaceholder(name: string, elementType: 'text' | 'uuid'): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
}
