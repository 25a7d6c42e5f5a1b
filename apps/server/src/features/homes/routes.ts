import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { homeRoutes } from '@porchlight/contract/homes';
import { fromApp } from '../events/origin';
import { editHome } from './home-change';
import { readSnapshot } from './snapshot';
import { updateHome } from './update-home';

export function addHomes({ serve }: Api, ctx: Context): void {
  serve(homeRoutes.read, ({ caller }) => readSnapshot(ctx, caller));
  serve(homeRoutes.change, ({ caller, body }) => editHome(ctx, caller.homeId, change => updateHome(change, body, fromApp(caller))));
}
