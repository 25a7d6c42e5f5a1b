import { rmSync } from 'node:fs';
import { openStore } from '../store/open-store';
import { expectHub, lockFolder, radioFolder, storeFile } from './data-folder';

/** The hub keeps its secret, so the ID on its label stays true. */
export function reset(dataDir: string): void {
  expectHub(dataDir);
  const unlock = lockFolder(dataDir);
  const store = openStore(storeFile(dataDir));
  try {
    store.own.set('resetUntold', true);
    store.forgetHome();
    if (!store.flush())
      throw new Error(`Cannot write to ${dataDir}. Free some space on its disk.`);
    rmSync(radioFolder(dataDir), { recursive: true, force: true });
    store.own.set('networkStale', false);
  }
  finally {
    store.close();
    unlock();
  }
}
