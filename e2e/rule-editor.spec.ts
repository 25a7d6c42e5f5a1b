import { MINUTE } from '@porchlight/contract/limits';
import { expectAccessible } from './support/accessibility';
import { chooseSensor, chooseTargets, confirmSheet, getAutomationRow, saveAutomation, stepWheel } from './support/automations';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

let home;

function isHallLightOn() {
  return home.devices['Hall light'].virtual.state.on;
}

/** Reports `attr` of the sensor as true and then as false. */
function triggerSensor(sensorName, attr) {
  const ieee = home.devices[sensorName].zigbeeIeee;
  return home.hub.replay([true, false].map(value => ({ ieee, attr, value })));
}

test.beforeEach(async ({ page, stack, openHome }) => {
  // 14:00 at the home in Amsterdam.
  await stack.setClock('2027-07-01T12:00:00Z');
  home = await openHome({
    devices: { 'Hall light': 'light', 'Front door': 'contact', 'Hall sensor': 'motion' },
  }, '/automations');
  await page.getByRole('button', { name: 'New sensor rule' }).click();
  await chooseTargets(page, ['Hall light']);
});

test('an Away-only door rule switches the light only in Away mode', async ({ page }) => {
  await chooseSensor(page, 'Front door');
  await page.getByRole('switch', { name: 'Only when Away' }).click();
  await saveAutomation(page);
  await expect(getAutomationRow(page, 'When Front door opens, switch on Hall light')).toContainText('Only when Away');

  await triggerSensor('Front door', 'contactOpen');
  expect(isHallLightOn()).toBe(false);

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('switch', { name: 'Away', exact: true }).click();
  await expect.poll(home.owner.snapshot).toMatchObject({
    home: { mode: 'away' },
  });
  await triggerSensor('Front door', 'contactOpen');
  await expect.poll(isHallLightOn).toBe(true);
});

test('the row shows the last run in the home\'s time zone', async ({ page }) => {
  const row = getAutomationRow(page, 'When Front door closes, switch on Hall light');
  await chooseSensor(page, 'Front door');
  await page.getByRole('radio', { name: 'Closes' }).click();
  await saveAutomation(page);
  await expect(row).toContainText('Has not run yet');

  await triggerSensor('Front door', 'contactOpen');

  await expect(row).toContainText(/Last ran today at 14:0\d/);
});

test('a motion rule switches the light off again after the chosen minutes', async ({ page, stack }) => {
  await chooseSensor(page, 'Hall sensor');
  await page.getByRole('switch', { name: 'Then switch off' }).click();
  await page.getByRole('button', { name: 'Time without motion' }).click();
  await stepWheel(page, 'Time without motion', -3);
  await confirmSheet(page);
  await screenshots(page, 'rule-editor');
  await expectAccessible(page);
  await saveAutomation(page);
  await expect(getAutomationRow(page, 'then off after 2 min without motion')).toBeVisible();

  await triggerSensor('Hall sensor', 'motion');
  await expect.poll(isHallLightOn).toBe(true);
  await stack.setClock(stack.clock.now() + 2 * MINUTE);

  await expect.poll(isHallLightOn).toBe(false);
});

test('a no-motion rule is saved with its minutes', async ({ page }) => {
  await chooseSensor(page, 'Hall sensor');
  await page.getByRole('radio', { name: 'Detects no motion' }).click();
  await page.getByRole('button', { name: 'Time without motion' }).click();
  await stepWheel(page, 'Time without motion', 2);
  await confirmSheet(page);
  await page.getByRole('radio', { name: 'Switch off' }).click();

  await saveAutomation(page);

  await expect(getAutomationRow(page, 'When Hall sensor detects no motion for 12 min, switch off Hall light')).toBeVisible();
});

test('a time window is saved with the rule', async ({ page }) => {
  await chooseSensor(page, 'Front door');
  await page.getByRole('switch', { name: 'Only at certain times' }).click();
  await page.getByRole('button', { name: 'From' }).click();
  await stepWheel(page, 'Hour', 1);
  await screenshots(page, 'rule-editor-time-sheet');
  await expectAccessible(page);
  await confirmSheet(page);

  await saveAutomation(page);

  await expect(getAutomationRow(page, 'When Front door opens')).toContainText('23:00–06:00');
});

test('a wheel in a sheet applies every repeat of a held key', async ({ page }) => {
  const hourWheel = page.getByRole('slider', { name: 'Hour' });
  await page.getByRole('switch', { name: 'Only at certain times' }).click();
  await page.getByRole('button', { name: 'Until' }).click();
  await hourWheel.focus();

  await Promise.all(Array.from({ length: 10 }, () => page.keyboard.down('ArrowUp')));

  await expect(hourWheel).toHaveAttribute('aria-valuetext', '16');
});

test('a time window that ends when it starts is rejected', async ({ page }) => {
  await chooseSensor(page, 'Front door');
  await page.getByRole('switch', { name: 'Only at certain times' }).click();
  await page.getByRole('button', { name: 'Until' }).click();
  await page.getByRole('slider', { name: 'Hour' }).press('End');
  await stepWheel(page, 'Hour', -1);
  await confirmSheet(page);

  await saveAutomation(page);

  await expect(page.getByText('A time window cannot end when it starts', { exact: true })).toBeVisible();
  await screenshots(page, 'rule-editor-errors');
});

test('a rule without a sensor is rejected', async ({ page }) => {
  await saveAutomation(page);

  await expect(page.getByText('Choose a sensor', { exact: true })).toBeVisible();
});
