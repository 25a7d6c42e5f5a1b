import { ruleRoutes } from '@porchlight/contract/automations';
import { setUpHome } from '@porchlight/dev/homes';
import { confirmEmail } from '@porchlight/dev/mail-codes';
import { addMember } from '@porchlight/dev/members';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const DEVICES = { 'Front door': 'contact', 'Hall light': 'light' } as const;

test('acceptance 7: an away-only rule ignores the door in Home mode, and in Away turns the light on and notifies', async ({ page, stack, openHome, mailTo }) => {
  const { owner, hub, devices: { 'Front door': door, 'Hall light': light } } = await openHome({ devices: DEVICES });
  await confirmEmail(stack, owner);
  await owner.call(ruleRoutes.create, {
    body: {
      sensorId: door.id,
      event: 'open',
      action: 'on',
      targets: [light.id],
      awayOnly: true,
    },
  });
  const setDoorOpen = (value: boolean) => hub.replay([
    { ieee: door.zigbeeIeee, attr: 'contactOpen', value },
  ]);
  const notification = page.getByRole('alert').filter({ hasText: 'Front door opened' });
  const awaySwitch = page.getByRole('switch', { name: 'Away' });
  await expect(awaySwitch).toBeEnabled();

  await setDoorOpen(true);
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  expect(light.virtual.state.on).toBe(false);
  expect(await notification.count()).toBe(0);
  await setDoorOpen(false);
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();

  await Promise.all([
    page.waitForResponse('**/alerts/settings'),
    awaySwitch.click(),
  ]);
  await setDoorOpen(true);

  await expect(notification).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Hall light' })).toBeChecked();
  expect(light.virtual.state.on).toBe(true);
  await mailTo(owner.email, /^Front door opened/);
});

test('switching to Away names an open door and leads to e-mail confirmation', async ({ page, openHome }) => {
  const { hub, devices } = await openHome({ devices: DEVICES });
  await hub.replay([
    { ieee: devices['Front door'].zigbeeIeee, attr: 'contactOpen', value: true },
  ]);

  await page.getByRole('switch', { name: 'Away' }).click();

  await expect(page.getByText('Alerts cannot reach you yet')).toBeVisible();
  await expect(page.getByText('Front door is still open.')).toBeVisible();
  await screenshots(page, 'away-notice');
  await page.getByRole('button', { name: 'Confirm e-mail address' }).click();
  await expect(page).toHaveURL(/confirm-email/);
});

test('a member who sets a sensor to Always is notified in Home mode', async ({ page, stack, openAs }) => {
  const { owner, hub, devices } = await setUpHome(stack, { devices: DEVICES });
  await openAs(await addMember(stack, owner), '/notifications');
  const alwaysOption = page.getByRole('radiogroup', { name: 'Front door' }).getByRole('radio', { name: 'Always' });

  await Promise.all([
    page.waitForResponse('**/notify-pref'),
    alwaysOption.click(),
  ]);
  await hub.replay([
    { ieee: devices['Front door'].zigbeeIeee, attr: 'contactOpen', value: true },
  ]);

  await expect(page.getByRole('alert')).toContainText('Front door opened');
});

test('a test alert appears in the app, and says that an unconfirmed address got no mail', async ({ page, openHome }) => {
  await openHome({ devices: DEVICES }, '/notifications');
  await expect(page.getByText('Address not confirmed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send a test alert' })).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Send a test alert' }).click();

  await expect(page.getByRole('alert')).toContainText('Test alert sent');
  await expect(page.getByText('No e-mail was sent')).toBeVisible();
  await screenshots(page, 'notifications-test');
});

test('the local PushService registers its token after sign-in', async ({ page, openHome }) => {
  const [response] = await Promise.all([
    page.waitForResponse('**/push-tokens'),
    openHome(),
  ]);

  expect(await response.json()).toMatchObject({
    platform: 'web',
    token: expect.stringMatching(/^local-/),
  });
});
