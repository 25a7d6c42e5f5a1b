import type { Mode } from '@porchlight/contract/values';
import { homeRoutes } from '@porchlight/contract/homes';
import { useAwayNotice } from '@/features/notifications/use-away-notice';
import { useWrite } from '@/lib/api/hooks';
import { useHome } from '@/stores/home-store';

/** `mode` is optimistic: it is the requested mode while `isPending` is true. */
export function useHomeMode() {
  const home = useHome();
  const showAwayNotice = useAwayNotice();
  const changeHome = useWrite(homeRoutes.change, {
    refreshesHome: true,
    onSuccess({ mode }) {
      if (mode === 'away')
        void showAwayNotice();
    },
  });
  return {
    mode: (changeHome.isPending && changeHome.variables.body.mode) || home.mode,
    isPending: changeHome.isPending,
    setMode: (mode: Mode) => changeHome.mutate({
      body: { mode },
    }),
  };
}
