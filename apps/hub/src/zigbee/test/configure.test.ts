import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { onEvent } from 'zigbee-herdsman-converters';
import { startRadioFixture } from './fixture';

vi.mock('zigbee-herdsman-converters', async (importOriginal) => {
  const converters = await importOriginal();
  return {
    ...converters,
    onEvent: vi.fn(converters.onEvent),
  };
});

let fixture;

beforeAll(async () => {
  fixture = await startRadioFixture();
});
afterAll(() => fixture.close());

describe('configure', () => {
  /** Rewrites the database as if an older catalogue release had configured every device. */
  function downgradeStoredDefinitions() {
    const databasePath = join(fixture.dataDir, 'devices.jsonl');
    writeFileSync(databasePath, readFileSync(databasePath, 'utf8').replaceAll(/("setUp":"[^"]*) \d+\.\d+\.\d+ /g, '$1 0.0.0-old '));
  }

  async function restartAndClearFrames(whileStopped) {
    await fixture.restartRadio(whileStopped);
    fixture.frames.length = 0;
    await fixture.waitUntilReady();
  }

  it('does not run again after a restart', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    await restartAndClearFrames();
    await fixture.waitUntilIdle(plug);
    expect(fixture.getSentFrames(plug, 'configReport')).toEqual([]);
  });

  it('runs again for a new definition version', async () => {
    const [plug] = await fixture.pairDevices('outlet');
    await restartAndClearFrames(downgradeStoredDefinitions);
    await fixture.waitUntilIdle(plug);
    await expect.poll(() => fixture.getSentFrames(plug, 'configReport')).not.toEqual([]);
  });

  it('waits until a sleeping device wakes', async () => {
    const [sensor, plug] = await fixture.pairDevices('motion', 'outlet');
    fixture.coordinator.sleep(sensor.ieee);
    await restartAndClearFrames(downgradeStoredDefinitions);
    await fixture.clock.advance(5000);
    await fixture.waitUntilIdle(plug);
    expect(fixture.frames.filter(({ ieee }) => ieee === sensor.ieee)).toEqual([]);

    sensor.set({ motion: true });
    await expect.poll(() => fixture.getSentFrames(sensor, 'configReport')).not.toEqual([]);
  });

  it('retries when a device that lost power during configuration returns', async () => {
    const bulb = fixture.house.add('ikeaBulb');
    const stopWatching = fixture.coordinator.watch(({ ieee, command }) => {
      if (ieee === bulb.ieee && command === 'configReport')
        bulb.setPower(false);
    });
    await fixture.permitJoinUntil(() => fixture.getJoins(bulb).length > 0);
    stopWatching();
    bulb.setPower(true);
    await expect.poll(() => fixture.getSentFrames(bulb, 'configReport').map(({ cluster }) => cluster)).toContain('lightingColorCtrl');
  });
});

describe('onEvent', () => {
  function getEventTypes({ ieee }) {
    return onEvent.mock.calls.filter(([{ data }]) => (data.device ?? data).ieeeAddr === `0x${ieee}`).map(([{ type }]) => type);
  }

  it('receives the join, start and interview of a new device', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    expect(getEventTypes(plug)).toEqual(expect.arrayContaining(['deviceJoined', 'start', 'deviceInterview']));
  });

  it('receives the address change and announcement of a rejoin', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    onEvent.mockClear();
    fixture.coordinator.rejoin(plug.ieee);
    await expect.poll(() => getEventTypes(plug)).toEqual(['deviceNetworkAddressChanged', 'deviceAnnounce']);
  });

  it('receives stop and start across a restart', async () => {
    const [plug] = await fixture.pairDevices('ikeaOutlet');
    onEvent.mockClear();
    await fixture.restartRadio();
    await fixture.waitUntilReady();
    expect(getEventTypes(plug)).toEqual(['stop', 'start']);
  });

  it('registers a definition\'s custom cluster after a restart', async () => {
    const [remote] = await fixture.pairDevices('hueRemote');
    await fixture.restartRadio();
    await fixture.waitUntilReady();
    remote.press('up_hold');
    await expect.poll(() => fixture.getValues(remote, 'press')).toEqual(['up_hold']);
  });
});
