import { alertRoutes } from '@porchlight/contract/alerts';
import { eventRoutes } from '@porchlight/contract/events';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { createHouse } from '@porchlight/dev/house/house';
import { createVirtualRadio } from '@porchlight/dev/house/virtual-radio';
import { addMember } from '@porchlight/dev/members';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { listAlertHeadings, setUpMonitoredHome } from './support';

const stack = await startSuiteStack();

function stepClock(duration) {
  return stack.setClock(stack.clock.now() + duration);
}

async function listHubTopics({ owner }) {
  const { events } = await owner.call(eventRoutes.list, {
    query: { kind: 'hub' },
  });
  return events.filter(event => event.deviceId === null).map(event => event.topic).reverse();
}

/** Resolves once the periodic check has recorded the new home's outage, and so has also examined every other hub. */
async function setUpHomeInOutage() {
  const home = await setUpMonitoredHome(stack);
  await home.hub.setFaults({ offline: true });
  await stepClock(5 * MINUTE);
  await expect.poll(() => listHubTopics(home)).toEqual(['offline']);
  return home;
}

describe('an offline hub', () => {
  it('alerts its owner once, however long the outage lasts', async () => {
    const home = await setUpHomeInOutage();

    await stepClock(HOUR);
    await setUpHomeInOutage();

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Hub went offline']);
  });

  it('does not alert within 5 min', async () => {
    const [earlierHome, laterHome] = [await setUpMonitoredHome(stack), await setUpMonitoredHome(stack)];
    await earlierHome.hub.setFaults({ offline: true });
    await stepClock(MINUTE);
    await laterHome.openAndCloseDoor();
    await laterHome.hub.setFaults({ offline: true });

    await stepClock(4 * MINUTE);

    await expect.poll(() => listHubTopics(earlierHome)).toEqual(['offline']);
    expect(await listHubTopics(laterHome)).toEqual([]);
  });

  it('alerts again for a second outage', async () => {
    const home = await setUpMonitoredHome(stack);
    const expectedTopics = ['offline', 'online', 'offline'];

    for (const [index, topic] of expectedTopics.entries()) {
      await home.hub.setFaults({ offline: topic === 'offline' });
      await stepClock(6 * MINUTE);
      await expect.poll(() => listHubTopics(home)).toEqual(expectedTopics.slice(0, index + 1));
    }

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Hub went offline', 'Hub went offline']);
  });

  it('gets time to reconnect after the server itself was down', async () => {
    const quickHome = await setUpHomeInOutage();
    const slowHome = await setUpMonitoredHome(stack);
    await slowHome.hub.setFaults({ offline: true });
    await stack.stopServer();
    await stepClock(HOUR);
    await stack.startServer();

    await quickHome.hub.setFaults({});
    await stepClock(30 * SECOND);
    await expect.poll(() => listHubTopics(quickHome)).toEqual(['offline', 'online']);
    await slowHome.hub.setFaults({});

    expect(await listHubTopics(slowHome)).toEqual([]);
  });
});

describe('a hub whose coordinator is unplugged', () => {
  async function setUpUnpluggedHome() {
    const house = createHouse(stack.clock);
    const radio = createVirtualRadio(house);
    const hub = await stack.startHub({ house, radio });
    const home = await setUpMonitoredHome(stack, { hub });
    async function setPlugged(radioReady) {
      radio.setPlugged(radioReady);
      await expect.poll(home.owner.snapshot).toMatchObject({
        hub: { radioReady },
      });
    }
    await setPlugged(false);
    return { ...home, setPlugged };
  }

  it('alerts its owner once, although its heartbeats continue', async () => {
    const home = await setUpUnpluggedHome();

    await setUpHomeInOutage();
    await setUpHomeInOutage();

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Hub lost its Zigbee stick']);
  });

  it('does not alert within 5 min', async () => {
    const earlierHome = await setUpUnpluggedHome();
    await stepClock(2 * MINUTE);
    const laterHome = await setUpUnpluggedHome();

    await stepClock(3 * MINUTE);

    await expect.poll(() => listHubTopics(earlierHome)).toEqual(['offline']);
    expect(await listHubTopics(laterHome)).toEqual([]);
  });

  it('records the recovery when it is plugged in again', async () => {
    const home = await setUpUnpluggedHome();
    await stepClock(5 * MINUTE);
    await expect.poll(() => listHubTopics(home)).toEqual(['offline']);

    await home.setPlugged(true);
    await stepClock(MINUTE);

    await expect.poll(() => listHubTopics(home)).toEqual(['offline', 'online']);
  });
});

describe('device faults', () => {
  it('alerts once for a battery sensor that has been silent for 25 h', async () => {
    const home = await setUpMonitoredHome(stack);
    home.devices.Door.virtual.setPower(false);

    await stepClock(26 * HOUR);
    await stepClock(26 * HOUR);

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Door went offline']);
  });

  it('does not alert for a light that goes offline', async () => {
    const home = await setUpMonitoredHome(stack);
    const listener = await home.owner.listen();

    await home.report('Lamp', { attr: 'online', value: false });

    expect(await listener.waitFor('event:new', event => event.topic === 'offline')).not.toHaveProperty('alert');
  });

  it('alerts once for a battery that fluctuates around the threshold', async () => {
    const home = await setUpMonitoredHome(stack);

    for (const value of [16, 15, 18, 12])
      await home.report('Door', { attr: 'battery', value });

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Door has a low battery (15 %)']);
  });

  it('does not alert members', async () => {
    const home = await setUpMonitoredHome(stack);
    const member = await addMember(stack, home.owner);

    await home.report('Door', { attr: 'battery', value: 5 });

    expect(await listAlertHeadings(stack, member)).toEqual([]);
  });

  it('skips only the kind of fault that the owner has turned off', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.owner.call(alertRoutes.changeSettings, {
      body: { lowBattery: false },
    });

    await home.report('Door', { attr: 'battery', value: 5 });
    await home.report('Door', { attr: 'online', value: false });

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Door went offline']);
  });
});
