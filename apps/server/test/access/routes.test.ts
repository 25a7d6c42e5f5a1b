import { randomUUID } from 'node:crypto';
import { createClient } from '@porchlight/dev/client/client';
import { setUpHome } from '@porchlight/dev/homes';
import { addMember } from '@porchlight/dev/members';
import { expect, it } from 'vitest';
import { startSuiteStack } from '../support/suite-stack';
import { ROUTE_EXPECTATIONS } from './route-expectations';

const stack = await startSuiteStack();
const nobody = createClient(stack.url);

// Requests have no body and an unknown id. Authorisation runs first, so these statuses all mean that it passed.
const AUTHORISED_STATUSES = [200, 204, 400, 404, 409];

async function createCallers() {
  const [home, otherHome] = await Promise.all([
    setUpHome(stack),
    setUpHome(stack),
  ]);
  return {
    nobody,
    stranger: otherHome.owner.at(home.homeId),
    member: await addMember(stack, home.owner),
    owner: home.owner,
  };
}

let reusableCallers;

it('states an expectation for exactly the routes in the OpenAPI document', async () => {
  const { body: document } = await nobody.attempt({ method: 'GET', url: '/openapi.json' });
  const routes = Object.entries(document.paths).flatMap(([path, methods]) => Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`));
  expect(Object.keys(ROUTE_EXPECTATIONS).sort()).toEqual(routes.sort());
});

it.each(Object.entries(ROUTE_EXPECTATIONS))('authorises %s as stated', async (route, expected) => {
  const [method, path] = route.split(' ');
  const url = path.replace(/\{\w+\}/g, randomUUID());
  reusableCallers ??= await createCallers();

  const outcomes = {};
  for (const [name, caller] of Object.entries(reusableCallers)) {
    const { status } = await caller.attempt({ method, url });
    outcomes[name] = AUTHORISED_STATUSES.includes(status)
      ? 'allowed'
      : status;
    // A successful write may have ended a session or a membership.
    if (method !== 'GET' && status < 300)
      reusableCallers = undefined;
  }
  expect(outcomes).toEqual(expected);
});
