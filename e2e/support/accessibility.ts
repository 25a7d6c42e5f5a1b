import type { Page } from '@playwright/test';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { inBothThemes } from './looks';

const SMALLEST_TARGET = 44;
const ROLES = [
  'button',
  'link',
  'switch',
  'checkbox',
  'radio',
  'tab',
  'slider',
  'menuitem',
];
const TARGETS = [
  'a[href]',
  'button',
  'input',
  'select',
  'textarea',
  ...ROLES.map(role => `[role=${role}]`),
].join();

function smallTargets(page: Page): Promise<string[]> {
  return page.locator(TARGETS).filter({ visible: true }).evaluateAll((elements, smallest) => elements.flatMap((element) => {
    const { width, height } = (element.closest('label') ?? element).getBoundingClientRect();
    // WCAG exempts a link in running text.
    const exempt = element.closest('[aria-hidden=true], [inert]') || getComputedStyle(element).display === 'inline';
    return exempt || Math.round(Math.min(width, height)) >= smallest
      ? []
      : `"${element.ariaLabel ?? element.textContent}" is ${Math.round(width)} × ${Math.round(height)} points`;
  }), SMALLEST_TARGET);
}

/** Fails on whatever axe rates serious or critical in either theme, and on any target under 44 points. */
export async function expectAccessible(page: Page): Promise<void> {
  const faults: string[] = [];
  await inBothThemes(page, async (theme) => {
    // Legacy mode stays in the page, where the default opens a second one for each run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({
      resultTypes: ['violations'],
    }).analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        faults.push(...nodes.map(node => `${theme} ${id}: ${node.html} ${node.failureSummary}`));
    }
  });
  expect([
    ...faults,
    ...await smallTargets(page),
  ], 'accessibility faults').toEqual([]);
}
