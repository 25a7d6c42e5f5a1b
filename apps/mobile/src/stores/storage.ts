import type { PersistStorage, StorageValue } from 'zustand/middleware';
import { SECOND } from '@porchlight/contract/limits';
import { createMMKV } from 'react-native-mmkv';
import * as z from 'zod';

const mmkv = createMMKV({ id: 'porchlight' });
const unsaved = new Map<string, unknown>();
let resting: ReturnType<typeof setTimeout> | undefined;

export function saveNow(): void {
  clearTimeout(resting);
  // A busy home reports many times a second, and each save writes the whole of it.
  resting = unsaved.size > 0
    ? setTimeout(saveNow, SECOND)
    : undefined;
  for (const [name, value] of unsaved)
    mmkv.set(name, JSON.stringify(value));
  unsaved.clear();
}

/** Keeps a store in MMKV. What another version of the app left there is dropped unless it fits the schema. */
export function storageFor<State>(schema: z.ZodType<State>): PersistStorage<State> {
  const stored = z.object({
    state: schema,
    version: z.number(),
  });
  return {
    getItem: name => (stored.safeParse(JSON.parse(mmkv.getString(name) ?? 'null')).data ?? null) as StorageValue<State> | null,
    setItem(name, value) {
      unsaved.set(name, value);
      if (resting === undefined)
        saveNow();
    },
    removeItem(name) {
      unsaved.delete(name);
      mmkv.remove(name);
    },
  };
}
