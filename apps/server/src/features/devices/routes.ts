import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { deviceRoutes } from '@porchlight/contract/devices';
import { requireRole } from '../access/admit';
import { editHome } from '../homes/home-change';
import { removeDevice } from './remove-device';
import { replaceDevice } from './replace-device';
import { updateDevice } from './update-device';

export function addDevices({ serve }: Api, ctx: Context): void {
  serve(deviceRoutes.change, async ({ caller, params, body }) => {
    if (body.protected !== undefined || body.targets || body.buttons)
      requireRole(caller, 'owner');
    return editHome(ctx, caller.homeId, change => updateDevice(change, params.id, body));
  });
  serve(deviceRoutes.replace, ({ caller, params, body }) => editHome(ctx, caller.homeId, change => replaceDevice(change, params.id, body.withDeviceId)));
  serve(deviceRoutes.remove, ({ caller, params }) => editHome(ctx, caller.homeId, change => removeDevice(change, params.id)));
}
