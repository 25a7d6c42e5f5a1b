import { commandRoutes } from '@porchlight/contract/commands';
import { hubRoutes } from '@porchlight/contract/hubs';
import { HOUR, TIMINGS } from '@porchlight/contract/limits';
import { formatHubId } from '@porchlight/contract/typed-input';
import { createSmtpMailer } from '@porchlight/server/mail/mailer';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { startConsole } from '../console/console';
import { setUpHome } from '../homes';
import { startStack } from '../stack';

let stack;
let devConsole;

async function sendRequest(method, path, body?) {
  const response = await fetch(devConsole.url + path, {
    method,
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

async function getHubView(hubId) {
  const { body } = await sendRequest('GET', `/hubs/${hubId}`);
  return body;
}

/** Sends "on" to the home's Lamp and waits until the hub has received it. Returns a function that reads its status. */
async function sendOnCommand({ owner, hub, devices }) {
  const { id } = await owner.call(commandRoutes.send, {
    body: { deviceId: devices.Lamp.id, cluster: 'onoff', value: true },
  });
  await expect.poll(() => hub.commands).toHaveLength(1);
  await hub.settled();
  return async () => (await owner.call(commandRoutes.read, {
    params: { id },
  })).status;
}

beforeAll(async () => {
  stack = await startStack();
  devConsole = await startConsole(stack);
});

afterEach(async () => {
  await Promise.all([
    ...stack.hubs.values(),
  ].map(stack.stopHub));
  await stack.setClock(Date.now());
});

afterAll(async () => {
  await devConsole.close();
  await stack.close();
});

describe('route POST /hubs', () => {
  it('starts an empty hub that can be claimed immediately', async () => {
    const { body: { hubId } } = await sendRequest('POST', '/hubs');

    const { owner } = await setUpHome(stack, {
      hub: stack.hubs.get(hubId),
    });

    expect(await owner.snapshot()).toMatchObject({
      hub: { id: hubId, online: true },
      devices: [],
    });
  });
});

describe('route POST /hubs/:id/devices', () => {
  it('does not join the device while pairing is closed', async () => {
    const { owner, hub } = await setUpHome(stack);

    await sendRequest('POST', `/hubs/${hub.id}/devices`, { type: 'light' });

    expect((await owner.snapshot()).devices).toEqual([]);
  });

  it('joins a waiting device when pairing opens', async () => {
    const { owner, hub } = await setUpHome(stack);
    const { body: { ieee } } = await sendRequest('POST', `/hubs/${hub.id}/devices`, { type: 'light' });

    await owner.call(hubRoutes.startPairing);

    await expect.poll(owner.snapshot).toMatchObject({
      devices: [
        { zigbeeIeee: ieee },
      ],
    });
  });

  it.each([
    {
      type: 'light',
      capabilities: ['onoff', 'level', 'color', 'ct'],
      ctRange: { min: 2200, max: 6500 },
    },
    {
      type: 'outlet',
      capabilities: ['onoff', 'power'],
    },
    { type: 'motion' },
    { type: 'contact' },
    { type: 'remote' },
  ])('joins a device of type $type before responding while pairing is open', async (expected) => {
    const { owner, hub } = await setUpHome(stack);
    await owner.call(hubRoutes.startPairing);

    const { body: { ieee } } = await sendRequest('POST', `/hubs/${hub.id}/devices`, { type: expected.type });

    expect((await owner.snapshot()).devices).toMatchObject([
      { ...expected, zigbeeIeee: ieee, online: true },
    ]);
  });

  it('rejects an unknown type', async () => {
    const hub = await stack.startHub();

    const response = await sendRequest('POST', `/hubs/${hub.id}/devices`, { type: 'toaster' });

    expect(response).toMatchObject({
      status: 400,
      body: {
        error: { code: 'invalid_input' },
      },
    });
  });
});

describe('route GET /hubs/:id', () => {
  it('returns the actual device states and the received commands', async () => {
    const { owner, hub, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    const command = await owner.command({ deviceId: Lamp.id, cluster: 'level', value: 80 });

    expect(await getHubView(hub.id)).toMatchObject({
      devices: [
        {
          ieee: Lamp.zigbeeIeee,
          state: { on: true, level: 80 },
        },
      ],
      commands: [
        {
          cmdId: command.id,
          ieee: Lamp.zigbeeIeee,
          cluster: 'level',
          value: 80,
        },
      ],
    });
  });

  it('accepts the hub ID as printed on the label', async () => {
    const hub = await stack.startHub();

    expect(await getHubView(formatHubId(hub.id))).toMatchObject({ hubId: hub.id });
  });

  it('returns 404 for an unknown hub', async () => {
    expect(await sendRequest('GET', '/hubs/000000000000')).toMatchObject({
      status: 404,
      body: {
        error: { code: 'hub_not_found' },
      },
    });
  });
});

describe('route POST /hubs/:id/reports', () => {
  it('applies the reports in order before responding', async () => {
    const { owner, hub, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    await sendRequest('POST', `/hubs/${hub.id}/reports`, [10, 90, 40].map(value => ({ ieee: Lamp.zigbeeIeee, attr: 'level', value })));

    expect((await owner.snapshot()).devices).toMatchObject([
      {
        state: { level: 40 },
      },
    ]);
  });

  it('keeps the timestamp of a report', async () => {
    const { owner, hub, devices: { Door } } = await setUpHome(stack, {
      devices: { Door: 'contact' },
    });
    const listener = await owner.listen();
    const ts = new Date(stack.clock.now() - HOUR).toISOString();

    await sendRequest('POST', `/hubs/${hub.id}/reports`, [
      {
        ieee: Door.zigbeeIeee,
        attr: 'contactOpen',
        value: true,
        ts,
      },
    ]);

    expect(await listener.waitFor('event:new', event => event.topic === 'open')).toMatchObject({ at: ts });
    listener.close();
  });

  it('applies no report of a batch that names an unknown device', async () => {
    const { hub, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    const { status } = await sendRequest('POST', `/hubs/${hub.id}/reports`, [Lamp.zigbeeIeee, 'ffffffffffffffff'].map(ieee => ({ ieee, attr: 'on', value: true })));

    expect(status).toBe(404);
    expect(Lamp.virtual.state.on).toBe(false);
  });
});

describe('route PUT /hubs/:id/faults', () => {
  it('fails a command while drop is set', async () => {
    const home = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    await sendRequest('PUT', `/hubs/${home.hub.id}/faults`, { drop: true });

    const getCommandStatus = await sendOnCommand(home);
    await stack.setClock(stack.clock.now() + TIMINGS.commandLife);

    await expect.poll(getCommandStatus).toBe('failed');
    expect(home.devices.Lamp.virtual.state.on).toBe(false);
  });

  it('delays a command by at least delayMs', async () => {
    const { owner, hub, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    await sendRequest('PUT', `/hubs/${hub.id}/faults`, { delayMs: 800 });

    const { status, createdAt } = await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true });

    expect(status).toBe('done');
    expect(stack.clock.now() - Date.parse(createdAt)).toBeGreaterThanOrEqual(800);
  });

  it('disconnects the hub while offline is set', async () => {
    const { owner, hub } = await setUpHome(stack);

    await sendRequest('PUT', `/hubs/${hub.id}/faults`, { offline: true });

    expect((await owner.snapshot()).hub.online).toBe(false);
  });

  it('delivers the queued reports when offline is cleared', async () => {
    const { owner, hub, devices: { Door } } = await setUpHome(stack, {
      devices: { Door: 'contact' },
    });
    await sendRequest('PUT', `/hubs/${hub.id}/faults`, { offline: true });
    await sendRequest('POST', `/hubs/${hub.id}/reports`, [
      { ieee: Door.zigbeeIeee, attr: 'contactOpen', value: true },
    ]);

    await sendRequest('PUT', `/hubs/${hub.id}/faults`, { offline: false });

    expect(await owner.snapshot()).toMatchObject({
      hub: { online: true },
      devices: [
        {
          state: { contactOpen: true },
        },
      ],
    });
  });
});

describe('route PUT /clock', () => {
  it.each(['2020-06-21', '2040-06-21'])('sets the clock of the server and the hub to %s', async (date) => {
    const { owner, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    await sendRequest('PUT', '/clock', { now: `${date}T12:00:00Z` });
    await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true });

    const expectedTime = expect.stringContaining(`${date}T12:`);
    await expect.poll(owner.snapshot).toMatchObject({
      now: expectedTime,
      hub: { online: true },
      devices: [
        {
          state: { updatedAt: expectedTime },
        },
      ],
    });
  });

  it('rejects a value that is not a time', async () => {
    expect(await sendRequest('PUT', '/clock', { now: 'noon' })).toMatchObject({ status: 400 });
  });
});

describe('route GET /mail', () => {
  it('lists the messages sent over SMTP, oldest first', async () => {
    const mailer = createSmtpMailer(stack.settings);
    const to = 'recipient@example.com';
    await mailer.send({ to, subject: 'First', text: 'One' });
    await mailer.send({ to, subject: 'Second', text: 'Two' });

    const { body: messages } = await sendRequest('GET', '/mail');

    expect(messages.filter(message => message.to === to)).toMatchObject([
      {
        subject: 'First',
        text: expect.stringContaining('One'),
      },
      {
        subject: 'Second',
        text: expect.stringContaining('Two'),
      },
    ]);
  });
});

describe('request validation', () => {
  it('rejects a request from a page of another origin', async () => {
    const response = await fetch(`${devConsole.url}/hubs`, {
      method: 'POST',
      headers: { origin: 'https://example.com' },
    });

    expect(response.status).toBe(403);
  });

  it('rejects a body that is not JSON', async () => {
    const response = await fetch(`${devConsole.url}/clock`, { method: 'PUT', body: '{' });

    expect(response.status).toBe(400);
  });
});
