// The products that the virtual house can hold, under the ids by which zigbee-herdsman-converters knows them.
import type { Capability, DeviceType } from '@porchlight/contract/devices';

export type Model = {
  manufacturerName: string;
  modelId: string;
  vendor: string;
  /** The vendor's article number. */
  model: string;
  product: string;
  /** What sets it apart, for the console. */
  note: string;
  type: DeviceType | 'lock';
  endpoints: [number, ...number[]];
  capabilities: Capability[];
  mireds?: { min: number; max: number };
  colorModes?: ('xy' | 'hs')[];
  /** Its behaviour after a power cut can be set. */
  powerOn?: true;
  /** It keeps a running total of energy, besides its watts. */
  meter?: true;
  /** It runs on a battery, and listens only just after it has spoken. */
  sleeps?: true;
  /** It answers when asked, and never reports by itself. */
  silent?: true;
  /** It ignores commands while it fades. */
  fadeDeaf?: true;
  /** It reports motion, and never a clear. */
  pulses?: true;
  /** A remote's actions, as the catalogue names them. */
  presses?: string[];
};

const IKEA = { manufacturerName: 'IKEA of Sweden', vendor: 'IKEA' };
const HUE = { manufacturerName: 'Philips', vendor: 'Philips' };
const INNR = { manufacturerName: 'innr', vendor: 'Innr' };

type Shape = Pick<Model, 'type' | 'endpoints' | 'capabilities'>;
const WHITE_BULB: Shape = {
  type: 'light',
  endpoints: [1],
  capabilities: ['onoff', 'level', 'ct'],
};
const COLOUR_BULB: Shape = {
  ...WHITE_BULB,
  capabilities: ['onoff', 'level', 'color', 'ct'],
};
const METERED_PLUG: Shape = {
  type: 'outlet',
  endpoints: [1],
  capabilities: ['onoff', 'power'],
};

function onBattery(type: Model['type']): Shape & Pick<Model, 'sleeps'> {
  return {
    type,
    endpoints: [1],
    capabilities: [],
    sleeps: true,
  };
}

