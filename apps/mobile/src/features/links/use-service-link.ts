import type { Service } from '@porchlight/contract/links';
import { LINKED_SERVICES_PATH, linkRoutes, SERVICE_NAMES } from '@porchlight/contract/links';
import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useRead, useWrite } from '@/lib/api/hooks';

export function useServiceLink(service: Service) {
  const { t } = useTranslation('links');
  const name = SERVICE_NAMES[service];
  const { refetch } = useRead(linkRoutes.list, undefined, { enabled: false });

  const link = useMutation({
    // The flow ends on the vendor's own page, so the browser's result says nothing. Only the server knows the outcome.
    async mutationFn(linkUrl: string) {
      await openAuthSessionAsync(linkUrl, createURL(LINKED_SERVICES_PATH));
      const { data } = await refetch();
      return data?.services.find(status => status.service === service)?.link?.status;
    },
    onSuccess(status) {
      if (status === 'linked')
        toast.success(t('link.done', { name }));
    },
    onError: () => toast.error(t('link.browserFailed'), t('link.browserFailedHint', { name })),
  });

  const unlink = useWrite(linkRoutes.unlink, {
    invalidates: [linkRoutes.list],
    onSuccess: () => toast.success(t('unlink.done', { name })),
  });

  async function confirmUnlink() {
    const isConfirmed = await confirm({
      title: t('unlink.title', { name }),
      message: t('unlink.message', { name }),
      confirmLabel: t('unlink.button'),
      destructive: true,
    });
    if (isConfirmed) {
      unlink.mutate({
        params: { service },
      });
    }
  }

  return { startLinking: link.mutate, confirmUnlink, isBusy: link.isPending || unlink.isPending };
}
