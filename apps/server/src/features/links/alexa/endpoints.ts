// Devices and scenes as Alexa endpoints.
import type { ExposedDevice, ExposedHome, ExposedScene } from '../exposed-home';
import type { Endpoint } from '../reporting/published-endpoints';
import { isReachable } from '../exposed-home';

type Property = {
  namespace: string;
  name: string;
  isSupported: (device: ExposedDevice) => boolean;
  /** Null while the value is unknown or does not apply. */
  getValue: (device: ExposedDevice) => unknown;
};

const MAX_TEXT_LENGTH = 128;
const BASE_INTERFACE = { type: 'AlexaInterface', interface: 'Alexa', version: '3' };
const SENSOR_NAMESPACES = { contact: 'Alexa.ContactSensor', motion: 'Alexa.MotionSensor' };
export const HEALTH_NAMESPACE = 'Alexa.EndpointHealth';

const DEVICE_KINDS: Record<ExposedDevice['type'], { category: string; label: string }> = {
  light: { category: 'LIGHT', label: 'Light' },
  outlet: { category: 'SMARTPLUG', label: 'Outlet' },
  contact: { category: 'CONTACT_SENSOR', label: 'Door or window sensor' },
  motion: { category: 'MOTION_SENSOR', label: 'Motion sensor' },
};

function toDetectionState(detected: boolean | null): string {
  return detected ? 'DETECTED' : 'NOT_DETECTED';
}

const PROPERTIES: Property[] = [
  {
    namespace: 'Alexa.PowerController',
    name: 'powerState',
    isSupported: device => device.capabilities.includes('onoff'),
    getValue: ({ state }) => (state.on ? 'ON' : 'OFF'),
  },
  {
    namespace: 'Alexa.BrightnessController',
    name: 'brightness',
    isSupported: device => device.capabilities.includes('level'),
    getValue: ({ state }) => (state.on ? state.level : 0),
  },
  {
    namespace: 'Alexa.ColorController',
    name: 'color',
    isSupported: device => device.capabilities.includes('color'),
    // Amazon's test plans expect `color.brightness` to stay the same when the light is dimmed.
    getValue: ({ state }) => (state.hue === null || state.sat === null
      ? null
      : { hue: state.hue, saturation: state.sat / 100, brightness: 1 }),
  },
  {
    namespace: 'Alexa.ColorTemperatureController',
    name: 'colorTemperatureInKelvin',
    isSupported: device => device.capabilities.includes('ct'),
    getValue: ({ state }) => state.ctKelvin,
  },
  {
    namespace: SENSOR_NAMESPACES.contact,
    name: 'detectionState',
    isSupported: device => device.type === 'contact',
    getValue: ({ state }) => toDetectionState(state.contactOpen),
  },
  {
    namespace: SENSOR_NAMESPACES.motion,
    name: 'detectionState',
    isSupported: device => device.type === 'motion',
    getValue: ({ state }) => toDetectionState(state.motion),
  },
  {
    namespace: HEALTH_NAMESPACE,
    name: 'connectivity',
    isSupported: () => true,
    getValue: device => ({
      value: isReachable(device)
        ? 'OK'
        : 'UNREACHABLE',
    }),
  },
];

function listProperties(device: ExposedDevice): Property[] {
  return PROPERTIES.filter(property => property.isSupported(device));
}

/** Alexa allows no punctuation or symbols in a name. */
function toFriendlyName(name: string, fallback: string): string {
  return name.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}]|\p{Variation_Selector}/gu, ' ').replace(/ +/g, ' ').trim() || fallback;
}

/** Property values by namespace. Each of our interfaces has exactly one property. */
export function getDeviceState(device: ExposedDevice): Endpoint['state'] {
  const entries = listProperties(device).map(({ namespace, getValue }) => [
    namespace,
    getValue(device),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** A sensor's `state`, as it was while the sensor detected motion or an open door. */
export function toDetectedState(state: Endpoint['state']): Endpoint['state'] {
  const namespace = Object.values(SENSOR_NAMESPACES).find(candidate => candidate in state);
  return namespace
    ? {
        ...state,
        [namespace]: toDetectionState(true),
      }
    : state;
}

export function formatProperties(state: Endpoint['state'], timeOfSample: string): object[] {
  return PROPERTIES
    .filter(({ namespace }) => namespace in state)
    .map(({ namespace, name }) => ({
      namespace,
      name,
      value: state[namespace],
      timeOfSample,
      uncertaintyInMilliseconds: 0,
    }));
}

function describeDevice(device: ExposedDevice): object {
  const { category, label } = DEVICE_KINDS[device.type];
  return {
    endpointId: device.id,
    friendlyName: toFriendlyName(device.name, label),
    description: `${label} connected by Porchlight`,
    manufacturerName: device.vendor.slice(0, MAX_TEXT_LENGTH),
    displayCategories: [category],
    capabilities: [
      BASE_INTERFACE,
      ...listProperties(device).map(({ namespace, name }) => ({
        ...BASE_INTERFACE,
        interface: namespace,
        properties: {
          supported: [
            { name },
          ],
          retrievable: true,
          proactivelyReported: true,
        },
      })),
    ],
  };
}

function describeScene(scene: ExposedScene): object {
  return {
    endpointId: scene.id,
    friendlyName: toFriendlyName(scene.name, 'Scene'),
    description: 'Lighting scene connected by Porchlight',
    manufacturerName: 'Porchlight',
    displayCategories: ['SCENE_TRIGGER'],
    capabilities: [
      BASE_INTERFACE,
      { ...BASE_INTERFACE, interface: 'Alexa.SceneController', supportsDeactivation: false },
    ],
  };
}

export function listEndpoints({ devices, scenes }: ExposedHome): Endpoint[] {
  return [
    ...devices.map(device => ({
      id: device.id,
      description: describeDevice(device),
      state: getDeviceState(device),
    })),
    ...scenes.map(scene => ({
      id: scene.id,
      description: describeScene(scene),
      state: {},
    })),
  ];
}
