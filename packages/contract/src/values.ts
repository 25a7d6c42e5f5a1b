import * as z from 'zod';
import { KELVIN, LIMITS } from './limits';

export const idSchema = z.guid('That is not an id').toLowerCase();
export const idParams = z.object({ id: idSchema });
/** Years 1000 to 2999, which the database and every calendar agree on. */
export const instantSchema = z.iso.datetime().max(30).regex(/^[12]/);
export const ieeeSchema = z.string().regex(/^[0-9a-f]{16}$/);

/** A device is one endpoint of one Zigbee address. */
export const addressSchema = z.object({
  ieee: ieeeSchema,
  endpoint: z.int().min(0).max(0xFFFF),
});
export type Address = z.infer<typeof addressSchema>;

export function addressKey({ ieee, endpoint }: Address): string {
  return `${ieee}/${endpoint}`;
}

export const sourceSchema = z.enum([
  'app',
  'remote',
  'sensor',
  'timer',
  'voice',
  'ifttt',
]);
export type Source = z.infer<typeof sourceSchema>;

export const modeSchema = z.enum(['home', 'away']);
export type Mode = z.infer<typeof modeSchema>;

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

/** What a light or outlet does when mains power returns. */
export const powerOnSchema = z.enum(['on', 'off', 'previous']);
export type PowerOn = z.infer<typeof powerOnSchema>;

export const levelSchema = z.int().min(1).max(100);
export const hueSchema = z.int().min(0).max(359);
export const percentSchema = z.int().min(0).max(100);
export const kelvinSchema = z.int().min(KELVIN.min).max(KELVIN.max);

export const targetIdsInput = z.array(idSchema).max(LIMITS.devicesPerHub).overwrite(ids => [
  ...new Set(ids),
]);

/** Text that a device or hub supplies. */
export const labelSchema = z.string().min(1).max(200).regex(/^[^\p{Cc}\p{Cs}]*$/u);
