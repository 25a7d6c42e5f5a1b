import { LIMITS } from '@porchlight/contract/limits';
import * as z from 'zod';

const MAX_TARGETS = 2 * (LIMITS.devicesPerHub + LIMITS.scenesPerHome);
const MAX_EXECUTIONS = 10;

const targetsSchema = z.array(z.object({
  id: z.string(),
})).max(MAX_TARGETS);

const executionSchema = z.object({
  command: z.string(),
  params: z.record(z.string(), z.unknown()).default({}),
});
export type Execution = z.infer<typeof executionSchema>;

const commandGroupsSchema = z
  .array(z.object({
    devices: targetsSchema,
    execution: z.array(executionSchema).min(1).max(MAX_EXECUTIONS),
  }))
  .refine(groups => groups.flatMap(group => group.devices).length <= MAX_TARGETS, `commands may name at most ${MAX_TARGETS} devices`);
export type CommandGroups = z.infer<typeof commandGroupsSchema>;

const intentSchema = z.discriminatedUnion('intent', [
  z.object({
    intent: z.literal('action.devices.SYNC'),
  }),
  z.object({
    intent: z.literal('action.devices.QUERY'),
    payload: z.object({ devices: targetsSchema }),
  }),
  z.object({
    intent: z.literal('action.devices.EXECUTE'),
    payload: z.object({ commands: commandGroupsSchema }),
  }),
  z.object({
    intent: z.literal('action.devices.DISCONNECT'),
  }),
]);

export const fulfillmentRequestSchema = z.object({
  requestId: z.string(),
  inputs: z.tuple([intentSchema]),
});
