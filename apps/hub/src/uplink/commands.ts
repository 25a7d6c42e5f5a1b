import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Address } from '@porchlight/contract/values';
import type { Actions } from '../automations/actions';
import type { OffAfter } from '../automations/off-after';
import type { HubContext } from '../context';
import type { Sender, SendOptions } from '../devices/sender';
import { NO_RESPONSE } from '@porchlight/contract/commands';
import { MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { accepts } from '@porchlight/domain/device-state';
import { addressOf, switching } from '../automations/actions';
import { changeFromSetting } from '../devices/changes';

type Outcome = { error: string | null; failed: Address[] };

function outcomeOf(failed: Address[]): Outcome {
  return {
    error: failed.length > 0
      ? NO_RESPONSE
      : null,
    failed,
  };
}

export function createCommandHandler(context: HubContext, parts: { sender: Sender; actions: Actions; offAfter: OffAfter }) {
  const { store, devices, outbox, events, time } = context;
  const { sender, actions, offAfter } = parts;
  /** Each command's expiry. Once that is well past, a repeat is dropped for its age. */
  const seen = store.collection<number>('commands');
  /** IDs of the commands in progress. A release clears it, because their outcomes name the old home's devices. */
  const pendingIds = new Set<string>();

  events.on('config', config => config === null && pendingIds.clear());
  events.on('minute', now => seen.forEach((expiry, cmdId) => Math.abs(now - expiry) > MINUTE && seen.delete(cmdId)));

  async function executeCommand(command: HubCommand, options: SendOptions): Promise<Outcome> {
    if ('sceneId' in command) {
      const steps = actions.scene(command.sceneId);
      return steps
        ? outcomeOf(await actions.perform(steps, options))
        : { error: 'The hub does not have this scene yet', failed: [] };
    }
    const replaceable = { ...options, cluster: command.cluster };
    if ('targets' in command)
      return outcomeOf(await actions.perform(switching(command.targets, command.value), replaceable));

    const device = devices.at(command);
    if (!device) {
      return outcomeOf([
        addressOf(command),
      ]);
    }
    if (!accepts(device.traits, command)) {
      return {
        error: 'The device cannot do that',
        failed: [device.address],
      };
    }
    if (command.cluster === 'offAfter') {
      offAfter(device, command.value, options.origin);
      return outcomeOf([]);
    }
    const done = await sender.send(device, changeFromSetting(command, device.traits), replaceable);
    return outcomeOf(done
      ? []
      : [device.address]);
  }

  return async (command: HubCommand): Promise<void> => {
    const { cmdId, source } = command;
    const expiry = Date.parse(command.expiresAt);
    const within = Math.min(expiry - time.getLatestServerTime(), TIMINGS.commandLife);
    if (within <= 0 || seen.has(cmdId))
      return;
    seen.set(cmdId, expiry);
    pendingIds.add(cmdId);
    const outcome = await executeCommand(command, {
      origin: { source },
      within,
      confirm: true,
    });
    if (!pendingIds.delete(cmdId))
      return;
    outbox.add({ type: 'outcome', cmdId, ...outcome });
    events.emit('urgent');
  };
}
