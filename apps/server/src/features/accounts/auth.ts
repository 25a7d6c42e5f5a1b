import type { Database } from '../../database/connect';
import type { Settings } from '../../settings';
import { DAY, SECOND } from '@porchlight/contract/limits';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { newId } from '../../database/columns';
import { credentials, sessions, users, verifications } from './tables';

const SESSION_LIFE = 90 * DAY;
/** A session in use gets its whole life back this often. */
export const SESSION_RENEWAL = DAY;

export type Auth = ReturnType<typeof createAuth>;

/** None of its own routes is served: ours call it. */
export function createAuth(db: Database, settings: Settings) {
  return betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    database: drizzleAdapter(db, {
      provider: 'pg',
      transaction: true,
      schema: {
        user: users,
        session: sessions,
        account: credentials,
        verification: verifications,
      },
    }),
    emailAndPassword: { enabled: true },
    session: { expiresIn: SESSION_LIFE / SECOND, updateAge: SESSION_RENEWAL / SECOND },
    plugins: [
      bearer({ requireSignature: true }),
    ],
    advanced: {
      database: {
        generateId: () => newId(),
      },
    },
    telemetry: { enabled: false },
    // It would log the addresses that people type.
    logger: { disabled: true },
  });
}

export function bearerHeaders(token: string): Headers {
  return new Headers({ authorization: `Bearer ${token}` });
}
