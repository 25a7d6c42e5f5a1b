import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Zcl } from 'zigbee-herdsman';
import { startRadioFixture } from './fixture';

let fixture;

const pollLatestValue = (device, attr) => expect.poll(() => fixture.getValues(device, attr).at(-1));

function cyclePower(device) {
  device.setPower(false);
  device.setPower(true);
}

beforeAll(async () => {
  fixture = await startRadioFixture();
});
afterAll(() => fixture.close());

describe('lights', () => {
  it('reads back every level from 1 to 100 unchanged', async () => {
    const [bulb] = await fixture.pairDevices('ikeaBulb');
    const levels = Array.from({ length: 100 }, (_, index) => index + 1);
    for (const level of levels) {
      await fixture.send(bulb, { on: true, level });
      await pollLatestValue(bulb, 'level').toBe(level);
    }
  });

  it.each([
    [1, 3],
    [100, 254],
  ])('lights a bulb at %i %% with raw level %i', async (level, rawLevel) => {
    const [bulb] = await fixture.pairDevices('ikeaBulb');
    await fixture.send(bulb, { on: true, level });
    expect(fixture.getSentFrames(bulb, 'moveToLevelWithOnOff')).toMatchObject([
      {
        payload: { level: rawLevel },
      },
    ]);
    expect(bulb.state.on).toBe(true);
  });

  it.each([
    [
      true,
      ['on', 'moveToColorTemp'],
    ],
    [
      false,
      ['moveToColorTemp', 'off'],
    ],
  ])('orders a change with on=%s as %j', async (on, expectedCommands) => {
    const [bulb] = await fixture.pairDevices('unlistedBulb');
    await fixture.send(bulb, { on, ctKelvin: 4000 });
    const frames = fixture.frames.filter(({ ieee, command }) => ieee === bulb.ieee && expectedCommands.includes(command));
    expect(frames.map(({ command }) => command)).toEqual(expectedCommands);
  });

  it('leaves a bulb off when only its colour temperature is set', async () => {
    const [bulb] = await fixture.pairDevices('light');
    await fixture.send(bulb, { ctKelvin: 2200 });
    expect(bulb.state.on).toBe(false);
  });

  it('reports an external change from white to a colour', async () => {
    const [bulb] = await fixture.pairDevices('hueBulb');
    bulb.set({ hue: 120, sat: 80 });
    await pollLatestValue(bulb, 'hue').toBe(120);
  });

  it('reports an external change from a colour to white, with no spurious hue', async () => {
    const [bulb] = await fixture.pairDevices('hueBulb');
    await fixture.send(bulb, {
      on: true,
      color: { hue: 120, sat: 80 },
    });
    bulb.set({ ctKelvin: 5000 });
    await pollLatestValue(bulb, 'ctKelvin').toBe(5000);
    expect(fixture.getValues(bulb, 'hue').filter(hue => hue !== 120)).toEqual([]);
  });

  it('polls a bulb that cannot report once a minute', async () => {
    const [bulb] = await fixture.pairDevices('silentBulb');
    bulb.set({ on: true, level: 12 });
    await fixture.clock.advance(60_000);
    await pollLatestValue(bulb, 'level').toBe(12);
  });

  it('blinks a bulb to identify it', async () => {
    const [bulb] = await fixture.pairDevices('light');
    await fixture.send(bulb, { identify: true });
    expect(bulb.blinks).toBe(1);
  });

  it('answers a firmware query with NO_IMAGE_AVAILABLE', async () => {
    const [bulb] = await fixture.pairDevices('light');
    fixture.coordinator.askForFirmware(bulb.ieee);
    await expect.poll(() => fixture.getSentFrames(bulb, 'queryNextImageResponse')).toMatchObject([
      {
        payload: { status: Zcl.Status.NO_IMAGE_AVAILABLE },
      },
    ]);
  });
});

describe('power cuts', () => {
  it.each([
    ['hueBulb', 'off'],
    ['hueBulb', 'previous'],
    ['ikeaBulb', 'off'],
    ['ikeaOutlet', 'on'],
  ])('sets the power-on behaviour of a %s to %s', async (kind, powerOn) => {
    const [device] = await fixture.pairDevices(kind);
    await fixture.send(device, { powerOn });
    expect(device.state.powerOn).toBe(powerOn);
  });

  it('rejects a power-on behaviour for a device without that setting', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    await expect(fixture.send(plug, { powerOn: 'off' })).rejects.toThrow('cannot do that');
  });

  it('reads the state of a bulb that announces itself', async () => {
    const [bulb] = await fixture.pairDevices('ikeaBulb');
    cyclePower(bulb);
    await pollLatestValue(bulb, 'on').toBe(true);
  });
});

