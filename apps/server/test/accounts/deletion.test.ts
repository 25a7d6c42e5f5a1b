import { accountRoutes } from '@porchlight/contract/accounts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { homeRoutes } from '@porchlight/contract/homes';
import { hubRoutes } from '@porchlight/contract/hubs';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember, addOwner, sendInvitation } from '@porchlight/dev/members';
import { signIn, signUp } from '@porchlight/dev/people';
import { expect, it } from 'vitest';
import { setUpHomeWithReferences } from '../support/home-with-references';
import { startSuiteStack } from '../support/suite-stack';
import { findTablesContaining } from '../support/tables';

const stack = await startSuiteStack();

function deleteAccount(person, password = person.password) {
  return person.call(accountRoutes.remove, {
    body: { password },
  });
}

/** Stores alert settings, a push token, commands, events and an alert for `person` in the home. */
async function generateActivity(person, { devices, hub }) {
  await person.call(alertRoutes.changeSettings, {
    body: { lowBattery: false },
  });
  await person.call(alertRoutes.registerPushToken, {
    body: { token: `token-of-${person.user.id}`, platform: 'ios' },
  });
  await person.call(homeRoutes.change, {
    body: { mode: 'away' },
  });
  await person.command({ deviceId: devices.Lamp.id, cluster: 'level', value: 40 });
  devices.Door.virtual.set({ contactOpen: true });
  await hub.settled();
}

it('leaves the id, address and name of the account, and the id of its home, in no table', async () => {
  const [ownHome, sharedHome, invitingHome] = await Promise.all([
    setUpHomeWithReferences(stack),
    setUpHomeWithReferences(stack),
    setUpHome(stack),
  ]);
  const person = ownHome.owner;
  const displayName = 'Distinctive display name';
  await person.call(accountRoutes.changeProfile, {
    body: { displayName },
  });
  await generateActivity(await addOwner(stack, sharedHome.owner, person), sharedHome);
  await generateActivity(person, ownHome);
  await sendInvitation(stack, invitingHome.owner, person.email);
  await sendInvitation(stack, person.at(sharedHome.homeId), 'invitee@example.com');
  await person.call(accountRoutes.requestPasswordReset, {
    body: { email: person.email },
  });
  await person.attempt(accountRoutes.signIn, {
    body: { email: person.email, password: 'wrong password' },
  });
  expect(await findTablesContaining(stack, person.user.id)).toEqual(expect.arrayContaining([
    'account_codes',
    'commands',
    'events',
    'memberships',
    'sessions',
  ]));

  await deleteAccount(person);

  for (const text of [
    person.user.id,
    person.email,
    displayName,
    ownHome.homeId,
  ])
    expect(await findTablesContaining(stack, text), text).toEqual([]);
});

it('requires the password', async () => {
  const person = await signUp(stack);
  await expect(deleteAccount(person, 'wrong password')).rejects.toMatchObject({ status: 403, field: 'password' });
  expect((await signIn(stack, person)).user.id).toBe(person.user.id);
});

it('frees the hub for another account, without its devices', async () => {
  const { owner, hub } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  await deleteAccount(owner);
  await hub.settled();
  const nextHome = await setUpHome(stack, { hub });
  expect(await nextHome.owner.snapshot()).toMatchObject({
    hub: { id: hub.id },
    devices: [],
  });
});

it('deletes a home that has no hub', async () => {
  const { owner, homeId } = await setUpHome(stack);
  await owner.call(hubRoutes.remove);
  await deleteAccount(owner);
  expect(await findTablesContaining(stack, homeId)).toEqual([]);
});

it('disconnects the members of a deleted home', async () => {
  const { owner } = await setUpHome(stack);
  const member = await addMember(stack, owner);
  const { socket } = await member.listen();
  await deleteAccount(owner);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await member.call(accountRoutes.read)).homes).toEqual([]);
});

it('keeps a home that has another owner', async () => {
  const { owner, hub } = await setUpHome(stack);
  const otherOwner = await addOwner(stack, owner);
  await deleteAccount(owner);
  expect(await otherOwner.snapshot()).toMatchObject({
    role: 'owner',
    hub: { id: hub.id },
  });
});

it('keeps the home when a member deletes their account', async () => {
  const { owner } = await setUpHome(stack);
  await deleteAccount(await addMember(stack, owner));
  expect(await owner.call(memberRoutes.list)).toMatchObject({
    members: [
      { userId: owner.user.id },
    ],
  });
});

it('deletes the home when both owners delete their accounts concurrently', async () => {
  const { owner, homeId } = await setUpHome(stack);
  const otherOwner = await addOwner(stack, owner);
  await Promise.all([
    deleteAccount(owner),
    deleteAccount(otherOwner),
  ]);
  expect(await findTablesContaining(stack, homeId)).toEqual([]);
});

it('previews only the homes that the account alone owns', async () => {
  const [ownHome, sharedHome, otherHome] = await Promise.all([
    setUpHome(stack, { name: 'Own home' }),
    setUpHome(stack),
    setUpHome(stack),
  ]);
  await addMember(stack, ownHome.owner);
  await sendInvitation(stack, ownHome.owner, 'pending@example.com');
  await addOwner(stack, sharedHome.owner, ownHome.owner);
  await addMember(stack, otherHome.owner, ownHome.owner);
  expect(await ownHome.owner.call(accountRoutes.previewDeletion)).toEqual({
    homes: [
      { id: ownHome.homeId, name: 'Own home', otherMemberCount: 1 },
    ],
  });
});
