// The app's Socket.IO connection, on the main namespace. It only listens.
import * as z from 'zod';
import { commandUpdateSchema } from './commands';
import { eventSchema } from './events';
import { hubStatusSchema, pairingNewsSchema } from './hubs';
import { readingWith, reportFields } from './reports';
import { idSchema } from './values';

/** A refused handshake's error has the API's `{code, message}` as its `data`. */
export const appHandshakeSchema = z.object({
  token: z.string().max(500),
  homeId: idSchema.nullish(),
});

export const appMessageSchemas = {
  'report': readingWith({ ...reportFields, deviceId: idSchema }),
  /** Follows the reports that the command caused, and may arrive before the reply to `POST /commands`. */
  'command:update': commandUpdateSchema,
  'hub:status': hubStatusSchema,
  /** An id that was sent before replaces that event. `alert` marks the copy for a person who is to be alerted. */
  'event:new': eventSchema.extend({
    alert: z.boolean().optional(),
  }),
  'pairing:news': pairingNewsSchema,
  /** Something that people set up has changed, or a device has joined: read `GET /home` again. */
  'home:changed': z.object({ homeId: idSchema }),
};

export type AppMessages = { [Name in keyof typeof appMessageSchemas]: z.infer<typeof appMessageSchemas[Name]> };
export type AppMessage = { [Name in keyof AppMessages]: [Name, AppMessages[Name]] }[keyof AppMessages];
