import { setUpHome } from '@porchlight/dev/homes';
import { startStack } from '@porchlight/dev/stack';
// Every kind of vendor message that the server handles, with each of its own fields replaced by each invalid value.
// The envelopes that the kinds share are in ../fuzz-protocols.test.ts.
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { ACTIONS } from '../../src/features/links/ifttt/actions';
import { TRIGGERS } from '../../src/features/links/ifttt/triggers';
import { setUpHomeWithReferences } from '../support/home-with-references';
import { listInvalidValues, listMutations } from '../support/invalid-values';

const stack = await startStack();
afterAll(() => stack.close());

const { alexa, google, ifttt } = stack.vendors;
const { owner, devices: { Lamp, Door }, scene } = await setUpHomeWithReferences(stack);
const [alexaAccount, googleAccount, iftttAccount] = await Promise.all([alexa, google, ifttt].map(vendor => linkAccount(vendor, owner)));
const invalidValues = listInvalidValues([Lamp.id, Door.id, scene.id]);

/** `sendMessage` resolves with `accepted`, `refused` or `serverError`. The unchanged `template` shows that the mutations reach the handler. */
async function expectNoServerError(template, sendMessage) {
  for (const mutation of listMutations(template, invalidValues))
    expect(await sendMessage(mutation), JSON.stringify(mutation)).not.toBe('serverError');
  expect(await sendMessage(template)).toBe('accepted');
}

function classifyStatus(status) {
  if (status >= 500)
    return 'serverError';
  return status === 200
    ? 'accepted'
    : 'refused';
}

