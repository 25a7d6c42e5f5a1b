import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startRadioFixture } from './fixture';

let fixture;
let bulb;
let sensor;

const getPath = name => join(fixture.dataDir, name);
const readKeys = () => JSON.parse(readFileSync(getPath('keys.json'), 'utf8'));
const waitUntilDisconnected = () => expect.poll(() => fixture.events.nodes).toBeNull();

async function expectDevicesToWork() {
  expect((await fixture.waitUntilReady()).map(({ ieee }) => ieee).sort()).toEqual([bulb.ieee, sensor.ieee].sort());
  const expected = !bulb.state.on;
  await fixture.send(bulb, { on: expected });
  expect(bulb.state.on).toBe(expected);
  fixture.events.readings.length = 0;
  sensor.set({ contactOpen: expected });
  await expect.poll(() => fixture.getValues(sensor, 'contactOpen').at(-1)).toBe(expected);
}

beforeAll(async () => {
  fixture = await startRadioFixture();
  [bulb, sensor] = await fixture.pairDevices('hueBulb', 'contact');
});
afterAll(() => fixture.close());

it('stores the network keys in a file that only its owner can read', () => {
  expect(statSync(getPath('keys.json')).mode & 0o077).toBe(0);
});

it('backs up the coordinator after pairing', async () => {
  await fixture.clock.advance(5000);
  await expect.poll(() => readFileSync(getPath('stick-backup.json'), 'utf8')).toContain(bulb.ieee);
});

it('rejects a command in flight when the stick is unplugged', async () => {
  const command = fixture.send(bulb, { on: true });
  fixture.coordinator.unplug();
  await expect(command).rejects.toThrow('cannot reach its Zigbee stick');
  await waitUntilDisconnected();
  fixture.coordinator.plugIn();
  await fixture.waitUntilReady();
});

it('keeps every device when the stick is unplugged and plugged in', async () => {
  fixture.coordinator.unplug();
  await waitUntilDisconnected();
  fixture.coordinator.plugIn();
  await expectDevicesToWork();
});

it('reads state that changed while the radio was stopped', async () => {
  await fixture.restartRadio(() => bulb.set({ on: true, level: 7 }));
  await fixture.waitUntilReady();
  await fixture.clock.advance(2000);
  await expect.poll(() => fixture.getValues(bulb, 'level').at(-1)).toBe(7);
});

it('restores the network onto a blank stick', async () => {
  fixture.coordinator.swapForBlank();
  await waitUntilDisconnected();
  await expectDevicesToWork();
});

it('keeps every device with a blank stick and a truncated backup', async () => {
  await fixture.restartRadio(() => {
    writeFileSync(getPath('stick-backup.json'), '{"metadata');
    fixture.coordinator.swapForBlank();
  });
  await expectDevicesToWork();
});

it('recovers missing keys from the backup', async () => {
  const expectedKeys = readKeys();
  await fixture.restartRadio(() => rmSync(getPath('keys.json')));
  await fixture.waitUntilReady();
  expect(readKeys()).toEqual(expectedKeys);
});

it('refuses to form a new network over paired devices when keys and backup are both missing', async () => {
  const keysFile = readFileSync(getPath('keys.json'));
  await fixture.restartRadio(() => ['keys.json', 'stick-backup.json'].forEach(name => rmSync(getPath(name))));
  await expect.poll(() => String(fixture.warnings.at(-1))).toContain('Restore a backup');
  writeFileSync(getPath('keys.json'), keysFile);
  await expectDevicesToWork();
});

it('forms an empty network with a new key after forget, also while the stick is unplugged', async () => {
  const previousKey = readKeys().networkKey;
  fixture.coordinator.unplug();
  await waitUntilDisconnected();
  await fixture.radio.forget();
  fixture.coordinator.plugIn();
  expect(await fixture.waitUntilReady()).toEqual([]);
  expect(readKeys().networkKey).not.toEqual(previousKey);
});

it('deletes the temporary files of failed database writes at start', async () => {
  await fixture.restartRadio(() => writeFileSync(getPath('devices.jsonl.tmp.2027-01-01'), ''));
  await fixture.waitUntilReady();
  expect(readdirSync(fixture.dataDir)).not.toContain('devices.jsonl.tmp.2027-01-01');
});

it('deletes the temporary files of failed database writes on forget', async () => {
  writeFileSync(getPath('devices.jsonl.tmp.2027-01-01'), bulb.ieee);
  await fixture.radio.forget();
  expect(readdirSync(fixture.dataDir)).not.toContain('devices.jsonl.tmp.2027-01-01');
});
