import type { Database } from 'libsql';
import type { Writer } from './writer';

/** A map of JSON values that outlives the process. A value that was changed in place must be `set` again. */
export class Collection<Value> extends Map<string, Value> {
  readonly #touch: (key: string) => void;

  constructor(rows: { key: string; value: string }[], touch: (key: string) => void) {
    super();
    this.#touch = touch;
    for (const { key, value } of rows)
      super.set(key, JSON.parse(value) as Value);
  }

  override set(key: string, value: Value): this {
    this.#touch(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    if (this.has(key))
      this.#touch(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys())
      this.delete(key);
  }
}

export function createRecords(db: Database, writer: Writer) {
  const select = db.prepare('select key, value from records where kind = ?');
  const replace = db.prepare('replace into records values (?, ?, ?)');
  const remove = db.prepare('delete from records where kind = ? and key = ?');
  const loaded = new Map<string, { values: Collection<unknown>; touched: Set<string> }>();

  writer.add({
    write() {
      for (const [kind, { values, touched }] of loaded) {
        for (const key of touched) {
          if (values.has(key))
            replace.run(kind, key, JSON.stringify(values.get(key)));
          else
            remove.run(kind, key);
        }
      }
    },
    written: () => loaded.forEach(({ touched }) => touched.clear()),
  });

  function load(kind: string): Collection<unknown> {
    const touched = new Set<string>();
    const values = new Collection(select.all(kind) as { key: string; value: string }[], (key) => {
      touched.add(key);
      writer.schedule();
    });
    loaded.set(kind, { values, touched });
    return values;
  }

  function collection<Value>(kind: string): Collection<Value> {
    return (loaded.get(kind)?.values ?? load(kind)) as Collection<Value>;
  }

  return {
    collection,
    clearAllBut(kept: string): void {
      const stored = db.prepare('select distinct kind from records').all() as { kind: string }[];
      for (const kind of [
        ...loaded.keys(),
        ...stored.map(row => row.kind),
      ]) {
        if (kind !== kept)
          collection(kind).clear();
      }
    },
  };
}
