import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { HomeRow } from '../homes/tables';
import { and, count, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { changeHomes } from '../homes/home-change';
import { homes } from '../homes/tables';
import { releaseHub } from '../hubs/release';
import { memberships } from '../members/tables';
import { users } from './tables';
import { lockUser, selectHomeIds } from './user-record';

function lockHomes(tx: Queries, userId: string): Promise<HomeRow[]> {
  return tx.select().from(homes).where(inArray(homes.id, selectHomeIds(tx, userId))).orderBy(homes.id).for('no key update');
}

/** The homes whose only owner is `userId`. */
export function listSolelyOwnedHomes(db: Queries, userId: string): Promise<{ id: string; name: string; otherMemberCount: number }[]> {
  return db
    .select({
      id: homes.id,
      name: homes.name,
      otherMemberCount: sql`${count()} - 1`.mapWith(Number),
    })
    .from(homes)
    .innerJoin(memberships, and(eq(memberships.homeId, homes.id), isNotNull(memberships.userId)))
    .where(inArray(homes.id, selectHomeIds(db, userId)))
    .groupBy(homes.id)
    .having(sql`every(${memberships.userId} = ${userId}) filter (where ${memberships.role} = 'owner')`)
    .orderBy(homes.id);
}

/** Rows that reference the user or a deleted home are deleted or anonymised by their foreign keys. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await changeHomes(ctx, async (tx, open) => {
    // Other transactions lock a home before they reference a user, so the same order avoids deadlocks.
    await lockHomes(tx, userId);
    const user = await lockUser(tx, userId);
    // The user lock blocks new memberships. This second read includes any that committed before it.
    const userHomes = await lockHomes(tx, userId);
    const solelyOwnedIds = (await listSolelyOwnedHomes(tx, userId)).map(home => home.id);

    for (const home of userHomes) {
      const change = open(home);
      change.setupChanged = true;
      if (!solelyOwnedIds.includes(home.id))
        continue;
      if (home.hubId)
        await releaseHub(ctx, change);
      change.afterCommit.push(() => ctx.bus.publish('accessEnded', { homeId: home.id }));
    }

    await tx.delete(homes).where(inArray(homes.id, solelyOwnedIds));
    await tx.delete(memberships).where(eq(memberships.invitedEmail, user.email));
    await tx.delete(users).where(eq(users.id, userId));
    await ctx.mailQueue.cancelAll(tx, user.email);
  });
  await ctx.bus.publish('accessEnded', { userId });
}
