import type { Setting } from '@porchlight/contract/commands';
import type { Device } from '@porchlight/contract/devices';
import type { Look, Scene } from '@porchlight/contract/scenes';
import type { Patches } from '@/stores/overlay-store';
import { accepts, patchFromSetting } from '@porchlight/domain/device-state';

function settingsOf({ on, level, hue, sat, ctKelvin }: Look): Setting[] {
  const settings: Setting[] = [
    { cluster: 'onoff', value: on },
  ];
  if (on && level !== null)
    settings.push({ cluster: 'level', value: level });
  if (on && hue !== null && sat !== null) {
    settings.push({
      cluster: 'color',
      value: { hue, sat },
    });
  }
  if (on && ctKelvin !== null)
    settings.push({ cluster: 'ct', value: ctKelvin });
  return settings;
}

export function scenePatches(scene: Scene, devices: Device[]): Patches {
  return Object.fromEntries(scene.items.flatMap((item) => {
    const light = devices.find(device => device.id === item.deviceId);
    if (!light)
      return [];
    const patches = settingsOf(item).filter(setting => accepts(light, setting)).map(setting => patchFromSetting(setting, light.ctRange));
    return [
      [
        light.id,
        Object.assign({}, ...patches),
      ],
    ];
  }));
}

/** `place` is a room's id, or `all`. */
export function lightsIn(place: string, devices: Device[]): Device[] {
  return devices.filter(device => device.type === 'light' && (place === 'all' || device.roomId === place));
}

/** The devices that had to change and have said nothing since. */
export function unanswered(patches: Patches, before: Device[], after: Device[]): string[] {
  const heardAt = new Map(before.map(device => [device.id, device.state.updatedAt]));
  return after
    .filter(({ id, state }) => state.updatedAt === heardAt.get(id)
      && Object.entries(patches[id] ?? {}).some(([field, value]) => state[field as keyof typeof state] !== value))
    .map(device => device.id);
}
