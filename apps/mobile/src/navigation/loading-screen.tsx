import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid, Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, Skeleton } from '@/components/ui';
import { refreshHome, signOut } from '@/lib/sync';
import { useConnection } from '@/stores/connection-store';

const TILES = Array.from({ length: 6 }, (_, index) => ({
  id: String(index),
}));

/** Shown to someone who is signed in, until their home has been read for the first time. */
export function LoadingScreen() {
  const { t } = useTranslation(['shell', 'common']);
  const connection = useConnection();
  const failed = connection === 'phoneOffline' || connection === 'serverUnreachable';
  return (
    <Screen>
      <ScreenBody width="wide">
        {failed && (
          <EmptyState icon="cloud-alert" tone="warning" title={t('loading.failed')} hint={t('errors.unreachable')}>
            <Button icon="refresh" label={t('common:retry')} onPress={refreshHome} />
            <Button variant="plain" label={t('signOut')} onPress={signOut} />
          </EmptyState>
        )}
        {!failed && (
          <View accessible role="progressbar" aria-label={t('loading.label')} className="gap-6 pt-3">
            <Skeleton className="h-8 w-44" />
            <Skeleton className="h-16" />
            <Grid items={TILES} renderItem={() => <Skeleton className="h-36" />} />
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}
