// Carries frames between the stick and the house's devices, late or never where that is their lot.
import type { Cancel, Clock } from '@porchlight/domain/clock';
import type { House } from '../house/house';
import type { Air, Antenna, Message } from './air-types';
import type { Memory } from './memory';
import type { ZigbeeNode } from './nodes/node';
import type { Sniffer } from './sniffer';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { systemClock } from '@porchlight/domain/clock';
import { createMembership } from './membership';
import { changesDevice } from './nodes/zcl';

export type AirOptions = {
  house: House;
  /** Each way, in real time. */
  latencyMs?: number;
  /**
   * How a dead node shows. Behind a router the frame is confirmed and nothing answers, which is the default and the
   * slower; next to the stick it is not acknowledged.
   */
  deadNodes?: 'silent' | 'unacknowledged';
};

export type HouseAir = Air & {
  /** Throws unless the device has joined. */
  node: (ieee: string) => ZigbeeNode;
  rejoin: (ieee: string) => void;
  announceLeave: (ieee: string) => void;
  close: () => void;
};

/** How long a parent holds a frame for a sleeping child. */
const HOLD_MS = 7680;

export function createAir({ house, latencyMs = 0, deadNodes = 'silent' }: AirOptions, memory: Memory, sniffer: Sniffer): HouseAir {
  const waits = new Set<Cancel>();
  let antenna: Antenna | undefined;
  let openUntil = 0;

  function after(clock: Clock, delay: number, run: () => void): void {
    if (delay <= 0)
      return run();
    const cancel = clock.after(delay, () => {
      waits.delete(cancel);
      run();
    });
    waits.add(cancel);
  }

  const inRange = (node: ZigbeeNode): boolean => node.device.powered && node.memory.networkId === antenna?.networkId;

  function transmit(node: ZigbeeNode, arrive: (antenna: Antenna) => void): void {
    if (inRange(node))
      after(systemClock, latencyMs, () => antenna && arrive(antenna));
  }

  const members = createMembership(house, memory, {
    openNetwork: () => house.clock.now() < openUntil
      ? antenna?.networkId
      : undefined,
    tell: (node, news) => transmit(node, stick => stick[news](node)),
    send: (node, message) => transmit(node, (stick) => {
      stick.heard(node, message);
      sniffer.note('received', node.ieee, message);
    }),
  });

  function reach(address: number, arrive: (node: ZigbeeNode) => void, miss?: (why: 'dead' | 'asleep') => void): void {
    after(systemClock, latencyMs, () => {
      const node = members.at(address);
      if (!node || !inRange(node))
        return miss?.('dead');
      if (node.sleep.isAwake())
        return arrive(node);
      const withdraw = node.sleep.onWaking(() => arrive(node));
      after(systemClock, HOLD_MS, () => withdraw() && miss?.('asleep'));
    });
  }

  function hand(node: ZigbeeNode, message: Message): void {
    const { drop, delayMs } = house.faults;
    if (!changesDevice(message))
      node.receive(message);
    // No mesh keeps a frame for as long as a command lives.
    else if (!drop && delayMs < TIMINGS.commandLife)
      after(house.clock, delayMs, () => inRange(node) && node.receive(message));
  }

  return {
    reach,
    node: members.need,
    rejoin: members.rejoin,
    announceLeave: members.announceLeave,
    addressOf: ieee => members.all().find(node => node.ieee === ieee)?.address,
    tune(stick) {
      antenna = stick;
      openUntil = 0;
    },
    permitJoin(seconds) {
      openUntil = seconds
        ? house.clock.now() + seconds * SECOND
        : 0;
      members.admitWaiting();
    },
    unicast(address, message, confirm) {
      sniffer.note('sent', members.at(address)?.ieee, message);
      const arrive = (node: ZigbeeNode): void => {
        confirm('sent');
        hand(node, message);
      };
      const deadNodeDelivery = deadNodes === 'silent'
        ? 'sent'
        : 'noAck';
      // As on a real coordinator, the response to the host is written before the frame is transmitted.
      queueMicrotask(() => reach(address, arrive, reason => confirm(reason === 'asleep'
        ? 'expired'
        : deadNodeDelivery)));
    },
    groupcast(message) {
      sniffer.note('sent', undefined, message);
      after(systemClock, latencyMs, () => members.all().filter(node => inRange(node) && !node.sleeps).forEach(node => hand(node, message)));
    },
    close() {
      members.close();
      waits.forEach(cancel => cancel());
    },
  };
}
