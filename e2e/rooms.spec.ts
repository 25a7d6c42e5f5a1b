import { deviceRoutes } from '@porchlight/contract/devices';
import { roomRoutes } from '@porchlight/contract/rooms';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('a new room appears among Home\'s filters', async ({ page, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  });
  await page.getByRole('button', { name: 'Edit rooms' }).click();
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add room' }).click();
  await page.getByLabel('Room name').fill('  Living   room ');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'Living room' })).toBeVisible();
});

test('a room is renamed', async ({ page, openHome }) => {
  const { owner } = await openHome({}, '/rooms');
  await owner.call(roomRoutes.create, {
    body: { name: 'Study' },
  });
  await page.getByRole('button', { name: 'Edit Study' }).click();
  await page.getByLabel('Room name').fill('Nursery');
  await screenshots(page, 'rooms-edit');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Edit Nursery' })).toBeVisible();
});

test('rooms are reordered', async ({ page, openHome }) => {
  const { owner } = await openHome({}, '/rooms');
  for (const name of ['Hall', 'Kitchen', 'Study']) {
    await owner.call(roomRoutes.create, {
      body: { name },
    });
  }
  await page.getByRole('button', { name: 'Move Study up' }).click();
  await page.getByRole('button', { name: 'Move Study up' }).click();

  await expect(page.getByRole('button', { name: /^Edit / })).toContainText(['Study', 'Hall', 'Kitchen']);
  await expect.poll(async () => (await owner.snapshot()).rooms.map(room => room.name)).toEqual(['Study', 'Hall', 'Kitchen']);
  await expectAccessible(page);
  await screenshots(page, 'rooms');
});

test('deleting a room keeps its devices', async ({ page, openHome }) => {
  const { owner, devices } = await openHome({
    devices: { Lamp: 'light' },
  }, '/rooms');
  const room = await owner.call(roomRoutes.create, {
    body: { name: 'Study' },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Lamp.id },
    body: { roomId: room.id },
  });
  await expect(page.getByText('1 device')).toBeVisible();
  await page.getByRole('button', { name: 'Edit Study' }).click();
  await page.getByRole('button', { name: 'Delete room' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No rooms yet')).toBeVisible();
  expect((await owner.snapshot()).devices).toMatchObject([
    { name: 'Lamp', roomId: null },
  ]);
});
