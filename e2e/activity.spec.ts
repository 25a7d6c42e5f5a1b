import type { Stack } from '@porchlight/dev/stack';
import { homeRoutes } from '@porchlight/contract/homes';
import { HOUR } from '@porchlight/contract/limits';
import { setUpHome } from '@porchlight/dev/homes';
import { events } from '@porchlight/server/features/events/tables';
import { expectAccessible } from './support/accessibility';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

/** Returns the owner of a home with 130 events, none of them from today. */
async function setUpLongHistory(stack: Stack) {
  const { owner, homeId } = await setUpHome(stack);
  await stack.db.insert(events).values(Array.from({ length: 130 }, (_, index) => ({
    homeId,
    kind: 'sensor',
    source: 'sensor',
    topic: 'open',
    summary: `Door ${index + 1} opened`,
    at: new Date(stack.clock.now() - (26 + index * 5) * HOUR).toISOString(),
  } as const)));
  return owner;
}

test('groups events by the home\'s days and shows the home\'s times', async ({ page, stack, openAs }) => {
  await stack.setClock('2027-07-01T10:00:00Z');
  const { owner, hub, devices } = await setUpHome(stack, {
    devices: { Hall: 'motion' },
  });
  const times = ['2027-06-28T12:00:00Z', '2027-06-30T21:59:00Z', '2027-06-30T22:01:00Z'];
  await hub.replay(times.map(ts => ({
    ieee: devices.Hall.zigbeeIeee,
    attr: 'motion',
    value: true,
    ts,
  })));

  await openAs(owner, '/activity');

  const headingsAndRows = page.getByRole('heading', { level: 2 }).or(page.getByRole('button', { name: 'Hall detected motion' }));
  await expect(headingsAndRows).toHaveText([
    'Today',
    /00:01/,
    'Yesterday',
    /23:59/,
    'Monday 28 June',
    /14:00/,
  ]);
  await expectAccessible(page);
});

test('shows a slider drag live as one row that names the user', async ({ page, openHome }) => {
  const { owner, devices } = await openHome({
    devices: { Lamp: 'light' },
  }, '/activity');
  await expect(page.getByText('was added')).toBeVisible();

  for (const value of [20, 50, 80])
    await owner.command({ deviceId: devices.Lamp.id, cluster: 'level', value });

  await expect(page.getByRole('button', { name: 'Lamp set to' })).toHaveText([/Lamp set to 80.*Owner, in the app/]);
});

test('filters by device and by type', async ({ page, openHome }) => {
  const { owner, hub, devices } = await openHome({
    devices: { Lamp: 'light', Door: 'contact' },
  }, '/activity');
  await owner.command({ deviceId: devices.Lamp.id, cluster: 'onoff', value: true });
  await hub.replay([
    { ieee: devices.Door.zigbeeIeee, attr: 'contactOpen', value: true },
  ]);
  const rows = page.getByText(/Lamp turned on|Door opened/);

  await page.getByRole('button', { name: 'Filter by device' }).click();
  await page.getByRole('radio', { name: 'Lamp' }).click();
  await expect(rows).toHaveText(['Lamp turned on']);

  await page.getByRole('radio', { name: 'Sensors' }).click();
  await expect(page.getByText('No matching activity')).toBeVisible();
  await screenshots(page, 'activity-no-match');

  await page.getByRole('button', { name: 'Show all activity' }).click();
  await expect(rows).toHaveCount(2);
});

test('loads older pages while scrolling to the end of the history', async ({ page, stack, openAs }) => {
  await openAs(await setUpLongHistory(stack), '/activity');
  await page.getByText('Door 1 opened').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('That is everything')).toBeInViewport({ timeout: 200 });
  }).toPass({
    intervals: [50],
  });

  await expect(page.getByText('Door 130 opened')).toBeInViewport();
});

test('brings the first event of a new day into view above a long list', async ({ page, stack, openAs }) => {
  const owner = await setUpLongHistory(stack);
  await openAs(owner, '/activity');
  await expect(page.getByText('Door 1 opened')).toBeVisible();

  await owner.call(homeRoutes.change, {
    body: { mode: 'away' },
  });

  await expect(page.getByText('Mode set to Away')).toBeAttached();
  await expectAccessible(page);
  await expect(page.getByText('Mode set to Away')).toBeInViewport();
});

test('offers a retry when the first page fails to load', async ({ page, guard, openHome }) => {
  guard.allow(/status of 500/);
  await page.route('**/events*', async route => route.fulfill({
    response: await route.fetch(),
    status: 500,
    json: {
      error: { code: 'server_error', message: 'Failed' },
    },
  }));
  await openHome({}, '/activity');
  await expect(page.getByText('Could not load activity')).toBeVisible();
  await screenshots(page, 'activity-error');
  await expectAccessible(page);
});
