import type { Context } from '../../../context';
import type { ActiveLink } from '../active-links';
import type { ExposedHome } from '../exposed-home';
import type { OptionLists } from './fields';
import { modeSchema } from '@porchlight/contract/values';
import { newId } from '../../../database/columns';
import { editHome } from '../../homes/home-change';
import { updateHome } from '../../homes/update-home';
import { ControlError } from '../control-error';
import { createController, getOrigin } from '../controller';
import { getDevice, getScene } from '../exposed-home';
import { toLevelSetting } from '../light-settings';
import { listDeviceOptions } from './fields';

type ActionRequest = {
  link: ActiveLink;
  home: ExposedHome;
  /** Throws a 400 if the request lacks the field. */
  getField: (slug: string) => string;
};

type Action = {
  optionLists: OptionLists;
  /** For IFTTT's endpoint tests: a valid value of each field that has no option list. */
  textSamples?: Record<string, string>;
  /** Resolves with an id for this run. */
  run: (ctx: Context, request: ActionRequest) => Promise<string>;
};

/** Accepts `40`, `40%` and `40,5`, as the user types this field. */
function parseBrightness(text: string): number {
  const digits = /^(\d+(?:[.,]\d+)?)\s*%?$/.exec(text.trim())?.[1];
  const brightness = Number(digits?.replace(',', '.'));
  if (Number.isNaN(brightness) || brightness > 100)
    throw new ControlError('outOfRange', 'Enter a brightness from 0 to 100, like 40');
  return brightness;
}

function createSwitchAction(on: boolean): Action {
  return {
    optionLists: {
      device: home => listDeviceOptions(home, device => device.capabilities.includes('onoff') && (on || !device.protected)),
    },
    run: (ctx, { link, home, getField }) => createController(ctx, link).setDevice(getDevice(home, getField('device')), { cluster: 'onoff', value: on }),
  };
}

const setBrightness: Action = {
  optionLists: {
    device: home => listDeviceOptions(home, device => device.capabilities.includes('level')),
  },
  textSamples: { brightness: '50' },
  run(ctx, { link, home, getField }) {
    const [deviceId, brightness] = [
      getField('device'),
      getField('brightness'),
    ];
    return createController(ctx, link).setDevice(getDevice(home, deviceId), toLevelSetting(parseBrightness(brightness)));
  },
};

const activateScene: Action = {
  optionLists: {
    scene: home => home.scenes.map(({ id, name }) => ({ label: name, value: id })),
  },
  run: (ctx, { link, home, getField }) => createController(ctx, link).activateScene(getScene(home, getField('scene'))),
};

const setMode: Action = {
  optionLists: {
    mode: () => [
      { label: 'Home', value: 'home' },
      { label: 'Away', value: 'away' },
    ],
  },
  async run(ctx, { link, getField }) {
    const mode = modeSchema.safeParse(getField('mode').trim().toLowerCase()).data;
    if (!mode)
      throw new ControlError('outOfRange', 'Choose Home or Away');
    await editHome(ctx, link.homeId, change => updateHome(change, { mode }, getOrigin(link)));
    return newId();
  },
};

export const ACTIONS = new Map<string, Action>([
  [
    'turn_on',
    createSwitchAction(true),
  ],
  [
    'turn_off',
    createSwitchAction(false),
  ],
  ['set_brightness', setBrightness],
  ['activate_scene', activateScene],
  ['set_mode', setMode],
]);
