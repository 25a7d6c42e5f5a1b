import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is deleted when the test ends. */
export function createTempDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'porchlight-hub-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function findFilesContaining(directory, text) {
  return readdirSync(directory, { recursive: true })
    .map(name => join(directory, name))
    .filter(path => statSync(path).isFile() && readFileSync(path).includes(text));
}
