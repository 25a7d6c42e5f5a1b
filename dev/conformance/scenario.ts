// Makes the real server send every kind of message that it can send to Alexa and Google. The stand-ins record them.
import type { Stack } from '../stack';
import type { Execution } from '../vendors/google';
import type { VendorAccount } from '../vendors/vendor';
import { randomUUID } from 'node:crypto';
import { deviceRoutes } from '@porchlight/contract/devices';
import { DAY } from '@porchlight/contract/limits';
import { linkRoutes } from '@porchlight/contract/links';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '../homes';
import { until } from '../until';
import { linkAccount } from '../vendors/link-account';

export type LinkedHome = Awaited<ReturnType<typeof setUpLinkedHome>>;

const ALEXA_DIRECTIVES: [name: string, payload?: object][] = [
  ['Alexa.PowerController.TurnOn'],
  [
    'Alexa.BrightnessController.SetBrightness',
    { brightness: 40 },
  ],
  [
    'Alexa.BrightnessController.SetBrightness',
    { brightness: 101 },
  ],
  [
    'Alexa.BrightnessController.AdjustBrightness',
    { brightnessDelta: 10 },
  ],
  [
    'Alexa.ColorTemperatureController.SetColorTemperature',
    { colorTemperatureInKelvin: 4000 },
  ],
  ['Alexa.ColorTemperatureController.IncreaseColorTemperature'],
  [
    'Alexa.ColorController.SetColor',
    {
      color: { hue: 350.5, saturation: 0.71, brightness: 0.65 },
    },
  ],
  ['Alexa.ColorTemperatureController.DecreaseColorTemperature'],
  ['Alexa.PowerController.TurnOff'],
  ['Alexa.SceneController.Activate'],
  ['Alexa.ReportState'],
];

const GOOGLE_EXECUTIONS: Execution[] = [
  {
    command: 'OnOff',
    params: { on: true },
  },
  {
    command: 'BrightnessAbsolute',
    params: { brightness: 60 },
  },
  {
    command: 'BrightnessAbsolute',
    params: { brightness: 101 },
  },
  {
    command: 'ColorAbsolute',
    params: {
      color: { temperature: 3000 },
    },
  },
  {
    command: 'ColorAbsolute',
    params: {
      color: {
        spectrumHSV: { hue: 359.9, saturation: 1, value: 1 },
      },
    },
  },
  {
    command: 'ColorAbsolute',
    params: {
      color: { spectrumRGB: 255 },
    },
  },
  {
    command: 'OnOff',
    params: { on: false },
  },
  {
    command: 'ActivateScene',
    params: { deactivate: false },
  },
];

export async function setUpLinkedHome(stack: Stack) {
  const home = await setUpHome(stack, {
    devices: {
      Lamp: 'light',
      White: 'ikeaBulb',
      Plug: 'outlet',
      Freezer: 'outlet',
      Door: 'contact',
      Motion: 'motion',
      Remote: 'remote',
    },
  });
  const { owner, hub, devices } = home;
  const room = await owner.call(roomRoutes.create, {
    body: { name: 'Hall' },
  });
  await owner.call(deviceRoutes.change, {
    params: { id: devices.Freezer.id },
    body: { name: 'Freezer (don\'t switch!)', protected: true, roomId: room.id },
  });
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: devices.Lamp.id, level: 30 },
      ],
    },
  });
  await hub.settled();
  return {
    ...home,
    /** Every device and scene, and an id that does not exist. */
    targetIds: [
      ...Object.values(devices).map(device => device.id),
      scene.id,
      randomUUID(),
    ],
    alexaAccount: await linkAccount(stack.vendors.alexa, owner),
    googleAccount: await linkAccount(stack.vendors.google, owner),
  };
}

function waitForMessage(account: VendorAccount, name: string, content = ''): Promise<unknown> {
  return until(`a ${name} containing "${content}"`, () => account.messages.some(message => message.name === name && JSON.stringify(message.body).includes(content)));
}

/** Most combinations of command and target are invalid, which produces the error responses. */
async function sendEveryCommand({ vendors: { alexa, google } }: Stack, { targetIds, alexaAccount, googleAccount }: LinkedHome): Promise<void> {
  for (const [name, payload] of ALEXA_DIRECTIVES)
    await Promise.all(targetIds.map(endpointId => alexa.sendDirective(alexaAccount, name, { endpointId, payload })));
  for (const execution of GOOGLE_EXECUTIONS) {
    await google.executeCommands(googleAccount, targetIds, [execution]);
    await google.sendIntent(googleAccount, 'QUERY', {
      devices: targetIds.map(id => ({ id })),
    });
  }
}

export async function runScenario(stack: Stack, home: LinkedHome): Promise<void> {
  const { alexa, google } = stack.vendors;
  const { owner, hub, devices, alexaAccount, googleAccount } = home;

  await hub.replay([
    { ieee: devices.Door.zigbeeIeee, attr: 'contactOpen', value: true },
    { ieee: devices.Motion.zigbeeIeee, attr: 'motion', value: true },
    { ieee: devices.Plug.zigbeeIeee, attr: 'online', value: false },
  ]);
  await waitForMessage(alexaAccount, 'ChangeReport', 'Alexa.ContactSensor');
  await waitForMessage(alexaAccount, 'ChangeReport', 'Alexa.MotionSensor');
  await waitForMessage(alexaAccount, 'ChangeReport', 'UNREACHABLE');
  await waitForMessage(googleAccount, 'ReportState', '"online":false');
  await sendEveryCommand(stack, home);

  await owner.call(deviceRoutes.change, {
    params: { id: devices.White.id },
    body: { name: 'Reading lamp' },
  });
  await owner.call(deviceRoutes.remove, {
    params: { id: devices.Plug.id },
  });
  await waitForMessage(alexaAccount, 'AddOrUpdateReport', 'Reading lamp');
  await waitForMessage(alexaAccount, 'DeleteReport');
  await waitForMessage(googleAccount, 'SYNC', 'Reading lamp');

  await hub.setFaults({ offline: true });
  await sendEveryCommand(stack, home);
  await alexa.sendAcceptGrant(alexaAccount, 'unsupported-region');

  await stack.setClock(stack.clock.now() + DAY);
  await alexa.sendDirective(alexaAccount, 'Alexa.Discovery.Discover');
  await owner.call(linkRoutes.unlink, {
    params: { service: 'alexa' },
  });
  await alexa.sendDirective(alexaAccount, 'Alexa.ReportState', { endpointId: devices.Lamp.id });

  await owner.call(linkRoutes.unlink, {
    params: { service: 'google' },
  });
  await waitForMessage(googleAccount, 'DeleteAgentUser');
  const relinkedAccount = await linkAccount(google, owner);
  await google.unlinkAccount(relinkedAccount);
  googleAccount.messages.push(...relinkedAccount.messages);
}
