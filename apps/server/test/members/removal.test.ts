import { commandRoutes } from '@porchlight/contract/commands';
import { homeRoutes } from '@porchlight/contract/homes';
import { memberRoutes } from '@porchlight/contract/members';
import { createClient } from '@porchlight/dev/client/client';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember } from '@porchlight/dev/members';
import { describe, expect, it } from 'vitest';
import { listAlertMail } from '../history/support';
import { startSecondServer } from '../support/second-server';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

async function setUpAwayHome() {
  const home = await setUpHome(stack, {
    devices: { Lamp: 'light', Door: 'contact' },
  });
  const member = await addMember(stack, home.owner);
  await home.owner.call(homeRoutes.change, {
    body: { mode: 'away' },
  });
  const removeMember = () => home.owner.call(memberRoutes.remove, {
    params: { id: member.membershipId },
  });
  return { ...home, member, removeMember };
}

describe('a member who is removed while their app is open', () => {
  it.each([
    [
      'the same server',
      async () => stack,
    ],
    [
      'another server',
      () => startSecondServer(stack),
    ],
  ])('receives no further report or event from %s', async (_name, getServer) => {
    const { url } = await getServer();
    const { homeId, owner, member, devices, removeMember } = await setUpAwayHome();
    const [ownerListener, memberListener] = await Promise.all([owner, member].map(({ token }) => createClient(url, { token, homeId }).listen()));

    await removeMember();
    devices.Door.virtual.set({ contactOpen: true });
    await ownerListener.waitFor('event:new', event => event.topic === 'open');
    await expect.poll(() => memberListener.socket.connected).toBe(false);

    expect(memberListener.messages.filter(([, message]) => message.deviceId === devices.Door.id)).toEqual([]);
  });

  it('receives no further alert by mail', async () => {
    const { owner, member, devices, hub, removeMember } = await setUpAwayHome();
    const remainingMember = await addMember(stack, owner);
    await removeMember();
    devices.Door.virtual.set({ contactOpen: true });
    await hub.settled();
    expect(await listAlertMail(stack, remainingMember)).toHaveLength(1);
    expect(await listAlertMail(stack, member)).toEqual([]);
  });

  it('cannot reconnect', async () => {
    const { member, removeMember } = await setUpAwayHome();
    await removeMember();
    await expect(member.listen()).rejects.toMatchObject({
      data: { code: 'not_a_member' },
    });
  });

  it('cannot send a command', async () => {
    const { member, devices, hub, removeMember } = await setUpAwayHome();
    await removeMember();
    const body = { deviceId: devices.Lamp.id, cluster: 'onoff', value: true };
    await expect(member.call(commandRoutes.send, { body })).rejects.toMatchObject({ status: 403 });
    expect(hub.commands).toEqual([]);
  });

  it('stays connected to their other home', async () => {
    const { member, removeMember } = await setUpAwayHome();
    const otherHome = await setUpHome(stack, { owner: member });
    const listener = await otherHome.owner.listen();
    await removeMember();
    await otherHome.owner.call(homeRoutes.change, {
      body: { name: 'Renamed' },
    });
    expect(await listener.waitFor('home:changed')).toEqual({ homeId: otherHome.homeId });
  });
});
