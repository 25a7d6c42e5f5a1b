import { timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { MINUTE } from '@porchlight/contract/limits';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { expectAccessible } from './support/accessibility';
import { openDeviceDetail } from './support/device-detail';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('a light set to stay off after a power cut is off when the power returns', async ({ page, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true });
  await openDeviceDetail(page, 'Lamp');
  await page.getByRole('button', { name: 'After a power cut' }).click();
  await page.getByRole('radio', { name: 'Stay off' }).click();
  await expect.poll(() => Lamp.virtual.state).toMatchObject({ on: true, powerOn: 'off' });

  Lamp.virtual.setPower(false);
  Lamp.virtual.setPower(true);

  await expect(page.getByRole('switch', { name: 'Power' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'After a power cut' })).toContainText('Stay off');
});

test('a protected outlet switches off after confirmation', async ({ page, openHome }) => {
  const { devices: { Freezer } } = await openHome({
    devices: { Freezer: 'outlet' },
  });
  Freezer.virtual.plugIn(86);
  await openDeviceDetail(page, 'Freezer');
  await page.getByRole('switch', { name: 'Power' }).click();
  await page.getByRole('switch', { name: 'Protect' }).click();
  await expect(page.getByText('Protected', { exact: true }).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'outlet');

  await page.getByRole('switch', { name: 'Power' }).click();
  await page.getByRole('dialog', { name: 'Switch off Freezer?' }).getByRole('button', { name: 'Switch off' }).click();

  await expect.poll(() => Freezer.virtual.state.on).toBe(false);
});

test('a protected outlet stays on when the confirmation is dismissed', async ({ page, openHome }) => {
  const { owner, hub, devices: { Freezer } } = await openHome({
    devices: { Freezer: 'ikeaOutlet' },
  });
  await owner.command({ deviceId: Freezer.id, cluster: 'onoff', value: true });
  await owner.call(deviceRoutes.change, {
    params: { id: Freezer.id },
    body: { protected: true },
  });
  await openDeviceDetail(page, 'Freezer');
  await expect(page.getByRole('switch', { name: 'Protect' })).toBeChecked();

  await page.getByRole('switch', { name: 'Power' }).click();
  await screenshots(page, 'outlet-confirmation');
  await page.getByRole('dialog').press('Escape');

  await expect(page.getByRole('switch', { name: 'Power' })).toBeChecked();
  await hub.settled();
  expect(hub.commands).toMatchObject([
    { cluster: 'onoff', value: true },
  ]);
});

test('a countdown shows its remaining time and switches the outlet off', async ({ page, stack, openHome }) => {
  const { owner, devices: { Heater } } = await openHome({
    devices: { Heater: 'outlet' },
  });
  await owner.command({ deviceId: Heater.id, cluster: 'onoff', value: true });
  await openDeviceDetail(page, 'Heater');
  const countdownRow = page.getByRole('button', { name: 'Switch off after' });

  await countdownRow.click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.getByRole('button', { name: 'Increase: Time' }).click();
  await expectAccessible(page);
  await screenshots(page, 'off-after');
  await page.getByRole('button', { name: 'Start countdown' }).click();
  await expect(countdownRow).toContainText('20 min left');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId(`tile-${Heater.id}`)).toContainText('20 min');

  await stack.setClock(stack.clock.now() + 20 * MINUTE);
  await expect(page.getByRole('switch', { name: 'Heater', exact: true })).not.toBeChecked();
  expect(Heater.virtual.state.on).toBe(false);
});

test('a cancelled countdown leaves the outlet on', async ({ page, stack, openHome }) => {
  const { owner, hub, devices: { Heater } } = await openHome({
    devices: { Heater: 'outlet' },
  });
  await owner.command({ deviceId: Heater.id, cluster: 'onoff', value: true });
  await owner.command({ deviceId: Heater.id, cluster: 'offAfter', value: 30 });
  await openDeviceDetail(page, 'Heater');
  const countdownRow = page.getByRole('button', { name: 'Switch off after' });

  await countdownRow.click();
  await page.getByRole('button', { name: 'Cancel countdown' }).click();
  await expect(countdownRow).toContainText('Start a countdown');
  await stack.setClock(stack.clock.now() + 30 * MINUTE);
  await hub.settled();

  expect(Heater.virtual.state.on).toBe(true);
});

