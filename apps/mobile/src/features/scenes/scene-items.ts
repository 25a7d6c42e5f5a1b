import type { Setting } from '@porchlight/contract/commands';
import type { Device } from '@porchlight/contract/devices';
import type { SceneItem } from '@porchlight/contract/scenes';
import { clampKelvin, patchFromSetting } from '@porchlight/domain/device-state';
import { KELVIN_STEP, sameColour } from '@/features/devices/light/named-tints';

const OFF = {
  on: false,
  level: null,
  hue: null,
  sat: null,
  ctKelvin: null,
};

/** A light as it is now, or as it would be if switched to `on`. Of a light that is off, a scene keeps only that. */
export function captureItem({ id, state }: Device, on = state.on === true): SceneItem {
  if (!on)
    return { deviceId: id, ...OFF };
  const tint = state.hue !== null && state.sat !== null
    ? { hue: state.hue, sat: state.sat, ctKelvin: null }
    : { hue: null, sat: null, ctKelvin: state.ctKelvin };
  return {
    deviceId: id,
    on,
    level: state.level,
    ...tint,
  };
}

export function withSetting(item: SceneItem, setting: Setting, light: Device): SceneItem {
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

/** Keeps the item's look while it is off, so that switching twice loses nothing. One without a look takes the light's. */
export function switched(item: SceneItem, on: boolean, light: Device): SceneItem {
  const hasLook = item.level !== null || item.hue !== null || item.ctKelvin !== null;
  return hasLook
    ? { ...item, on }
    : captureItem(light, on);
}

export function toSaved(item: SceneItem): SceneItem {
  return item.on
    ? item
    : {
        ...item,
        ...OFF,
      };
}

/** Whether a light looks as the scene wants it, as nearly as its bulb can. */
export function isShowing({ on, level, hue, sat, ctKelvin }: SceneItem, { state, ctRange, online }: Device): boolean {
  if (!online || state.on !== on)
    return false;
  const rightLevel = level === null || level === state.level;
  const rightColour = hue === null || (state.hue !== null && sameColour({ hue, sat: sat ?? 0 }, { hue: state.hue, sat: state.sat ?? 0 }));
  const rightWhite = ctKelvin === null || Math.abs(clampKelvin(ctKelvin, ctRange) - (state.ctKelvin ?? 0)) < KELVIN_STEP;
  return !on || (rightLevel && rightColour && rightWhite);
}
