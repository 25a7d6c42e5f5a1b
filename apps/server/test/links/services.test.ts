// Behaviour that is the same for all three services.
import { accountRoutes } from '@porchlight/contract/accounts';
import { deviceRoutes } from '@porchlight/contract/devices';
import { eventRoutes } from '@porchlight/contract/events';
import { DAY, SECOND } from '@porchlight/contract/limits';
import { SERVICE_NAMES } from '@porchlight/contract/links';
import { memberRoutes } from '@porchlight/contract/members';
import { pairDevices, setUpHome } from '@porchlight/dev/homes';
import { addMember } from '@porchlight/dev/members';
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { changeDevice, createScene, dumpDatabase, getLinkStatus, isTokenAccepted, SERVICES, setUpLinkedHome, unlinkService } from './support';

const stack = await startSuiteStack();

const EXPECTED_ERRORS = {
  alexa: {
    protected: 'NOT_SUPPORTED_IN_CURRENT_MODE',
    notFound: 'NO_SUCH_ENDPOINT',
    hubOffline: 'BRIDGE_UNREACHABLE',
    noResponse: 'ENDPOINT_UNREACHABLE',
  },
  google: {
    protected: 'actionNotAvailable',
    notFound: 'deviceNotFound',
    hubOffline: 'deviceOffline',
    noResponse: 'deviceOffline',
  },
  ifttt: {
    protected: 'is protected',
    notFound: 'no longer in this home',
    hubOffline: 'The hub is offline',
    noResponse: 'Device did not respond',
  },
};

