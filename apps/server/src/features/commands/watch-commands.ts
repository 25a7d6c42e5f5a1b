import type { Context } from '../../context';
import { NO_RESPONSE } from '@porchlight/contract/commands';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { commands, isOpen } from './tables';

/** Skips a command whose outcome is being stored, which could otherwise deadlock with it. */
function unlocked(ctx: Context, which: ReturnType<typeof and>) {
  return inArray(commands.id, ctx.db.select({ id: commands.id }).from(commands).where(which).for('no key update', { skipLocked: true }));
}

/** Any process fails any overdue command, so none is stuck when the one that sent it has died. */
async function failOverdue(ctx: Context): Promise<void> {
  const failed = await ctx.db
    .update(commands)
    .set({ status: 'failed', error: NO_RESPONSE, failedDeviceIds: commands.targets })
    .where(unlocked(ctx, and(isOpen, lte(commands.createdAt, isoNow(ctx, -TIMINGS.commandLife)))))
    .returning();
  for (const { homeId, id, status, error, failedDeviceIds } of failed) {
    ctx.bus.publish('news', {
      homeId,
      messages: [
        [
          'command:update',
          { id, status, error, failedDeviceIds },
        ],
      ],
    });
  }
}

/** Returns a function to note that a command has gone to its hub. Most are done before that is worth a write. */
export function watchCommands(ctx: Context): (commandId: string) => void {
  const sent: string[] = [];
  ctx.repeat(SECOND / 2, async () => {
    await failOverdue(ctx);
    if (sent.length > 0) {
      const waiting = and(isOpen, eq(commands.status, 'pending'), sql`${commands.id} = any(${sql.param(sent.splice(0))})`);
      await ctx.db.update(commands).set({ status: 'sent' }).where(unlocked(ctx, waiting));
    }
  });
  return commandId => void sent.push(commandId);
}
