// Locators and actions for the Automations tab and its editors.
import type { Locator, Page } from '@playwright/test';
import { expect } from '@playwright/test';

export function getAutomationRow(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text });
}

export function getAutomationSwitch(page: Page, text: string): Locator {
  return page.getByRole('switch', { name: text });
}

export async function confirmSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function chooseTargets(page: Page, deviceNames: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Lights and outlets' }).click();
  for (const name of deviceNames)
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await confirmSheet(page);
}

export async function chooseSensor(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Sensor/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

/** Moves a wheel by `stepCount` options with the keyboard. A negative count moves to lower values. */
export async function stepWheel(page: Page, label: string, stepCount: number): Promise<void> {
  const wheel = page.getByRole('slider', { name: label, exact: true });
  for (let index = 0; index < Math.abs(stepCount); index++) {
    await wheel.press(stepCount > 0
      ? 'ArrowUp'
      : 'ArrowDown');
  }
}

export async function saveAutomation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
