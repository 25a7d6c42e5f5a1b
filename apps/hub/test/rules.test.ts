import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildRule, buildScene, toAddress, toIso } from './support/config';
import { startTestHome } from './support/test-home';

async function startWithRule(sensorKind, fields, startTime) {
  const home = await startTestHome([sensorKind, 'light'], { startTime });
  const [sensor, light] = home.devices;
  const rule = buildRule(sensor, {
    targets: [light],
    ...fields,
  });
  await home.updateConfig({
    rules: [rule],
  });
  return { home, sensor, light, rule };
}

/** Each sent change as `on HH:MM:SS` or `off HH:MM:SS`, in UTC. */
const getSwitchLog = home => home.sentChanges.map(({ change, at }) => `${change.on ? 'on' : 'off'} ${at.slice(11, 19)}`);

async function triggerMotion(home, sensor) {
  await home.setDeviceState(sensor, { motion: true });
  await home.setDeviceState(sensor, { motion: false });
}

describe('a rule', () => {
  it('calls the radio synchronously from the sensor frame', async () => {
    const { home, sensor, light } = await startWithRule('contact', { event: 'open' });
    sensor.set({ contactOpen: true });
    expect(home.sentChanges).toMatchObject([
      {
        ieee: light.ieee,
        change: { on: true },
      },
    ]);
  });

  it('records a firing that names its cause', async () => {
    const { home, sensor, rule } = await startWithRule('contact', { event: 'open' });
    await home.setDeviceState(sensor, { contactOpen: true });
    expect(home.getEntries('firing')).toMatchObject([
      {
        cause: {
          type: 'rule',
          id: rule.id,
          event: 'open',
          sensor: toAddress(sensor),
        },
        failed: [],
      },
    ]);
  });

  it.each([
    ['home', false],
    ['away', true],
  ])('with awayOnly in mode %s leaves the light on: %s', async (mode, expectedOn) => {
    const { home, sensor, light } = await startWithRule('motion', { awayOnly: true });
    await home.updateConfig({ mode });
    await triggerMotion(home, sensor);
    expect(light.state.on).toBe(expectedOn);
  });

  it.each([
    ['21:59', false],
    ['22:00', true],
    ['23:59', true],
    ['00:23', true],
    ['06:00', false],
  ])(
    'with a window of 22:00–06:00 fires at %s: %s',
    async (localTime, expectedOn) => {
      const { home, sensor, light } = await startWithRule('motion', { windowStart: '22:00', windowEnd: '06:00' });
      await home.setClock(`2027-07-16T${localTime}+02:00`);
      await triggerMotion(home, sensor);
      expect(light.state.on).toBe(expectedOn);
    },
  );

  it('ignores a battery-only report 55 min after motion', async () => {
    const { home, sensor } = await startWithRule('motion', {});
    await home.setDeviceState(sensor, { motion: true });
    await home.advanceClock(55 * MINUTE);
    await home.setDeviceState(sensor, { battery: 80 });
    expect(getSwitchLog(home)).toEqual(['on 12:00:00']);
    expect(home.getReports(sensor, 'motion').filter(report => report.value)).toHaveLength(1);
  });

  it.each([
    ['open', true],
    ['close', false],
  ])('for "%s" ignores a repeated contact state, also after a restart', async (event, contactOpen) => {
    const { home, sensor } = await startWithRule('contact', { event });
    await home.setDeviceState(sensor, { contactOpen: !contactOpen });
    await home.setDeviceState(sensor, { contactOpen });
    await home.setDeviceState(sensor, { contactOpen });
    await home.restartHub();
    await home.setDeviceState(sensor, { contactOpen });
    expect(home.getEntries('firing')).toHaveLength(1);
  });
});

