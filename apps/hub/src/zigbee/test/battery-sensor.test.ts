// Days of check-ins through the real server, hub and zigbee-herdsman, on the emulated coordinator.
import { eventRoutes } from '@porchlight/contract/events';
import { HOUR, MINUTE } from '@porchlight/contract/limits';
import { pairDevices, setUpHome } from '@porchlight/dev/homes';
import { confirmEmail } from '@porchlight/dev/mail-codes';
import { startStack } from '@porchlight/dev/stack';
import { until } from '@porchlight/dev/until';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listAlertHeadings } from '../../../../server/test/history/support';
import { createRadioFixture } from './fixture';

const CHECK_IN_INTERVAL = 55 * MINUTE;

let stack, fixture, home, devices;

/** Frames arrive in order, so the plug's answer to a ping shows that the hub has handled every earlier check-in. */
async function waitUntilFramesHandled() {
  await fixture.waitUntilIdle(devices.Plug.virtual);
  await home.hub.settled();
}

/** Does not use `stack.setClock`, which marks every device as heard without a frame. */
async function advanceByCheckIns(duration) {
  for (let elapsed = 0; elapsed < duration; elapsed += CHECK_IN_INTERVAL) {
    stack.clock.set(stack.clock.now() + CHECK_IN_INTERVAL);
    await waitUntilFramesHandled();
  }
}

async function listOfflineEvents({ id }) {
  const { events } = await home.owner.call(eventRoutes.list, {
    query: { deviceId: id },
  });
  return events.filter(({ topic }) => topic === 'offline');
}

beforeAll(async () => {
  stack = await startStack();
  fixture = await createRadioFixture({ clock: stack.clock });
  home = await setUpHome(stack, { hub: await stack.startHub({ house: fixture.house, radio: fixture.radio }) });
  await confirmEmail(stack, home.owner);
  await until('the radio to be ready', async () => (await home.owner.snapshot()).hub.radioReady);
  devices = await pairDevices(home, { Plug: 'ikeaOutlet', Door: 'contact', Hall: 'pulsingMotion' });
  await fixture.radio.permitJoin(0);
  await waitUntilFramesHandled();
});

afterAll(async () => {
  await stack.close();
  await fixture.close();
});

describe.each([
  ['Poll Control check-ins', 'Door'],
  ['vendor-specific reports', 'Hall'],
])('a battery sensor that sends %s every 55 min', (_, name) => {
  it('is never offline in 48 h', async () => {
    await advanceByCheckIns(48 * HOUR);
    expect(await listOfflineEvents(devices[name])).toEqual([]);
  });

  it('goes offline with one alert after it stops', async () => {
    devices[name].virtual.setPower(false);
    await advanceByCheckIns(30 * HOUR);
    await expect.poll(() => listOfflineEvents(devices[name])).toHaveLength(1);
    const headings = await listAlertHeadings(stack, home.owner);
    expect(headings.filter(heading => heading.startsWith(name))).toEqual([`${name} went offline`]);
  });
});
