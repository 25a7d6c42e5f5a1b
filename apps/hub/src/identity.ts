import type { Store } from './store/open-store';
import { randomBytes } from 'node:crypto';

/** Made at first start, and on the disk before anyone sees the ID that comes from it. */
export function ensureSecret(store: Store): string {
  const known = store.own.get('secret');
  if (known)
    return known;
  const secret = randomBytes(32).toString('hex');
  store.own.set('secret', secret);
  if (!store.flush())
    throw new Error('The hub cannot store its identity. Free some space on the disk that holds HUB_DATA_DIR.');
  return secret;
}
