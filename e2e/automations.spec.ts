import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { deviceRoutes } from '@porchlight/contract/devices';
import { LIMITS } from '@porchlight/contract/limits';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '@porchlight/dev/homes';
import { expectAccessible } from './support/accessibility';
import { chooseSensor, chooseTargets, getAutomationRow, getAutomationSwitch, saveAutomation } from './support/automations';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const LAMP_TIMER = 'Every day at 07:00, switch on Lamp';

function createTimer(owner, target) {
  return owner.call(timerRoutes.create, {
    body: {
      time: '07:00',
      action: 'on',
      targets: [target.id],
    },
  });
}

async function setUpHomeWithTimer(stack) {
  const home = await setUpHome(stack, {
    devices: { Lamp: 'light', Heater: 'outlet' },
  });
  await createTimer(home.owner, home.devices.Lamp);
  return home;
}

test('acceptance 12: deleting a timer\'s only device disables the timer and flags it "no targets"', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHomeWithTimer(stack);
  await openAs(owner);

  await page.getByRole('button', { name: 'Open Lamp' }).click();
  await page.getByRole('button', { name: 'Delete device' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('tab', { name: 'Automations' }).click();

  await expect(getAutomationRow(page, '07:00')).toContainText(/no targets/i);
  await expect(getAutomationSwitch(page, '07:00')).not.toBeChecked();
  await expect(getAutomationSwitch(page, '07:00')).toBeDisabled();
});

test('a flagged timer can be enabled once it has a target again', async ({ page, stack, openAs }) => {
  const { owner, devices } = await setUpHomeWithTimer(stack);
  await owner.call(deviceRoutes.remove, {
    params: { id: devices.Lamp.id },
  });
  await openAs(owner, '/automations');

  await getAutomationRow(page, 'No targets').click();
  await screenshots(page, 'timer-flagged');
  await chooseTargets(page, ['Heater']);
  await saveAutomation(page);
  await getAutomationSwitch(page, 'switch on Heater').click();

  await expect.poll(owner.snapshot).toMatchObject({
    timers: [
      {
        enabled: true,
        flag: null,
        targets: [devices.Heater.id],
      },
    ],
  });
});

test('a rule whose sensor was deleted can be given a sensor of another type', async ({ page, openHome }) => {
  const { owner, devices } = await openHome({
    devices: { Lamp: 'light', Door: 'contact', Landing: 'motion' },
  }, '/automations');
  await owner.call(ruleRoutes.create, {
    body: {
      sensorId: devices.Door.id,
      event: 'open',
      action: 'on',
      targets: [devices.Lamp.id],
    },
  });
  await owner.call(deviceRoutes.remove, {
    params: { id: devices.Door.id },
  });

  await getAutomationRow(page, 'No sensor').click();
  await chooseSensor(page, 'Landing');
  await saveAutomation(page);

  await expect(getAutomationSwitch(page, 'When Landing detects motion, switch on Lamp')).toBeEnabled();
});

test('the empty state offers both editors', async ({ page, openHome }) => {
  await openHome({}, '/automations');

  await expect(page.getByRole('button', { name: 'New timer' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'New sensor rule' })).toBeEnabled();
  await screenshots(page, 'automations-empty');
  await expectAccessible(page);
});

test('each timer and rule is listed as a sentence', async ({ page, stack, openAs }) => {
  const { owner, devices } = await setUpHome(stack, {
    devices: {
      'Reading lamp beside the window': 'light',
      'Coffee machine': 'outlet',
      'Heater': 'outlet',
      'Front door': 'contact',
      'Hall sensor': 'motion',
    },
  });
  const [lamp, coffeeMachine, heater, door, motionSensor] = Object.values(devices);
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: lamp.id, level: 40 },
      ],
    },
  });
  await owner.call(timerRoutes.create, {
    body: {
      kind: 'sunset',
      offsetMin: -15,
      action: 'scene',
      sceneId: scene.id,
    },
  });
  await owner.call(timerRoutes.create, {
    body: {
      time: '06:45',
      days: [1, 2, 3, 4, 5],
      action: 'on',
      targets: [coffeeMachine.id],
    },
  });
  await createTimer(owner, heater);
  await owner.call(deviceRoutes.remove, {
    params: { id: heater.id },
  });
  await owner.call(ruleRoutes.create, {
    body: {
      sensorId: door.id,
      event: 'open',
      awayOnly: true,
      action: 'on',
      targets: [lamp.id],
    },
  });
  await owner.call(ruleRoutes.create, {
    body: {
      sensorId: motionSensor.id,
      event: 'motion',
      thenOffMin: 5,
      windowStart: '22:00',
      windowEnd: '06:00',
      action: 'scene',
      sceneId: scene.id,
    },
  });

  await openAs(owner, '/automations');

  await expect(page.getByText(/, (?:switch|activate) /)).toHaveText([
    'On weekdays at 06:45, switch on Coffee machine',
    'Every day at 07:00, switch on a deleted device',
    'Every day 15 min before sunset, activate Evening',
    'When Front door opens, switch on Reading lamp beside the window',
    'When Hall sensor detects motion, activate Evening, then off after 5 min without motion',
  ]);
  await screenshots(page, 'automations');
  await expectAccessible(page);
});

