import type { Page } from '@playwright/test';
import { formatHubId } from '@porchlight/contract/typed-input';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

async function submitClaim(page: Page, hubId: string) {
  await page.getByLabel('Hub ID').fill(hubId);
  await page.getByLabel('Latitude').fill('52,37');
  await page.getByLabel('Longitude').fill('4.90');
  await page.getByRole('button', { name: 'Connect hub' }).click();
}

test('acceptance 1: a new account claims a hub and sees the empty Home', async ({ page, stack }) => {
  const hub = await stack.startHub();
  await page.goto('/');
  await page.getByRole('button', { name: 'New here? Sign up' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${hub.id}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await submitClaim(page, formatHubId(hub.id).toLowerCase());

  await expect(page.getByText('Hub online')).toBeVisible();
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add device' }).last()).toBeEnabled();
  await screenshots(page, 'home-empty');
});

test('acceptance 2: another account\'s hub is already claimed', async ({ page, stack, openAs, guard }) => {
  guard.allow(/status of 409/);
  const { hub } = await setUpHome(stack);
  const user = await signUp(stack);
  await openAs(user);
  await submitClaim(page, hub.id);

  await expect(page.getByText('Already claimed')).toBeInViewport();
  expect(await user.snapshot()).toMatchObject({ home: null, hub: null });
  await expectAccessible(page);
  await screenshots(page, 'hub-setup');
});

test('an unknown hub ID shows "Hub not found"', async ({ page, stack, openAs, guard }) => {
  guard.allow(/status of 404/);
  await openAs(await signUp(stack));
  await submitClaim(page, '0000-0000-0000');
  await expect(page.getByText('Hub not found')).toBeInViewport();
});

test('an offline hub cannot be claimed', async ({ page, stack, openAs, guard }) => {
  guard.allow(/status of 409/);
  const hub = await stack.startHub();
  await hub.setFaults({ offline: true });
  await openAs(await signUp(stack));
  await submitClaim(page, hub.id);
  await expect(page.getByText('Hub offline – check power and network')).toBeInViewport();
});

test('a time zone is found by a city in it', async ({ page, stack, openAs }) => {
  const [hub, user] = await Promise.all([
    stack.startHub(),
    signUp(stack),
  ]);
  await openAs(user);
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search').fill('rotterdam');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await screenshots(page, 'hub-setup-time-zone');
  await page.getByRole('radio', { name: 'Europe/Amsterdam' }).click();
  await submitClaim(page, hub.id);

  await expect(page.getByText('No devices yet')).toBeVisible();
  expect((await user.snapshot()).home?.timeZone).toBe('Europe/Amsterdam');
});

test('the phone\'s location fills in the coordinates, to two decimals', async ({ page, context, stack, openAs }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.86882, longitude: 151.20929 });
  await openAs(await signUp(stack));
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByLabel('Latitude')).toHaveValue('-33.87');
  await expect(page.getByLabel('Longitude')).toHaveValue('151.21');
});

test('a second hub starts a second home', async ({ page, stack, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  }, '/hub-setup');
  const secondHub = await stack.startHub();
  await page.getByLabel('Home name').fill('Cabin');
  await submitClaim(page, secondHub.id);

  await expect(page.getByRole('button', { name: 'Cabin, switch home' })).toBeVisible();
  await expect(page.getByText('No devices yet')).toBeVisible();
});
