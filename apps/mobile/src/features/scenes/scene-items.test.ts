import { buildDevice } from '@/test/fixtures';
import { applySetting, captureItem, isSceneActive, normaliseItems, switchItem } from './scene-items';

const lamp = buildDevice('light', {
  state: { on: true, level: 40, ctKelvin: 2700 },
});

function buildItem(overrides = {}) {
  return {
    deviceId: lamp.id,
    on: true,
    level: null,
    hue: null,
    sat: null,
    ctKelvin: null,
    ...overrides,
  };
}

describe('captureItem', () => {
  it('copies the level and colour temperature of a light that is on', () => {
    expect(captureItem(lamp)).toEqual(buildItem({ level: 40, ctKelvin: 2700 }));
  });

  it('copies only the on/off state of a light that is off', () => {
    expect(captureItem(buildDevice('light', {
      id: lamp.id,
      state: { on: false },
    }))).toEqual(buildItem({ on: false }));
  });
});

describe('applySetting', () => {
  it('replaces a colour temperature with a colour', () => {
    const colour = { hue: 20, sat: 80 };
    expect(applySetting(buildItem({ ctKelvin: 2700 }), { cluster: 'color', value: colour }, lamp)).toEqual(buildItem(colour));
  });

  it('replaces a colour with a colour temperature', () => {
    expect(applySetting(buildItem({ hue: 20, sat: 80 }), { cluster: 'ct', value: 4000 }, lamp)).toEqual(buildItem({ ctKelvin: 4000 }));
  });
});

describe('switchItem', () => {
  it('restores the item\'s settings after switching off and on', () => {
    const item = buildItem({ level: 75, hue: 20, sat: 80 });
    expect(switchItem(switchItem(item, false, lamp), true, lamp)).toEqual(item);
  });

  it('takes the light\'s settings for an item without any', () => {
    expect(switchItem(buildItem({ on: false }), true, lamp)).toEqual(buildItem({ level: 40, ctKelvin: 2700 }));
  });
});

describe('normaliseItems', () => {
  it('drops the item of a deleted light', () => {
    expect(normaliseItems([
      buildItem(),
    ], [])).toEqual([]);
  });

  it('clears the settings of an item that is off', () => {
    expect(normaliseItems([
      buildItem({ on: false, level: 75 }),
    ], [lamp])).toEqual([
      buildItem({ on: false }),
    ]);
  });
});

describe('isSceneActive', () => {
  it.each([
    {
      condition: 'the light matches',
      item: { level: 40, ctKelvin: 2700 },
      light: {},
      expected: true,
    },
    {
      condition: 'the level differs',
      item: { level: 41 },
      light: {},
      expected: false,
    },
    {
      condition: 'the light shows white instead of a colour',
      item: { hue: 20, sat: 80 },
      light: {},
      expected: false,
    },
    {
      condition: 'the light is offline',
      item: {},
      light: { online: false },
      expected: false,
    },
    {
      condition: 'the light is at the limit of its range',
      item: { ctKelvin: 2200 },
      light: {
        ctRange: { min: 2703, max: 6500 },
      },
      expected: true,
    },
    {
      condition: 'the light cannot show the colour',
      item: { hue: 20, sat: 80 },
      light: {
        capabilities: ['onoff', 'level'],
      },
      expected: true,
    },
  ])('is $expected when $condition', ({ item, light, expected }) => {
    expect(isSceneActive({
      items: [
        buildItem(item),
      ],
    }, [
      {
        ...lamp,
        ...light,
      },
    ])).toBe(expected);
  });

  it('is false for a scene without lights', () => {
    expect(isSceneActive({ items: [] }, [lamp])).toBe(false);
  });
});
