import { timerRoutes } from '@porchlight/contract/automations';
import { DAY } from '@porchlight/contract/limits';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { setUpHome } from '../homes';
import { startStack } from '../stack';

let stack;

beforeAll(async () => {
  stack = await startStack();
});

afterEach(async () => {
  await Promise.all([
    ...stack.hubs.values(),
  ].map(stack.stopHub));
  await stack.setClock(Date.now());
});

afterAll(() => stack.close());

describe('setUpHome', () => {
  it('claims a hub and pairs the named devices', async () => {
    const { owner, hub } = await setUpHome(stack, {
      devices: { Lamp: 'light', Door: 'contact' },
    });

    const snapshot = await owner.snapshot();
    expect(snapshot.hub).toMatchObject({ id: hub.id, online: true });
    expect(Object.fromEntries(snapshot.devices.map(device => [device.name, device.type]))).toEqual({ Lamp: 'light', Door: 'contact' });
  });

  it('connects each device record to its virtual device', async () => {
    const { owner, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    await owner.command({ deviceId: Lamp.id, cluster: 'level', value: 80 });

    expect(Lamp.virtual.state).toMatchObject({ on: true, level: 80 });
  });
});

describe('setClock', () => {
  it.each([1, 400, -1, -400])('keeps the hub, its devices and the session usable after a step of %i days', async (dayCount) => {
    const { owner, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light', Door: 'contact' },
    });
    const listener = await owner.listen();

    await stack.setClock(stack.clock.now() + dayCount * DAY);

    expect(await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true })).toMatchObject({ status: 'done' });
    expect(listener.all('hub:status').filter(status => !status.online)).toEqual([]);
    expect(listener.all('report').filter(report => report.attr === 'online' && !report.value)).toEqual([]);
    listener.close();
  });

  it('fires a timer that is due at the new time', async () => {
    const { owner, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    const { nextRun } = await owner.call(timerRoutes.create, {
      body: {
        time: '07:00',
        action: 'on',
        targets: [Lamp.id],
      },
    });

    await stack.setClock(nextRun);

    await expect.poll(() => Lamp.virtual.state.on).toBe(true);
  });
});

describe('restarts', () => {
  it('delivers a report that the hub queued while the server was stopped', async () => {
    const { owner, devices: { Door } } = await setUpHome(stack, {
      devices: { Door: 'contact' },
    });

    await stack.stopServer();
    Door.virtual.set({ contactOpen: true });
    await stack.startServer();

    expect(await owner.snapshot()).toMatchObject({
      hub: { online: true },
      devices: [
        {
          state: { contactOpen: true },
        },
      ],
    });
  });

  it('accepts commands after the hub has restarted', async () => {
    const { owner, hub, devices: { Lamp } } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });

    await hub.restart();

    expect(await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true })).toMatchObject({ status: 'done' });
  });
});
