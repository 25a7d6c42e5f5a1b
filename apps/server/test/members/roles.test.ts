import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember, sendInvitation } from '@porchlight/dev/members';
import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();
const LAST_OWNER = { status: 409, code: 'last_owner' };

function changeRole(caller, { membershipId }, role) {
  return caller.call(memberRoutes.changeRole, {
    params: { id: membershipId },
    body: { role },
  });
}
function removeMember(caller, { membershipId }) {
  return caller.call(memberRoutes.remove, {
    params: { id: membershipId },
  });
}

async function setUpHousehold() {
  const { owner } = await setUpHome(stack);
  const { members: [{ id: membershipId }] } = await owner.call(memberRoutes.list);
  return {
    owner: { ...owner, membershipId },
    member: await addMember(stack, owner),
  };
}

it('makes a member an owner and notifies their open app', async () => {
  const { owner, member } = await setUpHousehold();
  const listener = await member.listen();
  await changeRole(owner, member, 'owner');
  await listener.waitFor('home:changed');
  expect((await member.snapshot()).role).toBe('owner');
});

it('does not make an invitee an owner', async () => {
  const { owner } = await setUpHome(stack);
  const invitation = await sendInvitation(stack, owner, 'invitee@example.com');
  await expect(changeRole(owner, invitation, 'owner')).rejects.toMatchObject({ code: 'not_accepted' });
});

it('lets a member leave', async () => {
  const { member } = await setUpHousehold();
  await member.call(memberRoutes.leave);
  await expect(member.snapshot()).rejects.toMatchObject({ code: 'not_a_member' });
});

it('lets an owner leave once there is another', async () => {
  const { owner, member } = await setUpHousehold();
  await changeRole(owner, member, 'owner');
  await owner.call(memberRoutes.leave);
  expect(await member.call(memberRoutes.list)).toMatchObject({
    members: [
      { userId: member.user.id, role: 'owner' },
    ],
  });
});

it.each([
  [
    'leave',
    owner => owner.call(memberRoutes.leave),
  ],
  [
    'remove themselves',
    owner => removeMember(owner, owner),
  ],
  [
    'become a member',
    owner => changeRole(owner, owner, 'member'),
  ],
])('does not let the last owner %s', async (_action, sendRequest) => {
  const { owner } = await setUpHousehold();
  await expect(sendRequest(owner)).rejects.toMatchObject(LAST_OWNER);
});

it('keeps one owner when two remove each other concurrently', async () => {
  const { owner, member } = await setUpHousehold();
  await changeRole(owner, member, 'owner');
  const results = await Promise.allSettled([
    removeMember(owner, member),
    removeMember(member, owner),
  ]);
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});
