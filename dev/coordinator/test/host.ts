// A bare host on unmodified zigbee-herdsman and its converters, so that the emulator is tried without our hub.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Controller, setLogger } from 'zigbee-herdsman';
import { findByDevice, setLogger as setConvertersLogger } from 'zigbee-herdsman-converters';

const quiet = {
  debug() {},
  info() {},
  warning() {},
  error() {},
};
setLogger(quiet);
setConvertersLogger(quiet);

export function createHost() {
  const folder = mkdtempSync(join(tmpdir(), 'porchlight-coordinator-'));
  const definitions = new Map();
  const host = {
    folder,
    controller: undefined,
    /** By IEEE address: `true`, or why the interview or the catalogue's set-up failed. */
    configured: new Map(),
    /** What the converters made of each frame. */
    heard: [],
    events: [],
    definitionOf: ({ ieee }) => definitions.get(ieee),
    deviceOf: ({ ieee }) => host.controller.getDeviceByIeeeAddr(`0x${ieee}`),
    endpointOf: (device, id = device.endpoint) => host.deviceOf(device).getEndpoint(id),
    ownEndpoint: () => host.controller.getDevicesByType('Coordinator')[0].getEndpoint(1),
    heardFrom: ({ ieee }) => host.heard.filter(frame => frame.ieee === ieee).map(({ values }) => values),
    start,
    set,
    async close() {
      await host.controller.stop();
      rmSync(folder, { recursive: true });
    },
  };

  async function configure({ status, device }) {
    const ieee = device.ieeeAddr.slice(2);
    if (status === 'failed')
      host.configured.set(ieee, 'The interview failed');
    if (status !== 'successful')
      return;
    const definition = await findByDevice(device, true);
    definitions.set(ieee, definition);
    await definition.onEvent?.({
      type: 'start',
      data: {
        device,
        state: {},
        options: {},
        deviceExposesChanged() {},
      },
    });
    host.configured.set(ieee, await Promise.resolve(definition.configure?.(device, host.ownEndpoint(), definition)).then(() => true, String));
  }

  async function convert(message) {
    const ieee = message.device.ieeeAddr.slice(2);
    const definition = definitions.get(ieee);
    const meta = {
      state: {},
      device: message.device,
      deviceExposesChanged() {},
    };
    const values = Object.assign({}, ...await Promise.all((definition?.fromZigbee ?? [])
      .filter(({ cluster, type }) => cluster === message.cluster && [type].flat().includes(message.type))
      .map(converter => converter.convert(definition, message, () => {}, {}, meta))));
    if (Object.keys(values).length)
      host.heard.push({ ieee, values });
  }

  function start(path) {
    host.controller = new Controller({
      network: {
        panID: 0x4A21,
        extendedPanID: [8, 7, 6, 5, 4, 3, 2, 1],
        channelList: [15],
        networkKey: Array.from({ length: 16 }, (_, index) => index * 7),
      },
      transport: { path, adapter: 'zstack' },
      adapter: { disableLED: false },
      databasePath: join(folder, 'database.db'),
      databaseBackupPath: join(folder, 'database.db.backup'),
      backupPath: join(folder, 'backup.json'),
      acceptJoiningDeviceHandler: async () => true,
    });
    host.controller.on('deviceInterview', configure).on('message', convert);
    for (const name of ['deviceAnnounce', 'deviceLeave', 'deviceNetworkAddressChanged'])
      host.controller.on(name, ({ device, ieeeAddr = device.ieeeAddr }) => host.events.push(`${name} ${ieeeAddr.slice(2)}`));
    return host.controller.start();
  }

  function set(device, message) {
    const [[key, value]] = Object.entries(message);
    const mapped = host.definitionOf(device);
    const meta = {
      message,
      mapped,
      device: host.deviceOf(device),
      options: {},
      state: {},
      publish() {},
    };
    return mapped.toZigbee.find(converter => converter.key?.includes(key)).convertSet(host.endpointOf(device), key, value, meta);
  }

  return host;
}
