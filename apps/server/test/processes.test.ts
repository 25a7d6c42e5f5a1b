import { accountRoutes } from '@porchlight/contract/accounts';
import { commandRoutes } from '@porchlight/contract/commands';
import { homeRoutes } from '@porchlight/contract/homes';
import { createClient } from '@porchlight/dev/client/client';
import { signIn, signUp } from '@porchlight/dev/people';
import { openPool } from '@porchlight/server/database/connect';
import { afterAll, expect, it } from 'vitest';
import { connectHubClient, setUpClientHome } from '../../../bench/support/hub-client';
import { startBuiltServer } from '../../../bench/support/server';
import { createReportEntry } from './support/records';

const env = { RATE_LIMIT_FACTOR: '1' };
const appServer = await startBuiltServer({ env });
const hubServer = await startBuiltServer({ env, databaseUrl: appServer.databaseUrl });

afterAll(async () => {
  await hubServer.close();
  await appServer.close();
});

/** The owner's app uses one server process, and the hub the other. */
function setUpSplitHome() {
  return setUpClientHome(appServer.url, ['light'], hubServer.url);
}

function sendSwitchCommand({ owner, devices }) {
  return owner.call(commandRoutes.send, {
    body: { deviceId: devices[0].id, cluster: 'onoff', value: true },
  });
}

it('carries a command to a hub on another process, and its outcome back', async () => {
  const home = await setUpSplitHome();
  const listener = await home.owner.listen();
  home.hub.socket.on('command', ({ cmdId }) => home.hub.sendEntries([
    {
      type: 'outcome',
      cmdId,
      error: null,
      failed: [],
      ts: new Date().toISOString(),
    },
  ]));
  const { id } = await sendSwitchCommand(home);
  expect(await listener.waitFor('command:update')).toMatchObject({ id, status: 'done' });
});

it('delivers reports in order when large and small batches alternate', async () => {
  const { owner, hub, devices: [lamp] } = await setUpSplitHome();
  const listener = await owner.listen();
  const expectedHues = [];
  for (const batchSize of [100, 1, 100, 1, 100, 1]) {
    const hues = Array.from({ length: batchSize }, (_, index) => expectedHues.length + index);
    expectedHues.push(...hues);
    await hub.sendEntries(hues.map(value => createReportEntry(lamp, { attr: 'hue', value })));
  }
  await expect.poll(() => listener.all('report').map(report => report.value)).toEqual(expectedHues);
});

it('sends a configuration change to a hub on another process', async () => {
  const { owner, hub } = await setUpSplitHome();
  const receivedModes = [];
  hub.socket.on('config', ({ config }) => receivedModes.push(config.mode));
  await owner.call(homeRoutes.change, {
    body: { mode: 'away' },
  });
  await expect.poll(() => receivedModes).toContain('away');
});

it('closes the older connection of a hub that connects to another process', async () => {
  const { owner, hub } = await setUpSplitHome();
  await connectHubClient(appServer.url, { secret: hub.secret });
  await expect.poll(() => hub.socket.connected).toBe(false);
  expect((await owner.snapshot()).hub.online).toBe(true);
});

it('closes the socket of a session that signs out on another process', async () => {
  const { owner } = await setUpSplitHome();
  const listener = await owner.listen();
  await createClient(hubServer.url, owner).call(accountRoutes.signOut);
  await expect.poll(() => listener.socket.connected).toBe(false);
});

it('counts failed sign-ins across processes', async () => {
  const allowedFailureCount = 10;
  const { email } = await signUp(appServer);
  const wrongLogin = { email, password: 'wrong password' };
  for (let count = 0; count < allowedFailureCount; count++)
    await expect(signIn(appServer, wrongLogin)).rejects.toMatchObject({ status: 401 });
  await expect(signIn(hubServer, wrongLogin)).rejects.toMatchObject({ status: 429 });
});

it('makes the app reconnect when its process has missed notifications', async () => {
  const { owner } = await setUpSplitHome();
  const listener = await owner.listen();
  const db = openPool({ connectionString: appServer.databaseUrl });
  await db.query(`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`);
  await db.end();
  await expect.poll(() => listener.socket.connected).toBe(false);
});

it('fails a command whose hub was connected to a process that crashed', async () => {
  const home = await setUpSplitHome();
  await hubServer.stop('SIGKILL');
  const { id } = await sendSwitchCommand(home);
  await expect.poll(() => home.owner.call(commandRoutes.read, {
    params: { id },
  })).toMatchObject({ status: 'failed' });
  await hubServer.start();
});
