// Virtual hubs that outlast a restart, so that a home which a developer set up stays online. Each has a folder.
import type { Stack } from '../stack';
import type { VirtualHub } from './virtual-hub';
import { mkdirSync, mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openKeptHouse } from '../house/kept-house';

export function keptHubsIn(stack: Stack, folder: string) {
  const startIn = (own: string): Promise<VirtualHub> =>
    stack.startHub({
      house: openKeptHouse(join(own, 'house.json'), stack.clock),
      storeFile: join(own, 'hub.db'),
    });

  mkdirSync(folder, { recursive: true });
  const earlier = readdirSync(folder, { withFileTypes: true }).filter(entry => entry.isDirectory());
  return {
    resume: () => Promise.all(earlier.map(({ name }) => startIn(join(folder, name)))),
    add: () => startIn(mkdtempSync(join(folder, 'hub-'))),
  };
}
