import type { Locator, Page } from '@playwright/test';
import { openDeviceDetail } from './support/device-detail';
import { getButton } from './support/interactions';
import { expect, test } from './support/test';

const LAMP_COUNT = 40;
const LAMPS = Object.fromEntries(Array.from({ length: LAMP_COUNT }, (_, index) => [`Lamp ${String(index + 1).padStart(2, '0')}`, 'light' as const]));
const SCROLL_OFFSET = 1500;
/** In the middle of the viewport at `SCROLL_OFFSET`. */
const SCROLLED_LAMP_NAME = 'Lamp 21';

/** Scrolls Home to `SCROLL_OFFSET`, and returns the tile of `SCROLLED_LAMP_NAME`. */
async function scrollHome(page: Page): Promise<Locator> {
  const firstTile = page.getByRole('switch', { name: 'Lamp 01', disabled: false });
  await firstTile.evaluate((element, top) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto')
      scroller = scroller.parentElement!;
    scroller.scrollTop = top;
  }, SCROLL_OFFSET);
  const tile = page.getByRole('switch', { name: SCROLLED_LAMP_NAME });
  await expect(tile).toBeInViewport({ ratio: 1 });
  // Hovering waits until the tile's position is stable.
  await tile.hover();
  return tile;
}

/** Whether the element accepts keyboard focus. */
function isFocusable(control: Locator): Promise<boolean> {
  return control.evaluate((element) => {
    element.focus();
    return element === document.activeElement;
  });
}

test('Home keeps its scroll position after Device detail and Back', async ({ page, openHome }) => {
  await openHome({ devices: LAMPS });
  const tile = await scrollHome(page);
  const expectedBounds = await tile.boundingBox();

  await openDeviceDetail(page, SCROLLED_LAMP_NAME);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => tile.boundingBox()).toEqual(expectedBounds);
});

test('Home keeps its scroll position while another tab opens a screen', async ({ page, openHome }) => {
  await openHome({ devices: LAMPS });
  const tile = await scrollHome(page);
  const expectedBounds = await tile.boundingBox();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect.poll(() => tile.boundingBox()).toEqual(expectedBounds);
});

test('a covered screen takes no keyboard focus', async ({ page, openHome }) => {
  const { devices } = await openHome({
    devices: { Lamp: 'light' },
  });
  const tile = page.getByTestId(`tile-${devices.Lamp.id}`).getByRole('switch', { includeHidden: true, disabled: false });
  expect(await isFocusable(tile)).toBe(true);

  await openDeviceDetail(page, 'Lamp');
  await expect.poll(() => isFocusable(tile)).toBe(false);
});

test('an inactive tab takes no keyboard focus', async ({ page, openHome }) => {
  await openHome({
    devices: { Lamp: 'light' },
  });
  const tile = page.getByRole('switch', { name: 'Lamp', includeHidden: true, disabled: false });
  expect(await isFocusable(tile)).toBe(true);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect.poll(() => isFocusable(tile)).toBe(false);
});
