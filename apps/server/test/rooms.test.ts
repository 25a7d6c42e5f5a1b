import { deviceRoutes } from '@porchlight/contract/devices';
import { LIMITS } from '@porchlight/contract/limits';
import { roomRoutes } from '@porchlight/contract/rooms';
import { setUpHome } from '@porchlight/dev/homes';
import { expect, it } from 'vitest';
import { getDevice } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

async function createRooms(owner, names) {
  const rooms = [];
  for (const name of names) {
    rooms.push(await owner.call(roomRoutes.create, {
      body: { name },
    }));
  }
  return rooms;
}

async function listRooms(owner) {
  return (await owner.snapshot()).rooms.map(room => `${room.order} ${room.name}`);
}

it('moves a room to the given index', async () => {
  const { owner } = await setUpHome(stack);
  const [, , attic] = await createRooms(owner, ['Hall', 'Kitchen', 'Attic']);
  await owner.call(roomRoutes.change, {
    params: { id: attic.id },
    body: { order: 0 },
  });
  expect(await listRooms(owner)).toEqual(['0 Attic', '1 Hall', '2 Kitchen']);
});

it('keeps the index of a renamed room', async () => {
  const { owner } = await setUpHome(stack);
  const [hall] = await createRooms(owner, ['Hall', 'Kitchen']);
  await owner.call(roomRoutes.change, {
    params: { id: hall.id },
    body: { name: '  Porch ' },
  });
  expect(await listRooms(owner)).toEqual(['0 Porch', '1 Kitchen']);
});

it('renumbers the remaining rooms after a deletion', async () => {
  const { owner } = await setUpHome(stack);
  const [hall] = await createRooms(owner, ['Hall', 'Kitchen', 'Attic']);
  await owner.call(roomRoutes.remove, {
    params: { id: hall.id },
  });
  expect(await listRooms(owner)).toEqual(['0 Kitchen', '1 Attic']);
});

it('keeps the devices of a deleted room', async () => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  const [hall] = await createRooms(owner, ['Hall']);
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Lamp.id },
    body: { roomId: hall.id },
  });
  await owner.call(roomRoutes.remove, {
    params: { id: hall.id },
  });
  expect(await getDevice(owner, devices.Lamp.id)).toMatchObject({ roomId: null });
});

it('stores markup and SQL in a name as plain text', async () => {
  const { owner } = await setUpHome(stack);
  await createRooms(owner, ['<b>\'; drop table rooms;--']);
  expect(await listRooms(owner)).toEqual(['0 <b>\'; drop table rooms;--']);
});

it.each([
  '',
  '   ',
  'x'.repeat(LIMITS.nameLength + 1),
])('refuses the name %j and names the field', async (name) => {
  const { owner } = await setUpHome(stack);
  await expect(createRooms(owner, [name])).rejects.toMatchObject({ status: 400, field: 'name' });
});

it('enforces the room limit under concurrent requests', async () => {
  const { owner } = await setUpHome(stack);
  await Promise.allSettled(Array.from({ length: LIMITS.roomsPerHome + 5 }, (_, index) => createRooms(owner, [`Room ${index}`])));
  expect(await listRooms(owner)).toHaveLength(LIMITS.roomsPerHome);
});