const models = {
  light: {
    ...INNR,
    ...COLOUR_BULB,
    modelId: 'RB 285 C',
    model: 'RB 285 C',
    product: 'Innr colour bulb',
    note: 'Colour, and every white',
    mireds: { min: 153, max: 555 },
    colorModes: ['xy', 'hs'],
    powerOn: true,
  },
  ikeaBulb: {
    ...IKEA,
    ...WHITE_BULB,
    modelId: 'TRADFRI bulb E27 WS opal 980lm',
    model: 'LED1545G12',
    product: 'IKEA white spectrum bulb',
    note: 'Whites up to 4000 K',
    mireds: { min: 250, max: 454 },
    powerOn: true,
  },
  hueBulb: {
    ...HUE,
    ...COLOUR_BULB,
    modelId: 'LCT015',
    model: '9290012573A',
    product: 'Hue colour bulb',
    note: 'Colour, on endpoint 11',
    endpoints: [11],
    mireds: { min: 153, max: 500 },
    colorModes: ['xy', 'hs'],
    powerOn: true,
  },
  xyBulb: {
    ...IKEA,
    ...COLOUR_BULB,
    modelId: 'TRADFRI bulb E27 CWS opal 600lm',
    model: 'LED1624G9',
    product: 'IKEA colour bulb',
    note: 'Takes colour only as xy',
    mireds: { min: 153, max: 500 },
    colorModes: ['xy'],
    powerOn: true,
  },
  narrowBulb: {
    ...WHITE_BULB,
    manufacturerName: 'LEDVANCE',
    vendor: 'OSRAM',
    modelId: 'A60 TW Z3',
    model: 'AC10787',
    product: 'OSRAM tunable white bulb',
    note: 'No warmer than 2700 K',
    mireds: { min: 153, max: 370 },
  },
  silentBulb: {
    ...HUE,
    modelId: 'LWB010',
    model: '9290011370',
    product: 'Hue white bulb',
    note: 'Dims only, and cannot report',
    type: 'light',
    endpoints: [11],
    capabilities: ['onoff', 'level'],
    powerOn: true,
    silent: true,
  },
  fadeDeafBulb: {
    ...IKEA,
    ...WHITE_BULB,
    modelId: 'TRADFRI bulb GU10 WS 400lm',
    model: 'LED1537R6/LED1739R5',
    product: 'IKEA white spectrum spot',
    note: 'Ignores commands while it fades',
    mireds: { min: 250, max: 454 },
    powerOn: true,
    fadeDeaf: true,
  },
  unlistedBulb: {
    ...WHITE_BULB,
    manufacturerName: 'Unbranded',
    vendor: 'Unbranded',
    modelId: 'Standard white bulb',
    model: 'Standard white bulb',
    product: 'Unbranded white bulb',
    note: 'Follows the standard, and is in no catalogue',
    mireds: { min: 153, max: 454 },
    powerOn: true,
  },
  outlet: {
    ...INNR,
    ...METERED_PLUG,
    modelId: 'SP 120',
    model: 'SP 120',
    product: 'Innr smart plug',
    note: 'Watts and a meter',
    meter: true,
  },
  ikeaOutlet: {
    ...IKEA,
    modelId: 'TRADFRI control outlet',
    model: 'E160x/E170x/E190x',
    product: 'IKEA control outlet',
    note: 'Measures nothing',
    type: 'outlet',
    endpoints: [1],
    capabilities: ['onoff'],
    powerOn: true,
  },
  doubleSocket: {
    ...METERED_PLUG,
    manufacturerName: 'Aurora',
    vendor: 'Aurora Lighting',
    modelId: 'DoubleSocket50AU',
    model: 'AU-A1ZBDSS',
    product: 'Aurora double socket',
    note: 'Two outlets, with watts and no meter',
    endpoints: [1, 2],
  },
  motion: {
    ...onBattery('motion'),
    manufacturerName: 'eWeLink',
    vendor: 'SONOFF',
    modelId: 'SNZB-03P',
    model: 'SNZB-03P',
    product: 'SONOFF motion sensor',
    note: 'Holds motion until it clears',
  },
  pulsingMotion: {
    ...onBattery('motion'),
    manufacturerName: 'LUMI',
    vendor: 'Xiaomi',
    modelId: 'lumi.sensor_motion',
    model: 'RTCGQ01LM',
    product: 'Xiaomi motion sensor',
    note: 'Never sends a clear',
    pulses: true,
  },
  contact: {
    ...onBattery('contact'),
    manufacturerName: 'eWeLink',
    vendor: 'SONOFF',
    modelId: 'SNZB-04P',
    model: 'SNZB-04P',
    product: 'SONOFF door sensor',
    note: 'Sleeps between check-ins',
  },
  remote: {
    ...IKEA,
    ...onBattery('remote'),
    modelId: 'TRADFRI on/off switch',
    model: 'E1743',
    product: 'IKEA on/off switch',
    note: 'On, off, and hold to dim',
    presses: [
      'on',
      'off',
      'brightness_move_up',
      'brightness_move_down',
      'brightness_stop',
    ],
  },
  toggleRemote: {
    ...IKEA,
    ...onBattery('remote'),
    modelId: 'TRADFRI remote control',
    model: 'E1524/E1810',
    product: 'IKEA remote control',
    note: 'Toggle, steps, and two spare arrows',
    presses: [
      'toggle',
      'brightness_up_click',
      'brightness_down_click',
      'arrow_left_click',
      'arrow_right_click',
    ],
  },
  hueRemote: {
    ...HUE,
    ...onBattery('remote'),
    manufacturerName: 'Signify Netherlands B.V.',
    modelId: 'RWL022',
    model: '929002398602',
    product: 'Hue dimmer switch',
    note: 'Four buttons',
    presses: [
      'on_press',
      'off_press',
      'up_press',
      'down_press',
      'up_hold',
      'up_hold_release',
      'down_hold',
      'down_hold_release',
    ],
  },
  lock: {
    ...onBattery('lock'),
    manufacturerName: 'Yale',
    vendor: 'Yale',
    modelId: 'YRD226 TSDB',
    model: 'YRD226HA2619',
    product: 'Yale Assure lock',
    note: 'A kind that Porchlight does not support',
  },
} satisfies Record<string, Model>;

/** Each of the five device types is also a kind: its most ordinary product. */
export type Kind = keyof typeof models;
export const MODELS: Record<Kind, Model> = models;
export const KINDS = Object.keys(models) as Kind[];
