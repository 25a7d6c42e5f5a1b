import { MINUTE } from '@porchlight/contract/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { Zcl } from 'zigbee-herdsman';
import { createSettableClock } from '../../clock';
import { createHouse } from '../../house/house';
import { KINDS, MODELS } from '../../house/models';
import { startCoordinator } from '../coordinator';
import { createHost } from './host';

const clock = createSettableClock({ frozen: true });
const house = createHouse(clock);
const devices = Object.fromEntries(KINDS.map(kind => [
  kind,
  house.add(kind),
]));
const host = createHost();
const frames = [];
const impatient = { timeout: 50, disableRecovery: true };
let stick;

const heard = (device, values) => expect.poll(() => host.heardFrom(device)).toContainEqual(expect.objectContaining(values));
/** Frames keep their order, so whatever was on its way has arrived by the time this is answered. */
const settled = () => host.endpointOf(devices.ikeaOutlet).read('genBasic', ['zclVersion']);

async function pair(kind) {
  const device = house.add(kind);
  await host.controller.permitJoin(60);
  await expect.poll(() => host.configured.get(device.ieee)).toBe(true);
  return device;
}

beforeAll(async () => {
  stick = await startCoordinator({ house });
  stick.watch(frame => frames.push(frame));
  await host.start(stick.path);
  await host.controller.permitJoin(60);
  await vi.waitUntil(() => host.configured.size === KINDS.length, { timeout: 60_000 });
});

beforeEach(() => {
  host.heard.length = 0;
  frames.length = 0;
});

afterAll(async () => {
  await host.close();
  await stick.close();
  house.close();
});

describe('pairing', () => {
  it.each(KINDS)('the catalogue knows the %s and sets it up', (kind) => {
    expect(host.definitionOf(devices[kind]).model).toBe(MODELS[kind].model);
    expect(host.definitionOf(devices[kind]).generated ?? false).toBe(kind === 'unlistedBulb');
    expect(host.configured.get(devices[kind].ieee)).toBe(true);
  });

  it('admits nobody once the network has closed', async () => {
    await host.controller.permitJoin(0);
    const late = house.add('light');
    await settled();
    expect(host.deviceOf(late)).toBeUndefined();
    await host.controller.permitJoin(60);
    await expect.poll(() => host.configured.get(late.ieee)).toBe(true);
  });

  it('lets a device that was reset leave and join again', async () => {
    const lamp = await pair('ikeaBulb');
    host.configured.delete(lamp.ieee);
    lamp.reset();
    await expect.poll(() => host.configured.get(lamp.ieee)).toBe(true);
    expect(host.events).toContain(`deviceLeave ${lamp.ieee}`);
    await host.set(lamp, { state: 'ON' });
    expect(lamp.state.on).toBe(true);
  });

  it('keeps a removed device off the open network', async () => {
    const lamp = await pair('light');
    await host.deviceOf(lamp).removeFromNetwork();
    await host.controller.permitJoin(60);
    expect(lamp.network).toBe('alone');
    expect(host.deviceOf(lamp)).toBeUndefined();
  });

  it('keeps the bindings of a device that rejoins under a new address', async () => {
    const plug = await pair('ikeaOutlet');
    const address = host.deviceOf(plug).networkAddress;
    stick.rejoin(plug.ieee);
    await expect.poll(() => host.deviceOf(plug).networkAddress).not.toBe(address);
    plug.set({ on: true });
    await heard(plug, { state: 'ON' });
  });
});

