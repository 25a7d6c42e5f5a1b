import type { Hub, hubRoutes } from '@porchlight/contract/hubs';
import type { RouteRequest } from '@porchlight/contract/route';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import type { Caller } from '../access/admit';
import type { HomeRow } from '../homes/tables';
import { and, eq, isNull } from 'drizzle-orm';
import { conflict, found } from '../../http/errors';
import { changeHomes } from '../homes/home-change';
import { homes } from '../homes/tables';
import { saveHome } from '../homes/update-home';
import { memberships } from '../members/tables';
import { hubOffline, instructHub } from './status';
import { hubs } from './tables';

type Claim = RouteRequest<typeof hubRoutes.claim>['body'];

/** The home that the caller is looking at comes first. */
async function ownHomeWithoutHub(tx: Queries, caller: Caller): Promise<HomeRow | undefined> {
  const rows = await tx
    .select({ home: homes })
    .from(homes)
    .innerJoin(memberships, eq(memberships.homeId, homes.id))
    .where(and(eq(memberships.userId, caller.userId), eq(memberships.role, 'owner'), isNull(homes.hubId)))
    .orderBy(homes.id)
    .for('no key update', { of: homes });
  return (rows.find(row => row.home.id === caller.homeId) ?? rows[0])?.home;
}

async function createHome(tx: Queries, { userId }: Caller, claim: Claim): Promise<HomeRow> {
  const home = found(await tx.insert(homes).values(claim).returning(), 'Home');
  await tx.insert(memberships).values({ homeId: home.id, userId, role: 'owner' });
  return home;
}

export function claimHub(ctx: Context, caller: Caller, claim: Claim): Promise<Hub> {
  return changeHomes(ctx, async (tx, open) => {
    // A home is always locked before its hub.
    const waiting = await ownHomeWithoutHub(tx, caller);
    const hub = found(await tx.select({ online: hubs.online }).from(hubs).where(eq(hubs.id, claim.hubId)).for('no key update'), 'Hub');
    if (await tx.$count(homes, eq(homes.hubId, claim.hubId)))
      throw conflict('already_claimed', 'Already claimed');
    if (!hub.online)
      throw hubOffline();

    const change = open(waiting ?? await createHome(tx, caller, claim));
    change.setupChanged = true;
    await saveHome(change, claim);
    change.afterCommit.push(() => ctx.bus.publish('admitted', { userId: caller.userId, homeId: change.home.id }));
    return instructHub(ctx, change, { pairingUntil: null });
  });
}
