import { accountRoutes } from '@porchlight/contract/accounts';
import { memberRoutes } from '@porchlight/contract/members';
import { setUpHome } from '@porchlight/dev/homes';
import { sendInvitation } from '@porchlight/dev/members';
import { signUp } from '@porchlight/dev/people';
import { beforeEach, expect, it } from 'vitest';
import { rateLimits } from '../../src/database/tables';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack({
  env: { RATE_LIMIT_FACTOR: '1' },
});
const MAX_REQUEST_COUNT = 50;
const WRONG_CODE = 'AAAAA-AAAAA';

beforeEach(async () => {
  await stack.db.delete(rateLimits);
});

async function countRequestsBeforeLimit(sendRequest) {
  let requestCount = 0;
  while (requestCount < MAX_REQUEST_COUNT && (await sendRequest(requestCount)).status !== 429)
    requestCount++;
  return requestCount;
}

it.each([
  {
    limit: 10,
    route: accountRoutes.signIn,
    body: { email: 'unknown@example.com', password: 'wrong password' },
  },
  {
    limit: 10,
    route: accountRoutes.changePassword,
    body: { password: 'wrong password', newPassword: 'a new password' },
  },
  {
    limit: 10,
    route: accountRoutes.remove,
    body: { password: 'wrong password' },
  },
  {
    limit: 5,
    route: accountRoutes.requestPasswordReset,
    body: { email: 'unknown@example.com' },
  },
  { limit: 5, route: accountRoutes.requestEmailConfirmation },
  {
    limit: 10,
    route: accountRoutes.requestEmailChange,
    body: { email: 'new@example.com', password: 'wrong password' },
  },
  {
    limit: 20,
    route: accountRoutes.changeEmail,
    body: { email: 'new@example.com', code: WRONG_CODE },
  },
  {
    limit: 20,
    route: accountRoutes.resetPassword,
    body: { code: WRONG_CODE, password: 'a new password' },
  },
  {
    limit: 20,
    route: accountRoutes.confirmEmail,
    body: { code: WRONG_CODE },
  },
  {
    limit: 20,
    route: memberRoutes.acceptInvitation,
    body: { code: WRONG_CODE },
  },
])('limits $route.method $route.url to $limit attempts', async ({ limit, route, body }) => {
  const person = await signUp(stack);
  expect(await countRequestsBeforeLimit(() => person.attempt(route, { body }))).toBe(limit);
});

it.each([
  {
    limit: 5,
    scope: 'recipient',
    getEmail: () => 'new@example.com',
  },
  {
    limit: 10,
    scope: 'user',
    getEmail: index => `new-${index}@example.com`,
  },
])('limits address change codes to $limit for one $scope', async ({ limit, getEmail }) => {
  const person = await signUp(stack);
  expect(await countRequestsBeforeLimit(index => person.attempt(accountRoutes.requestEmailChange, {
    body: {
      email: getEmail(index),
      password: person.password,
    },
  }))).toBe(limit);
});

it('limits invitations to 5 for one recipient, resends included', async () => {
  const { owner } = await setUpHome(stack);
  const { membershipId } = await sendInvitation(stack, owner, 'invitee@example.com');
  expect(await countRequestsBeforeLimit(() => owner.attempt(memberRoutes.resendInvitation, {
    params: { id: membershipId },
  }))).toBe(4);
});

it('limits invitations to 30 for one sender', async () => {
  const { owner } = await setUpHome(stack);
  expect(await countRequestsBeforeLimit(index => owner.attempt(memberRoutes.invite, {
    body: { invitedEmail: `invitee-${index}@example.com` },
  }))).toBe(30);
});