describe('lights', () => {
  it.each(['ikeaBulb', 'hueBulb', 'unlistedBulb'])('dims the %s, and shows the frame', async (kind) => {
    const lamp = devices[kind];
    await host.set(lamp, { brightness: 203 });
    expect(lamp.state).toMatchObject({ on: true, level: 80 });
    expect(frames.find(frame => frame.command === 'moveToLevelWithOnOff'))
      .toMatchObject({
        direction: 'sent',
        ieee: lamp.ieee,
        endpoint: lamp.endpoint,
        cluster: 'genLevelCtrl',
        payload: { level: 203 },
      });
  });

  it('shows a colour or a white, and says which', async () => {
    const { light } = devices;
    const mode = async () => (await host.endpointOf(light).read('lightingColorCtrl', ['colorMode'])).colorMode;
    light.set({ on: true });
    await host.set(light, {
      color: { hue: 120, saturation: 50 },
    });
    expect(light.state).toMatchObject({ hue: 120, sat: 50, ctKelvin: null });
    expect(await mode()).toBe(0);
    await host.set(light, { color_temp: 250 });
    expect(light.state).toMatchObject({ hue: null, ctKelvin: 4000 });
    expect(await mode()).toBe(2);
  });

  it('takes colour only as xy on an xy bulb, and gives back the same point', async () => {
    const { xyBulb } = devices;
    const endpoint = host.endpointOf(xyBulb);
    xyBulb.set({ on: true });
    expect(await endpoint.command('lightingColorCtrl', 'moveToHueAndSaturation', { hue: 0, saturation: 254, transtime: 0 }))
      .toMatchObject({ statusCode: Zcl.Status.UNSUP_COMMAND });
    await endpoint.command('lightingColorCtrl', 'moveToColor', { colorx: 45914, colory: 19615, transtime: 0 });
    expect(xyBulb.state).toMatchObject({ hue: 0, sat: 100 });
    expect(await endpoint.read('lightingColorCtrl', ['colorMode', 'currentX'])).toEqual({ colorMode: 1, currentX: 45914 });
  });

  it('stops at the end of a narrow range of whites', async () => {
    const endpoint = host.endpointOf(devices.narrowBulb);
    devices.narrowBulb.set({ on: true });
    await endpoint.command('lightingColorCtrl', 'moveToColorTemp', { colortemp: 454, transtime: 0 });
    expect(await endpoint.read('lightingColorCtrl', ['colorTemperature'])).toEqual({ colorTemperature: 370 });
  });

  it('ignores a white while off, unless told to execute it', async () => {
    const { hueBulb } = devices;
    const warm = options => host.endpointOf(hueBulb).command('lightingColorCtrl', 'moveToColorTemp', { colortemp: 400, transtime: 0, ...options });
    hueBulb.set({ on: false, ctKelvin: 4000 });
    await warm();
    expect(hueBulb.state.ctKelvin).toBe(4000);
    await warm({ optionsMask: 1, optionsOverride: 1 });
    expect(hueBulb.state).toMatchObject({ on: false, ctKelvin: 2500 });
  });

  it('acknowledges and ignores a command during a fade', async () => {
    const { fadeDeafBulb } = devices;
    const cool = () => host.endpointOf(fadeDeafBulb).command('lightingColorCtrl', 'moveToColorTemp', { colortemp: 250, transtime: 0 });
    await host.set(fadeDeafBulb, { brightness: 254, transition: 0.4 });
    await cool();
    expect(fadeDeafBulb.state.ctKelvin).not.toBe(4000);
    await clock.advance(400);
    await cool();
    expect(fadeDeafBulb.state.ctKelvin).toBe(4000);
  });

  it('reports only when both bound and configured, and never from a bulb that cannot', async () => {
    const reporting = [
      {
        attribute: 'onOff',
        minimumReportInterval: 0,
        maximumReportInterval: 3600,
        reportableChange: 0,
      },
    ];
    const lamp = await pair('narrowBulb');
    await host.endpointOf(lamp).configureReporting('genOnOff', reporting);
    host.heard.length = 0;
    lamp.set({ on: true });
    await host.endpointOf(lamp).bind('genOnOff', host.ownEndpoint());
    lamp.set({ on: false });
    await expect.poll(() => host.heardFrom(lamp)).toEqual([
      { state: 'OFF' },
    ]);
    await expect(host.endpointOf(devices.silentBulb).configureReporting('genOnOff', reporting)).rejects.toThrow('UNREPORTABLE_ATTRIBUTE');
  });

  it('is silent without power, then announces itself and starts as it was told to', async () => {
    const { ikeaBulb } = devices;
    await host.set(ikeaBulb, { power_on_behavior: 'off' });
    ikeaBulb.set({ on: true });
    ikeaBulb.setPower(false);
    await expect(host.endpointOf(ikeaBulb).read('genOnOff', ['onOff'], impatient)).rejects.toThrow(/timeout/i);
    host.events.length = 0;
    ikeaBulb.setPower(true);
    await expect.poll(() => host.events).toContain(`deviceAnnounce ${ikeaBulb.ieee}`);
    expect(await host.endpointOf(ikeaBulb).read('genOnOff', ['onOff'])).toEqual({ onOff: 0 });
  });

  it('blinks to identify itself', async () => {
    await host.endpointOf(devices.light).command('genIdentify', 'identify', { identifytime: 3 });
    expect(devices.light.blinks).toBe(1);
  });

  it('drops or delays commands as the house\'s faults say', async () => {
    const { silentBulb } = devices;
    const switchOn = () => expect(host.endpointOf(silentBulb).command('genOnOff', 'on', {}, impatient)).rejects.toThrow(/timeout/i);
    house.faults.drop = true;
    await switchOn();
    await settled();
    Object.assign(house.faults, { drop: false, delayMs: 2000 });
    await switchOn();
    await settled();
    house.faults.delayMs = 0;
    expect(silentBulb.state.on).toBe(false);
    await clock.advance(2000);
    expect(silentBulb.state.on).toBe(true);
  });
});

