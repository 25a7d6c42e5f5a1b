import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { alertRoutes } from '@porchlight/contract/alerts';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { createVirtualRadio } from '@porchlight/dev/house/virtual-radio';
import { startVirtualHub } from '@porchlight/dev/hubs/virtual-hub';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { startBuiltServer } from '../../../../bench/support/server';
import { startSuiteStack } from '../support/suite-stack';
import { setUpMonitoredHome } from './support';

const stack = await startSuiteStack();
const secondServer = await startBuiltServer({
  databaseUrl: stack.databaseUrl,
  env: { AUTH_SECRET: stack.settings.AUTH_SECRET, SMTP_URL: stack.mailbox.url },
});
afterAll(() => secondServer.close());

it('suppresses a repeat that reaches a second server process', async () => {
  const storeDirectory = await mkdtemp(join(tmpdir(), 'porchlight-'));
  onTestFinished(() => rm(storeDirectory, { recursive: true }));
  const storeFile = join(storeDirectory, 'hub.db');
  const { owner, hub, devices, openAndCloseDoor } = await setUpMonitoredHome(stack, { hub: await stack.startHub({ storeFile }) });
  await owner.call(alertRoutes.changeNotifyPref, {
    params: { id: devices.Door.id },
    body: { awayOnly: false },
  });
  const listener = await owner.listen();
  const start = stack.clock.now() - 2 * MINUTE;
  await openAndCloseDoor(start);

  stack.hubs.delete(hub.id);
  await hub.stop();
  const server = {
    url: secondServer.url,
    db: stack.db,
    isRunning: () => true,
  };
  const movedHub = await startVirtualHub({
    house: hub.house,
    radio: createVirtualRadio(hub.house),
    storeFile,
    server,
  });
  onTestFinished(() => movedHub.stop());
  for (const ts of [start + 30 * SECOND, start + 60 * SECOND]) {
    await movedHub.replay([true, false].map(value => ({
      ieee: devices.Door.zigbeeIeee,
      attr: 'contactOpen',
      value,
      ts,
    })));
  }

  await expect
    .poll(() => listener.all('event:new').filter(event => event.topic === 'open').map(event => Boolean(event.alert)))
    .toEqual([true, false, true]);
});
