import process from 'node:process';

/** What goes wrong at the start is for a person to mend, so it is told in one line. */
export function runProgram(start: () => void): void {
  // The hub's files hold its secret and the Zigbee network's key.
  process.umask(0o077);
  try {
    start();
  }
  catch (error) {
    console.error(error instanceof Error
      ? error.message
      : error);
    process.exit(1);
  }
}
