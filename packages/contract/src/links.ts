import type { Route } from './route';
import * as z from 'zod';
import { idSchema, instantSchema } from './values';

export const serviceSchema = z.enum(['alexa', 'google', 'ifttt']);
export type Service = z.infer<typeof serviceSchema>;

export const SERVICE_NAMES: Record<Service, string> = { alexa: 'Alexa', google: 'Google Assistant', ifttt: 'IFTTT' };

/** The path of the app's Linked services screen, after `porchlight://`. */
export const LINKED_SERVICES_PATH = 'linked-services';

const linkSchema = z.object({
  homeId: idSchema,
  service: serviceSchema,
  linkedAt: instantSchema,
  status: z.enum(['linked', 'revoked']),
});
export type Link = z.infer<typeof linkSchema>;

const serviceStatusSchema = z.object({
  service: serviceSchema,
  /** The vendor's page that starts account linking. Null if the operator has not configured the service. */
  linkUrl: z.url().nullable(),
  /** Null if the home has never been linked to the service. */
  link: linkSchema.nullable(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

export const linkRoutes = {
  list: {
    method: 'GET',
    url: '/links',
    summary: 'Each service\'s link to this home, and the page that starts linking',
    access: 'owner',
    response: z.object({
      services: z.array(serviceStatusSchema),
    }),
  },
  unlink: {
    method: 'DELETE',
    url: '/links/:service',
    summary: 'Unlink a service from this home and revoke its tokens',
    access: 'owner',
    params: z.object({ service: serviceSchema }),
  },
} as const satisfies Record<string, Route>;
