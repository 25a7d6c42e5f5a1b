import { randomUUID } from 'node:crypto';
import { NO_RESPONSE } from '@porchlight/contract/commands';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildScene, toAddress, toIso } from './support/config';
import { startTestHome } from './support/test-home';

function buildOnCommand(device) {
  return {
    ...toAddress(device),
    cluster: 'onoff',
    value: true,
  };
}

describe('a command', () => {
  it('produces its reports, with its source, and then its outcome', async () => {
    const home = await startTestHome(['light']);
    home.clearRecordings();
    const cmdId = await home.sendCommand({
      ...toAddress(home.devices[0]),
      cluster: 'level',
      value: 80,
      source: 'voice',
    });
    expect(home.server.entries).toMatchObject([
      { attr: 'on', value: true, source: 'voice' },
      { attr: 'level', value: 80, source: 'voice' },
      { type: 'outcome', cmdId, error: null },
    ]);
  });

  it('updates the state of a bulb that cannot report', async () => {
    const home = await startTestHome(['silentBulb']);
    await home.sendSetting(home.devices[0], 'level', 30);
    expect(home.getReportedValue(home.devices[0], 'level')).toBe(30);
  });

  it('with level 0 switches the light off and keeps its level', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    await home.sendSetting(light, 'level', 30);
    await home.sendSetting(light, 'level', 0);
    expect(light.state).toMatchObject({ on: false, level: 30 });
  });

  it('is not the source of a manual change that follows it', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    await home.sendSetting(light, 'level', 20);
    await home.setDeviceState(light, { level: 60 });
    expect(home.getReports(light, 'level').at(-1)).toMatchObject({ value: 60, source: 'remote' });
  });

  it('switches only the endpoint that it addresses', async () => {
    const home = await startTestHome(['doubleSocket']);
    const outlets = [1, 2].map(endpoint => ({ ieee: home.devices[0].ieee, endpoint }));
    await home.sendSetting(outlets[1], 'onoff', true);
    expect(outlets.map(outlet => home.getReportedValue(outlet, 'on'))).toEqual([false, true]);
  });

  it('sets the state of a light after a power cut', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    await home.sendSetting(light, 'onoff', true);
    await home.sendSetting(light, 'powerOn', 'off');
    light.setPower(false);
    light.setPower(true);
    await home.flushMessages();
    expect(home.getReportedValue(light, 'on')).toBe(false);
  });

  it('is rejected when the device lacks the capability', async () => {
    const home = await startTestHome(['outlet']);
    const cmdId = await home.sendSetting(home.devices[0], 'level', 50);
    expect(home.getOutcome(cmdId).error).toBe('The device cannot do that');
    expect(home.sentChanges).toEqual([]);
  });

  it('fails immediately while the coordinator is unplugged', async () => {
    const home = await startTestHome(['outlet']);
    home.radio.setPlugged(false);
    const cmdId = await home.sendSetting(home.devices[0], 'onoff', true);
    expect(home.getOutcome(cmdId).error).toBe(NO_RESPONSE);
  });

  it('is dropped when its cmdId was seen before a restart', async () => {
    const home = await startTestHome(['outlet']);
    const command = buildOnCommand(home.devices[0]);
    const cmdId = await home.sendCommand(command);
    await home.restartHub();
    await home.sendCommand({ ...command, cmdId });
    expect(home.sentChanges).toHaveLength(1);
  });
});

describe('command expiry', () => {
  it('drops a command that arrives at its expiresAt', async () => {
    const home = await startTestHome(['outlet']);
    await home.sendCommand({
      ...buildOnCommand(home.devices[0]),
      expiresAt: toIso(home.clock.now()),
    });
    expect(home.sentChanges).toEqual([]);
  });

  it.each([0, -HOUR])('drops a command that stalled for 11 s behind the first welcome, with a system clock error of %i ms', async (clockError) => {
    const home = await startTestHome(['outlet']);
    home.systemClockError = clockError;
    home.server.faults.withholdWelcome = true;
    await home.restartHub({ offline: true });
    await new Promise(resolve => home.hub.socket.once('connect', resolve).connect());
    const sentAt = home.clock.now();
    await home.advanceClock(11 * SECOND);

    home.server.socket.emit('welcome', {
      now: toIso(sentAt),
      claimed: true,
    });
    await home.sendCommand({
      ...buildOnCommand(home.devices[0]),
      expiresAt: toIso(sentAt + 10 * SECOND),
    });
    expect(home.sentChanges).toEqual([]);
  });

  it('uses the server time when the system clock is an hour ahead', async () => {
    const home = await startTestHome(['outlet']);
    home.systemClockError = HOUR;
    await home.restartHub();
    const cmdId = await home.sendSetting(home.devices[0], 'onoff', true);
    expect(home.getOutcome(cmdId)).toMatchObject({
      error: null,
      ts: toIso(home.clock.now()),
    });
  });

  it.each([12, 60])('fails "on" at 10 s, and leaves off an outlet that returns at %i s', async (returnSeconds) => {
    const home = await startTestHome(['outlet']);
    const [outlet] = home.devices;
    outlet.setPower(false);
    await home.sendSetting(outlet, 'onoff', true);
    await home.sendSetting(outlet, 'onoff', true);
    await home.advanceClock(10 * SECOND);
    expect(home.getEntries('outcome')).toMatchObject([
      { error: NO_RESPONSE },
      { error: NO_RESPONSE },
    ]);

    await home.advanceClock((returnSeconds - 10) * SECOND);
    outlet.setPower(true);
    await home.advanceClock(MINUTE);
    expect(outlet.state.on).toBe(false);
  });
});

