import { roomRoutes } from '@porchlight/contract/rooms';
import { signIn, signUp } from '@porchlight/dev/people';
import { openPool } from '@porchlight/server/database/connect';
import { expect, it, onTestFinished } from 'vitest';
import { setUpClientHome } from '../../../bench/support/hub-client';
import { freePort } from '../../../bench/support/ports';
import { startBuiltServer } from '../../../bench/support/server';

async function getStartupOutput(env) {
  const error = await startBuiltServer({ env }).catch(error => error);
  return error.message.split('It printed:\n')[1].trim();
}

it('exits with one line that names a missing setting', async () => {
  expect(await getStartupOutput({ AUTH_SECRET: '' })).toMatch(/^Porchlight cannot start\. AUTH_SECRET: Set it, .*$/);
});

it('exits with one line when the database is unreachable', async () => {
  const output = await getStartupOutput({ DATABASE_URL: `postgres://user:database-password@127.0.0.1:${await freePort()}/porchlight` });
  expect(output).toMatch(/^Porchlight cannot start\. .* Start PostgreSQL, or correct DATABASE_URL\.$/);
  expect(output).not.toContain('database-password');
});

it('keeps sessions and records across a restart', async () => {
  const server = await startBuiltServer();
  onTestFinished(server.close);
  const { owner } = await setUpClientHome(server.url, ['light']);
  await owner.call(roomRoutes.create, {
    body: { name: 'Hall' },
  });
  await server.stop();
  await server.start();
  expect((await owner.snapshot()).rooms).toMatchObject([
    { name: 'Hall' },
  ]);
});

it('logs no credential at debug level, also when queries fail', async () => {
  const server = await startBuiltServer({
    env: { LOG_LEVEL: 'debug' },
  });
  onTestFinished(server.close);
  const { owner, hub } = await setUpClientHome(server.url, ['light']);
  await expect(signIn(server, { email: owner.email, password: 'wrong password' })).rejects.toMatchObject({ status: 401 });

  const db = openPool({ connectionString: server.databaseUrl });
  await db.query('alter table sessions rename to renamed_sessions');
  await db.end();
  await expect(owner.snapshot()).rejects.toMatchObject({ status: 500 });
  await expect(signIn(server, owner)).rejects.toMatchObject({ status: 500 });
  await expect(signUp(server, { password: 'another password' })).rejects.toMatchObject({ status: 500 });
  await server.stop();

  const log = server.child().output();
  expect(log).toContain('A request failed');
  for (const credential of [
    owner.token.split('.')[0],
    owner.email,
    owner.password,
    'wrong password',
    'another password',
    hub.secret,
    hub.id,
  ])
    expect(log).not.toContain(credential);
  expect(log).not.toContain('params:');
});
