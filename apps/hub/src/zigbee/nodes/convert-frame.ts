import type { Events } from 'zigbee-herdsman';
import type { Definition } from 'zigbee-herdsman-converters';
import type { Values } from '../mapping/to-readings';
import type { Node } from './node';
import { postProcessConvertedFromZigbeeMessage } from 'zigbee-herdsman-converters';
import { CONVERTER_OPTIONS, remap } from './node';

type Frame = Parameters<Definition['fromZigbee'][number]['convert']>[1];

/** The default of two places would hide a small load's hourly use. */
const PRECISION = { energy_precision: 3 };

/** Publishes in the same tick wherever the converters allow, so that a rule's command is the next frame on the air. */
export function convertFrame(node: Node, message: Events.MessagePayload, onError: (error: unknown) => void): void {
  const { definition, device, state } = node;
  const meta = {
    device,
    state,
    deviceExposesChanged: () => remap(node),
  };
  const publish = (values: Values | void): void => {
    if (!values)
      return;
    postProcessConvertedFromZigbeeMessage(definition, values, PRECISION, device);
    node.publish(values);
  };
  const merged: Values = {};
  for (const converter of definition.fromZigbee) {
    const { cluster, type } = converter;
    if (cluster !== message.cluster || !(Array.isArray(type)
      ? type.includes(message.type)
      : type === message.type)) {
      continue;
    }
    try {
      const values = converter.convert(definition, message as Frame, publish, CONVERTER_OPTIONS, meta);
      if (values instanceof Promise)
        values.then(publish).catch(onError);
      else
        Object.assign(merged, values);
    }
    catch (error) {
      onError(error);
    }
  }
  publish(merged);
}
