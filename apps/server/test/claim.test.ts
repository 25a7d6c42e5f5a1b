import { hubRoutes } from '@porchlight/contract/hubs';
import { setUpHome } from '@porchlight/dev/homes';
import { signUp } from '@porchlight/dev/people';
import { expect, it } from 'vitest';
import { startSuiteStack } from './support/suite-stack';

const stack = await startSuiteStack();

function claimHub(person, fields) {
  return person.call(hubRoutes.claim, {
    body: {
      name: 'Home',
      timeZone: 'Europe/Amsterdam',
      lat: 52.37,
      lon: 4.9,
      ...fields,
    },
  });
}

it('creates a home with an online hub for a new account', async () => {
  const person = await signUp(stack);
  const hub = await stack.startHub();
  await claimHub(person, { hubId: hub.id });
  expect(await person.snapshot()).toMatchObject({
    role: 'owner',
    home: { name: 'Home', mode: 'home' },
    hub: { id: hub.id, online: true },
    devices: [],
  });
});

it('accepts a hub ID in lower case with separators, and coordinates with decimal commas', async () => {
  const person = await signUp(stack);
  const hub = await stack.startHub();
  const typedId = ` ${hub.id.slice(0, 4)}-${hub.id.slice(4, 8)} ${hub.id.slice(8)} `.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
  await claimHub(person, { hubId: typedId, lat: '52,37', lon: ' 4,9' });
  expect(await person.snapshot()).toMatchObject({
    home: { lat: 52.37, lon: 4.9 },
    hub: { id: hub.id },
  });
});

it('refuses an unknown hub ID', async () => {
  const person = await signUp(stack);
  await expect(claimHub(person, { hubId: 'AAAA-BBBB-CCCC' })).rejects.toMatchObject({ status: 404, message: 'Hub not found' });
});

it('refuses a hub that another account has claimed, and creates no home', async () => {
  const { hub } = await setUpHome(stack);
  const person = await signUp(stack);
  await expect(claimHub(person, { hubId: hub.id })).rejects.toMatchObject({ status: 409, message: 'Already claimed' });
  expect(await person.snapshot()).toMatchObject({ home: null, hub: null });
});

it('refuses an offline hub', async () => {
  const person = await signUp(stack);
  const hub = await stack.startHub();
  await hub.setFaults({ offline: true });
  await expect(claimHub(person, { hubId: hub.id })).rejects.toMatchObject({ status: 409, message: 'Hub offline – check power and network' });
});

it('lets exactly one of several concurrent claims succeed', async () => {
  const hub = await stack.startHub();
  const people = await Promise.all(Array.from({ length: 4 }, () => signUp(stack)));
  const results = await Promise.allSettled(people.map(person => claimHub(person, { hubId: hub.id })));
  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
});

it('creates a second home when the first one has a hub', async () => {
  const { owner, homeId } = await setUpHome(stack);
  const secondHub = await stack.startHub();
  const claimed = await claimHub(owner, { hubId: secondHub.id, name: 'Cabin' });
  expect((await owner.at(claimed.homeId).snapshot()).home.name).toBe('Cabin');
  expect((await owner.at(homeId).snapshot()).home.name).toBe('Test home');
});
