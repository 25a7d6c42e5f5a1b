import { readFile } from 'node:fs/promises';
import { alertRoutes } from '@porchlight/contract/alerts';
import { energyRoutes } from '@porchlight/contract/energy';
import { eventRoutes } from '@porchlight/contract/events';
import { linkRoutes } from '@porchlight/contract/links';
import { createSettableClock } from '@porchlight/dev/clock';
import { createThrowawayDatabase } from '@porchlight/dev/database';
import { signIn } from '@porchlight/dev/people';
import { startStack } from '@porchlight/dev/stack';
import { afterAll, describe, expect, it } from 'vitest';
import { openPool } from '../src/database/connect';

const database = await createThrowawayDatabase();
const pool = openPool({ connectionString: database.url });
await pool.query(await readFile(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8'));
await pool.end();

const stack = await startStack({
  databaseUrl: database.url,
  clock: createSettableClock({ start: '2027-01-08T12:00:00Z' }),
});
const owner = await signIn(stack, { email: 'owner@example.com', password: '3ddf5046e57e3caa' });

afterAll(async () => {
  await stack.close();
  await database.drop();
});

describe('a database in the first format', () => {
  it('keeps the home and its records', async () => {
    const snapshot = await owner.snapshot();
    const [lamp] = snapshot.devices;
    expect(snapshot).toMatchObject({
      home: { name: 'Test home', timeZone: 'Europe/Amsterdam', tariffPerKwh: 0.3 },
      rooms: [
        { id: lamp.roomId, name: 'Hall' },
      ],
      devices: [
        {
          name: 'Lamp',
          state: { level: 40 },
        },
        { name: 'Spot' },
        { name: 'Plug' },
        { name: 'Door' },
        {
          name: 'Remote',
          targets: [lamp.id],
        },
      ],
      scenes: [
        {
          name: 'Evening',
          items: [
            { deviceId: lamp.id, level: 30 },
            { level: 60 },
          ],
        },
      ],
      timers: [
        {
          time: '07:00',
          targets: [lamp.id],
          enabled: true,
        },
      ],
      rules: [
        {
          event: 'open',
          targets: [lamp.id],
          enabled: true,
        },
      ],
    });
  });

  it('keeps members', async () => {
    const member = await signIn(stack, { email: 'member@example.com', password: 'member-password' });
    expect(await member.snapshot()).toMatchObject({
      role: 'member',
      home: { name: 'Test home' },
    });
  });

  it('keeps events', async () => {
    const { events } = await owner.call(eventRoutes.list, { query: {} });
    expect(events.map(event => event.summary)).toContain('Door opened');
  });

  it('keeps energy samples', async () => {
    const { samples } = await owner.call(energyRoutes.list, {
      query: { from: '2027-01-08T00:00:00Z', to: '2027-01-09T00:00:00Z' },
    });
    expect(samples).toMatchObject([
      { hourStart: '2027-01-08T10:00:00.000Z', kwh: 0.1 },
    ]);
  });

  it('keeps notification preferences', async () => {
    expect(await owner.call(alertRoutes.readSettings)).toMatchObject({
      notifyPrefs: [
        { enabled: true, awayOnly: false },
      ],
    });
  });

  it('keeps links', async () => {
    const { services } = await owner.call(linkRoutes.list);
    expect(services.find(({ service }) => service === 'google')).toMatchObject({
      link: { status: 'linked' },
    });
  });
});
