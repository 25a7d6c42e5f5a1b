import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens for a moment and answers with the port: a free one for 0. Rejects if it is taken. */
export async function tryPort(port: number, host = LOOPBACK): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}
