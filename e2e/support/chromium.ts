import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import process from 'node:process';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const found = CHROMIUM_PATH ?? PROGRAMS.flatMap(program => PATH.split(delimiter).map(folder => join(folder, program))).find(existsSync);
  if (!found)
    throw new Error('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to the program.');
  return found;
}

/** A Chromium that can reach this computer alone. */
export function chromiumOptions(moreArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1', ...moreArgs],
  };
}
