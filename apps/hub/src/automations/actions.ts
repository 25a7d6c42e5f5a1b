// What a scene, timer, rule or room switch does to its devices.
import type { HubConfig } from '@porchlight/contract/hub-config';
import type { EntryOf } from '@porchlight/contract/hub-outbox';
import type { Address } from '@porchlight/contract/values';
import type { StatePatch } from '@porchlight/domain/device-state';
import type { HubContext } from '../context';
import type { Sender, SendOptions } from '../devices/sender';
import { changeFromLook } from '../devices/changes';
import { BY_SENSOR, BY_TIMER } from '../devices/report';

/** How one device is wanted. */
export type Step = Address & StatePatch;
type Effect = Pick<HubConfig['timers'][number], 'action' | 'targets' | 'sceneId'>;
type Firing = Omit<EntryOf<'firing'>, 'ts'>;

export function addressOf({ ieee, endpoint }: Address): Address {
  return { ieee, endpoint };
}

export function switching(targets: Address[], on: boolean): Step[] {
  return targets.map(({ ieee, endpoint }) => ({ ieee, endpoint, on }));
}

export type Actions = ReturnType<typeof createActions>;

export function createActions({ store, devices, events, outbox, time }: HubContext, sender: Sender) {
  /** Firings whose devices have yet to answer. Stored, so that a power cut in those seconds loses no event. */
  const unanswered = store.collection<{ firing: Firing; at: number }>('firings');
  let scenes = new Map<string, Step[]>();
  let count = 0;

  for (const { firing, at } of unanswered.values())
    outbox.add(firing, at);
  unanswered.clear();
  events.on('config', config => scenes = new Map(config?.scenes.map(scene => [scene.id, scene.items])));

  /** Starts every step before it returns. Resolves to the devices that failed. */
  async function perform(steps: Step[], options: SendOptions): Promise<Address[]> {
    const results = await Promise.all(steps.map((step) => {
      const device = devices.at(step);
      return device?.traits.capabilities.includes('onoff') && sender.send(device, changeFromLook(step, device.traits), options);
    }));
    return steps.filter((_, index) => !results[index]).map(addressOf);
  }

  return {
    perform,
    scene: (id: string): Step[] | undefined => scenes.get(id),
    stepsOf({ action, targets, sceneId }: Effect): Step[] {
      return action === 'scene'
        ? scenes.get(sceneId ?? '') ?? []
        : switching(targets, action === 'on');
    },
    /** Performs the steps, and tells the server what caused them. */
    async fire(steps: Step[], { cause, action, sceneId }: Pick<Firing, 'cause' | 'action' | 'sceneId'>): Promise<void> {
      if (steps.length === 0)
        return;
      const failures = perform(steps, {
        origin: cause.type === 'rule'
          ? BY_SENSOR
          : BY_TIMER,
      });
      const firing: Firing = {
        type: 'firing',
        cause,
        action,
        sceneId,
        targets: steps.map(addressOf),
        failed: [],
      };
      const key = String(count++);
      const at = time.now();
      unanswered.set(key, { firing, at });
      const failed = await failures;
      if (unanswered.delete(key))
        outbox.add({ ...firing, failed }, at);
    },
  };
}
