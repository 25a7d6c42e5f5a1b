import { setUpHome } from '@porchlight/dev/homes';
import { LOOPBACK, tryPort } from '@porchlight/dev/ports';
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import { startVendors } from '@porchlight/dev/vendors/vendors';
import pg from 'pg';
import { afterAll, expect, it, vi } from 'vitest';
import { createServer } from '../../src/create-server';
import { createSmtpMailer } from '../../src/mail/mailer';
import { startSuiteStack } from '../support/suite-stack';
import { listMessages, replayReports } from './support';

// Hubs connect to the stack's server, and the vendors to a second server on the same database.
const secondPort = await tryPort(0);
const vendors = await startVendors({ serverUrl: `http://${LOOPBACK}:${secondPort}` });
const stack = await startSuiteStack({ env: vendors.env });
const secondServer = await createServer({
  db: stack.db,
  clock: stack.clock,
  mailer: createSmtpMailer(stack.settings),
  settings: { ...stack.settings, PORT: secondPort },
});
afterAll(() => Promise.all([
  secondServer.close(),
  vendors.close(),
]));

const PLAN = {
  devices: { Lamp: 'light' },
};

function listChangedValues(account) {
  return listMessages(account, 'ChangeReport').flatMap(report => report.event.payload.change.properties).map(property => property.value);
}

async function countLinkQueriesForReport({ homeId, hub, devices }) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await replayReports(hub, devices.Lamp, [
    ['on', true],
  ]);
  const linkQueries = query.mock.calls.filter(([statement, values]) => statement.text?.includes('"links"') && values?.includes(homeId));
  query.mockRestore();
  return linkQueries.length;
}

it('queries links during ingest only for a linked home', async () => {
  const [unlinkedHome, linkedHome] = await Promise.all([
    setUpHome(stack, PLAN),
    setUpHome(stack, PLAN),
  ]);
  await linkAccount(vendors.alexa, linkedHome.owner);
  expect(await countLinkQueriesForReport(unlinkedHome)).toBe(0);
  expect(await countLinkQueriesForReport(linkedHome)).toBeGreaterThan(0);
});

it('runs and reports a command whose hub is connected to another server', async () => {
  const { owner, devices } = await setUpHome(stack, PLAN);
  const account = await linkAccount(vendors.alexa, owner);
  await vendors.alexa.sendCommand(account, { id: devices.Lamp.id, action: 'on' });
  await expect.poll(() => listChangedValues(account)).toContain('ON');
});

it('reports to a link that was made before the server started', async () => {
  const { owner, hub, devices } = await setUpHome(stack, PLAN);
  await stack.stopServer();
  const account = await linkAccount(vendors.alexa, owner);
  await stack.startServer();
  await expect.poll(() => listChangedValues(account)).toContainEqual({ value: 'OK' });
  await replayReports(hub, devices.Lamp, [
    ['on', true],
  ]);
  await expect.poll(() => listChangedValues(account)).toContain('ON');
});
