import { hubRoutes } from '@porchlight/contract/hubs';
import { LIMITS, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { expect, it } from 'vitest';
import { createJoinedEntry, setUpClientHome } from '../../../bench/support/hub-client';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

it('gives two devices of one product distinct names', async () => {
  const { devices } = await setUpClientHome(stack.url, ['light', 'light']);
  expect(devices.map(device => device.name)).toEqual(['light', 'light 2']);
});

it('shortens a long product name at a word boundary', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, ['light']);
  const entry = createJoinedEntry('light');
  entry.node.product = 'Hue white and color ambiance E26/E27/E14 with Bluetooth';
  await hub.sendEntries([entry]);
  expect((await owner.snapshot()).devices.at(-1).name).toBe('Hue white and color ambiance');
});

it('refuses a device past the limit and tells the app why', async () => {
  const { owner, hub } = await setUpClientHome(stack.url, Array.from({ length: LIMITS.devicesPerHub }).fill('light'));
  const listener = await owner.listen();
  await hub.sendEntries([
    createJoinedEntry('outlet'),
  ]);
  expect(await listener.waitFor('pairing:news')).toMatchObject({ status: 'full' });
  expect((await owner.snapshot()).devices).toHaveLength(LIMITS.devicesPerHub);
});

it('does not open pairing on an offline hub', async () => {
  const { owner, hub } = await setUpHome(stack);
  await hub.setFaults({ offline: true });
  await expect(owner.call(hubRoutes.startPairing)).rejects.toMatchObject({ code: 'hub_offline' });
  expect((await owner.snapshot()).hub.pairingUntil).toBeNull();
});

it('admits no device after the 180 s of pairing', async () => {
  const { owner, hub } = await setUpHome(stack);
  await owner.call(hubRoutes.startPairing);
  await stack.setClock(stack.clock.now() + TIMINGS.pairing + SECOND);
  hub.house.add('light');
  await hub.settled();
  expect(await owner.snapshot()).toMatchObject({
    hub: { pairingUntil: null },
    devices: [],
  });
});
