import type { HomeChange } from '../homes/home-change';
import { byId, invalid } from '../../http/errors';
import { recordsOf } from '../homes/records';

/** What a timer, a rule or a remote switches must be this home's lights and outlets. */
export async function checkTargets(change: HomeChange, ids: string[]): Promise<void> {
  const devices = ids.length > 0
    ? await recordsOf(change).devices()
    : [];
  const unfit = ids.map(id => byId(devices, id, 'Device')).find(device => !device.capabilities.includes('onoff'));
  if (unfit)
    throw invalid(`${unfit.name} cannot be switched`, 'targets');
}
