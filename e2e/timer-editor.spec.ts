import { timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { expectAccessible } from './support/accessibility';
import { chooseTargets, getAutomationRow, saveAutomation, stepWheel } from './support/automations';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/New_York' });

let home;

test.beforeEach(async ({ stack, openHome }) => {
  // 05:00 on 1 July at the home in Amsterdam, and still 30 June on the phone.
  await stack.setClock('2027-07-01T03:00:00Z');
  home = await openHome({
    timeZone: 'Europe/Amsterdam',
    devices: { Lamp: 'light', Freezer: 'outlet' },
  }, '/automations');
});

test.describe('new timer', () => {
  test.beforeEach(async ({ page }) => {
    await page.getByRole('button', { name: 'Add automation' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'New timer' }).click();
  });

  test('07:00 set on a phone in New York is 07:00 at the home in Amsterdam', async ({ page }) => {
    await expect(page.getByText('Times are in your home\'s time zone, Europe/Amsterdam')).toBeVisible();
    await chooseTargets(page, ['Lamp']);
    await screenshots(page, 'timer-editor');
    await expectAccessible(page);

    await saveAutomation(page);

    await expect(getAutomationRow(page, 'Every day at 07:00, switch on Lamp')).toContainText('Next run today at 07:00');
    expect((await home.owner.snapshot()).timers).toMatchObject([
      { nextRun: '2027-07-01T05:00:00.000Z' },
    ]);
  });

  test('the hub runs the timer at the chosen time', async ({ page, stack }) => {
    const row = getAutomationRow(page, 'Every day at 06:03, switch on Lamp');
    const lamp = home.devices.Lamp.virtual;
    await stepWheel(page, 'Hour', -1);
    await stepWheel(page, 'Minute', 3);
    await chooseTargets(page, ['Lamp']);
    await saveAutomation(page);
    await expect(row).toBeVisible();
    expect(lamp.state.on).toBe(false);

    await stack.setClock('2027-07-01T04:03:00Z');

    await expect.poll(() => lamp.state.on).toBe(true);
    await expect(row).toContainText('Next run tomorrow at 06:03');
  });

  test('scrolling a wheel selects the item that stops in the middle', async ({ page }) => {
    const hourWheel = page.getByRole('slider', { name: 'Hour' });
    await hourWheel.hover();

    await page.mouse.wheel(0, 125);

    await expect(hourWheel).toHaveAttribute('aria-valuetext', '10');
  });

  test('a scene can be scheduled before sunset on chosen days', async ({ page }) => {
    await home.owner.call(sceneRoutes.create, {
      body: {
        name: 'Evening',
        items: [
          { deviceId: home.devices.Lamp.id, level: 40 },
        ],
      },
    });

    await page.getByRole('radio', { name: 'Sunset' }).click();
    await stepWheel(page, 'Offset', -3);
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await page.getByRole('checkbox', { name: 'Sunday' }).click();
    await page.getByRole('radio', { name: 'Scene' }).click();
    await page.getByRole('button', { name: 'Scene to activate' }).click();
    await page.getByRole('radio', { name: 'Evening' }).click();
    await screenshots(page, 'timer-editor-sunset');
    await saveAutomation(page);

    await expect(getAutomationRow(page, 'On weekdays 15 min before sunset, activate Evening')).toBeVisible();
  });

  test('saving without days or targets shows an error for each', async ({ page }) => {
    await expect(page.getByRole('checkbox')).toHaveCount(7);
    for (const day of await page.getByRole('checkbox').all())
      await day.click();

    await saveAutomation(page);

    await expect(page.getByText('Choose at least one day', { exact: true })).toBeVisible();
    await expect(page.getByText('Choose at least one light or outlet', { exact: true })).toBeVisible();
    await screenshots(page, 'timer-editor-errors');
  });

  test('an error disappears when its field is corrected', async ({ page }) => {
    const error = page.getByText('Choose at least one light or outlet', { exact: true });
    await saveAutomation(page);
    await expect(error).toBeVisible();

    await chooseTargets(page, ['Lamp']);

    await expect(error).toBeHidden();
  });

  test('a failed save keeps the input for another attempt', async ({ page, stack, guard }) => {
    guard.allow(/ERR_FAILED/);
    await page.route(`${stack.url}/timers`, route => route.abort(), { times: 1 });
    await chooseTargets(page, ['Lamp']);
    await saveAutomation(page);
    await expect(page.getByText('The server did not answer')).toBeVisible();

    await saveAutomation(page);

    await expect(getAutomationRow(page, 'switch on Lamp')).toHaveCount(1);
  });

  test('a target that is deleted during editing is left out', async ({ page }) => {
    await chooseTargets(page, ['Lamp', 'Freezer']);
    await home.owner.call(deviceRoutes.remove, {
      params: { id: home.devices.Freezer.id },
    });
    await expect(page.getByRole('button', { name: 'Lights and outlets' })).not.toContainText('Freezer');

    await saveAutomation(page);

    await expect.poll(home.owner.snapshot).toMatchObject({
      timers: [
        {
          targets: [home.devices.Lamp.id],
        },
      ],
    });
  });

  test('switching off a protected outlet shows a warning', async ({ page }) => {
    await home.owner.call(deviceRoutes.change, {
      params: { id: home.devices.Freezer.id },
      body: { protected: true },
    });

    await page.getByRole('radio', { name: 'Switch off' }).click();
    await chooseTargets(page, ['Freezer']);

    await expect(page.getByText('Freezer is protected')).toBeVisible();
  });

  test('leaving with unsaved changes asks for confirmation', async ({ page }) => {
    await stepWheel(page, 'Hour', 1);

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  });
});

test.describe('existing timer', () => {
  test.beforeEach(async ({ page }) => {
    await home.owner.call(timerRoutes.create, {
      body: {
        kind: 'sunrise',
        offsetMin: 7,
        action: 'on',
        targets: [home.devices.Lamp.id],
      },
    });
    await getAutomationRow(page, 'switch on Lamp').click();
  });

  test('editing one field keeps the others', async ({ page }) => {
    await page.getByRole('radio', { name: 'Switch off' }).click();
    await saveAutomation(page);

    await expect(getAutomationRow(page, 'Every day 7 min after sunrise, switch off Lamp')).toBeVisible();
  });

  test('deleting removes it after confirmation', async ({ page }) => {
    await page.getByRole('button', { name: 'Delete timer' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('heading', { name: 'Add your first automation' })).toBeVisible();
    expect((await home.owner.snapshot()).timers).toEqual([]);
  });
});
