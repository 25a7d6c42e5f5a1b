import type { Page } from '@playwright/test';
import type { Person } from '@porchlight/dev/people';
import { deviceRoutes } from '@porchlight/contract/devices';
import { roomRoutes } from '@porchlight/contract/rooms';
import { setUpHome } from '@porchlight/dev/homes';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

async function createRoom(owner: Person, name: string, devices: { id: string }[]) {
  const room = await owner.call(roomRoutes.create, {
    body: { name },
  });
  for (const { id } of devices) {
    await owner.call(deviceRoutes.change, {
      params: { id },
      body: { roomId: room.id },
    });
  }
}

test('acceptance 5: a tile reverts when the hub drops its command', async ({ page, openHome }) => {
  const { hub, devices } = await openHome({
    devices: { Kettle: 'outlet' },
  });
  await hub.setFaults({ drop: true });
  await getSwitch(page, 'Kettle').click();
  await expect(getSwitch(page, 'Kettle')).toBeChecked();

  await expect(page.getByText('Device did not respond')).toBeVisible();
  await expect(getSwitch(page, 'Kettle')).not.toBeChecked();
  expect(devices.Kettle.virtual.state.on).toBe(false);
});

test('tapping a tile switches its device', async ({ page, openHome }) => {
  const { devices } = await openHome({
    devices: { Lamp: 'light' },
  });
  await getSwitch(page, 'Lamp').click();
  await expect.poll(() => devices.Lamp.virtual.state.on).toBe(true);
  await expect(getSwitch(page, 'Lamp')).toContainText('On · 100 %');
});

test('tiles of every type follow their devices\' reports', async ({ page, openHome }) => {
  const longName = 'Reading lamp behind the settee';
  const { owner, devices } = await openHome({
    devices: {
      'Pendant': 'light',
      [longName]: 'light',
      'Heater': 'outlet',
      'Front door': 'contact',
      'Hall motion': 'motion',
      'Dimmer': 'remote',
    },
  });
  await createRoom(owner, 'Living room', [
    devices.Pendant,
    devices[longName],
    devices.Heater,
    devices.Dimmer,
  ]);
  await createRoom(owner, 'Hall', [devices['Front door'], devices['Hall motion']]);
  devices.Pendant.virtual.set({ on: true, level: 60, ctKelvin: 2700 });
  devices[longName].virtual.set({ on: true, hue: 280, sat: 80 });
  devices.Heater.virtual.set({ on: true });
  devices.Heater.virtual.plugIn(800);
  devices['Front door'].virtual.set({ contactOpen: true });
  devices['Hall motion'].virtual.set({ motion: true });
  devices.Dimmer.virtual.set({ battery: 10 });

  await expect(getSwitch(page, 'Pendant')).toContainText('On · 60 %');
  await expect(getSwitch(page, 'Heater')).toContainText('On · 800 W');
  await expect(page.getByRole('button', { name: 'Open Front door' })).toContainText('Open');
  await expect(page.getByRole('button', { name: 'Open Hall motion' })).toContainText('Motion');
  await expect(page.getByRole('button', { name: 'Open Dimmer' })).toContainText('Battery 10 %');
  await screenshots(page, 'home');
  await expectAccessible(page);
});

test('a room\'s switch turns on only that room\'s lights', async ({ page, openHome }) => {
  const { owner, devices } = await openHome({
    devices: {
      Ceiling: 'light',
      Counter: 'light',
      Kettle: 'outlet',
      Porch: 'light',
    },
  });
  await createRoom(owner, 'Kitchen', [devices.Ceiling, devices.Counter, devices.Kettle]);
  await getSwitch(page, 'Kitchen lights').click();
  await expect.poll(() => Object.values(devices).filter(device => device.virtual.state.on).map(device => device.name)).toEqual(['Ceiling', 'Counter']);
});

test('"Turn all off" leaves outlets on', async ({ page, openHome }) => {
  const { devices } = await openHome({
    devices: { Ceiling: 'light', Porch: 'light', Freezer: 'outlet' },
  });
  Object.values(devices).forEach(device => device.virtual.set({ on: true }));
  await expect(page.getByText('2 lights on')).toBeVisible();
  await page.getByRole('button', { name: 'Turn all lights off' }).click();
  await expect.poll(() => Object.values(devices).filter(device => device.virtual.state.on).map(device => device.name)).toEqual(['Freezer']);
});

test('the mode switch sets the home to Away', async ({ page, openHome }) => {
  const { owner } = await openHome({
    devices: { Lamp: 'light' },
  });
  await getSwitch(page, 'Away').click();
  await expect.poll(async () => (await owner.snapshot()).home?.mode).toBe('away');
});

test('a protected outlet is switched off only after a confirmation', async ({ page, stack, openAs }) => {
  const { owner, hub, devices } = await setUpHome(stack, {
    devices: { Freezer: 'outlet' },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Freezer.id },
    body: { protected: true },
  });
  devices.Freezer.virtual.set({ on: true });
  await hub.settled();
  await openAs(owner);

  await getSwitch(page, 'Freezer').click();
  await expect(page.getByRole('dialog', { name: 'Switch off Freezer?' })).toBeVisible();
  expect(hub.commands).toEqual([]);
  await page.getByRole('button', { name: 'Switch off' }).click();
  await expect.poll(() => devices.Freezer.virtual.state.on).toBe(false);
});

test('a tile shows the time left until its device is switched off', async ({ page, openHome }) => {
  const { owner, devices } = await openHome({
    devices: { Heater: 'outlet' },
  });
  await owner.command({ deviceId: devices.Heater.id, cluster: 'onoff', value: true });
  await owner.command({ deviceId: devices.Heater.id, cluster: 'offAfter', value: 90 });
  await expect(getSwitch(page, 'Heater')).toContainText('Off in 1 h 30 min');
});

test('the home switcher shows the other home\'s devices', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHome(stack, {
    name: 'Flat',
    devices: { Lamp: 'light' },
  });
  await setUpHome(stack, {
    owner,
    name: 'Cabin',
    devices: { Heater: 'outlet' },
  });
  await openAs(owner);
  await page.getByRole('button', { name: 'Flat, switch home' }).click();
  await page.getByRole('radio', { name: 'Cabin' }).click();

  await expect(getSwitch(page, 'Heater')).toBeEnabled();
  await expect(getSwitch(page, 'Lamp')).toBeHidden();
});
