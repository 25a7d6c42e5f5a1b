// How a lamp's light is shown on a screen. Every colour is `#rrggbb`, so an alpha can be appended.
import type { DeviceState } from '@porchlight/contract/devices';

type Rgb = readonly [number, number, number];
export type Colour = { hue: number; sat: number };
export type Tint = Pick<DeviceState, 'hue' | 'sat' | 'ctKelvin'>;

/** What a bulb with no choice of white gives. */
const PLAIN_BULB_KELVIN = 2700;

/** Stronger than life, since true whites cannot be told apart on a white card. */
const WHITES: readonly { kelvin: number; rgb: Rgb }[] = [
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

function toHex(channels: readonly number[]): string {
  return `#${channels.map(channel => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

export function whiteColour(kelvin: number): string {
  const below = WHITES.findLast(white => white.kelvin <= kelvin) ?? WHITES[0]!;
  const above = WHITES.find(white => white.kelvin > kelvin) ?? below;
  const share = (kelvin - below.kelvin) / (above.kelvin - below.kelvin || Infinity);
  return toHex(below.rgb.map((channel, index) => channel + (above.rgb[index]! - channel) * share));
}

export function hueColour({ hue, sat }: Colour): string {
  return toHex([5, 3, 1].map((offset) => {
    const sector = (offset + hue / 60) % 6;
    return 255 * (1 - sat / 100 * Math.max(0, Math.min(sector, 4 - sector, 1)));
  }));
}

export function lightColour({ hue, sat, ctKelvin }: Tint): string {
  return hue === null
    ? whiteColour(ctKelvin ?? PLAIN_BULB_KELVIN)
    : hueColour({ hue, sat: sat ?? 100 });
}
