import { rmSync } from 'node:fs';
import { openStore } from '../store/open-store';
import { assertStoreExists, getRadioDirectory, getStorePath, lockDataDirectory } from './data-directory';

/** The hub keeps its secret, so the ID on its label stays true. */
export function reset(dataDir: string): void {
  assertStoreExists(dataDir);
  const unlock = lockDataDirectory(dataDir);
  const store = openStore(getStorePath(dataDir));
  try {
    store.own.set('resetUntold', true);
    store.forgetHome();
    if (!store.flush())
      throw new Error(`Cannot write to ${dataDir}. Free some space on its disk.`);
    rmSync(getRadioDirectory(dataDir), { recursive: true, force: true });
    store.own.set('networkStale', false);
  }
  finally {
    store.close();
    unlock();
  }
}
