// What a hub stores until the server has it. The server applies entries in order, exactly once.
import * as z from 'zod';
import { actionSchema, scheduleSchema, triggerSchema } from './automations';
import { traitsSchema } from './devices';
import { LIMITS } from './limits';
import { readingWith, reportFields } from './reports';
import { addressSchema, idSchema, ieeeSchema, instantSchema, labelSchema } from './values';

const addresses = z.array(addressSchema).max(LIMITS.devicesPerHub);

/** One Zigbee address and the devices on it. */
const nodeSchema = z.object({
  ieee: ieeeSchema,
  vendor: labelSchema,
  model: labelSchema,
  /** What it is called until someone names it. */
  product: labelSchema,
  endpoints: z.array(traitsSchema.extend({ endpoint: addressSchema.shape.endpoint })).max(LIMITS.devicesPerHub),
});
export type ZigbeeNode = z.infer<typeof nodeSchema>;

/** Carries its own description, as the timer or rule may have changed by the time that it arrives. */
const causeSchema = z.discriminatedUnion('type', [
  scheduleSchema.omit({ days: true }).extend({
    type: z.literal('timer'),
    id: idSchema,
  }),
  // A motion rule's "then off" comes as `noMotion` with its minutes.
  triggerSchema.pick({ event: true, noMotionMin: true }).extend({
    type: z.literal('rule'),
    id: idSchema,
    sensor: addressSchema,
  }),
  z.object({
    type: z.literal('offAfter'),
  }),
]);

export const entrySchema = z.discriminatedUnion('type', [
  readingWith({
    ...reportFields,
    type: z.literal('report'),
  }),
  // `joined` adds the node's devices to the home, or gives them their old places. `described` only updates known ones.
  z.object({
    type: z.literal(['joined', 'described']),
    node: nodeSchema,
    ts: instantSchema,
  }),
  z.object({
    type: z.literal('removed'),
    ieee: ieeeSchema,
  }),
  // Follows the reports that the command caused. It is done when `error` is null.
  z.object({
    type: z.literal('outcome'),
    cmdId: idSchema,
    error: labelSchema.nullable(),
    failed: addresses,
    ts: instantSchema,
  }),
  // `targets` are all the devices that it acted on, a scene's included.
  z.object({
    type: z.literal('firing'),
    cause: causeSchema,
    action: actionSchema,
    sceneId: idSchema.nullable(),
    targets: addresses,
    failed: addresses,
    ts: instantSchema,
  }),
  // The hour's total so far. It is sent again as it grows.
  addressSchema.extend({
    type: z.literal('energy'),
    hourStart: instantSchema,
    kwh: z.number().min(0).max(1000),
  }),
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Type extends Entry['type']> = Entry & { type: Type };

/** Entries of one run, by rising `seq`. Each is checked alone, so that a bad one cannot block those behind it. */
export const batchSchema = z.object({
  runId: idSchema,
  items: z.array(z.object({
    seq: z.int().min(1),
    entry: z.unknown(),
  })).min(1).max(LIMITS.entriesPerBatch),
});
export type Batch = z.infer<typeof batchSchema>;
