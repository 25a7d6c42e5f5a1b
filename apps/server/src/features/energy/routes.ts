import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { energyRoutes } from '@porchlight/contract/energy';
import { listSamples } from './list-samples';
import { summariseEnergy } from './summarise-energy';

export function addEnergy({ serve }: Api, ctx: Context): void {
  serve(energyRoutes.list, ({ caller, query }) => listSamples(ctx, caller.homeId, query));
  serve(energyRoutes.summary, ({ caller }) => summariseEnergy(ctx, caller.homeId));
}