describe.each(SERVICES)('%s', (service) => {
  const vendor = stack.vendors[service];
  const expectedErrors = EXPECTED_ERRORS[service];

  it('has dimmed the lamp by the time it responds', async () => {
    const { account, devices } = await setUpLinkedHome(stack, service);
    await vendor.sendCommand(account, { id: devices.Lamp.id, action: 'brightness', brightness: 40 });
    expect(devices.Lamp.virtual.state).toMatchObject({ on: true, level: 40 });
  });

  it('records a command in Activity with its source and the service\'s name', async () => {
    const { account, owner, devices } = await setUpLinkedHome(stack, service);
    await vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' });
    const source = service === 'ifttt'
      ? 'ifttt'
      : 'voice';
    const { events } = await owner.call(eventRoutes.list, {
      query: { kind: source },
    });
    expect(events).toMatchObject([
      { source, actor: SERVICE_NAMES[service], summary: 'Lamp turned on' },
    ]);
  });

  it('activates a scene', async () => {
    const home = await setUpLinkedHome(stack, service);
    const scene = await createScene(home);
    await vendor.sendCommand(home.account, { id: scene.id, action: 'scene' });
    expect(home.devices.Lamp.virtual.state).toMatchObject({ on: true, level: 30 });
  });

  it('can switch a protected outlet on, but not off', async () => {
    const { account, owner, devices } = await setUpLinkedHome(stack, service, { Freezer: 'outlet' });
    await changeDevice(owner, devices.Freezer, { protected: true });
    await vendor.sendCommand(account, { id: devices.Freezer.id, action: 'on' });
    await expect(vendor.sendCommand(account, { id: devices.Freezer.id, action: 'off' })).rejects.toThrow(expectedErrors.protected);
    await expect(vendor.sendCommand(account, { id: devices.Freezer.id, action: 'brightness', brightness: 0 })).rejects.toThrow();
    expect(devices.Freezer.virtual.state.on).toBe(true);
  });

  it('controls a replacement under the id and name of the device that it replaced', async () => {
    const home = await setUpLinkedHome(stack, service);
    const { account, owner, devices } = home;
    const { Replacement } = await pairDevices(home, { Replacement: 'ikeaBulb' });
    await owner.call(deviceRoutes.replace, {
      params: { id: devices.Lamp.id },
      body: { withDeviceId: Replacement.id },
    });
    expect(await vendor.discoverDevices(account)).toMatchObject([
      { id: devices.Lamp.id, name: 'Lamp' },
    ]);
    await vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' });
    expect(Replacement.virtual.state.on).toBe(true);
  });

  it('cannot reach a device in another home of the same owner', async () => {
    const { account, owner } = await setUpLinkedHome(stack, service, {});
    const { devices } = await setUpHome(stack, {
      owner,
      devices: { Lamp: 'light' },
    });
    await expect(vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' })).rejects.toThrow(expectedErrors.notFound);
  });

  it('reports an offline hub', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, service);
    await hub.setFaults({ offline: true });
    await expect(vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' })).rejects.toThrow(expectedErrors.hubOffline);
  });

  it('fails a command that gets no response, and has the hub drop it within 5 s', async () => {
    const { account, hub, devices } = await setUpLinkedHome(stack, service);
    await hub.setFaults({ drop: true });
    const outcome = vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' }).catch(error => error.message);
    await expect.poll(() => hub.commands).toHaveLength(1);
    const deadline = stack.clock.now() + 5 * SECOND;
    stack.clock.set(deadline);
    expect(await outcome).toContain(expectedErrors.noResponse);
    expect(Date.parse(hub.commands[0].expiresAt)).toBeLessThan(deadline);
  });

  it('has its token refused by the other services and by the app\'s API', async () => {
    const { account } = await setUpLinkedHome(stack, service, {});
    for (const target of SERVICES)
      expect(await isTokenAccepted(stack, target, account.accessToken), target).toBe(target === service);
    const response = await fetch(`${stack.url}/home`, {
      headers: { authorization: `Bearer ${account.accessToken}` },
    });
    expect(response.status).toBe(401);
  });

  it('refuses an app session and a refresh token as access tokens', async () => {
    const { account, owner } = await setUpLinkedHome(stack, service, {});
    expect(await isTokenAccepted(stack, service, owner.token)).toBe(false);
    expect(await isTokenAccepted(stack, service, account.refreshToken)).toBe(false);
  });

  it('works after 31, 91 and 400 days and a lost refresh response, and never after unlinking', async () => {
    const { account, owner, devices } = await setUpLinkedHome(stack, service);
    const linkedAt = stack.clock.now();
    for (const [dayCount, brightness] of [
      [31, 10],
      [91, 20],
      [400, 30],
    ]) {
      await stack.setClock(linkedAt + dayCount * DAY);
      expect(await isTokenAccepted(stack, service, account.accessToken)).toBe(false);
      // Refreshing a copy loses the response.
      await vendor.refreshAccessToken({ ...account });
      await vendor.sendCommand(account, { id: devices.Lamp.id, action: 'brightness', brightness });
      expect(devices.Lamp.virtual.state.level).toBe(brightness);
    }

    await unlinkService(owner, service);
    expect(await getLinkStatus(owner, service)).toBe('revoked');
    expect(await isTokenAccepted(stack, service, account.accessToken)).toBe(false);
    await expect(vendor.refreshAccessToken(account)).rejects.toThrow('invalid_grant');
  });
});

it('reports a command as done when its outcome was stored but the signal was lost', async () => {
  const { account, hub, devices } = await setUpLinkedHome(stack, 'google');
  await hub.setFaults({ drop: true });
  const results = stack.vendors.google.executeCommands(account, [devices.Lamp.id], [
    {
      command: 'OnOff',
      params: { on: true },
    },
  ]);
  await expect.poll(() => hub.commands).toHaveLength(1);
  await stack.db.$client.query(`update commands set status = 'done' where id = $1`, [hub.commands[0].cmdId]);
  stack.clock.set(stack.clock.now() + 5 * SECOND);
  expect(await results).toMatchObject([
    { status: 'SUCCESS' },
  ]);
});