describe('outlets', () => {
  it('reports watts and the meter in the catalogue\'s units', async () => {
    const { outlet } = devices;
    outlet.plugIn(1500);
    await host.set(outlet, { state: 'ON' });
    outlet.set({ meterKwh: 120.05 });
    await heard(outlet, { power: 1500 });
    await heard(outlet, {
      energy: expect.closeTo(120.05),
    });
  });

  it('switches and measures each half of a double socket by itself', async () => {
    const { doubleSocket } = devices;
    doubleSocket.plugIn(60, 2);
    await host.endpointOf(doubleSocket, 2).command('genOnOff', 'on', {});
    expect([1, 2].map(endpoint => doubleSocket.stateOf(endpoint).on)).toEqual([false, true]);
    await heard(doubleSocket, { state_right: 'ON' });
    await heard(doubleSocket, { power_right: 60 });
  });
});

describe('battery devices', () => {
  it('clears a holding motion sensor, and never a pulsing one', async () => {
    for (const motion of [true, false, true]) {
      devices.motion.set({ motion });
      devices.pulsingMotion.set({ motion });
    }
    const seen = device => expect.poll(() => host.heardFrom(device).map(({ occupancy }) => occupancy));
    await seen(devices.motion).toEqual([true, false, true]);
    await seen(devices.pulsingMotion).toEqual([true, true]);
  });

  it('holds a request for a sleeping door sensor until the door opens', async () => {
    const { contact } = devices;
    stick.sleep(contact.ieee);
    const answer = host.endpointOf(contact).read('ssIasZone', ['zoneStatus'], { sendPolicy: 'immediate' });
    await expect.poll(() => frames.some(frame => frame.ieee === contact.ieee)).toBe(true);
    contact.set({ contactOpen: true });
    expect(await answer).toEqual({ zoneStatus: 1 });
    await heard(contact, { contact: false });
  });

  it.each(['remote', 'toggleRemote', 'hueRemote'])('sends each button of the %s as the catalogue expects it', async (kind) => {
    const remote = devices[kind];
    remote.model.presses.forEach(action => remote.press(action));
    await expect.poll(() => host.heardFrom(remote).map(({ action }) => action).filter(action => !action.endsWith('press_release')))
      .toEqual(remote.model.presses);
  });

  it('repeats a press under its sequence number, and wraps after 255', async () => {
    const { toggleRemote } = devices;
    stick.setSequence(toggleRemote.ieee, 255);
    toggleRemote.press('toggle');
    stick.repeat(toggleRemote.ieee);
    toggleRemote.press('toggle');
    await expect.poll(() => frames.filter(frame => frame.command === 'toggle').map(frame => frame.sequence)).toEqual([255, 255, 0]);
  });

  it('asks for firmware', async () => {
    stick.askForFirmware(devices.remote.ieee);
    await expect.poll(() => frames.map(frame => frame.command)).toContain('queryNextImageRequest');
  });

  it('checks in with its battery', async () => {
    const sleepers = [
      'contact',
      'motion',
      'pulsingMotion',
      'remote',
      'hueRemote',
    ].map(kind => devices[kind]);
    sleepers.forEach(device => device.setQuietly({ battery: 40 }));
    await clock.advance(55 * MINUTE);
    for (const device of sleepers)
      await heard(device, { battery: 40 });
    await expect.poll(() => frames.map(frame => frame.command)).toContain('checkinRsp');
  });
});
