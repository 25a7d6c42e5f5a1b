import { accountRoutes } from '@porchlight/contract/accounts';
import { DAY } from '@porchlight/contract/limits';
import { captureCode, MAIL_SUBJECTS, waitForCode } from '@porchlight/dev/mail-codes';
import { signUp } from '@porchlight/dev/people';
import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

async function signUpWithCode() {
  const person = await signUp(stack);
  const mailFilter = { to: person.email, subject: MAIL_SUBJECTS.emailConfirmation };
  const code = await waitForCode(stack.mailbox, mailFilter);
  return {
    person,
    mailFilter,
    code,
    link: `${stack.url}/confirm-email?code=${code}`,
  };
}

const isConfirmed = async person => (await person.call(accountRoutes.read)).user.emailConfirmed;
function submitForm(link) {
  return fetch(link, {
    method: 'POST',
    body: new URLSearchParams(),
  });
}

it('confirms the address with the code that sign-up sent', async () => {
  const { person, code } = await signUpWithCode();
  await person.call(accountRoutes.confirmEmail, {
    body: { code },
  });
  expect(await isConfirmed(person)).toBe(true);
});

it('does not confirm the address when the link is only fetched', async () => {
  const { person, link } = await signUpWithCode();
  expect((await fetch(link)).status).toBe(200);
  expect(await isConfirmed(person)).toBe(false);
});

it('confirms the address when the form behind the link is submitted', async () => {
  const { person, link } = await signUpWithCode();
  await submitForm(link);
  expect(await isConfirmed(person)).toBe(true);
});

it('shows an error page for a used link', async () => {
  const { link } = await signUpWithCode();
  await submitForm(link);
  const response = await submitForm(link);
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('That link did not work');
});

it('rejects a code after a day', async () => {
  const { person, code } = await signUpWithCode();
  await stack.setClock(stack.clock.now() + DAY);
  await expect(person.call(accountRoutes.confirmEmail, {
    body: { code },
  })).rejects.toMatchObject({ code: 'invalid_code' });
});

it('sends a new code on request', async () => {
  const { person, mailFilter } = await signUpWithCode();
  const code = await captureCode(stack.mailbox, mailFilter, () => person.call(accountRoutes.requestEmailConfirmation));
  await person.call(accountRoutes.confirmEmail, {
    body: { code },
  });
  expect(await isConfirmed(person)).toBe(true);
});
