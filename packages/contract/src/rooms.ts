import type { Route } from './route';
import * as z from 'zod';
import { LIMITS } from './limits';
import { nameInput } from './typed-input';
import { idParams, idSchema } from './values';

export const roomSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  name: z.string(),
  order: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

/** `order` is the place that the room moves to, from 0. The others close up around it. */
const roomInput = z.object({
  name: nameInput,
  order: z.int().min(0).max(LIMITS.roomsPerHome).optional(),
});

export const roomRoutes = {
  create: {
    method: 'POST',
    url: '/rooms',
    summary: 'Add a room',
    access: 'owner',
    body: roomInput,
    response: roomSchema,
  },
  change: {
    method: 'PATCH',
    url: '/rooms/:id',
    summary: 'Rename or reorder a room',
    access: 'owner',
    params: idParams,
    body: roomInput.partial(),
    response: roomSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/rooms/:id',
    summary: 'Delete a room; its devices stay',
    access: 'owner',
    params: idParams,
  },
} as const satisfies Record<string, Route>;
