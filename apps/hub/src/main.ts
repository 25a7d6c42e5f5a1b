import process from 'node:process';
import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@porchlight/contract/limits';
import { systemClock } from '@porchlight/domain/clock';
import { pino } from 'pino';
import { createHub } from './create-hub';
import { getRadioDirectory, getStorePath, lockDataDirectory } from './host/data-directory';
import { showLabelWhileUnclaimed } from './host/label';
import { inspectMachine } from './host/machine';
import { handleProcessErrors } from './host/process-errors';
import { runProgram } from './host/run-program';
import { readSettings } from './host/settings';
import { openStore } from './store/open-store';
import { createZigbeeRadio } from './zigbee/create-zigbee-radio';

runProgram(() => {
  const { serverUrl, stick, dataDir } = readSettings(process.env);
  const log = pino({ base: null });
  const unlock = lockDataDirectory(dataDir);
  const store = openStore(getStorePath(dataDir), log);
  const radio = createZigbeeRadio({
    ...stick,
    dataDir: getRadioDirectory(dataDir),
    clock: systemClock,
    log,
  });
  const hub = createHub({
    radio,
    store,
    clock: systemClock,
    serverUrl,
    log,
    ...inspectMachine(),
  });
  showLabelWhileUnclaimed(hub, store, console.log);

  let stopping: Promise<never> | undefined;
  async function stop(): Promise<never> {
    await Promise.race([
      hub.flush(),
      setTimeout(SECOND),
    ]);
    await hub.stop();
    store.close();
    unlock();
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => stopping ??= stop());
  handleProcessErrors(log);
});
