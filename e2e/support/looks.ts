import type { Page } from '@playwright/test';
import { join } from 'node:path';
import process from 'node:process';

export const SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const MOST_FRAMES = 120;
const QUIET_FRAMES = 4;

/** Waits until the page stops changing. One that never does, like the pairing radar, is taken as it is. */
async function stillness(page: Page): Promise<void> {
  await page.evaluate(async ({ most, enough }) => {
    await document.fonts.ready;
    let quiet = 0;
    const observer = new MutationObserver(() => quiet = 0);
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < most && quiet++ < enough; frame++)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
    const ending = document.getAnimations().filter(({ effect, playState }) => playState === 'running' && effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map(animation => animation.finished));
  }, { most: MOST_FRAMES, enough: QUIET_FRAMES });
}

/** Ends in the light theme, in which every test starts. */
export async function inBothThemes(page: Page, look: (theme: 'light' | 'dark') => Promise<unknown>): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await stillness(page);
    await look(colorScheme);
  }
}

/** With SCREENSHOTS set to a folder, saves the page there at both sizes and in both themes. */
export async function screenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  const original = page.viewportSize();
  if (!folder || !original)
    return;
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    await inBothThemes(page, theme => page.screenshot({
      path: join(folder, `${name}-${size}-${theme}.png`),
    }));
  }
  await page.setViewportSize(original);
  await stillness(page);
}
