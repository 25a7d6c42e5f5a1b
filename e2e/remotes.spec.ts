import { deviceRoutes } from '@porchlight/contract/devices';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { expectAccessible } from './support/accessibility';
import { openDeviceDetail } from './support/device-detail';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('a remote switches the targets chosen in Device detail', async ({ page, openHome }) => {
  const { hub, devices: { Lamp, Fan, Remote } } = await openHome({
    devices: { Lamp: 'light', Fan: 'outlet', Remote: 'toggleRemote' },
  });
  await openDeviceDetail(page, 'Remote');

  await page.getByRole('button', { name: 'Choose lights and outlets' }).click();
  await page.getByRole('checkbox', { name: 'Lamp' }).click();
  await screenshots(page, 'device-picker');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Switches 1 device')).toBeVisible();
  await hub.settled();
  Remote.virtual.press('toggle');

  await expect.poll(() => Lamp.virtual.state.on).toBe(true);
  expect(Fan.virtual.state.on).toBe(false);
  await expectAccessible(page);
  await screenshots(page, 'remote');
});

test('a button pressed while the sheet listens can be assigned a scene', async ({ page, openHome }) => {
  const { owner, hub, devices: { Lamp, Remote } } = await openHome({
    devices: { Lamp: 'light', Remote: 'toggleRemote' },
  });
  await owner.call(sceneRoutes.create, {
    body: {
      name: 'Reading',
      items: [
        { deviceId: Lamp.id, level: 65 },
      ],
    },
  });
  await openDeviceDetail(page, 'Remote');
  await page.getByRole('button', { name: 'Set up a button' }).click();
  await expect(page.getByText('Press a button on the remote')).toBeVisible();
  await screenshots(page, 'remote-listening');

  Remote.virtual.press('arrow_left_click');
  await expect(page.getByRole('radio', { name: 'Arrow left click' })).toBeChecked();
  await page.getByRole('radio', { name: 'Activate a scene' }).click();
  await page.getByRole('radio', { name: 'Reading' }).click();
  await expectAccessible(page);
  await screenshots(page, 'remote-button');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Activates Reading' })).toBeVisible();
  await hub.settled();
  Remote.virtual.press('arrow_left_click');

  await expect.poll(() => Lamp.virtual.state.level).toBe(65);
});

test('resetting a button removes its action', async ({ page, openHome }) => {
  const { owner, devices: { Remote } } = await openHome({
    devices: { Remote: 'toggleRemote' },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: Remote.id },
    body: {
      buttons: [
        { press: 'arrow_left_click', action: 'dimmer' },
      ],
    },
  });
  await openDeviceDetail(page, 'Remote');

  await page.getByRole('button', { name: 'Arrow left click' }).click();
  await page.getByRole('button', { name: 'Reset this button' }).click();

  await expect(page.getByText('Arrow left click')).toHaveCount(0);
  expect((await owner.snapshot()).devices[0]?.buttons).toEqual([]);
});
