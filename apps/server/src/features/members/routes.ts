import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { DAY, HOUR } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { lte } from 'drizzle-orm';
import { isoNow } from '../../context';
import { byId } from '../../http/errors';
import { sharedRateLimit } from '../../http/rate-limit';
import { createCodeAttemptLimit } from '../../mail/codes';
import { acceptInvitation, countPendingInvitations } from './accept-invitation';
import { changeRole, leaveHome, listMembers, removeMember } from './memberships';
import { expireSentInvitations, inviteMember, resendInvitation } from './send-invitation';
import { memberships } from './tables';

/** An expired invitation stays listed this long, so that an owner can resend it. */
const EXPIRED_INVITATION_RETENTION = 30 * DAY;

export function addMembers({ serve }: Api, ctx: Context): void {
  const codeAttemptLimit = createCodeAttemptLimit(ctx);
  const senderLimit = sharedRateLimit(ctx, 'invitation-sender', { points: 30, period: HOUR });
  const recipientLimit = sharedRateLimit(ctx, 'invitation-recipient', { points: 5, period: HOUR });

  async function applyInvitationLimits(senderId: string, recipient: string): Promise<void> {
    await senderLimit.take(senderId);
    await recipientLimit.take(recipient);
  }

  ctx.passwordResetObservers.push((tx, userId) => expireSentInvitations(ctx, tx, userId));
  ctx.repeat(HOUR, () => ctx.db.delete(memberships).where(lte(memberships.expiresAt, isoNow(ctx, -EXPIRED_INVITATION_RETENTION))));

  serve(memberRoutes.list, async ({ caller }) => ({ members: await listMembers(ctx.db, caller.homeId) }));
  serve(memberRoutes.changeRole, ({ caller, params, body }) => changeRole(ctx, caller, { id: params.id, role: body.role }));
  serve(memberRoutes.remove, ({ caller, params }) => removeMember(ctx, caller, params.id));
  serve(memberRoutes.leave, ({ caller }) => leaveHome(ctx, caller));

  serve(memberRoutes.invite, async ({ caller, body }) => {
    await applyInvitationLimits(caller.userId, body.invitedEmail);
    return inviteMember(ctx, caller, body.invitedEmail);
  });

  serve(memberRoutes.resendInvitation, async ({ caller, params }) => {
    const { invitedEmail } = byId(await listMembers(ctx.db, caller.homeId), params.id, 'Invitation');
    await applyInvitationLimits(caller.userId, invitedEmail);
    return resendInvitation(ctx, caller, params.id);
  });

  serve(memberRoutes.countInvitations, async ({ caller }) => ({ pendingCount: await countPendingInvitations(ctx, caller.userId) }));
  serve(memberRoutes.acceptInvitation, ({ caller, body, ip }) => codeAttemptLimit.countFailure(ip, () => acceptInvitation(ctx, caller.userId, body.code)));
}
