import type { Flash } from './flash';
import { Buffer } from 'node:buffer';
import { pack, readIeee } from './bytes';
import { Item } from './flash';

/** `id` is what a node must share with the stick to be heard: its channel, both PAN IDs and its key. */
export type Network = { id: string; panId: number; extendedPanId: string; channel: number };

const INFO_SIZE = 116;
const Offset = {
  securityLevel: 12,
  channel: 24,
  panId: 36,
  channels: 40,
  extendedPanId: 57,
};

/** Forms the network that the host has described in flash, if it has. */
export function formNetwork(flash: Flash): void {
  const { [Item.channels]: channels, [Item.panId]: panId, [Item.extendedPanId]: extendedPanId, [Item.presetKey]: key } = flash;
  if (!channels || !panId || !extendedPanId || !key)
    return;
  const info = Buffer.alloc(INFO_SIZE);
  info[Offset.securityLevel] = 5;
  info[Offset.channel] = 31 - Math.clz32(channels.readUInt32LE(0));
  info.set(panId, Offset.panId);
  info.set(channels, Offset.channels);
  info.set(extendedPanId, Offset.extendedPanId);
  flash[Item.networkInfo] = info;
  flash[Item.activeKey] = pack([0, key, 0]);
  flash[Item.alternateKey] = pack([0, key, 0]);
}

export function storedNetwork(flash: Flash): Network | undefined {
  const { [Item.networkInfo]: info, [Item.activeKey]: key } = flash;
  if (!info || !key)
    return undefined;
  const place = {
    panId: info.readUInt16LE(Offset.panId),
    extendedPanId: readIeee(info, Offset.extendedPanId),
    channel: info.readUInt8(Offset.channel),
  };
  return {
    ...place,
    id: [
      ...Object.values(place),
      key.toString('hex', 1, 17),
    ].join('/'),
  };
}

export function eraseNetwork(flash: Flash): void {
  for (const item of [
    Item.networkInfo,
    Item.activeKey,
    Item.alternateKey,
    Item.hasConfigured,
  ])
    delete flash[item];
}
