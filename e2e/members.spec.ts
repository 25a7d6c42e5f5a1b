import { LIMITS } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { captureCode, MAIL_SUBJECTS } from '@porchlight/dev/mail-codes';
import { addMember, sendInvitation } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { ACCESS_REVOKED_LOGS, auditScreen, confirmDialog, getButton, getField } from './support/interactions';
import { expect, test } from './support/test';

const INVITED_EMAIL = 'invitee@example.com';

test('acceptance 11: Device detail has no delete option for a member', async ({ page, stack, openAs, openSecondPhone }) => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Kettle: 'outlet' },
  });
  await openAs(await addMember(stack, owner));
  await page.getByRole('switch', { name: 'Kettle' }).click({ delay: 800 });

  await expect(getButton(page, /^Name/)).toBeVisible();
  await expect(getButton(page, 'Delete device')).toHaveCount(0);
  const ownerPage = await openSecondPhone(owner, `/devices/${devices.Kettle.id}`);
  await expect(getButton(ownerPage, 'Delete device')).toBeVisible();
});

test('a member has no Automations tab and no owner settings', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHome(stack);
  await openAs(await addMember(stack, owner), '/settings');

  await expect(getButton(page, 'Leave this home')).toBeEnabled();
  await expect(page.getByRole('tab', { name: 'Automations' })).toHaveCount(0);
  await expect(getButton(page, /^(?:Members|Hub|Tariff|Name and location|Linked services)/)).toHaveCount(0);
  await auditScreen(page, 'settings-member');
});

test('an owner invites someone and sees them join', async ({ page, stack, openHome }) => {
  const invitee = await signUp(stack, { displayName: 'Lodger' });
  await openHome({}, '/members');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'E-mail').fill(` ${invitee.email.toUpperCase()} `);
  await auditScreen(page, 'members-invite');
  const code = await captureCode(stack.mailbox, { to: invitee.email, subject: MAIL_SUBJECTS.invitation }, () => getButton(page, 'Send invitation').click());
  await expect(getButton(page, /Can accept until/)).toContainText(invitee.email);

  await invitee.call(memberRoutes.acceptInvitation, {
    body: { code },
  });
  await expect(getButton(page, /^Lodger/)).toContainText(invitee.email);
});

test('an owner resends an invitation', async ({ page, stack, openHome }) => {
  const { owner } = await openHome({}, '/members');
  const first = await sendInvitation(stack, owner, INVITED_EMAIL);
  await getButton(page, /^invitee@/).click();
  const code = await captureCode(stack.mailbox, { to: INVITED_EMAIL, subject: MAIL_SUBJECTS.invitation }, () => getButton(page, /^Resend invitation/).click());
  expect(code).not.toBe(first.code);
});

test('a full home can invite again once an invitation is cancelled', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHome(stack);
  await addMember(stack, owner, await signUp(stack, { displayName: 'A name of thirty characters ok' }));
  for (let index = 2; index < LIMITS.membersPerHome; index++) {
    await owner.call(memberRoutes.invite, {
      body: { invitedEmail: `invitee-${index}@example.com` },
    });
  }
  await openAs(owner, '/members');
  await expect(getButton(page, /^invitee-2@/)).toBeEnabled();
  await expect(getButton(page, 'Invite someone')).toBeDisabled();
  await auditScreen(page, 'members');

  await getButton(page, /^invitee-2@/).click();
  await getButton(page, 'Cancel invitation').click();
  await expect(getButton(page, 'Invite someone')).toBeEnabled();
});

test('a member who is made an owner gets the owner settings at once', async ({ page, stack, openHome, openSecondPhone }) => {
  const { owner } = await openHome({}, '/members');
  const memberPage = await openSecondPhone(await addMember(stack, owner), '/settings');
  await expect(getButton(memberPage, 'Leave this home')).toBeEnabled();
  await getButton(page, /^Member/).click();
  await auditScreen(page, 'members-actions');
  await getButton(page, 'Make owner').click();
  await confirmDialog(page, 'Make Member an owner?', 'Make owner');

  await expect(getButton(memberPage, 'Members')).toBeVisible();
});

test('a member who is removed while their app is open loses the home', async ({ page, stack, openHome, openSecondPhone, guard }) => {
  guard.allow(ACCESS_REVOKED_LOGS);
  const { owner } = await openHome({
    devices: { Kettle: 'outlet' },
  }, '/members');
  const memberPage = await openSecondPhone(await addMember(stack, owner));
  await expect(memberPage.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
  await getButton(page, /^Member/).click();
  await getButton(page, 'Remove from home').click();
  await confirmDialog(page, 'Remove Member?', 'Remove');

  await expect(memberPage.getByRole('heading', { name: 'Hub setup' })).toBeVisible();
  expect(await memberPage.evaluate(() => JSON.stringify(localStorage))).not.toContain('Kettle');
});

test('a member who leaves a home lands in their own', async ({ page, stack, openAs, guard }) => {
  guard.allow(ACCESS_REVOKED_LOGS);
  const member = await addMember(stack, (await setUpHome(stack, { name: 'Cottage' })).owner);
  await setUpHome(stack, { name: 'Flat', owner: member });
  await openAs(member, '/settings');
  await getButton(page, 'Leave this home').click();
  await confirmDialog(page, 'Leave Cottage?', 'Leave');

  await expect(page.getByRole('heading', { name: 'Flat' })).toBeVisible();
});

test('switching homes switches the role too', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHome(stack, { name: 'Flat' });
  await addMember(stack, (await setUpHome(stack, {
    name: 'Cottage',
    devices: { Kettle: 'outlet' },
  })).owner, owner);
  await openAs(owner);
  await getButton(page, 'Flat, switch home').click();
  await page.getByRole('radio', { name: 'Cottage' }).click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeEnabled();
  await expect(getButton(page, 'Add device')).toHaveCount(0);
});

test('Members offers Retry when the list cannot be loaded', async ({ page, stack, openHome, guard }) => {
  guard.allow(/status of 500/);
  await page.route(`${stack.url}/members`, route => route.fulfill({
    status: 500,
    json: {
      error: { code: 'server_error', message: 'Something went wrong on the server. Try again.' },
    },
  }));
  await openHome({}, '/settings');
  await expect(page.getByRole('radio', { name: 'Away' })).toBeEnabled();
  await getButton(page, 'Members').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Owner (you)')).toBeVisible();
});
