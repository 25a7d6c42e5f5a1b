import { randomUUID } from 'node:crypto';
import { listen } from '@porchlight/dev/client/listener';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createJoinedEntry, setUpClientHome } from '../../../bench/support/hub-client';
import { createInvalidValueArbitrary, createMutationArbitrary } from './support/invalid-values';
import { createReportEntry } from './support/records';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();
const FUZZ_OPTIONS = { seed: 1, unbiased: true, endOnFailure: true };

function createValidEntries(device) {
  const address = { ieee: device.zigbeeIeee, endpoint: device.endpoint };
  const ts = new Date().toISOString();
  const firing = {
    type: 'firing',
    action: 'on',
    sceneId: null,
    targets: [address],
    failed: [],
    ts,
  };
  return [
    createReportEntry(device, {
      attr: 'on',
      value: true,
      source: 'remote',
      remote: address,
    }),
    createReportEntry(device, { attr: 'motion', value: true }),
    createReportEntry(device, { attr: 'watts', value: 1 }),
    createReportEntry(device, { attr: 'press', value: 'on' }),
    createReportEntry(device, { attr: 'offAt', value: ts }),
    createJoinedEntry('light'),
    { type: 'removed', ieee: address.ieee },
    {
      type: 'outcome',
      cmdId: randomUUID(),
      error: 'error',
      failed: [address],
      ts,
    },
    {
      type: 'energy',
      ...address,
      hourStart: ts,
      kwh: 1,
    },
    {
      ...firing,
      cause: {
        type: 'timer',
        id: randomUUID(),
        kind: 'clock',
        time: '07:00',
        offsetMin: 0,
      },
    },
    {
      ...firing,
      cause: {
        type: 'rule',
        id: randomUUID(),
        event: 'noMotion',
        noMotionMin: 5,
        sensor: address,
      },
    },
  ];
}

/** The server closes the connection of a hub whose message it failed to store, which rejects the pending acknowledgement. */
async function expectHomeStillWorks({ owner, hub, devices }) {
  await hub.sendEntries([
    createReportEntry(devices[0], { attr: 'on', value: true }),
  ]);
  expect((await owner.snapshot()).hub.online).toBe(true);
}

it('acknowledges every batch of mutated outbox entries', async () => {
  const home = await setUpClientHome(stack.url, ['outlet']);
  const invalidValue = createInvalidValueArbitrary([home.devices[0].id]);
  const mutatedEntry = fc.oneof(...createValidEntries(home.devices[0]).map(entry => createMutationArbitrary(entry, invalidValue)));
  await fc.assert(fc.asyncProperty(fc.array(mutatedEntry, { minLength: 40, maxLength: 40 }), async (entries) => {
    await home.hub.sendEntries(entries);
    await expectHomeStillWorks(home);
  }), { ...FUZZ_OPTIONS, numRuns: 150 });
});

it.each([
  [
    'heartbeat',
    () => ({ radioReady: true, configHash: null }),
  ],
  [
    'outbox',
    device => ({
      runId: randomUUID(),
      items: [
        {
          seq: 1,
          entry: createReportEntry(device, { attr: 'on', value: true }),
        },
      ],
    }),
  ],
  [
    'live',
    device => [
      createReportEntry(device, { attr: 'watts', value: 1 }),
    ],
  ],
  [
    'pairing:news',
    device => ({ ieee: device.zigbeeIeee, status: 'joining', product: 'Bulb' }),
  ],
  [
    'unknown',
    () => ({}),
  ],
])('keeps working after mutated %s messages from a hub', async (name, createMessage) => {
  const home = await setUpClientHome(stack.url, ['outlet']);
  const invalidValue = createInvalidValueArbitrary([home.devices[0].id]);
  await fc.assert(fc.asyncProperty(createMutationArbitrary(createMessage(home.devices[0]), invalidValue), invalidValue, async (message, extraArgument) => {
    home.hub.socket.emit(name, message, extraArgument);
    await expectHomeStillWorks(home);
  }), { ...FUZZ_OPTIONS, numRuns: 80 });
});

it('admits or refuses a mutated app handshake without a server error', async () => {
  const { owner, devices } = await setUpClientHome(stack.url, ['outlet']);
  const handshake = createMutationArbitrary({ token: owner.token, homeId: devices[0].homeId }, createInvalidValueArbitrary([devices[0].id]));
  const isPlainObject = value => value?.constructor === Object;
  await fc.assert(fc.asyncProperty(handshake.filter(isPlainObject), async (auth) => {
    const errorCode = await listen(stack.url, auth).then(listener => listener.close(), error => error.data.code);
    expect([undefined, 'unauthorized', 'not_a_member']).toContain(errorCode);
  }), { ...FUZZ_OPTIONS, numRuns: 80 });
});

it('disconnects an app that sends a message', async () => {
  const { owner } = await setUpClientHome(stack.url, ['outlet']);
  const { socket } = await owner.listen();
  socket.emit('report', {});
  await expect.poll(() => socket.connected).toBe(false);
});
