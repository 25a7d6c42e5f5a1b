import type { Events } from 'zigbee-herdsman';
import type { Values } from '../mapping/to-readings';
import type { Node } from '../nodes/node';
import type { ReadBacks } from './read-backs';
import type { Session } from './session';
import { Zcl } from 'zigbee-herdsman';
import { ieeeOf } from '../mapping/describe-node';
import { leavesModeOpen, toReadings } from '../mapping/to-readings';
import { convertFrame } from '../nodes/convert-frame';
import { remember } from '../nodes/node';
import { createRepeats } from '../nodes/repeats';
import { runHooks } from './hooks';

/** Sensors and wall switches send these commands to lamps too, and a remote may send some that have no name as a press. */
const LAMP_CLUSTERS = new Set<string | number>([
  'genOnOff',
  'genLevelCtrl',
  'genScenes',
  'lightingColorCtrl',
]);

export type Upkeep = {
  readBacks: ReadBacks;
  ensureConfigured: (node: Node) => Promise<void>;
};

export function createPublisher({ nodes, listener }: Session, readBacks: ReadBacks): (node: Node, values: Values) => void {
  return (node, values) => {
    const { state, description: { ieee } } = node;
    remember(node, values);
    if (nodes.get(ieee) !== node)
      return;
    for (const part of node.parts) {
      const readings = toReadings(part, values, {
        state,
        asked: node.asked.get(part.endpoint),
      });
      if (readings.length > 0)
        listener.readings({ ieee, endpoint: part.endpoint }, readings);
      if (leavesModeOpen(part, values, state))
        readBacks.look(node);
      if (part.fields.press && values.action)
        readBacks.afterRemote();
    }
  };
}

/** Hands what known nodes say to the hub, starting with the frames that came while they were being loaded. */
export function listenToNodes(session: Session, { readBacks, ensureConfigured }: Upkeep, early: Events.MessagePayload[]): void {
  const { controller, nodes, traffic, listener, log } = session;
  const repeats = createRepeats(session.lifetime);

  function onMessage(message: Events.MessagePayload): void {
    const { device, endpoint, cluster, type } = message;
    const onError = (err: unknown): void => log.warn({
      err,
      ieee: ieeeOf(device),
      cluster,
      type,
    }, 'Could not handle a frame');
    if (cluster === 'genOta' && type === 'commandQueryNextImageRequest') {
      // Unanswered, a device asks again and again, and drains its battery.
      const sequence = message.meta.zclTransactionSequenceNumber;
      endpoint.commandResponse('genOta', 'queryNextImageResponse', { status: Zcl.Status.NO_IMAGE_AVAILABLE }, { disableRecovery: true }, sequence).catch(onError);
      return;
    }
    const node = nodes.get(ieeeOf(device));
    if (!node || (!node.definition.meta?.publishDuplicateTransaction && repeats.isRepeat(message)))
      return;
    try {
      convertFrame(node, message, onError);
    }
    catch (error) {
      onError(error);
    }
    if (type === 'attributeReport' && cluster === 'genOnOff')
      device.meta.hasReported = true;
    if (LAMP_CLUSTERS.has(cluster) && type.startsWith('command'))
      readBacks.afterRemote();
  }

  controller.on('message', onMessage);
  controller.on('lastSeenChanged', ({ device, reason }) => {
    const wasDoubted = traffic.trust(device);
    const node = nodes.get(ieeeOf(device));
    if (!node)
      return;
    listener.heard(node.description.ieee);
    if (reason === 'deviceJoined')
      return;
    void ensureConfigured(node);
    // It may have taken a command whose answer was lost.
    if (wasDoubted && reason.startsWith('message'))
      readBacks.everything(node);
  });
  controller.on('deviceAnnounce', ({ device }) => {
    const node = nodes.get(ieeeOf(device));
    repeats.reset(device.ieeeAddr);
    void runHooks(session, node ?? device, { type: 'deviceAnnounce' });
    if (!node)
      return;
    listener.powered(node.description.ieee);
    readBacks.everything(node);
  });
  controller.on('deviceNetworkAddressChanged', ({ device }) => {
    void runHooks(session, nodes.get(ieeeOf(device)) ?? device, { type: 'deviceNetworkAddressChanged' });
  });
  early.forEach(onMessage);
}
