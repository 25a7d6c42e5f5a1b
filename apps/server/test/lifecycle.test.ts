import { expect, it } from 'vitest';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

it('closes immediately after it has started', async () => {
  await stack.stopServer();
  await stack.startServer();
  await stack.stopServer();
  await expect(fetch(`${stack.url}/health`)).rejects.toThrow('fetch failed');
});
