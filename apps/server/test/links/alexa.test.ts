import { HOUR } from '@porchlight/contract/limits';
import { pairDevices } from '@porchlight/dev/homes';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { changeDevice, createScene, deleteDevice, getLinkStatus, listMessages, replayReports, setUpLinkedHome } from './support';

const stack = await startSuiteStack();
const { alexa, outage } = stack.vendors;

const toValues = properties => Object.fromEntries(properties.map(({ name, value }) => [name, value]));
function listChanges(account) {
  return listMessages(account, 'ChangeReport').map(({ event: { payload } }) => ({
    cause: payload.change.cause.type,
    ...toValues(payload.change.properties),
  }));
}

async function setUpLamp(kind = 'light') {
  const home = await setUpLinkedHome(stack, 'alexa', { Lamp: kind });
  const lamp = home.devices.Lamp;
  return {
    ...home,
    lamp,
    sendDirective: (name, payload) => alexa.sendDirective(home.account, `Alexa.${name}`, { endpointId: lamp.id, payload }),
    switchInApp: value => home.owner.command({ deviceId: lamp.id, cluster: 'onoff', value }),
  };
}

describe('discovery', () => {
  it('lists each device and scene with its own interfaces, and no remotes', async () => {
    const home = await setUpLinkedHome(stack, 'alexa', {
      Lamp: 'ikeaBulb',
      Plug: 'outlet',
      Door: 'contact',
      Hall: 'motion',
      Remote: 'remote',
    });
    await createScene(home);
    const { event } = await alexa.sendDirective(home.account, 'Alexa.Discovery.Discover');
    const summaries = event.payload.endpoints.map(endpoint => [
      endpoint.friendlyName,
      ...endpoint.displayCategories,
      ...endpoint.capabilities.map(capability => capability.interface),
    ].join(' '));
    expect(summaries.sort()).toEqual([
      'Door CONTACT_SENSOR Alexa Alexa.ContactSensor Alexa.EndpointHealth',
      'Evening SCENE_TRIGGER Alexa Alexa.SceneController',
      'Hall MOTION_SENSOR Alexa Alexa.MotionSensor Alexa.EndpointHealth',
      'Lamp LIGHT Alexa Alexa.PowerController Alexa.BrightnessController Alexa.ColorTemperatureController Alexa.EndpointHealth',
      'Plug SMARTPLUG Alexa Alexa.PowerController Alexa.EndpointHealth',
    ]);
  });

  it.each([
    ['Zoë’s lamp (left)', 'Zoës lamp left'],
    ['❤️', 'Light'],
  ])('names "%s" as "%s"', async (name, expected) => {
    const { owner, account, lamp } = await setUpLamp();
    await changeDevice(owner, lamp, { name });
    expect(await alexa.discoverDevices(account)).toMatchObject([
      { name: expected },
    ]);
  });
});

describe('a directive', () => {
  it('sets a colour and keeps the level', async () => {
    const { sendDirective } = await setUpLamp();
    await sendDirective('BrightnessController.SetBrightness', { brightness: 40 });
    const { context } = await sendDirective('ColorController.SetColor', {
      color: { hue: 359.8, saturation: 0.7138, brightness: 0.1 },
    });
    expect(toValues(context.properties)).toEqual({
      powerState: 'ON',
      brightness: 40,
      color: { hue: 0, saturation: 0.71, brightness: 1 },
      connectivity: { value: 'OK' },
    });
  });

  it('clamps a colour temperature to the bulb\'s range', async () => {
    const { sendDirective } = await setUpLamp('ikeaBulb');
    const { context } = await sendDirective('ColorTemperatureController.SetColorTemperature', { colorTemperatureInKelvin: 7000 });
    expect(toValues(context.properties).colorTemperatureInKelvin).toBe(4000);
  });

  it.each([
    ['Increase', 4500],
    ['Decrease', 3500],
  ])('%sColorTemperature goes from 4000 K to %i K', async (direction, expected) => {
    const { sendDirective } = await setUpLamp();
    await sendDirective('ColorTemperatureController.SetColorTemperature', { colorTemperatureInKelvin: 4000 });
    const { context } = await sendDirective(`ColorTemperatureController.${direction}ColorTemperature`);
    expect(toValues(context.properties).colorTemperatureInKelvin).toBe(expected);
  });

  it.each([
    [25, 'ON', 25],
    [-25, 'OFF', 0],
  ])('adjusts a lamp that is off by %i to %s at %i', async (brightnessDelta, powerState, brightness) => {
    const { sendDirective } = await setUpLamp();
    const { context } = await sendDirective('BrightnessController.AdjustBrightness', { brightnessDelta });
    expect(toValues(context.properties)).toMatchObject({ powerState, brightness });
  });

  it.each([
    [
      'BrightnessController.SetBrightness',
      { brightness: 101 },
      'VALUE_OUT_OF_RANGE',
    ],
    [
      'BrightnessController.SetBrightness',
      { brightness: 'half' },
      'INVALID_DIRECTIVE',
    ],
    ['LockController.Lock', {}, 'INVALID_DIRECTIVE'],
  ])('%s with %j fails with %s and sends no command', async (name, payload, expected) => {
    const { sendDirective, hub } = await setUpLamp();
    expect((await sendDirective(name, payload)).event.payload.type).toBe(expected);
    expect(hub.commands).toEqual([]);
  });

  it('gets ENDPOINT_UNREACHABLE for the state of an offline device', async () => {
    const { sendDirective, hub, lamp } = await setUpLamp();
    await replayReports(hub, lamp, [
      ['online', false],
    ]);
    expect((await sendDirective('ReportState')).event.payload.type).toBe('ENDPOINT_UNREACHABLE');
  });
});

