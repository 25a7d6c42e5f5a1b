import { hubRoutes } from '@porchlight/contract/hubs';
import { formatHubId } from '@porchlight/contract/typed-input';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test.beforeEach(({ guard, consoleUrl }) => guard.allowHost(consoleUrl));

test('the console shows the actual state of a bulb', async ({ page, stack, consoleUrl }) => {
  const { owner, devices } = await setUpHome(stack, {
    devices: {
      Lamp: 'light',
      Heater: 'outlet',
      Door: 'contact',
      Landing: 'motion',
      Dimmer: 'remote',
    },
  });
  await page.goto(consoleUrl);

  await owner.command({ deviceId: devices.Lamp.id, cluster: 'level', value: 80 });

  await expect(page.getByRole('article', { name: 'Lamp' })).toContainText('On · 80 %');
  await screenshots(page, 'console');
  await expectAccessible(page);
});

test('opening a door in the console is reported to the server', async ({ page, stack, consoleUrl }) => {
  const { owner } = await setUpHome(stack, {
    devices: { Door: 'contact' },
  });
  await page.goto(consoleUrl);

  await page.getByRole('article', { name: 'Door' }).getByRole('button', { name: 'Open' }).click();

  await expect.poll(owner.snapshot).toMatchObject({
    devices: [
      {
        state: { contactOpen: true },
      },
    ],
  });
});

test('a device put into pairing in the console joins the home', async ({ page, stack, consoleUrl }) => {
  const { owner } = await setUpHome(stack);
  await owner.call(hubRoutes.startPairing);
  await page.goto(consoleUrl);

  await page.getByLabel('Product').selectOption('Innr smart plug');
  await page.getByRole('button', { name: 'Put into pairing' }).click();

  await expect.poll(owner.snapshot).toMatchObject({
    devices: [
      { type: 'outlet' },
    ],
  });
});

test('the clock is set in the home\'s time zone', async ({ page, stack, consoleUrl }) => {
  await setUpHome(stack, { timeZone: 'Europe/Amsterdam' });
  await page.goto(consoleUrl);

  await page.getByLabel('Date and time').fill('2030-07-01T07:00');
  await page.getByRole('button', { name: 'Jump' }).click();

  await expect(page.getByRole('region', { name: 'Clock' })).toContainText('1 Jul 2030, 07:0');
  expect(new Date(stack.clock.now()).toISOString()).toContain('2030-07-01T05:0');
});

test('the console shows the label of a new hub', async ({ page, stack, consoleUrl }) => {
  await page.goto(consoleUrl);

  await page.getByRole('button', { name: 'New hub' }).click();

  await expect.poll(() => stack.hubs.size).toBe(1);
  const [hubId] = stack.hubs.keys();
  await expect(page.getByRole('region', { name: 'Hub label' })).toContainText(formatHubId(hubId));
});

test('the console lists the mail that the server sends', async ({ page, stack, consoleUrl }) => {
  const { email } = await signUp(stack);

  await page.goto(`${consoleUrl}/#mail`);

  await expect(page.getByRole('article').filter({ hasText: email })).toContainText('Confirm your e-mail address');
  await screenshots(page, 'console-mail');
});
