import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { hubRoutes } from '@porchlight/contract/hubs';
import { MINUTE, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { lte } from 'drizzle-orm';
import { isoNow } from '../../context';
import { sharedRateLimit } from '../../http/rate-limit';
import { editHome } from '../homes/home-change';
import { claimHub } from './claim';
import { releaseHub } from './release';
import { hubOffline, instructHub, noteStatus } from './status';
import { hubs } from './tables';

export function addHubs({ serve }: Api, ctx: Context): void {
  const claimsByUser = sharedRateLimit(ctx, 'claim', { points: 10, period: 15 * MINUTE });
  const claimsByIp = sharedRateLimit(ctx, 'claim-ip', { points: 100, period: 15 * MINUTE });

  serve(hubRoutes.claim, ({ caller, body, ip }) =>
    claimsByUser.countFailure(caller.userId, () => claimsByIp.countFailure(ip, () => claimHub(ctx, caller, body))));

  serve(hubRoutes.startPairing, ({ caller }) => editHome(ctx, caller.homeId, async (change) => {
    change.setupChanged = false;
    const hub = await instructHub(ctx, change, {
      pairingUntil: isoNow(ctx, TIMINGS.pairing),
    });
    if (!hub.online)
      throw hubOffline();
    return hub;
  }));

  serve(hubRoutes.stopPairing, ({ caller }) => editHome(ctx, caller.homeId, (change) => {
    change.setupChanged = false;
    return instructHub(ctx, change, { pairingUntil: null });
  }));

  serve(hubRoutes.remove, ({ caller }) => editHome(ctx, caller.homeId, change => releaseHub(ctx, change)));

  // Sends `hub:status` to the apps when pairing times out.
  ctx.repeat(SECOND, () => noteStatus(ctx, { pairingUntil: null }, lte(hubs.pairingUntil, isoNow(ctx))));
}
