import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@porchlight/contract/accounts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { HOUR } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { confirmEmail, MAIL_SUBJECTS, requestEmailChangeCode, requestResetCode, waitForCode } from '@porchlight/dev/mail-codes';
import { addMember, sendInvitation } from '@porchlight/dev/members';
import { signIn, signUp } from '@porchlight/dev/people';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { findTablesContaining, listMailJobs } from '../support/tables';

const stack = await startSuiteStack();
const NEW_PASSWORD = 'a new password';
const INVALID_CODE = { status: 400, code: 'invalid_code' };
const NOTICE_SUBJECT = 'Your Porchlight address was changed';

const generateEmail = () => `${randomUUID()}@example.com`;
const changeEmail = (person, body) => person.call(accountRoutes.changeEmail, { body });

/** Returns the body that completes the change. */
async function requestChange(person, email = generateEmail()) {
  return { email, code: await requestEmailChangeCode(stack, person, email) };
}

function resetPassword(person, code) {
  return person.call(accountRoutes.resetPassword, {
    body: { code, password: NEW_PASSWORD },
  });
}

/** Waits until the mail queue is empty. */
async function listMailSubjects(address) {
  await expect.poll(() => listMailJobs(stack)).toEqual([]);
  return stack.mailbox.messages.filter(mail => mail.to === address).map(mail => mail.subject);
}

describe('a request for an address change', () => {
  it('leaves the account unchanged', async () => {
    const person = await signUp(stack);
    await requestChange(person);
    expect((await person.call(accountRoutes.read)).user).toEqual(person.user);
  });

  it('requires the password', async () => {
    const person = await signUp(stack);
    await expect(requestChange({ ...person, password: 'wrong password' })).rejects.toMatchObject({ status: 403, field: 'password' });
  });

  it('rejects the current address', async () => {
    const person = await signUp(stack);
    await expect(requestChange(person, person.email)).rejects.toMatchObject({ code: 'email_unchanged', field: 'email' });
  });

  it('rejects the address of another account, in any case', async () => {
    const [person, otherPerson] = await Promise.all([
      signUp(stack),
      signUp(stack),
    ]);
    await expect(requestChange(person, ` ${otherPerson.email.toUpperCase()} `)).rejects.toMatchObject({ code: 'email_taken', field: 'email' });
  });

  it('stores the code and the new address in no table', async () => {
    const { email, code } = await requestChange(await signUp(stack));
    for (const text of [
      email,
      code,
      code.replace('-', ''),
    ])
      expect(await findTablesContaining(stack, text), text).toEqual([]);
  });
});

describe('an address change code', () => {
  it('is accepted once under concurrent requests', async () => {
    const person = await signUp(stack);
    const body = await requestChange(person);
    const results = await Promise.allSettled([
      changeEmail(person, body),
      changeEmail(person, body),
    ]);
    expect(results.flatMap(result => result.reason ?? [])).toMatchObject([INVALID_CODE]);
  });

  it('is rejected with an address that it was not sent to', async () => {
    const person = await signUp(stack);
    const { code } = await requestChange(person);
    await expect(changeEmail(person, {
      code,
      email: generateEmail(),
    })).rejects.toMatchObject(INVALID_CODE);
  });

  it('is rejected for another account', async () => {
    const [person, otherPerson] = await Promise.all([
      signUp(stack),
      signUp(stack),
    ]);
    await expect(changeEmail(otherPerson, await requestChange(person))).rejects.toMatchObject(INVALID_CODE);
  });

  it('does not reset the password', async () => {
    const person = await signUp(stack);
    const { code } = await requestChange(person);
    await expect(resetPassword(person, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it.each([
    [
      'an hour',
      () => stack.setClock(stack.clock.now() + HOUR),
    ],
    [
      'a newer request',
      person => requestChange(person),
    ],
    [
      'a password change',
      person => person.call(accountRoutes.changePassword, {
        body: { password: person.password, newPassword: NEW_PASSWORD },
      }),
    ],
  ])('is rejected after %s', async (_name, invalidateCode) => {
    const person = await signUp(stack);
    const body = await requestChange(person);
    await invalidateCode(person);
    await expect(changeEmail(person, body)).rejects.toMatchObject(INVALID_CODE);
  });

  it('is rejected after another account has taken the address', async () => {
    const person = await signUp(stack);
    const body = await requestChange(person);
    await signUp(stack, { email: body.email });
    await expect(changeEmail(person, body)).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });
});

describe('after an address change', () => {
  const completeChange = async (person, email) => changeEmail(person, await requestChange(person, email));

  it('only the new address signs in', async () => {
    const person = await signUp(stack);
    const { email } = await completeChange(person);
    await expect(signIn(stack, person)).rejects.toMatchObject({ code: 'wrong_login' });
    expect((await signIn(stack, { ...person, email })).user).toEqual({ ...person.user, email, emailConfirmed: true });
  });

  it('an alert reaches the new address', async () => {
    const { owner } = await setUpHome(stack);
    const { email } = await completeChange(owner);
    await owner.call(alertRoutes.sendTest);
    expect(await listMailSubjects(email)).toContainEqual(expect.stringMatching(/test alert/i));
  });

  it('a confirmed previous address is notified', async () => {
    const person = await signUp(stack);
    await confirmEmail(stack, person);
    await completeChange(person);
    expect(await listMailSubjects(person.email)).toContain(NOTICE_SUBJECT);
  });

  it('an unconfirmed previous address is not notified', async () => {
    const person = await signUp(stack);
    await completeChange(person);
    expect(await listMailSubjects(person.email)).not.toContain(NOTICE_SUBJECT);
  });

  it('a reset code sent to the previous address is rejected', async () => {
    const person = await signUp(stack);
    const code = await requestResetCode(stack, person);
    await completeChange(person);
    await expect(resetPassword(person, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('a confirmation code sent to the previous address is rejected', async () => {
    const person = await signUp(stack);
    const code = await waitForCode(stack.mailbox, { to: person.email, subject: MAIL_SUBJECTS.emailConfirmation });
    await completeChange(person);
    await expect(person.call(accountRoutes.confirmEmail, {
      body: { code },
    })).rejects.toMatchObject(INVALID_CODE);
  });

  it('an invitation to the new address is deleted from a home that the user is in', async () => {
    const { owner } = await setUpHome(stack);
    const member = await addMember(stack, owner);
    const email = generateEmail();
    await sendInvitation(stack, owner, email);
    await completeChange(member, email);
    const { members } = await owner.call(memberRoutes.list);
    expect(members.filter(({ invitedEmail }) => invitedEmail === email)).toMatchObject([
      { status: 'active' },
    ]);
  });

  it('an invitation to the new address from another home is pending', async () => {
    const [{ owner }, person] = await Promise.all([
      setUpHome(stack),
      signUp(stack),
    ]);
    const email = generateEmail();
    await sendInvitation(stack, owner, email);
    await completeChange(person, email);
    expect(await person.call(memberRoutes.countInvitations)).toEqual({ pendingCount: 1 });
  });
});
