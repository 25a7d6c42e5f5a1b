import type { Queries } from './connect';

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
