import { alertRoutes } from '@porchlight/contract/alerts';
import { deviceRoutes } from '@porchlight/contract/devices';
import { homeRoutes } from '@porchlight/contract/homes';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { startMailbox } from '@porchlight/dev/mailbox';
import { addMember } from '@porchlight/dev/members';
import { startStack } from '@porchlight/dev/stack';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { listAlertHeadings, listAlertMail, setUpMonitoredHome } from './support';

const stack = await startSuiteStack();

function setNotifyPref(person, device, body) {
  return person.call(alertRoutes.changeNotifyPref, {
    params: { id: device.id },
    body,
  });
}

describe('who is alerted', () => {
  it.each([
    {
      pref: {},
      mode: 'away',
      expected: ['Door opened'],
    },
    { pref: {}, mode: 'home', expected: [] },
    {
      pref: { awayOnly: false },
      mode: 'home',
      expected: ['Door opened'],
    },
    {
      pref: { enabled: false, awayOnly: false },
      mode: 'away',
      expected: [],
    },
  ])('mails $expected with NotifyPref $pref in $mode mode', async ({ pref, mode, expected }) => {
    const home = await setUpMonitoredHome(stack);
    await setNotifyPref(home.owner, home.devices.Door, pref);
    await home.setMode(mode);

    await home.openAndCloseDoor();

    expect(await listAlertHeadings(stack, home.owner)).toEqual(expected);
  });

  it('flags event:new only for the users whose NotifyPref applies', async () => {
    const home = await setUpMonitoredHome(stack);
    const member = await addMember(stack, home.owner);
    await setNotifyPref(home.owner, home.devices.Hall, { enabled: false });
    await home.setMode('away');
    const listeners = await Promise.all([
      home.owner.listen(),
      member.listen(),
    ]);

    await home.report('Hall', { attr: 'motion', value: true });

    const events = await Promise.all(listeners.map(listener => listener.waitFor('event:new', event => event.topic === 'motion')));
    expect(events.map(event => event.alert)).toEqual([undefined, true]);
  });

  it('does not mail a removed member', async () => {
    const home = await setUpMonitoredHome(stack);
    const member = await addMember(stack, home.owner);
    await setNotifyPref(member, home.devices.Door, { awayOnly: false });
    await home.owner.call(memberRoutes.remove, {
      params: { id: member.membershipId },
    });

    await home.openAndCloseDoor();

    expect(await listAlertMail(stack, member)).toEqual([]);
  });

  it('does not alert on a battery report that follows motion', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.setMode('away');
    await home.report('Hall', { attr: 'motion', value: true });

    await stack.setClock(stack.clock.now() + 55 * MINUTE);
    await home.report('Hall', { attr: 'battery', value: 80 });

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Hall detected motion']);
  });
});

describe('repeat suppression', () => {
  it('lasts 60 s from the last alert, not from the last suppressed event', async () => {
    const home = await setUpMonitoredHome(stack);
    await setNotifyPref(home.owner, home.devices.Door, { awayOnly: false });
    const listener = await home.owner.listen();
    const start = stack.clock.now() - 5 * MINUTE;

    for (const offset of [0, 30_000, 59_999, 60_000, 119_999])
      await home.openAndCloseDoor(start + offset);

    await expect
      .poll(() => listener.all('event:new').filter(event => event.topic === 'open').map(event => Boolean(event.alert)))
      .toEqual([true, false, false, true, false]);
  });

  it('applies to each sensor separately', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.setMode('away');

    await home.openAndCloseDoor();
    await home.report('Hall', { attr: 'motion', value: true });

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Door opened', 'Hall detected motion']);
  });

  it('is not started by an event that alerted nobody', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.openAndCloseDoor();
    await home.setMode('away');

    await home.openAndCloseDoor();

    expect(await listAlertHeadings(stack, home.owner)).toEqual(['Door opened']);
  });
});

