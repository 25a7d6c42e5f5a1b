import { deviceRoutes } from '@porchlight/contract/devices';
import { expectAccessible } from './support/accessibility';
import { dragSlider, getSlider, openDeviceDetail, pressKeys } from './support/device-detail';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

test('acceptance 4: dragging a light from 40 % to 80 % reaches the hub and shows on its tile', async ({ page, openHome }) => {
  const { owner, hub, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await owner.command({ deviceId: Lamp.id, cluster: 'level', value: 40 });
  await openDeviceDetail(page, 'Lamp');
  await expect(getSlider(page, 'Brightness')).toHaveAttribute('aria-valuenow', '40');

  await dragSlider(getSlider(page, 'Brightness'), 80);
  await page.mouse.up();

  await expect.poll(() => hub.commands.at(-1)).toMatchObject({ ieee: Lamp.zigbeeIeee, cluster: 'level', value: 80 });
  await screenshots(page, 'light');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId(`tile-${Lamp.id}`)).toContainText('80 %');
});

test('acceptance 8: natural lighting shows 6500 K at solar noon, and moving the slider switches it off', async ({ page, stack, openHome }) => {
  const { owner, hub, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await owner.command({ deviceId: Lamp.id, cluster: 'onoff', value: true });
  await owner.call(deviceRoutes.change, {
    params: { id: Lamp.id },
    body: { naturalLight: true },
  });
  await hub.settled();
  await stack.setClock((await owner.snapshot()).today!.noon);
  await page.reload();
  const naturalSwitch = page.getByRole('switch', { name: 'Natural lighting' });
  const temperatureSlider = getSlider(page, 'Colour temperature');

  await openDeviceDetail(page, 'Lamp');
  await expect(temperatureSlider).toHaveAttribute('aria-valuetext', '6500 K');
  await expect(page.getByText('Now 6500 K')).toBeVisible();
  await expect(naturalSwitch).toBeChecked();

  await dragSlider(temperatureSlider, 3000);
  await page.mouse.up();
  await expect.poll(async () => (await owner.snapshot()).devices[0]?.state).toMatchObject({ ctKelvin: 3000, naturalLight: false });
  await expect(naturalSwitch).not.toBeChecked();
});

test('switching natural lighting on at night sets the light to 2200 K', async ({ page, stack, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await stack.setClock((await owner.snapshot()).today!.end);
  await owner.command({ deviceId: Lamp.id, cluster: 'ct', value: 5000 });
  await openDeviceDetail(page, 'Lamp');

  await page.getByRole('switch', { name: 'Natural lighting' }).click();

  await expect(getSlider(page, 'Colour temperature')).toHaveAttribute('aria-valuetext', '2200 K');
  await expect(page.getByRole('switch', { name: 'Natural lighting' })).toBeChecked();
});

test('light detail is accessible with the white and the colour controls', async ({ page, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');
  await expect(getSlider(page, 'Colour temperature')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'light-off');

  await page.getByRole('radio', { name: 'Colour', exact: true }).click();
  await page.getByRole('radio', { name: 'Violet' }).click();
  await expect(getSlider(page, 'Colour wheel').locator('canvas')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'light-colour');
});

test('the keyboard operates the brightness and colour temperature sliders', async ({ page, openHome }) => {
  const { devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');

  await pressKeys(getSlider(page, 'Brightness'), ['Home', 'PageUp', 'ArrowRight']);
  await pressKeys(getSlider(page, 'Colour temperature'), ['End', 'ArrowRight', 'ArrowLeft']);

  await expect.poll(() => Lamp.virtual.state).toMatchObject({ on: true, level: 12, ctKelvin: 6450 });
});

test('the keyboard operates the colour wheel and the saturation slider', async ({ page, openHome }) => {
  const { devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');
  await page.getByRole('radio', { name: 'Colour', exact: true }).press('Space');

  await pressKeys(getSlider(page, 'Colour wheel'), ['PageUp', 'ArrowRight']);
  await pressKeys(getSlider(page, 'Saturation'), ['PageDown']);

  await expect.poll(() => Lamp.virtual.state).toMatchObject({ hue: 20, sat: 90, ctKelvin: null });
  await expect(getSlider(page, 'Colour wheel')).toHaveAttribute('aria-valuetext', 'Orange, 20 degrees');
});

test('dragging on the colour wheel sets hue and saturation before the pointer is released', async ({ page, openHome }) => {
  const { devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');
  await page.getByRole('radio', { name: 'Colour', exact: true }).click();
  const wheel = getSlider(page, 'Colour wheel');
  await wheel.hover();
  const bounds = (await wheel.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(bounds.x + 8, bounds.y + bounds.height / 2, { steps: 8 });

  await expect.poll(() => Lamp.virtual.state).toMatchObject({ on: true, hue: 180, sat: 100 });
});

test('the colour wheel stays on red after a bulb that takes only xy has confirmed it', async ({ page, openHome }) => {
  const { owner } = await openHome({
    devices: { Lamp: 'xyBulb' },
  });
  await openDeviceDetail(page, 'Lamp');
  await page.getByRole('radio', { name: 'Colour', exact: true }).click();
  const wheel = getSlider(page, 'Colour wheel');
  const { width, height } = (await wheel.boundingBox())!;

  await wheel.click({
    position: { x: width - 8, y: height / 2 },
  });
  await expect.poll(async () => (await owner.snapshot()).devices[0]?.state.sat).toBe(100);
  // Reloading discards the optimistic state.
  await page.reload();

  await expect(wheel).toHaveAttribute('aria-valuetext', 'Red, 0 degrees');
  await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
});

test('a white swatch replaces the light\'s colour', async ({ page, openHome }) => {
  const { owner, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await owner.command({
    deviceId: Lamp.id,
    cluster: 'color',
    value: { hue: 272, sat: 85 },
  });
  await openDeviceDetail(page, 'Lamp');
  await expect(page.getByRole('radio', { name: 'Violet' })).toBeChecked();

  await page.getByRole('radio', { name: 'White', exact: true }).click();
  await page.getByRole('radio', { name: 'Warm' }).click();

  await expect.poll(() => Lamp.virtual.state).toMatchObject({ hue: null, sat: null, ctKelvin: 2700 });
});

test('a fast drag is throttled, delivers its last value and never moves the thumb backwards', async ({ page, openHome }) => {
  const maxCommandsPerSecond = 5;
  const { owner, hub, devices: { Lamp } } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');
  await hub.setFaults({ delayMs: 300 });
  const slider = getSlider(page, 'Brightness');
  const valuesHandle = await slider.evaluateHandle((element) => {
    const values: number[] = [];
    new MutationObserver(() => values.push(Number(element.ariaValueNow))).observe(element, {
      attributeFilter: ['aria-valuenow'],
    });
    return values;
  });

  const startTime = Date.now();
  await dragSlider(slider, 1, 200);
  await page.mouse.up();
  await expect.poll(async () => (await owner.snapshot()).devices[0]?.state.level).toBe(1);
  const elapsedSeconds = (Date.now() - startTime) / 1000;

  const shownValues = await valuesHandle.jsonValue();
  expect(shownValues).toEqual(shownValues.toSorted((first, second) => second - first));
  expect(shownValues.at(-1)).toBe(1);
  expect(Lamp.virtual.state).toMatchObject({ on: true, level: 1 });
  expect(hub.commands.length).toBeLessThanOrEqual(1 + elapsedSeconds * maxCommandsPerSecond);
});

test('a slider rolls back when its light does not respond', async ({ page, openHome }) => {
  const { hub } = await openHome({
    devices: { Lamp: 'light' },
  });
  await openDeviceDetail(page, 'Lamp');
  await hub.setFaults({ drop: true });
  const slider = getSlider(page, 'Brightness');

  await slider.press('PageDown');
  await expect(slider).toHaveAttribute('aria-valuenow', '90');

  await expect(page.getByText('Device did not respond')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});
