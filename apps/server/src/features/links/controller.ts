// Vendors expect a command's outcome in the HTTP response, so this waits for what `sendCommand` only starts.
import type { CommandInput, CommandUpdate, Setting } from '@porchlight/contract/commands';
import type { Context } from '../../context';
import type { Origin } from '../events/origin';
import type { ActiveLink } from './active-links';
import type { ControlErrorReason } from './control-error';
import type { ExposedDevice, ExposedScene } from './exposed-home';
import { NO_RESPONSE } from '@porchlight/contract/commands';
import { SECOND } from '@porchlight/contract/limits';
import { SERVICE_NAMES } from '@porchlight/contract/links';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../http/errors';
import { sendCommand } from '../commands/send-command';
import { commands } from '../commands/tables';
import { ControlError } from './control-error';
import { assertReachable } from './exposed-home';

/** The hub starts nothing after this, so a device never switches after the vendor was told that it failed. */
const COMMAND_TIMEOUT = 4 * SECOND;
/** Time for the outcome to travel from the hub. The sum keeps every response under 5 s. */
const OUTCOME_MARGIN = 0.7 * SECOND;

const REASON_BY_API_CODE: Record<string, ControlErrorReason> = {
  hub_offline: 'hubOffline',
  not_found: 'notFound',
  protected: 'protected',
};

/** Both methods resolve with the command's id once it is done, and otherwise throw a ControlError. */
export type Controller = {
  setDevice: (device: ExposedDevice, setting: Setting) => Promise<string>;
  activateScene: (scene: ExposedScene) => Promise<string>;
};

export function getOrigin({ service }: ActiveLink): Origin {
  return {
    source: service === 'ifttt'
      ? 'ifttt'
      : 'voice',
    userId: null,
    actor: SERVICE_NAMES[service],
  };
}

function isSettled({ status }: CommandUpdate): boolean {
  return status === 'done' || status === 'failed';
}

/** Returns the command once it has settled. After `timeout` ms it reads the stored one, because a signal can be lost. */
async function waitForOutcome(ctx: Context, commandId: string, timeout: number): Promise<CommandUpdate | undefined> {
  const cleanups: (() => void)[] = [];
  const outcome = await new Promise<CommandUpdate | undefined>((resolve) => {
    cleanups.push(ctx.clock.after(timeout, () => resolve(undefined)));
    cleanups.push(ctx.bus.on('news', ({ messages }) => {
      for (const [name, update] of messages) {
        if (name === 'command:update' && update.id === commandId && isSettled(update))
          resolve(update);
      }
    }));
  });
  cleanups.forEach(cleanup => cleanup());
  return outcome ?? (await ctx.db.select().from(commands).where(eq(commands.id, commandId)))[0];
}

function rethrowAsControlError(error: unknown): never {
  throw error instanceof ApiError
    ? new ControlError(REASON_BY_API_CODE[error.reply.code] ?? 'unsupported', error.message)
    : error;
}

/** Create one for each request: all of its commands share one deadline. */
export function createController(ctx: Context, link: ActiveLink): Controller {
  const deadline = ctx.clock.now() + COMMAND_TIMEOUT;

  async function runCommand(input: CommandInput): Promise<string> {
    const timeout = deadline - ctx.clock.now();
    const { id } = await sendCommand(ctx, {
      ...getOrigin(link),
      homeId: link.homeId,
      within: timeout,
    }, input).catch(rethrowAsControlError);
    // `sendCommand` resolves in the event loop iteration that emits the command, so the outcome cannot precede this subscription.
    const outcome = await waitForOutcome(ctx, id, deadline + OUTCOME_MARGIN - ctx.clock.now());
    if (outcome?.status !== 'done')
      throw new ControlError('deviceOffline', outcome?.error ?? NO_RESPONSE);
    return id;
  }

  return {
    async setDevice(device, setting) {
      assertReachable(device);
      return runCommand({ ...setting, deviceId: device.id });
    },
    activateScene: scene => runCommand({ sceneId: scene.id }),
  };
}
