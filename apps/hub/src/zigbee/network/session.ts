import type { Models } from 'zigbee-herdsman';
import type { Log } from '../../log';
import type { RadioListener } from '../../radio';
import type { Node } from '../nodes/node';
import type { Traffic } from '../sending/traffic';
import type { Lifetime } from './lifetime';
import type { Stick } from './stick';

/** What the radio's parts share for as long as the stick stays connected. */
export type Session = Stick & {
  /** The supported nodes that the hub has been told of, by IEEE address. */
  nodes: Map<string, Node>;
  traffic: Traffic;
  lifetime: Lifetime;
  listener: RadioListener;
  log: Log;
};

/** For work that nobody waits for. A sleeper is left to herdsman, which holds its requests until it wakes. */
export function inBackground({ traffic }: Session, { device, description }: Node): Models.Device {
  return description.sleeps
    ? device
    : traffic.pace(device, { background: true, sleeps: false });
}
