import { describe, expect, it } from 'vitest';
import { accepts, patchFromReading, patchFromSetting, switchesOff } from '../src/device-state';

describe('a setting', () => {
  it.each([
    [
      'with a level above 0 switches the light on',
      { cluster: 'level', value: 1 },
      { on: true, level: 1 },
    ],
    [
      'with level 0 switches the light off and keeps its level',
      { cluster: 'level', value: 0 },
      { on: false },
    ],
    [
      'with a colour replaces the white',
      {
        cluster: 'color',
        value: { hue: 0, sat: 0 },
      },
      {
        on: true,
        hue: 0,
        sat: 0,
        ctKelvin: null,
        naturalLight: false,
      },
    ],
    [
      'with a white replaces the colour',
      { cluster: 'ct', value: 3000 },
      {
        on: true,
        hue: null,
        sat: null,
        ctKelvin: 3000,
        naturalLight: false,
      },
    ],
  ])('%s', (_, setting, expectedPatch) => {
    expect(patchFromSetting(setting, null)).toEqual(expectedPatch);
  });

  it.each([
    [2200, 2703],
    [6500, 4000],
  ])('of %i K is clamped to the bulb\'s limit of %i K', (value, expectedKelvin) => {
    expect(patchFromSetting({ cluster: 'ct', value }, { min: 2703, max: 4000 }).ctKelvin).toBe(expectedKelvin);
  });

  it.each([
    ['onoff', false, true],
    ['level', 0, true],
    ['offAfter', 5, true],
    ['onoff', true, false],
    ['level', 1, false],
    ['offAfter', 0, false],
  ])('%s %s switches a device off: %s', (cluster, value, expected) => {
    expect(switchesOff({ cluster, value })).toBe(expected);
  });

  it.each([
    ['onoff', true, true],
    ['offAfter', 5, true],
    ['powerOn', 'on', true],
    ['powerOn', 'previous', false],
    ['level', 50, false],
    ['identify', true, false],
  ])('%s %s is accepted by a basic outlet: %s', (cluster, value, expected) => {
    const outlet = {
      type: 'outlet',
      capabilities: ['onoff'],
      ctRange: null,
      powerOnChoices: ['on', 'off'],
      canIdentify: false,
    };
    expect(accepts(outlet, { cluster, value })).toBe(expected);
  });
});

describe('a reading', () => {
  it.each([
    [
      'of a level does not switch the light on',
      { attr: 'level', value: 40 },
      { level: 40 },
    ],
    [
      'of a hue clears the white',
      { attr: 'hue', value: 120 },
      { hue: 120, ctKelvin: null },
    ],
    [
      'of a white clears the colour',
      { attr: 'ctKelvin', value: 3000 },
      { ctKelvin: 3000, hue: null, sat: null },
    ],
    [
      'of the battery is not part of the state',
      { attr: 'battery', value: 80 },
      null,
    ],
  ])('%s', (_, reading, expectedPatch) => {
    expect(patchFromReading(reading)).toEqual(expectedPatch);
  });
});
