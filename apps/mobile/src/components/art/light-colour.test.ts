import fc from 'fast-check';
import { getSaturatedLightColour, hueColour, lightColour } from './light-colour';

const createNullableInteger = (min, max) => fc.option(fc.integer({ min, max }));
const LIGHT_STATES = fc.record({
  hue: createNullableInteger(0, 359),
  sat: createNullableInteger(0, 100),
  ctKelvin: createNullableInteger(2200, 6500),
});

it.each([
  [
    { hue: 0, sat: 100 },
    '#ff0000',
  ],
  [
    { hue: 120, sat: 100 },
    '#00ff00',
  ],
  [
    { hue: 240, sat: 50 },
    '#8080ff',
  ],
  [
    { hue: 300, sat: 0 },
    '#ffffff',
  ],
])('converts %j to %s', (colour, expected) => {
  expect(hueColour(colour)).toBe(expected);
});

it('returns #rrggbb for every light state', () => {
  fc.assert(fc.property(LIGHT_STATES, (state) => {
    expect(lightColour(state)).toMatch(/^#[0-9a-f]{6}$/);
    expect(getSaturatedLightColour(state)).toMatch(/^#[0-9a-f]{6}$/);
  }), { seed: 1 });
});

it('never returns a saturated colour that is near white or grey', () => {
  fc.assert(fc.property(LIGHT_STATES, (state) => {
    const channels = getSaturatedLightColour(state).match(/\w\w/g).map(channel => Number.parseInt(channel, 16));
    const chroma = Math.max(...channels) - Math.min(...channels);
    expect(chroma).toBeGreaterThanOrEqual(120);
  }), { seed: 1, numRuns: 1000 });
});
