import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { formatHubId } from '@porchlight/contract/typed-input';
import { signUp } from '@porchlight/dev/people';
import { createQrVideo } from '@porchlight/dev/qr-video';
import { expectAccessible } from './support/accessibility';
import { chromiumOptions } from './support/chromium';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

// Chromium reads the file each time the camera opens.
const VIDEO_PATH = join(tmpdir(), `porchlight-camera-${process.pid}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`]),
});
test.afterEach(() => rm(VIDEO_PATH, { force: true }));

test('scanning the hub\'s label fills in its ID', async ({ page, stack, openAs }) => {
  const hub = await stack.startHub();
  await writeFile(VIDEO_PATH, createQrVideo(formatHubId(hub.id)));
  await openAs(await signUp(stack));
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByLabel('Hub ID')).toHaveValue(formatHubId(hub.id));
});

test('the scanner rejects a QR code that is not a hub ID', async ({ page, stack, openAs }) => {
  await writeFile(VIDEO_PATH, createQrVideo('https://example.com/menu'));
  await openAs(await signUp(stack));
  await page.getByRole('button', { name: 'Scan QR code' }).click();

  await expect(page.getByText('That QR code is not a hub\'s')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'qr-scanner');
});
