import type { Membership } from '@porchlight/contract/members';
import type { Role } from '@porchlight/contract/values';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Member } from '../access/admit';
import type { HomeChange } from '../homes/home-change';
import { eq, sql } from 'drizzle-orm';
import { byId, conflict, found } from '../../http/errors';
import { requireRole } from '../access/admit';
import { users } from '../accounts/tables';
import { editHome } from '../homes/home-change';
import { memberships } from './tables';

export type MemberEdit = { change: HomeChange; members: Membership[]; callerMembership: Membership };

export async function listMembers(db: Queries, homeId: string): Promise<Membership[]> {
  const rows = await db
    .select({
      id: memberships.id,
      homeId: memberships.homeId,
      role: memberships.role,
      invitedEmail: sql<string>`coalesce(${users.email}, ${memberships.invitedEmail})`,
      userId: memberships.userId,
      displayName: users.name,
      expiresAt: memberships.expiresAt,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.homeId, homeId))
    .orderBy(memberships.id);
  return rows.map(row => ({
    ...row,
    status: row.userId ? 'active' : 'invited',
  }));
}

/** Runs `edit` under the home's lock. The caller's role is checked again there, because a concurrent edit may have changed it. */
export function editMembers<Result>(ctx: Context, caller: Member, edit: (scope: MemberEdit) => Promise<Result>): Promise<Result> {
  return editHome(ctx, caller.homeId, async (change) => {
    const members = await listMembers(change.tx, caller.homeId);
    const callerMembership = members.find(member => member.userId === caller.userId);
    requireRole({ ...caller, role: callerMembership?.role ?? null, strayed: !callerMembership }, caller.role);
    return edit({
      change,
      members,
      callerMembership: found([callerMembership], 'Member'),
    });
  });
}

function assertOtherOwnerExists(members: Membership[], membershipId: string): void {
  if (!members.some(member => member.role === 'owner' && member.id !== membershipId))
    throw conflict('last_owner', 'A home needs an owner. Make someone else an owner first.');
}

async function deleteMembership(ctx: Context, { change, members }: MemberEdit, membershipId: string): Promise<void> {
  const { userId, homeId, invitedEmail } = byId(members, membershipId, 'Member');
  assertOtherOwnerExists(members, membershipId);
  await change.tx.delete(memberships).where(eq(memberships.id, membershipId));
  await ctx.mailQueue.cancelAll(change.tx, invitedEmail, homeId);
  if (userId)
    change.afterCommit.push(() => ctx.bus.publish('accessEnded', { userId, homeId }));
}

export function removeMember(ctx: Context, caller: Member, membershipId: string): Promise<void> {
  return editMembers(ctx, caller, scope => deleteMembership(ctx, scope, membershipId));
}

export function leaveHome(ctx: Context, caller: Member): Promise<void> {
  return editMembers(ctx, caller, scope => deleteMembership(ctx, scope, scope.callerMembership.id));
}

export function changeRole(ctx: Context, caller: Member, { id, role }: { id: string; role: Role }): Promise<Membership> {
  return editMembers(ctx, caller, async ({ change, members }) => {
    const member = byId(members, id, 'Member');
    if (member.status === 'invited')
      throw conflict('not_accepted', 'They need to accept their invitation first');
    if (role !== 'owner')
      assertOtherOwnerExists(members, id);
    await change.tx.update(memberships).set({ role }).where(eq(memberships.id, id));
    return { ...member, role };
  });
}
