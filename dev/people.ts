import type { User } from '@porchlight/contract/accounts';
import type { Command, CommandInput } from '@porchlight/contract/commands';
import type { Snapshot } from '@porchlight/contract/homes';
import type { Client } from './client/client';
import { randomBytes } from 'node:crypto';
import { accountRoutes } from '@porchlight/contract/accounts';
import { commandRoutes } from '@porchlight/contract/commands';
import { homeRoutes } from '@porchlight/contract/homes';
import { createClient } from './client/client';
import { until } from './until';

export type Login = { email: string; password: string };

/** Someone who is signed in. */
export type Person = Client & Login & {
  token: string;
  user: User;
  snapshot: () => Promise<Snapshot>;
  /** Sends a command, and answers once it is done or has failed. */
  command: (body: CommandInput) => Promise<Command>;
  /** The same person, in another of their homes than the first. */
  at: (homeId: string) => Person;
};

type Server = { url: string };

function personOf(server: Server, session: Login & { token: string; user: User }, homeId?: string): Person {
  const client = createClient(server.url, { token: session.token, homeId });
  return {
    ...client,
    ...session,
    snapshot: () => client.call(homeRoutes.read),
    async command(body) {
      const { id } = await client.call(commandRoutes.send, { body });
      return until('the command to end', async () => {
        const command = await client.call(commandRoutes.read, {
          params: { id },
        });
        return ['done', 'failed'].includes(command.status) && command;
      });
    },
    at: otherHomeId => personOf(server, session, otherHomeId),
  };
}

/** A new account, under a random address unless one is given. */
export async function signUp(server: Server, account: Partial<Login> & { displayName?: string } = {}): Promise<Person> {
  const { email = `user-${randomBytes(4).toString('hex')}@example.com`, password = randomBytes(8).toString('hex'), displayName } = account;
  const session = await createClient(server.url).call(accountRoutes.signUp, {
    body: { email, password, displayName },
  });
  return personOf(server, { ...session, email, password });
}

export async function signIn(server: Server, { email, password }: Login): Promise<Person> {
  const session = await createClient(server.url).call(accountRoutes.signIn, {
    body: { email, password },
  });
  return personOf(server, { ...session, email, password });
}
