import process from 'node:process';
import { backUp, restore } from './host/backup';
import { reset } from './host/reset';
import { runProgram } from './host/run-program';
import { readDataDir, resolveUserPath } from './host/settings';

function administer([command, typedFile]: string[]): string {
  const dataDir = readDataDir(process.env);
  const file = typedFile && resolveUserPath(typedFile, process.env);
  if (command === 'backup' && file) {
    backUp(dataDir, file);
    return `Backed up to ${file}. It holds the hub's secret and the network's key, so keep it private.`;
  }
  if (command === 'restore' && file) {
    restore(dataDir, file);
    return `Restored into ${dataDir}. Leave the old hub off, and start this one.`;
  }
  if (command === 'reset' && !file) {
    reset(dataDir);
    return 'The hub has forgotten its home and its devices. Start it, and it can be claimed again.';
  }
  throw new Error('Say what to do: backup FILE, restore FILE, or reset.');
}

runProgram(() => process.stdout.write(`${administer(process.argv.slice(2))}\n`));
