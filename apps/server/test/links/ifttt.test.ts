import { homeRoutes } from '@porchlight/contract/homes';
import { SECOND } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { changeDevice, createScene, listMessages, replayReports, setUpLinkedHome } from './support';

const TEST_EMAIL = 'endpoint-tests@example.com';
const OPEN_AND_CLOSE = [
  ['contactOpen', true],
  ['contactOpen', false],
];

const stack = await startSuiteStack({
  env: { IFTTT_TEST_EMAIL: TEST_EMAIL },
});
const { ifttt } = stack.vendors;
const SERVICE_HEADERS = { 'ifttt-service-key': ifttt.env.IFTTT_SERVICE_KEY };

const fetchApi = (path, options) => fetch(`${stack.url}/ifttt/v1/${path}`, options);
const runAction = (account, slug, actionFields) => ifttt.sendRequest(account, `actions/${slug}`, { actionFields });

async function pollTrigger(account, slug, { sensor = 'any', limit } = {}) {
  const { body } = await ifttt.sendRequest(account, `triggers/${slug}`, {
    triggerFields: { sensor },
    limit,
  });
  return body.data;
}

async function listSummaries(...pollArguments) {
  return (await pollTrigger(...pollArguments)).map(event => event.summary);
}

describe('the service key', () => {
  it('is accepted by the status endpoint', async () => {
    expect((await fetchApi('status', { headers: SERVICE_HEADERS })).status).toBe(200);
  });

  it.each([
    ['GET', 'status'],
    ['POST', 'test/setup'],
  ])('must be right for %s %s', async (method, path) => {
    const response = await fetchApi(path, {
      method,
      headers: { 'ifttt-service-key': 'INVALID' },
    });
    expect(response.status).toBe(401);
    expect(await response.json()).toEqual({
      errors: [
        { message: 'IFTTT-Service-Key is invalid' },
      ],
    });
  });
});

it('gives test/setup samples with which every action succeeds, and others with which it is skipped', async () => {
  const owner = await signUp(stack, { email: TEST_EMAIL });
  await createScene(await setUpHome(stack, {
    owner,
    devices: { Lamp: 'light' },
  }));
  const { data: { accessToken, samples } } = await (await fetchApi('test/setup', { method: 'POST', headers: SERVICE_HEADERS })).json();
  const account = { accessToken, messages: [] };

  expect(Object.keys(samples.triggers)).toEqual([
    'motion_detected',
    'sensor_opened',
    'sensor_closed',
    'alert_raised',
  ]);
  expect(Object.keys(samples.actions)).toEqual([
    'turn_on',
    'turn_off',
    'set_brightness',
    'activate_scene',
    'set_mode',
  ]);
  for (const slug of Object.keys(samples.actions)) {
    expect((await runAction(account, slug, samples.actions[slug])).body.data, slug).toEqual([
      {
        id: expect.any(String),
      },
    ]);
    expect((await runAction(account, slug, samples.actionRecordSkipping[slug])).body.errors, slug).toMatchObject([
      { status: 'SKIP' },
    ]);
  }
});

