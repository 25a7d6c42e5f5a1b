import { accountRoutes } from '@porchlight/contract/accounts';
import { DAY, HOUR } from '@porchlight/contract/limits';
import { signIn, signUp } from '@porchlight/dev/people';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { accountCodes, sessions } from '../../src/features/accounts/tables';
import { startSuiteStack } from '../support/suite-stack';

const stack = await startSuiteStack();

const countRows = (table, person) => stack.db.$count(table, eq(table.userId, person.user.id)).then(Number);

it('signs in with the address in another case and with surrounding spaces', async () => {
  const person = await signUp(stack);
  const session = await signIn(stack, { email: ` ${person.email.toUpperCase()} `, password: person.password });
  expect(session.user.id).toBe(person.user.id);
});

it('rejects a second sign-up with the same address', async () => {
  const { email } = await signUp(stack);
  await expect(signUp(stack, { email })).rejects.toMatchObject({ status: 409, field: 'email' });
});

it('changes the display name', async () => {
  const person = await signUp(stack);
  await person.call(accountRoutes.changeProfile, {
    body: { displayName: '  New   name ' },
  });
  expect((await person.call(accountRoutes.read)).user.displayName).toBe('New name');
});

it('prunes expired sessions only', async () => {
  const [expired, current] = await Promise.all([
    signUp(stack),
    signUp(stack),
  ]);
  await stack.db.update(sessions).set({
    expiresAt: new Date(0),
  }).where(eq(sessions.userId, expired.user.id));
  await stack.setClock(stack.clock.now() + HOUR);
  await expect.poll(() => countRows(sessions, expired)).toBe(0);
  expect(await countRows(sessions, current)).toBe(1);
});

it('prunes expired codes', async () => {
  const person = await signUp(stack);
  expect(await countRows(accountCodes, person)).toBe(1);
  await stack.setClock(stack.clock.now() + DAY);
  await expect.poll(() => countRows(accountCodes, person)).toBe(0);
});
