// The production builds of the server and the hub, each in its own process.
import { expect, it } from 'vitest';
import { withCleanup } from '../../../../../bench/support/cleanup';
import { setUpBuiltHome } from '../../../../../bench/support/home';
import { startBuiltServer } from '../../../../../bench/support/server';

it('pairs an IKEA bulb, a Hue bulb and an Innr plug, and sends 80 % as move-to-level 203', () => withCleanup(async (addCleanup) => {
  const server = addCleanup(await startBuiltServer());
  const { owner, coordinator, devices } = await setUpBuiltHome(addCleanup, {
    serverUrl: server.url,
    kinds: ['ikeaBulb', 'hueBulb', 'outlet'],
  });
  expect(devices).toMatchObject([
    { vendor: 'IKEA', type: 'light' },
    { vendor: 'Philips', type: 'light' },
    { vendor: 'Innr', type: 'outlet' },
  ]);
  const [ikeaBulb, hueBulb, plug] = devices;
  const frames = [];
  coordinator.watch(frame => frames.push(frame));

  await owner.command({ deviceId: ikeaBulb.id, cluster: 'level', value: 80 });
  await owner.command({ deviceId: hueBulb.id, cluster: 'level', value: 80 });
  await owner.command({ deviceId: plug.id, cluster: 'onoff', value: true });

  expect(frames.filter(({ command }) => ['moveToLevelWithOnOff', 'on'].includes(command))).toMatchObject([
    {
      ieee: ikeaBulb.zigbeeIeee,
      endpoint: 1,
      cluster: 'genLevelCtrl',
      payload: { level: 203 },
    },
    {
      ieee: hueBulb.zigbeeIeee,
      endpoint: 11,
      cluster: 'genLevelCtrl',
      payload: { level: 203 },
    },
    {
      ieee: plug.zigbeeIeee,
      endpoint: 1,
      cluster: 'genOnOff',
      command: 'on',
    },
  ]);
}));
