import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { eventRoutes } from '@porchlight/contract/events';
import { MINUTE } from '@porchlight/contract/limits';
import { listEvents } from './list-events';
import { pruneHistory } from './prune-history';

const PRUNE_PERIOD = 15 * MINUTE;

export function addEvents({ serve }: Api, ctx: Context): void {
  serve(eventRoutes.list, ({ caller, query }) => listEvents(ctx, caller.homeId, query));
  ctx.repeat(PRUNE_PERIOD, () => pruneHistory(ctx));
}
