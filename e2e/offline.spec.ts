import type { Page } from '@playwright/test';
import { roomRoutes } from '@porchlight/contract/rooms';
import { setUpHome } from '@porchlight/dev/homes';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

/** While `isStalled`, new requests and sockets get no response, and the requests are recorded. */
async function interceptServer(page: Page, serverUrl: string) {
  const server = { isStalled: false, stalledRequests: [] as string[] };
  await page.route(`${serverUrl}/**`, async (route, request) => {
    if (server.isStalled)
      server.stalledRequests.push(`${request.method()} ${new URL(request.url()).pathname}`);
    else
      await route.continue();
  });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!server.isStalled)
      socket.connectToServer();
  });
  return server;
}

test('acceptance 10: an offline phone shows a banner over disabled tiles', async ({ page, context, openHome, guard }) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const { hub, devices } = await openHome({
    devices: { Lamp: 'light', Kettle: 'outlet', Door: 'contact' },
  });
  const tile = page.getByRole('switch', { name: 'Lamp' });
  devices.Lamp.virtual.set({ on: true });
  await expect(tile).toBeChecked();
  await expect(tile).toBeEnabled();
  const onlineBackground = await tile.evaluate(element => getComputedStyle(element).backgroundColor);

  await context.setOffline(true);
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expect(page.getByText(/as of .*\d\d:\d\d/)).toBeVisible();
  await expect(tile).toBeDisabled();
  await expect(tile).not.toHaveCSS('background-color', onlineBackground);
  await tile.click({ force: true });
  await expectAccessible(page);
  await screenshots(page, 'home-offline');

  await context.setOffline(false);
  await expect(tile).toBeEnabled();
  await expect(tile).toBeChecked();
  expect(hub.commands).toEqual([]);
});

test('an offline hub shows a banner over disabled tiles', async ({ page, openHome }) => {
  const { hub } = await openHome({
    devices: { Lamp: 'light' },
  });
  await hub.setFaults({ offline: true });
  await expect(page.getByText('Hub offline')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeDisabled();
});

test('a read from a stalled server is retried once before the banner appears', async ({ page, stack, openHome }) => {
  const server = await interceptServer(page, stack.url);
  const accountLoaded = page.waitForResponse('**/account');
  const { owner } = await openHome({
    devices: { Lamp: 'light' },
  });
  await accountLoaded;

  server.isStalled = true;
  // The open socket delivers `home:changed`, which starts the read.
  await owner.call(roomRoutes.create, {
    body: { name: 'Hall' },
  });
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeDisabled();
  expect(server.stalledRequests.filter(request => request === 'GET /home')).toHaveLength(2);
});

test('a write to a stalled server is never sent again, even after reconnecting', async ({ page, stack, openHome }) => {
  const server = await interceptServer(page, stack.url);
  const { hub, devices } = await openHome({
    devices: { Heater: 'outlet', Lamp: 'light' },
  });
  await expect(page.getByRole('switch', { name: 'Heater' })).toBeEnabled();

  server.isStalled = true;
  await page.getByRole('switch', { name: 'Heater' }).click();
  await expect(page.getByText('No connection to the server')).toBeVisible();
  server.isStalled = false;
  // A resent write would reach the hub before this later command.
  await page.getByRole('switch', { name: 'Lamp' }).click();
  await expect.poll(() => devices.Lamp.virtual.state.on).toBe(true);

  expect(server.stalledRequests.filter(request => request === 'POST /commands')).toHaveLength(1);
  expect(hub.commands).toMatchObject([
    { ieee: devices.Lamp.zigbeeIeee },
  ]);
});

test('the cached Home appears before any response from the server', async ({ page, stack, openHome }) => {
  const server = await interceptServer(page, stack.url);
  await openHome({
    devices: { Lamp: 'light' },
  });
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeEnabled();

  server.isStalled = true;
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Lamp', disabled: true })).toBeVisible();
});

test('without a cache, Home loads by itself once the server is back', async ({ page, stack, openAs, guard }) => {
  guard.allow(/ERR_CONNECTION_REFUSED/);
  const { owner } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  await stack.stopServer();
  await openAs(owner);
  await expect(page.getByText('Could not load your home')).toBeVisible();
  await expectAccessible(page);

  await stack.startServer();
  await expect(page.getByRole('switch', { name: 'Lamp' })).toBeEnabled();
});
