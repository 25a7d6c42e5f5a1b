import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@porchlight/contract/limits';

const PATIENCE = 60 * SECOND;
const LONGEST_PAUSE = 100;

/** Asks until the answer is something, and gives that. `what` ends the sentence "Gave up waiting for…". */
export async function until<Found>(what: string, find: () => Found | Promise<Found>): Promise<Exclude<Found, false | null | undefined>> {
  const deadline = performance.now() + PATIENCE;
  for (let tries = 1; performance.now() < deadline; tries++) {
    const found = await find();
    if (found)
      return found as Exclude<Found, false | null | undefined>;
    await pause(Math.min(2 * tries, LONGEST_PAUSE));
  }
  throw new Error(`Gave up waiting for ${what}`);
}
