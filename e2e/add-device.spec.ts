import { hubRoutes } from '@porchlight/contract/hubs';
import { TIMINGS } from '@porchlight/contract/limits';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '@porchlight/dev/homes';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('acceptance 3: pairing times out after 180 s and offers Retry', async ({ page, stack, openHome }) => {
  const { owner } = await openHome();
  const getPairingUntil = async () => (await owner.snapshot()).hub?.pairingUntil;
  await page.getByRole('button', { name: 'Add device' }).last().click();
  await expect(page.getByRole('timer')).toHaveText(/2:\d\d/);
  await screenshots(page, 'add-device-searching');

  await stack.setClock(stack.clock.now() + TIMINGS.pairing);
  await expect(page.getByText('No devices found')).toBeVisible();
  expect(await getPairingUntil()).toBeNull();
  await screenshots(page, 'add-device-timeout');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('timer')).toHaveText(/2:\d\d/);
  expect(await getPairingUntil()).not.toBeNull();
});

test('each device is listed with its type as it joins', async ({ page, openHome }) => {
  const { hub } = await openHome({}, '/add-device');
  hub.house.add('light');
  await expect(page.getByText('Light', { exact: true })).toBeVisible();
  hub.house.add('contact');
  await expect(page.getByText('Door or window sensor')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'add-device-found');
});

test('an unsupported device is named and not added', async ({ page, openHome }) => {
  const { hub, owner } = await openHome({}, '/add-device');
  hub.house.add('lock');
  await expect(page.getByText('Not supported.')).toBeVisible();
  await expect(page.getByText('Yale Assure lock')).toBeVisible();
  expect((await owner.snapshot()).devices).toEqual([]);
});

test('a joined device gets a name and a new room', async ({ page, openHome }) => {
  const { hub } = await openHome({}, '/add-device');
  hub.house.add('light');
  await page.getByRole('button', { name: 'Set up Innr colour bulb' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Reading lamp');
  await page.getByRole('radio', { name: 'New room' }).click();
  await page.getByLabel('New room\'s name').fill('Study');
  await expectAccessible(page);
  await screenshots(page, 'add-device-naming');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: 'Study' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Reading lamp' })).toBeVisible();
});

test('a joined light blinks to identify itself', async ({ page, openHome }) => {
  const { hub } = await openHome({}, '/add-device');
  const bulb = hub.house.add('light');
  await page.getByRole('button', { name: 'Set up Innr colour bulb' }).click();
  await page.getByRole('button', { name: 'Blink to identify' }).click();
  await expect.poll(() => bulb.blinks).toBe(1);
});

test('leaving Add device stops pairing', async ({ page, openHome }) => {
  const { owner } = await openHome({}, '/add-device');
  await expect(page.getByRole('timer')).toHaveText(/2:\d\d/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(async () => (await owner.snapshot()).hub?.pairingUntil).toBeNull();
});

test('a replacement bulb takes over the old one\'s name and scenes', async ({ page, openHome }) => {
  const { hub, owner, devices } = await openHome({
    devices: { Lamp: 'light' },
  });
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: devices.Lamp.id, on: true, level: 30 },
      ],
    },
  });
  await page.getByRole('button', { name: 'Open Lamp' }).click();
  await page.getByRole('button', { name: 'Replace device' }).click();
  const newBulb = hub.house.add('hueBulb');
  await page.getByRole('button', { name: 'Use this' }).click();
  await screenshots(page, 'add-device-replace');
  await page.getByRole('button', { name: 'Replace', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Lamp', exact: true }).first()).toBeVisible();
  expect((await owner.snapshot()).devices).toMatchObject([
    { id: devices.Lamp.id, name: 'Lamp', zigbeeIeee: newBulb.ieee },
  ]);
  await hub.settled();
  await owner.command({ sceneId: scene.id });
  expect(newBulb.state).toMatchObject({ on: true, level: 30 });
});

test('a device that joins a replacement hub keeps its name', async ({ page, stack, openAs }) => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  await owner.call(hubRoutes.remove);
  const { hub: newHub } = await setUpHome(stack, { owner });
  await openAs(owner);
  await expect(page.getByRole('switch', { name: 'Lamp' })).toContainText('Offline');
  await page.getByRole('button', { name: 'Add device' }).click();
  newHub.house.add('light', { ieee: devices.Lamp.zigbeeIeee });

  await expect(page.getByText('Back in its place')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('switch', { name: 'Lamp' })).not.toContainText('Offline');
});
