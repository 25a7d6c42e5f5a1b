import type { Route } from './route';
import * as z from 'zod';
import { codeInput } from './codes';
import { emailInput } from './typed-input';
import { idParams, idSchema, instantSchema, roleSchema } from './values';

const membershipSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  role: roleSchema,
  status: z.enum(['invited', 'active']),
  /** The invitation's recipient, or the account's address once `status` is `active`. */
  invitedEmail: z.string(),
  /** Null while `status` is `invited`. */
  userId: idSchema.nullable(),
  /** Null while `status` is `invited`. */
  displayName: z.string().nullable(),
  /** When the invitation's code expires. Null once `status` is `active`. */
  expiresAt: instantSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const memberRoutes = {
  list: {
    method: 'GET',
    url: '/members',
    summary: 'The home\'s members and invitations, oldest first',
    access: 'owner',
    response: z.object({
      members: z.array(membershipSchema),
    }),
  },
  invite: {
    method: 'POST',
    url: '/members',
    summary: 'Send an invitation by e-mail',
    access: 'owner',
    body: z.object({ invitedEmail: emailInput }),
    response: membershipSchema,
  },
  resendInvitation: {
    method: 'POST',
    url: '/members/:id/resend',
    summary: 'Send an invitation again with a new code, which invalidates the previous one',
    access: 'owner',
    params: idParams,
    response: membershipSchema,
  },
  changeRole: {
    method: 'PATCH',
    url: '/members/:id',
    summary: 'Change a member\'s role; a home always keeps one owner',
    access: 'owner',
    params: idParams,
    body: z.object({ role: roleSchema }),
    response: membershipSchema,
  },
  remove: {
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Remove a member or cancel an invitation',
    access: 'owner',
    params: idParams,
  },
  leave: {
    method: 'DELETE',
    url: '/membership',
    summary: 'Leave the home; its last owner cannot',
    access: 'member',
  },
  countInvitations: {
    method: 'GET',
    url: '/invitations',
    summary: 'The number of unexpired invitations to the caller\'s address',
    access: 'user',
    response: z.object({
      pendingCount: z.int(),
    }),
  },
  acceptInvitation: {
    method: 'POST',
    url: '/invitations/accept',
    summary: 'Join a home with the code from its invitation',
    access: 'user',
    body: z.object({ code: codeInput }),
    response: z.object({
      homeId: idSchema,
      homeName: z.string(),
    }),
  },
} as const satisfies Record<string, Route>;
