import { colourName, roundKelvin, sameColour, whiteName } from './named-tints';

it.each([
  [
    { hue: 355, sat: 100 },
    'red',
  ],
  [
    { hue: 230, sat: 60 },
    'blue',
  ],
  [
    { hue: 230, sat: 5 },
    'white',
  ],
])('names the colour %j %s', (colour, expected) => {
  expect(colourName(colour)).toBe(expected);
});

it.each([
  [2200, 'candle'],
  [3000, 'warm'],
  [4500, 'neutral'],
  [6000, 'daylight'],
])('names %i K %s', (kelvin, expected) => {
  expect(whiteName(kelvin)).toBe(expected);
});

it.each([
  [359, 0, true],
  [0, 2, true],
  [0, 3, false],
  [0, 180, false],
])('compares the hues %i and %i as %s', (firstHue, secondHue, expected) => {
  expect(sameColour({ hue: firstHue, sat: 100 }, { hue: secondHue, sat: 100 })).toBe(expected);
});

it('restores every slider value after a bulb rounds it to mireds', () => {
  for (let kelvin = 2200; kelvin <= 6500; kelvin += 50)
    expect(roundKelvin(1e6 / Math.round(1e6 / kelvin))).toBe(kelvin);
});
