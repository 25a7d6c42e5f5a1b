import { memberRoutes } from '@porchlight/contract/members';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { switchHome } from '@/lib/sync';
import { useHome } from '@/stores/home-store';

/** Returns a function that asks for confirmation, leaves the current home and switches to the user's next one. */
export function useLeaveHome(): () => Promise<void> {
  const { t } = useTranslation('members');
  const { name } = useHome();
  const leave = useWrite(memberRoutes.leave, {
    async onSuccess() {
      await switchHome(null);
      toast.success(t('leave.done', { name }));
    },
  });
  return async () => {
    if (await confirm({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    })) {
      leave.mutate();
    }
  };
}
