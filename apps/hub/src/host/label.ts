import type { Hub } from '../create-hub';
import type { Store } from '../store/open-store';
import { formatHubId } from '@porchlight/contract/typed-input';
import { renderUnicodeCompact } from 'uqr';

/** Prints the hub's ID and its QR code once for each spell of being unclaimed. */
export function showLabelWhileUnclaimed({ id, socket }: Hub, store: Store, print: (text: string) => void): void {
  const label = formatHubId(id);
  let shown = false;

  function show(): void {
    if (!shown)
      print(`Hub ID: ${label}\n${renderUnicodeCompact(label, { border: 2 })}`);
    shown = true;
  }

  if (store.collection('config').size === 0)
    show();
  socket.on('welcome', ({ claimed }) => claimed || show());
  socket.on('release', show);
  socket.on('config', () => shown = false);
}
