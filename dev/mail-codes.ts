import type { Mail, Mailbox } from './mailbox';
import type { Person } from './people';
import { accountRoutes } from '@porchlight/contract/accounts';
import { createClient } from './client/client';
import { until } from './until';

export const MAIL_SUBJECTS = {
  invitation: /invited you/,
  passwordReset: /^Reset your/,
  emailConfirmation: /^Confirm your/,
  emailChange: /^Your code to change/,
};

type MailFilter = { to: string; subject: RegExp };

export function extractCode({ text }: Mail): string {
  const code = /^[0-9A-Z]{5}-[0-9A-Z]{5}$/m.exec(text)?.[0];
  if (!code)
    throw new Error(`No code in the mail text: ${text}`);
  return code;
}

/** Returns the code of the latest matching message, ignoring those before `startIndex`. */
export async function waitForCode(mailbox: Mailbox, { to, subject }: MailFilter, startIndex = 0): Promise<string> {
  const findMail = () => mailbox.messages.slice(startIndex).findLast(mail => mail.to === to && subject.test(mail.subject));
  return extractCode(await until(`mail to ${to} matching ${subject}`, findMail));
}

/** Calls `sendRequest` and returns the code that it causes to be mailed. */
export async function captureCode(mailbox: Mailbox, filter: MailFilter, sendRequest: () => Promise<unknown>): Promise<string> {
  const startIndex = mailbox.messages.length;
  await sendRequest();
  return waitForCode(mailbox, filter, startIndex);
}

export function requestResetCode({ url, mailbox }: { url: string; mailbox: Mailbox }, { email }: { email: string }): Promise<string> {
  return captureCode(mailbox, { to: email, subject: MAIL_SUBJECTS.passwordReset }, () => createClient(url).call(accountRoutes.requestPasswordReset, {
    body: { email },
  }));
}

export function requestEmailChangeCode({ mailbox }: { mailbox: Mailbox }, person: Person, newEmail: string): Promise<string> {
  return captureCode(mailbox, { to: newEmail, subject: MAIL_SUBJECTS.emailChange }, () => person.call(accountRoutes.requestEmailChange, {
    body: { email: newEmail, password: person.password },
  }));
}

/** Confirms the address with the code that sign-up sent. */
export async function confirmEmail({ mailbox }: { mailbox: Mailbox }, person: Person): Promise<void> {
  const code = await waitForCode(mailbox, { to: person.user.email, subject: MAIL_SUBJECTS.emailConfirmation });
  await person.call(accountRoutes.confirmEmail, {
    body: { code },
  });
}
