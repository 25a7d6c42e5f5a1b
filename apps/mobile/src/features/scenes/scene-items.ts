import type { Setting } from '@porchlight/contract/commands';
import type { Device } from '@porchlight/contract/devices';
import type { Scene, SceneItem } from '@porchlight/contract/scenes';
import { clampKelvin, patchFromSetting } from '@porchlight/domain/device-state';
import { KELVIN_STEP, sameColour } from '@/features/devices/light/named-tints';

function createOffItem(deviceId: string): SceneItem {
  return {
    deviceId,
    on: false,
    level: null,
    hue: null,
    sat: null,
    ctKelvin: null,
  };
}

/** The light's current state as a scene item. `on` overrides its on/off state. */
export function captureItem({ id, state }: Device, on = state.on === true): SceneItem {
  if (!on)
    return createOffItem(id);
  const colourFields = state.hue !== null && state.sat !== null
    ? { hue: state.hue, sat: state.sat, ctKelvin: null }
    : { hue: null, sat: null, ctKelvin: state.ctKelvin };
  return {
    deviceId: id,
    on,
    level: state.level,
    ...colourFields,
  };
}

export function applySetting(item: SceneItem, setting: Setting, light: Device): SceneItem {
  const { on, level, hue, sat, ctKelvin } = {
    ...item,
    ...patchFromSetting(setting, light.ctRange),
  };
  return {
    deviceId: item.deviceId,
    on: on === true,
    level,
    hue,
    sat,
    ctKelvin,
  };
}

/** Keeps level and colour, so that switching off and on loses nothing. An item with neither takes those of `light`. */
export function switchItem(item: SceneItem, on: boolean, light: Device): SceneItem {
  const hasSettings = item.level !== null || item.hue !== null || item.ctKelvin !== null;
  return hasSettings
    ? { ...item, on }
    : captureItem(light, on);
}

/** Drops the items whose light is not in `lights`, and clears the level and colour of those that are off. */
export function normaliseItems(items: SceneItem[], lights: Device[]): SceneItem[] {
  return items
    .filter(item => lights.some(light => light.id === item.deviceId))
    .map(item => (item.on
      ? item
      : createOffItem(item.deviceId)));
}

/** Ignores the settings that the light does not support, and tolerates its rounding. */
function matchesItem({ state, capabilities, ctRange, online }: Device, { on, level, hue, sat, ctKelvin }: SceneItem): boolean {
  if (!online || state.on !== on)
    return false;
  const matchesLevel = level === null || !capabilities.includes('level') || level === state.level;
  const matchesColour = hue === null || !capabilities.includes('color')
    || (state.hue !== null && sameColour({ hue, sat: sat ?? 0 }, { hue: state.hue, sat: state.sat ?? 0 }));
  const matchesKelvin = ctKelvin === null || !capabilities.includes('ct')
    || Math.abs(clampKelvin(ctKelvin, ctRange) - (state.ctKelvin ?? 0)) < KELVIN_STEP;
  return !on || (matchesLevel && matchesColour && matchesKelvin);
}

export function isSceneActive({ items }: Scene, devices: Device[]): boolean {
  return items.length > 0 && items.every(item => devices.some(device => device.id === item.deviceId && matchesItem(device, item)));
}
