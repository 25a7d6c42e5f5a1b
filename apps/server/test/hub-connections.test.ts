import { once } from 'node:events';
import { LIMITS, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { expect, it } from 'vitest';
import { connectHubClient, setUpClientHome } from '../../../bench/support/hub-client';
import { createReportEntry, listDeviceEvents } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack({
  env: { RATE_LIMIT_FACTOR: '1', TRUST_PROXY: 'loopback' },
});

async function isHubOnline(owner) {
  return (await owner.snapshot()).hub.online;
}

it('tells the app when a hub disconnects', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, ['light']);
  const listener = await owner.listen();
  hub.close();
  await listener.waitFor('hub:status', status => !status.online);
  expect(await isHubOnline(owner)).toBe(false);
});

it('marks a connected hub offline after 90 s of silence', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, ['light']);
  await expect.poll(async () => (await owner.snapshot()).hub.synced).toBe(true);
  hub.socket.off('probe');
  await stack.setClock(stack.clock.now() + TIMINGS.hubSilence + SECOND);
  await expect.poll(() => isHubOnline(owner)).toBe(false);
});

it('closes the older of two connections of one hub, and keeps the hub online', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, ['light']);
  const newer = await connectHubClient(stack.url, { secret: hub.secret });
  await expect.poll(() => hub.socket.connected).toBe(false);
  expect(newer.socket.connected).toBe(true);
  expect(await isHubOnline(owner)).toBe(true);
});

it('refuses a secret that differs from the one pinned for its hub ID', async () => {
  const hub = await connectHubClient(stack.url);
  hub.close();
  await stack.db.$client.query('update hubs set secret_hash = $1 where id = $2', [
    '0'.repeat(64),
    hub.id,
  ]);
  await expect(connectHubClient(stack.url, { secret: hub.secret })).rejects.toThrow('before the welcome message');
});

it('refuses a malformed secret', async () => {
  await expect(connectHubClient(stack.url, { secret: 'short' })).rejects.toThrow('A hub must present its secret and firmware');
});

it('disconnects a hub that sends an oversized message', async () => {
  const hub = await connectHubClient(stack.url);
  hub.socket.emit('live', 'x'.repeat(LIMITS.socketMessageBytes + 1));
  await expect.poll(() => hub.socket.connected).toBe(false);
});

it.each(['heartbeat', 'outbox'])('disconnects a hub that floods %s messages, and keeps serving another', async (name) => {
  const flooder = await setUpClientHome(stack.url, ['contact']);
  const { hub, devices: [door] } = await setUpClientHome(stack.url, ['contact']);
  const disconnection = once(flooder.hub.socket, 'disconnect');
  const entry = createReportEntry(flooder.devices[0], { attr: 'battery', value: 90 });
  for (let seq = 1; seq <= 6000; seq++) {
    flooder.hub.socket.emit(name, {
      runId: flooder.devices[0].id,
      items: [
        { seq, entry },
      ],
    });
  }

  await hub.sendEntries([
    createReportEntry(door, { attr: 'contactOpen', value: true }),
  ]);
  await disconnection;
  expect(await listDeviceEvents(stack, door.id)).toMatchObject([
    { topic: 'open' },
  ]);
  expect(hub.socket.connected).toBe(true);
});

it('limits new hubs by the client address that a trusted proxy forwards', async () => {
  const newHubsPerHour = 1000;
  const connectFrom = address => connectHubClient(stack.url, {
    extraHeaders: { 'x-forwarded-for': address },
  }).then(hub => hub.close());
  for (let count = 0; count < newHubsPerHour; count += 50)
    await Promise.all(Array.from({ length: 50 }, () => connectFrom('192.0.2.1')));
  await expect(connectFrom('192.0.2.1')).rejects.toThrow('before the welcome message');
  await expect(connectFrom('192.0.2.2')).resolves.toBeUndefined();
});

it('brings every hub back online when all reconnect after a restart', async () => {
  const hubs = await Promise.all(Array.from({ length: 200 }, () => connectHubClient(stack.url, { reconnection: true })));
  const countOnline = async () => (await stack.db.$client.query('select from hubs where online and id = any($1)', [
    hubs.map(hub => hub.id),
  ])).rowCount;
  await stack.stopServer();
  expect(await countOnline()).toBe(0);
  await stack.startServer();
  await expect.poll(countOnline).toBe(hubs.length);
  hubs.forEach(hub => hub.close());
});
