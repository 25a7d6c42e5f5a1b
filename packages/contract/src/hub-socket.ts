// The Socket.IO connection that a hub dials, over WebSocket only.
import type { Batch } from './hub-outbox';
import type { PairingNews } from './hubs';
import * as z from 'zod';
import { settingWith } from './commands';
import { hubConfigSchema } from './hub-config';
import { LIMITS } from './limits';
import { addressSchema, idSchema, instantSchema, labelSchema, sourceSchema } from './values';

export const HUB_NAMESPACE = '/hub';

export const hubHandshakeSchema = z.object({
  /** 32 random bytes in hex. The hub's ID is derived from it. */
  secret: z.string().regex(/^[0-9a-f]{64}$/),
  firmware: labelSchema,
  /** The hub was reset on the hub itself, and says so until it is welcomed. */
  reset: z.boolean().optional(),
});
export type HubHandshake = z.infer<typeof hubHandshakeSchema>;

const order = { cmdId: idSchema, source: sourceSchema, expiresAt: instantSchema };

export const hubCommandSchema = z.union([
  settingWith({
    ...order,
    ...addressSchema.shape,
  }),
  z.object({ ...order, sceneId: idSchema }),
  z.object({
    ...order,
    targets: z.array(addressSchema),
    cluster: z.literal('onoff'),
    value: z.boolean(),
  }),
]);
export type HubCommand = z.infer<typeof hubCommandSchema>;

export const welcomeSchema = z.object({
  now: instantSchema,
  claimed: z.boolean(),
});
export const configMessageSchema = z.object({
  hash: z.string(),
  config: hubConfigSchema,
});
export const pairingMessageSchema = z.object({
  until: instantSchema.nullable(),
});

export const heartbeatSchema = z.object({
  radioReady: z.boolean(),
  configHash: z.string().regex(/^[0-9a-f]{64}$/).nullable(),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

/** Readings that the next one replaces. They skip the outbox, and are dropped while the link is down. */
export const liveReportsSchema = z
  .array(addressSchema.extend({
    attr: z.literal('watts'),
    value: z.number(),
    ts: instantSchema,
  }))
  .max(LIMITS.devicesPerHub);
export type LiveReport = z.infer<typeof liveReportsSchema>[number];

export type ServerToHub = {
  /** First on every connection. The hub sends nothing before it. */
  welcome: (message: z.infer<typeof welcomeSchema>) => void;
  /** On each connect and each change, to a claimed hub. The hub confirms it with a heartbeat. */
  config: (message: z.infer<typeof configMessageSchema>) => void;
  /** Answered by an `outcome` entry in the outbox. */
  command: (command: HubCommand) => void;
  /** Null closes pairing. */
  pairing: (message: z.infer<typeof pairingMessageSchema>) => void;
  /** Forget every device, the configuration and the outbox, then acknowledge. */
  release: (forgotten: () => void) => void;
  /** Asks a hub that has gone quiet whether it is there. */
  probe: (here: () => void) => void;
};

export type HubToServer = {
  /** After `welcome`, every 30 s, and at once when either field changes. */
  'heartbeat': (status: Heartbeat, reply: (time: { now: string }) => void) => void;
  /** One batch at a time. If it was not stored, the hub sends it again a little later. */
  'outbox': (batch: Batch, reply: (result: { stored: boolean }) => void) => void;
  'live': (reports: LiveReport[]) => void;
  'pairing:news': (news: PairingNews) => void;
};
