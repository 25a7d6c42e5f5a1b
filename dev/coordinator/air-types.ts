// Where the stick and the nodes meet.
import type { Buffer } from 'node:buffer';

export type Descriptor = { id: number; profile: number; deviceType: number; inputs: number[]; outputs: number[] };

/** One ZCL frame to or from a node's endpoint. */
export type Message = { endpoint: number; cluster: number; data: Buffer; group?: number };

/** Without a group, a binding leads to the coordinator. */
export type Binding = { endpoint: number; cluster: number; group?: number };

export type Identity = { ieee: string; address: number; sleeps: boolean };

/** A node as the stick can reach it. */
export type Peer = Identity & {
  manufacturerCode: number;
  descriptors: Descriptor[];
  receive: (message: Message) => void;
  setBinding: (binding: Binding, bound: boolean) => void;
  leave: () => void;
};

/** A stick that runs a network, as the nodes can reach it. */
export type Antenna = {
  networkId: string;
  joined: (node: Identity) => void;
  announced: (node: Identity) => void;
  left: (node: Identity) => void;
  heard: (node: Identity, message: Message) => void;
};

/** `sent` says only that the first hop took the frame. */
export type Delivery = 'sent' | 'noAck' | 'expired';

export type Air = {
  tune: (antenna: Antenna | undefined) => void;
  permitJoin: (seconds: number) => void;
  addressOf: (ieee: string) => number | undefined;
  /** Calls `arrive` if and when the node hears. */
  reach: (address: number, arrive: (node: Peer) => void) => void;
  unicast: (address: number, message: Message, confirm: (delivery: Delivery) => void) => void;
  groupcast: (message: Message) => void;
};