describe('a link', () => {
  const { google } = stack.vendors;
  const changeRole = (owner, id, role) => owner.call(memberRoutes.changeRole, {
    params: { id },
    body: { role },
  });

  async function linkSecondOwner() {
    const { owner, account: firstAccount } = await setUpLinkedHome(stack, 'google', {});
    const secondOwner = await addMember(stack, owner);
    await changeRole(owner, secondOwner.membershipId, 'owner');
    return {
      owner,
      secondOwner,
      firstAccount,
      secondAccount: await linkAccount(google, secondOwner),
    };
  }

  it.each([
    [
      'leaves',
      ({ secondOwner }) => secondOwner.call(memberRoutes.leave),
    ],
    [
      'is removed',
      ({ owner, secondOwner }) => owner.call(memberRoutes.remove, {
        params: { id: secondOwner.membershipId },
      }),
    ],
    [
      'becomes a member',
      ({ owner, secondOwner }) => changeRole(owner, secondOwner.membershipId, 'member'),
    ],
    [
      'deletes their account',
      ({ secondOwner }) => secondOwner.call(accountRoutes.remove, {
        body: { password: secondOwner.password },
      }),
    ],
  ])('ends when its owner %s, while the other owner\'s continues', async (_description, endOwnership) => {
    const { firstAccount, secondAccount, ...owners } = await linkSecondOwner();
    await endOwnership(owners);
    expect(await isTokenAccepted(stack, 'google', secondAccount.accessToken)).toBe(false);
    await expect(google.refreshAccessToken(secondAccount)).rejects.toThrow('invalid_grant');
    await expect.poll(() => secondAccount.messages.at(-1).name).toBe('DeleteAgentUser');
    expect(await isTokenAccepted(stack, 'google', firstAccount.accessToken)).toBe(true);
  });

  it('stays ended when its demoted owner is promoted again', async () => {
    const { owner, secondOwner, secondAccount } = await linkSecondOwner();
    await changeRole(owner, secondOwner.membershipId, 'member');
    await changeRole(owner, secondOwner.membershipId, 'owner');
    expect(await isTokenAccepted(stack, 'google', secondAccount.accessToken)).toBe(false);
  });

  it('is revoked when another owner unlinks the service', async () => {
    const { owner, secondAccount } = await linkSecondOwner();
    await unlinkService(owner, 'google');
    expect(await isTokenAccepted(stack, 'google', secondAccount.accessToken)).toBe(false);
  });

  it('is unaffected by unlinking another service or another home', async () => {
    const { owner, account } = await setUpLinkedHome(stack, 'google', {});
    const otherHome = await setUpLinkedHome(stack, 'google', {});
    await unlinkService(owner, 'alexa');
    await unlinkService(otherHome.owner, 'google');
    expect(await isTokenAccepted(stack, 'google', account.accessToken)).toBe(true);
  });

  it('does not revive revoked tokens when it is linked again', async () => {
    const { owner, account } = await setUpLinkedHome(stack, 'google', {});
    await unlinkService(owner, 'google');
    await linkAccount(google, owner);
    expect(await getLinkStatus(owner, 'google')).toBe('linked');
    expect(await isTokenAccepted(stack, 'google', account.accessToken)).toBe(false);
  });

  it('survives signing out of the app', async () => {
    const { owner, account } = await setUpLinkedHome(stack, 'google', {});
    await owner.call(accountRoutes.signOut);
    expect(await isTokenAccepted(stack, 'google', account.accessToken)).toBe(true);
  });

  it('leaves no id or address in any table after its owner\'s account is deleted', async () => {
    const { owner, homeId } = await setUpHome(stack, {
      devices: { Lamp: 'light' },
    });
    const accounts = await Promise.all(SERVICES.map(service => linkAccount(stack.vendors[service], owner)));
    const identifiers = [
      owner.user.id,
      owner.email,
      homeId,
      ...accounts.flatMap(account => account.serverUserId ?? []),
    ];
    const listStored = () => dumpDatabase(stack).then(dump => identifiers.filter(identifier => dump.includes(identifier)));
    expect(await listStored()).toEqual(identifiers);

    await owner.call(accountRoutes.remove, {
      body: { password: owner.password },
    });
    await expect.poll(listStored).toEqual([]);
  });

  it('stores no token in plain text', async () => {
    const { account } = await setUpLinkedHome(stack, 'alexa', {});
    const dump = await dumpDatabase(stack);
    expect(dump).toContain('<encrypted_event_grant>');
    expect([
      account.accessToken,
      account.refreshToken,
      'Atza|',
      'Atzr|',
    ].filter(token => dump.includes(token))).toEqual([]);
  });
});
