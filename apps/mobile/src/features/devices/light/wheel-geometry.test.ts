import fc from 'fast-check';
import { convertColourToPoint, convertPointToColour } from './wheel-geometry';

const RADIUS = 98;

it('converts a colour to a point and back without change', () => {
  const colours = fc.record({
    hue: fc.integer({ min: 0, max: 359 }),
    sat: fc.integer({ min: 1, max: 100 }),
  });
  fc.assert(fc.property(colours, (colour) => {
    expect(convertPointToColour(convertColourToPoint(colour, RADIUS), RADIUS)).toEqual(colour);
  }), { seed: 1 });
});

it('increases the hue clockwise, as the sweep gradient does', () => {
  expect(convertPointToColour({ x: 0, y: RADIUS }, RADIUS).hue).toBe(90);
});

it('wraps a hue that rounds to 360', () => {
  expect(convertPointToColour({ x: RADIUS, y: -0.1 }, RADIUS).hue).toBe(0);
});

it('limits the saturation of a point outside the wheel to 100', () => {
  expect(convertPointToColour({ x: 3 * RADIUS, y: 0 }, RADIUS).sat).toBe(100);
});
