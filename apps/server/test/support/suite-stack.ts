import { startStack } from '@porchlight/dev/stack';
import { afterAll, afterEach } from 'vitest';

/** Starts one stack for the calling test file. Virtual hubs are stopped after each test. */
export async function startSuiteStack(options = {}) {
  const stack = await startStack(options);
  afterEach(() => Promise.all([
    ...stack.hubs.values(),
  ].map(stack.stopHub)));
  afterAll(() => stack.close());
  return stack;
}
