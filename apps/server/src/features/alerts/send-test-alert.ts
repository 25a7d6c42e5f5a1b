import type { Context } from '../../context';
import type { Member } from '../access/admit';
import { eq } from 'drizzle-orm';
import { found } from '../../http/errors';
import { users } from '../accounts/tables';
import { addEvent } from '../events/store-events';
import { editHome } from '../homes/home-change';
import { deliverAlerts } from './raise-alerts';
import { getRecipient } from './recipients';

export function sendTestAlert(ctx: Context, caller: Member): Promise<{ emailed: boolean }> {
  return editHome(ctx, caller.homeId, async (change) => {
    change.setupChanged = false;
    const recipient = await getRecipient(change.tx, caller);
    const user = found(await change.tx.select().from(users).where(eq(users.id, caller.userId)), 'User');
    const event = addEvent(change, {
      kind: 'hub',
      source: 'app',
      topic: 'test',
      summary: 'Test alert sent',
      userId: user.id,
      actor: user.name,
      at: change.now,
    });
    await deliverAlerts(ctx, change, [
      { event, recipient },
    ]);
    return { emailed: recipient.mailAddress !== null };
  });
}
