import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ColorHSV, ColorXY } from 'zigbee-herdsman-converters/lib/color';
import { colorFromXy, findMiredForXy, kelvinFromMired, levelFromRaw, looksLike, miredFromKelvin, rawFromLevel } from '../mapping/units';

fc.configureGlobal({ seed: 254, numRuns: 500 });

const kelvins = fc.integer({ min: 2200, max: 6500 });
const colors = fc.record({
  hue: fc.integer({ min: 0, max: 359 }),
  sat: fc.integer({ min: 0, max: 100 }),
});
const miredRanges = fc.record({
  min: fc.integer({ min: 100, max: 250 }),
  max: fc.integer({ min: 300, max: 600 }),
});
const roundTripKelvin = kelvin => kelvinFromMired(miredFromKelvin(kelvin, { min: 100, max: 600 }));

it('round-trips every level', () => {
  const levels = Array.from({ length: 100 }, (_, index) => index + 1);
  expect(levels.map(rawFromLevel).map(levelFromRaw)).toEqual(levels);
});

it('clamps any raw level to 1–100', () => {
  fc.assert(fc.property(fc.integer({ min: 0, max: 1000 }), raw => levelFromRaw(raw) >= 1 && levelFromRaw(raw) <= 100));
});

it('converts kelvin to an integer within the bulb\'s mired range', () => {
  fc.assert(fc.property(kelvins, miredRanges, (kelvin, range) => {
    const mired = miredFromKelvin(kelvin, range);
    return Number.isInteger(mired) && mired >= range.min && mired <= range.max;
  }));
});

it('round-trips any colour temperature to within 1.1 mired', () => {
  fc.assert(fc.property(kelvins, kelvin => Math.abs(1e6 / roundTripKelvin(kelvin) - 1e6 / kelvin) <= 1.1));
});

it('round-trips multiples of 100 K exactly', () => {
  const multiples = Array.from({ length: 44 }, (_, index) => 2200 + index * 100);
  expect(multiples.map(roundTripKelvin)).toEqual(multiples);
});

it('clamps any reported mired value to 2200–6500 K', () => {
  fc.assert(fc.property(fc.integer({ min: 1, max: 0xFFFF }), mired => kelvinFromMired(mired) >= 2200 && kelvinFromMired(mired) <= 6500));
});

it('matches any colour after a round trip through xy', () => {
  fc.assert(fc.property(colors, (color) => {
    const { x, y } = new ColorHSV(color.hue, color.sat).toXY().rounded(4);
    return looksLike(color, colorFromXy(x, y));
  }));
});

it('converts any xy point to an integer hue and saturation in range', () => {
  const coordinates = fc.integer({ min: 1, max: 0xFFFF }).map(raw => raw / 0xFFFF);
  fc.assert(fc.property(coordinates, coordinates, (x, y) => {
    const { hue, sat } = colorFromXy(x, y);
    return Number.isInteger(hue) && hue >= 0 && hue < 360 && Number.isInteger(sat) && sat >= 0 && sat <= 100;
  }));
});

it('recovers every white from the xy point that an RGB-only bulb reports', () => {
  fc.assert(fc.property(fc.integer({ min: 154, max: 455 }), (mired) => {
    const { x, y } = ColorXY.fromMireds(mired).rounded(4);
    return findMiredForXy(x, y, mired) === mired;
  }));
});

it('finds no white for the xy point of a colour', () => {
  expect(findMiredForXy(0.64, 0.33)).toBeUndefined();
});

it('matches red to the sRGB red primary', () => {
  expect(looksLike({ hue: 0, sat: 100 }, colorFromXy(0.64, 0.33))).toBe(true);
});

it('does not match red to orange', () => {
  expect(looksLike({ hue: 0, sat: 100 }, { hue: 25, sat: 100 })).toBe(false);
});
