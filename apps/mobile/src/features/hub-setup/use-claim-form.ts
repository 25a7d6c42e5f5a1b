import { hubRoutes } from '@porchlight/contract/hubs';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useDiscardGuard } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { switchHome } from '@/lib/sync';
import { phoneTimeZone } from '@/lib/time';
import { useWriteForm } from '@/lib/use-write-form';
import { getSnapshot } from '@/stores/home-store';

export function useClaimForm() {
  const { t } = useTranslation('hubSetup');
  const [{ home, hub, role }] = useState(getSnapshot);
  // A claim reuses the owner's home if it has no hub, so the form starts with that home's values.
  const existingHome = role === 'owner' && !hub
    ? home
    : null;

  const claim = useWrite(hubRoutes.claim, {
    inlineError: true,
    async onSuccess({ homeId }) {
      await switchHome(homeId);
      toast.success(t('online'));
    },
  });

  const form = useWriteForm({
    defaultValues: {
      hubId: '',
      name: existingHome?.name ?? t('nameDefault'),
      timeZone: existingHome?.timeZone ?? phoneTimeZone(),
      lat: String(existingHome?.lat ?? ''),
      lon: String(existingHome?.lon ?? ''),
    },
    schema: hubRoutes.claim.body,
    save: body => claim.mutateAsync({
      body: { ...body, currency: existingHome?.currency ?? getLocales()[0].currencyCode ?? undefined },
    }),
  });

  useDiscardGuard(form.dirty && home !== null);

  const hint = existingHome
    ? t('sameHomeHint', { name: existingHome.name })
    : t(home ? 'newHomeHint' : 'hint');
  const hintByErrorCode: Record<string, string> = {
    already_claimed: t('errorHints.alreadyClaimed'),
    not_found: t('errorHints.notFound'),
  };
  return {
    ...form,
    hint,
    errorHint: hintByErrorCode[claim.error?.code ?? ''],
    hasHome: home !== null,
  };
}

export type ClaimForm = ReturnType<typeof useClaimForm>;
