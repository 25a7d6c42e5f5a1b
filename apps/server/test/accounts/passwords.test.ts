import { accountRoutes } from '@porchlight/contract/accounts';
import { HOUR } from '@porchlight/contract/limits';
import { createClient } from '@porchlight/dev/client/client';
import { MAIL_SUBJECTS, requestResetCode, waitForCode } from '@porchlight/dev/mail-codes';
import { signIn, signUp } from '@porchlight/dev/people';
import { describe, expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { findTablesContaining } from '../support/tables';

const stack = await startSuiteStack();
const nobody = createClient(stack.url);
const NEW_PASSWORD = 'a new password';
const INVALID_CODE = { status: 400, code: 'invalid_code' };

function resetPassword(code, password = NEW_PASSWORD) {
  return nobody.call(accountRoutes.resetPassword, {
    body: { code, password },
  });
}
function changePassword(person, password = person.password) {
  return person.call(accountRoutes.changePassword, {
    body: { password, newPassword: NEW_PASSWORD },
  });
}

describe.each([
  [
    'a reset',
    async person => resetPassword(await requestResetCode(stack, person)),
    'Your Porchlight password was reset',
  ],
  [
    'a change',
    person => changePassword(person),
    'Your Porchlight password was changed',
  ],
])('after %s', (_name, setNewPassword, subject) => {
  it('only the new password signs in', async () => {
    const person = await signUp(stack);
    await setNewPassword(person);
    await expect(signIn(stack, person)).rejects.toMatchObject({ code: 'wrong_login' });
    expect((await signIn(stack, { email: person.email, password: NEW_PASSWORD })).user.id).toBe(person.user.id);
  });

  it('other sessions and their sockets are ended', async () => {
    const person = await signUp(stack);
    const otherSession = await signIn(stack, person);
    const { socket } = await otherSession.listen();
    await setNewPassword(person);
    await expect(otherSession.call(accountRoutes.read)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('the user is notified by mail', async () => {
    const person = await signUp(stack);
    await setNewPassword(person);
    await expect.poll(() => stack.mailbox.messages).toContainEqual(expect.objectContaining({ to: person.email, subject }));
  });
});

describe('password reset', () => {
  it('returns a session and confirms the address', async () => {
    const { token } = await resetPassword(await requestResetCode(stack, await signUp(stack)));
    expect((await createClient(stack.url, { token }).call(accountRoutes.read)).user.emailConfirmed).toBe(true);
  });

  it('responds identically for an address with and without an account', async () => {
    const addresses = [(await signUp(stack)).email, 'unknown@example.com'];
    const responses = await Promise.all(addresses.map(email => nobody.attempt(accountRoutes.requestPasswordReset, {
      body: { email },
    })));
    expect(responses).toEqual([
      { status: 204 },
      { status: 204 },
    ]);
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await requestResetCode(stack, await signUp(stack));
    const results = await Promise.allSettled([
      resetPassword(code),
      resetPassword(code),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('keeps the code valid when the new password is too short', async () => {
    const code = await requestResetCode(stack, await signUp(stack));
    await expect(resetPassword(code, 'short')).rejects.toMatchObject({ field: 'password' });
    expect(await resetPassword(code)).toHaveProperty('token');
  });

  it('rejects a code after an hour', async () => {
    const code = await requestResetCode(stack, await signUp(stack));
    await stack.setClock(stack.clock.now() + HOUR);
    await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it.each([
    [
      'a newer code is requested',
      person => requestResetCode(stack, person),
    ],
    [
      'the password is changed',
      person => changePassword(person),
    ],
  ])('rejects a code after %s', async (_name, invalidateCode) => {
    const person = await signUp(stack);
    const code = await requestResetCode(stack, person);
    await invalidateCode(person);
    await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('rejects a confirmation code', async () => {
    const { email } = await signUp(stack);
    const code = await waitForCode(stack.mailbox, { to: email, subject: MAIL_SUBJECTS.emailConfirmation });
    await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('stores the code in no table', async () => {
    const code = await requestResetCode(stack, await signUp(stack));
    expect(await findTablesContaining(stack, code)).toEqual([]);
    expect(await findTablesContaining(stack, code.replace('-', ''))).toEqual([]);
  });
});

describe('password change', () => {
  it('keeps the calling session', async () => {
    const person = await signUp(stack);
    await changePassword(person);
    expect((await person.call(accountRoutes.read)).user.id).toBe(person.user.id);
  });

  it('rejects a wrong current password', async () => {
    await expect(changePassword(await signUp(stack), 'wrong password')).rejects.toMatchObject({ status: 403, field: 'password' });
  });
});
