import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { editHome } from '../homes/home-change';
import { createScene, removeScene, updateScene } from './service';

export function addScenes({ serve }: Api, ctx: Context): void {
  serve(sceneRoutes.create, ({ caller, body }) => editHome(ctx, caller.homeId, change => createScene(change, body)));
  serve(sceneRoutes.change, ({ caller, params, body }) => editHome(ctx, caller.homeId, change => updateScene(change, params.id, body)));
  serve(sceneRoutes.remove, ({ caller, params }) => editHome(ctx, caller.homeId, change => removeScene(change, params.id)));
}