describe('a trigger', () => {
  async function setUpSensorHistory() {
    const home = await setUpLinkedHome(stack, 'ifttt', { Door: 'contact', Window: 'contact', Hall: 'motion' });
    await replayReports(home.hub, home.devices.Door, OPEN_AND_CLOSE);
    await replayReports(home.hub, home.devices.Window, [
      ['contactOpen', true],
    ]);
    await replayReports(home.hub, home.devices.Hall, [
      ['motion', true],
    ]);
    return home;
  }

  it('lists only its own kind of event, newest first', async () => {
    const { account } = await setUpSensorHistory();
    expect(await listSummaries(account, 'sensor_opened')).toEqual(['Window opened', 'Door opened']);
    expect(await listSummaries(account, 'sensor_closed')).toEqual(['Door closed']);
    expect(await listSummaries(account, 'motion_detected')).toEqual(['Hall detected motion']);
  });

  it('lists only the selected sensor\'s events', async () => {
    const { account, devices } = await setUpSensorHistory();
    expect(await listSummaries(account, 'sensor_opened', { sensor: devices.Door.id })).toEqual(['Door opened']);
  });

  it('lists nothing for a sensor of another home', async () => {
    const { devices } = await setUpSensorHistory();
    const { account } = await setUpLinkedHome(stack, 'ifttt', {});
    expect(await pollTrigger(account, 'sensor_opened', { sensor: devices.Door.id })).toEqual([]);
  });

  it.each([0, 1])('respects a limit of %i', async (limit) => {
    const { account } = await setUpSensorHistory();
    expect(await pollTrigger(account, 'sensor_opened', { limit })).toHaveLength(limit);
  });

  it('repeats an event with the same id and a timestamp in seconds', async () => {
    const { account } = await setUpSensorHistory();
    const [event] = await pollTrigger(account, 'sensor_closed');
    expect(event.meta.timestamp).toBe(Math.floor(Date.parse(event.created_at) / SECOND));
    expect(await pollTrigger(account, 'sensor_closed')).toEqual([event]);
  });

  it('lists as alerts only the events that alerted the link\'s owner', async () => {
    const { account, owner, hub, devices } = await setUpLinkedHome(stack, 'ifttt', { Door: 'contact', Window: 'contact' });
    await replayReports(hub, devices.Window, OPEN_AND_CLOSE);
    await owner.call(homeRoutes.change, {
      body: { mode: 'away' },
    });
    await replayReports(hub, devices.Door, OPEN_AND_CLOSE);
    expect(await listSummaries(account, 'alert_raised')).toEqual(['Door opened']);
  });

  it('is announced through the Realtime API after its event is stored', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, 'ifttt', { Door: 'contact' });
    await replayReports(hub, devices.Door, [
      ['contactOpen', true],
    ]);
    await expect.poll(() => listMessages(account, 'triggers/sensor_opened')[0]?.data).toMatchObject([
      { device_name: 'Door' },
    ]);
  });

  it('accepts the deletion of an identity, which has a JSON content type but no body', async () => {
    const { account } = await setUpLinkedHome(stack, 'ifttt', {});
    const headers = { 'authorization': `Bearer ${account.accessToken}`, 'content-type': 'application/json' };
    expect((await fetchApi('triggers/sensor_opened/trigger_identity/1', { method: 'DELETE', headers })).status).toBe(200);
  });
});

describe('an action', () => {
  it('reads a brightness as people type it', async () => {
    const { account, devices } = await setUpLinkedHome(stack, 'ifttt');
    for (const [brightness, expected] of [
      [' 40 % ', 40],
      ['60%', 60],
      ['25,4', 25],
    ]) {
      await runAction(account, 'set_brightness', { device: devices.Lamp.id, brightness });
      expect(devices.Lamp.virtual.state.level, brightness).toBe(expected);
    }
  });

  it('is skipped for a brightness that is not from 0 to 100', async () => {
    const { account, devices } = await setUpLinkedHome(stack, 'ifttt');
    for (const brightness of ['', 'half', '-1', '101']) {
      const { body } = await runAction(account, 'set_brightness', { device: devices.Lamp.id, brightness });
      expect(body.errors, brightness).toEqual([
        { status: 'SKIP', message: 'Enter a brightness from 0 to 100, like 40' },
      ]);
    }
  });

  it('sets the mode', async () => {
    const { account, owner } = await setUpLinkedHome(stack, 'ifttt', {});
    await runAction(account, 'set_mode', { mode: 'away' });
    expect((await owner.snapshot()).home.mode).toBe('away');
  });
});

it.each([
  ['actions/turn_on', {}, 'device'],
  [
    'actions/set_brightness',
    {
      actionFields: { device: 'unknown' },
    },
    'brightness',
  ],
  ['triggers/sensor_opened', {}, 'sensor'],
])('rejects %s with %j as malformed, not as skipped', async (path, request, field) => {
  const { account } = await setUpLinkedHome(stack, 'ifttt', {});
  const { status, body } = await ifttt.sendRequest(account, path, request);
  expect(status).toBe(400);
  expect(body.errors).toEqual([
    { message: `The field "${field}" is missing` },
  ]);
});

describe('field options', () => {
  it('offer each device only for the actions that it accepts', async () => {
    const { account, owner, devices } = await setUpLinkedHome(stack, 'ifttt', { Lamp: 'light', Freezer: 'outlet', Door: 'contact' });
    await changeDevice(owner, devices.Freezer, { protected: true });
    expect((await ifttt.discoverDevices(account)).map(({ name, actions }) => `${name}: ${actions}`)).toEqual(['Freezer: on', 'Lamp: on,off,brightness']);
  });

  it('accept a body without a content type', async () => {
    const { account } = await setUpLinkedHome(stack, 'ifttt', { Hall: 'motion' });
    const response = await fetchApi('triggers/motion_detected/fields/sensor/options', {
      method: 'POST',
      headers: { authorization: `Bearer ${account.accessToken}` },
      body: new TextEncoder().encode('{}'),
    });
    expect((await response.json()).data.map(option => option.label)).toEqual(['Any sensor', 'Hall']);
  });
});
