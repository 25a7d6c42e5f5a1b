import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpClientHome } from '../../../bench/support/hub-client';
import { createReportEntry, getDevice, listDeviceEvents } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

/** Alternating open and close reports, with `seq` from 1. */
function createDoorItems(door, count) {
  return Array.from({ length: count }, (_, index) => ({
    seq: index + 1,
    entry: createReportEntry(door, { attr: 'contactOpen', value: index % 2 === 0 }),
  }));
}

it('stores each entry once, however the batches overlap', async () => {
  const { hub, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  const itemCount = 12;
  const attempts = fc.array(fc.record({
    size: fc.integer({ min: 1, max: 5 }),
    acknowledged: fc.boolean(),
  }), { maxLength: 8 });

  await fc.assert(fc.asyncProperty(attempts, async (plan) => {
    const runId = randomUUID();
    const countBefore = (await listDeviceEvents(stack, door.id)).length;
    let remaining = createDoorItems(door, itemCount);
    for (const { size, acknowledged } of [
      ...plan,
      { size: itemCount, acknowledged: true },
    ]) {
      await hub.socket.emitWithAck('outbox', {
        runId,
        items: remaining.slice(0, size),
      });
      if (acknowledged)
        remaining = remaining.slice(size);
    }
    expect(await listDeviceEvents(stack, door.id)).toHaveLength(countBefore + itemCount);
  }), { seed: 1, numRuns: 25 });
});

it('takes state from the order of the outbox, not from timestamps', async () => {
  const { owner, hub, devices: [lamp] } = await setUpClientHome(stack.url, ['light']);
  await hub.sendEntries([
    createReportEntry(lamp, { attr: 'level', value: 10 }, '2027-01-02T00:00:00.000Z'),
    createReportEntry(lamp, { attr: 'level', value: 90 }, '2027-01-01T00:00:00.000Z'),
  ]);
  expect((await getDevice(owner, lamp.id)).state.level).toBe(90);
});

it('stores a late report under its own timestamp', async () => {
  const { hub, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  const oneHourAgo = new Date(Date.now() - 3_600_000).toISOString();
  await hub.sendEntries([
    createReportEntry(door, { attr: 'contactOpen', value: true }, oneHourAgo),
  ]);
  expect(await listDeviceEvents(stack, door.id)).toMatchObject([
    { topic: 'open', at: oneHourAgo },
  ]);
});

it('stores the entries that follow an invalid one', async () => {
  const { hub, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  await hub.sendEntries([
    { type: 'unknown' },
    createReportEntry(door, { attr: 'contactOpen', value: true }),
  ]);
  expect(await listDeviceEvents(stack, door.id)).toMatchObject([
    { topic: 'open' },
  ]);
});

it('ignores a report about a device of another home', async () => {
  const { owner, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  const otherHome = await setUpClientHome(stack.url, ['contact']);
  await otherHome.hub.sendEntries([
    createReportEntry(door, { attr: 'contactOpen', value: true }),
  ]);
  expect((await getDevice(owner, door.id)).state.contactOpen).toBeNull();
});

it('leaves the last change of a sensor alone on a battery report', async () => {
  const { owner, hub, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  await hub.sendEntries([
    createReportEntry(door, { attr: 'battery', value: 80 }),
  ]);
  expect(await getDevice(owner, door.id)).toMatchObject({
    battery: 80,
    state: { updatedAt: door.state.updatedAt },
  });
});

it('stores live watts as state without an event', async () => {
  const { owner, hub, devices: [plug] } = await setUpClientHome(stack.url, ['outlet']);
  hub.socket.emit('live', [
    createReportEntry(plug, { attr: 'watts', value: 42.5 }),
  ]);
  await expect.poll(async () => (await getDevice(owner, plug.id)).state.watts).toBe(42.5);
  expect(await listDeviceEvents(stack, plug.id)).toEqual([]);
});

it('keeps homes apart when their hubs report on the same addresses at once', async () => {
  const homes = await Promise.all(Array.from({ length: 8 }, () => setUpClientHome(stack.url, ['light'])));
  const lamps = homes.map(home => home.devices[0]);
  await Promise.all(homes.map(({ hub }, index) => hub.sendEntries(lamps.map(lamp => createReportEntry(lamp, { attr: 'level', value: index + 1 })))));
  const storedLamps = await Promise.all(homes.map(({ owner, devices }) => getDevice(owner, devices[0].id)));
  expect(storedLamps.map(lamp => lamp.state.level)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});
