import type { Database } from 'libsql';

/** Append only: a store's `user_version` counts the steps that it has had. */
const MIGRATIONS = [
  `create table records (
    kind text not null,
    key text not null,
    value text not null,
    primary key (kind, key)
  ) without rowid;
  create table outbox (
    seq integer primary key,
    run_id text not null,
    topic text not null,
    entry text not null,
    at integer not null,
    undated integer not null
  );
  create index outbox_topic on outbox (topic);`,
];

export function migrate(db: Database): void {
  const { user_version: version } = db.prepare('pragma user_version').get() as { user_version: number };
  if (version > MIGRATIONS.length)
    throw new Error('The hub\'s data was written by a newer version of Porchlight. Upgrade the hub.');
  MIGRATIONS.slice(version).forEach((step, index) => {
    db.exec(`begin; ${step} pragma user_version = ${version + index + 1}; commit;`);
  });
}
