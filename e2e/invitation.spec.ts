import type { Stack } from '@porchlight/dev/stack';
import { setUpHome } from '@porchlight/dev/homes';
import { MAIL_SUBJECTS } from '@porchlight/dev/mail-codes';
import { sendInvitation } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { auditScreen, followMailLink, getButton, getField } from './support/interactions';
import { expect, test } from './support/test';

async function inviteToCottage(stack: Stack, email: string): Promise<string> {
  const { owner } = await setUpHome(stack, {
    name: 'Cottage',
    devices: { Kettle: 'outlet' },
  });
  return (await sendInvitation(stack, owner, email)).code;
}

test('the mailed link leads a new user through sign-up into the home', async ({ page, stack, mailTo }) => {
  const email = `${crypto.randomUUID().slice(0, 8)}@example.com`;
  await inviteToCottage(stack, email);
  await followMailLink(page, await mailTo(email, MAIL_SUBJECTS.invitation));
  await expect(page.getByRole('heading', { name: 'Join your household' })).toBeVisible();
  await auditScreen(page, 'invitation-page');
  await page.getByRole('link', { name: 'Open Porchlight' }).click();

  await expect(getButton(page, 'Create an account')).toBeVisible();
  await auditScreen(page, 'invitation-signed-out');
  await getButton(page, 'Create an account').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('long enough');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Join home').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
});

test('the mailed link leads a signed-out owner of another home through sign-in', async ({ page, stack, mailTo }) => {
  const { owner } = await setUpHome(stack);
  await inviteToCottage(stack, owner.email);
  await followMailLink(page, await mailTo(owner.email, MAIL_SUBJECTS.invitation));
  await page.getByRole('link', { name: 'Open Porchlight' }).click();
  await getButton(page, 'I already have an account').click();
  await getField(page, 'E-mail').fill(owner.email);
  await getField(page, 'Password').fill(owner.password);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Join home').click();

  await expect(getButton(page, 'Cottage, switch home')).toBeVisible();
});

test('the link fills in the code for a signed-in user', async ({ page, stack, openAs }) => {
  const invitee = await signUp(stack);
  await openAs(invitee, `/invitation?code=${await inviteToCottage(stack, invitee.email)}`);
  await expect(getButton(page, 'Set up my own hub instead')).toBeVisible();
  await getButton(page, 'Join home').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
});

test('an invited user without a hub is asked for the code, which they can type loosely', async ({ page, stack, openAs }) => {
  const invitee = await signUp(stack);
  const code = await inviteToCottage(stack, invitee.email);
  await openAs(invitee);
  await expect(page.getByRole('heading', { name: 'You are invited' })).toBeVisible();
  await auditScreen(page, 'invitation');
  await getField(page, 'Invitation code').fill(` ${code.toLowerCase().replace('-', ' ')} `);
  await getButton(page, 'Join home').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
});

test('an invited user can set up their own hub instead', async ({ page, stack, openAs }) => {
  const invitee = await signUp(stack);
  await inviteToCottage(stack, invitee.email);
  await openAs(invitee);
  await getButton(page, 'Set up my own hub instead').click();

  await expect(page.getByRole('heading', { name: 'Hub setup' })).toBeVisible();
});

test('the invitation mail shows markup in a home\'s name as text', async ({ page, stack, mailTo }) => {
  const { owner } = await setUpHome(stack, { name: '<b>Barn</b> & loft' });
  await sendInvitation(stack, owner, 'invitee@example.com');
  await page.setContent((await mailTo('invitee@example.com')).html ?? '');

  await expect(page.getByRole('heading')).toHaveText('Join <b>Barn</b> & loft');
  await auditScreen(page, 'invitation-mail');
});
