import type { Membership } from '@porchlight/contract/members';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Member } from '../access/admit';
import type { MemberEdit } from './memberships';
import { LIMITS } from '@porchlight/contract/limits';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { isoNow } from '../../context';
import { ApiError, byId, conflict, found, limitReached } from '../../http/errors';
import { generateCode } from '../../mail/codes';
import { buildInvitationMail } from './invitation-mail';
import { editMembers } from './memberships';
import { memberships } from './tables';

/** Creates the invitation for `invitedEmail`, or replaces its code, and enqueues the mail. */
async function upsertInvitation(ctx: Context, { change: { tx, home }, callerMembership }: MemberEdit, invitedEmail: string): Promise<Membership> {
  const { code, columns } = generateCode(ctx, 'invitation');
  const renewedColumns = { ...columns, invitedBy: callerMembership.id };
  const rows = await tx
    .insert(memberships)
    .values({
      homeId: home.id,
      role: 'member',
      invitedEmail,
      ...renewedColumns,
    })
    .onConflictDoUpdate({
      target: [memberships.invitedEmail, memberships.homeId],
      set: renewedColumns,
    })
    .returning({
      id: memberships.id,
      homeId: memberships.homeId,
      role: memberships.role,
      expiresAt: memberships.expiresAt,
    });
  const senderName = callerMembership.displayName ?? callerMembership.invitedEmail;
  const mail = buildInvitationMail(ctx.settings, {
    to: invitedEmail,
    senderName,
    homeName: home.name,
    code,
  });
  await ctx.mailQueue.enqueue(tx, mail, { homeId: home.id, key: 'invitation' });
  return {
    ...found(rows, 'Invitation'),
    status: 'invited',
    invitedEmail,
    userId: null,
    displayName: null,
  };
}

export function inviteMember(ctx: Context, caller: Member, invitedEmail: string): Promise<Membership> {
  return editMembers(ctx, caller, async (scope) => {
    const status = scope.members.find(member => member.invitedEmail === invitedEmail)?.status;
    if (status === 'active')
      throw new ApiError(409, { code: 'already_member', message: 'That person is already in this home', field: 'invitedEmail' });
    if (status === 'invited')
      throw new ApiError(409, { code: 'already_invited', message: 'That address is already invited. You can resend its invitation from the list.', field: 'invitedEmail' });
    if (scope.members.length >= LIMITS.membersPerHome)
      throw limitReached(LIMITS.membersPerHome, 'members, invitations included');
    return upsertInvitation(ctx, scope, invitedEmail);
  });
}

export function resendInvitation(ctx: Context, caller: Member, membershipId: string): Promise<Membership> {
  return editMembers(ctx, caller, async (scope) => {
    const { status, invitedEmail } = byId(scope.members, membershipId, 'Invitation');
    if (status === 'active')
      throw conflict('already_member', 'They have already accepted their invitation');
    return upsertInvitation(ctx, scope, invitedEmail);
  });
}

/** Invalidates the pending invitations that `userId` sent. They stay listed as expired, so that an owner can resend them. */
export async function expireSentInvitations(ctx: Context, tx: Queries, userId: string): Promise<void> {
  const now = isoNow(ctx);
  const senderIds = tx.select({ id: memberships.id }).from(memberships).where(eq(memberships.userId, userId));
  await tx.update(memberships).set({ codeHash: null, expiresAt: now }).where(and(inArray(memberships.invitedBy, senderIds), gt(memberships.expiresAt, now)));
}
