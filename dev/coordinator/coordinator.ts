// An emulated Z-Stack stick on a loopback port, with a virtual house in its range.
import type { AddressInfo } from 'node:net';
import type { AirOptions } from './air';
import type { Sniffer } from './sniffer';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createAir } from './air';
import { keepMemory, readMemory } from './memory';
import { firmwareQuery } from './nodes/general';
import { createSniffer } from './sniffer';
import { blankFlash } from './stick/flash';
import { createStick } from './stick/stick';

type CoordinatorOptions = AirOptions & {
  /** A free one by default. */
  port?: number;
  /** Keeps the stick's network and the nodes' bindings. The house keeps its own devices. */
  memoryFile?: string;
  /** Requests that zigbee-herdsman has under way at once: 16 for a CC2652, which is the default, and 2 for a CC2538. */
  slots?: 2 | 16;
};

export type Coordinator = {
  /** For zigbee-herdsman's `zstack` adapter. */
  path: string;
  watch: Sniffer['watch'];
  /** Cuts the host off, and every host after it until `plugIn`. */
  unplug: () => void;
  plugIn: () => void;
  /** Puts a stick fresh from the factory in this one's place. */
  swapForBlank: () => void;
  /** Sends the device's last news again under the same sequence numbers, as a mesh does when an acknowledgement is lost. */
  repeat: (ieee: string) => void;
  /** The number of the device's next frame of its own. */
  setSequence: (ieee: string, sequence: number) => void;
  /** Sends a battery device to sleep until it next has something to say. */
  sleep: (ieee: string) => void;
  /** The device joins again under a new short address, keeping its bindings. */
  rejoin: (ieee: string) => void;
  /** Sends a leave indication for the device, which keeps its network key and can `rejoin`. */
  announceLeave: (ieee: string) => void;
  /** The device asks whether there is new firmware for it. */
  askForFirmware: (ieee: string) => void;
  close: () => Promise<void>;
};

export async function startCoordinator({ port = 0, memoryFile, slots = 16, ...airOptions }: CoordinatorOptions): Promise<Coordinator> {
  const hasTables = slots === 16;
  const memory = (memoryFile
    ? readMemory(memoryFile)
    : undefined) ?? {
    flash: blankFlash(hasTables),
    nodes: {},
  };
  const sniffer = createSniffer();
  const air = createAir(airOptions, memory, sniffer);
  let stick = createStick(memory.flash, air);
  let plugged = true;

  // The port stays ours while the stick is out, so that nothing else can take it.
  const server = createServer({ noDelay: true }, host => plugged
    ? stick.attach(host)
    : host.resetAndDestroy());
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const stopKeeping = memoryFile
    ? keepMemory(memory, memoryFile)
    : undefined;

  function unplug(): void {
    plugged = false;
    stick.powerDown();
  }

  return {
    path: `tcp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    watch: sniffer.watch,
    unplug,
    plugIn() {
      plugged = true;
    },
    swapForBlank() {
      stick.powerDown();
      memory.flash = blankFlash(hasTables);
      stick = createStick(memory.flash, air);
      plugged = true;
    },
    repeat: ieee => air.node(ieee).repeat(),
    setSequence: (ieee, sequence) => air.node(ieee).setSequence(sequence),
    sleep: ieee => air.node(ieee).sleep.doze(),
    rejoin: air.rejoin,
    announceLeave: air.announceLeave,
    askForFirmware(ieee) {
      const { device, say } = air.node(ieee);
      say(device.endpoint, [
        firmwareQuery(device.model),
      ]);
    },
    async close() {
      unplug();
      air.close();
      stopKeeping?.();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
