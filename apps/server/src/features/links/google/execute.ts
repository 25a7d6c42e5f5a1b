import type { Setting } from '@porchlight/contract/commands';
import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { ControlErrorReason } from '../control-error';
import type { ExposedDevice } from '../exposed-home';
import type { CommandGroups, Execution } from './requests';
import * as z from 'zod';
import { ControlError } from '../control-error';
import { createController } from '../controller';
import { getDevice, readExposedHome } from '../exposed-home';
import { toColorSetting, toColorTemperatureSetting, toLevelSetting, toRelativeLevelSetting } from '../light-settings';
import { getTraitStates } from './devices';

const ERROR_CODE_BY_REASON: Record<ControlErrorReason, string> = {
  hubOffline: 'deviceOffline',
  deviceOffline: 'deviceOffline',
  notFound: 'deviceNotFound',
  unsupported: 'functionNotSupported',
  protected: 'actionNotAvailable',
  outOfRange: 'valueOutOfRange',
};

const colorSchema = z.union([
  z.object({
    temperature: z.number(),
  }),
  z.object({
    spectrumHSV: z.object({
      hue: z.number().default(0),
      saturation: z.number().default(0),
    }),
  }),
]);

/** Google's weights run from -5 to 5, for phrases such as "a little brighter". */
const PERCENT_PER_WEIGHT = 10;

const brightnessDeltaSchema = z.union([
  z.object({
    brightnessRelativePercent: z.number(),
  }).transform(params => params.brightnessRelativePercent),
  z.object({
    brightnessRelativeWeight: z.number(),
  }).transform(params => params.brightnessRelativeWeight * PERCENT_PER_WEIGHT),
]);

function toSetting({ command, params }: Execution, device: ExposedDevice): Setting {
  switch (command) {
    case 'action.devices.commands.OnOff':
      return {
        cluster: 'onoff',
        value: z.boolean().parse(params.on),
      };
    case 'action.devices.commands.BrightnessAbsolute':
      return toLevelSetting(z.number().parse(params.brightness));
    case 'action.devices.commands.BrightnessRelative':
      return toRelativeLevelSetting(device, brightnessDeltaSchema.parse(params));
    case 'action.devices.commands.ColorAbsolute': {
      const color = colorSchema.parse(params.color);
      return 'temperature' in color
        ? toColorTemperatureSetting(color.temperature)
        : toColorSetting(color.spectrumHSV);
    }
    default:
      throw new ControlError('unsupported', `${command} is not supported`);
  }
}

function toErrorCode(ctx: Context, err: unknown): string {
  if (err instanceof ControlError)
    return ERROR_CODE_BY_REASON[err.reason];
  if (err instanceof z.ZodError)
    return 'notSupported';
  ctx.log.error({ err }, 'A Google command failed');
  return 'transientError';
}

/** Targets run concurrently. Each target's executions run in order and stop at the first failure. */
export async function executeCommands(ctx: Context, link: ActiveLink, groups: CommandGroups): Promise<object> {
  const controller = createController(ctx, link);
  const home = await readExposedHome(ctx.db, link.homeId);

  function runExecution(targetId: string, execution: Execution): Promise<string> {
    const scene = home.scenes.find(({ id }) => id === targetId);
    if (!scene) {
      const device = getDevice(home, targetId);
      return controller.setDevice(device, toSetting(execution, device));
    }
    if (execution.command !== 'action.devices.commands.ActivateScene' || execution.params.deactivate)
      throw new ControlError('unsupported', 'A scene can only be activated');
    return controller.activateScene(scene);
  }

  async function runTarget(id: string, executions: Execution[]): Promise<{ id: string; errorCode?: string }> {
    try {
      for (const execution of executions)
        await runExecution(id, execution);
      return { id };
    }
    catch (error) {
      return {
        id,
        errorCode: toErrorCode(ctx, error),
      };
    }
  }

  const outcomes = await Promise.all(groups.flatMap(({ devices, execution }) => devices.map(({ id }) => runTarget(id, execution))));
  const updatedHome = await readExposedHome(ctx.db, link.homeId);
  return {
    commands: outcomes.map(({ id, errorCode }) => {
      if (errorCode) {
        return {
          ids: [id],
          status: 'ERROR',
          errorCode,
        };
      }
      const device = updatedHome.devices.find(candidate => candidate.id === id);
      return {
        ids: [id],
        status: 'SUCCESS',
        states: device && getTraitStates(device),
      };
    }),
  };
}
