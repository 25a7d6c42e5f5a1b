import type { Room } from '@porchlight/contract/rooms';
import type { HomeChange } from '../homes/home-change';
import { LIMITS } from '@porchlight/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { newId } from '../../database/columns';
import { byId, limitReached } from '../../http/errors';
import { recordsOf } from '../homes/records';
import { rooms } from './tables';

async function saveInOrder(change: HomeChange, list: Room[]): Promise<void> {
  if (list.length === 0)
    return;
  await change.tx
    .insert(rooms)
    .values(list.map((room, order) => ({ ...room, order })))
    .onConflictDoUpdate({
      target: rooms.id,
      set: { name: sql`excluded.name`, order: sql`excluded."order"` },
    });
}

async function place(change: HomeChange, room: Room, others: Room[]): Promise<Room> {
  const order = Math.min(room.order, others.length);
  await saveInOrder(change, others.toSpliced(order, 0, room));
  return { ...room, order };
}

async function singleOut(change: HomeChange, id: string): Promise<{ room: Room; others: Room[] }> {
  const all = await recordsOf(change).rooms();
  return {
    room: byId(all, id, 'Room'),
    others: all.filter(room => room.id !== id),
  };
}

export async function createRoom(change: HomeChange, input: { name: string; order?: number }): Promise<Room> {
  const others = await recordsOf(change).rooms();
  if (others.length >= LIMITS.roomsPerHome)
    throw limitReached(LIMITS.roomsPerHome, 'rooms');
  return place(change, {
    id: newId(),
    homeId: change.home.id,
    order: others.length,
    ...input,
  }, others);
}

export async function updateRoom(change: HomeChange, id: string, input: { name?: string; order?: number }): Promise<Room> {
  const { room, others } = await singleOut(change, id);
  return place(change, {
    ...room,
    ...input,
  }, others);
}

export async function removeRoom(change: HomeChange, id: string): Promise<void> {
  const { others } = await singleOut(change, id);
  await change.tx.delete(rooms).where(eq(rooms.id, id));
  await saveInOrder(change, others);
}
