import type { Capability, DeviceType, Traits } from '@porchlight/contract/devices';
import type { Models } from 'zigbee-herdsman';
import type { Definition, Expose } from 'zigbee-herdsman-converters';
import type { Part } from './part';
import type { Range } from './units';
import { Numeric } from 'zigbee-herdsman-converters';
import { findContactOpen, findField, findFlag, findMeasure, findMotion, findPowerOn } from './fields';
import { getZoneSensorType } from './ias-zone';
import { clamp, kelvinFromMired } from './units';

type Found = { type: DeviceType; endpoint: Models.Endpoint; fields: Part['fields'] };
type FindEndpoint = (name: string | undefined, cluster?: string) => Models.Endpoint | undefined;

const OTHER_KINDS = ['lock', 'cover', 'climate'];
const ALARMS = [
  'smoke',
  'gas',
  'carbon_monoxide',
  'water_leak',
];
/** Matches the descriptions of locks that expose actions or a switch, but no `lock`. */
const LOCK_DESCRIPTION = /\b(?:door|digital|gas) lock\b/i;
/** These expose the same bare switch as a plug, and "everything on" must not reach them. */
const NO_OUTLET = /\b(?:[vw]alves?|irrigation|watering|water timer|siren|curtain switch)\b/i;
const USUAL_MIREDS = { min: 153, max: 500 };

function miredsOf(features: Expose[], endpoint: Models.Endpoint): Range {
  const white = features.filter(feature => feature instanceof Numeric).find(({ name }) => name === 'color_temp');
  const listed = { min: white?.value_min || USUAL_MIREDS.min, max: white?.value_max || USUAL_MIREDS.max };
  // The converters also hold a white to the range that the bulb itself gave.
  const min = Number(endpoint.getClusterAttributeValue('lightingColorCtrl', 'colorTempPhysicalMin'));
  const max = Number(endpoint.getClusterAttributeValue('lightingColorCtrl', 'colorTempPhysicalMax'));
  return min < max
    ? {
        min: clamp(min, listed),
        max: clamp(max, listed),
      }
    : listed;
}

/** Some definitions expose one endpoint's standard load twice: with an endpoint name, and without. */
function isDuplicateLoad({ type, endpoint, fields: { on } }: Found, loads: Found[]): boolean {
  return Boolean(on?.readable && !on.endpointName)
    && loads.some(other => other.type === type && other.endpoint === endpoint && other.fields.on?.readable && other.fields.on.endpointName);
}

function findLoads(exposes: Expose[], types: string[], findEndpoint: FindEndpoint): Found[] {
  const loads: Found[] = [];
  for (const expose of exposes.filter(({ type }) => types.includes(type))) {
    const features = expose.features ?? [];
    const on = findFlag(features, 'state');
    const endpoint = findEndpoint(expose.endpoint, 'genOnOff');
    // Settings such as a child lock are switches too, under a property of their own.
    if (!endpoint || !on?.property.startsWith('state') || loads.some(load => load.fields.on?.property === on.property))
      continue;
    // A meter or a setting that belongs to the whole node goes to its first load.
    const own = exposes.filter(other => other.endpoint === expose.endpoint);
    const beside = loads.length === 0 && !exposes.some(other => types.includes(other.type) && !other.endpoint)
      ? [
          ...own,
          ...exposes.filter(other => !other.endpoint),
        ]
      : own;
    const color = findField(features, 'color_hs', 'color_xy');
    const white = findField(features, 'color_temp');
    loads.push({
      type: expose.type === 'light'
        ? 'light'
        : 'outlet',
      endpoint,
      fields: {
        on,
        level: findField(features, 'brightness'),
        color: color && { ...color, key: 'color' },
        white: white && {
          ...white,
          mireds: miredsOf(features, endpoint),
        },
        powerOn: findPowerOn(beside),
        watts: findMeasure(beside, 'W', ['power', 'active_power']),
        meterKwh: findMeasure(beside, 'kWh', ['energy']),
      },
    });
  }
  return loads.filter(load => !isDuplicateLoad(load, loads));
}

