import type { ExposedHome } from '../exposed-home';
import { isReachable } from '../exposed-home';
import { getTraitStates } from './devices';

function queryTarget({ devices, scenes }: ExposedHome, targetId: string): object {
  const device = devices.find(({ id }) => id === targetId);
  if (device) {
    return {
      ...getTraitStates(device),
      status: isReachable(device)
        ? 'SUCCESS'
        : 'OFFLINE',
    };
  }
  return scenes.some(({ id }) => id === targetId)
    ? { online: true, status: 'SUCCESS' }
    : { online: false, status: 'ERROR', errorCode: 'deviceNotFound' };
}

export function queryDevices(home: ExposedHome, targets: { id: string }[]): object {
  return {
    devices: Object.fromEntries(targets.map(({ id }) => [
      id,
      queryTarget(home, id),
    ])),
  };
}