describe('a noMotion rule', () => {
  const startWithNoMotionRule = (sensorKind, noMotionMin) => startWithRule(sensorKind, { event: 'noMotion', noMotionMin, action: 'off' });

  it('counts from the first clear of a sensor that holds motion', async () => {
    const { home, sensor } = await startWithNoMotionRule('motion', 2);
    await home.setDeviceState(sensor, { motion: true });
    await home.advanceClock(10 * MINUTE);
    await home.setDeviceState(sensor, { motion: false });
    await home.advanceClock(MINUTE);
    await home.setDeviceState(sensor, { motion: false });
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 12:12:00']);
  });

  it('counts from the last pulse of a sensor that never clears', async () => {
    const { home, sensor } = await startWithNoMotionRule('pulsingMotion', 5);
    await home.setDeviceState(sensor, { motion: true });
    await home.advanceClock(MINUTE);
    await home.setDeviceState(sensor, { motion: true });
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 12:06:00']);
  });

  it('fires once and on time across a restart and an edit of another rule', async () => {
    const { home, sensor, light, rule } = await startWithNoMotionRule('motion', 10);
    await triggerMotion(home, sensor);
    await home.advanceClockTo('2027-01-15T12:04Z');
    await home.restartHub();
    await home.advanceClockTo('2027-01-15T12:06Z');
    await home.updateConfig({
      rules: [
        buildRule(sensor, {
          targets: [light],
        }),
        rule,
      ],
    });
    await home.advanceClockTo('2027-01-15T12:11Z');
    await home.restartHub();
    await home.advanceClock(15 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 12:10:00']);
  });

  it('keeps the start of its countdown when noMotionMin changes', async () => {
    const { home, sensor, rule } = await startWithNoMotionRule('motion', 10);
    await triggerMotion(home, sensor);
    await home.advanceClock(MINUTE);
    await home.updateConfig({
      rules: [
        { ...rule, noMotionMin: 3 },
      ],
    });
    await home.advanceClock(15 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 12:03:00']);
  });

  it('cancels its countdown when it is disabled', async () => {
    const { home, sensor, rule } = await startWithNoMotionRule('motion', 2);
    await triggerMotion(home, sensor);
    await home.updateConfig({ rules: [] });
    await home.updateConfig({
      rules: [rule],
    });
    await home.advanceClock(5 * MINUTE);
    expect(getSwitchLog(home)).toEqual([]);
  });

  it('keeps its duration when an untrusted clock is corrected halfway', async () => {
    const { home, sensor } = await startWithNoMotionRule('motion', 10);
    home.systemClockError = -home.clock.now();
    await home.restartHub({ downtime: HOUR, offline: true });
    await triggerMotion(home, sensor);
    await home.advanceClock(5 * MINUTE);
    await home.connectHub();
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 13:10:00']);
  });

  it('starts counting when a sensor goes offline while it holds motion', async () => {
    const { home, sensor } = await startWithNoMotionRule('motion', 2);
    await home.setDeviceState(sensor, { motion: true });
    sensor.reset();
    await home.advanceClock(3 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['off 12:02:00']);
  });
});

describe('a motion sensor that never clears', () => {
  it('is reported clear 90 s after its pulse, across a restart', async () => {
    const home = await startTestHome(['pulsingMotion']);
    const [sensor] = home.devices;
    await home.setDeviceState(sensor, { motion: true });
    await home.restartHub();
    await home.advanceClock(2 * MINUTE);
    expect(home.getReports(sensor, 'motion').at(-1)).toMatchObject({
      value: false,
      ts: toIso('2027-01-15T12:01:30Z'),
    });
  });
});

describe('thenOffMin of a motion rule', () => {
  const NIGHT_RULE = { thenOffMin: 5, windowStart: '22:00', windowEnd: '06:00' };

  it('switches off after the window has ended, across a restart', async () => {
    const { home, sensor } = await startWithRule('motion', NIGHT_RULE, '2027-01-15T05:58+01:00');
    await triggerMotion(home, sensor);
    await home.restartHub({ downtime: 4 * MINUTE });
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['on 04:58:00', 'off 05:03:00']);
  });

  it('restarts on motion after the window has ended', async () => {
    const { home, sensor } = await startWithRule('motion', NIGHT_RULE, '2027-01-15T05:58+01:00');
    await triggerMotion(home, sensor);
    await home.advanceClock(4 * MINUTE);
    await triggerMotion(home, sensor);
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['on 04:58:00', 'off 05:07:00']);
  });

  it('does nothing when the rule did not fire', async () => {
    const { home, sensor } = await startWithRule('motion', NIGHT_RULE);
    await triggerMotion(home, sensor);
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual([]);
  });

  it('waits for the last of two sensors that share a light', async () => {
    const home = await startTestHome(['light', 'motion', 'motion']);
    const [light, ...sensors] = home.devices;
    await home.updateConfig({
      rules: sensors.map(sensor => buildRule(sensor, {
        targets: [light],
        thenOffMin: 5,
      })),
    });
    await triggerMotion(home, sensors[0]);
    await home.advanceClock(4 * MINUTE);
    await triggerMotion(home, sensors[1]);
    await home.advanceClock(10 * MINUTE);
    expect(getSwitchLog(home)).toEqual(['on 12:00:00', 'on 12:04:00', 'off 12:09:00']);
  });
});

describe('a 50 % scene triggered by motion', () => {
  async function startWithMotionScene() {
    const home = await startTestHome(['motion', 'light']);
    const [sensor, light] = home.devices;
    const scene = buildScene([light], { level: 50 });
    await home.updateConfig({
      scenes: [scene],
      rules: [
        buildRule(sensor, { scene }),
      ],
    });
    await triggerMotion(home, sensor);
    await home.advanceClock(SECOND);
    return { home, sensor, light };
  }

  it.each([
    [
      'by a command',
      (home, light) => home.sendSetting(light, 'level', 100),
    ],
    [
      'at the light',
      (home, light) => home.setDeviceState(light, { level: 100 }),
    ],
  ])('does not override a level set %s, also after a restart', async (_, setFullLevel) => {
    const { home, sensor, light } = await startWithMotionScene();
    await setFullLevel(home, light);
    await home.restartHub();
    await triggerMotion(home, sensor);
    expect(light.state.level).toBe(100);
  });

  it('applies again once the light has been off', async () => {
    const { home, sensor, light } = await startWithMotionScene();
    await home.sendSetting(light, 'level', 100);
    await home.setDeviceState(light, { on: false });
    await triggerMotion(home, sensor);
    expect(light.state).toMatchObject({ on: true, level: 50 });
  });

  it('overrides the level that a light starts with after a power cut', async () => {
    const { home, sensor, light } = await startWithMotionScene();
    light.setPower(false);
    light.setQuietly({ level: 100 });
    light.setPower(true);
    await triggerMotion(home, sensor);
    expect(light.state.level).toBe(50);
  });
});
