import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { homeRoutes } from '@porchlight/contract/homes';
import { LIMITS } from '@porchlight/contract/limits';
import { expect, it } from 'vitest';
import { setUpHomeWithReferences } from './support/home-with-references';
import { listDeviceEvents } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

it('computes nextRun in the time zone of the home', async () => {
  await stack.setClock('2027-06-30T12:00:00Z');
  const { timer } = await setUpHomeWithReferences(stack);
  expect(timer).toMatchObject({ time: '07:00', nextRun: '2027-07-01T05:00:00.000Z' });
});

it('recomputes nextRun when the time zone changes', async () => {
  await stack.setClock('2027-06-30T12:00:00Z');
  const { owner } = await setUpHomeWithReferences(stack);
  await owner.call(homeRoutes.change, {
    body: { timeZone: 'Asia/Kolkata' },
  });
  expect((await owner.snapshot()).timers).toMatchObject([
    { nextRun: '2027-07-01T01:30:00.000Z' },
  ]);
});

it('stores a rule firing as an event and as lastRun', async () => {
  const { owner, devices } = await setUpHomeWithReferences(stack);
  devices.Door.virtual.set({ contactOpen: true });
  await expect.poll(() => listDeviceEvents(stack, devices.Lamp.id)).toMatchObject([
    { source: 'sensor' },
  ]);
  const [event] = await listDeviceEvents(stack, devices.Lamp.id);
  expect((await owner.snapshot()).rules).toMatchObject([
    { lastRun: event.at },
  ]);
});

it('reports the hub as not synced until it has received a change', async () => {
  const { owner, hub, timer } = await setUpHomeWithReferences(stack);
  await hub.setFaults({ offline: true });
  await owner.call(timerRoutes.change, {
    params: { id: timer.id },
    body: { time: '08:00' },
  });
  expect((await owner.snapshot()).hub.synced).toBe(false);
  await hub.setFaults({});
  await expect.poll(async () => (await owner.snapshot()).hub.synced).toBe(true);
});

it.each([
  [
    { event: 'motion' },
    'sensorId',
  ],
  [
    { event: 'noMotion' },
    'noMotionMin',
  ],
  [
    { windowStart: '22:00' },
    'windowEnd',
  ],
  [
    { targets: [] },
    'targets',
  ],
  [
    { action: 'scene' },
    'sceneId',
  ],
])('refuses the change %j to a door rule, and names the field %s', async (body, field) => {
  const { owner, rule } = await setUpHomeWithReferences(stack);
  await expect(owner.call(ruleRoutes.change, {
    params: { id: rule.id },
    body,
  })).rejects.toMatchObject({ status: 400, field });
  expect((await owner.snapshot()).rules).toEqual([rule]);
});

it('refuses a sensor as a target', async () => {
  const { owner, devices } = await setUpHomeWithReferences(stack);
  await expect(owner.call(timerRoutes.create, {
    body: {
      time: '07:00',
      action: 'on',
      targets: [devices.Door.id],
    },
  })).rejects.toMatchObject({ message: 'Door cannot be switched' });
});

it('counts timers and rules together against the limit', async () => {
  const { owner, devices } = await setUpHomeWithReferences(stack);
  const existingCount = 2;
  const createTimer = () => owner.call(timerRoutes.create, {
    body: {
      time: '07:00',
      action: 'on',
      targets: [devices.Lamp.id],
      enabled: false,
    },
  });
  await Promise.all(Array.from({ length: LIMITS.automationsPerHome - existingCount }, createTimer));
  await expect(createTimer()).rejects.toMatchObject({ status: 409, message: 'A home can have at most 100 automations' });
});
