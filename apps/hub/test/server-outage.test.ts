// The hub core against the real server and PostgreSQL.
import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { energyRoutes } from '@porchlight/contract/energy';
import { eventRoutes } from '@porchlight/contract/events';
import { hubRoutes } from '@porchlight/contract/hubs';
import { DAY, MINUTE } from '@porchlight/contract/limits';
import { createSettableClock } from '@porchlight/dev/clock';
import { setUpHome } from '@porchlight/dev/homes';
import { startStack } from '@porchlight/dev/stack';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { toIso } from './support/config';

const START_TIME = Date.parse('2027-01-15T12:00Z');
let stack;

beforeAll(async () => {
  stack = await startStack({
    clock: createSettableClock({ start: START_TIME, frozen: true }),
  });
});
afterAll(() => stack.close());

async function setUpTestHome(devices) {
  await stack.setClock(START_TIME);
  const home = await setUpHome(stack, { devices });
  onTestFinished(async () => {
    await stack.stopHub(home.hub);
    await stack.startServer();
  });
  return home;
}

async function stopServerAndRestartHub(hub) {
  await hub.settled();
  await stack.stopServer();
  await hub.restart();
}

/** Every page of the matching events, oldest first. */
async function listEvents(owner, filter) {
  const events = [];
  let page;
  do {
    page = await owner.call(eventRoutes.list, {
      query: { ...filter, before: events.at(-1)?.id, limit: 500 },
    });
    events.push(...page.events);
  } while (page.events.length > 0);
  return events.reverse();
}

describe('with the server stopped and the hub restarted', () => {
  it('a timer, a rule and a remote work, and their events arrive once under their own times', async () => {
    const { owner, hub, devices } = await setUpTestHome({
      Porch: 'light',
      Hall: 'light',
      Fan: 'outlet',
      Door: 'contact',
      Remote: 'remote',
    });
    const { Porch, Hall, Fan, Door, Remote } = devices;
    await owner.call(timerRoutes.create, {
      body: {
        time: '13:01',
        action: 'on',
        targets: [Porch.id],
      },
    });
    await owner.call(ruleRoutes.create, {
      body: {
        sensorId: Door.id,
        event: 'open',
        action: 'on',
        targets: [Hall.id],
      },
    });
    await owner.call(deviceRoutes.change, {
      params: { id: Remote.id },
      body: {
        targets: [Fan.id],
      },
    });
    await stopServerAndRestartHub(hub);

    await stack.clock.advance(2 * MINUTE);
    Door.virtual.set({ contactOpen: true });
    await stack.clock.advance(MINUTE);
    Remote.virtual.press('on');
    await stack.clock.advance(MINUTE);
    expect([Porch, Hall, Fan].map(device => device.virtual.state.on)).toEqual([true, true, true]);

    await hub.restart();
    await stack.startServer();
    const events = await listEvents(owner);
    expect(events.filter(event => event.kind !== 'hub')).toMatchObject([
      {
        deviceId: Porch.id,
        kind: 'automation',
        source: 'timer',
        at: toIso('2027-01-15T12:01Z'),
      },
      {
        deviceId: Door.id,
        kind: 'sensor',
        source: 'sensor',
        at: toIso('2027-01-15T12:02Z'),
      },
      {
        deviceId: Hall.id,
        kind: 'automation',
        source: 'sensor',
        at: toIso('2027-01-15T12:02Z'),
      },
      {
        deviceId: Fan.id,
        kind: 'state',
        source: 'remote',
        at: toIso('2027-01-15T12:03Z'),
      },
    ]);
  });

  async function setUpNaturalLighting() {
    const { owner, hub, devices: { Lamp } } = await setUpTestHome({ Lamp: 'light' });
    await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true });
    await owner.call(deviceRoutes.change, {
      params: { id: Lamp.id },
      body: { naturalLight: true },
    });
    await stopServerAndRestartHub(hub);
    await stack.clock.advance(11 * MINUTE);
    return { owner, light: Lamp.virtual };
  }

  it('natural lighting keeps updating', async () => {
    const { light } = await setUpNaturalLighting();
    expect(light.state.ctKelvin).toBe(6150);
  });

  it('a manual colour disables natural lighting on the server when it returns', async () => {
    const { owner, light } = await setUpNaturalLighting();
    light.set({ ctKelvin: 3000 });
    await stack.startServer();
    expect((await owner.snapshot()).devices[0].state).toMatchObject({ naturalLight: false, ctKelvin: 3000 });
  });

  it('hourly energy is kept', async () => {
    const { owner, hub, devices: { Heater } } = await setUpTestHome({ Heater: 'outlet' });
    Heater.virtual.plugIn(600);
    await owner.command({ deviceId: Heater.id, cluster: 'onoff', value: true });
    await stopServerAndRestartHub(hub);
    await stack.clock.advance(40 * MINUTE);
    await hub.restart();
    await stack.clock.advance(50 * MINUTE);
    await stack.startServer();

    const { samples } = await owner.call(energyRoutes.list, { query: {} });
    expect(samples).toMatchObject([
      {
        hourStart: toIso('2027-01-15T12:00Z'),
        kwh: 0.6,
      },
      {
        hourStart: toIso('2027-01-15T13:00Z'),
        kwh: 0.3,
      },
    ]);
  });

  it('a week of door reports, one a minute, arrives complete and in order', async () => {
    const { owner, hub, devices: { Door } } = await setUpTestHome({ Door: 'contact' });
    const times = Array.from({ length: 7 * DAY / MINUTE }, (_, index) => toIso(START_TIME + (index + 1) * MINUTE));
    await stack.stopServer();
    await stack.setClock(times.at(-1));
    await hub.replay(times.map((ts, index) => ({
      ieee: Door.zigbeeIeee,
      attr: 'contactOpen',
      value: index % 2 === 0,
      ts,
    })));
    await hub.restart();
    await stack.startServer();

    const events = await listEvents(owner, { kind: 'sensor' });
    expect(events.map(event => event.at)).toEqual(times);
  });
});

describe('when an offline hub reconnects', () => {
  it('a device that was deleted meanwhile leaves the network', async () => {
    const { owner, hub, devices: { Lamp } } = await setUpTestHome({ Lamp: 'light' });
    await hub.setFaults({ offline: true });
    await owner.call(deviceRoutes.remove, {
      params: { id: Lamp.id },
    });
    expect(Lamp.virtual.network).toBe('joined');

    await hub.setFaults({ offline: false });
    expect(Lamp.virtual.network).toBe('alone');
  });

  it('after it was removed from its home, the next owner gets none of its devices or events', async () => {
    const { owner, hub, devices: { Door } } = await setUpTestHome({ Door: 'contact' });
    await hub.setFaults({ offline: true });
    Door.virtual.set({ contactOpen: true });
    await owner.call(hubRoutes.remove);
    await hub.setFaults({ offline: false });

    const { owner: nextOwner } = await setUpHome(stack, { hub });
    expect((await nextOwner.snapshot()).devices).toEqual([]);
    expect(await listEvents(nextOwner, { kind: 'sensor' })).toEqual([]);
  });
});
