import type { Locator, Page } from '@playwright/test';
import type { Mail } from '@porchlight/dev/mailbox';
import { expectAccessible } from './accessibility';
import { screenshots } from './looks';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function confirmDialog(page: Page, title: string, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog', { name: title }), buttonName).click();
}

export async function auditScreen(page: Page, screenshotName: string): Promise<void> {
  await screenshots(page, screenshotName);
  await expectAccessible(page);
}

/** Renders the HTML part of `mail` as a mail client would, and clicks its button. */
export async function followMailLink(page: Page, mail: Mail): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(mail.html ?? '');
  await page.getByRole('link').click();
}

/** What Chromium logs when the server revokes access: the rejected request, and both ends closing the socket at once. */
export const ACCESS_REVOKED_LOGS = /status of 40[13]|WebSocket is (?:already in CLOSING|closed before)/;