describe('outlets', () => {
  it.each([
    ['watts', 1200],
    ['meterKwh', 3.25],
  ])('reports %s', async (attr, value) => {
    const [plug] = await fixture.pairDevices('outlet');
    plug.set({ [attr]: value });
    await pollLatestValue(plug, attr).toBe(value);
  });

  it('takes a report whose sequence number equals that of a recent read response', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    const { sequence } = fixture.getSentFrames(plug, 'read').findLast(({ cluster }) => cluster === 'haElectricalMeasurement');
    fixture.coordinator.setSequence(plug.ieee, sequence);
    plug.set({ watts: 60 });
    await fixture.waitUntilIdle(plug);
    expect(fixture.getValues(plug, 'watts').at(-1)).toBe(60);
  });

  it('passes a meter reset through', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    plug.set({ meterKwh: 50 });
    await pollLatestValue(plug, 'meterKwh').toBe(50);
    plug.set({ meterKwh: 0 });
    await pollLatestValue(plug, 'meterKwh').toBe(0);
  });

  it('reports the power of a double socket per endpoint', async () => {
    const [socket] = await fixture.pairDevices('doubleSocket');
    socket.set({ watts: 40 }, 2);
    await pollLatestValue({ ieee: socket.ieee, endpoint: 2 }, 'watts').toBe(40);
    expect(fixture.getValues({ ieee: socket.ieee, endpoint: 1 }, 'watts')).not.toContain(40);
  });
});

describe('sensors', () => {
  it.each([
    ['contact', 'contactOpen'],
    ['motion', 'motion'],
  ])('reports both states of a %s sensor', async (kind, attr) => {
    const [sensor] = await fixture.pairDevices(kind);
    sensor.set({ [attr]: true });
    sensor.set({ [attr]: false });
    await expect.poll(() => fixture.getValues(sensor, attr).slice(-2)).toEqual([true, false]);
  });

  it('reports every change from a sensor that reuses one sequence number', async () => {
    const [sensor] = await fixture.pairDevices('contact');
    const states = [true, false, true, false];
    for (const contactOpen of states) {
      fixture.coordinator.setSequence(sensor.ieee, 0);
      sensor.set({ contactOpen });
    }
    await expect.poll(() => fixture.getValues(sensor, 'contactOpen').slice(-4)).toEqual(states);
  });

  it('reports each pulse of a sensor that never clears', async () => {
    const [sensor] = await fixture.pairDevices('pulsingMotion');
    sensor.set({ motion: true });
    sensor.set({ motion: true });
    await expect.poll(() => fixture.getValues(sensor, 'motion')).toEqual([true, true]);
  });

  it('does not repeat the last motion value in a battery report', async () => {
    const [sensor] = await fixture.pairDevices('pulsingMotion');
    sensor.set({ motion: true });
    sensor.set({ battery: 40 });
    await pollLatestValue(sensor, 'battery').toBe(40);
    expect(fixture.getValues(sensor, 'motion')).toEqual([true]);
  });

  it('counts a check-in as activity', async () => {
    const [sensor] = await fixture.pairDevices('motion');
    fixture.events.heard.length = 0;
    sensor.checkIn();
    await expect.poll(() => fixture.events.heard).toContain(sensor.ieee);
  });
});

describe('remotes', () => {
  it.each(['remote', 'toggleRemote', 'hueRemote'])('reports each button of a %s once', async (kind) => {
    const [remote] = await fixture.pairDevices(kind);
    remote.model.presses.forEach(press => remote.press(press));
    await expect.poll(() => fixture.getValues(remote, 'press').filter(press => !press.endsWith('press_release'))).toEqual(remote.model.presses);
  });

  it('does not repeat the last press in a battery report', async () => {
    const [remote] = await fixture.pairDevices('hueRemote');
    remote.press('up_hold');
    remote.set({ battery: 40 });
    await pollLatestValue(remote, 'battery').toBe(40);
    expect(fixture.getValues(remote, 'press')).toEqual(['up_hold']);
  });

  it('treats a sequence number that wraps from 255 to 0 as a new frame', async () => {
    const [remote] = await fixture.pairDevices('toggleRemote');
    fixture.coordinator.setSequence(remote.ieee, 255);
    remote.press('toggle');
    remote.press('toggle');
    await expect.poll(() => fixture.getValues(remote, 'press')).toEqual(['toggle', 'toggle']);
  });
});
