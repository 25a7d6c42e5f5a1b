import type { Clock } from '@porchlight/domain/clock';
import type { Zcl } from 'zigbee-herdsman';
import type { TrueState, VirtualDevice } from '../../house/device';
import type { EndpointMemory } from '../memory';
import type { Bytes } from '../stick/bytes';

export type Value = number | string;

/** One endpoint of a device, as its clusters see it. */
export type Unit = {
  device: VirtualDevice;
  clock: Clock;
  memory: EndpointMemory;
  state: () => Readonly<TrueState>;
  set: (patch: TrueState) => void;
};

export type LiveAttribute = {
  get: () => Value;
  set?: (value: Value) => void;
  /** It is reported whenever a change names this, even with the value that it had. */
  restates?: keyof TrueState;
  /** A binding is enough: its reporting is configured at the factory. */
  reportsUnasked?: boolean;
};

/** A frame that a device sends unasked. With `via`, it goes only where that cluster is bound. */
export type Utterance = { cluster: number; command: number; body?: Bytes; control: number; manufacturer?: number; via?: number };

/** A command's numeric fields. One that the sender left out reads as 0. */
export type Fields = (name: string) => number;

export type Cluster = {
  /** A plain value is fixed, unless the standard lets a host write it. */
  attributes: Record<string, Value | LiveAttribute>;
  /** A command with a response of its own answers with that response's body. */
  commands?: Record<string, (field: Fields) => Bytes | void>;
  /** What the cluster says on a change, besides the reports that a host has asked for. */
  onChange?: (patch: TrueState) => Utterance | false;
};

export type Clusters = Partial<Record<keyof typeof Zcl.Clusters, Cluster>>;
