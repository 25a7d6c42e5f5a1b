import { KELVIN } from '@porchlight/contract/limits';
import { ColorXY } from 'zigbee-herdsman-converters/lib/color';

export type Range = { min: number; max: number };
export type Color = { hue: number; sat: number };

const RAW_PER_PERCENT = 2.54;
const MIRED_KELVIN = 1_000_000;
/** The converters round x and y to four decimal places. */
const XY_TOLERANCE = 0.0001;
/** 154 to 455 mired, which is 6500 to 2200 K. */
const WHITE_MIREDS = Array.from({ length: 302 }, (_, index) => 154 + index);

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function rawFromLevel(level: number): number {
  return Math.round(level * RAW_PER_PERCENT);
}

export function levelFromRaw(raw: number): number {
  return clamp(Math.round(raw / RAW_PER_PERCENT), { min: 1, max: 100 });
}

export function miredFromKelvin(kelvin: number, range: Range): number {
  return clamp(Math.round(MIRED_KELVIN / kelvin), range);
}

/** Whole mireds are coarse, so 370 stands for the 2700 K on the bulb's box and not for 2703 K. */
export function kelvinFromMired(mired: number): number {
  const exact = MIRED_KELVIN / mired;
  const round = Math.round(exact / 100) * 100;
  return clamp(Math.abs(MIRED_KELVIN / round - mired) < 0.6
    ? round
    : Math.round(exact), KELVIN);
}

export function wholeColor(hue: number, sat: number): Color {
  return {
    hue: Math.round(Math.abs(hue)) % 360,
    sat: clamp(Math.round(sat), { min: 0, max: 100 }),
  };
}

export function colorFromXy(x: number, y: number): Color {
  const { hue, saturation } = new ColorXY(x, y).toHSV();
  return wholeColor(hue, saturation);
}

/**
 * Returns the white whose xy point is (x, y), if any. The converters send a white to an RGB-only bulb as that point.
 * Adjacent values can share a point, in which case `preferredMired` wins.
 */
export function findMiredForXy(x: number, y: number, preferredMired?: number): number | undefined {
  const matches = WHITE_MIREDS.filter((mired) => {
    const point = ColorXY.fromMireds(mired);
    return Math.hypot(point.x - x, point.y - y) < XY_TOLERANCE;
  });
  return matches.find(mired => mired === preferredMired) ?? matches[0];
}

/** As near on the wheel as a bulb gets when it rounds a colour and pulls it into its own gamut. */
export function looksLike(one: Color, other: Color): boolean {
  const angle = (one.hue - other.hue) * Math.PI / 180;
  return Math.hypot(one.sat - other.sat * Math.cos(angle), other.sat * Math.sin(angle)) <= 15;
}
