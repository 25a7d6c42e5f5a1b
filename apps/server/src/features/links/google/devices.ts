// Devices and scenes in Google's terms.
import type { DeviceState } from '@porchlight/contract/devices';
import type { ExposedDevice, ExposedHome, ExposedScene } from '../exposed-home';
import type { Endpoint } from '../reporting/published-endpoints';
import { KELVIN } from '@porchlight/contract/limits';
import { isReachable } from '../exposed-home';

type Trait = {
  name: string;
  isSupported: (device: ExposedDevice) => boolean;
  getAttributes?: (device: ExposedDevice) => object;
  /** Empty while the value is unknown, as Home Graph rejects null. */
  getState: (device: ExposedDevice) => object;
};

const DEVICE_TYPES: Record<ExposedDevice['type'], string> = {
  light: 'LIGHT',
  outlet: 'OUTLET',
  contact: 'SENSOR',
  motion: 'SENSOR',
};

const BATTERY_LEVELS = [
  { maxPercent: 5, name: 'CRITICALLY_LOW' },
  { maxPercent: 15, name: 'LOW' },
  { maxPercent: 60, name: 'MEDIUM' },
  { maxPercent: 95, name: 'HIGH' },
  { maxPercent: 100, name: 'FULL' },
];

function getColorAttributes({ capabilities, ctRange }: ExposedDevice): object {
  const { min, max } = ctRange ?? KELVIN;
  return {
    ...capabilities.includes('color') && { colorModel: 'hsv' },
    ...capabilities.includes('ct') && {
      colorTemperatureRange: { temperatureMinK: min, temperatureMaxK: max },
    },
  };
}

// State uses `temperatureK` and `spectrumHsv`, where commands use `temperature` and `spectrumHSV`.
function getColorState({ hue, sat, ctKelvin }: DeviceState): object {
  if (hue !== null && sat !== null) {
    return {
      color: {
        spectrumHsv: { hue, saturation: sat / 100, value: 1 },
      },
    };
  }
  return ctKelvin === null
    ? {}
    : {
        color: { temperatureK: ctKelvin },
      };
}

function getBatteryState(percent: number): object {
  return {
    descriptiveCapacityRemaining: BATTERY_LEVELS.find(level => percent <= level.maxPercent)?.name,
    capacityRemaining: [
      { rawValue: percent, unit: 'PERCENTAGE' },
    ],
  };
}

const TRAITS: Trait[] = [
  {
    name: 'OnOff',
    isSupported: device => device.capabilities.includes('onoff'),
    getState: ({ state }) => ({ on: state.on === true }),
  },
  {
    name: 'Brightness',
    isSupported: device => device.capabilities.includes('level'),
    getState: ({ state }) => (state.level === null
      ? {}
      : { brightness: state.level }),
  },
  {
    name: 'ColorSetting',
    isSupported: device => device.capabilities.includes('color') || device.capabilities.includes('ct'),
    getAttributes: getColorAttributes,
    getState: ({ state }) => getColorState(state),
  },
  {
    name: 'OpenClose',
    isSupported: device => device.type === 'contact',
    getAttributes: () => ({ queryOnlyOpenClose: true, discreteOnlyOpenClose: true }),
    getState: ({ state }) => ({
      openPercent: state.contactOpen ? 100 : 0,
    }),
  },
  {
    name: 'OccupancySensing',
    isSupported: device => device.type === 'motion',
    getAttributes: () => ({
      occupancySensorConfiguration: [
        { occupancySensorType: 'PIR' },
      ],
    }),
    getState: ({ state }) => ({
      occupancy: state.motion ? 'OCCUPIED' : 'UNOCCUPIED',
    }),
  },
  {
    name: 'EnergyStorage',
    isSupported: device => device.battery !== null,
    getAttributes: () => ({ queryOnlyEnergyStorage: true }),
    getState: ({ battery }) => (battery === null
      ? {}
      : getBatteryState(battery)),
  },
];

function listTraits(device: ExposedDevice): Trait[] {
  return TRAITS.filter(trait => trait.isSupported(device));
}

export function getTraitStates(device: ExposedDevice): Endpoint['state'] {
  return isReachable(device)
    ? Object.assign({ online: true }, ...listTraits(device).map(trait => trait.getState(device)))
    : { online: false };
}

function describeDevice(device: ExposedDevice): object {
  const traits = listTraits(device);
  return {
    id: device.id,
    type: `action.devices.types.${DEVICE_TYPES[device.type]}`,
    traits: traits.map(trait => `action.devices.traits.${trait.name}`),
    name: { name: device.name },
    willReportState: true,
    roomHint: device.roomName,
    deviceInfo: { manufacturer: device.vendor, model: device.model },
    attributes: Object.assign({}, ...traits.map(trait => trait.getAttributes?.(device))),
  };
}

function describeScene(scene: ExposedScene): object {
  return {
    id: scene.id,
    type: 'action.devices.types.SCENE',
    traits: ['action.devices.traits.Scene'],
    name: { name: scene.name },
    willReportState: false,
    attributes: { sceneReversible: false },
  };
}

export function listSyncDevices({ devices, scenes }: ExposedHome): Endpoint[] {
  return [
    ...devices.map(device => ({
      id: device.id,
      description: describeDevice(device),
      state: getTraitStates(device),
    })),
    ...scenes.map(scene => ({
      id: scene.id,
      description: describeScene(scene),
      state: {},
    })),
  ];
}
