import { accountRoutes } from '@porchlight/contract/accounts';
import { homeRoutes } from '@porchlight/contract/homes';
import { formatHubId } from '@porchlight/contract/typed-input';
import { ACCESS_REVOKED_LOGS, auditScreen, confirmDialog, getButton, getField } from './support/interactions';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('the mode is set to Away', async ({ page, openHome }) => {
  const { owner } = await openHome({
    devices: { Kettle: 'outlet' },
  }, '/settings');
  await expect(page.getByRole('radio', { name: 'Away' })).toBeEnabled();
  await auditScreen(page, 'settings');
  await page.getByRole('radio', { name: 'Away' }).click();

  await expect.poll(async () => (await owner.snapshot()).home?.mode).toBe('away');
});

test('the home\'s name, time zone and location are changed', async ({ page, openHome }) => {
  const { owner } = await openHome({}, '/settings');
  await getButton(page, 'Name and location').click();
  await auditScreen(page, 'home-settings');
  await getField(page, 'Home name').fill('Cottage');
  await getField(page, 'Latitude').fill('38,72');
  await getField(page, 'Longitude').fill('9.14 W');
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search').fill('lisbon');
  await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Cottage' })).toBeVisible();
  expect((await owner.snapshot()).home).toMatchObject({ timeZone: 'Europe/Lisbon', lat: 38.72, lon: -9.14 });
});

test('a tariff typed with a decimal comma is saved', async ({ page, openHome }) => {
  await openHome({}, '/settings');
  await getButton(page, /^Tariff/).click();
  await getField(page, 'Price per kWh').fill('0,30');
  await auditScreen(page, 'tariff');
  await getField(page, 'Currency').fill('gbp');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Tariff/)).toContainText('£0.30 per kWh');
});

test('a blank price clears the tariff', async ({ page, openHome }) => {
  const { owner } = await openHome({}, '/settings');
  await owner.call(homeRoutes.change, {
    body: { tariffPerKwh: 0.3 },
  });
  await getButton(page, /^Tariff.*0\.30/).click();
  await getField(page, 'Price per kWh').clear();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Tariff/)).toContainText('Not set up');
});

test('Hub follows the hub\'s status', async ({ page, openHome }) => {
  const { hub } = await openHome({}, '/hub');
  await expect(page.getByRole('heading', { name: 'Online' })).toBeVisible();
  await expect(getButton(page, 'Remove hub')).toBeEnabled();
  await auditScreen(page, 'hub');
  await hub.setFaults({ offline: true });

  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  await screenshots(page, 'hub-offline');
});

test('a hub is removed and a replacement joins the same home', async ({ page, stack, openHome }) => {
  const { owner } = await openHome({
    devices: { Kettle: 'outlet' },
  }, '/hub');
  const replacement = await stack.startHub();
  await getButton(page, 'Remove hub').click();
  await confirmDialog(page, 'Remove this hub?', 'Remove hub');
  await expect(getButton(page, 'Set up a hub')).toBeVisible();
  await screenshots(page, 'hub-none');
  await getButton(page, 'Set up a hub').click();
  await getField(page, 'Hub ID').fill(formatHubId(replacement.id));
  await getButton(page, 'Connect hub').click();

  await expect(page.getByRole('switch', { name: 'Kettle' })).toBeVisible();
  expect((await owner.snapshot()).hub?.id).toBe(replacement.id);
});

test('the chosen theme survives a restart', async ({ page, openHome }) => {
  await openHome({}, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('Settings blocks the mode while the phone is offline', async ({ page, context, openHome, guard }) => {
  guard.allow(/net::ERR_|WebSocket/);
  await openHome({}, '/settings');
  await expect(page.getByRole('radio', { name: 'Away' })).toBeEnabled();
  await context.setOffline(true);

  await expect(page.getByRole('radio', { name: 'Away' })).toBeDisabled();
  await screenshots(page, 'settings-offline');
});

test('after sign-out the phone holds nothing of the home or the account', async ({ page, openHome, guard }) => {
  guard.allow(ACCESS_REVOKED_LOGS);
  const { owner, homeId, hub } = await openHome({
    name: 'Cottage',
    devices: { Kettle: 'outlet' },
  }, '/settings');
  const privateValues = [
    owner.token,
    owner.email,
    owner.user.id,
    homeId,
    hub.id,
    'Cottage',
    'Kettle',
  ];
  const listStoredValues = () => page.evaluate(values => values.filter(value => JSON.stringify(localStorage).includes(value)), privateValues);
  await expect.poll(listStoredValues).toEqual(privateValues);
  await getButton(page, 'Sign out').click();
  await screenshots(page, 'sign-out');
  await confirmDialog(page, 'Sign out?', 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await owner.attempt(accountRoutes.read)).status).toBe(401);
  expect(await listStoredValues()).toEqual([]);
});
