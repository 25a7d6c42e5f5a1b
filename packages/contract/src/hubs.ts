import type { Route } from './route';
import * as z from 'zod';
import { currencyInput, hubIdInput, latitudeInput, longitudeInput, nameInput, timeZoneInput } from './typed-input';
import { idSchema, ieeeSchema, instantSchema, labelSchema } from './values';

export const hubStatusSchema = z.object({
  homeId: idSchema,
  firmware: z.string(),
  online: z.boolean(),
  /** False while the hub cannot reach its Zigbee stick. */
  radioReady: z.boolean(),
  /** False until the hub has confirmed the latest scenes, automations and mode. */
  synced: z.boolean(),
  lastSeen: instantSchema,
  pairingUntil: instantSchema.nullable(),
});
export type HubStatus = z.infer<typeof hubStatusSchema>;

/** The ID is null for anyone but an owner. */
export const hubSchema = hubStatusSchema.extend({
  id: z.string().nullable(),
});
export type Hub = z.infer<typeof hubSchema>;

/** News of a device that is not, or not yet, among the home's. `full` means that the hub is at its limit. */
export const pairingNewsSchema = z.object({
  ieee: ieeeSchema,
  status: z.enum([
    'joining',
    'unsupported',
    'failed',
    'full',
  ]),
  product: labelSchema.nullable(),
});
export type PairingNews = z.infer<typeof pairingNewsSchema>;

export const hubRoutes = {
  claim: {
    method: 'POST',
    url: '/hubs/claim',
    summary: 'Claim a hub into your own home if that has none, or else into a new home',
    access: 'user',
    body: z.object({
      hubId: hubIdInput,
      name: nameInput,
      timeZone: timeZoneInput,
      lat: latitudeInput,
      lon: longitudeInput,
      currency: currencyInput.optional(),
    }),
    response: hubSchema,
  },
  startPairing: {
    method: 'POST',
    url: '/hubs/pairing',
    summary: 'Let devices join for 180 s',
    access: 'owner',
    response: hubSchema,
  },
  stopPairing: {
    method: 'DELETE',
    url: '/hubs/pairing',
    summary: 'Stop pairing',
    access: 'owner',
    response: hubSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/hub',
    summary: 'Free the home\'s hub and make it forget; the home keeps its records',
    access: 'owner',
  },
} as const satisfies Record<string, Route>;
