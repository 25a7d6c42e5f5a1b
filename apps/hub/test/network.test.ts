import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildScene, buildTimer, toIso } from './support/config';
import { startTestHome } from './support/test-home';

async function startPairing(home) {
  home.server.socket.emit('pairing', {
    until: toIso(home.clock.now() + TIMINGS.pairing),
  });
  await home.flushMessages();
}

async function startPairingWithDevices(deviceCount) {
  const home = await startTestHome(Array.from({ length: deviceCount }).fill('contact'));
  await startPairing(home);
  return home;
}

describe('pairing', () => {
  it('lets devices join for 180 s', async () => {
    const home = await startPairingWithDevices(0);
    const light = home.house.add('light');
    await home.advanceClock(TIMINGS.pairing);
    home.house.add('outlet');
    await home.flushMessages();
    expect(home.getEntries('joined')).toMatchObject([
      {
        node: {
          ieee: light.ieee,
          endpoints: [
            { type: 'light' },
          ],
        },
      },
    ]);
  });

  it('reports an unsupported device', async () => {
    const home = await startPairingWithDevices(0);
    const lock = home.house.add('lock');
    await home.flushMessages();
    expect(home.server.pairingNews.at(-1)).toMatchObject({ ieee: lock.ieee, status: 'unsupported' });
  });

  it.each([
    ['light', 100],
    ['doubleSocket', 99],
  ])('rejects a %s when the hub has %i devices', async (kind, deviceCount) => {
    const home = await startPairingWithDevices(deviceCount);
    const device = home.house.add(kind);
    await home.flushMessages();
    expect(home.server.pairingNews.at(-1)).toMatchObject({ ieee: device.ieee, status: 'full' });
    expect(device.network).toBe('alone');
  });

  it('lets a known device rejoin a full hub', async () => {
    const home = await startPairingWithDevices(LIMITS.devicesPerHub);
    home.devices[0].reset();
    await home.flushMessages();
    expect(home.devices[0].network).toBe('joined');
  });

  it('keeps the scene and timer of a light that is reset and rejoins', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    const scene = buildScene([light], { level: 15 });
    await home.updateConfig({
      scenes: [scene],
      timers: [
        buildTimer({ time: '13:02', scene }),
      ],
    });
    light.reset();
    await startPairing(home);
    await home.advanceClock(2 * MINUTE);
    expect(light.state).toMatchObject({ on: true, level: 15 });
  });
});

describe('a configuration with a new homeId', () => {
  it('makes the hub report its devices and their state', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    await home.sendSetting(light, 'level', 35);
    home.clearRecordings();
    await home.updateConfig({
      homeId: randomUUID(),
    });
    expect(home.getEntries('joined')).toMatchObject([
      {
        node: { ieee: light.ieee },
      },
    ]);
    expect(home.getReportedValue(light, 'level')).toBe(35);
  });
});

describe('a removal', () => {
  it('waits for an unplugged coordinator, across a restart', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    home.radio.setPlugged(false);
    home.clearRecordings();
    await home.updateConfig({
      removals: [light.ieee],
    });
    await home.restartHub();
    home.radio.setPlugged(true);
    await home.flushMessages();
    expect(light.network).toBe('alone');
    expect(home.server.entries).toEqual([
      { type: 'removed', ieee: light.ieee },
    ]);
  });

  it('is not repeated after a restart on a device that was paired again', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    await home.updateConfig({
      removals: [light.ieee],
    });
    light.reset();
    await startPairing(home);
    await home.restartHub();
    expect(light.network).toBe('joined');
  });
});
