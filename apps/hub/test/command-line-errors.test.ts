import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock } from '@porchlight/domain/clock';
import Database from 'libsql';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { getStorePath, lockDataDirectory } from '../src/host/data-directory';
import { openStore } from '../src/store/open-store';
import { buildHub } from './support/built-hub';
import { startFakeServer } from './support/fake-server';
import { createTempDirectory } from './support/temp-directory';

let build;
let server;

beforeAll(async () => {
  [build, server] = await Promise.all([
    buildHub(),
    startFakeServer(systemClock),
  ]);
});
afterAll(() => Promise.all([
  build.close(),
  server.close(),
]));

function createDataDirectory() {
  const dataDir = createTempDirectory();
  openStore(getStorePath(dataDir)).close();
  return dataDir;
}

function createTextFile(name = 'notes.txt', directory = createTempDirectory()) {
  const file = join(directory, name);
  writeFileSync(file, 'plain text');
  return file;
}

function buildEnv(overrides) {
  const directory = createTempDirectory();
  return {
    SERVER_URL: server.url,
    HUB_DATA_DIR: directory,
    ZIGBEE_PORT: join(directory, 'ttyMissing'),
    ZIGBEE_ADAPTER: 'zstack',
    ...overrides,
  };
}

function expectOneLineError({ exitCode, stderr }, message) {
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringContaining(message),
  ]);
  expect(exitCode).toBe(1);
}

describe('the hub exits with a one-line error for', () => {
  it.each([
    [
      'a missing SERVER_URL',
      { SERVER_URL: undefined },
      'Set SERVER_URL',
    ],
    [
      'an unknown ZIGBEE_ADAPTER',
      { ZIGBEE_ADAPTER: 'sonoff' },
      'Set ZIGBEE_ADAPTER',
    ],
  ])('%s', async (_, overrides, message) => {
    expectOneLineError(await build.runMain(buildEnv(overrides)), message);
  });

  it('a HUB_DATA_DIR that is a file', async () => {
    expectOneLineError(await build.runMain(buildEnv({
      HUB_DATA_DIR: createTextFile(),
    })), 'Set HUB_DATA_DIR');
  });

  it('a HUB_DATA_DIR that another hub has locked', async () => {
    const dataDir = createDataDirectory();
    onTestFinished(lockDataDirectory(dataDir));
    expectOneLineError(await build.runMain(buildEnv({ HUB_DATA_DIR: dataDir })), 'Stop it first');
  });

  it('a corrupt store', async () => {
    const dataDir = createTempDirectory();
    createTextFile('hub.db', dataDir);
    expectOneLineError(await build.runMain(buildEnv({ HUB_DATA_DIR: dataDir })), 'restore a backup');
  });

  it('a store of a newer version', async () => {
    const dataDir = createTempDirectory();
    const db = new Database(getStorePath(dataDir));
    db.exec('pragma user_version = 1000');
    db.close();
    expectOneLineError(await build.runMain(buildEnv({ HUB_DATA_DIR: dataDir })), 'Upgrade the hub');
  });
});

describe('a hub with no coordinator at ZIGBEE_PORT', () => {
  it('logs the port and stays connected to the server', async () => {
    const child = build.startMain(buildEnv());
    await child.until('a warning that names the port', () => child.output().includes('ttyMissing'));
    await expect.poll(() => server.heartbeats.at(-1)).toMatchObject({ radioReady: false });
  });
});

describe('an admin command exits with a one-line error for', () => {
  it('a missing file argument', async () => {
    expectOneLineError(await build.runAdmin(createDataDirectory(), 'backup'), 'backup FILE');
  });

  it('a HUB_DATA_DIR with no store', async () => {
    expectOneLineError(await build.runAdmin(createTempDirectory(), 'reset'), 'Set HUB_DATA_DIR');
  });

  it('a reset of a running hub', async () => {
    const dataDir = createDataDirectory();
    onTestFinished(lockDataDirectory(dataDir));
    expectOneLineError(await build.runAdmin(dataDir, 'reset'), 'Stop it first');
  });

  it('a backup into a missing directory', async () => {
    const file = join(createTempDirectory(), 'missing/hub.backup');
    expectOneLineError(await build.runAdmin(createDataDirectory(), 'backup', file), 'Choose an existing, writable directory');
  });

  it('a backup over an unrelated file, which stays intact', async () => {
    const file = createTextFile();
    expectOneLineError(await build.runAdmin(createDataDirectory(), 'backup', file), 'Choose another file name');
    expect(readFileSync(file, 'utf8')).toBe('plain text');
  });

  it('a restore from a file that is not a backup', async () => {
    expectOneLineError(await build.runAdmin(createTempDirectory(), 'restore', createTextFile()), 'is not a hub\'s backup');
  });
});
