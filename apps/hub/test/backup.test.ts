import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { backUp, restore } from '../src/host/backup';
import { createTempDirectory } from './support/temp-directory';
import { startTestHome } from './support/test-home';

async function startWithBackupPaths(kinds) {
  const backupFile = join(createTempDirectory(), 'hub.backup');
  const newDataDir = createTempDirectory();
  const home = await startTestHome(kinds);

  async function replaceHubFromBackup() {
    await home.stopHub();
    restore(newDataDir, backupFile);
    home.dataDir = newDataDir;
    await home.startHub();
  }

  return {
    home,
    device: home.devices[0],
    backupFile,
    replaceHubFromBackup,
  };
}

describe('a backup', () => {
  it('is readable only by its owner', async () => {
    const { home, backupFile } = await startWithBackupPaths([]);
    backUp(home.dataDir, backupFile);
    expect(statSync(backupFile).mode & 0o777).toBe(0o600);
  });

  it('replaces an earlier backup of the same name', async () => {
    const { home, backupFile, replaceHubFromBackup } = await startWithBackupPaths([]);
    backUp(home.dataDir, backupFile);
    await home.updateConfig({ mode: 'away' });
    const { configHash } = home.server.heartbeats.at(-1);
    backUp(home.dataDir, backupFile);
    await replaceHubFromBackup();
    expect(home.server.heartbeats.at(-1).configHash).toBe(configHash);
  });
});

describe('a restore', () => {
  it('is rejected in a data directory that contains a home', async () => {
    const { home, backupFile } = await startWithBackupPaths([]);
    backUp(home.dataDir, backupFile);
    await home.stopHub();
    expect(() => restore(home.dataDir, backupFile)).toThrow('Restore into an empty directory');
  });

  it('is rejected for a truncated backup', async () => {
    const { home, backupFile } = await startWithBackupPaths(['light']);
    backUp(home.dataDir, backupFile);
    truncateSync(backupFile, statSync(backupFile).size / 2);
    expect(() => restore(createTempDirectory(), backupFile)).toThrow('Nothing was changed');
  });
});

describe('a restored hub', () => {
  it('delivers the backed-up outbox and new reports exactly once', async () => {
    const { home, device, backupFile, replaceHubFromBackup } = await startWithBackupPaths(['contact']);
    await home.disconnectHub();
    await home.setDeviceState(device, { battery: 90 });
    home.store.flush();
    backUp(home.dataDir, backupFile);
    await home.connectHub();
    await home.setDeviceState(device, { battery: 80 });
    await replaceHubFromBackup();
    await home.setDeviceState(device, { battery: 70 });
    expect(home.getReports(device, 'battery').map(report => report.value)).toEqual([90, 80, 70]);
  });

  it('does not run a countdown from the time of the backup', async () => {
    const { home, device, backupFile, replaceHubFromBackup } = await startWithBackupPaths(['outlet']);
    await home.sendSetting(device, 'onoff', true);
    await home.sendSetting(device, 'offAfter', 1);
    home.store.flush();
    backUp(home.dataDir, backupFile);
    await home.sendSetting(device, 'offAfter', 0);
    await replaceHubFromBackup();
    await home.advanceClock(2 * MINUTE);
    expect(device.state.on).toBe(true);
  });

  it('continues the energy total of the current hour', async () => {
    const { home, device, backupFile, replaceHubFromBackup } = await startWithBackupPaths(['outlet']);
    await home.setDeviceState(device, { meterKwh: 10 });
    await home.setDeviceState(device, { meterKwh: 10.5 });
    home.store.flush();
    backUp(home.dataDir, backupFile);
    await replaceHubFromBackup();
    await home.setDeviceState(device, { meterKwh: 10.5 });
    await home.setDeviceState(device, { meterKwh: 10.6 });
    expect(home.getEntries('energy').at(-1).kwh).toBe(0.6);
  });

  it('reports a sleeping sensor online before its next check-in', async () => {
    const { home, device, backupFile, replaceHubFromBackup } = await startWithBackupPaths(['contact']);
    backUp(home.dataDir, backupFile);
    home.clearRecordings();
    await replaceHubFromBackup();
    expect(home.getReportedValue(device, 'online')).toBe(true);
  });
});
