import { accountRoutes } from '@porchlight/contract/accounts';
import { DAY, LIMITS } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { captureCode, MAIL_SUBJECTS } from '@porchlight/dev/mail-codes';
import { addMember, sendInvitation } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { findTablesContaining } from '../support/tables';

const stack = await startSuiteStack();
const INVALID_CODE = { status: 400, code: 'invalid_code', field: 'code' };

async function setUpInvitation() {
  const [{ owner, homeId }, invitee] = await Promise.all([
    setUpHome(stack),
    signUp(stack, { displayName: 'Invitee' }),
  ]);
  const { membershipId, code } = await sendInvitation(stack, owner, invitee.email);
  return {
    owner,
    homeId,
    invitee,
    code,
    params: { id: membershipId },
  };
}

function acceptInvitation(person, code) {
  return person.call(memberRoutes.acceptInvitation, {
    body: { code },
  });
}
const listMembers = async owner => (await owner.call(memberRoutes.list)).members;
const advanceDays = dayCount => stack.setClock(stack.clock.now() + dayCount * DAY);

function resendInvitation({ owner, invitee, params }) {
  return captureCode(stack.mailbox, { to: invitee.email, subject: MAIL_SUBJECTS.invitation }, () => owner.call(memberRoutes.resendInvitation, { params }));
}

it('adds the invitee as a member when they enter the mailed code', async () => {
  const { owner, homeId, invitee, code } = await setUpInvitation();
  await acceptInvitation(invitee, code);
  expect(await invitee.snapshot()).toMatchObject({
    home: { id: homeId },
    role: 'member',
  });
  expect(await listMembers(owner)).toMatchObject([
    { role: 'owner', status: 'active', invitedEmail: owner.email },
    {
      role: 'member',
      status: 'active',
      invitedEmail: invitee.email,
      displayName: 'Invitee',
      expiresAt: null,
    },
  ]);
});

it('grants no access to an account that only has the invited address', async () => {
  const { homeId, invitee } = await setUpInvitation();
  await expect(invitee.at(homeId).snapshot()).rejects.toMatchObject({ code: 'not_a_member' });
});

it('counts pending invitations for the invited address only', async () => {
  const { owner, invitee } = await setUpInvitation();
  expect(await invitee.call(memberRoutes.countInvitations)).toEqual({ pendingCount: 1 });
  expect(await owner.call(memberRoutes.countInvitations)).toEqual({ pendingCount: 0 });
});

it('confirms the invited address on acceptance', async () => {
  const { invitee, code } = await setUpInvitation();
  await acceptInvitation(invitee, code);
  expect((await invitee.call(accountRoutes.read)).user.emailConfirmed).toBe(true);
});

it('accepts the code from an account with another address, without confirming that address', async () => {
  const { homeId, code } = await setUpInvitation();
  const person = await signUp(stack);
  await acceptInvitation(person, code);
  expect(await person.call(accountRoutes.read)).toMatchObject({
    user: { emailConfirmed: false },
    homes: [
      { id: homeId },
    ],
  });
});

it('accepts a code once under concurrent requests', async () => {
  const { invitee, code } = await setUpInvitation();
  const people = [invitee, await signUp(stack), await signUp(stack)];
  const responses = await Promise.all(people.map(person => person.attempt(memberRoutes.acceptInvitation, {
    body: { code },
  })));
  expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
});

it('keeps an invitation valid when an existing member enters its code', async () => {
  const { owner, homeId, invitee, code } = await setUpInvitation();
  await expect(acceptInvitation(owner, code)).rejects.toMatchObject({ code: 'already_member' });
  expect(await acceptInvitation(invitee, code)).toMatchObject({ homeId });
});

it('stores the code in no table', async () => {
  const { code } = await setUpInvitation();
  expect(await findTablesContaining(stack, code)).toEqual([]);
  expect(await findTablesContaining(stack, code.replace('-', ''))).toEqual([]);
});

it('rejects a code after 7 days', async () => {
  const { invitee, code } = await setUpInvitation();
  await advanceDays(7);
  await expect(acceptInvitation(invitee, code)).rejects.toMatchObject(INVALID_CODE);
});

it('renews an expired invitation on resend', async () => {
  const invitation = await setUpInvitation();
  await advanceDays(8);
  expect(await acceptInvitation(invitation.invitee, await resendInvitation(invitation))).toMatchObject({ homeId: invitation.homeId });
});

it('invalidates the previous code on resend', async () => {
  const invitation = await setUpInvitation();
  await resendInvitation(invitation);
  await expect(acceptInvitation(invitation.invitee, invitation.code)).rejects.toMatchObject(INVALID_CODE);
});

it('rejects the code of a cancelled invitation', async () => {
  const { owner, invitee, code, params } = await setUpInvitation();
  await owner.call(memberRoutes.remove, { params });
  await expect(acceptInvitation(invitee, code)).rejects.toMatchObject(INVALID_CODE);
});

it('cancels the invitations of an owner who leaves', async () => {
  const { owner, invitee, code } = await setUpInvitation();
  const successor = await addMember(stack, owner);
  await owner.call(memberRoutes.changeRole, {
    params: { id: successor.membershipId },
    body: { role: 'owner' },
  });
  await owner.call(memberRoutes.leave);
  await expect(acceptInvitation(invitee, code)).rejects.toMatchObject(INVALID_CODE);
});

it('deletes an invitation 30 days after it expires', async () => {
  const { owner } = await setUpInvitation();
  await advanceDays(38);
  await expect.poll(() => listMembers(owner)).toMatchObject([
    { role: 'owner' },
  ]);
});

it('rejects a second invitation to the same address in another case', async () => {
  const { owner, invitee } = await setUpInvitation();
  const body = { invitedEmail: ` ${invitee.email.toUpperCase()} ` };
  await expect(owner.call(memberRoutes.invite, { body })).rejects.toMatchObject({ code: 'already_invited', field: 'invitedEmail' });
});

it('rejects an invitation to a member', async () => {
  const { owner } = await setUpHome(stack);
  await expect(owner.call(memberRoutes.invite, {
    body: { invitedEmail: owner.email },
  })).rejects.toMatchObject({ code: 'already_member' });
});

it('holds the member limit under concurrent invitations', async () => {
  const { owner } = await setUpHome(stack);
  const addresses = Array.from({ length: LIMITS.membersPerHome }, (_, index) => `invitee-${index}@example.com`);
  const responses = await Promise.all(addresses.map(invitedEmail => owner.attempt(memberRoutes.invite, {
    body: { invitedEmail },
  })));
  expect(responses.filter(response => response.status !== 200)).toMatchObject([
    {
      status: 409,
      body: {
        error: { code: 'limit_reached' },
      },
    },
  ]);
  expect(await listMembers(owner)).toHaveLength(LIMITS.membersPerHome);
});
