import { accountRoutes } from '@porchlight/contract/accounts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/features/accounts/tables';
import { pushTokens } from '../../src/features/alerts/tables';
import { startSuiteStack } from '../support/suite-stack';
import { listAlertHeadings, setUpMonitoredHome } from './support';

const stack = await startSuiteStack();

describe('alert settings', () => {
  it('default to every option on, and to away-only for each sensor', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Door: 'contact', Lamp: 'light' },
    });

    expect(await owner.call(alertRoutes.readSettings)).toEqual({
      email: true,
      hubOffline: true,
      silentSensor: true,
      lowBattery: true,
      notifyPrefs: [
        {
          userId: owner.user.id,
          deviceId: devices.Door.id,
          enabled: true,
          awayOnly: true,
        },
      ],
    });
  });

  it('keep the fields that a change omits', async () => {
    const { owner, devices } = await setUpHome(stack, {
      devices: { Door: 'contact' },
    });

    for (const body of [
      { email: false },
      { lowBattery: false },
      {},
    ])
      await owner.call(alertRoutes.changeSettings, { body });
    for (const body of [
      { awayOnly: false },
      { enabled: false },
      {},
    ]) {
      await owner.call(alertRoutes.changeNotifyPref, {
        params: { id: devices.Door.id },
        body,
      });
    }

    expect(await owner.call(alertRoutes.readSettings)).toMatchObject({
      email: false,
      lowBattery: false,
      hubOffline: true,
      notifyPrefs: [
        { enabled: false, awayOnly: false },
      ],
    });
  });

  it('reject a sensor of another home', async () => {
    const [{ owner }, { devices }] = await Promise.all([
      setUpHome(stack),
      setUpMonitoredHome(stack),
    ]);

    await expect(owner.call(alertRoutes.changeNotifyPref, {
      params: { id: devices.Door.id },
      body: { enabled: true },
    })).rejects.toMatchObject({ status: 404 });
  });
});

describe('a test alert', () => {
  it('reaches only the caller, by socket and by mail', async () => {
    const home = await setUpMonitoredHome(stack);
    const member = await addMember(stack, home.owner);
    const listener = await member.listen();

    expect(await member.call(alertRoutes.sendTest)).toEqual({ emailed: true });

    expect(await listener.waitFor('event:new')).toMatchObject({ topic: 'test', alert: true });
    expect(await listAlertHeadings(stack, member)).toEqual(['Test alert sent']);
    expect(await listAlertHeadings(stack, home.owner)).toEqual([]);
  });

  it('reports that an unconfirmed address got no mail', async () => {
    const { owner } = await setUpHome(stack);

    expect(await owner.call(alertRoutes.sendTest)).toEqual({ emailed: false });
  });
});

describe('a push token', () => {
  function listTokenUsers(token) {
    return stack.db.select({ userId: sessions.userId }).from(pushTokens).innerJoin(sessions, eq(sessions.id, pushTokens.sessionId)).where(eq(pushTokens.token, token));
  }

  it('belongs to the last user who registered it', async () => {
    const people = [await signUp(stack), await signUp(stack)];

    for (const person of people) {
      await person.call(alertRoutes.registerPushToken, {
        body: { token: 'shared-tablet', platform: 'android' },
      });
    }

    expect(await listTokenUsers('shared-tablet')).toEqual([
      { userId: people[1].user.id },
    ]);
  });

  it('is deleted on sign-out', async () => {
    const person = await signUp(stack);
    await person.call(alertRoutes.registerPushToken, {
      body: { token: 'own-phone', platform: 'ios' },
    });

    await person.call(accountRoutes.signOut);

    expect(await listTokenUsers('own-phone')).toEqual([]);
  });
});
