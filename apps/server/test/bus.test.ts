import { createServer } from 'node:http';
import { createThrowawayDatabase } from '@porchlight/dev/database';
import { pino } from 'pino';
import { Server } from 'socket.io';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/database/connect';
import { createBus } from '../src/realtime/bus';

const database = await createThrowawayDatabase();
const db = await connectDatabase(database.url);

afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

async function startBus() {
  const bus = await createBus(new Server(createServer()), db, pino({ enabled: false }));
  onTestFinished(bus.close);
  return bus;
}

it('delivers a signal that a bus publishes as soon as it has started, and reports no gap', async () => {
  const runningBus = await startBus();
  const received = [];
  runningBus.on('hubChanged', ({ hubId }) => received.push(hubId));
  runningBus.on('missed', () => received.push('missed'));
  const hubIds = ['A', 'B', 'C'];

  for (const hubId of hubIds) {
    const newBus = await startBus();
    await newBus.publish('hubChanged', { hubId });
  }

  await expect.poll(() => received.toSorted()).toEqual(hubIds);
});
