import { accountRoutes } from '@porchlight/contract/accounts';
import { setUpHome } from '@porchlight/dev/homes';
import { extractCode, MAIL_SUBJECTS } from '@porchlight/dev/mail-codes';
import { addMember } from '@porchlight/dev/members';
import { signIn, signUp } from '@porchlight/dev/people';
import { ACCESS_REVOKED_LOGS, auditScreen, followMailLink, getButton, getField } from './support/interactions';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a new password';

test('a forgotten password is reset through the mailed link', async ({ page, stack, mailTo }) => {
  const { owner } = await setUpHome(stack, {
    devices: { Kettle: 'outlet' },
  });
  await page.goto('/');
  await getField(page, 'E-mail').fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await auditScreen(page, 'forgot-password');
  await getButton(page, 'Send reset link').click();
  await expect(getField(page, 'Code')).toBeVisible();

  await followMailLink(page, await mailTo(owner.email, MAIL_SUBJECTS.passwordReset));
  await page.getByRole('link', { name: 'Open Porchlight' }).click();
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await auditScreen(page, 'reset-password');
  await getButton(page, 'Save new password').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
});

test('a signed-in user resets the password by typing the mailed code', async ({ page, openHome, mailTo, guard }) => {
  // The reset ends the app's previous session before it returns the new one.
  guard.allow(ACCESS_REVOKED_LOGS);
  const { owner } = await openHome({
    devices: { Kettle: 'outlet' },
  }, '/change-password');
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'E-mail').fill(owner.email);
  await getButton(page, 'Send reset link').click();
  await getField(page, 'Code').fill(extractCode(await mailTo(owner.email, MAIL_SUBJECTS.passwordReset)).toLowerCase());
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save new password').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
});

test('the password is changed', async ({ page, stack, openHome }) => {
  const { owner } = await openHome({}, '/account');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(owner.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await auditScreen(page, 'change-password');
  await getButton(page, 'Save new password').click();

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  expect((await signIn(stack, { email: owner.email, password: NEW_PASSWORD })).user.id).toBe(owner.user.id);
});

test('the display name is changed', async ({ page, openHome }) => {
  await openHome({}, '/account');
  await expect(getButton(page, /^Name/)).toBeVisible();
  await auditScreen(page, 'account');
  await getButton(page, /^Name/).click();
  await getField(page, 'Name').fill('Caretaker');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Name/)).toContainText('Caretaker');
});

test('the address is confirmed by typing the mailed code', async ({ page, openHome, mailTo }) => {
  const { owner } = await openHome({}, '/settings');
  await getButton(page, /^Confirm your e-mail address/).click();
  await getField(page, 'Code').fill(extractCode(await mailTo(owner.email, MAIL_SUBJECTS.emailConfirmation)));
  await auditScreen(page, 'confirm-email');
  await getButton(page, 'Confirm address').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(getButton(page, /^Confirm your e-mail address/)).toHaveCount(0);
});

test('the address is confirmed through the mailed link, without the app', async ({ page, stack, mailTo }) => {
  const person = await signUp(stack);
  await followMailLink(page, await mailTo(person.email, MAIL_SUBJECTS.emailConfirmation));
  await getButton(page, 'Confirm my address').click();

  await expect(page.getByRole('heading', { name: 'Address confirmed' })).toBeVisible();
  expect((await person.call(accountRoutes.read)).user.emailConfirmed).toBe(true);
});

test('the address is changed with the code that is mailed to the new one', async ({ page, stack, openHome, mailTo }) => {
  const { owner } = await openHome({}, '/account');
  const newEmail = `new-${owner.email}`;
  await getButton(page, 'Change e-mail address').click();
  await getField(page, 'New e-mail address').fill(newEmail);
  await getField(page, 'Current password').fill(owner.password);
  await auditScreen(page, 'change-email');
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(extractCode(await mailTo(newEmail, MAIL_SUBJECTS.emailChange)));
  await auditScreen(page, 'change-email-code');
  await getButton(page, 'Change address').click();

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expect(page.getByText(newEmail, { exact: true })).toBeVisible();
  expect((await signIn(stack, { email: newEmail, password: owner.password })).user.id).toBe(owner.user.id);
});

test('a mistyped address is corrected from the confirmation screen', async ({ page, openHome, mailTo }) => {
  const { owner } = await openHome({}, '/confirm-email');
  const newEmail = `new-${owner.email}`;
  await getButton(page, 'Wrong address? Change it').click();
  await getField(page, 'New e-mail address').fill(newEmail);
  await getField(page, 'Current password').fill(owner.password);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Change address')).toBeVisible();
  await getField(page, 'Code').fill(extractCode(await mailTo(newEmail, MAIL_SUBJECTS.emailChange)));
  await getButton(page, 'Change address').click();

  await expect(page.getByText(`Alerts can now reach you at ${newEmail}.`)).toBeVisible();
});

test('deleting the account names the home that goes with it, then signs out', async ({ page, stack, openAs, guard }) => {
  guard.allow(ACCESS_REVOKED_LOGS);
  const { owner } = await setUpHome(stack);
  await addMember(stack, owner);
  await openAs(owner, '/account');
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('1 other person loses access')).toBeVisible();
  await auditScreen(page, 'delete-account');
  await getField(page, 'Current password').fill(owner.password);
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(signIn(stack, owner)).rejects.toMatchObject({ code: 'wrong_login' });
});
