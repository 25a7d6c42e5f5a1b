import { KINDS, MODELS } from '@porchlight/dev/house/models';
import { nodeOf as getExpectedNode } from '@porchlight/dev/house/radio-node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startRadioFixture } from './fixture';

const SUPPORTED_KINDS = KINDS.filter(kind => MODELS[kind].type !== 'lock');
let fixture;

beforeAll(async () => {
  fixture = await startRadioFixture();
});
afterAll(() => fixture.close());

describe('interview', () => {
  let devices;
  beforeAll(async () => {
    devices = Object.fromEntries((await fixture.pairDevices(...SUPPORTED_KINDS)).map(device => [device.kind, device]));
  });

  it.each(SUPPORTED_KINDS)('derives the type and capabilities of a %s', (kind) => {
    const { sleeps, pulses, endpoints } = getExpectedNode(devices[kind]);
    const expectedEndpoints = endpoints.map(({ endpoint, type, capabilities, powerOnChoices, ctRange }) => {
      const expectedRange = ctRange && {
        min: expect.closeTo(ctRange.min, -1),
        max: expect.closeTo(ctRange.max, -1),
      };
      return {
        endpoint,
        type,
        capabilities,
        powerOnChoices,
        ctRange: expectedRange,
      };
    });
    expect(fixture.getJoins(devices[kind])).toMatchObject([
      { sleeps, pulses, endpoints: expectedEndpoints },
    ]);
  });

  it.each([
    ['hueBulb', 'on', false],
    ['hueBulb', 'level', 100],
    ['hueBulb', 'ctKelvin', 3125],
    ['hueBulb', 'powerOn', 'on'],
    ['outlet', 'meterKwh', 0],
    ['contact', 'battery', 100],
    ['contact', 'contactOpen', false],
  ])('reads a new %s\'s initial %s', (kind, attr, expected) => {
    expect(fixture.getValues(devices[kind], attr).at(-1)).toBe(expected);
  });

  it('logs no warning', () => {
    expect(fixture.warnings).toEqual([]);
  });
});

describe('permitJoin', () => {
  it('leaves the network open after a close that is immediately followed by an open', async () => {
    await Promise.all([
      fixture.radio.permitJoin(0),
      fixture.radio.permitJoin(180),
    ]);
    const plug = fixture.house.add('ikeaOutlet');
    await expect.poll(() => fixture.getJoins(plug)).toHaveLength(1);
  });

  it('accepts a device that joins while the network is closing', async () => {
    await fixture.radio.permitJoin(180);
    const closing = fixture.radio.permitJoin(0);
    const plug = fixture.house.add('ikeaOutlet');
    await closing;
    await expect.poll(() => fixture.getJoins(plug)).toHaveLength(1);
  });
});

describe('generated definitions', () => {
  it('controls a standard bulb that the catalogue does not list', async () => {
    const [bulb] = await fixture.pairDevices('unlistedBulb');
    await fixture.send(bulb, { on: true, level: 30, ctKelvin: 4000 });
    expect(bulb.state).toMatchObject({ on: true, level: 30, ctKelvin: 4000 });
  });

  it('strips NUL padding from the product name', async () => {
    MODELS.paddedName = { ...MODELS.light, manufacturerName: 'Acme', modelId: 'Colour bulb\0\0' };
    const [bulb] = await fixture.pairDevices('paddedName');
    expect(fixture.getJoins(bulb)).toMatchObject([
      { product: 'Acme Colour bulb' },
    ]);
  });

  it.each([
    ['outlet', 'watts', 60],
    ['motion', 'motion', true],
    ['contact', 'contactOpen', true],
  ])('receives reports from an unlisted %s', async (type, attr, value) => {
    MODELS.unlisted = { ...MODELS[type], manufacturerName: 'Acme', modelId: `Standard ${type}` };
    const [device] = await fixture.pairDevices('unlisted');
    device.set({ [attr]: value });
    await expect.poll(() => fixture.getValues(device, attr).at(-1)).toBe(value);
  });
});

describe('unsupported kinds', () => {
  async function pairLock() {
    const lock = fixture.house.add('lock');
    await fixture.permitJoinUntil(() => fixture.events.pairing.some(({ ieee, status }) => ieee === lock.ieee && status !== 'joining'));
    return lock;
  }

  it('reports a lock as unsupported instead of joined', async () => {
    const lock = await pairLock();
    expect(fixture.events.pairing.at(-1)).toEqual({ ieee: lock.ieee, status: 'unsupported', product: 'Yale Assure lock' });
    expect(fixture.getJoins(lock)).toEqual([]);
  });

  it('removes a lock from the network when pairing ends', async () => {
    const lock = await pairLock();
    await expect.poll(() => lock.network).toBe('alone');
  });
});

describe('leave and rejoin', () => {
  it('reports a device that leaves', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    fixture.coordinator.announceLeave(plug.ieee);
    await expect.poll(() => fixture.events.left).toContain(plug.ieee);
  });

  it('accepts a device that left and rejoins while pairing is closed', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    fixture.coordinator.announceLeave(plug.ieee);
    fixture.coordinator.rejoin(plug.ieee);
    await expect.poll(() => fixture.getJoins(plug)).toHaveLength(2);
  });

  it('follows a device to its new network address', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    fixture.coordinator.rejoin(plug.ieee);
    await expect.poll(() => fixture.events.powered).toContain(plug.ieee);
    await fixture.send(plug, { on: true });
    expect(plug.state.on).toBe(true);
  });

  it.each([
    ['contact', 'contactOpen'],
    ['ikeaBulb', 'on'],
  ])('reconfigures a %s that was reset without a leave indication', async (kind, attr) => {
    const [device] = await fixture.pairDevices(kind);
    device.setPower(false);
    device.reset();
    device.setPower(true);
    await fixture.permitJoinUntil(() => fixture.getJoins(device).length === 2);
    await fixture.waitUntilIdle(device);
    const expected = !device.state[attr];
    device.set({ [attr]: expected });
    await expect.poll(() => fixture.getValues(device, attr).at(-1)).toBe(expected);
  });
});

describe('removal', () => {
  it('removes a device from the network', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    await fixture.radio.remove(plug.ieee);
    await expect.poll(() => plug.network).toBe('alone');
  });

  it('resolves for an unknown address', async () => {
    await expect(fixture.radio.remove('ffffffffffffff00')).resolves.toBeUndefined();
  });

  it('removes a sleeping sensor when it wakes', async () => {
    const [sensor] = await fixture.pairDevices('motion');
    fixture.coordinator.sleep(sensor.ieee);
    await fixture.radio.remove(sensor.ieee);
    sensor.checkIn();
    await expect.poll(() => sensor.network).toBe('alone');
  });

  it('removes an unpowered device when its power returns, also after a restart', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    plug.setPower(false);
    await fixture.radio.remove(plug.ieee);
    await fixture.restartRadio();
    expect((await fixture.waitUntilReady()).map(({ ieee }) => ieee)).not.toContain(plug.ieee);
    plug.setPower(true);
    await expect.poll(() => plug.network).toBe('alone');
  });
});