function findSensors(exposes: Expose[], findEndpoint: FindEndpoint, device: Models.Device): Found[] {
  const zoneAlarm = findFlag(exposes, 'alarm_1');
  const zoneSensorType = zoneAlarm && getZoneSensorType(device);
  const contactOpen = findContactOpen(exposes) ?? (zoneSensorType === 'contact'
    ? zoneAlarm
    : undefined);
  const motion = findMotion(exposes) ?? (zoneSensorType === 'motion'
    ? zoneAlarm
    : undefined);
  const endpoint = findEndpoint(undefined);
  const sensors: Found[] = [];
  if (endpoint && contactOpen) {
    sensors.push({
      type: 'contact',
      endpoint,
      fields: { contactOpen },
    });
  }
  if (endpoint && motion) {
    sensors.push({
      type: 'motion',
      endpoint,
      fields: { motion },
    });
  }
  return sensors;
}

function findRemote(exposes: Expose[], findEndpoint: FindEndpoint): Found[] {
  const press = findField(exposes, 'action');
  const endpoint = findEndpoint(undefined);
  return press && endpoint && !findField(exposes, ...ALARMS)
    ? [
        {
          type: 'remote',
          endpoint,
          fields: {
            press: { ...press, property: 'action' },
          },
        },
      ]
    : [];
}

function traitsOf({ type, endpoint, fields }: Found): Traits {
  const abilities: [Capability, unknown][] = [
    ['onoff', fields.on],
    ['level', fields.level],
    ['color', fields.color],
    ['ct', fields.white],
    ['power', fields.watts ?? fields.meterKwh],
  ];
  const mireds = fields.white?.mireds;
  const choices = [
    ...fields.powerOn?.words.values() ?? [],
  ];
  return {
    type,
    capabilities: abilities.filter(([, field]) => field).map(([capability]) => capability),
    ctRange: mireds
      ? {
          min: kelvinFromMired(mireds.max),
          max: kelvinFromMired(mireds.min),
        }
      : null,
    powerOnChoices: (['on', 'off', 'previous'] as const).filter(choice => choices.includes(choice)),
    canIdentify: Boolean(fields.on) && endpoint.supportsInputCluster('genIdentify'),
  };
}

/** The devices on a node, from what its definition exposes. A kind that Porchlight does not support has none. */
export function mapParts(definition: Definition, device: Models.Device): Part[] {
  const exposes = Array.isArray(definition.exposes)
    ? definition.exposes
    : definition.exposes(device, {});
  if (exposes.some(({ type }) => OTHER_KINDS.includes(type)) || LOCK_DESCRIPTION.test(definition.description))
    return [];

  const ids = definition.endpoint?.(device) ?? {};
  const findEndpoint: FindEndpoint = (name, cluster) => {
    const id = ids[name ?? 'default'];
    if (name && id)
      return device.getEndpoint(id);
    return device.getEndpoint(id ?? Number(name))
      ?? device.endpoints.find(endpoint => cluster && endpoint.supportsInputCluster(cluster))
      ?? device.endpoints[0];
  };
  const switchesOutlets = !NO_OUTLET.test(definition.description) && !exposes.some(({ type }) => type === 'fan');
  const found = [
    ...findLoads(exposes, switchesOutlets
      ? ['light', 'switch']
      : ['light'], findEndpoint),
    ...findSensors(exposes, findEndpoint, device),
  ];
  if (found.length === 0 && !exposes.some(({ type }) => type === 'switch' || type === 'fan'))
    found.push(...findRemote(exposes, findEndpoint));

  const battery = findMeasure(exposes, '%', ['battery']);
  return found.map((part, index) => ({
    endpoint: part.endpoint.ID + 256 * found.slice(0, index).filter(earlier => earlier.endpoint === part.endpoint).length,
    endpointId: part.endpoint.ID,
    traits: traitsOf(part),
    fields: { ...part.fields, battery },
  }));
}
