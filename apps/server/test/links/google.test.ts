import { roomRoutes } from '@porchlight/contract/rooms';
import { pairDevices } from '@porchlight/dev/homes';
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { changeDevice, deleteDevice, getLinkStatus, isTokenAccepted, listMessages, replayReports, setUpLinkedHome, unlinkService } from './support';

const stack = await startSuiteStack();
const { google } = stack.vendors;

async function queryDevice(account, { id }) {
  const { devices } = await google.sendIntent(account, 'QUERY', {
    devices: [
      { id },
    ],
  });
  return devices[id];
}

/** The latest state that Home Graph has received for the device. */
function getReportedState(account, { id }) {
  return listMessages(account, 'ReportState').map(report => report.payload.devices.states[id]).findLast(Boolean);
}

describe('the SYNC intent', () => {
  it('describes a white bulb with its room and its own range', async () => {
    const { account, owner, devices } = await setUpLinkedHome(stack, 'google', { Lamp: 'ikeaBulb' });
    const room = await owner.call(roomRoutes.create, {
      body: { name: 'Hall' },
    });
    await changeDevice(owner, devices.Lamp, { roomId: room.id });
    const { devices: [device] } = await google.sendIntent(account, 'SYNC');
    expect(device).toMatchObject({
      id: devices.Lamp.id,
      type: 'action.devices.types.LIGHT',
      roomHint: 'Hall',
      willReportState: true,
    });
    expect(device.attributes).toEqual({
      colorTemperatureRange: { temperatureMinK: devices.Lamp.ctRange.min, temperatureMaxK: 4000 },
    });
  });

  it('keeps the agentUserId after unlinking and linking again', async () => {
    const { account, owner } = await setUpLinkedHome(stack, 'google', {});
    await unlinkService(owner, 'google');
    expect((await linkAccount(google, owner)).serverUserId).toBe(account.serverUserId);
  });
});

describe('the QUERY intent', () => {
  it.each([
    [
      'contact',
      ['contactOpen', true],
      { status: 'SUCCESS', openPercent: 100 },
    ],
    [
      'motion',
      ['motion', true],
      { status: 'SUCCESS', occupancy: 'OCCUPIED' },
    ],
    [
      'contact',
      ['battery', 12],
      { status: 'SUCCESS', descriptiveCapacityRemaining: 'LOW' },
    ],
    [
      'outlet',
      ['online', false],
      { status: 'OFFLINE', online: false },
    ],
  ])('describes a %s device after the report %j', async (kind, reading, expected) => {
    const { account, hub, devices } = await setUpLinkedHome(stack, 'google', { Device: kind });
    await replayReports(hub, devices.Device, [reading]);
    expect(await queryDevice(account, devices.Device)).toMatchObject(expected);
  });
});

describe('the EXECUTE intent', () => {
  it.each([
    [
      { temperature: 4000 },
      { temperatureK: 4000 },
    ],
    [
      {
        spectrumHSV: { hue: 120, saturation: 0.5, value: 1 },
      },
      {
        spectrumHsv: { hue: 120, saturation: 0.5, value: 1 },
      },
    ],
  ])('runs a brightness and the colour %j, and returns the final state', async (color, expectedColor) => {
    const { account, devices } = await setUpLinkedHome(stack, 'google');
    const [result] = await google.executeCommands(account, [devices.Lamp.id], [
      {
        command: 'BrightnessAbsolute',
        params: { brightness: 20 },
      },
      {
        command: 'ColorAbsolute',
        params: { color },
      },
    ]);
    expect(result.states).toEqual({
      online: true,
      on: true,
      brightness: 20,
      color: expectedColor,
    });
  });

  it.each([
    [
      { brightnessRelativePercent: 15 },
      65,
    ],
    [
      { brightnessRelativeWeight: -2 },
      30,
    ],
  ])('changes a brightness of 50 by %j to %i', async (params, expected) => {
    const { account, devices } = await setUpLinkedHome(stack, 'google');
    await google.sendCommand(account, { id: devices.Lamp.id, action: 'brightness', brightness: 50 });
    const [result] = await google.executeCommands(account, [devices.Lamp.id], [
      { command: 'BrightnessRelative', params },
    ]);
    expect(result.states.brightness).toBe(expected);
  });

  it('returns each device\'s own outcome', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, 'google', { Lamp: 'light', Offline: 'light', Plug: 'outlet' });
    await replayReports(hub, devices.Offline, [
      ['online', false],
    ]);
    const deviceIds = [
      devices.Lamp.id,
      devices.Offline.id,
      devices.Plug.id,
      'not-an-id',
    ];
    const results = await google.executeCommands(account, deviceIds, [
      {
        command: 'BrightnessAbsolute',
        params: { brightness: 20 },
      },
    ]);
    expect(results.flatMap(result => result.ids)).toEqual(deviceIds);
    expect(results.map(result => result.errorCode ?? result.status)).toEqual([
      'SUCCESS',
      'deviceOffline',
      'functionNotSupported',
      'deviceNotFound',
    ]);
  });
});

it('revokes the link on DISCONNECT', async () => {
  const { account, owner } = await setUpLinkedHome(stack, 'google', {});
  await google.unlinkAccount(account);
  expect(await getLinkStatus(owner, 'google')).toBe('revoked');
  expect(await isTokenAccepted(stack, 'google', account.accessToken)).toBe(false);
});

it('rejects an unknown intent with status 400', async () => {
  const { account } = await setUpLinkedHome(stack, 'google', {});
  await expect(google.sendIntent(account, 'IDENTIFY')).rejects.toThrow('status 400');
});

describe('home graph', () => {
  it('receives the state that QUERY returns, after SYNC', async () => {
    const { account, devices } = await setUpLinkedHome(stack, 'google');
    const { status: _status, ...expected } = await queryDevice(account, devices.Lamp);
    await expect.poll(() => getReportedState(account, devices.Lamp)).toEqual(expected);
  });

  it('receives a change made at the device', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, 'google');
    await expect.poll(() => getReportedState(account, devices.Lamp)?.on).toBe(false);
    await replayReports(hub, devices.Lamp, [
      ['on', true],
    ]);
    await expect.poll(() => getReportedState(account, devices.Lamp).on).toBe(true);
  });

  it('receives the state of a new device, after a requested SYNC', async () => {
    const home = await setUpLinkedHome(stack, 'google', {});
    const { Plug } = await pairDevices(home, { Plug: 'outlet' });
    await expect.poll(() => getReportedState(home.account, Plug)).toEqual({ online: true, on: false });
  });

  it.each([
    [
      'rename',
      (owner, device) => changeDevice(owner, device, { name: 'Desk' }),
      ['Desk'],
    ],
    ['deletion', deleteDevice, []],
  ])('is asked to sync after a %s', async (_description, editDevice, expectedNames) => {
    const { account, owner, devices } = await setUpLinkedHome(stack, 'google');
    await editDevice(owner, devices.Lamp);
    await expect.poll(() => account.devices.map(device => device.name)).toEqual(expectedNames);
  });

  it('is told to delete the user after unlinking in the app', async () => {
    const { account, owner } = await setUpLinkedHome(stack, 'google', {});
    await unlinkService(owner, 'google');
    await expect.poll(() => listMessages(account, 'DeleteAgentUser')).toEqual([
      { agentUserId: account.serverUserId },
    ]);
  });
});
