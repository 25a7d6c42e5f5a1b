import { accountRoutes } from '@porchlight/contract/accounts';
import { homeRoutes } from '@porchlight/contract/homes';
import { createClient } from '@porchlight/dev/client/client';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

it('rejects a handshake without a session', async () => {
  const { homeId } = await setUpHome(stack);
  await expect(createClient(stack.url, { homeId }).listen()).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
});

it('rejects a handshake with the id of another home', async () => {
  const [own, foreign] = await Promise.all([
    setUpHome(stack),
    setUpHome(stack),
  ]);
  await expect(own.owner.at(foreign.homeId).listen()).rejects.toMatchObject({
    data: { code: 'not_a_member' },
  });
});

it('disconnects a socket that asks to join another home', async () => {
  const [own, foreign] = await Promise.all([
    setUpHome(stack),
    setUpHome(stack),
  ]);
  const { socket } = await own.owner.listen();
  socket.emit('join', { homeId: foreign.homeId });
  await expect.poll(() => socket.connected).toBe(false);
});

it('delivers no messages of another home', async () => {
  const [own, foreign] = await Promise.all([
    setUpHome(stack),
    setUpHome(stack, {
      devices: { Lamp: 'light' },
    }),
  ]);
  const listener = await own.owner.listen();
  await foreign.owner.command({ deviceId: foreign.devices.Lamp.id, cluster: 'onoff', value: true });
  // Messages arrive in order, so any leak would precede this one.
  await own.owner.call(homeRoutes.change, {
    body: { name: 'Renamed' },
  });
  await listener.waitFor('home:changed');
  expect(listener.messages.filter(([, message]) => message.homeId !== own.homeId)).toEqual([]);
});

it('disconnects the socket of a session that signs out', async () => {
  const person = await signUp(stack);
  const { socket } = await person.listen();
  await person.call(accountRoutes.signOut);
  await expect.poll(() => socket.connected).toBe(false);
});