test('sensor detail updates when the sensor reports', async ({ page, openHome }) => {
  const { devices: { Door } } = await openHome({
    devices: { Door: 'contact' },
  });
  await openDeviceDetail(page, 'Door');

  Door.virtual.set({ contactOpen: true, battery: 12 });

  await expect(page.getByText('Open', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Change the battery soon')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'sensor');
});

test('an offline light shows a notice and disables its controls', async ({ page, openHome }) => {
  const { hub, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');

  await hub.replay([
    { ieee: Lamp.zigbeeIeee, attr: 'on', value: true },
    { ieee: Lamp.zigbeeIeee, attr: 'online', value: false },
  ]);

  await expect(page.getByText('Check that it has power')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Brightness' })).toBeDisabled();
  await expectAccessible(page);
  await screenshots(page, 'light-offline');
});

test('renaming a device normalises the whitespace in its name', async ({ page, openHome }) => {
  const { owner } = await openHome({
    devices: { Door: 'contact' },
  });
  await openDeviceDetail(page, 'Door');

  await page.getByRole('button', { name: 'Name Door' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Front  door ');
  await screenshots(page, 'rename');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Front door' })).toBeVisible();
  expect((await owner.snapshot()).devices[0]?.name).toBe('Front door');
});

test('closing the rename sheet with an unsaved name asks for confirmation', async ({ page, openHome }) => {
  await openHome({
    devices: { Door: 'contact' },
  });
  await openDeviceDetail(page, 'Door');
  await page.getByRole('button', { name: 'Name Door' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Front door');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Front door');
});

test.describe('with animations', () => {
  test.use({
    contextOptions: { reducedMotion: 'no-preference' },
  });

  test('a device moves to the room picked in the sheet', async ({ page, openHome }) => {
    const { owner } = await openHome({
      devices: { Door: 'contact' },
    });
    const hall = await owner.call(roomRoutes.create, {
      body: { name: 'Hall' },
    });
    await openDeviceDetail(page, 'Door');

    await page.getByRole('button', { name: 'Room No room' }).click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Hall' }).click();

    await expect(page.getByRole('button', { name: 'Room Hall' })).toBeVisible();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    expect((await owner.snapshot()).devices[0]?.roomId).toBe(hall.id);
  });

  test('an open sheet ends at the bottom edge of the screen', async ({ page, openHome }) => {
    await openHome({
      devices: { Door: 'contact' },
    });
    await openDeviceDetail(page, 'Door');

    await page.getByRole('button', { name: 'Name Door' }).click();

    const getBottomGap = () => page.getByRole('dialog').evaluate(sheet => Math.round(Math.abs(innerHeight - sheet.getBoundingClientRect().bottom)));
    await page.getByRole('button', { name: 'Save' }).hover();
    await expect.poll(getBottomGap).toBe(0);
  });
});

test('deleting a device first lists the scenes and automations that it affects', async ({ page, openHome }) => {
  const { owner, devices: { Lamp, Spot } } = await openHome({
    devices: { Lamp: 'light', Spot: 'light' },
  });
  await owner.call(sceneRoutes.create, {
    body: {
      name: 'Dinner',
      items: [
        { deviceId: Lamp.id },
        { deviceId: Spot.id },
      ],
    },
  });
  await owner.call(timerRoutes.create, {
    body: {
      time: '07:30',
      action: 'on',
      targets: [Lamp.id],
    },
  });
  await openDeviceDetail(page, 'Lamp');
  const sheet = page.getByRole('dialog', { name: 'Delete Lamp?' });

  await page.getByRole('button', { name: 'Delete device' }).click();
  await expect(sheet).toContainText(/Dinner.*keeps its other lights.*07:30.*will be disabled/);
  await expectAccessible(page);
  await screenshots(page, 'delete-device');
  await sheet.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByTestId(`tile-${Spot.id}`)).toBeVisible();
  await expect(page.getByTestId(`tile-${Lamp.id}`)).toHaveCount(0);
  expect((await owner.snapshot()).scenes).toMatchObject([
    {
      items: [
        { deviceId: Spot.id },
      ],
    },
  ]);
});

test('the delete sheet offers to replace the device', async ({ page, openHome }) => {
  const { devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');

  await page.getByRole('button', { name: 'Delete device' }).click();
  await page.getByRole('button', { name: 'Replace instead' }).click();

  await expect(page).toHaveURL(`/add-device?replaceDeviceId=${Lamp.id}`);
});
