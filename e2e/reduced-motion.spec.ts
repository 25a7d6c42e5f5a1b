import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const FRAME_COUNT = 20;

/** Reanimated animates in the browser by writing inline styles. */
function countStyleChanges(page: Page): Promise<number> {
  return page.evaluate(async (frameCount) => {
    let changeCount = 0;
    const observer = new MutationObserver(records => changeCount += records.length);
    observer.observe(document, {
      subtree: true,
      attributeFilter: ['style'],
    });
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
    return changeCount;
  }, FRAME_COUNT);
}

test('the pairing radar rotates by default', async ({ page, openHome }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openHome({}, '/add-device');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect.poll(() => countStyleChanges(page)).toBeGreaterThan(FRAME_COUNT / 2);
});

test('the pairing radar is static under reduced motion', async ({ page, openHome }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openHome({}, '/add-device');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect.poll(() => countStyleChanges(page)).toBe(0);
});
