import type { Cluster, Clusters, Fields, Unit } from './cluster';
import type { Fade } from './fade';
import { ColorHSV, ColorXY } from 'zigbee-herdsman-converters/lib/color';
import { PERCENT, scale } from './scale';

type Part = { capability: number; attributes: Cluster['attributes']; commands: Record<string, (field: Fields) => void> };

const HUE = scale(360, 254);
const ENHANCED_HUE = scale(360, 0xFFFF);
const XY_TOP = 0xFFFF;
const Mode = { hs: 0, xy: 1, white: 2 };
const Kept = { x: 'lightingColorCtrl.currentX', y: 'lightingColorCtrl.currentY', colour: 'lightingColorCtrl.colourOfXy' };

/** The house holds hue and saturation. The point that a host sent is kept for as long as that colour shows. */
function showsSentPoint({ state, memory }: Unit): boolean {
  return memory.kept[Kept.colour] === `${state().hue}/${state().sat}`;
}

function white({ state, set }: Unit, { min, max }: { min: number; max: number }): Part {
  return {
    capability: 0x10,
    attributes: {
      colorTemperature: {
        get: () => Math.round(1e6 / (state().ctKelvin ?? 1e6 / min)),
      },
      colorTempPhysicalMin: min,
      colorTempPhysicalMax: max,
      startUpColorTemperature: 0xFFFF,
    },
    commands: {
      moveToColorTemp: field => set({
        ctKelvin: Math.round(1e6 / Math.max(1, field('colortemp'))),
      }),
    },
  };
}

function hueAndSaturation({ state, set }: Unit): Part {
  const show = (hue: number, sat: number): void => set({ hue: hue % 360, sat });
  const hue = (): number => state().hue ?? 0;
  const sat = (): number => state().sat ?? 0;
  return {
    capability: 0x03,
    attributes: {
      currentHue: {
        get: () => HUE.toRaw(hue()),
      },
      enhancedCurrentHue: {
        get: () => ENHANCED_HUE.toRaw(hue()),
      },
      currentSaturation: {
        get: () => PERCENT.toRaw(sat()),
      },
    },
    commands: {
      moveToHue: field => show(HUE.fromRaw(field('hue')), sat()),
      enhancedMoveToHue: field => show(ENHANCED_HUE.fromRaw(field('enhancehue')), sat()),
      moveToSaturation: field => show(hue(), PERCENT.fromRaw(field('saturation'))),
      moveToHueAndSaturation: field => show(HUE.fromRaw(field('hue')), PERCENT.fromRaw(field('saturation'))),
      enhancedMoveToHueAndSaturation: field => show(ENHANCED_HUE.fromRaw(field('enhancehue')), PERCENT.fromRaw(field('saturation'))),
    },
  };
}

function chromaticity(unit: Unit): Part {
  const { state, set, memory: { kept } } = unit;
  const coordinate = (axis: 'x' | 'y'): number => showsSentPoint(unit)
    ? Number(kept[Kept[axis]])
    : Math.round(new ColorHSV(state().hue ?? 0, state().sat ?? 0, 100).toXY()[axis] * XY_TOP);
  return {
    capability: 0x08,
    attributes: {
      currentX: {
        get: () => coordinate('x'),
      },
      currentY: {
        get: () => coordinate('y'),
      },
    },
    commands: {
      moveToColor(field) {
        const colour = new ColorXY(field('colorx') / XY_TOP, field('colory') / XY_TOP).toHSV();
        const [hue, sat] = [
          Math.round(colour.hue) % 360,
          Math.round(colour.saturation),
        ];
        Object.assign(kept, {
          [Kept.x]: field('colorx'),
          [Kept.y]: field('colory'),
          [Kept.colour]: `${hue}/${sat}`,
        });
        set({ hue, sat });
      },
    },
  };
}

export function colourClusters(unit: Unit, { whileOn, stop }: Fade): Clusters {
  const { mireds, colorModes = [] } = unit.device.model;
  const parts = [
    ...mireds
      ? [
          white(unit, mireds),
        ]
      : [],
    ...colorModes.map(mode => mode === 'hs'
      ? hueAndSaturation(unit)
      : chromaticity(unit)),
  ];
  if (!parts.length)
    return {};

  const mode = {
    get: () => unit.state().ctKelvin
      ? Mode.white
      : showsSentPoint(unit) || !colorModes.includes('hs')
        ? Mode.xy
        : Mode.hs,
  };
  return {
    lightingColorCtrl: {
      attributes: {
        colorMode: mode,
        enhancedColorMode: mode,
        colorCapabilities: parts.reduce((bits, { capability }) => bits | capability, 0),
        options: 0,
        ...Object.fromEntries(parts.flatMap(({ attributes }) => Object.entries(attributes))),
      },
      commands: {
        stopMoveStep: stop,
        ...Object.fromEntries(parts.flatMap(({ commands }) => Object.entries(commands)).map(([name, run]) => [
          name,
          whileOn('lightingColorCtrl', run),
        ])),
      },
    },
  };
}
