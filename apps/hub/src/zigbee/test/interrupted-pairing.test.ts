import { cpSync } from 'node:fs';
import { createSettableClock } from '@porchlight/dev/clock';
import { MODELS } from '@porchlight/dev/house/models';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTempDirectory } from '../../../test/support/temp-directory';
import { startRadioFixture } from './fixture';

let fixture;

beforeAll(async () => {
  // On a frozen clock a battery device sleeps only when a test says so.
  fixture = await startRadioFixture({
    clock: createSettableClock({ frozen: true }),
  });
});
afterAll(() => fixture.close());

const isModelRead = ({ cluster }) => cluster === 'genBasic';
const isZoneTypeRead = ({ cluster, command, payload }) => cluster === 'ssIasZone' && command === 'read' && payload[0].attrId === 1;

/** Opens the network, and cuts the device's power at its first frame that matches `isLastFrame`. */
async function pairUntilFrame(device, isLastFrame) {
  const stopWatching = fixture.coordinator.watch((frame) => {
    if (frame.ieee === device.ieee && isLastFrame(frame))
      device.setPower(false);
  });
  await fixture.permitJoinUntil(() => !device.powered);
  stopWatching();
}

function restartCleanly(device) {
  return fixture.restartRadio(() => device.setPower(true));
}

/** Discards what herdsman writes at shutdown. */
function restartAfterPowerCut(device) {
  const snapshotDirectory = createTempDirectory();
  cpSync(fixture.dataDir, snapshotDirectory, { recursive: true });
  return fixture.restartRadio(() => {
    cpSync(snapshotDirectory, fixture.dataDir, { recursive: true });
    device.setPower(true);
  });
}

async function expectToJoinAndReport(device, attr) {
  await expect.poll(() => fixture.getJoins(device)).toHaveLength(1);
  await expect.poll(() => {
    device.set({ [attr]: true });
    return fixture.getValues(device, attr).at(-1);
  }).toBe(true);
}

describe.each([
  ['a restart', restartCleanly],
  ['a power cut', restartAfterPowerCut],
])('a pairing that %s interrupts', (_, restart) => {
  it('resumes at start for a mains device', async () => {
    const bulb = fixture.house.add('ikeaBulb');
    await pairUntilFrame(bulb, isModelRead);
    await restart(bulb);
    await expect.poll(() => fixture.getJoins(bulb)).toMatchObject([
      { vendor: 'IKEA' },
    ]);
  });

  it('enrols a known sensor again that had been reset', async () => {
    const [sensor] = await fixture.pairDevices('contact');
    sensor.setPower(false);
    sensor.reset();
    sensor.setPower(true);
    fixture.events.joined.length = 0;
    await pairUntilFrame(sensor, isModelRead);
    await restart(sensor);
    await fixture.waitUntilReady();
    fixture.coordinator.askForFirmware(sensor.ieee);
    await expectToJoinAndReport(sensor, 'contactOpen');
  });
});

it('resumes on the next frame of a sleeping sensor', async () => {
  const sensor = fixture.house.add('contact');
  await pairUntilFrame(sensor, isModelRead);
  await fixture.restartRadio(() => {
    sensor.setPower(true);
    fixture.coordinator.sleep(sensor.ieee);
  });
  await fixture.waitUntilReady();
  fixture.coordinator.askForFirmware(sensor.ieee);
  await expectToJoinAndReport(sensor, 'contactOpen');
});

it('resumes for an unlisted sensor whose interview had ended, but whose zone type was not yet read', async () => {
  MODELS.unlisted = { ...MODELS.contact, manufacturerName: 'Acme', modelId: 'Standard contact' };
  const sensor = fixture.house.add('unlisted');
  await pairUntilFrame(sensor, isZoneTypeRead);
  await restartAfterPowerCut(sensor);
  await fixture.waitUntilReady();
  fixture.coordinator.askForFirmware(sensor.ieee);
  await expectToJoinAndReport(sensor, 'contactOpen');
});

it('removes a device from the network that the resumed interview shows to be unsupported', async () => {
  const lock = fixture.house.add('lock');
  await pairUntilFrame(lock, isModelRead);
  await restartAfterPowerCut(lock);
  await expect.poll(() => lock.network).toBe('alone');
});

it('does not repeat a pairing that completed just before a power cut', async () => {
  const [bulb] = await fixture.pairDevices('ikeaBulb');
  await restartAfterPowerCut(bulb);
  await fixture.waitUntilReady();
  await fixture.waitUntilIdle(bulb);
  expect(fixture.getJoins(bulb)).toHaveLength(1);
});
