import type { User } from '@porchlight/contract/accounts';
import { forgetHome } from '@/stores/home-store';
import { clearOverlay } from '@/stores/overlay-store';
import { useSession } from '@/stores/session-store';
import { saveNow } from '@/stores/storage';
import { queryClient } from './api/query-client';
import { getServices } from './services';

/** Nothing read for one user or home may be shown to the next. */
export function changeSession(change: Partial<ReturnType<typeof useSession.getState>>): void {
  forgetHome();
  clearOverlay();
  queryClient.clear();
  useSession.setState(change);
  saveNow();
}

const SIGNED_OUT = {
  restored: true,
  token: null,
  account: null,
  homeId: null,
};

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read leaves the person at Sign in, not on the splash screen.
  const token = await getServices().tokenStore.read().catch(() => null);
  if (token)
    useSession.setState({ restored: true, token });
  else
    changeSession(SIGNED_OUT);
}

export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  await getServices().tokenStore.write(token);
  changeSession({
    token,
    account: { user, homes: [] },
    homeId: null,
  });
}

export async function endSession(): Promise<void> {
  changeSession(SIGNED_OUT);
  await getServices().tokenStore.clear();
}
