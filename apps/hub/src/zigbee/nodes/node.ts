import type { Models } from 'zigbee-herdsman';
import type { Definition } from 'zigbee-herdsman-converters';
import type { Change, RadioNode } from '../../radio';
import type { Part } from '../mapping/part';
import type { Values } from '../mapping/to-readings';
import { describeNode } from '../mapping/describe-node';
import { mapParts } from '../mapping/map-parts';

/** One Zigbee address, with what its converters need to remember between frames. */
export type Node = {
  device: Models.Device;
  definition: Definition;
  parts: Part[];
  description: RadioNode;
  state: Values;
  /** The last colour or white that each part took, by its endpoint. */
  asked: Map<number, Change>;
  /** Takes what a converter has to say, which may be long after a frame. */
  publish: (values: Values) => void;
};

export const CONVERTER_OPTIONS = {
  // The hub clears a pulsing sensor itself, on a timer that outlives a restart.
  occupancy_timeout: 0,
  // Motion in daylight matters too, when nobody should be home.
  illuminance_below_threshold_check: false,
  // A colour is never passed off as its nearest white.
  color_sync: false,
};

export function createNode(device: Models.Device, definition: Definition, publish: (node: Node, values: Values) => void): Node {
  const parts = mapParts(definition, device);
  const node: Node = {
    device,
    definition,
    parts,
    description: describeNode(device, definition, parts),
    state: {},
    asked: new Map(),
    publish: values => publish(node, values),
  };
  return node;
}

/** Configuring a node can reveal its white range, its power source or further exposes. */
export function remap(node: Node): void {
  node.parts = mapParts(node.definition, node.device);
  node.description = describeNode(node.device, node.definition, node.parts);
}

export function remember({ state }: Node, values: Values): void {
  for (const property in values) {
    const value = values[property];
    // The two halves of a colour may come in separate frames.
    if (property.startsWith('color') && typeof value === 'object') {
      state[property] = {
        ...state[property] as Values,
        ...value,
      };
    }
    else if (!property.startsWith('action')) {
      state[property] = value;
    }
  }
}