describe('the command queue of a slow bulb', () => {
  it('reduces 200 slider values in 2 s to about 10 rising ones, ending with the last', async () => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    home.house.faults.delayMs = 200;
    home.clearRecordings();
    for (let step = 1; step <= 200; step++) {
      await home.sendSetting(light, 'level', Math.ceil(step * 0.45));
      await home.clock.advance(10);
    }
    await home.advanceClock(SECOND);

    const levels = home.getReports(light, 'level').map(report => report.value);
    expect(home.sentChanges.length).toBeLessThanOrEqual(11);
    expect(levels).toEqual(levels.toSorted((a, b) => a - b));
    expect(light.state.level).toBe(90);
  });

  it('keeps the order, and replaces only the last queued command of the same cluster', async () => {
    const home = await startTestHome(['light']);
    home.house.faults.delayMs = 100;
    for (const [cluster, value] of [
      ['level', 10],
      ['level', 20],
      ['level', 30],
      ['onoff', false],
      ['level', 40],
    ])
      await home.sendSetting(home.devices[0], cluster, value);
    await home.advanceClock(SECOND);
    expect(home.sentChanges.map(({ change }) => change.level ?? change.on)).toEqual([10, 30, false, 40]);
  });

  it.each([
    [false, null],
    [true, NO_RESPONSE],
  ])('gives a replaced command the outcome of its replacement (dropped: %s)', async (drop, error) => {
    const home = await startTestHome(['light']);
    const [light] = home.devices;
    home.house.faults.delayMs = 100;
    await home.sendSetting(light, 'level', 10);
    home.house.faults.drop = drop;
    const replacedId = await home.sendSetting(light, 'level', 20);
    await home.sendSetting(light, 'level', 30);
    await home.advanceClock(10 * SECOND);
    expect(home.getOutcome(replacedId)).toMatchObject({ error });
  });
});

describe('a scene', () => {
  async function activateSceneWithUnpoweredLight() {
    const home = await startTestHome(Array.from({ length: 12 }).fill('light'));
    const scene = buildScene(home.devices, { level: 40, hue: 20, sat: 80 });
    await home.updateConfig({
      scenes: [scene],
    });
    home.devices[0].setPower(false);
    return { home, cmdId: await home.sendCommand({ sceneId: scene.id }) };
  }

  it('changes eleven lights without waiting for the unpowered first', async () => {
    const { home } = await activateSceneWithUnpoweredLight();
    for (const light of home.devices.slice(1)) {
      expect(light.state).toMatchObject({
        on: true,
        level: 40,
        hue: 20,
        sat: 80,
      });
    }
  });

  it('lists the light that failed', async () => {
    const { home, cmdId } = await activateSceneWithUnpoweredLight();
    await home.advanceClock(10 * SECOND);
    expect(home.getOutcome(cmdId)).toMatchObject({
      error: NO_RESPONSE,
      failed: [
        toAddress(home.devices[0]),
      ],
    });
  });

  it.each([
    [
      'clamps 2200 K to the range of a 153–370 mired bulb',
      'narrowBulb',
      { on: true, level: 10, ctKelvin: 2703 },
    ],
    [
      'omits the colour temperature for a bulb that only dims',
      'silentBulb',
      { on: true, level: 10 },
    ],
  ])('%s', async (_, kind, expectedChange) => {
    const home = await startTestHome([kind]);
    const scene = buildScene(home.devices, { level: 10, ctKelvin: 2200 });
    await home.updateConfig({
      scenes: [scene],
    });
    const cmdId = await home.sendCommand({ sceneId: scene.id });
    expect(home.sentChanges.map(({ change }) => change)).toEqual([expectedChange]);
    expect(home.getOutcome(cmdId).error).toBeNull();
  });

  it('fails when it is not in the configuration', async () => {
    const home = await startTestHome([]);
    const cmdId = await home.sendCommand({
      sceneId: randomUUID(),
    });
    expect(home.getOutcome(cmdId).error).toBe('The hub does not have this scene yet');
  });
});
