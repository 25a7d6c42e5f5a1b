import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { startChild } from '../../../../bench/support/child';

const HUB_DIRECTORY = join(import.meta.dirname, '../..');

export function closeAfterTest(resource) {
  onTestFinished(() => resource.close());
  return resource;
}

/** Builds the production bundles into a directory of their own, so that parallel test files do not overwrite them. */
export async function buildHub() {
  mkdirSync(join(HUB_DIRECTORY, 'dist'), { recursive: true });
  const outputDirectory = mkdtempSync(join(HUB_DIRECTORY, 'dist/test-'));
  await promisify(execFile)('npm', ['run', 'build', '--', outputDirectory], { cwd: HUB_DIRECTORY });

  function runToExit(script, args, env) {
    return new Promise((resolve) => {
      execFile(process.execPath, [
        join(outputDirectory, script),
        ...args,
      ], { env, timeout: 60_000 }, (error, stdout, stderr) => {
        resolve({
          exitCode: error ? error.code : 0,
          stdout,
          stderr,
        });
      });
    });
  }

  return {
    startMain: env => closeAfterTest(startChild(process.execPath, [
      join(outputDirectory, 'main.js'),
    ], { env })),
    /** A file size limit of 0 makes every write of the process fail. prlimit exists only on Linux. */
    startMainOnFullDisk: env => closeAfterTest(startChild('prlimit', [
      '--fsize=0:',
      process.execPath,
      join(outputDirectory, 'main.js'),
    ], { env })),
    runMain: env => runToExit('main.js', [], env),
    runAdmin: (dataDir, ...args) => runToExit('admin.js', args, { HUB_DATA_DIR: dataDir }),
    close: () => rmSync(outputDirectory, { recursive: true }),
  };
}
