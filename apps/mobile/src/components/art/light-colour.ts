// How a lamp's light is shown on a screen. Every colour is `#rrggbb`, so an alpha can be appended.
import type { DeviceState } from '@porchlight/contract/devices';

type Rgb = readonly [number, number, number];
type WhiteStop = { kelvin: number; rgb: Rgb };
export type Colour = { hue: number; sat: number };
export type Tint = Pick<DeviceState, 'hue' | 'sat' | 'ctKelvin'>;

/** What a bulb with no choice of white gives. */
const PLAIN_BULB_KELVIN = 2700;
const NEUTRAL_KELVIN = 4000;
/** Below this saturation a colour looks white, whatever its hue. */
const MIN_TINTED_SATURATION = 10;
const MIN_SATURATION_ON_WHITE = 60;
/** Below full value, so that yellow and cyan are darker than a white card. */
const VALUE_ON_WHITE = 0.93;

/** Stronger than life, since true whites cannot be told apart on a white card. */
const WHITES: readonly WhiteStop[] = [
  {
    kelvin: 2200,
    rgb: [255, 176, 46],
  },
  {
    kelvin: 3000,
    rgb: [255, 212, 121],
  },
  {
    kelvin: 4200,
    rgb: [255, 240, 205],
  },
  {
    kelvin: 5200,
    rgb: [220, 241, 250],
  },
  {
    kelvin: 6500,
    rgb: [150, 218, 245],
  },
];

/** Steps from gold to blue between neutral white and daylight, because a blend of the two is grey and looks switched off. */
const SATURATED_WHITES: readonly WhiteStop[] = [
  {
    kelvin: 2200,
    rgb: [255, 165, 30],
  },
  {
    kelvin: 5250,
    rgb: [247, 205, 90],
  },
  {
    kelvin: 5251,
    rgb: [125, 203, 245],
  },
  {
    kelvin: 6500,
    rgb: [90, 180, 245],
  },
];

function toHex(channels: readonly number[]): string {
  return `#${channels.map(channel => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

function interpolateWhite(stops: readonly WhiteStop[], kelvin: number): string {
  const below = stops.findLast(stop => stop.kelvin <= kelvin) ?? stops[0]!;
  const above = stops.find(stop => stop.kelvin > kelvin) ?? below;
  const fraction = (kelvin - below.kelvin) / (above.kelvin - below.kelvin || Infinity);
  return toHex(below.rgb.map((channel, index) => channel + (above.rgb[index]! - channel) * fraction));
}

export function whiteColour(kelvin: number): string {
  return interpolateWhite(WHITES, kelvin);
}

/** `value` is the V of HSV, from 0 to 1. */
export function hueColour({ hue, sat }: Colour, value = 1): string {
  return toHex([5, 3, 1].map((offset) => {
    const sector = (offset + hue / 60) % 6;
    return 255 * value * (1 - sat / 100 * Math.max(0, Math.min(sector, 4 - sector, 1)));
  }));
}

export function lightColour({ hue, sat, ctKelvin }: Tint): string {
  return hue === null
    ? whiteColour(ctKelvin ?? PLAIN_BULB_KELVIN)
    : hueColour({ hue, sat: sat ?? 100 });
}

/** `lightColour` for a white background, on which whites and pale colours are invisible. */
export function getSaturatedLightColour({ hue, sat, ctKelvin }: Tint): string {
  if (hue === null)
    return interpolateWhite(SATURATED_WHITES, ctKelvin ?? PLAIN_BULB_KELVIN);
  const saturation = sat ?? 100;
  if (saturation < MIN_TINTED_SATURATION)
    return interpolateWhite(SATURATED_WHITES, NEUTRAL_KELVIN);
  return hueColour({
    hue,
    sat: Math.max(saturation, MIN_SATURATION_ON_WHITE),
  }, VALUE_ON_WHITE);
}
