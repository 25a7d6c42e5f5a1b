import type { Models } from 'zigbee-herdsman';
import type { Tz } from 'zigbee-herdsman-converters';
import type { Change } from '../../radio';
import type { Choice, Field, Part } from '../mapping/part';
import type { Values } from '../mapping/to-readings';
import type { Node } from './node';
import { miredFromKelvin, rawFromLevel } from '../mapping/units';
import { CONVERTER_OPTIONS, remap, remember } from './node';

/** `device` is the node's own, or a view of it that paces its requests. */
export type Target = { node: Node; part: Part; device: Models.Device };

type Step = { field: Field; value: unknown };

const IDENTIFY_SECONDS = 3;
/** Some converters cannot dim a lamp without its present look, and some leave out "on" unless they believe it off. */
const DEFAULT_LIGHT_STATE = {
  state: 'OFF',
  brightness: 254,
  color: { hue: 0, saturation: 0 },
};

function wordFor<Value>(choice: Choice<Value> | undefined, value: Value): unknown {
  for (const [word, meaning] of choice?.words ?? []) {
    if (meaning === value)
      return word;
  }
}

function step(field: Field | undefined, value: unknown): Step {
  if (!field || value === undefined)
    throw new Error('The device cannot do that');
  return { field, value };
}

/** A lamp ignores a colour while it is off, so "on" goes first and "off" last. */
function stepsOf({ fields }: Part, { on, level, color, ctKelvin, powerOn }: Change): Step[] {
  const steps: Step[] = [];
  if (on)
    steps.push(step(fields.on, wordFor(fields.on, true)));
  if (level !== undefined)
    steps.push(step(fields.level, rawFromLevel(level)));
  if (color)
    steps.push(step(fields.color, { hue: color.hue, saturation: color.sat }));
  if (ctKelvin !== undefined)
    steps.push(step(fields.white, fields.white && miredFromKelvin(ctKelvin, fields.white.mireds)));
  if (powerOn)
    steps.push(step(fields.powerOn, wordFor(fields.powerOn, powerOn)));
  if (on === false)
    steps.push(step(fields.on, wordFor(fields.on, false)));
  return steps;
}

function findConverter({ definition }: Node, { key, endpointName = 'default' }: Field): Tz.Converter | undefined {
  return definition.toZigbee.find(converter => (converter.key?.includes(key) ?? true) && (converter.endpoints?.includes(endpointName) ?? true));
}

function endpointOf({ device, part }: Target): Models.Endpoint {
  const endpoint = device.getEndpoint(part.endpointId);
  if (!endpoint)
    throw new Error('The device no longer has that endpoint');
  return endpoint;
}

/** Converters read a light's state under the plain key or under the endpoint's property, so both are filled. */
function buildConverterState({ state }: Node, { fields: { on, level } }: Part): Values {
  const converterState: Values = {
    ...DEFAULT_LIGHT_STATE,
    ...state,
  };
  if (on)
    converterState.state = converterState[on.property] = state[on.property] ?? DEFAULT_LIGHT_STATE.state;
  if (level)
    converterState.brightness = converterState[level.property] = state[level.property] ?? DEFAULT_LIGHT_STATE.brightness;
  return converterState;
}

function buildMeta({ node, part, device }: Target, field: Field, message: Values): Tz.Meta {
  return {
    message,
    device,
    mapped: node.definition,
    options: CONVERTER_OPTIONS,
    endpoint_name: field.endpointName,
    state: buildConverterState(node, part),
    publish: node.publish,
    deviceExposesChanged: () => remap(node),
  };
}

export async function sendChange(target: Target, change: Change): Promise<void> {
  const { node, part } = target;
  const endpoint = endpointOf(target);
  const steps = stepsOf(part, change).map(({ field, value }) => ({
    field,
    value,
    converter: findConverter(node, field),
  }));
  const done = new Set<Field>();
  for (const { field, value, converter } of steps) {
    if (done.has(field))
      continue;
    if (!converter?.convertSet)
      throw new Error(`The device's definition cannot set ${field.key}`);
    // One converter may take several keys in one frame, as with "on" and a level.
    const shared = steps.filter(other => other.converter === converter && !done.has(other.field));
    const message = Object.fromEntries(shared.map(other => [other.field.key, other.value]));
    // Its report can overtake its answer.
    if (change.color ?? change.ctKelvin)
      node.asked.set(part.endpoint, change);
    const result = await converter.convertSet(endpoint, field.key, value, buildMeta(target, field, message));
    const taken: Values = { [field.key]: value, ...result?.state };
    shared.filter(other => other.field.key in taken).forEach(other => done.add(other.field));
    const suffix = field.endpointName
      ? `_${field.endpointName}`
      : '';
    remember(node, Object.fromEntries(Object.entries(taken).map(([key, left]) => [
      key.endsWith(suffix)
        ? key
        : key + suffix,
      left,
    ])));
  }
  if (change.identify)
    await endpoint.command('genIdentify', 'identify', { identifytime: IDENTIFY_SECONDS });
}

/** The answer arrives like any other frame. */
export async function requestField(target: Target, field: Field): Promise<void> {
  await findConverter(target.node, field)?.convertGet?.(endpointOf(target), field.key, buildMeta(target, field, {}));
}
