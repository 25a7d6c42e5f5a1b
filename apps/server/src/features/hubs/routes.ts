import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { hubRoutes } from '@porchlight/contract/hubs';
import { MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { isoNow } from '../../context';
import { sharedRateLimit } from '../../http/rate-limit';
import { editHome } from '../homes/home-change';
import { claimHub } from './claim';
import { releaseHub } from './release';
import { hubOffline, instructHub } from './status';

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
}
