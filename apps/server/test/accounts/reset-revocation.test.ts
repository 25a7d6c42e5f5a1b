// A password reset revokes what a holder of the previous password could have set up.
import { accountRoutes } from '@porchlight/contract/accounts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { requestResetCode } from '@porchlight/dev/mail-codes';
import { addOwner, sendInvitation } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { linkAccount } from '@porchlight/dev/vendors/link-account';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { transaction } from '../../src/database/transaction';
import { sessions } from '../../src/features/accounts/tables';
import { createOAuthRequests, getRedirectQuery, readText } from '../links/oauth-requests';
import { isTokenAccepted, listMessages, SERVICES, setUpLinkedHome } from '../links/support';
import { startSuiteStack } from '../support/suite-stack';
import { findTablesContaining } from '../support/tables';

const stack = await startSuiteStack();
const { submitForm, submitLogin, openHomeSelection, exchangeCode } = createOAuthRequests(stack);
const NEW_PASSWORD = 'a new password';

/** Returns the new login. */
async function resetPassword(person) {
  const code = await requestResetCode(stack, person);
  await person.call(accountRoutes.resetPassword, {
    body: { code, password: NEW_PASSWORD },
  });
  return { email: person.email, password: NEW_PASSWORD };
}

describe('a password reset', () => {
  it.each(SERVICES)('revokes the tokens of %s', async (service) => {
    const { owner, account } = await setUpLinkedHome(stack, service, {});
    await resetPassword(owner);
    expect(await isTokenAccepted(stack, service, account.accessToken)).toBe(false);
    await expect(stack.vendors[service].refreshAccessToken(account)).rejects.toThrow('invalid_grant');
  });

  it('reports the unlink to Google', async () => {
    const { owner, account } = await setUpLinkedHome(stack, 'google', {});
    await resetPassword(owner);
    await expect.poll(() => listMessages(account, 'DeleteAgentUser')).toHaveLength(1);
  });

  it('revokes a link to the user\'s second home', async () => {
    const { owner, form } = await openHomeSelection();
    const tokens = await exchangeCode(getRedirectQuery(await submitForm(form)).code);
    expect(await isTokenAccepted(stack, 'ifttt', tokens.access_token)).toBe(true);
    await resetPassword(owner);
    expect(await isTokenAccepted(stack, 'ifttt', tokens.access_token)).toBe(false);
  });

  it('keeps the link of another owner of the home', async () => {
    const { owner, account } = await setUpLinkedHome(stack, 'ifttt', {});
    await resetPassword(await addOwner(stack, owner));
    expect(await isTokenAccepted(stack, 'ifttt', account.accessToken)).toBe(true);
  });

  it('allows linking again with the new password', async () => {
    const { owner } = await setUpLinkedHome(stack, 'ifttt', {});
    const account = await linkAccount(stack.vendors.ifttt, await resetPassword(owner));
    expect(await isTokenAccepted(stack, 'ifttt', account.accessToken)).toBe(true);
  });

  it('revokes an authorization code', async () => {
    const { owner } = await setUpHome(stack);
    const { code } = getRedirectQuery(await submitLogin(owner));
    await resetPassword(owner);
    expect(await exchangeCode(code)).toMatchObject({ status: 400, error: 'invalid_grant' });
  });

  it('expires a consent page that is past the sign-in', async () => {
    const { owner, form } = await openHomeSelection();
    await resetPassword(owner);
    expect(await readText(submitForm(form))).toContain('This page has expired');
  });

  it('deletes push tokens', async () => {
    const person = await signUp(stack);
    const token = `token-of-${person.user.id}`;
    await person.call(alertRoutes.registerPushToken, {
      body: { token, platform: 'ios' },
    });
    await resetPassword(person);
    expect(await findTablesContaining(stack, token)).toEqual([]);
  });

  it('invalidates an invitation that the user sent', async () => {
    const [{ owner }, invitee] = await Promise.all([
      setUpHome(stack),
      signUp(stack),
    ]);
    const { code } = await sendInvitation(stack, owner, invitee.email);
    await resetPassword(owner);
    await expect(invitee.call(memberRoutes.acceptInvitation, {
      body: { code },
    })).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('keeps an invitation that another owner sent', async () => {
    const [{ owner, homeId }, invitee] = await Promise.all([
      setUpHome(stack),
      signUp(stack),
    ]);
    const { code } = await sendInvitation(stack, owner, invitee.email);
    await resetPassword(await addOwner(stack, owner));
    expect(await invitee.call(memberRoutes.acceptInvitation, {
      body: { code },
    })).toMatchObject({ homeId });
  });
});

describe('a request that overlaps a password reset', () => {
  function waitForBlockedQuery(tableName) {
    return expect.poll(async () => {
      const { rows } = await stack.db.$client.query(`select query from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
      return rows.map(row => row.query);
    }).toContainEqual(expect.stringContaining(`from "${tableName}"`));
  }

  /** Holds the reset's transaction open with a row lock until the request has read the previous password. */
  async function sendDuringReset(person, sendRequest, blockingTableName = 'credentials') {
    const pendingRequests = await transaction(stack.db, async (tx) => {
      await tx.select().from(sessions).where(eq(sessions.userId, person.user.id)).for('update');
      const reset = resetPassword(person);
      await waitForBlockedQuery('sessions');
      const request = sendRequest();
      await waitForBlockedQuery(blockingTableName);
      return [request, reset];
    });
    const [response] = await Promise.all(pendingRequests);
    return response;
  }

  it('opens no session with the previous password', async () => {
    const person = await signUp(stack);
    const body = { email: person.email, password: person.password };
    expect(await sendDuringReset(person, () => person.attempt(accountRoutes.signIn, { body }))).toMatchObject({ status: 401 });
  });

  it('cannot change the password with the previous one', async () => {
    const person = await signUp(stack);
    const body = { password: person.password, newPassword: 'another long password' };
    expect(await sendDuringReset(person, () => person.attempt(accountRoutes.changePassword, { body }), 'users')).toMatchObject({ status: 401 });
  });

  it('gets no tokens for an earlier authorization code', async () => {
    const { owner } = await setUpHome(stack);
    const { code } = getRedirectQuery(await submitLogin(owner));
    expect(await sendDuringReset(owner, () => exchangeCode(code))).toMatchObject({ status: 400, error: 'invalid_grant' });
  });
});

it('keeps links after a password change', async () => {
  const { owner, account } = await setUpLinkedHome(stack, 'ifttt', {});
  await owner.call(accountRoutes.changePassword, {
    body: { password: owner.password, newPassword: NEW_PASSWORD },
  });
  expect(await isTokenAccepted(stack, 'ifttt', account.accessToken)).toBe(true);
});
