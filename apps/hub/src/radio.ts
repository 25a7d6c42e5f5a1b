import type { ZigbeeNode } from '@porchlight/contract/hub-outbox';
import type { PairingNews } from '@porchlight/contract/hubs';
import type { Reading } from '@porchlight/contract/reports';
import type { Address, PowerOn } from '@porchlight/contract/values';

export type RadioNode = ZigbeeNode & {
  /** It runs on a battery and cannot be pinged. */
  sleeps: boolean;
  /** A motion sensor that never sends a clear. */
  pulses: boolean;
};

/** Only what is named is sent: a white alone never turns a lamp on. `level` comes with `on: true`. */
export type Change = {
  on?: boolean;
  level?: number;
  color?: { hue: number; sat: number };
  ctKelvin?: number;
  powerOn?: PowerOn;
  identify?: true;
};

export type RadioListener = {
  /** The stick is up, at start or after it was lost, with every supported node of its network. */
  ready: (nodes: RadioNode[]) => void;
  lost: () => void;
  pairing: (news: PairingNews) => void;
  /** A supported node has joined, or has been reset and joined again. */
  joined: (node: RadioNode) => void;
  /** A node has left the network by itself. */
  left: (ieee: string) => void;
  /** A node has announced itself after a power cut. Its read-back follows. */
  powered: (ieee: string) => void;
  /** Any frame or answer from the node. */
  heard: (ieee: string) => void;
  /**
   * What one frame or read-back said, in the contract's units and ranges, with repeats dropped. A light gives its
   * colour or its white, whichever it shows. `at` is set only for a reading that is replayed under its own time.
   */
  readings: (address: Address, readings: Reading[], at?: number) => void;
};

/** The hub's whole view of Zigbee. The radio shares out the stick; the hub orders each device's own commands. */
export type Radio = {
  /** Keeps trying until `stop`, and tells the listener how it fares. */
  start: (listener: RadioListener) => void;
  stop: () => Promise<void>;
  /** 0 closes the network. Opening it rejects while the disk is full. */
  permitJoin: (seconds: number) => Promise<void>;
  /**
   * Resolves once the device has answered. No frame or retry starts more than `within` ms after the call.
   * `background` work waits behind what a person or an automation asked for.
   */
  send: (address: Address, change: Change, options: { within: number; background?: boolean }) => Promise<void>;
  /** Background work. Resolves to whether the node answered. */
  ping: (ieee: string) => Promise<boolean>;
  /** Takes a node off the network, also one that is unknown or does not answer. Rejects only while the stick is lost. */
  remove: (ieee: string) => Promise<void>;
  /** Forgets every node and the network's keys, also while the stick is lost, and forms a new network. */
  forget: () => Promise<void>;
};
