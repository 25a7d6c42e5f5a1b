import type { User } from '@porchlight/contract/accounts';
import { accountRoutes } from '@porchlight/contract/accounts';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storageFor } from './storage';

const keptSchema = z.object({
  account: accountRoutes.read.response.nullable(),
  /** The chosen home. While null, the server picks the user's first. */
  homeId: z.string().nullable(),
});
type Kept = z.infer<typeof keptSchema>;
type Homes = NonNullable<Kept['account']>['homes'];

type Session = Kept & {
  /** False until the token store has answered. */
  restored: boolean;
  token: string | null;
};

export const useSession = create(persist<Session, [], [], Kept>(
  () => ({
    restored: false,
    token: null,
    account: null,
    homeId: null,
  }),
  {
    name: 'session',
    version: 1,
    storage: storageFor(keptSchema),
    partialize: ({ account, homeId }) => ({ account, homeId }),
  },
));

const NO_HOMES: Homes = [];

export function useUser(): User | null {
  return useSession(session => session.account?.user ?? null);
}

export function useHomes(): Homes {
  return useSession(session => session.account?.homes ?? NO_HOMES);
}
