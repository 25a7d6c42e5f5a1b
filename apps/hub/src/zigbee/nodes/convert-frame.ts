import type { Events } from 'zigbee-herdsman';
import type { Definition } from 'zigbee-herdsman-converters';
import type { Values } from '../mapping/to-readings';
import type { Node } from './node';
import { postProcessConvertedFromZigbeeMessage } from 'zigbee-herdsman-converters';
import { CONVERTER_OPTIONS, remap } from './node';

type Frame = Parameters<Definition['fromZigbee'][number]['convert']>[1];

/** The default of two places would hide a small load's hourly use. */
const PRECISION = { energy_precision: 3 };

/**
 * Some definitions publish a load's state with an endpoint suffix that its expose lacks, or the reverse.
 * Copies such values to the exposed property of the only load on `endpointId`.
 */
function copyToExposedProperties({ parts }: Node, endpointId: number, values: Values): void {
  const [load, ...otherLoads] = parts.filter(part => part.endpointId === endpointId && part.fields.on);
  if (!load || otherLoads.length > 0)
    return;
  for (const name of ['on', 'level'] as const) {
    const field = load.fields[name];
    const alias = field?.endpointName
      ? field.key
      : `${field?.key}_${endpointId}`;
    if (field?.readable && alias in values && !parts.some(part => part.fields[name]?.property === alias))
      values[field.property] ??= values[alias];
  }
}

/**
 * Converters drop a frame whose sequence number they saw in the last 10 s. A read response carries the hub's number and a
 * report the device's, so two unrelated frames can share one.
 */
function omitHubSequenceNumber(message: Events.MessagePayload): Events.MessagePayload {
  return message.type === 'readResponse'
    ? {
        ...message,
        meta: { ...message.meta, zclTransactionSequenceNumber: undefined },
      }
    : message;
}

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
    if (definition.endpoint)
      copyToExposedProperties(node, message.endpoint.ID, values);
    node.publish(values);
  };
  const frame = omitHubSequenceNumber(message) as Frame;
  const merged: Values = {};
  for (const converter of definition.fromZigbee) {
    const { cluster, type } = converter;
    if (cluster !== message.cluster || !(Array.isArray(type)
      ? type.includes(message.type)
      : type === message.type)) {
      continue;
    }
    try {
      const values = converter.convert(definition, frame, publish, CONVERTER_OPTIONS, meta);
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
