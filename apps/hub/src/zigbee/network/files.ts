import type { AdapterTypes } from 'zigbee-herdsman';
import { Buffer } from 'node:buffer';
import { randomBytes, randomInt } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

type Keys = AdapterTypes.NetworkOptions;
type Backup = { pan_id: string; extended_pan_id: string; channel: number; network_key: { key: string } };

export type NetworkFiles = {
  network: Keys;
  databasePath: string;
  /** herdsman copies its devices here just before it empties their database. */
  databaseBackupPath: string;
  backupPath: string;
};

/** Light Link channels, which every device scans, that lie between Wi-Fi's 1, 6 and 11. */
const CHANNELS = [15, 20, 25];

const KEYS = 'keys.json';
const DEVICES = 'devices.jsonl';
const KEPT_DEVICES = 'devices.kept.jsonl';
const BACKUP = 'stick-backup.json';

/** A file that a power cut left half written is set aside, as herdsman would never start with it. */
function readJson<Content>(path: string): Content | undefined {
  if (!existsSync(path))
    return undefined;
  const text = readFileSync(path, 'utf8');
  try {
    return JSON.parse(text) as Content;
  }
  catch {
    renameSync(path, `${path}.damaged`);
    return undefined;
  }
}

function deleteFilesWithPrefix(directory: string, prefix: string): void {
  for (const name of readdirSync(directory).filter(name => name.startsWith(prefix)))
    rmSync(join(directory, name));
}

function randomKeys(): Keys {
  const channel = randomInt(CHANNELS.length);
  return {
    panID: randomInt(1, 0xFFF0),
    extendedPanID: [
      ...randomBytes(8),
    ],
    networkKey: [
      ...randomBytes(16),
    ],
    channelList: CHANNELS.slice(channel, channel + 1),
  };
}

function keysOf(backup: Backup): Keys {
  return {
    panID: Number.parseInt(backup.pan_id, 16),
    extendedPanID: [
      ...Buffer.from(backup.extended_pan_id, 'hex'),
    ],
    networkKey: [
      ...Buffer.from(backup.network_key.key, 'hex'),
    ],
    channelList: [backup.channel],
  };
}

/** Puts the directory into a state from which herdsman can start without losing a device, or throws. */
export function prepareFiles(directory: string): NetworkFiles {
  const keysPath = join(directory, KEYS);
  const databasePath = join(directory, DEVICES);
  const databaseBackupPath = join(directory, KEPT_DEVICES);
  const backupPath = join(directory, BACKUP);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  // herdsman keeps the partial file of every failed write, which on a full disk is one every 5 minutes.
  deleteFilesWithPrefix(directory, `${DEVICES}.tmp`);
  if (existsSync(databaseBackupPath))
    renameSync(databaseBackupPath, databasePath);

  const backup = readJson<Backup>(backupPath);
  let network = readJson<Keys>(keysPath);
  if (!network) {
    if (!backup && existsSync(databasePath) && /"type":"(?:Router|EndDevice|GreenPower)"/.test(readFileSync(databasePath, 'utf8')))
      throw new Error(`${directory} lists devices but has lost their network's keys. Restore a backup, or reset the hub and pair them again`);
    network = backup
      ? keysOf(backup)
      : randomKeys();
    writeFileSync(keysPath, JSON.stringify(network), { mode: 0o600, flush: true });
  }
  return {
    network,
    databasePath,
    databaseBackupPath,
    backupPath,
  };
}

/** The devices go first and the keys last, so that a power cut never leaves devices without their network. */
export function deleteFiles(directory: string): void {
  if (!existsSync(directory))
    return;
  for (const prefix of [KEPT_DEVICES, DEVICES, BACKUP, KEYS]) {
    // The prefix also matches our `.damaged` copies and the `.tmp` files of herdsman's failed writes.
    deleteFilesWithPrefix(directory, prefix);
  }
}
