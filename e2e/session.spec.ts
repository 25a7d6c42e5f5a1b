import type { Page } from '@playwright/test';
import { accountRoutes } from '@porchlight/contract/accounts';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

async function submitSignIn(page: Page, email: string, password: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('signing in opens Home, whatever the case of the address', async ({ page, stack }) => {
  const { owner } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  await submitSignIn(page, ` ${owner.email.toUpperCase()} `, owner.password);
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeEnabled();
});

test('a wrong password shows an error and keeps the address', async ({ page, stack, guard }) => {
  guard.allow(/status of 40[01]/);
  const user = await signUp(stack);
  await submitSignIn(page, user.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText('password');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(user.email);
  await expectAccessible(page);
  await screenshots(page, 'sign-in');
});

test('Sign up focuses its first invalid field', async ({ page }) => {
  await page.goto('/sign-up');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeFocused();
  await expectAccessible(page);
  await screenshots(page, 'sign-up');
});

test('a revoked session returns to Sign in and clears the cached home', async ({ page, openHome, guard }) => {
  guard.allow(/status of 401|WebSocket is (closed|already in CLOSING)/);
  const { owner } = await openHome({
    devices: { Lamp: 'light' },
  });
  await expect.poll(() => readStorage(page)).toContain('Lamp');
  await owner.call(accountRoutes.signOut);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await readStorage(page)).not.toContain('Lamp');
});

test('signing out removes the token and the account from the phone', async ({ page, stack, openAs, guard }) => {
  guard.allow(/status of 401/);
  const user = await signUp(stack);
  await openAs(user);
  await expect.poll(() => readStorage(page)).toContain(user.email);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const storage = await readStorage(page);
  expect(storage).not.toContain(user.token);
  expect(storage).not.toContain(user.email);
});
