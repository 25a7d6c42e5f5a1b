import fc from 'fast-check';
import { hueColour, lightColour } from './light-colour';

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
  const createNullableInteger = (min, max) => fc.option(fc.integer({ min, max }));
  const states = fc.record({
    hue: createNullableInteger(0, 359),
    sat: createNullableInteger(0, 100),
    ctKelvin: createNullableInteger(2200, 6500),
  });
  fc.assert(fc.property(states, (state) => {
    expect(lightColour(state)).toMatch(/^#[0-9a-f]{6}$/);
  }), { seed: 1 });
});
