import process from 'node:process';
import { exportWebApp, serveWebApp } from '@porchlight/dev/web-export';

/** Exports the app once for all tests. E2E_APP skips that: it names an earlier export's folder, or a running app's address. */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
  const given = process.env.E2E_APP;
  if (given?.startsWith('http'))
    return;
  const { url, close } = await serveWebApp(given || await exportWebApp());
  process.env.E2E_APP = url;
  return close;
}
