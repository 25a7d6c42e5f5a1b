import type { Stack } from '@porchlight/dev/stack';
import { homeRoutes } from '@porchlight/contract/homes';
import { HOUR } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { energySamples } from '@porchlight/server/features/energy/tables';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const MIDNIGHT = Date.parse('2027-07-01T00:00:00+02:00');

/** At noon: a heater with samples today at 00:00, 01:00 and 06:00, and a fridge with one from three days ago. */
async function setUpUsage(stack: Stack) {
  await stack.setClock(MIDNIGHT + 12 * HOUR);
  const home = await setUpHome(stack, {
    devices: { Heater: 'outlet', Fridge: 'outlet' },
  });
  const { Heater, Fridge } = home.devices;
  const samples = [
    [Heater, 0, 0.5],
    [Heater, 1, 1.25],
    [Heater, 6, 0.75],
    [Fridge, -72, 4],
  ] as const;
  await stack.db.insert(energySamples).values(samples.map(([{ id }, hour, kwh]) => ({
    deviceId: id,
    hourStart: new Date(MIDNIGHT + hour * HOUR).toISOString(),
    kwh,
  })));
  return home;
}

test('acceptance 9: 24 samples of 0.1 kWh at a tariff of 0.30 show 2.4 kWh and a cost of 0.72 for Today', async ({ page, stack, openAs }) => {
  const now = MIDNIGHT + 23.5 * HOUR;
  await stack.setClock(MIDNIGHT - HOUR);
  const { owner, hub, devices } = await setUpHome(stack, {
    devices: { Heater: 'outlet' },
  });
  await owner.call(homeRoutes.change, {
    body: { tariffPerKwh: 0.3 },
  });
  await stack.setClock(now);
  await hub.replay(Array.from({ length: 25 }, (_, hour) => ({
    ieee: devices.Heater.zigbeeIeee,
    attr: 'meterKwh',
    value: hour / 10,
    ts: Math.min(MIDNIGHT + hour * HOUR, now),
  })));
  await openAs(owner);

  await page.getByRole('button', { name: 'Power', exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Used today' })).toContainText('2.4 kWh');
  await expect(page.getByRole('group', { name: 'Estimated cost' })).toContainText('€0.72');
  await expectAccessible(page);
});

test('shows the value under the pointer, and no value in a gap', async ({ page, stack, openAs }) => {
  const { owner } = await setUpUsage(stack);
  await openAs(owner, '/power');
  const chart = page.getByRole('slider', { name: 'Energy used each hour' });
  await expect(chart.locator('canvas')).toBeVisible();
  const box = (await chart.boundingBox())!;
  const moveToHour = (hour: number) => page.mouse.move(box.x + box.width * (hour + 0.5) / 24, box.y + box.height / 2, { steps: 5 });

  await moveToHour(10);
  await page.mouse.down();
  await moveToHour(3);
  await expect(chart).toHaveAttribute('aria-valuetext', '03:00–04:00: No data');
  await moveToHour(1);
  await page.mouse.up();

  await expect(page.getByText('01:00–02:00')).toBeVisible();
  await expect(page.getByText('1.25 kWh')).toBeVisible();
  await screenshots(page, 'power-gaps');
});

test('totals a period for all outlets and for one, without a cost when no tariff is set', async ({ page, stack, openAs }) => {
  const { owner } = await setUpUsage(stack);
  await openAs(owner, '/power');
  const total = page.getByRole('group', { name: 'Used in 7 days' });

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(total).toContainText('6.5 kWh');
  await page.getByRole('button', { name: /Fridge.*kWh/ }).click();

  await expect(total).toContainText('4 kWh');
  await expect(page.getByText('€')).toHaveCount(0);
});

test('updates the total watts live', async ({ page, openHome }) => {
  const { hub, devices } = await openHome({
    devices: { Heater: 'outlet', Fridge: 'outlet' },
  }, '/power');
  await expect(page.getByRole('slider')).toBeVisible();

  await hub.replay([
    { ieee: devices.Heater.zigbeeIeee, attr: 'watts', value: 1500 },
    { ieee: devices.Fridge.zigbeeIeee, attr: 'watts', value: 45 },
  ]);

  await expect(page.getByText('1,545 W')).toBeVisible();
});
