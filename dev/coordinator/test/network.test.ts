import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createHouse } from '../../house/house';
import { startCoordinator } from '../coordinator';
import { createHost } from './host';

// Each test carries on from the last: zigbee-herdsman rests for seconds whenever it forms or restores a network.
describe.each([16, 2])('a stick with %i slots', (slots) => {
  const house = createHouse();
  const plug = house.add('ikeaOutlet');
  let host, options, stick;

  async function expectPlugToWork() {
    const state = plug.state.on ? 'OFF' : 'ON';
    host.heard.length = 0;
    await host.set(plug, { state });
    await expect.poll(() => host.heardFrom(plug)).toContainEqual({ state });
  }

  async function loseStick(how) {
    const lost = new Promise(resolve => host.controller.once('adapterDisconnected', resolve));
    how();
    await lost;
    await host.controller.stop();
  }

  beforeAll(async () => {
    host = createHost();
    options = {
      house,
      slots,
      latencyMs: 1,
      deadNodes: 'unacknowledged',
      memoryFile: join(host.folder, 'stick.json'),
    };
    stick = await startCoordinator(options);
  });

  afterAll(async () => {
    await loseStick(stick.close);
    await host.close();
    house.close();
  });

  it('forms a network, and lists what has joined in its backup', async () => {
    expect(await host.start(stick.path)).toBe('reset');
    expect(await host.controller.getNetworkParameters()).toMatchObject({ panID: 0x4A21, extendedPanID: '0x0807060504030201', channel: 15 });
    expect((await host.controller.getCoordinatorVersion()).type).toBe(slots === 16
      ? 'ZStack3x0'
      : 'ZStack30x');
    await host.controller.permitJoin(60);
    await expect.poll(() => host.configured.get(plug.ieee)).toBe(true);
    await host.controller.backup();
    expect(JSON.parse(readFileSync(join(host.folder, 'backup.json'), 'utf8')).devices).toMatchObject([
      { ieee_address: plug.ieee },
    ]);
  });

  it('resumes after it was unplugged', async () => {
    await loseStick(stick.unplug);
    stick.plugIn();
    expect(await host.start(stick.path)).toBe('resumed');
    await expectPlugToWork();
  });

  it('is restored from the backup onto a blank stick', async () => {
    await loseStick(stick.swapForBlank);
    expect(await host.start(stick.path)).toBe('restored');
    await expectPlugToWork();
  });

  it('resumes from its memory file, with the bindings in place', async () => {
    await host.controller.stop();
    await stick.close();
    stick = await startCoordinator(options);
    expect(await host.start(stick.path)).toBe('resumed');
    await expectPlugToWork();
  });

  it('says that a dead neighbour did not acknowledge', async () => {
    plug.setPower(false);
    await expect(host.endpointOf(plug).command('genOnOff', 'on', {}, { disableRecovery: true })).rejects.toThrow('MAC_NO_ACK');
  });
});
