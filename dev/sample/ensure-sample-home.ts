import type { Stack } from '../stack';
import type { SampleHome } from './create-sample-home';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deleteHome, homeExists } from '../records';
import { startStack } from '../stack';
import { createSampleHome } from './create-sample-home';
import { startSampleHub } from './sample-hub';
import { seedConfiguration } from './seed-configuration';
import { seedHistory } from './seed-history';
import { seedMembers } from './seed-members';

/** Run in this order, once, on a new sample home. */
const SEED_STEPS: ((home: SampleHome) => Promise<void>)[] = [
  seedConfiguration,
  seedHistory,
  seedMembers,
];

/** Returns the home's ID. A home that was seeded before only gets a new hub. */
async function setUpSampleHome(stack: Stack, dataDirectory: string): Promise<string> {
  // This file exists only during seeding, so finding it here means that the previous run was interrupted.
  const incompleteHomeIdPath = join(dataDirectory, 'incomplete-home-id');
  if (existsSync(incompleteHomeIdPath))
    await deleteHome(stack.db, readFileSync(incompleteHomeIdPath, 'utf8'));
  rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory, { recursive: true });

  const { hub, stop } = await startSampleHub(stack, dataDirectory);
  const home = await createSampleHome(stack, hub);
  const { rooms } = await home.owner.snapshot();
  if (rooms.length === 0) {
    writeFileSync(incompleteHomeIdPath, home.homeId);
    for (const seed of SEED_STEPS)
      await seed(home);
    rmSync(incompleteHomeIdPath);
  }
  await hub.settled();
  await stop();
  return home.homeId;
}

/**
 * Creates the sample home unless both the database and `dataDirectory` already hold it. It uses a private stack, so
 * that no client can see a partly seeded home or step the clock during seeding.
 */
export async function ensureSampleHome(databaseUrl: string, dataDirectory: string): Promise<void> {
  const homeIdPath = join(dataDirectory, 'home-id');
  const stack = await startStack({ databaseUrl });
  try {
    if (existsSync(homeIdPath) && await homeExists(stack.db, readFileSync(homeIdPath, 'utf8')))
      return;
    console.log('Setting up the sample home: forming its Zigbee network and pairing its devices…');
    writeFileSync(homeIdPath, await setUpSampleHome(stack, dataDirectory));
  }
  finally {
    await stack.close();
  }
}
