import { alertRoutes } from '@porchlight/contract/alerts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, TwoPane, useIsTwoPane } from '@/components/layout';
import { ErrorState, RowGroupSkeleton } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useRead } from '@/lib/api/hooks';
import { useMessage } from '@/lib/realtime/messages';
import { useIsOwner } from '@/stores/home-store';
import { DeliveryOptions } from './components/delivery-options';
import { FaultOptions } from './components/fault-options';
import { SensorOptions } from './components/sensor-options';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const isOwner = useIsOwner();
  const isTwoPane = useIsTwoPane();
  const { data: settings, isPending, isLoadingError, refetch } = useRead(alertRoutes.readSettings);
  // A sensor may have been added.
  useMessage('home:changed', () => void refetch());
  const faultOptions = isOwner && settings && <FaultOptions settings={settings} />;
  return (
    <Screen title={t('title')}>
      <ScreenBody width="wide" className="gap-4">
        <ConnectionBanner />
        {isPending && (
          <View accessible role="progressbar" aria-label={t('loading')}>
            <TwoPane first={<RowGroupSkeleton rowCount={3} />}><RowGroupSkeleton rowCount={3} /></TwoPane>
          </View>
        )}
        {isLoadingError && <ErrorState title={t('loadFailed')} onRetry={() => void refetch()} />}
        {settings && (
          <TwoPane
            first={(
              <>
                <DeliveryOptions settings={settings} />
                {isTwoPane && faultOptions}
              </>
            )}
          >
            <SensorOptions notifyPrefs={settings.notifyPrefs} />
            {!isTwoPane && faultOptions}
          </TwoPane>
        )}
      </ScreenBody>
    </Screen>
  );
}