test('the switch disables a timer', async ({ page, stack, openAs }) => {
  const { owner } = await setUpHomeWithTimer(stack);
  await openAs(owner, '/automations');

  await getAutomationSwitch(page, LAMP_TIMER).click();

  await expect.poll(owner.snapshot).toMatchObject({
    timers: [
      { enabled: false },
    ],
  });
  await expect(getAutomationRow(page, LAMP_TIMER)).toContainText('Has not run yet');
});

test('the switch reverts and an error is shown when the request fails', async ({ page, stack, openAs, guard }) => {
  guard.allow(/ERR_FAILED/);
  const { owner } = await setUpHomeWithTimer(stack);
  await page.route(`${stack.url}/timers/*`, route => route.abort());
  await openAs(owner, '/automations');

  await getAutomationSwitch(page, LAMP_TIMER).click();

  await expect(page.getByText('The server did not answer')).toBeVisible();
  await expect(getAutomationSwitch(page, LAMP_TIMER)).toBeChecked();
});

test('a notice is shown until the hub has received a change', async ({ page, stack, openAs }) => {
  const { owner, hub } = await setUpHomeWithTimer(stack);
  const notice = page.getByText('The hub has not received your latest changes');
  await hub.setFaults({ offline: true });
  await openAs(owner, '/automations');

  await getAutomationSwitch(page, LAMP_TIMER).click();
  await expect(notice).toBeVisible();
  await screenshots(page, 'automations-hub-offline');

  await hub.setFaults({ offline: false });
  await expect(notice).toBeHidden();
});

test('the list is read-only while the phone is offline', async ({ page, context, stack, openAs, guard }) => {
  guard.allow(/ERR_INTERNET_DISCONNECTED/);
  const { owner } = await setUpHomeWithTimer(stack);
  await openAs(owner, '/automations');
  await expect(getAutomationSwitch(page, LAMP_TIMER)).toBeEnabled();

  await context.setOffline(true);

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(getAutomationSwitch(page, LAMP_TIMER)).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Add automation' })).toBeDisabled();
  await screenshots(page, 'automations-offline');
});

test('adding is blocked at the limit of automations', async ({ page, stack, openAs }) => {
  const { owner, devices } = await setUpHome(stack, {
    devices: { Lamp: 'light' },
  });
  for (let index = 0; index < LIMITS.automationsPerHome; index++)
    await createTimer(owner, devices.Lamp);

  await openAs(owner, '/automations');

  await expect(page.getByText('You have reached the limit of 100 automations')).toBeVisible();
  await expect(getAutomationSwitch(page, LAMP_TIMER).first()).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Add automation' })).toBeDisabled();
});
