import type { CommandInput, Setting } from '@porchlight/contract/commands';
import type { Device } from '@porchlight/contract/devices';
import type { Scene } from '@porchlight/contract/scenes';
import type { Outcome } from './dispatch';
import type { Patches } from '@/stores/overlay-store';
import { patchFromSetting, switchesOff } from '@porchlight/domain/device-state';
import { confirm, toast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { getSnapshot } from '@/stores/home-store';
import { dispatch } from './dispatch';
import { lightsIn, scenePatches, unanswered } from './patches';

const MOST_NAMED = 4;

function namesOf(deviceIds: string[]): string {
  const all = getSnapshot().devices.filter(device => deviceIds.includes(device.id)).map(device => device.name);
  const names = all.slice(0, MOST_NAMED).join(', ');
  return all.length > MOST_NAMED
    ? i18n.t('shell:namesAndMore', { names, count: all.length - MOST_NAMED })
    : names;
}

/** Answers whether the command is done. */
function announce(outcome: Outcome, deviceIds: string[] = []): boolean {
  if (outcome.status === 'failed' || outcome.status === 'silent')
    toast.error(outcome.error ?? i18n.t('shell:errors.noResponse'), namesOf(deviceIds));
  return outcome.status === 'done';
}

function confirmSwitchOff({ name }: Device, setting: Setting): Promise<boolean> {
  return confirm({
    title: i18n.t(setting.cluster === 'offAfter'
      ? 'shell:protected.later'
      : 'shell:protected.now', { name }),
    message: i18n.t('shell:protected.message'),
    confirmLabel: i18n.t('shell:protected.confirm'),
    destructive: true,
  });
}

/** May be called for every value of a drag. */
export async function sendSetting(device: Device, setting: Setting): Promise<boolean> {
  const guarded = device.protected && switchesOff(setting);
  if (guarded && !await confirmSwitchOff(device, setting))
    return false;
  const body = {
    deviceId: device.id,
    ...setting,
    ...(guarded && { confirmed: true }),
  };
  return announce(await dispatch(body, {
    [device.id]: patchFromSetting(setting, device.ctRange),
  }).shown);
}

async function sendToLights(body: CommandInput, patches: Patches): Promise<boolean> {
  const before = getSnapshot().devices;
  const { shown, final } = dispatch(body, patches);
  const early = await shown;
  // Tiles that roll back are explained at once, though the server may wait longer before it names them.
  const rolledBack = early.status === 'silent'
    ? unanswered(patches, before, getSnapshot().devices)
    : [];
  if (rolledBack.length > 0)
    return announce(early, rolledBack);
  const outcome = await final;
  return announce(outcome, outcome.failedDeviceIds);
}

export function activateScene(scene: Scene): Promise<boolean> {
  return sendToLights({ sceneId: scene.id }, scenePatches(scene, getSnapshot().devices));
}

/** `place` is a room's id, or `all`. */
export function switchLights(place: string, on: boolean): Promise<boolean> {
  const lights = lightsIn(place, getSnapshot().devices).filter(light => light.online);
  return sendToLights({ lights: place, on }, Object.fromEntries(lights.map(light => [
    light.id,
    { on },
  ])));
}
