import type { VirtualHub } from '../hubs/virtual-hub';
import type { Stack } from '../stack';
import { join } from 'node:path';
import { silentLog } from '@porchlight/hub/log';
import { createZigbeeRadio } from '@porchlight/hub/zigbee/create-zigbee-radio';
import { startCoordinator } from '../coordinator/coordinator';
import { openKeptHouse } from '../house/kept-house';
import { hubRecord } from '../records';
import { until } from '../until';

/**
 * Starts a hub that drives its house through zigbee-herdsman and the emulated coordinator, and resolves when its radio
 * is ready. zigbee-herdsman has global state, so a process can run only one such hub at a time.
 */
export async function startSampleHub(stack: Stack, dataDirectory: string): Promise<{ hub: VirtualHub; stop: () => Promise<void> }> {
  const { clock, db } = stack;
  const house = openKeptHouse(join(dataDirectory, 'house.json'), clock);
  const coordinator = await startCoordinator({
    house,
    memoryFile: join(dataDirectory, 'coordinator.json'),
  });
  const log = { ...silentLog, error: console.error };
  const radio = createZigbeeRadio({
    port: coordinator.path,
    adapter: 'zstack',
    dataDir: join(dataDirectory, 'zigbee'),
    clock,
    log,
  });
  const hub = await stack.startHub({
    house,
    radio,
    storeFile: join(dataDirectory, 'hub.db'),
  });
  await until('the sample hub\'s radio', async () => (await hubRecord(db, hub.id))?.radioReady);
  return {
    hub,
    async stop() {
      await stack.stopHub(hub);
      await coordinator.close();
    },
  };
}
