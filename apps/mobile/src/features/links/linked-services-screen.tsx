import type { Service, ServiceStatus } from '@porchlight/contract/links';
import { linkRoutes } from '@porchlight/contract/links';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody } from '@/components/layout';
import { ErrorState, Notice, RowGroup, Skeleton } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useRead } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';
import { ServiceRow } from './components/service-row';

const GROUPS = ['voice', 'applets'] as const;
const GROUP_BY_SERVICE: Record<Service, typeof GROUPS[number]> = { alexa: 'voice', google: 'voice', ifttt: 'applets' };

function ServiceGroups({ services }: { services: ServiceStatus[] }) {
  const { t } = useTranslation('links');
  const canSave = useCanSave();
  return (
    <>
      {!canSave && <ConnectionBanner />}
      {GROUPS.map(group => (
        <RowGroup key={group} title={t(`groups.${group}.title`)} footnote={t(`groups.${group}.footnote`)}>
          {services.filter(({ service }) => GROUP_BY_SERVICE[service] === group).map(status => <ServiceRow key={status.service} status={status} disabled={!canSave} />)}
        </RowGroup>
      ))}
      <Notice tone="info" icon="shield-check-outline" title={t('sharing.title')} detail={t('sharing.detail')} />
    </>
  );
}

export function LinkedServicesScreen() {
  const { t } = useTranslation('links');
  const { data, isPending, isLoadingError, refetch } = useRead(linkRoutes.list);
  return (
    <Screen title={t('title')}>
      <ScreenBody>
        {isPending && (
          <View accessible role="progressbar" aria-label={t('loading')} className="gap-6">
            <Skeleton className="h-44" />
            <Skeleton className="h-28" />
          </View>
        )}
        {isLoadingError && <ErrorState onRetry={() => refetch()} />}
        {data && <ServiceGroups services={data.services} />}
      </ScreenBody>
    </Screen>
  );
}
