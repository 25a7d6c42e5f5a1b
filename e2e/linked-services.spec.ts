import type { Page, Route } from '@playwright/test';
import type { Login } from '@porchlight/dev/people';
import { SERVICE_NAMES, serviceSchema } from '@porchlight/contract/links';
import { setUpHome } from '@porchlight/dev/homes';
import { auditScreen, confirmDialog, getButton } from './support/interactions';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const PLAN = {
  devices: { Lamp: 'light' },
} as const;

async function submitLogin(page: Page, { email, password }: Login): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Porchlight password').fill(password);
  await getButton(page, 'Agree and link').click();
}

async function completeLinking(popup: Page, login: Login): Promise<void> {
  await submitLogin(popup, login);
  await expect(popup.getByText('Porchlight is linked.')).toBeVisible();
  await popup.close();
}

test.beforeEach(({ guard, stack }) => guard.allowHost(stack.vendors.url));

for (const service of serviceSchema.options) {
  const name = SERVICE_NAMES[service];

  test(`${name} links, switches a lamp, shows in Activity, and is refused after unlinking`, async ({ page, stack, openHome }) => {
    const vendor = stack.vendors[service];
    const { owner, devices } = await openHome(PLAN, '/settings');
    await getButton(page, 'Linked services').click();

    const popup = page.waitForEvent('popup');
    await getButton(page, `Link ${name}`).click();
    await completeLinking(await popup, owner);
    await expect(page.getByText(/^Linked on /)).toBeVisible();

    const account = vendor.accounts.at(-1)!;
    await vendor.sendCommand(account, { id: devices.Lamp.id, action: 'on' });
    expect(devices.Lamp.virtual.state.on).toBe(true);
    await page.goto('/activity');
    await expect(page.getByText('Lamp turned on').locator('..')).toContainText(name);

    await page.goto('/linked-services');
    await expect(page.getByText(/^Linked on /)).toBeVisible();
    await screenshots(page, `linked-${service}`);
    await getButton(page, `Unlink ${name}`).click();
    await confirmDialog(page, `Unlink ${name}?`, 'Unlink');
    await expect(page.getByText(`${name} is unlinked`)).toBeVisible();

    await expect(vendor.sendCommand(account, { id: devices.Lamp.id, action: 'off' })).rejects.toThrow(/INVALID_AUTHORIZATION_CREDENTIAL|invalid_grant/);
    expect(devices.Lamp.virtual.state.on).toBe(true);
  });
}

test('Linked services is accessible, and its buttons are disabled offline', async ({ page, context, guard, openHome }) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  await openHome({}, '/linked-services');
  const linkButton = getButton(page, 'Link Alexa');
  await expect(linkButton).toBeEnabled();
  await auditScreen(page, 'linked-services');

  await context.setOffline(true);
  await expect(linkButton).toBeDisabled();
  await screenshots(page, 'linked-offline');
});

test('Linked services shows a loading state, then an error with Retry', async ({ page, stack, guard, openHome }) => {
  guard.allow(/status of 500/);
  const heldRequests: Route[] = [];
  await page.route(`${stack.url}/links`, route => void heldRequests.push(route));
  await openHome({}, '/linked-services');
  await expect(page.getByRole('progressbar', { name: 'Loading linked services' })).toBeVisible();
  await screenshots(page, 'linked-loading');

  const failRequest = (route: Route) => route.fulfill({ status: 500 });
  await page.route(`${stack.url}/links`, failRequest);
  await Promise.all(heldRequests.map(failRequest));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await auditScreen(page, 'linked-error');
});

test('the consent page shows a wrong password and keeps the address', async ({ page, stack }) => {
  const { owner } = await setUpHome(stack);
  await page.goto(stack.vendors.google.linkUrl);
  await expect(page.getByRole('heading', { name: 'Link to Google', exact: true })).toBeVisible();
  await screenshots(page, 'consent');

  await submitLogin(page, { email: owner.email, password: 'wrong password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail address or password');
  await expect(page.getByLabel('E-mail address')).toHaveValue(owner.email);
  await auditScreen(page, 'consent-error');
});

test('Cancel on the consent page returns access_denied to the vendor', async ({ page, stack }) => {
  await page.goto(stack.vendors.alexa.linkUrl);
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page.getByText('Porchlight was not linked (access_denied).')).toBeVisible();
});

test('an owner of two homes selects the one to link', async ({ page, stack }) => {
  const { owner } = await setUpHome(stack);
  await setUpHome(stack, { ...PLAN, owner, name: 'Cabin' });
  await page.goto(stack.vendors.alexa.linkUrl);
  await submitLogin(page, owner);
  await page.getByRole('radio', { name: 'Cabin' }).check();
  await auditScreen(page, 'consent-homes');

  await getButton(page, 'Agree and link').click();
  await expect(page.getByText('Porchlight is linked.')).toBeVisible();
  expect(stack.vendors.alexa.accounts.at(-1)?.devices).toMatchObject([
    { name: 'Lamp' },
  ]);
});

test('the console links an account, lists devices and sends a command', async ({ page, context, stack, guard, consoleUrl }) => {
  guard.allowHost(consoleUrl);
  const { owner, devices } = await setUpHome(stack, PLAN);
  await page.goto(`${consoleUrl}/#vendors/ifttt`);
  const popup = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Link an account' }).click();
  await completeLinking(await popup, owner);

  const account = page.getByRole('region', { name: `IFTTT account ${stack.vendors.ifttt.accounts.length}` });
  await getButton(account, 'List devices').click();
  await account.getByRole('article', { name: 'Lamp' }).getByRole('button', { name: 'Turn on' }).click();
  await expect(account.getByText('actions/turn_on', { exact: true })).toBeVisible();
  expect(devices.Lamp.virtual.state.on).toBe(true);
  await screenshots(page, 'console-vendors');
});
