// Entry point of `npm run dev`.
import process from 'node:process';
import { ensureDevDatabase } from './database';
import { readOptions } from './options';

const PARENT_POLL_INTERVAL_MS = 500;

const cleanups: (() => unknown)[] = [];
let isShuttingDown = false;

async function shutDown(error?: Error): Promise<void> {
  if (isShuttingDown)
    return;
  isShuttingDown = true;
  if (error)
    console.error(error.message);
  while (cleanups.length > 0)
    await Promise.resolve().then(cleanups.pop()).catch(console.error);
  process.exit(error ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => shutDown());

// A signal sent to npm alone ends the shell between npm and this process, and is not forwarded.
const parentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== parentPid)
    void shutDown();
}, PARENT_POLL_INTERVAL_MS);

try {
  const options = await readOptions();
  await ensureDevDatabase();
  // Imported late: the server and hub modules take seconds to load, and invalid options should fail at once.
  const { startServices } = await import('./start-services');
  const summary = await startServices(options, {
    addCleanup: cleanup => cleanups.push(cleanup),
    onFatalError: shutDown,
  });

  console.log('\nPorchlight is running.\n');
  for (const [label, value] of Object.entries(summary))
    console.log(`  ${label}:`.padEnd(12) + value);
  console.log('\nCtrl-C stops everything.');
}
catch (error) {
  await shutDown(error as Error);
}
