import type { Person } from './people';
import type { Stack } from './stack';
import { memberRoutes } from '@porchlight/contract/members';
import { MAIL_SUBJECTS, waitForCode } from './mail-codes';
import { signUp } from './people';

type Server = Pick<Stack, 'url' | 'mailbox'>;

/** Invites `invitedEmail` to the home of `owner`, and reads the code from the mail. */
export async function sendInvitation({ mailbox }: Server, owner: Person, invitedEmail: string): Promise<{ membershipId: string; code: string }> {
  const startIndex = mailbox.messages.length;
  const invitation = await owner.call(memberRoutes.invite, {
    body: { invitedEmail },
  });
  const code = await waitForCode(mailbox, { to: invitation.invitedEmail, subject: MAIL_SUBJECTS.invitation }, startIndex);
  return { membershipId: invitation.id, code };
}

/** Adds `invitee`, or a new user, to the home of `owner` by invitation, which also confirms their address. */
export async function addMember(server: Server, owner: Person, invitee?: Person): Promise<Person & { membershipId: string }> {
  const person = invitee ?? await signUp(server, { displayName: 'Member' });
  const { membershipId, code } = await sendInvitation(server, owner, person.email);
  const { homeId } = await person.call(memberRoutes.acceptInvitation, {
    body: { code },
  });
  return {
    ...person.at(homeId),
    membershipId,
  };
}

/** Like `addMember`, and then makes the member an owner. */
export async function addOwner(server: Server, owner: Person, invitee?: Person): ReturnType<typeof addMember> {
  const member = await addMember(server, owner, invitee);
  await owner.call(memberRoutes.changeRole, {
    params: { id: member.membershipId },
    body: { role: 'owner' },
  });
  return member;
}
