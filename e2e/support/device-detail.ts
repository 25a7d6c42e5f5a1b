import type { Locator, Page } from '@playwright/test';

const THUMB_SIZE = 32;

export async function openDeviceDetail(page: Page, deviceName: string): Promise<void> {
  await page.getByRole('button', { name: `Open ${deviceName}` }).click();
}

/** Matches only an enabled slider, so that actions wait until the app is connected. */
export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, disabled: false });
}

export async function pressKeys(control: Locator, keys: string[]): Promise<void> {
  for (const key of keys)
    await control.press(key);
}

/** Drags the thumb to `targetValue` in `stepCount` pointer moves, and leaves the pointer down. */
export async function dragSlider(slider: Locator, targetValue: number, stepCount = 12): Promise<void> {
  await slider.hover();
  const bounds = (await slider.boundingBox())!;
  const readNumber = async (attribute: string) => Number(await slider.getAttribute(attribute));
  const min = await readNumber('aria-valuemin');
  const max = await readNumber('aria-valuemax');
  const getX = (value: number) => bounds.x + THUMB_SIZE / 2 + (value - min) / (max - min) * (bounds.width - THUMB_SIZE);
  const y = bounds.y + bounds.height / 2;

  const { mouse } = slider.page();
  await mouse.move(getX(await readNumber('aria-valuenow')), y);
  await mouse.down();
  await mouse.move(getX(targetValue), y, { steps: stepCount });
}
