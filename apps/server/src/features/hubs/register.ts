import type { HubHandshake } from '@porchlight/contract/hub-socket';
import type { Context } from '../../context';
import type { LocatedRow } from './status';
import { hash } from 'node:crypto';
import { HOUR } from '@porchlight/contract/limits';
import { hubIdOf } from '@porchlight/domain/hub-id';
import { and, eq, sql } from 'drizzle-orm';
import { isoNow } from '../../context';
import { newId } from '../../database/columns';
import { prepared } from '../../database/prepared';
import { localRateLimit } from '../../http/rate-limit';
import { releaseResetHub } from './release';
import { locatedColumns } from './status';
import { hubs } from './tables';

const reconnect = prepared(db => db
  .update(hubs)
  .set({
    online: true,
    firmware: sql`${sql.placeholder('firmware')}`,
    connectionId: sql`${sql.placeholder('connectionId')}`,
    lastSeen: sql`${sql.placeholder('lastSeen')}`,
    radioStatusSince: sql`${sql.placeholder('lastSeen')}`,
  })
  .where(and(eq(hubs.id, sql.placeholder('id')), eq(hubs.secretHash, sql.placeholder('secretHash'))))
  .returning(locatedColumns));

/** Marks a hub online under a new connection. Nothing is found for another secret than the one that its ID first came with. */
export function createRegistrar(ctx: Context): (handshake: HubHandshake, ip: string) => Promise<LocatedRow | undefined> {
  const firstContacts = localRateLimit(ctx, { points: 1000, period: HOUR });
  return async ({ secret, firmware, reset }, ip) => {
    const contact = {
      id: hubIdOf(secret),
      secretHash: hash('sha256', secret),
      firmware,
      connectionId: newId(),
      lastSeen: isoNow(ctx),
    };
    const [known] = await reconnect(ctx.db).execute(contact);
    if (known?.homeId && reset) {
      await releaseResetHub(ctx, known.id);
      return (await reconnect(ctx.db).execute(contact))[0];
    }
    if (known)
      return known;
    await firstContacts.take(ip);
    return (await ctx.db.insert(hubs).values({ ...contact, online: true }).onConflictDoNothing().returning(locatedColumns))[0];
  };
}
