import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildRemote, buildScene, toAddress, toIso } from './support/config';
import { startTestHome } from './support/test-home';

const SOLAR_NOON = '2027-01-15T11:50Z';

function enableNaturalLighting(home, light) {
  return home.updateConfig({
    naturalLights: [
      {
        ...toAddress(light),
        since: toIso(home.clock.now()),
      },
    ],
  });
}

async function startWithNaturalLighting({ kind = 'light', startTime = SOLAR_NOON, place } = {}) {
  const home = await startTestHome([kind, 'remote'], { startTime, place });
  const [light, remote] = home.devices;
  await home.updateConfig({
    remotes: [
      buildRemote(remote, [light]),
    ],
  });
  await home.sendSetting(light, 'level', 40);
  await enableNaturalLighting(home, light);
  return { home, light, remote };
}

async function activateScene({ home, light }, look) {
  const scene = buildScene([light], look);
  await home.updateConfig({
    scenes: [scene],
  });
  await home.sendCommand({ sceneId: scene.id });
}

describe('natural lighting', () => {
  it('sets 6500 K at solar noon', async () => {
    const { home, light } = await startWithNaturalLighting();
    expect(home.getReportedValue(light, 'ctKelvin')).toBe(6500);
  });

  it('updates every 10 min after a restart with no server', async () => {
    const { home } = await startWithNaturalLighting();
    await home.restartHub({ offline: true });
    home.clearRecordings();
    await home.advanceClock(25 * MINUTE);
    expect(home.sentChanges).toMatchObject([
      {
        change: { ctKelvin: 6300 },
        at: toIso('2027-01-15T12:00Z'),
      },
      {
        change: { ctKelvin: 6150 },
        at: toIso('2027-01-15T12:10Z'),
      },
    ]);
  });

  it.each(['2027-01-15T06:00Z', '2027-01-15T20:00Z'])('updates within a second of a clock step from %s to noon', async (startTime) => {
    const { home, light } = await startWithNaturalLighting({ startTime });
    await home.advanceClock(SECOND);
    await home.setClock(SOLAR_NOON);
    await home.advanceClock(SECOND);
    expect(home.getReports(light, 'ctKelvin').slice(-2)).toMatchObject([
      { value: 2200 },
      { value: 6500 },
    ]);
  });

  it.each(['2027-06-21', '2027-12-21'])('spans 6500 K to 2200 K in Tromsø on %s', async (date) => {
    const place = { timeZone: 'Europe/Oslo', lat: 69.65, lon: 18.96 };
    const { home, light } = await startWithNaturalLighting({ startTime: `${date}T10:44Z`, place });
    await home.setClock(`${date}T17:00Z`);
    expect(home.getReports(light, 'ctKelvin').slice(-2)).toMatchObject([
      { value: 6500 },
      { value: 2200 },
    ]);
  });

  it('leaves off a light whose "off" is reported only after an update', async () => {
    const { home, light } = await startWithNaturalLighting();
    await home.advanceClockTo('2027-01-15T12:09:59Z');
    light.setQuietly({ on: false });
    await home.advanceClock(3 * SECOND);
    expect(home.sentChanges.at(-1).change).toEqual({ ctKelvin: 6150 });
    expect(light.state.on).toBe(false);
  });

  it.each([
    [
      'by an onoff command',
      ({ home, light }) => home.sendSetting(light, 'onoff', true),
    ],
    [
      'by a level command',
      ({ home, light }) => home.sendSetting(light, 'level', 60),
    ],
    [
      'by a scene with no colour',
      setup => activateScene(setup, { level: 60 }),
    ],
    [
      'by a remote',
      ({ home, remote }) => home.pressButtons(remote, 'on'),
    ],
    [
      'manually',
      ({ home, light }) => home.setDeviceState(light, { on: true }),
    ],
    [
      'with its own default of 2700 K',
      ({ home, light }) => home.setDeviceState(light, { on: true, ctKelvin: 2700 }),
    ],
  ])('immediately sets 2200 K on a light that went off at noon and is switched on at 23:03 %s', async (_, switchOn) => {
    const { home, light, remote } = await startWithNaturalLighting();
    await home.sendSetting(light, 'onoff', false);
    await home.setClock('2027-01-15T22:03Z');
    await switchOn({ home, light, remote });
    expect(light.state).toMatchObject({ on: true, ctKelvin: 2200 });
  });

  it('corrects the colour temperature of a light after a power cut', async () => {
    const { home, light } = await startWithNaturalLighting();
    await home.advanceClock(20 * SECOND);
    light.setPower(false);
    light.setQuietly({ ctKelvin: 2700 });
    light.setPower(true);
    await home.flushMessages();
    expect(light.state.ctKelvin).toBe(6500);
  });
});