describe('reports delayed by an outage', () => {
  it('alert with the local time of the event, even though the mode is Home again', async () => {
    await stack.setClock('2030-07-01T05:00:00Z');
    const home = await setUpMonitoredHome(stack);
    await home.setMode('away');
    await home.hub.setFaults({ offline: true });
    await stack.setClock('2030-07-01T05:01:00Z');
    await home.openAndCloseDoor();
    await stack.setClock('2030-07-01T05:04:00Z');
    await home.setMode('home');

    await home.hub.setFaults({});

    expect(await listAlertMail(stack, home.owner)).toMatchObject([
      {
        text: expect.stringMatching(/Door opened on 1 July at 07:01 CEST\.\s+This message is late/),
      },
    ]);
  });

  it('do not alert for an event from before the switch to Away', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.hub.setFaults({ offline: true });
    await home.openAndCloseDoor(stack.clock.now() - SECOND);
    await home.setMode('away');

    await home.hub.setFaults({});

    expect(await listAlertMail(stack, home.owner)).toEqual([]);
  });

  it('are mailed together, without their repeats', async () => {
    const home = await setUpMonitoredHome(stack);
    await setNotifyPref(home.owner, home.devices.Door, { awayOnly: false });
    await home.hub.setFaults({ offline: true });
    const start = stack.clock.now() - HOUR;
    for (let index = 0; index < 50; index++)
      await home.openAndCloseDoor(start + index * 30 * SECOND);

    await home.hub.setFaults({});

    expect(await listAlertMail(stack, home.owner)).toMatchObject([
      {
        subject: '25 alerts – Test home',
        text: expect.stringContaining('Activity lists 5 more.'),
      },
    ]);
  });
});

describe('alert mail', () => {
  it('is not sent to an unconfirmed address', async () => {
    const { owner, hub, devices } = await setUpHome(stack, {
      devices: { Door: 'contact' },
    });
    await owner.call(homeRoutes.change, {
      body: { mode: 'away' },
    });

    await hub.replay([
      { ieee: devices.Door.zigbeeIeee, attr: 'contactOpen', value: true },
    ]);

    expect(await listAlertMail(stack, owner)).toEqual([]);
  });

  it('is not sent to a user who has turned it off', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.owner.call(alertRoutes.changeSettings, {
      body: { email: false },
    });
    await home.setMode('away');

    await home.openAndCloseDoor();

    expect(await listAlertMail(stack, home.owner)).toEqual([]);
  });

  it('escapes a device name in its HTML part', async () => {
    const home = await setUpMonitoredHome(stack);
    await home.owner.call(deviceRoutes.change, {
      params: { id: home.devices.Door.id },
      body: { name: '<b>Door</b>' },
    });
    await home.setMode('away');

    await home.openAndCloseDoor();

    const [mail] = await listAlertMail(stack, home.owner);
    expect(mail.html).toContain('&lt;b&gt;Door&lt;/b&gt; opened');
    expect(mail.html).not.toContain('<b>');
  });

  it('arrives once when the SMTP server was down at the time, also across a server restart', async () => {
    const ownStack = await startStack();
    onTestFinished(() => ownStack.close());
    const home = await setUpMonitoredHome(ownStack);
    await home.setMode('away');
    await listAlertMail(ownStack, home.owner);
    await ownStack.mailbox.close();
    await home.openAndCloseDoor();
    await expect.poll(() => ownStack.db.$count(sql`graphile_worker.jobs`, sql`last_error is not null`)).toBe(1);

    await ownStack.stopServer();
    const mailbox = await startMailbox({
      port: Number(new URL(ownStack.mailbox.url).port),
    });
    onTestFinished(() => mailbox.close());
    await ownStack.startServer();

    expect(await listAlertMail(ownStack, home.owner, mailbox)).toMatchObject([
      { subject: 'Door opened – Test home' },
    ]);
  });
});
