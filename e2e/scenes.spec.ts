import { LIMITS } from '@porchlight/contract/limits';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { expectAccessible } from './support/accessibility';
import { getSlider, openDeviceDetail } from './support/device-detail';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('acceptance 6: activating a captured scene returns both lights to their saved states', async ({ page, openHome }) => {
  const { owner, devices: { Lamp, Spot } } = await openHome({
    devices: { Lamp: 'light', Spot: 'light' },
  });
  await owner.command({ deviceId: Lamp.id, cluster: 'ct', value: 2500 });
  await owner.command({ deviceId: Lamp.id, cluster: 'level', value: 30 });
  await owner.command({
    deviceId: Spot.id,
    cluster: 'color',
    value: { hue: 320, sat: 70 },
  });
  await owner.command({ deviceId: Spot.id, cluster: 'level', value: 55 });
  await expect(page.getByTestId(`tile-${Spot.id}`)).toContainText('55 %');

  await page.getByRole('tab', { name: 'Scenes' }).click();
  await expect(page.getByText('Save your first scene')).toBeVisible();
  await screenshots(page, 'scenes-empty');
  await page.getByRole('button', { name: 'New scene' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
  await page.getByRole('button', { name: 'Capture current' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('On now')).toBeVisible();

  await owner.command({
    deviceId: Lamp.id,
    cluster: 'color',
    value: { hue: 120, sat: 100 },
  });
  await owner.command({ deviceId: Lamp.id, cluster: 'level', value: 100 });
  await owner.command({ deviceId: Spot.id, cluster: 'ct', value: 6000 });
  await owner.command({ deviceId: Spot.id, cluster: 'onoff', value: false });
  await expect(page.getByText('On now')).toBeHidden();

  await page.getByRole('button', { name: 'Activate Evening' }).click();
  await expect(page.getByText('Evening activated')).toBeVisible();
  expect(Lamp.virtual.state).toMatchObject({
    on: true,
    level: 30,
    ctKelvin: 2500,
    hue: null,
  });
  expect(Spot.virtual.state).toMatchObject({
    on: true,
    level: 55,
    hue: 320,
    sat: 70,
    ctKelvin: null,
  });
});

test('the list of scenes is accessible', async ({ page, openHome }) => {
  const { owner, devices: { Lamp, Spot } } = await openHome({
    devices: { Lamp: 'light', Spot: 'light' },
  }, '/scenes');
  const scenes = [
    {
      name: 'Dinner',
      items: [
        { deviceId: Lamp.id, level: 70, ctKelvin: 2400 },
        {
          deviceId: Spot.id,
          level: 45,
          hue: 20,
          sat: 80,
        },
      ],
    },
    {
      name: 'Film night',
      items: [
        {
          deviceId: Lamp.id,
          level: 20,
          hue: 230,
          sat: 90,
        },
        {
          deviceId: Spot.id,
          level: 30,
          hue: 300,
          sat: 80,
        },
      ],
    },
    {
      name: 'Homework at the kitchen table',
      items: [
        { deviceId: Lamp.id, level: 100, ctKelvin: 6000 },
      ],
    },
    {
      name: 'Good night',
      items: [
        { deviceId: Lamp.id, on: false },
        { deviceId: Spot.id, on: false },
      ],
    },
  ];
  for (const body of scenes)
    await owner.call(sceneRoutes.create, { body });

  await expect(page.getByRole('button', { name: /^Activate/ })).toHaveCount(scenes.length);
  await expectAccessible(page);
  await screenshots(page, 'scenes');
});

test('a scene of 12 lights sets 11 and names the unpowered one', async ({ page, openHome }) => {
  const poweredLights = Object.fromEntries(Array.from({ length: 11 }, (_, index) => [`Lamp ${index + 1}`, 'light' as const]));
  const { owner, devices } = await openHome({
    devices: { Porch: 'light', ...poweredLights },
  }, '/scenes');
  const lights = Object.values(devices);
  await owner.call(sceneRoutes.create, {
    body: {
      name: 'Welcome',
      items: lights.map(light => ({ deviceId: light.id, level: 45 })),
    },
  });
  devices.Porch.virtual.setPower(false);

  await page.getByRole('button', { name: 'Activate Welcome' }).click();

  await expect(page.getByRole('alert')).toHaveText(/did not respondPorch$/);
  expect(lights.filter(({ virtual }) => virtual.state.on && virtual.state.level === 45)).toHaveLength(11);
});

test('a scene that asks a 2700–6500 K bulb for 2200 K sets it to the slider\'s minimum', async ({ page, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'narrowBulb' },
  }, '/scenes');
  await owner.call(sceneRoutes.create, {
    body: {
      name: 'Candlelight',
      items: [
        { deviceId: Lamp.id, ctKelvin: 2200 },
      ],
    },
  });

  await page.getByRole('button', { name: 'Activate Candlelight' }).click();
  await expect(page.getByText('Candlelight activated')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await openDeviceDetail(page, 'Lamp');

  await expect(getSlider(page, 'Colour temperature')).toHaveAttribute('aria-valuetext', '2700 K');
  await expect(getSlider(page, 'Colour temperature')).toHaveAttribute('aria-valuemin', '2703');
});

test('the editor saves each light\'s settings without sending a command', async ({ page, openHome }) => {
  const { owner, hub, devices: { Lamp, Spot } } = await openHome({
    devices: { Lamp: 'light', Spot: 'silentBulb' },
  }, '/scene');
  await page.getByRole('textbox', { name: 'Name' }).fill('Reading');
  await page.getByRole('button', { name: 'Choose lights' }).click();
  await page.getByRole('checkbox', { name: 'Lamp' }).click();
  await page.getByRole('checkbox', { name: 'Spot' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('switch', { name: 'Lamp' }).click();
  await page.getByRole('button', { name: /^Lamp/ }).click();
  await getSlider(page, 'Brightness').press('PageDown');
  await page.getByRole('radio', { name: 'Warm' }).click();
  await expectAccessible(page);
  await screenshots(page, 'scene-editor');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(async () => (await owner.snapshot()).scenes[0]?.items).toEqual(expect.arrayContaining([
    {
      deviceId: Lamp.id,
      on: true,
      level: 90,
      hue: null,
      sat: null,
      ctKelvin: 2700,
    },
    {
      deviceId: Spot.id,
      on: false,
      level: null,
      hue: null,
      sat: null,
      ctKelvin: null,
    },
  ]));
  expect(hub.commands).toEqual([]);
});

test('the editor requires a name and a light', async ({ page, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  }, '/scene');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toHaveText(['Enter a name', 'Choose at least one light']);
  await screenshots(page, 'scene-editor-errors');
});

test('leaving the editor with unsaved changes asks for confirmation', async ({ page, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  }, '/scene');
  await page.getByRole('textbox', { name: 'Name' }).fill('Reading');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Reading');
});

test('renaming a scene keeps its lights', async ({ page, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  }, '/scenes');
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Reading',
      items: [
        { deviceId: Lamp.id, level: 65 },
      ],
    },
  });

  await page.getByRole('button', { name: 'Edit Reading' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Study');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Activate Study' })).toBeVisible();
  expect((await owner.snapshot()).scenes).toEqual([
    { ...scene, name: 'Study' },
  ]);
});

test('deleting the last scene returns to the empty state', async ({ page, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  }, '/scenes');
  await owner.call(sceneRoutes.create, {
    body: {
      name: 'Reading',
      items: [
        { deviceId: Lamp.id },
      ],
    },
  });

  await page.getByRole('button', { name: 'Edit Reading' }).click();
  await page.getByRole('button', { name: 'Delete scene' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Save your first scene')).toBeVisible();
});

test('the editor keeps its input when the scene limit is reached before saving', async ({ page, guard, openHome }) => {
  guard.allow(/status of 409/);
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  }, '/scene');
  await page.getByRole('textbox', { name: 'Name' }).fill('Reading');
  await page.getByRole('button', { name: 'Capture current' }).click();
  for (let index = 0; index < LIMITS.scenesPerHome; index++) {
    await owner.call(sceneRoutes.create, {
      body: {
        name: `Scene ${index}`,
        items: [
          { deviceId: Lamp.id },
        ],
      },
    });
  }

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert').filter({ hasText: '50 scenes' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Reading');
});