describe('natural lighting stays enabled', () => {
  it('for a bulb that reports 6494 K for 6500 K', async () => {
    const { home, light } = await startWithNaturalLighting();
    await home.advanceClock(MINUTE);
    await home.setDeviceState(light, { ctKelvin: 6494 });
    expect(home.getReportedValue(light, 'naturalLight')).toBe(true);
  });

  it('for a bulb whose declared range ends at 4000 K', async () => {
    const { home, light } = await startWithNaturalLighting({ kind: 'ikeaBulb' });
    await home.advanceClock(30 * MINUTE);
    expect(home.getReportedValue(light, 'ctKelvin')).toBe(4000);
    expect(home.getReportedValue(light, 'naturalLight')).toBe(true);
  });

  it('for a bulb that declares 6500 K and clamps to 4000 K', async () => {
    const home = await startTestHome(['light'], { startTime: SOLAR_NOON });
    const [light] = home.devices;
    light.model = {
      ...light.model,
      mireds: { min: 250, max: 454 },
    };
    await home.sendSetting(light, 'onoff', true);
    await enableNaturalLighting(home, light);
    await home.advanceClock(35 * MINUTE);
    await home.setDeviceState(light, { ctKelvin: 4000 });
    expect(home.getReportedValue(light, 'ctKelvin')).toBe(4000);
    expect(home.getReportedValue(light, 'naturalLight')).toBe(true);
  });
});

describe('a manual colour', () => {
  it.each([
    [
      'a ct command',
      ({ home, light }) => home.sendSetting(light, 'ct', 6500),
    ],
    [
      'a color command',
      ({ home, light }) => home.sendSetting(light, 'color', { hue: 0, sat: 100 }),
    ],
    [
      'a directly bound remote, as a white',
      ({ home, light }) => home.setDeviceState(light, { ctKelvin: 4000 }),
    ],
    [
      'a directly bound remote, as a hue',
      ({ home, light }) => home.setDeviceState(light, { hue: 120, sat: 90 }),
    ],
    [
      'a paired remote',
      ({ home, remote }) => home.pressButtons(remote, 'color_temperature_step_up'),
    ],
    [
      'a scene',
      setup => activateScene(setup, { ctKelvin: 3000 }),
    ],
  ])('from %s disables natural lighting', async (_, setColour) => {
    const { home, light, remote } = await startWithNaturalLighting();
    await setColour({ home, light, remote });
    expect(home.getReportedValue(light, 'naturalLight')).toBe(false);
  });

  it('persists across a restart and a configuration that still lists the light', async () => {
    const { home, light } = await startWithNaturalLighting();
    await home.sendSetting(light, 'ct', 3000);
    await home.restartHub();
    await home.updateConfig({ mode: 'away' });
    await home.advanceClock(20 * MINUTE);
    expect(light.state.ctKelvin).toBe(3000);
  });

  it('is replaced when natural lighting is enabled again', async () => {
    const { home, light } = await startWithNaturalLighting();
    await home.sendSetting(light, 'ct', 3000);
    await home.advanceClock(SECOND);
    await enableNaturalLighting(home, light);
    expect(light.state.ctKelvin).toBe(6500);
  });
});
