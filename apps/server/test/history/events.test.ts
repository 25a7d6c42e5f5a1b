import type { Person } from '@porchlight/dev/people';
import { commandRoutes } from '@porchlight/contract/commands';
import { eventRoutes } from '@porchlight/contract/events';
import { DAY, HOUR, SECOND } from '@porchlight/contract/limits';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '@porchlight/dev/homes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/features/events/tables';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

/** Inserts one event for each age in milliseconds, and returns their ids. */
async function insertEvents(homeId: string, ages: number[]) {
  const now = stack.clock.now();
  const rows = ages.map(age => ({
    homeId,
    kind: 'sensor',
    source: 'sensor',
    topic: 'open',
    summary: 'Door opened',
    at: new Date(now - age).toISOString(),
  } as const));
  return (await stack.db.insert(events).values(rows).returning()).map(event => event.id);
}

async function listSummaries(person: Person, query = {}) {
  return (await person.call(eventRoutes.list, { query })).events.map(event => event.summary);
}

describe('paging', () => {
  // 130 events, oldest first, in groups of 13 that share a time.
  const tiedAges = Array.from({ length: 130 }, (_, index) => HOUR - Math.floor(index / 13) * SECOND);

  it.each(['nextBefore', 'at'])('by %s returns every event once, newest first, when times tie', async (cursor) => {
    const { owner, homeId } = await setUpHome(stack);
    const expectedIds = (await insertEvents(homeId, tiedAges)).reverse();

    const pages = [await owner.call(eventRoutes.list, {
      query: { limit: 20 },
    })];
    for (const page of pages) {
      if (page.nextBefore) {
        pages.push(await owner.call(eventRoutes.list, {
          query: {
            limit: 20,
            before: cursor === 'at'
              ? page.events.at(-1)?.at
              : page.nextBefore,
          },
        }));
      }
    }

    expect(pages.length).toBeGreaterThan(4);
    expect(pages.flatMap(page => page.events.map(event => event.id))).toEqual(expectedIds);
  });

  it('splits a tie of 1,200 events over two pages', async () => {
    const { owner, homeId } = await setUpHome(stack);
    const expectedIds = (await insertEvents(homeId, Array.from<number>({ length: 1200 }).fill(HOUR))).reverse();

    const first = await owner.call(eventRoutes.list, { query: {} });
    const second = await owner.call(eventRoutes.list, {
      query: { before: first.nextBefore! },
    });

    expect(first.events).toHaveLength(1050);
    expect([
      ...first.events,
      ...second.events,
    ].map(event => event.id)).toEqual(expectedIds);
  });

  it('ends at 30 days', async () => {
    const { owner, homeId } = await setUpHome(stack);
    const [, recentId] = await insertEvents(homeId, [30 * DAY + HOUR, 30 * DAY - HOUR]);

    expect(await owner.call(eventRoutes.list, { query: {} })).toMatchObject({
      events: [
        { id: recentId },
      ],
      nextBefore: null,
    });
  });
});

describe('query parameters', () => {
  it('filters by device and by kind', async () => {
    const { owner, hub, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light', Door: 'contact' },
    });
    await owner.command({ deviceId: devices.Lamp.id, cluster: 'onoff', value: true });
    await hub.replay([
      { ieee: devices.Door.zigbeeIeee, attr: 'contactOpen', value: true },
    ]);

    expect(await listSummaries(owner, { kind: 'sensor' })).toEqual(['Door opened']);
    expect(await listSummaries(owner, { deviceId: devices.Lamp.id })).toEqual([
      'Lamp turned on',
      expect.stringContaining('was added'),
    ]);
    expect(await listSummaries(owner, { deviceId: devices.Lamp.id, kind: 'sensor' })).toEqual([]);
  });

  it('returns nothing for a device of another home', async () => {
    const [{ owner }, { devices }] = await Promise.all([
      setUpHome(stack),
      setUpHome(stack, {
        devices: { Door: 'contact' },
      }),
    ]);

    expect(await listSummaries(owner, { deviceId: devices.Door.id })).toEqual([]);
  });

  it('treats blank values as omitted', async () => {
    const { owner, homeId } = await setUpHome(stack);
    await insertEvents(homeId, [HOUR]);

    expect(await listSummaries(owner, {
      before: '',
      deviceId: '',
      kind: '',
      limit: '',
    })).toEqual(['Door opened']);
  });

  it.each([
    ['before', 'yesterday'],
    ['before', '0000-01-01T00:00:00Z'],
    ['deviceId', '7'],
    ['kind', 'door'],
    ['limit', '501'],
  ])('rejects %s=%s and names the parameter', async (field, value) => {
    const { owner } = await setUpHome(stack);

    expect(await owner.attempt(eventRoutes.list, {
      query: { [field]: value },
    })).toMatchObject({
      status: 400,
      body: {
        error: { field },
      },
    });
  });
});

describe('recording', () => {
  it('stores one slider drag as one event, with the last level and the user', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    for (const value of [20, 35, 50, 65, 80])
      await owner.command({ deviceId: devices.Lamp.id, cluster: 'level', value });

    expect((await owner.call(eventRoutes.list, {
      query: { kind: 'state' },
    })).events).toMatchObject([
      { summary: 'Lamp set to 80 %', actor: 'Owner', source: 'app' },
    ]);
  });

  it('stores no event for power readings', async () => {
    const { owner, hub, devices } = await setUpHome(stack, {
      devices: { Heater: 'outlet' },
    });
    const ieee = devices.Heater.zigbeeIeee;

    await hub.replay([
      { ieee, attr: 'watts', value: 1500 },
      { ieee, attr: 'meterKwh', value: 0.2 },
    ]);

    expect(await listSummaries(owner)).toEqual([
      expect.stringContaining('was added'),
    ]);
  });

  it('lists a scene once for the home, and once for each of its lights', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light', Spot: 'light' },
    });
    const items = [devices.Lamp, devices.Spot].map(({ id }) => ({ deviceId: id, on: true }));
    const scene = await owner.call(sceneRoutes.create, {
      body: { name: 'Evening', items },
    });

    await owner.command({ sceneId: scene.id });

    expect(await listSummaries(owner, { kind: 'state' })).toEqual(['Scene Evening activated']);
    expect(await listSummaries(owner, { kind: 'state', deviceId: devices.Spot.id })).toEqual(['Scene Evening activated']);
  });
});

describe('pruning', () => {
  it('deletes expired events over several batches, and keeps the rest', async () => {
    const { homeId } = await setUpHome(stack);
    const [recentId] = await insertEvents(homeId, [
      29 * DAY,
      ...Array.from<number>({ length: 5100 }).fill(31 * DAY),
    ]);

    await stack.setClock(stack.clock.now() + HOUR);

    await expect.poll(() => stack.db.select({ id: events.id }).from(events).where(eq(events.homeId, homeId))).toEqual([
      { id: recentId },
    ]);
  });

  it('deletes a command after 30 days', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    const { id } = await owner.command({ deviceId: devices.Lamp.id, cluster: 'onoff', value: true });

    await stack.setClock(stack.clock.now() + 30 * DAY + HOUR);

    await expect.poll(() => owner.attempt(commandRoutes.read, {
      params: { id },
    })).toMatchObject({ status: 404 });
  });
});
