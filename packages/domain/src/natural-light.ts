// The app draws this curve too, so it needs neither zone arithmetic nor astronomy.
import { KELVIN } from '@porchlight/contract/limits';

/** In epoch milliseconds. */
export type SunCorners = { sunrise: number; noon: number; sunset: number };

const KELVIN_STEP = 50;

/** 2200 K until sunrise, 6500 K at solar noon, and 2200 K again from sunset, in steps of 50 K. */
export function naturalKelvin(at: number, { sunrise, noon, sunset }: SunCorners): number {
  if (at <= sunrise || at >= sunset)
    return KELVIN.min;
  const height = at < noon
    ? (at - sunrise) / (noon - sunrise)
    : (sunset - at) / (sunset - noon);
  return KELVIN.min + Math.round(height * (KELVIN.max - KELVIN.min) / KELVIN_STEP) * KELVIN_STEP;
}
