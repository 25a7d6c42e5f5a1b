import { accountRoutes } from '@porchlight/contract/accounts';
import { commandRoutes } from '@porchlight/contract/commands';
import { homeRoutes } from '@porchlight/contract/homes';
import { memberRoutes } from '@porchlight/contract/members';
import { createClient } from '@porchlight/dev/client/client';
import { addMember } from '@porchlight/dev/members';
import { signIn, signUp } from '@porchlight/dev/people';
import { connectDatabase } from '@porchlight/server/database/connect';
import { afterAll, expect, it } from 'vitest';
import { connectHubClient, setUpClientHome } from '../../../bench/support/hub-client';
import { startBuiltServer } from '../../../bench/support/server';
import { createReportEntry } from './support/records';
import { findTablesContaining } from './support/tables';

const env = { RATE_LIMIT_FACTOR: '1' };
const appServer = await startBuiltServer({ env });
// Either process may send a queued mail, so both use one mailbox.
const hubServer = await startBuiltServer({
  env: { ...env, SMTP_URL: appServer.mailbox.url },
  databaseUrl: appServer.databaseUrl,
});
const db = await connectDatabase(appServer.databaseUrl);

afterAll(async () => {
  await db.$client.end();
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

it('closes the socket of a member who is removed on another process, before the next report', async () => {
  const { owner, hub, devices: [lamp] } = await setUpSplitHome();
  const member = await addMember(appServer, owner);
  const [ownerListener, memberListener] = await Promise.all([
    owner.listen(),
    member.listen(),
  ]);

  await createClient(hubServer.url, owner).call(memberRoutes.remove, {
    params: { id: member.membershipId },
  });
  await hub.sendEntries([
    createReportEntry(lamp, { attr: 'hue', value: 1 }),
  ]);

  await ownerListener.waitFor('report');
  await expect.poll(() => memberListener.socket.connected).toBe(false);
  expect(memberListener.all('report')).toEqual([]);
});

it('leaves the id of a deleted account in no table after a large signal that contained it', async () => {
  const { owner, hub, devices: [lamp, door] } = await setUpClientHome(appServer.url, ['light', 'contact'], hubServer.url);
  await owner.call(homeRoutes.change, {
    body: { mode: 'away' },
  });
  const listener = await owner.listen();
  // The alert's signal lists its recipients, and the reports take it past PostgreSQL's 8000 bytes per notification.
  await hub.sendEntries([
    ...Array.from({ length: 99 }, (_, value) => createReportEntry(lamp, { attr: 'hue', value })),
    createReportEntry(door, { attr: 'contactOpen', value: true }),
  ]);
  await listener.waitFor('event:new', event => event.alert);

  await owner.call(accountRoutes.remove, {
    body: { password: owner.password },
  });

  expect(await findTablesContaining({ db }, owner.user.id)).toEqual([]);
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
  await db.$client.query(`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`);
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