async function sendJson(method, path, { account, body }) {
  const response = await fetch(stack.url + path, {
    method,
    headers: { 'authorization': `Bearer ${account.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return {
    outcome: classifyStatus(response.status),
    text: await response.text(),
  };
}

describe('an Alexa directive', () => {
  async function sendDirective(qualifiedName, options) {
    const { event } = await alexa.sendDirective(alexaAccount, qualifiedName, options);
    if (event.header.name !== 'ErrorResponse')
      return 'accepted';
    return event.payload.type === 'INTERNAL_ERROR'
      ? 'serverError'
      : 'refused';
  }

  // A colour temperature step needs a lamp that shows white.
  beforeEach(() => owner.command({ deviceId: Lamp.id, cluster: 'ct', value: 3000 }));

  const endpointId = Lamp.id;
  it.each(Object.entries({
    'Alexa.Authorization.AcceptGrant': {
      payload: {
        grant: {
          code: alexa.gateway.getGrantCode(alexaAccount),
        },
      },
    },
    'Alexa.Discovery.Discover': { payload: {} },
    'Alexa.ReportState': { endpointId },
    'Alexa.SceneController.Activate': { endpointId: scene.id },
    'Alexa.PowerController.TurnOn': { endpointId },
    'Alexa.PowerController.TurnOff': { endpointId },
    'Alexa.BrightnessController.SetBrightness': {
      endpointId,
      payload: { brightness: 40 },
    },
    'Alexa.BrightnessController.AdjustBrightness': {
      endpointId,
      payload: { brightnessDelta: 10 },
    },
    'Alexa.ColorController.SetColor': {
      endpointId,
      payload: {
        color: { hue: 120, saturation: 0.5 },
      },
    },
    'Alexa.ColorTemperatureController.SetColorTemperature': {
      endpointId,
      payload: { colorTemperatureInKelvin: 2700 },
    },
    'Alexa.ColorTemperatureController.IncreaseColorTemperature': { endpointId },
    'Alexa.ColorTemperatureController.DecreaseColorTemperature': { endpointId },
  }))('%s causes no server error', (qualifiedName, template) => expectNoServerError(template, options => sendDirective(qualifiedName, options)));

  it('that deactivates a scene is refused for any endpoint', async () => {
    for (const endpointId of invalidValues)
      expect(await sendDirective('Alexa.SceneController.Deactivate', { endpointId })).toBe('refused');
  });
});

describe('a Google intent', () => {
  async function sendInput(input, account = googleAccount) {
    const { outcome, text } = await sendJson('POST', '/google/fulfillment', {
      account,
      body: {
        requestId: '1',
        inputs: [input],
      },
    });
    if (text.includes('transientError'))
      return 'serverError';
    return text.includes('errorCode')
      ? 'refused'
      : outcome;
  }

  it.each([
    {
      command: 'OnOff',
      params: { on: true },
    },
    {
      command: 'BrightnessAbsolute',
      params: { brightness: 40 },
    },
    {
      command: 'BrightnessRelative',
      params: { brightnessRelativePercent: 10 },
    },
    {
      command: 'BrightnessRelative',
      params: { brightnessRelativeWeight: 1 },
    },
    {
      command: 'ColorAbsolute',
      params: {
        color: { temperature: 2700 },
      },
    },
    {
      command: 'ColorAbsolute',
      params: {
        color: {
          spectrumHSV: { hue: 120, saturation: 0.5 },
        },
      },
    },
    {
      command: 'ActivateScene',
      params: { deactivate: false },
      id: scene.id,
    },
  ])('to execute $command with $params causes no server error', ({ command, params, id = Lamp.id }) => expectNoServerError({ id, params }, mutation => sendInput({
    intent: 'action.devices.EXECUTE',
    payload: {
      commands: [
        {
          devices: [
            { id: mutation.id },
          ],
          execution: [
            { command: `action.devices.commands.${command}`, params: mutation.params },
          ],
        },
      ],
    },
  })));

  it.each([
    { intent: 'action.devices.SYNC' },
    {
      intent: 'action.devices.QUERY',
      payload: {
        devices: [
          { id: Lamp.id },
        ],
      },
    },
  ])('$intent causes no server error', template => expectNoServerError(template, sendInput));

  it('to disconnect causes no server error', async () => {
    const account = await linkAccount(google, (await setUpHome(stack)).owner);
    await expectNoServerError({ intent: 'action.devices.DISCONNECT' }, input => sendInput(input, account));
  });
});

describe('an IFTTT request', () => {
  const TRIGGER_FIELDS = {
    motion_detected: { sensor: 'any' },
    sensor_opened: { sensor: Door.id },
    sensor_closed: { sensor: Door.id },
    alert_raised: {},
  };
  const ACTION_FIELDS = {
    turn_on: { device: Lamp.id },
    turn_off: { device: Lamp.id },
    set_brightness: { device: Lamp.id, brightness: '40' },
    activate_scene: { scene: scene.id },
    set_mode: { mode: 'away' },
  };

  async function sendRequest(method, segments, body = {}) {
    const path = segments.map(segment => encodeURIComponent(String(segment).toWellFormed())).join('/');
    return (await sendJson(method, `/ifttt/v1/${path}`, { account: iftttAccount, body })).outcome;
  }

  it.each([
    ...TRIGGERS.keys(),
  ])('that polls %s causes no server error', slug =>
    expectNoServerError({ triggerFields: TRIGGER_FIELDS[slug], limit: 5 }, body => sendRequest('POST', ['triggers', slug], body)));

  it.each([
    ...ACTIONS.keys(),
  ])('that runs %s causes no server error', slug =>
    expectNoServerError({ actionFields: ACTION_FIELDS[slug] }, body => sendRequest('POST', ['actions', slug], body)));

  it.each([
    [
      'triggers',
      { slug: 'sensor_opened', field: 'sensor' },
    ],
    [
      'actions',
      { slug: 'turn_on', field: 'device' },
    ],
  ])('for the field options of %s causes no server error', (kind, template) =>
    expectNoServerError(template, ({ slug, field }) => sendRequest('POST', [kind, slug, 'fields', field, 'options'])));

  it('that deletes a trigger identity causes no server error', () =>
    expectNoServerError({ slug: 'sensor_opened', identity: 'identity' }, ({ slug, identity }) => sendRequest('DELETE', [
      'triggers',
      slug,
      'trigger_identity',
      identity,
    ])));
});
