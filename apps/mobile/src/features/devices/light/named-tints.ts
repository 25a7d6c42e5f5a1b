import type { Colour } from '@/components/art/light-colour';

export const KELVIN_STEP = 50;
const PALEST_COLOUR = 12;

export const COLOURS = [
  { name: 'red', hue: 0, sat: 100 },
  { name: 'orange', hue: 28, sat: 100 },
  { name: 'yellow', hue: 52, sat: 100 },
  { name: 'green', hue: 125, sat: 90 },
  { name: 'teal', hue: 176, sat: 90 },
  { name: 'blue', hue: 225, sat: 95 },
  { name: 'violet', hue: 272, sat: 85 },
  { name: 'pink', hue: 322, sat: 65 },
] as const;

export const WHITES = [
  { name: 'candle', kelvin: 2200 },
  { name: 'warm', kelvin: 2700 },
  { name: 'neutral', kelvin: 4000 },
  { name: 'daylight', kelvin: 6500 },
] as const;

/** Bulbs count in mireds, so one that is sent 2700 K reports 2703 K. */
export function roundKelvin(kelvin: number): number {
  return Math.round(kelvin / KELVIN_STEP) * KELVIN_STEP;
}

function hueDistance(one: number, other: number): number {
  return 180 - Math.abs(180 - Math.abs(one - other));
}

/** Allows for what a bulb loses in rounding. */
export function sameColour(one: Colour, other: Colour): boolean {
  return hueDistance(one.hue, other.hue) <= 2 && Math.abs(one.sat - other.sat) <= 2;
}

function nearest<Named>(choices: readonly Named[], distance: (choice: Named) => number): Named {
  return choices.reduce((best, choice) => (distance(choice) < distance(best)
    ? choice
    : best));
}

export function colourName({ hue, sat }: Colour) {
  return sat < PALEST_COLOUR
    ? 'white'
    : nearest(COLOURS, colour => hueDistance(colour.hue, hue)).name;
}

export function whiteName(kelvin: number) {
  return nearest(WHITES, white => Math.abs(white.kelvin - kelvin)).name;
}
