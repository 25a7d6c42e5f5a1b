import type { Page } from '@playwright/test';
import type { VirtualDevice } from '@porchlight/dev/house/device';
import type { Kind } from '@porchlight/dev/house/models';
import { extractCode, MAIL_SUBJECTS } from '@porchlight/dev/mail-codes';
import { chooseSensor, confirmSheet, getAutomationRow, saveAutomation } from './support/automations';
import { openDeviceDetail } from './support/device-detail';
import { getButton, getField } from './support/interactions';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const READING_LAMP = 'Reading lamp beside the window';
const HALL_SENSOR = 'Motion sensor above the stairs';
const DEVICES_BY_ROOM: Record<string, Record<string, Kind>> = {
  'Living room': {
    [READING_LAMP]: 'light',
    'Ceiling light': 'hueBulb',
    'Bookshelf': 'xyBulb',
    'Television and the loudspeaker': 'outlet',
    'Sofa remote': 'toggleRemote',
  },
  'Kitchen': {
    'Worktop': 'ikeaBulb',
    'Dining table': 'light',
    'Freezer': 'outlet',
    'Kitchen window': 'contact',
  },
  'Hall': {
    'Hall light': 'narrowBulb',
    'Porch light': 'silentBulb',
    [HALL_SENSOR]: 'motion',
    'Front door': 'contact',
  },
  'Bedroom': {
    'Left bedside lamp': 'light',
    'Right bedside lamp': 'light',
    'Electric blanket': 'ikeaOutlet',
    'Bedside dimmer': 'hueRemote',
  },
  'Guest bedroom on the top floor': {
    'Guest light': 'ikeaBulb',
    'Heater': 'outlet',
    'Skylight': 'contact',
    'Guest switch': 'remote',
  },
  'Garage': {
    'Garage light': 'unlistedBulb',
    'Workbench': 'fadeDeafBulb',
    'Dehumidifier': 'outlet',
    'Garage sensor': 'pulsingMotion',
  },
};

async function createAccount(page: Page, email: string) {
  await getButton(page, 'New here? Sign up').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
}

async function nameJoinedDevice(page: Page, deviceName: string, room: { name: string; isNew: boolean }) {
  await getButton(page, /^Set up /).click();
  await getField(page, 'Name').fill(deviceName);
  if (room.isNew) {
    await page.getByRole('radio', { name: 'New room' }).click();
    await getField(page, 'New room\'s name').fill(room.name);
  }
  else {
    await expect(page.getByRole('radio', { name: room.name, exact: true })).toBeChecked();
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, `Edit ${deviceName}`)).toBeInViewport();
}

async function pickDevice(page: Page, deviceName: string) {
  await getField(page, 'Search').fill(deviceName);
  await page.getByRole('checkbox', { name: deviceName }).click();
  await confirmSheet(page);
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('a home of 25 devices in 6 rooms is set up and shared through the app alone', async ({ page, stack, mailTo, openSecondPhone }) => {
  test.slow();
  const hub = await stack.startHub();
  const memberEmail = `member-${hub.id.toLowerCase()}@example.com`;
  const devices: Record<string, VirtualDevice> = {};

  await test.step('the owner signs up and claims the hub', async () => {
    await page.goto('/');
    await createAccount(page, `owner-${hub.id}@example.com`);
    await getField(page, 'Hub ID').fill(hub.id);
    await getField(page, 'Latitude').fill('40.71');
    await getField(page, 'Longitude').fill('-74.01');
    await getButton(page, 'Connect hub').click();
  });

  await test.step('the owner pairs the devices room by room', async () => {
    await getButton(page, 'Add device').last().click();
    for (const [roomName, kindByName] of Object.entries(DEVICES_BY_ROOM)) {
      for (const [index, [deviceName, kind]] of Object.entries(kindByName).entries()) {
        devices[deviceName] = hub.house.add(kind);
        await nameJoinedDevice(page, deviceName, { name: roomName, isNew: index === 0 });
      }
    }
    await screenshots(page, 'whole-home-pairing');
    await getButton(page, 'Done').click();
  });

  await test.step('the remote switches its lamp', async () => {
    await openDeviceDetail(page, 'Sofa remote');
    await getButton(page, 'Choose lights and outlets').click();
    // Bookshelf comes first by name in the first room.
    await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Bookshelf');
    await pickDevice(page, READING_LAMP);
    await expect(page.getByText('Switches 1 device')).toBeVisible();
    await hub.settled();
    devices['Sofa remote'].press('toggle');
    await getButton(page, 'Back').click();
    await expect(page.getByRole('switch', { name: READING_LAMP })).toBeChecked();
    await screenshots(page, 'whole-home');
  });

  await test.step('the owner captures a scene', async () => {
    await openTab(page, 'Scenes');
    await getButton(page, 'New scene').click();
    await getField(page, 'Name').fill('Reading');
    await getButton(page, 'Capture current').click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('On now')).toBeVisible();
  });

  await test.step('the owner adds a sunset timer', async () => {
    await openTab(page, 'Automations');
    await getButton(page, /^New timer/).click();
    await page.getByRole('radio', { name: 'Sunset' }).click();
    await getButton(page, /^Lights and outlets/).click();
    await pickDevice(page, 'Porch light');
    await saveAutomation(page);
    await expect(getAutomationRow(page, 'switch on Porch light')).toContainText('Next run');
  });

  await test.step('a motion rule switches the hall light', async () => {
    await getButton(page, 'Add automation').click();
    await getButton(page.getByRole('dialog'), /^New sensor rule/).click();
    await chooseSensor(page, HALL_SENSOR);
    await getButton(page, /^Lights and outlets/).click();
    await pickDevice(page, 'Hall light');
    await saveAutomation(page);
    await expect(getAutomationRow(page, 'switch on Hall light')).toBeVisible();
    await hub.settled();
    await hub.replay([
      { ieee: devices[HALL_SENSOR].ieee, attr: 'motion', value: true },
    ]);
    await expect.poll(() => devices['Hall light'].state.on).toBe(true);
  });

  await test.step('the owner invites a member', async () => {
    await openTab(page, 'Settings');
    await getButton(page, /^Members/).click();
    await getButton(page, 'Invite someone').click();
    await getField(page, 'E-mail').fill(memberEmail);
    await getButton(page, 'Send invitation').click();
  });

  await test.step('the member joins and controls the lights', async () => {
    const code = extractCode(await mailTo(memberEmail, MAIL_SUBJECTS.invitation));
    const memberPage = await openSecondPhone(null);
    await createAccount(memberPage, memberEmail);
    await getField(memberPage, 'Invitation code').fill(code);
    await getButton(memberPage, 'Join home').click();

    await getButton(memberPage, 'Turn all lights off').click();
    await expect.poll(() => devices[READING_LAMP].state.on).toBe(false);
    await screenshots(memberPage, 'whole-home-member');
    await openTab(memberPage, 'Scenes');
    await getButton(memberPage, 'Activate Reading').click();
    await expect.poll(() => devices[READING_LAMP].state.on).toBe(true);
  });
});