describe('proactive reports', () => {
  it('carry a change made in the app', async () => {
    const { account, switchInApp } = await setUpLamp();
    await switchInApp(true);
    await expect.poll(() => listChanges(account)).toMatchObject([
      { powerState: 'ON', brightness: 100 },
    ]);
  });

  it('carry both states of a door that opened and closed within one batch', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, 'alexa', { Door: 'contact' });
    await hub.setFaults({ offline: true });
    await replayReports(hub, devices.Door, [
      ['contactOpen', true],
      ['contactOpen', false],
    ]);
    await hub.setFaults({});
    await expect.poll(() => listChanges(account).filter(change => change.detectionState)).toMatchObject([
      { cause: 'PHYSICAL_INTERACTION', detectionState: 'DETECTED' },
      { cause: 'PHYSICAL_INTERACTION', detectionState: 'NOT_DETECTED' },
    ]);
  });

  it('follow the hub\'s connectivity', async () => {
    const { account, hub } = await setUpLamp();
    await hub.setFaults({ offline: true });
    await expect.poll(() => listChanges(account).at(-1)?.connectivity.value).toBe('UNREACHABLE');
    await hub.setFaults({});
    await expect.poll(() => listChanges(account).at(-1).connectivity.value).toBe('OK');
  });

  it('keep Alexa\'s device list current without another Discover', async () => {
    const home = await setUpLinkedHome(stack, 'alexa', { Lamp: 'light', Plug: 'outlet' });
    await changeDevice(home.owner, home.devices.Lamp, { name: 'Desk' });
    await deleteDevice(home.owner, home.devices.Plug);
    await pairDevices(home, { Door: 'contact' });
    await expect.poll(() => home.account.devices.map(device => device.name)).toEqual(expect.arrayContaining(['Desk', 'Door']));
    expect(home.account.devices.map(device => device.id)).not.toContain(home.devices.Plug.id);
  });

  it.each([
    ['us-east-1', 'na'],
    ['eu-west-1', 'eu'],
    ['us-west-2', 'fe'],
  ])('for a grant received in %s go to the %s gateway', async (region, expected) => {
    const { account, switchInApp } = await setUpLamp();
    await alexa.sendAcceptGrant(account, region);
    await switchInApp(true);
    await expect.poll(() => alexa.gateway.lastRegions.get(account.id)).toBe(expected);
  });

  it.each([
    [
      'is rejected',
      () => alexa.gateway.invalidateAccessTokens(),
    ],
    [
      'has expired',
      () => stack.setClock(stack.clock.now() + HOUR),
    ],
  ])('continue when Amazon\'s access token %s', async (_description, invalidateToken) => {
    const { account, switchInApp } = await setUpLamp();
    await invalidateToken();
    await switchInApp(true);
    await expect.poll(() => listChanges(account).at(-1)?.powerState).toBe('ON');
  });

  it('are retried after an outage', async () => {
    const { account, switchInApp } = await setUpLamp();
    Object.assign(outage, { active: true, rejectedCount: 0 });
    onTestFinished(() => void (outage.active = false));
    await switchInApp(true);
    await expect.poll(() => outage.rejectedCount).toBeGreaterThan(0);
    outage.active = false;
    await expect.poll(() => listChanges(account).at(-1)?.powerState).toBe('ON');
  });

  it('revoke the link when the gateway says that the skill is disabled', async () => {
    const { account, owner, switchInApp } = await setUpLamp();
    await alexa.unlinkAccount(account);
    await switchInApp(true);
    await expect.poll(() => getLinkStatus(owner, 'alexa')).toBe('revoked');
  });
});
