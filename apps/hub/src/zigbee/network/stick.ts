import type { AdapterTypes, Models } from 'zigbee-herdsman';
import { existsSync } from 'node:fs';
import { Controller } from 'zigbee-herdsman';
import { prepareFiles } from './files';

export type StickOptions = {
  /** A serial path or `tcp://host:port`. Without one, herdsman looks for a USB stick that it knows. */
  port?: string;
  adapter?: AdapterTypes.Adapter;
  dataDir: string;
};

export type Stick = {
  controller: Controller;
  /** Where devices send their reports. */
  coordinator: Models.Endpoint;
  /** How many requests herdsman lets this stick have under way. */
  slotCount: number;
};

function slotCountOf(firmware: string): number {
  if (/^(?:ZStack3x0|EmberZNet)/i.test(firmware))
    return 16;
  return /^(?:ZStack|ZiGate)/i.test(firmware)
    ? 2
    : 8;
}

/** When starting or stopping fails, herdsman keeps the port open and locked, and has no public way to free it. */
async function freePort(controller: Controller): Promise<void> {
  const adapter = Reflect.get(controller, 'adapter') as { stop: () => Promise<void> } | undefined;
  await adapter?.stop();
}

export async function stopStick(controller: Controller): Promise<void> {
  try {
    await controller.stop();
  }
  catch (error) {
    await freePort(controller);
    throw error;
  }
}

export async function startStick({ port, adapter, dataDir }: StickOptions, mayJoin: (ieeeAddr: string) => boolean): Promise<Stick> {
  const files = prepareFiles(dataDir);
  const controller: Controller = new Controller({
    ...files,
    transport: { path: port, adapter },
    adapter: { disableLED: false },
    acceptJoiningDeviceHandler: async ieeeAddr => mayJoin(ieeeAddr) || Boolean(controller.getDeviceByIeeeAddr(ieeeAddr)),
  });
  try {
    if (await controller.start() === 'reset' && existsSync(files.databaseBackupPath)) {
      await controller.stop();
      throw new Error('The stick was blank and had no backup. Its network has been formed again, and its devices are put back at the next try');
    }
    const coordinator = controller.getDevicesByType('Coordinator')[0]?.getEndpoint(1);
    if (!coordinator)
      throw new Error('The stick has no endpoint for devices to report to');
    return {
      controller,
      coordinator,
      slotCount: slotCountOf((await controller.getCoordinatorVersion()).type),
    };
  }
  catch (error) {
    await freePort(controller);
    throw error;
  }
}
