// One of the house's devices, speaking ZCL.
import type { Clock } from '@porchlight/domain/clock';
import type { TrueState, VirtualDevice } from '../../house/device';
import type { Message, Peer } from '../air-types';
import type { NodeMemory } from '../memory';
import type { Utterance } from './cluster';
import type { Sleep } from './sleep';
import { createEndpoint } from './endpoint';
import { manufacturerCodeOf } from './general';
import { framesOfPress } from './remotes';
import { createSleep } from './sleep';
import { decode, encode } from './zcl';

export type ZigbeeNode = Peer & {
  device: VirtualDevice;
  memory: NodeMemory;
  sleep: Sleep;
  changed: (endpoint: number, patch: TrueState) => void;
  pressed: (action: string) => void;
  say: (endpoint: number, utterances: Utterance[]) => void;
  repeat: () => void;
  setSequence: (sequence: number) => void;
};

type Surroundings = { clock: Clock; send: (message: Message) => void; leave: () => void };

/** Each device's next ZCL sequence number. It outlives a power cycle or a reset, so that no number repeats by accident. */
const sequences = new WeakMap<VirtualDevice, number>();

function takeSequence(device: VirtualDevice): number {
  const sequence = sequences.get(device) ?? 0;
  sequences.set(device, (sequence + 1) % 256);
  return sequence;
}

export function createNode(device: VirtualDevice, memory: NodeMemory, { clock, send, leave }: Surroundings): ZigbeeNode {
  const sleeps = device.model.sleeps ?? false;
  const sleep = createSleep(sleeps, clock);
  // A device answers a command before it reports what came of it.
  const effects: (() => void)[] = [];
  const endpoints = new Map(device.model.endpoints.map(id => [
    id,
    createEndpoint(id, {
      device,
      clock,
      memory: memory.endpoints[id] ??= { groups: [], reported: [], kept: {} },
      state: () => device.stateOf(id),
      set: patch => void effects.push(() => device.set(patch, id)),
    }),
  ]));
  let lastNews: Message[] = [];

  function transmit(messages: Message[]): void {
    messages.forEach(send);
    sleep.wake();
  }

  function say(endpoint: number, utterances: Utterance[]): void {
    const news = utterances.flatMap((utterance) => {
      const binding = memory.bindings.find(bound => bound.endpoint === endpoint && bound.cluster === utterance.via);
      if (utterance.via !== undefined && !binding)
        return [];
      return {
        endpoint,
        cluster: utterance.cluster,
        group: binding?.group,
        data: encode(utterance, takeSequence(device)),
      };
    });
    if (news.length)
      transmit(lastNews = news);
  }

  function receive(message: Message): void {
    const { group, cluster } = message;
    const request = decode(message);
    if (request.isResponse)
      return;
    for (const [id, endpoint] of endpoints) {
      const isAddressed = group === undefined
        ? id === message.endpoint
        : endpoint.inGroup(group);
      const reply = isAddressed && endpoint.serve(request);
      if (reply && group === undefined) {
        transmit([
          {
            endpoint: id,
            cluster,
            data: encode({ ...reply, manufacturer: request.manufacturer }, request.sequence),
          },
        ]);
      }
    }
    effects.splice(0).forEach(effect => effect());
  }

  return {
    device,
    memory,
    sleep,
    sleeps,
    ieee: device.ieee,
    address: memory.address,
    manufacturerCode: manufacturerCodeOf(device.model),
    descriptors: [
      ...endpoints.values(),
    ].map(({ descriptor }) => descriptor),
    receive,
    leave,
    say,
    setBinding(binding, bound) {
      const others = memory.bindings.filter(({ endpoint, cluster, group }) =>
        endpoint !== binding.endpoint || cluster !== binding.cluster || group !== binding.group);
      memory.bindings = bound
        ? [...others, binding]
        : others;
    },
    changed: (id, patch) => say(id, endpoints.get(id)?.newsOf(patch) ?? []),
    pressed: action => say(device.endpoint, framesOfPress(device.kind, action)),
    repeat: () => transmit(lastNews),
    setSequence: sequence => void sequences.set(device, sequence),
  };
}
