// A Radio that reaches the virtual house directly, with no Zigbee in between.
import type { Radio, RadioListener } from '@porchlight/hub/radio';
import type { TrueState, VirtualDevice } from './device';
import type { House } from './house';
import { SECOND } from '@porchlight/contract/limits';
import { nodeOf } from './radio-node';
import { readingsOf } from './readings';

export type VirtualRadio = Radio & {
  /** Pulls the stick out, or puts it back. */
  setPlugged: (plugged: boolean) => void;
};

export function createVirtualRadio(house: House): VirtualRadio {
  const { clock, devices, events, faults } = house;
  const waits = new Set<() => void>();
  let listener: RadioListener | undefined;
  let plugged = true;
  let openUntil = 0;

  const members = (): VirtualDevice[] => [
    ...devices.values(),
  ].filter(device => device.network === 'joined');
  const inReach = (device: VirtualDevice): boolean => plugged && device.powered && device.network === 'joined';

  function wait(duration: number): Promise<void> {
    return new Promise((resolve) => {
      const cancel = clock.after(duration, end);
      function end(): void {
        cancel();
        waits.delete(end);
        resolve();
      }
      waits.add(end);
    });
  }

  function tell(device: VirtualDevice, endpoint: number, state: TrueState): void {
    if (!inReach(device))
      return;
    listener?.heard(device.ieee);
    listener?.readings({ ieee: device.ieee, endpoint }, readingsOf(state));
  }

  function readBack(device: VirtualDevice): void {
    for (const endpoint of device.model.endpoints) {
      // An empty outlet leaves its measurements to whatever is replayed for it.
      const measurements = device.loadOn(endpoint) > 0
        ? {}
        : { watts: undefined, meterKwh: undefined };
      tell(device, endpoint, {
        ...device.stateOf(endpoint),
        ...measurements,
      });
    }
  }

  function admit(device: VirtualDevice): void {
    if (!listener || !plugged || clock.now() >= openUntil || !device.powered || device.network !== 'pairing')
      return;
    const { ieee } = device;
    const node = nodeOf(device);
    device.network = node ? 'joined' : 'alone';
    listener.pairing({ ieee, status: 'joining', product: null });
    if (node)
      listener.joined(node);
    else
      listener.pairing({ ieee, status: 'unsupported', product: device.model.product });
    readBack(device);
  }

  function comeUp(): void {
    listener?.ready(members().flatMap(device => nodeOf(device) ?? []));
    members().filter(device => !device.model.sleeps).forEach(readBack);
  }

  function needStick(): void {
    if (!plugged)
      throw new Error('The Zigbee stick is unplugged');
  }

  events.on('pairing', admit);
  events.on('power', (device) => {
    if (inReach(device))
      listener?.powered(device.ieee);
    readBack(device);
  });
  events.on('reset', device => plugged && listener?.left(device.ieee));
  events.on('change', (device, endpoint, patch) => {
    if (!device.model.silent && !(device.model.pulses && patch.motion === false))
      tell(device, endpoint, patch);
  });
  events.on('press', (device, value) => {
    if (!inReach(device))
      return;
    listener?.heard(device.ieee);
    listener?.readings({ ieee: device.ieee, endpoint: device.endpoint }, [
      { attr: 'press', value },
    ]);
  });

  return {
    start(newListener) {
      listener = newListener;
      queueMicrotask(() => plugged && comeUp());
    },
    async stop() {
      listener = undefined;
      waits.forEach(end => end());
    },
    setPlugged(now) {
      plugged = now;
      if (plugged)
        comeUp();
      else
        listener?.lost();
    },
    async permitJoin(seconds) {
      needStick();
      openUntil = seconds > 0
        ? clock.now() + seconds * SECOND
        : 0;
      devices.forEach(admit);
    },
    async send({ ieee, endpoint }, { color, identify, ...rest }, { within }) {
      needStick();
      const deadline = clock.now() + within;
      const { drop, delayMs } = faults;
      await (delayMs > 0 && wait(Math.min(delayMs, within)));
      const device = devices.get(ieee);
      if (!listener || !device || !inReach(device) || drop || (delayMs > 0 && clock.now() >= deadline)) {
        // Silence takes as long as the caller is prepared to wait.
        await (listener && wait(deadline - clock.now()));
        throw new Error(`${ieee} did not answer`);
      }
      if (identify)
        device.blinks++;
      const wanted = Object.fromEntries(Object.entries({
        ...rest,
        ...color,
      }).filter(([, value]) => value !== undefined));
      device.set(wanted, endpoint);
      listener.heard(ieee);
    },
    async ping(ieee) {
      const device = devices.get(ieee);
      const answers = device !== undefined && inReach(device);
      if (answers)
        readBack(device);
      return answers;
    },
    async remove(ieee) {
      needStick();
      const device = devices.get(ieee);
      if (device?.network === 'joined')
        device.network = 'alone';
    },
    async forget() {
      openUntil = 0;
      members().forEach(device => device.network = 'alone');
    },
  };
}
